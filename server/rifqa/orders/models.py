from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, Text, UniqueConstraint, column
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rifqa.accounts.models import User
from rifqa.addresses.models import AddressSnapshot
from rifqa.core.database import Record
from rifqa.core.localization import LocalizedText
from rifqa.payments.models import Payment
from rifqa.providers.models import Product, Provider
from rifqa.trips.models import Trip


class OrderStatus(StrEnum):
    AWAITING_PAYMENT = "awaiting_payment"
    PLACED = "placed"
    PREPARING = "preparing"
    OUT_FOR_DELIVERY = "out_for_delivery"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"


ACTIVE_STATUSES = (
    OrderStatus.AWAITING_PAYMENT,
    OrderStatus.PLACED,
    OrderStatus.PREPARING,
    OrderStatus.OUT_FOR_DELIVERY,
)
CANCELLED_STATUSES = (OrderStatus.CANCELLED,)


class OrderItem(Record):
    """One product of an order, with its title and price at checkout."""

    __tablename__ = "order_items"
    __table_args__ = (
        UniqueConstraint("order_id", "product_id"),
        CheckConstraint("quantity > 0", name="positive_quantity"),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"))
    line_index: Mapped[int]
    title: Mapped[LocalizedText]
    unit_price_minor: Mapped[int]
    quantity: Mapped[int]

    product: Mapped[Product] = relationship(lazy="raise")

    @property
    def total_minor(self) -> int:
        return self.unit_price_minor * self.quantity


class Order(Record):
    __tablename__ = "orders"
    __table_args__ = (
        CheckConstraint("total_minor = subtotal_minor + delivery_fee_minor", name="total"),
        Index(None, "owner_id", "created_at", "id"),
        Index(None, "provider_id", "created_at", "id"),
        *(
            Index(
                f"ix_orders_{party_column}_{name}",
                party_column,
                "created_at",
                "id",
                postgresql_where=column("status", Text).in_(statuses),
            )
            for party_column in ("owner_id", "provider_id")
            for name, statuses in (("active", ACTIVE_STATUSES), ("cancelled", CANCELLED_STATUSES))
        ),
        Index(None, "status", "response_deadline"),
    )

    number: Mapped[int] = mapped_column(Identity(start=50_001), unique=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"))
    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), unique=True)
    # Null until the shop accepts.
    trip_id: Mapped[UUID | None] = mapped_column(ForeignKey("trips.id"), unique=True)
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.AWAITING_PAYMENT)
    address: Mapped[AddressSnapshot] = mapped_column(JSONB)
    # The shop earns the subtotal, and the courier the delivery fee.
    subtotal_minor: Mapped[int]
    delivery_fee_minor: Mapped[int]
    total_minor: Mapped[int]
    # Null until the payment succeeds. Until then the shop does not see the order.
    response_deadline: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]

    items: Mapped[list[OrderItem]] = relationship(lazy="raise", order_by=OrderItem.line_index)
    owner: Mapped[User] = relationship(lazy="raise")
    provider: Mapped[Provider] = relationship(lazy="raise")
    payment: Mapped[Payment] = relationship(lazy="raise")
    trip: Mapped[Trip | None] = relationship(lazy="raise")

    @property
    def title(self) -> LocalizedText:
        return {"en": f"Order #{self.number}", "ar": f"الطلب رقم {self.number}"}

    @property
    def item_count(self) -> int:
        return sum(item.quantity for item in self.items)

    @property
    def district(self) -> str:
        return self.address["district"]
