from marshmallow import fields

from rifqa.core.pagination import build_page_schema
from rifqa.core.schemas import Choice, Instant, Localized, RequestSchema, ResponseSchema, Text
from rifqa.notifications.models import Target


class PushTokenSchema(RequestSchema):
    token = Text(4096, required=True)


class NotificationEventSchema(ResponseSchema):
    """The payload of `notification.created` and of a push, in the recipient's language."""

    id = fields.UUID()
    title = fields.String()
    body = fields.String()
    target = Choice(Target)
    target_id = fields.UUID(allow_none=True)


class NotificationSchema(NotificationEventSchema):
    title = Localized()
    body = Localized()
    created_at = Instant()
    read_at = Instant(allow_none=True)


NotificationPageSchema = build_page_schema(NotificationSchema)
