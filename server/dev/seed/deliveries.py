"""Past orders and rides, which give the other shops and the transport providers their reviews."""

from datetime import datetime, timedelta
from random import Random

import time_machine
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from dev import settings, shop_factories
from dev.booking_factory import insert_paid_booking
from dev.seed import logins
from dev.seed.accounts import get_seeded_user, list_customers
from dev.seed.bookings import find_period, list_pets
from dev.seed.orders import MIN_ORDERED_STOCK, SECOND_COURIER_PHONE, OrderSeeder
from dev.stand_ins.charges import ChargeStore
from rifqa.accounts.models import User
from rifqa.addresses.service import build_snapshot
from rifqa.bookings.lifecycle import lock_booking, update_trip
from rifqa.bookings.models import BookingStatus
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db
from rifqa.core.state_machine import Actor
from rifqa.pets.models import Pet
from rifqa.providers.models import Category, Product, Provider, Service, ServiceKind
from rifqa.trips.lifecycle import apply_trip_action, find_subject_trip, get_provider_point

ORDERS_PER_SHOP = 3
RIDES_PER_SERVICE = 2
AGES_IN_DAYS = range(8, 50)


def seed_deliveries() -> None:
    charges, random = ChargeStore(settings.CHARGES_PATH), Random(9)
    courier = get_seeded_user(SECOND_COURIER_PHONE)
    seed_past_orders(charges, random, courier)
    seed_past_rides(charges, random, courier)


def choose_past_time(random: Random) -> datetime:
    return get_now() - timedelta(days=random.choice(AGES_IN_DAYS))


def seed_past_orders(charges: ChargeStore, random: Random, courier: User) -> None:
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


def seed_past_rides(charges: ChargeStore, random: Random, courier: User) -> None:
    services = db.session.scalars(
        select(Service)
        .where(Service.kind == ServiceKind.TRANSPORT)
        .options(joinedload(Service.provider))
        .order_by(Service.created_at)
    ).all()
    pets = list_pets(list_customers())
    for service in services:
        accepted_pets = [pet for pet in pets if pet.species in service.species]
        for pet in random.sample(accepted_pets, RIDES_PER_SERVICE):
            start_at = find_period(service, choose_past_time(random), night_count=0).start
            add_delivered_ride(charges, pet, service, start_at, courier)


def add_delivered_ride(
    charges: ChargeStore, pet: Pet, service: Service, start_at: datetime, courier: User
) -> None:
    """Add nothing if an earlier ride holds `start_at`."""
    owner = db.session.get_one(User, pet.owner_id)
    pickup = shop_factories.create_address(owner)
    dropoff = shop_factories.create_address(
        owner, latitude=24.76, district="Al Nakheel", building="4 Prince Turki Road"
    )
    booking = insert_paid_booking(
        charges,
        pet,
        service,
        start_at,
        BookingStatus.CONFIRMED,
        pickup_address=build_snapshot(pickup),
        dropoff_address=build_snapshot(dropoff),
    )
    if booking is None:
        return
    with time_machine.travel(start_at):
        update_trip(lock_booking(booking.id))
        trip = find_subject_trip(booking.id)
        assert trip
        for action in shop_factories.STAGE_ACTIONS["delivered"]:
            apply_trip_action(trip, action, Actor.COURIER, courier=courier)
        commit()
