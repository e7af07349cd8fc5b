from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.core.pagination import Page, PageQuerySchema
from rifqa.core.rate_limits import limiter
from rifqa.reels import comments, threads
from rifqa.reels.schemas import (
    CommentPageSchema,
    CommentRequestSchema,
    CommentSchema,
    CommentThreadPageSchema,
    VoteRequestSchema,
)
from rifqa.reels.threads import CommentView, ThreadPage

# Each comment notifies someone, so the limit is per user.
COMMENT_RATE_LIMIT = "20/minute"

blueprint = Blueprint("comments", __name__)


@blueprint.get("/reels/<uuid:id>/comments")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, CommentThreadPageSchema)
def list_comment_threads(query: dict[str, Any], id: UUID) -> ThreadPage:
    return threads.list_threads(get_current_user(), id, **query)


@blueprint.post("/reels/<uuid:id>/comments")
@authorize(Role.OWNER, Role.PROVIDER)
@limiter.limit(COMMENT_RATE_LIMIT, key_func=lambda: str(get_current_user().id))
@blueprint.arguments(CommentRequestSchema)
@blueprint.response(201, CommentSchema)
def create_comment(body: dict[str, Any], id: UUID) -> CommentView:
    return comments.create_comment(get_current_user(), id, **body)


@blueprint.get("/comments/<uuid:id>/replies")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, CommentPageSchema)
def list_replies(query: dict[str, Any], id: UUID) -> Page[CommentView]:
    return threads.list_replies(get_current_user(), id, **query)


@blueprint.delete("/comments/<uuid:id>")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.response(204)
def delete_comment(id: UUID) -> None:
    comments.delete_comment(get_current_user(), id)


@blueprint.put("/comments/<uuid:id>/vote")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.arguments(VoteRequestSchema)
@blueprint.response(200, CommentSchema)
def set_comment_vote(body: dict[str, Any], id: UUID) -> CommentView:
    return comments.set_vote(get_current_user(), id, body["value"])


@blueprint.put("/comments/<uuid:id>/pin")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.response(204)
def pin_comment(id: UUID) -> None:
    comments.pin_comment(get_current_user(), id)


@blueprint.delete("/comments/<uuid:id>/pin")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.response(204)
def unpin_comment(id: UUID) -> None:
    comments.unpin_comment(get_current_user(), id)
