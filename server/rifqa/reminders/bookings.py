"""Reminds an owner of a confirmed booking's start and of its cancellation deadline."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import InstrumentedAttribute

from rifqa.bookings.models import Booking, BookingStatus
from rifqa.bookings.queries import select_bookings
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db
from rifqa.core.localization import localize_datetime
from rifqa.core.tasks import celery, process_each
from rifqa.notifications.models import Target
from rifqa.notifications.service import Template, notify
from rifqa.reminders.models import SentReminder
from rifqa.reminders.service import claim_reminder


@dataclass(frozen=True)
class BookingReminder:
    kind: str
    due_column: InstrumentedAttribute[datetime]
    lead_time: timedelta
    template: Template


START_REMINDER = BookingReminder(
    "booking_start",
    Booking.start_at,
    timedelta(hours=2),
    Template(
        Target.BOOKING,
        title={"en": "{pet}’s booking is coming up", "ar": "اقترب موعد {pet}"},
        body={"en": "{service} at {provider}, {time}.", "ar": "{service} لدى {provider}، {time}."},
    ),
)
CANCEL_DEADLINE_REMINDER = BookingReminder(
    "cancel_deadline",
    Booking.cancel_deadline,
    timedelta(hours=6),
    Template(
        Target.BOOKING,
        title={"en": "Free cancellation ends soon", "ar": "تنتهي مهلة الإلغاء المجاني قريبًا"},
        body={
            "en": "You can cancel or move {pet}’s booking at {provider} until {time}.",
            "ar": "يمكنك إلغاء حجز {pet} لدى {provider} أو تغيير موعده حتى {time}.",
        },
    ),
)


@celery.task
def send_booking_reminders() -> None:
    send_due_reminders(START_REMINDER)
    send_due_reminders(CANCEL_DEADLINE_REMINDER)


def send_due_reminders(reminder: BookingReminder) -> None:
    now = get_now()
    is_due = (
        (Booking.status == BookingStatus.CONFIRMED)
        & (reminder.due_column > now)
        & (reminder.due_column <= now + reminder.lead_time)
        & ~exists().where(
            SentReminder.subject_id == Booking.id,
            SentReminder.kind == reminder.kind,
            SentReminder.due_at == reminder.due_column,
        )
    )

    def send_reminder(booking_id: UUID) -> None:
        booking = db.session.scalar(select_bookings().where(Booking.id == booking_id, is_due))
        if booking is None:
            return
        due_at = getattr(booking, reminder.due_column.key)
        if claim_reminder(reminder.kind, booking.id, due_at):
            notify(
                booking.owner_id,
                reminder.template,
                booking.id,
                service=booking.title,
                pet=booking.pet.name,
                provider=booking.provider.name,
                time=localize_datetime(due_at, booking.time_zone),
            )
        commit()

    process_each(select(Booking.id).where(is_due), send_reminder)
