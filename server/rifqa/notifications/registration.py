from datetime import timedelta

from flask import Flask

from rifqa.accounts.sockets import register_connect_handler
from rifqa.core.api import register_blueprints
from rifqa.core.realtime import document_payloads
from rifqa.core.tasks import schedule_task
from rifqa.notifications import routes, tasks
from rifqa.notifications.inbox import publish_unread_notifications
from rifqa.notifications.schemas import NotificationEventSchema


def register(app: Flask) -> None:
    register_blueprints(app, routes.blueprint)
    document_payloads(app, NotificationEventSchema)
    register_connect_handler(publish_unread_notifications)
    schedule_task(tasks.send_due_alerts, every=timedelta(minutes=1))
