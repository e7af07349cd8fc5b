"""A provider's changes to its own products."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import joinedload

from rifqa.accounts.models import User
from rifqa.core.clock import get_now
from rifqa.core.database import assign_attributes, commit, db, get_or_404, insert_row, lock_row
from rifqa.core.errors import ConflictError
from rifqa.core.pagination import Page, paginate
from rifqa.media.models import Media, MediaKind
from rifqa.media.service import attach_media, list_media
from rifqa.providers.models import Product, Provider
from rifqa.providers.service import lock_own_provider, refresh_listing

# `refresh_listing` reads every active product on each edit.
MAX_PRODUCT_COUNT = 1000


@dataclass(frozen=True)
class OwnProduct:
    product: Product
    gallery: Sequence[Media]


def select_own_products(user: User) -> Select[Product]:
    return (
        select(Product)
        .join(Provider)
        .where(Provider.user_id == user.id, Product.archived_at.is_(None))
    )


def list_own_products(user: User, cursor: str | None, limit: int) -> Page[Product]:
    return paginate(
        select_own_products(user).options(joinedload(Product.cover)),
        [Product.created_at, Product.id],
        cursor=cursor,
        limit=limit,
    )


def get_own_product(user: User, product_id: UUID) -> OwnProduct:
    product = get_or_404(
        select_own_products(user).where(Product.id == product_id).options(joinedload(Product.cover))
    )
    return OwnProduct(product, list_media(product.media_ids))


def lock_own_product(user: User, product_id: UUID) -> tuple[Provider, Product]:
    provider = lock_own_provider(user)
    product = get_or_404(select_own_products(user).where(Product.id == product_id))
    return provider, lock_row(Product, product.id)


def create_product(user: User, attributes: dict[str, Any]) -> OwnProduct:
    provider = lock_own_provider(user)
    count = db.session.scalars(select_own_products(user).with_only_columns(func.count())).one()
    if count >= MAX_PRODUCT_COUNT:
        raise ConflictError(
            "too_many_products",
            f"A provider has at most {MAX_PRODUCT_COUNT} products.",
            limit=MAX_PRODUCT_COUNT,
        )
    cover = attach_photos(user, attributes["media_ids"])
    product = insert_row(Product(provider_id=provider.id, cover=cover, **attributes))
    refresh_listing(provider)
    commit()
    return get_own_product(user, product.id)


def update_product(
    user: User, product_id: UUID, stock: int, expected_stock: int, **attributes: Any
) -> OwnProduct:
    """Save the form. A `stock` equal to `expected_stock` was not edited, and is not written."""
    provider, product = lock_own_product(user, product_id)
    if stock != expected_stock:
        check_expected_stock(product, stock, expected_stock)
        product.stock = stock
    product.cover = attach_photos(user, attributes["media_ids"])
    assign_attributes(product, attributes)
    refresh_listing(provider)
    commit()
    return get_own_product(user, product.id)


def archive_product(user: User, product_id: UUID) -> None:
    provider, product = lock_own_product(user, product_id)
    product.is_active, product.archived_at = False, get_now()
    refresh_listing(provider)
    commit()


def check_expected_stock(product: Product, stock: int, expected_stock: int) -> None:
    # A stored value equal to `stock` is the retry of a save whose response was lost.
    if product.stock not in (expected_stock, stock):
        raise ConflictError(
            "stock_changed",
            f"expectedStock is {expected_stock}, not {product.stock}.",
            stock=product.stock,
        )


def attach_photos(user: User, media_ids: list[UUID]) -> Media | None:
    """Validate `media_ids` and return the cover, which is the first photo."""
    photos = attach_media(user.id, media_ids, [MediaKind.PHOTO], "mediaIds")
    return photos[0] if photos else None
