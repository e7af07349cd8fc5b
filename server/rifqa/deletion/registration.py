from datetime import timedelta

from flask import Flask

from rifqa.core.api import register_blueprints
from rifqa.core.tasks import schedule_task
from rifqa.deletion import routes, tasks


def register(app: Flask) -> None:
    register_blueprints(app, routes.blueprint)
    schedule_task(tasks.purge_deleted_accounts, every=timedelta(hours=1))
