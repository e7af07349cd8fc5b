from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.core.pagination import Page
from rifqa.reports import queue, service
from rifqa.reports.queue import ReportCase
from rifqa.reports.schemas import (
    ReportCasePageSchema,
    ReportQuerySchema,
    ReportRequestSchema,
    ReportResolutionSchema,
)

blueprint = Blueprint("reports", __name__)


@blueprint.post("/reports")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.arguments(ReportRequestSchema)
@blueprint.response(204)
def create_report(body: dict[str, Any]) -> None:
    service.create_report(get_current_user(), **body)


# A case can quote a private message, and the app never saves a `moderation` response to disk.
@blueprint.get("/reports", tags=["reports", "moderation"])
@authorize(Role.MODERATOR)
@blueprint.arguments(ReportQuerySchema, location="query")
@blueprint.response(200, ReportCasePageSchema)
def list_report_cases(query: dict[str, Any]) -> Page[ReportCase]:
    return queue.list_cases(**query)


@blueprint.post("/reports/<uuid:id>/hide")
@authorize(Role.MODERATOR)
@blueprint.arguments(ReportResolutionSchema)
@blueprint.response(204)
def hide_reported_content(body: dict[str, Any], id: UUID) -> None:
    service.hide_reported_content(get_current_user(), id, body["reason"])


@blueprint.post("/reports/<uuid:id>/dismiss")
@authorize(Role.MODERATOR)
@blueprint.arguments(ReportResolutionSchema)
@blueprint.response(204)
def dismiss_reports(body: dict[str, Any], id: UUID) -> None:
    service.dismiss_reports(get_current_user(), id, body["reason"])
