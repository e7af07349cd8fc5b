from marshmallow import fields

from rifqa.core.pagination import PageQuerySchema, build_page_schema
from rifqa.core.schemas import Choice, Instant, RequestSchema, ResponseSchema, Text
from rifqa.media.schemas import MediaSchema, PersonSchema
from rifqa.providers.schemas import ProviderSummarySchema
from rifqa.reels.feed import ReelAction
from rifqa.reels.models import VoteValue
from rifqa.reels.threads import CommentAction


class ReelQuerySchema(PageQuerySchema):
    provider_id = fields.UUID(load_default=None)


class ReelRequestSchema(RequestSchema):
    media_id = fields.UUID(required=True)
    caption = Text(300, load_default=None)


class ReelSchema(ResponseSchema):
    id = fields.UUID(attribute="reel.id")
    created_at = Instant(attribute="reel.created_at")
    author = fields.Nested(PersonSchema, attribute="reel.author")
    provider = fields.Nested(ProviderSummarySchema, attribute="reel.provider", allow_none=True)
    media = fields.Nested(MediaSchema, attribute="reel.media")
    caption = fields.String(attribute="reel.caption", allow_none=True)
    comment_count = fields.Integer()
    allowed_actions = fields.List(Choice(ReelAction))


class CommentRequestSchema(RequestSchema):
    body = Text(1000, required=True)
    parent_id = fields.UUID(load_default=None)


class VoteRequestSchema(RequestSchema):
    value = Choice(VoteValue, required=True, allow_none=True)


class CommentSchema(ResponseSchema):
    id = fields.UUID(attribute="comment.id")
    created_at = Instant(attribute="comment.created_at")
    parent_id = fields.UUID(attribute="comment.parent_id", allow_none=True)
    author = fields.Nested(PersonSchema, attribute="comment.author")
    provider = fields.Nested(ProviderSummarySchema, attribute="comment.provider", allow_none=True)
    body = fields.String(attribute="comment.body")
    like_count = fields.Integer(attribute="comment.like_count")
    dislike_count = fields.Integer(attribute="comment.dislike_count")
    vote = Choice(VoteValue, allow_none=True)
    is_pinned = fields.Boolean()
    allowed_actions = fields.List(Choice(CommentAction))


class CommentThreadSchema(ResponseSchema):
    """`comment` is null when it is deleted or hidden and its replies remain."""

    id = fields.UUID()
    comment = fields.Nested(CommentSchema, allow_none=True)
    is_deleted = fields.Boolean()
    reply_count = fields.Integer()
    preview_replies = fields.Nested(CommentSchema, many=True)


class CommentThreadPageSchema(ResponseSchema):
    items = fields.Nested(CommentThreadSchema, many=True)
    next_cursor = fields.String(allow_none=True)
    comment_count = fields.Integer()


ReelPageSchema = build_page_schema(ReelSchema)
CommentPageSchema = build_page_schema(CommentSchema)
