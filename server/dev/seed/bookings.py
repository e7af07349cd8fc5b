"""Bookings around the time of seeding, so that each test login's screens are full."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from random import Random
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from dev import settings
from dev.booking_factory import insert_paid_booking
from dev.seed import logins
from dev.seed.accounts import get_seeded_user, list_customers
from dev.stand_ins.charges import ChargeStore
from rifqa.accounts.models import User
from rifqa.bookings.models import BookingStatus as Status
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db
from rifqa.pets.models import Pet
from rifqa.providers.hours import Period, convert_to_instant
from rifqa.providers.models import Category, Provider, Service, ServiceKind
from rifqa.providers.service import get_own_provider
from rifqa.scheduling.availability import (
    get_stay_period,
    list_active_resources,
)
from rifqa.scheduling.next_available import refresh_next_available
from rifqa.scheduling.slots import generate_slots

HOUR, DAY = timedelta(hours=1), timedelta(days=1)
CLINIC_HOURS_TODAY = [8.5, 9, 10, 11.5, 13, 15, 16.5, 17, 18.5, 20, 21.5, 23]
# (days from today to check-in, nights). The house has five rooms.
STAYS = [(-30, 6), (-21, 4), (-14, 7), (-9, 3), (-4, 4), (-3, 6), (-1, 5), (0, 3), (1, 7), (4, 2)]
FULL_STAYS = [(9, 2)] * 5
STAY_DETAILS = {
    "feeding_notes": "Half a cup of dry food at 7 AM and 7 PM.",
    "medication_notes": "One allergy tablet with dinner.",
    "emergency_contact_name": "Mona (sister)",
    "emergency_contact_phone": "+966500000099",
}
REQUEST_NOTES = ["She has been sneezing since Thursday.", "يخاف من الإبر، نرجو التمهّل معه.", None]


@dataclass(frozen=True)
class BookingSeeder:
    charges: ChargeStore
    random: Random
    services: Sequence[Service]
    customer_pets: Sequence[Pet]
    booking_counts: Counter[Pet] = field(default_factory=Counter)

    def add_booking(
        self,
        provider: Provider,
        earliest_start: datetime,
        status: Status | None = None,
        pet: Pet | None = None,
        night_count: int = 2,
        **attributes: Any,
    ) -> None:
        """Book the first start from `earliest_start`. The default status follows from its time."""
        pets = [pet] if pet else self.customer_pets
        service = self.random.choice(
            [
                service
                for service in self.services
                if service.provider_id == provider.id and list_accepted_pets(service, pets)
            ]
        )
        # Taking the least booked pet keeps one name from filling a provider's day.
        pet = min(list_accepted_pets(service, pets), key=lambda item: self.booking_counts[item])
        self.booking_counts[pet] += 1
        is_stay = service.kind == ServiceKind.STAY
        period = find_period(service, earliest_start, night_count)
        status = status or (Status.COMPLETED if period.end < get_now() - HOUR else Status.CONFIRMED)
        if is_stay:
            attributes |= STAY_DETAILS | {"night_count": night_count}
        elif provider.category == Category.CLINIC:
            attributes["resource_id"] = self.random.choice(list_active_resources(provider.id)).id
        insert_paid_booking(self.charges, pet, service, period.start, status, **attributes)


def seed_bookings() -> None:
    services = db.session.scalars(
        select(Service).options(joinedload(Service.provider)).order_by(Service.created_at)
    ).all()
    seeder = BookingSeeder(
        ChargeStore(settings.CHARGES_PATH), Random(1), services, list_pets(list_customers())
    )
    clinic = get_own_provider(get_seeded_user(logins.CLINIC_PHONE))
    boarding_house = get_own_provider(get_seeded_user(logins.BOARDING_PHONE))
    providers = list(dict.fromkeys(service.provider for service in services))
    groomer = next(item for item in providers if item.category == Category.GROOMING)

    seed_owners(seeder, clinic, boarding_house, groomer)
    seed_clinic(seeder, clinic)
    seed_boarding_house(seeder, boarding_house)
    for index, provider in enumerate(providers):
        # `seed_rides` adds the rides, and every ninth provider stays "New".
        if provider.category != Category.TRANSPORT and index % 9 != 8:
            for days_ago in seeder.random.sample(range(5, 50), k=3):
                seeder.add_booking(provider, get_now() - days_ago * DAY)
    commit()
    for provider in (clinic, boarding_house, groomer):
        refresh_next_available(provider.id)


def seed_owners(
    seeder: BookingSeeder, clinic: Provider, boarding_house: Provider, groomer: Provider
) -> None:
    midnight = get_local_midnight(clinic)
    cat, dog = list_pets([get_seeded_user(logins.OWNER_PHONE)])[:2]
    seeder.add_booking(
        clinic, midnight + 3 * DAY + 17.5 * HOUR, pet=cat, note="Due for her yearly check."
    )
    seeder.add_booking(groomer, midnight + 5 * DAY + 19 * HOUR, Status.PENDING, dog)
    seeder.add_booking(boarding_house, midnight + 14 * DAY, pet=cat, night_count=5)
    seeder.add_booking(clinic, midnight - 2 * DAY + 10 * HOUR, pet=dog)
    seeder.add_booking(groomer, midnight - 12 * DAY + 16.5 * HOUR, pet=cat)
    seeder.add_booking(boarding_house, midnight - 40 * DAY, pet=dog, night_count=3)
    seeder.add_booking(clinic, midnight - 55 * DAY + 20 * HOUR, pet=cat)
    seeder.add_booking(groomer, midnight - 6 * DAY + 18 * HOUR, Status.CANCELLED, dog)
    seeder.add_booking(clinic, midnight - 20 * DAY + 9 * HOUR, Status.DECLINED, cat)

    premium_pet = list_pets([get_seeded_user(logins.PREMIUM_OWNER_PHONE)])[0]
    seeder.add_booking(clinic, midnight + 4 * DAY + 11 * HOUR, pet=premium_pet)
    seeder.add_booking(groomer, midnight - 8 * DAY + 17 * HOUR, pet=premium_pet)


def seed_clinic(seeder: BookingSeeder, clinic: Provider) -> None:
    now, midnight = get_now(), get_local_midnight(clinic)
    for hours_ahead, note in zip((5, 30, 52), REQUEST_NOTES, strict=True):
        seeder.add_booking(clinic, now + hours_ahead * HOUR, Status.PENDING, note=note)
    for hour in CLINIC_HOURS_TODAY:
        seeder.add_booking(clinic, midnight + hour * HOUR)
    seeder.add_booking(clinic, midnight - 14 * HOUR, Status.NO_SHOW)
    for day_offset in [*range(-42, -7, 2), *range(-7, 0), *range(1, 8)]:
        visit_count = seeder.random.randint(2, 4) if abs(day_offset) <= 7 else 1
        for hour in seeder.random.sample(range(9, 22), k=visit_count):
            seeder.add_booking(clinic, midnight + day_offset * DAY + hour * HOUR)


def seed_boarding_house(seeder: BookingSeeder, house: Provider) -> None:
    for day_offset, night_count in STAYS + FULL_STAYS:
        seeder.add_booking(house, get_now() + day_offset * DAY, night_count=night_count)
    for day_offset in (3, 17):
        seeder.add_booking(house, get_now() + day_offset * DAY, Status.PENDING, night_count=3)


def get_local_midnight(provider: Provider) -> datetime:
    return convert_to_instant(get_now().astimezone(provider.zone).date(), 0, provider.zone)


def list_pets(owners: Sequence[User]) -> Sequence[Pet]:
    owner_ids = [owner.id for owner in owners]
    return db.session.scalars(
        select(Pet).where(Pet.owner_id.in_(owner_ids)).order_by(Pet.created_at)
    ).all()


def list_accepted_pets(service: Service, pets: Sequence[Pet]) -> list[Pet]:
    return [pet for pet in pets if pet.species in service.species]


def find_period(service: Service, earliest_start: datetime, night_count: int) -> Period:
    """Return the first slot from `earliest_start`, or the stay that checks in on its date."""
    provider = service.provider
    if service.kind == ServiceKind.STAY:
        check_in_date = earliest_start.astimezone(provider.zone).date()
        return get_stay_period(provider, check_in_date, night_count)
    step = timedelta(minutes=provider.slot_minutes)
    duration = timedelta(minutes=service.duration_minutes)
    start_range = Period(earliest_start, earliest_start + 7 * DAY)
    return next(generate_slots(provider.hours, provider.zone, step, duration, start_range))
