from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.core.pagination import Page, PageQuerySchema
from rifqa.notifications import inbox, service
from rifqa.notifications.models import Notification
from rifqa.notifications.schemas import NotificationPageSchema, PushTokenSchema

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/notifications")
@authorize()
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, NotificationPageSchema)
def list_notifications(query: dict[str, Any]) -> Page[Notification]:
    return inbox.list_notifications(get_current_user(), **query)


@blueprint.post("/notifications/read")
@authorize()
@blueprint.response(204)
def read_all_notifications() -> None:
    inbox.read_all_notifications(get_current_user())


@blueprint.post("/notifications/<uuid:id>/read")
@authorize()
@blueprint.response(204)
def read_notification(id: UUID) -> None:
    inbox.read_notification(get_current_user(), id)


@blueprint.post("/push-tokens")
@authorize()
@blueprint.arguments(PushTokenSchema, as_kwargs=True)
@blueprint.response(204)
def register_push_token(token: str) -> None:
    service.register_push_token(get_current_user(), token)
