from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.core.pagination import Page, PageQuerySchema
from rifqa.discovery import detail, favorites, schemas, search

blueprint = Blueprint("providers", __name__)


@blueprint.get("/providers")
@authorize()
# webargs would instantiate a schema class on each request.
@blueprint.arguments(schemas.SearchQuerySchema(), location="query")
@blueprint.response(200, schemas.NearbyProviderPageSchema)
def search_providers(query: dict[str, Any]) -> Page[Any]:
    return search.search_providers(get_current_user(), search.SearchQuery(**query))


@blueprint.get("/providers/<uuid:id>")
@authorize()
@blueprint.response(200, schemas.ProviderDetailSchema)
def get_provider(id: UUID) -> detail.ProviderDetail:
    return detail.get_provider_detail(get_current_user(), id)


@blueprint.get("/favorites")
@authorize(Role.OWNER)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.ProviderCardPageSchema)
def list_favorites(query: dict[str, Any]) -> Page[Any]:
    return favorites.list_favorites(get_current_user(), **query)


@blueprint.put("/favorites/<uuid:id>")
@authorize(Role.OWNER)
@blueprint.response(204)
def add_favorite(id: UUID) -> None:
    favorites.add_favorite(get_current_user(), id)


@blueprint.delete("/favorites/<uuid:id>")
@authorize(Role.OWNER)
@blueprint.response(204)
def remove_favorite(id: UUID) -> None:
    favorites.remove_favorite(get_current_user(), id)
