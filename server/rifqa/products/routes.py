from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.core.pagination import Page, PageQuerySchema
from rifqa.products import catalog, editor, schemas
from rifqa.providers.models import Product, ProductCategory

blueprint = Blueprint("products", __name__)


@blueprint.get("/providers/<uuid:id>/products")
@authorize()
@blueprint.arguments(schemas.CatalogQuerySchema, location="query")
@blueprint.response(200, schemas.ProductPageSchema)
def list_catalog(query: dict[str, Any], id: UUID) -> Page[Product]:
    return catalog.list_catalog(id, **query)


@blueprint.get("/providers/<uuid:id>/product-categories")
@authorize()
@blueprint.response(200, schemas.ProductCategoriesSchema)
def list_catalog_categories(id: UUID) -> Page[ProductCategory]:
    return catalog.list_catalog_categories(id)


@blueprint.get("/products/<uuid:id>")
@authorize()
@blueprint.response(200, schemas.ProductDetailSchema)
def get_product(id: UUID) -> catalog.ProductDetail:
    return catalog.get_product_detail(id)


@blueprint.get("/business/products")
@authorize(Role.PROVIDER)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.ProductPageSchema)
def list_own_products(query: dict[str, Any]) -> Page[Product]:
    return editor.list_own_products(get_current_user(), **query)


@blueprint.post("/business/products")
@authorize(Role.PROVIDER)
@blueprint.arguments(schemas.ProductRequestSchema)
@blueprint.response(201, schemas.OwnProductSchema)
def create_product(body: dict[str, Any]) -> editor.OwnProduct:
    return editor.create_product(get_current_user(), body)


@blueprint.get("/business/products/<uuid:id>")
@authorize(Role.PROVIDER)
@blueprint.response(200, schemas.OwnProductSchema)
def get_own_product(id: UUID) -> editor.OwnProduct:
    return editor.get_own_product(get_current_user(), id)


@blueprint.put("/business/products/<uuid:id>")
@authorize(Role.PROVIDER)
@blueprint.arguments(schemas.ProductUpdateSchema)
@blueprint.response(200, schemas.OwnProductSchema)
def update_product(body: dict[str, Any], id: UUID) -> editor.OwnProduct:
    return editor.update_product(get_current_user(), id, **body)


@blueprint.delete("/business/products/<uuid:id>")
@authorize(Role.PROVIDER)
@blueprint.response(204)
def delete_product(id: UUID) -> None:
    editor.archive_product(get_current_user(), id)
