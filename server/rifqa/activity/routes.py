from typing import Any

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.activity import service
from rifqa.activity.schemas import ActivityPageSchema, ActivityQuerySchema
from rifqa.core.pagination import Page

blueprint = Blueprint("activity", __name__)


@blueprint.get("/activity")
@authorize(Role.OWNER)
@blueprint.doc(tags=["activity", "bookings", "orders"])
@blueprint.arguments(ActivityQuerySchema, location="query")
@blueprint.response(200, ActivityPageSchema)
def list_activity(query: dict[str, Any]) -> Page[service.Activity]:
    return service.list_activity(get_current_user(), **query)
