from datetime import timedelta

from flask import Flask

from rifqa.core.tasks import schedule_task
from rifqa.reminders.bookings import send_booking_reminders


def register(_app: Flask) -> None:
    schedule_task(send_booking_reminders, every=timedelta(minutes=5))
