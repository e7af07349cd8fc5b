from datetime import timedelta

from flask import Flask

from rifqa.core.api import register_blueprints
from rifqa.core.tasks import schedule_task
from rifqa.scheduling import routes, tasks


def register(app: Flask) -> None:
    register_blueprints(app, routes.blueprint)
    schedule_task(tasks.refresh_expired_availability, every=timedelta(minutes=1))
