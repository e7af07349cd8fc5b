"""Addresses, and card-paid orders at every stage for the test owner, shop and courier."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

import time_machine
from sqlalchemy import select, update

from dev import settings, shop_factories
from dev.seed import logins
from dev.seed.accounts import get_seeded_user, list_customers
from dev.stand_ins.charges import ChargeStore
from rifqa.accounts.models import User
from rifqa.adapters.payment_processor import Charge, ChargeStatus
from rifqa.addresses.models import Address, AddressLabel
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import commit, db
from rifqa.notifications.models import Notification, Target
from rifqa.orders.checkout import OrderRequest, insert_order
from rifqa.orders.models import Order
from rifqa.orders.quote import compute_quote
from rifqa.orders.transitions import OrderAction
from rifqa.payments.checkout import Checkout
from rifqa.payments.models import Payment, PaymentMethod
from rifqa.payments.settlement import apply_charge
from rifqa.providers.models import Product
from rifqa.providers.service import get_own_provider

# (district, building, latitude, longitude), one for each customer.
CUSTOMER_ADDRESSES = [
    ("Al Rabwah", "Villa 8, Al Nahda Road", 24.6951, 46.7612),
    ("حي السليمانية", "شارع الضباب، عمارة 14، شقة 3", 24.7003, 46.7011),
    ("Al Murabba", "Al Washm Street, Block C", 24.6605, 46.7083),
    ("حي الروضة", "شارع خالد بن الوليد، فيلا 22", 24.7342, 46.7694),
    ("Al Wurud", "Orouba Residences, Flat 12", 24.7238, 46.6789),
    ("حي الملز", "شارع الجامعة، فيلا 5", 24.6668, 46.7301),
    ("King Fahd", "27 Hisham Street", 24.7409, 46.6702),
    ("حي الريان", "شارع عنيزة، عمارة 9", 24.7101, 46.7776),
]
# (hours ago, stage, customer index or None for the test owner), oldest first.
ORDERS = [
    (330, "delivered", 0),
    (260, "delivered", None),
    (210, "delivered", 1),
    (170, "declined", None),
    (140, "delivered", 2),
    (118, "delivered", 3),
    (95, "delivered", 4),
    (70, "delivered", 5),
    (47, "delivered", 6),
    (26, "delivered", None),
    (4, "failed", 7),
    (2.5, "delivered", 0),
    (1.2, "picked_up", None),
    (1, "assigned", 1),
    (0.8, "unassigned", 2),
    (0.6, "unassigned", None),
    (0.4, "placed", 4),
    (0.2, "placed", None),
    (0, "awaiting_payment", None),
]
SECOND_COURIER_PHONE = "+966500000090"
STEP_INTERVAL = timedelta(minutes=11)
# Lower stocks stay as they are, to show the low-stock and sold-out states.
MIN_ORDERED_STOCK = 14


@dataclass(frozen=True)
class OrderSeeder:
    charges: ChargeStore
    random: Random
    products: Sequence[Product]
    courier: User

    def add_order(self, owner: User, address: Address, stage: str, placed_at: datetime) -> None:
        with time_machine.travel(placed_at) as clock:
            payment = self.start_checkout(owner, address)
            if stage == "awaiting_payment":
                return
            self.capture_charge(payment)
            order = db.session.get_one(Order, payment.purchase_id)
            clock.shift(STEP_INTERVAL)
            if stage == "declined":
                reason = "The last bag was damaged in our storeroom. Sorry!"
                shop_factories.apply_shop_action(order, OrderAction.DECLINE, reason)
            elif stage != "placed":
                shop_factories.apply_shop_action(order, OrderAction.ACCEPT)
            for action in shop_factories.STAGE_ACTIONS.get(stage, []):
                clock.shift(STEP_INTERVAL)
                shop_factories.apply_courier_action(order, action, self.courier)

    def start_checkout(self, owner: User, address: Address) -> Payment:
        in_stock = [product for product in self.products if product.stock >= MIN_ORDERED_STOCK]
        products = self.random.sample(in_stock, self.random.randint(1, min(3, len(in_stock))))
        items = {product.id: self.random.choice([1, 1, 2]) for product in products}
        shop_id = products[0].provider_id
        checkout = Checkout(
            PaymentMethod.CARD, uuid4(), compute_quote(shop_id, items, address).total_minor
        )
        payment = insert_order(owner, OrderRequest(shop_id, items, address.id, checkout))
        commit()
        return payment

    def capture_charge(self, payment: Payment) -> None:
        config = get_config()
        charge = self.charges.create(
            str(payment.id),
            {
                "amountMinor": payment.amount_minor,
                "currency": config.currency,
                "returnUrl": config.payment_return_url,
                "language": "en",
            },
        )
        self.charges.settle(payment.id, ChargeStatus.CAPTURED)
        apply_charge(payment.id, Charge(charge["id"], ChargeStatus.CAPTURED, checkout_url=""))
        commit()


def seed_orders() -> None:
    owner = get_seeded_user(logins.OWNER_PHONE)
    home = create_owner_addresses(owner)
    create_owner_addresses(get_seeded_user(logins.PREMIUM_OWNER_PHONE))
    customers = [
        (customer, create_customer_address(customer, index))
        for index, customer in enumerate(list_customers()[: len(CUSTOMER_ADDRESSES)])
    ]
    # The moderator needs a second courier to reassign the failed trip to.
    shop_factories.create_courier(name="ماجد السبيعي", phone=SECOND_COURIER_PHONE, email=None)

    shop = get_own_provider(get_seeded_user(logins.SHOP_PHONE))
    products = db.session.scalars(
        select(Product).where(Product.provider_id == shop.id).order_by(Product.created_at)
    ).all()
    seeder = OrderSeeder(
        ChargeStore(settings.CHARGES_PATH),
        Random(6),
        products,
        get_seeded_user(logins.COURIER_PHONE),
    )
    now = get_now()
    for hours_ago, stage, index in ORDERS:
        customer, address = (owner, home) if index is None else customers[index]
        seeder.add_order(customer, address, stage, now - timedelta(hours=hours_ago))
    mark_notifications_read(before=now - timedelta(hours=1))


def create_owner_addresses(owner: User) -> Address:
    """Create a home and a work address, and return the home."""
    home = shop_factories.create_address(
        owner,
        district="Al Wizarat",
        building="Villa 12, Al Dabab Street",
        note="The white gate. Please don’t ring: it scares the cat.",
        phone=owner.phone,
    )
    shop_factories.create_address(
        owner,
        label=AddressLabel.WORK,
        latitude=24.7113,
        longitude=46.6744,
        district="Al Olaya",
        building="Tower B, 9th floor",
        phone=owner.phone,
    )
    return home


def create_customer_address(customer: User, index: int) -> Address:
    district, building, latitude, longitude = CUSTOMER_ADDRESSES[index]
    return shop_factories.create_address(
        customer,
        district=district,
        building=building,
        latitude=latitude,
        longitude=longitude,
        phone=f"+96650000008{index}",
    )


def mark_notifications_read(before: datetime) -> None:
    db.session.execute(
        update(Notification)
        .where(
            Notification.target.in_([Target.ORDER, Target.TRIP]), Notification.created_at < before
        )
        .values(read_at=Notification.created_at)
    )
    commit()
