from datetime import timedelta

from flask import Flask

from rifqa.core.tasks import schedule_task
from rifqa.reminders.bookings import send_booking_reminders
from rifqa.reminders.vaccinations import send_vaccination_reminders


def register(_app: Flask) -> None:
    schedule_task(send_booking_reminders, every=timedelta(minutes=5))
    schedule_task(send_vaccination_reminders, every=timedelta(hours=1))
