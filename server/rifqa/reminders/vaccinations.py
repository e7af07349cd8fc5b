"""Reminds an owner of a vaccination that is due within a week."""

from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from babel.dates import format_date
from sqlalchemy import Date, Select, cast, select

from rifqa.bookings.models import Booking, BookingStatus
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import commit, db
from rifqa.core.localization import Language
from rifqa.core.tasks import celery, process_each
from rifqa.notifications.models import Target
from rifqa.notifications.service import Template, notify
from rifqa.pets.models import Pet, Vaccination
from rifqa.providers.models import Category, Provider, ServiceKind
from rifqa.reminders.models import SentReminder
from rifqa.reminders.service import claim_reminder

REMINDER_KIND = "vaccination"
LEAD_TIME = timedelta(days=7)
# In the market's time zone.
SENDING_HOURS = range(9, 21)
TEMPLATE = Template(
    Target.CLINICS,
    title={"en": "{pet}’s vaccination is due soon", "ar": "اقترب موعد تطعيم {pet}"},
    body={
        "en": "{vaccine} is due on {date}. Find a clinic near you.",
        "ar": "موعد لقاح {vaccine} يوم {date}. ابحث عن عيادة قريبة منك.",
    },
)


@celery.task
def send_vaccination_reminders() -> None:
    now = get_now().astimezone(ZoneInfo(get_config().time_zone))
    if now.hour not in SENDING_HOURS:
        return
    statement = select_due_vaccinations(now.date())

    def send_reminder(vaccination_id: UUID) -> None:
        row = db.session.execute(statement.where(Vaccination.id == vaccination_id)).first()
        if row is None:
            return
        vaccination, pet = row
        due_on = vaccination.due_on
        assert due_on
        if claim_reminder(REMINDER_KIND, vaccination.id, datetime.combine(due_on, time(), UTC)):
            due_text = {str(code): format_date(due_on, "d MMMM", code) for code in Language}
            notify(pet.owner_id, TEMPLATE, pet=pet.name, vaccine=vaccination.name, date=due_text)
        commit()

    process_each(statement.with_only_columns(Vaccination.id), send_reminder)


def select_due_vaccinations(today: date) -> Select[Vaccination, Pet]:
    """A skipped reminder is not recorded, so it is sent if the clinic visit is cancelled."""
    clinic_visits = (
        select(Booking.id)
        .join(Booking.provider)
        .where(
            Booking.pet_id == Pet.id,
            Booking.status.in_([BookingStatus.PENDING, BookingStatus.CONFIRMED]),
            Booking.kind == ServiceKind.VISIT,
            Provider.category == Category.CLINIC,
        )
    )
    sent_reminders = select(SentReminder.id).where(
        SentReminder.subject_id == Vaccination.id,
        cast(SentReminder.due_at, Date) == Vaccination.due_on,
    )
    return (
        select(Vaccination, Pet)
        .join(Pet, Pet.id == Vaccination.pet_id)
        .where(
            Vaccination.due_on.between(today, today + LEAD_TIME),
            Pet.archived_at.is_(None),
            ~clinic_visits.exists(),
            ~sent_reminders.exists(),
        )
    )
