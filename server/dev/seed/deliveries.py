"""Past orders, which give the other shops their reviews."""

from datetime import datetime, timedelta
from random import Random

from sqlalchemy import select

from dev import settings, shop_factories
from dev.seed import logins
from dev.seed.accounts import get_seeded_user, list_customers
from dev.seed.orders import MIN_ORDERED_STOCK, SECOND_COURIER_PHONE, OrderSeeder
from dev.stand_ins.charges import ChargeStore
from rifqa.core.clock import get_now
from rifqa.core.database import db
from rifqa.providers.models import Category, Product, Provider
from rifqa.trips.lifecycle import get_provider_point

ORDERS_PER_SHOP = 3
AGES_IN_DAYS = range(8, 50)


def choose_past_time(random: Random) -> datetime:
    return get_now() - timedelta(days=random.choice(AGES_IN_DAYS))


def seed_deliveries() -> None:
    charges, random = ChargeStore(settings.CHARGES_PATH), Random(9)
    courier = get_seeded_user(SECOND_COURIER_PHONE)
    shops = db.session.scalars(
        select(Provider)
        .where(
            Provider.category == Category.SHOP,
            Provider.user_id != get_seeded_user(logins.SHOP_PHONE).id,
        )
        .order_by(Provider.created_at)
    ).all()
    for shop in shops:
        products = db.session.scalars(
            select(Product)
            .where(Product.provider_id == shop.id, Product.stock >= MIN_ORDERED_STOCK)
            .order_by(Product.created_at)
        ).all()
        seeder = OrderSeeder(charges, random, products, courier)
        latitude, longitude = get_provider_point(shop)
        for customer in random.sample(list_customers(), ORDERS_PER_SHOP):
            address = shop_factories.create_address(
                customer, latitude=latitude + 0.02, longitude=longitude
            )
            seeder.add_order(customer, address, "delivered", choose_past_time(random))
