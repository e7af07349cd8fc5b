"""Transport bookings: two for the test owner, and past ones that give providers their reviews."""

from collections.abc import Sequence
from datetime import datetime
from random import Random

import time_machine
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from dev import settings, shop_factories
from dev.booking_factory import insert_paid_booking
from dev.seed import logins
from dev.seed.accounts import get_seeded_user, list_customers
from dev.seed.bookings import (
    DAY,
    HOUR,
    find_period,
    get_local_midnight,
    list_accepted_pets,
    list_pets,
)
from dev.seed.deliveries import choose_past_time
from dev.seed.orders import SECOND_COURIER_PHONE
from dev.stand_ins.charges import ChargeStore
from rifqa.accounts.models import User
from rifqa.addresses.models import Address
from rifqa.addresses.service import build_snapshot, list_addresses
from rifqa.bookings.lifecycle import lock_booking, update_trip
from rifqa.bookings.models import Booking, BookingStatus
from rifqa.core.database import commit, db
from rifqa.core.state_machine import Actor
from rifqa.pets.models import Pet
from rifqa.providers.models import Service, ServiceKind
from rifqa.trips.lifecycle import apply_trip_action, find_subject_trip

RIDES_PER_SERVICE = 2


def seed_rides() -> None:
    services = db.session.scalars(
        select(Service)
        .where(Service.kind == ServiceKind.TRANSPORT)
        .options(joinedload(Service.provider))
        .order_by(Service.created_at)
    ).all()
    seed_owner_rides(services[0])
    seed_customer_rides(services)


def seed_owner_rides(service: Service) -> None:
    """Add a delivered ride that can still be rated, and an upcoming one that needs a courier."""
    owner, midnight = get_seeded_user(logins.OWNER_PHONE), get_local_midnight(service.provider)
    cat, dog = list_pets([owner])[:2]
    route = list_addresses(owner).items
    if booking := add_ride(dog, service, midnight - 2 * DAY + 9 * HOUR, route):
        deliver_ride(booking, get_seeded_user(logins.COURIER_PHONE))
    add_ride(cat, service, midnight + 3 * DAY + 16 * HOUR, route)


def seed_customer_rides(services: Sequence[Service]) -> None:
    random, courier = Random(9), get_seeded_user(SECOND_COURIER_PHONE)
    pets = list_pets(list_customers())
    for service in services:
        for pet in random.sample(list_accepted_pets(service, pets), RIDES_PER_SERVICE):
            route = create_route(db.session.get_one(User, pet.owner_id))
            if booking := add_ride(pet, service, choose_past_time(random), route):
                deliver_ride(booking, courier)


def create_route(owner: User) -> list[Address]:
    return [
        shop_factories.create_address(owner),
        shop_factories.create_address(
            owner, latitude=24.76, district="Al Nakheel", building="4 Prince Turki Road"
        ),
    ]


def add_ride(
    pet: Pet, service: Service, earliest_start: datetime, route: Sequence[Address]
) -> Booking | None:
    """Add a confirmed ride with its trip, or return None if an earlier ride holds the slot."""
    pickup, dropoff = route
    booking = insert_paid_booking(
        ChargeStore(settings.CHARGES_PATH),
        pet,
        service,
        find_period(service, earliest_start, night_count=0).start,
        BookingStatus.CONFIRMED,
        pickup_address=build_snapshot(pickup),
        dropoff_address=build_snapshot(dropoff),
    )
    if booking:
        with time_machine.travel(booking.created_at + HOUR):
            update_trip(lock_booking(booking.id))
            commit()
    return booking


def deliver_ride(booking: Booking, courier: User) -> None:
    trip = find_subject_trip(booking.id)
    assert trip
    with time_machine.travel(booking.start_at):
        for action in shop_factories.STAGE_ACTIONS["delivered"]:
            apply_trip_action(trip, action, Actor.COURIER, courier=courier)
        commit()
