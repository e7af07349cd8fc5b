from typing import Any

from marshmallow import fields, validate

from rifqa.core.schemas import Choice, RequestSchema, ResponseSchema, Text
from rifqa.media.files import MAIN_RENDITIONS, Rendition, build_signed_url
from rifqa.media.models import Media, MediaFailure, MediaKind, MediaStatus


class MainUrl(fields.String):
    """The signed URL of the display-size photo, the video or the recording."""

    def get_value(self, obj: Media, *_args: Any, **_options: Any) -> str:
        return build_signed_url(obj.id, MAIN_RENDITIONS[obj.kind])


class ThumbnailUrl(fields.String):
    """The signed URL of a photo's thumbnail or a video's poster."""

    def get_value(self, obj: Media, *_args: Any, **_options: Any) -> Any:
        return build_signed_url(obj.id, Rendition.THUMBNAIL)


class OptionalThumbnailUrl(ThumbnailUrl):
    """Null for a voice recording."""

    def get_value(self, obj: Media, *_args: Any, **_options: Any) -> Any:
        return None if obj.kind == MediaKind.VOICE else super().get_value(obj)


class ReadyMedia(fields.Nested):
    """The serialised upload itself, once it is ready."""

    def get_value(self, obj: Media, *_args: Any, **_options: Any) -> Media | None:
        return obj if obj.status == MediaStatus.READY else None


class MediaSchema(ResponseSchema):
    """Anyone who receives these URLs can read the files for up to two hours."""

    id = fields.UUID()
    kind = Choice(MediaKind)
    url = MainUrl()
    thumbnail_url = OptionalThumbnailUrl(allow_none=True)
    placeholder = fields.String(allow_none=True)
    width = fields.Integer(allow_none=True)
    height = fields.Integer(allow_none=True)
    duration_seconds = fields.Float(allow_none=True)
    waveform = fields.List(fields.Integer(), allow_none=True)


class ThumbnailSchema(ResponseSchema):
    """What a list shows of a cover or an avatar."""

    id = fields.UUID()
    thumbnail_url = ThumbnailUrl()
    placeholder = fields.String(allow_none=True)


class PersonSchema(ResponseSchema):
    """A user as other users see them. `name` is null after account deletion."""

    id = fields.UUID()
    name = fields.String(allow_none=True)
    avatar = fields.Nested(ThumbnailSchema, allow_none=True)


class UploadRequestSchema(RequestSchema):
    kind = Choice(MediaKind, required=True)
    size_bytes = fields.Integer(
        required=True, strict=True, validate=validate.Range(1, error="empty_file")
    )


class UploadSchema(ResponseSchema):
    id = fields.UUID()
    status = Choice(MediaStatus)
    size_bytes = fields.Integer()
    received_bytes = fields.Integer()
    failure = Choice(MediaFailure, allow_none=True)
    media = ReadyMedia(MediaSchema, allow_none=True)


class ChunkQuerySchema(RequestSchema):
    offset = fields.Integer(required=True, validate=validate.Range(0))


class SignatureQuerySchema(RequestSchema):
    expires = fields.Integer(required=True)
    signature = Text(64, required=True)
