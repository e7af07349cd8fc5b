"""Creating a booking and its payment."""

from dataclasses import asdict, dataclass
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select

from rifqa.accounts.models import User
from rifqa.addresses.service import build_snapshot, get_address
from rifqa.bookings.lifecycle import apply_booking_action, lock_booking
from rifqa.bookings.models import Booking, BookingStatus
from rifqa.bookings.quotes import Quote, compute_quote
from rifqa.bookings.schemas import QuoteSchema
from rifqa.bookings.transitions import BookingAction
from rifqa.core.config import get_config
from rifqa.core.database import assign_attributes, db, insert_row, lock_row
from rifqa.core.errors import ConflictError, InvalidFieldError
from rifqa.core.state_machine import Actor
from rifqa.payments import checkout as payments
from rifqa.payments.models import Payment, PaymentPurpose, PaymentStatus
from rifqa.pets.models import Pet
from rifqa.pets.service import get_pet
from rifqa.providers.models import Provider, Service, ServiceKind
from rifqa.providers.service import get_bookable_service
from rifqa.scheduling.availability import build_criteria, compute_period
from rifqa.scheduling.models import Reservation
from rifqa.scheduling.reservations import reserve_period


@dataclass(frozen=True)
class BookingRequest:
    service_id: UUID
    pet_id: UUID
    start_at: datetime
    resource_id: UUID | None
    note: str | None
    checkout: payments.Checkout
    night_count: int | None
    feeding_notes: str | None
    medication_notes: str | None
    emergency_contact_name: str | None
    emergency_contact_phone: str | None
    pickup_address_id: UUID | None
    dropoff_address_id: UUID | None


def create_booking(owner: User, request: BookingRequest) -> UUID:
    """Hold the slot, start the payment and return the booking's id. Repeating a key is safe."""
    payment = payments.run_checkout(
        owner, PaymentPurpose.BOOKING, request.checkout, lambda: insert_booking(owner, request)
    )
    return db.session.scalars(select(Booking.id).where(Booking.payment_id == payment.id)).one()


def insert_booking(owner: User, request: BookingRequest) -> Payment:
    pet = get_pet(owner, request.pet_id)
    provider = lock_row(Provider, get_bookable_service(request.service_id).provider_id)
    # Read again under the lock, which a concurrent edit or suspension also takes.
    service = get_bookable_service(request.service_id)
    if pet.species not in service.species:
        raise InvalidFieldError("petId", "species_not_accepted")
    details = get_kind_details(owner, service.kind, request)
    cancel_superseded_bookings(owner, provider, request)
    check_unpaid_booking_count(owner)

    start_at = request.start_at.astimezone(UTC)
    quote = compute_quote(owner, service, start_at, request.night_count)
    total_minor = quote.price.total_minor
    payments.check_expected_total(request.checkout, total_minor, QuoteSchema().dump(quote))
    criteria = build_criteria(provider, service, request.resource_id)
    reservation = reserve_period(criteria, compute_period(criteria, start_at, quote.night_count))
    payment = payments.create_payment(
        owner,
        PaymentPurpose.BOOKING,
        request.checkout,
        total_minor,
        description=service.title,
        deadline=start_at - get_config().payment_lead_time,
    )
    booking = build_booking(pet, service, quote, reservation, payment)
    assign_attributes(booking, {"note": request.note, **details})
    payment.purchase_id = insert_row(booking).id
    return payment


def build_booking(
    pet: Pet, service: Service, quote: Quote, reservation: Reservation, payment: Payment
) -> Booking:
    """Return a new booking with its snapshot of `service` and `quote`."""
    is_transport = service.kind == ServiceKind.TRANSPORT
    return Booking(
        owner_id=pet.owner_id,
        pet_id=pet.id,
        provider_id=service.provider_id,
        service_id=service.id,
        resource_id=reservation.resource_id,
        reservation_id=reservation.id,
        payment_id=payment.id,
        start_at=reservation.start_at,
        end_at=reservation.end_at,
        night_count=quote.night_count,
        cancel_deadline=quote.cancel_deadline,
        kind=service.kind,
        title=service.title,
        time_zone=quote.time_zone,
        cancel_window_hours=service.cancel_window_hours,
        courier_fee_minor=get_config().delivery_fee_minor if is_transport else 0,
        **asdict(quote.price),
    )


def get_kind_details(owner: User, kind: ServiceKind, request: BookingRequest) -> dict[str, Any]:
    """Validate and return the booking attributes that only `kind` has. The others are ignored."""
    match kind:
        case ServiceKind.STAY:
            return get_stay_details(request)
        case ServiceKind.TRANSPORT:
            return get_transport_details(owner, request)
        case ServiceKind.VISIT:
            return {}


def get_transport_details(owner: User, request: BookingRequest) -> dict[str, Any]:
    if request.pickup_address_id is None:
        raise InvalidFieldError("pickupAddressId", "required")
    if request.dropoff_address_id is None:
        raise InvalidFieldError("dropoffAddressId", "required")
    if request.dropoff_address_id == request.pickup_address_id:
        raise InvalidFieldError("dropoffAddressId", "same_address")
    return {
        "pickup_address": build_snapshot(get_address(owner, request.pickup_address_id)),
        "dropoff_address": build_snapshot(get_address(owner, request.dropoff_address_id)),
    }


def get_stay_details(request: BookingRequest) -> dict[str, Any]:
    if request.night_count is None:
        raise InvalidFieldError("nightCount", "required")
    if request.emergency_contact_name and not request.emergency_contact_phone:
        raise InvalidFieldError("emergencyContactPhone", "required")
    return {
        "feeding_notes": request.feeding_notes,
        "medication_notes": request.medication_notes,
        "emergency_contact_name": request.emergency_contact_name,
        "emergency_contact_phone": request.emergency_contact_phone,
    }


def cancel_superseded_bookings(owner: User, provider: Provider, request: BookingRequest) -> None:
    """Cancel the unpaid bookings left by failed attempts, whose slots `request` may need.

    Either the processor returned no page for them, or the response was lost and `request`
    repeats their pet and start with a new idempotency key.
    """
    is_repeated = (Booking.pet_id == request.pet_id) & (Booking.start_at == request.start_at)
    booking_ids = db.session.scalars(
        select(Booking.id)
        .join(Booking.payment)
        .where(
            Booking.owner_id == owner.id,
            Booking.provider_id == provider.id,
            Booking.status == BookingStatus.AWAITING_PAYMENT,
            Payment.status == PaymentStatus.INITIATED,
            Payment.checkout_url.is_(None) | is_repeated,
        )
    ).all()
    for booking_id in booking_ids:
        booking = lock_booking(booking_id)
        if booking.status == BookingStatus.AWAITING_PAYMENT:
            apply_booking_action(booking, BookingAction.CANCEL_REQUEST, Actor.OWNER)


def check_unpaid_booking_count(owner: User) -> None:
    limit = get_config().max_unpaid_bookings
    if payments.count_open_payments(owner, PaymentPurpose.BOOKING) >= limit:
        raise ConflictError(
            "too_many_unpaid_bookings", f"An owner holds at most {limit} unpaid slots.", limit=limit
        )
