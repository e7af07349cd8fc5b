from marshmallow import fields

from rifqa.core.schemas import Choice, ResponseSchema
from rifqa.media.models import MediaKind


class MediaSchema(ResponseSchema):
    id = fields.UUID()
    kind = Choice(MediaKind)
    width = fields.Integer(allow_none=True)
    height = fields.Integer(allow_none=True)
    duration_seconds = fields.Float(allow_none=True)
    blurhash = fields.String(allow_none=True)
    waveform = fields.List(fields.Integer(), allow_none=True)


class PersonSchema(ResponseSchema):
    """A user as other users see them. `name` is null after account deletion."""

    id = fields.UUID()
    name = fields.String(allow_none=True)
    avatar = fields.Nested(MediaSchema, allow_none=True)
