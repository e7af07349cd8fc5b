from marshmallow import fields

from rifqa.core.schemas import Choice, Instant, RequestSchema, ResponseSchema, Text
from rifqa.disputes.models import DisputeCategory, DisputeStatus


class DisputeRequestSchema(RequestSchema):
    category = Choice(DisputeCategory, required=True)
    text = Text(1000, required=True)


class DisputeSchema(ResponseSchema):
    id = fields.UUID()
    created_at = Instant()
    category = Choice(DisputeCategory)
    text = fields.String(allow_none=True)
    status = Choice(DisputeStatus)
    decision_reason = fields.String(allow_none=True)


class DisputeStateSchema(ResponseSchema):
    dispute = fields.Nested(DisputeSchema, allow_none=True)
    can_open = fields.Boolean()
    deadline = Instant(allow_none=True)
