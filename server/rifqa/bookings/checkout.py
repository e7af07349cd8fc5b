"""Quoting and creating a booking."""

from dataclasses import asdict, dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select

from rifqa.accounts.models import User
from rifqa.bookings.models import Booking, BookingStatus
from rifqa.bookings.pricing import Price, compute_cancel_deadline, compute_price
from rifqa.bookings.schemas import QuoteSchema
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import commit, db, insert_row, lock_row
from rifqa.core.errors import ConflictError, InvalidFieldError
from rifqa.payments import checkout as payments
from rifqa.payments.models import Payment, PaymentPurpose
from rifqa.pets.service import get_pet
from rifqa.providers.hours import Period
from rifqa.providers.models import Provider, Service
from rifqa.providers.service import get_bookable_service
from rifqa.scheduling.reservations import reserve_period


@dataclass(frozen=True)
class Quote:
    price: Price
    time_zone: str
    cancel_deadline: datetime | None

    @property
    def is_refundable(self) -> bool:
        """False when the cancellation deadline has passed, so that acceptance makes it final."""
        return self.cancel_deadline is None or get_now() < self.cancel_deadline


@dataclass(frozen=True)
class BookingRequest:
    service_id: UUID
    pet_id: UUID
    start_at: datetime
    resource_id: UUID | None
    note: str | None
    checkout: payments.Checkout


def compute_quote(owner: User, service: Service, start_at: datetime | None) -> Quote:
    discount_percent = owner.active_discount_percent if service.is_premium_eligible else 0
    return Quote(
        price=compute_price(service.price_minor, discount_percent, get_config().booking_fee_minor),
        time_zone=service.provider.time_zone,
        cancel_deadline=start_at and compute_cancel_deadline(start_at, service.cancel_window_hours),
    )


def create_booking(owner: User, request: BookingRequest) -> UUID:
    """Hold the slot, start the payment and return the booking's id. Repeating a key is safe."""
    payment = payments.find_repeated_payment(owner, PaymentPurpose.BOOKING, request.checkout)
    if payment is None:
        payment = insert_booking(owner, request)
        payments.charge_wallet(payment)
    commit()
    payments.open_card_checkout(payment)
    return db.session.scalars(select(Booking.id).where(Booking.payment_id == payment.id)).one()


def insert_booking(owner: User, request: BookingRequest) -> Payment:
    check_unpaid_booking_count(owner)
    pet = get_pet(owner, request.pet_id)
    provider = lock_row(Provider, get_bookable_service(request.service_id).provider_id)
    # Read again under the lock, which a concurrent edit or suspension also takes.
    service = get_bookable_service(request.service_id)
    if pet.species not in service.species:
        raise InvalidFieldError("petId", "species_not_accepted")

    start_at = request.start_at.astimezone(UTC)
    quote = compute_quote(owner, service, start_at)
    payments.check_expected_total(
        request.checkout, quote.price.total_minor, QuoteSchema().dump(quote)
    )
    period = Period(start_at, start_at + timedelta(minutes=service.duration_minutes))
    reservation = reserve_period(provider, service, period, request.resource_id)
    payment = payments.create_payment(
        owner,
        PaymentPurpose.BOOKING,
        request.checkout,
        quote.price.total_minor,
        description=service.title,
        deadline=start_at - get_config().payment_lead_time,
    )
    insert_row(
        Booking(
            owner_id=owner.id,
            pet_id=pet.id,
            provider_id=provider.id,
            service_id=service.id,
            resource_id=reservation.resource_id,
            reservation_id=reservation.id,
            payment_id=payment.id,
            start_at=period.start,
            end_at=period.end,
            note=request.note,
            cancel_deadline=quote.cancel_deadline,
            kind=service.kind,
            title=service.title,
            time_zone=provider.time_zone,
            cancel_window_hours=service.cancel_window_hours,
            **asdict(quote.price),
        )
    )
    return payment


def check_unpaid_booking_count(owner: User) -> None:
    limit = get_config().max_unpaid_bookings
    unpaid_count = db.session.scalars(
        select(func.count()).where(
            Booking.owner_id == owner.id, Booking.status == BookingStatus.AWAITING_PAYMENT
        )
    ).one()
    if unpaid_count >= limit:
        raise ConflictError(
            "too_many_unpaid_bookings", f"An owner holds at most {limit} unpaid slots.", limit=limit
        )
