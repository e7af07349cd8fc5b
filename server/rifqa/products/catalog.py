"""The products that owners see: active ones of listed providers."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from rifqa.core.config import get_config
from rifqa.core.database import db, get_or_404
from rifqa.core.pagination import Page, paginate
from rifqa.media.models import Media
from rifqa.media.service import list_media
from rifqa.providers.models import Product, ProductCategory, Provider


@dataclass(frozen=True)
class ProductDetail:
    product: Product
    gallery: Sequence[Media]
    provider: Provider
    delivery_fee_minor: int


def select_listed_products() -> Select[Product]:
    return select(Product).join(Provider).where(Product.is_active, Provider.is_listed)


def list_catalog(
    provider_id: UUID, category: ProductCategory | None, cursor: str | None, limit: int
) -> Page[Product]:
    statement = select_listed_products().where(Product.provider_id == provider_id)
    if category:
        statement = statement.where(Product.category == category)
    return paginate(
        statement.options(joinedload(Product.cover)),
        [Product.created_at, Product.id],
        cursor=cursor,
        limit=limit,
        descending=False,
    )


def list_catalog_categories(provider_id: UUID) -> Page[ProductCategory]:
    statement = select_listed_products().where(Product.provider_id == provider_id)
    categories = set(db.session.scalars(statement.with_only_columns(Product.category).distinct()))
    return Page([category for category in ProductCategory if category in categories])


def get_product_detail(product_id: UUID) -> ProductDetail:
    product = get_or_404(
        select_listed_products().where(Product.id == product_id).options(joinedload(Product.cover))
    )
    return ProductDetail(
        product=product,
        gallery=list_media(product.media_ids),
        provider=get_provider(product.provider_id),
        delivery_fee_minor=get_config().delivery_fee_minor,
    )


def get_provider(provider_id: UUID) -> Provider:
    return get_or_404(
        select(Provider).where(Provider.id == provider_id).options(joinedload(Provider.cover))
    )
