from datetime import date, timedelta

import pytest
from sqlalchemy import select

from dev import factories
from rifqa.core.database import commit, db
from rifqa.notifications.models import Notification, Target
from rifqa.pets.models import Vaccination
from rifqa.providers.models import Category
from rifqa.reminders.vaccinations import send_vaccination_reminders
from tests.support.api import run_job
from tests.support.bookings import create_paid_booking, perform_action

TODAY = date(2027, 1, 10)


@pytest.fixture
def pet(owner):
    return factories.create_pet(owner)


def create_vaccination(pet, day_count=5):
    due_on = TODAY + timedelta(days=day_count)
    return factories.save_row(Vaccination(pet_id=pet.id, name="Rabies", due_on=due_on))


def send_reminders():
    """Run the job, and return every vaccination reminder sent so far."""
    run_job(send_vaccination_reminders)
    statement = select(Notification).where(Notification.target == Target.CLINICS)
    return db.session.scalars(statement).all()


def test_reminder_names_the_pet_the_vaccine_and_the_date(owner, pet):
    create_vaccination(pet)

    (reminder,) = send_reminders()

    assert reminder.user_id == owner.id
    assert reminder.title["en"] == "Mishmish’s vaccination is due soon"
    assert (
        reminder.body["ar"] == "موعد لقاح \u2068Rabies\u2069 يوم 15 يناير. ابحث عن عيادة قريبة منك."
    )


@pytest.mark.parametrize(("day_count", "expected_count"), [(-1, 0), (0, 1), (7, 1), (8, 0)])
def test_reminder_is_sent_in_the_week_before_the_due_date(pet, day_count, expected_count):
    create_vaccination(pet, day_count)

    assert len(send_reminders()) == expected_count


def test_reminder_is_sent_once(pet):
    create_vaccination(pet)
    send_reminders()

    assert len(send_reminders()) == 1


def test_new_due_date_gets_a_new_reminder(pet):
    vaccination = create_vaccination(pet)
    send_reminders()
    vaccination.due_on += timedelta(days=1)
    commit()

    assert len(send_reminders()) == 2


def test_no_reminder_is_sent_at_night(pet, clock):
    create_vaccination(pet)
    clock.move_to("2027-01-10T23:00+03:00")

    assert send_reminders() == []


def test_deleted_pet_gets_no_reminder(owner_client, pet):
    create_vaccination(pet)
    owner_client.delete(f"/pets/{pet.id}")

    assert send_reminders() == []


@pytest.mark.parametrize(
    ("category", "expected_count"), [(Category.CLINIC, 0), (Category.GROOMING, 1)]
)
def test_only_a_clinic_visit_skips_the_reminder(
    owner_client, pet, charges, category, expected_count
):
    create_vaccination(pet)
    service = factories.create_service(factories.create_provider(category=category))
    create_paid_booking(owner_client, service, charges, petId=str(pet.id))

    assert len(send_reminders()) == expected_count


def test_reminder_is_sent_once_the_clinic_visit_is_cancelled(owner_client, pet, charges):
    create_vaccination(pet)
    service = factories.create_service()
    booking = create_paid_booking(owner_client, service, charges, petId=str(pet.id))
    send_reminders()

    perform_action(owner_client, booking, "cancel_request")

    assert len(send_reminders()) == 1
