from marshmallow import Schema, fields

from rifqa.bookings.schemas import BookingSchema
from rifqa.chat.models import MessageType
from rifqa.chat.permissions import Restriction
from rifqa.core.error_handlers import ErrorBodySchema
from rifqa.core.pagination import MAX_PAGE_SIZE, build_page_schema
from rifqa.core.schemas import Choice, Instant, RequestSchema, ResponseSchema, Text, validate_range
from rifqa.media.schemas import MediaSchema, PersonSchema
from rifqa.providers.schemas import ProviderSummarySchema

MAX_BODY_LENGTH = 4000
MAX_SEQUENCE = 2**53 - 1


class ConversationRequestSchema(RequestSchema):
    provider_id = fields.UUID(load_default=None)
    owner_id = fields.UUID(load_default=None)


class MessageQuerySchema(RequestSchema):
    cursor = fields.Integer(load_default=None, validate=validate_range(1, MAX_SEQUENCE))
    limit = fields.Integer(load_default=MAX_PAGE_SIZE, validate=validate_range(1, MAX_PAGE_SIZE))


class MessageSchema(ResponseSchema):
    id = fields.UUID()
    conversation_id = fields.UUID()
    sender_id = fields.UUID()
    client_id = fields.UUID()
    sequence = fields.Integer()
    type = Choice(MessageType)
    body = fields.String(attribute="visible_body", allow_none=True)
    media = fields.Nested(MediaSchema, attribute="visible_media", allow_none=True)
    is_hidden = fields.Boolean()
    sent_at = Instant(attribute="created_at")
    delivered_at = Instant(allow_none=True)
    read_at = Instant(allow_none=True)


class ConversationSchema(ResponseSchema):
    id = fields.UUID()
    owner = fields.Nested(PersonSchema)
    provider = fields.Nested(ProviderSummarySchema)
    last_message = fields.Nested(MessageSchema, allow_none=True)
    unread_count = fields.Integer()


class ConversationDetailSchema(ResponseSchema):
    conversation = fields.Nested(ConversationSchema)
    peer_id = fields.UUID()
    is_peer_blocked = fields.Boolean()
    current_booking = fields.Nested(BookingSchema, allow_none=True)
    restriction = Choice(Restriction, allow_none=True)


ConversationPageSchema = build_page_schema(ConversationSchema)
MessagePageSchema = build_page_schema(MessageSchema)


class MessageRequestSchema(RequestSchema):
    """The payload of `message.send`: text, media, or media with a caption."""

    conversation_id = fields.UUID(required=True)
    client_id = fields.UUID(required=True)
    body = Text(MAX_BODY_LENGTH, load_default=None)
    media_id = fields.UUID(load_default=None)


class MessageAcknowledgementSchema(Schema):
    """The reply to `message.send`, with exactly one of its fields."""

    result = fields.Nested(MessageSchema)
    error = fields.Nested(ErrorBodySchema)


class DeliveryRequestSchema(RequestSchema):
    """The payload of `message.delivered` from a client."""

    conversation_id = fields.UUID(required=True)
    sequence = fields.Integer(required=True, strict=True, validate=validate_range(1, MAX_SEQUENCE))


class ReadRequestSchema(DeliveryRequestSchema):
    """The payload of `message.read` from a client."""

    is_played = fields.Boolean(load_default=False)


class ReceiptSchema(ResponseSchema):
    """The payload of `message.delivered` and `message.read` from the server."""

    conversation_id = fields.UUID()
    sequences = fields.List(fields.Integer())
    recorded_at = Instant()


class TypingSchema(RequestSchema):
    """The payload of `typing`, in both directions."""

    conversation_id = fields.UUID(required=True)
