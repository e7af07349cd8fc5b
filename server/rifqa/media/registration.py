from datetime import timedelta

from flask import Flask

from rifqa.core.api import register_blueprints
from rifqa.core.tasks import celery, schedule_task
from rifqa.media import routes, tasks


def register(app: Flask) -> None:
    register_blueprints(app, routes.blueprint)
    # A transcode takes tens of seconds, and must not delay payment jobs.
    celery.conf.task_routes = {tasks.convert_media.name: {"queue": "media"}}
    schedule_task(tasks.resume_stalled_conversions, every=timedelta(minutes=1))
    schedule_task(tasks.delete_unused_media, every=timedelta(hours=6))
