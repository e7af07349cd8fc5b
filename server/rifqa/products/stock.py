"""Stock changes. Product rows are locked in id order, after any other lock."""

from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import select

from rifqa.core.database import db
from rifqa.providers.models import Product


def lock_products(provider_id: UUID, product_ids: Collection[UUID]) -> list[Product]:
    db.session.flush()
    return list(
        db.session.scalars(
            select(Product)
            .where(Product.provider_id == provider_id, Product.id.in_(product_ids))
            .order_by(Product.id)
            .with_for_update(key_share=True)
            .execution_options(populate_existing=True)
        )
    )


def release_stock(provider_id: UUID, quantities: Mapping[UUID, int]) -> None:
    """Return `quantities`, keyed by product id, to the stock."""
    for product in lock_products(provider_id, quantities.keys()):
        product.stock += quantities[product.id]
