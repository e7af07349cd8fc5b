from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.core.pagination import Page
from rifqa.reels import feed
from rifqa.reels.feed import ReelView
from rifqa.reels.schemas import ReelPageSchema, ReelQuerySchema, ReelRequestSchema, ReelSchema

blueprint = Blueprint("reels", __name__)


@blueprint.get("/reels")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.arguments(ReelQuerySchema, location="query")
@blueprint.response(200, ReelPageSchema)
def list_reels(query: dict[str, Any]) -> Page[ReelView]:
    return feed.list_reels(get_current_user(), **query)


@blueprint.post("/reels")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.arguments(ReelRequestSchema)
@blueprint.response(201, ReelSchema)
def create_reel(body: dict[str, Any]) -> ReelView:
    return feed.create_reel(get_current_user(), **body)


@blueprint.get("/reels/<uuid:id>")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.response(200, ReelSchema)
def get_reel(id: UUID) -> ReelView:
    return feed.get_reel(get_current_user(), id)


@blueprint.delete("/reels/<uuid:id>")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.response(204)
def delete_reel(id: UUID) -> None:
    feed.delete_reel(get_current_user(), id)
