"""The moderator's queue: one case for each piece of content that has open reports."""

from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import Select, exists, func, select, tuple_
from sqlalchemy.orm import aliased

from rifqa.accounts.models import User
from rifqa.core.database import db
from rifqa.core.loaders import load_columns
from rifqa.core.pagination import Page, paginate
from rifqa.media.loaders import load_thumbnail
from rifqa.reports.models import Report, ReportReason, ReportStatus, ReportTarget
from rifqa.reports.targets import HANDLERS, ReportedContent

PURGED_CONTENT = ReportedContent(text=None, is_hidden=False, is_deleted=True)


@dataclass(frozen=True)
class ReasonCount:
    reason: ReportReason
    count: int


@dataclass(frozen=True)
class ReportCase:
    first_report: Report
    content: ReportedContent
    reasons: list[ReasonCount]

    @property
    def is_author_suspended(self) -> bool:
        return self.first_report.author.suspended_at is not None


@cache
def select_first_reports() -> Select[Report]:
    """Select the earliest open report of each target, with its author."""
    earlier = aliased(Report)
    has_earlier_report = exists().where(
        earlier.target_id == Report.target_id,
        earlier.status == ReportStatus.OPEN,
        tuple_(earlier.created_at, earlier.id) < tuple_(Report.created_at, Report.id),
    )
    load_author = load_columns(Report.author, User.name, User.suspended_at)
    return (
        select(Report)
        .where(Report.status == ReportStatus.OPEN, ~has_earlier_report)
        .options(load_author.options(load_thumbnail(User.avatar)))
    )


def list_cases(target: ReportTarget | None, cursor: str | None, limit: int) -> Page[ReportCase]:
    """List the cases by their first open report, oldest first."""
    statement = select_first_reports()
    if target:
        statement = statement.where(Report.target == target)
    page = paginate(
        statement, [Report.created_at, Report.id], cursor=cursor, limit=limit, descending=False
    )

    target_ids = [report.target_id for report in page.items]
    reasons = count_reasons(target_ids)
    contents: dict[UUID, ReportedContent] = {}
    for listed_target in {report.target for report in page.items}:
        contents |= HANDLERS[listed_target].load_contents(target_ids)
    cases = [
        ReportCase(
            report, contents.get(report.target_id, PURGED_CONTENT), reasons[report.target_id]
        )
        for report in page.items
    ]
    return Page(cases, page.next_cursor)


def count_reasons(target_ids: list[UUID]) -> dict[UUID, list[ReasonCount]]:
    """Count each target's open reports by reason, the most frequent first."""
    reasons = defaultdict(list)
    for target_id, reason, count in db.session.execute(
        select(Report.target_id, Report.reason, func.count())
        .where(Report.target_id.in_(target_ids), Report.status == ReportStatus.OPEN)
        .group_by(Report.target_id, Report.reason)
        .order_by(func.count().desc(), Report.reason)
    ):
        reasons[target_id].append(ReasonCount(reason, count))
    return reasons
