"""Filing and resolving reports. The reports of one target change under one lock."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from rifqa.accounts.models import Role, User
from rifqa.audit.models import AuditAction
from rifqa.audit.service import record_moderator_action
from rifqa.core.database import commit, db, get_or_404
from rifqa.core.errors import ConflictError
from rifqa.core.realtime import publish_change
from rifqa.reels.models import Comment
from rifqa.reports.models import Report, ReportReason, ReportStatus, ReportTarget
from rifqa.reports.targets import HANDLERS

AUTO_HIDE_REPORT_COUNT = 3


def create_report(
    reporter: User, target: ReportTarget, target_id: UUID, reason: ReportReason
) -> None:
    lock_reports(target_id)
    author_id = HANDLERS[target].get_author_id(reporter, target_id)
    if author_id == reporter.id:
        raise ConflictError("cannot_report_own", "The reporter is the author of targetId.")
    report_id = db.session.scalar(
        insert(Report)
        .values(
            reporter_id=reporter.id,
            target=target,
            target_id=target_id,
            author_id=author_id,
            reason=reason,
        )
        .on_conflict_do_nothing()
        .returning(Report.id)
    )
    if report_id is None:
        raise ConflictError("already_reported", "The user has already reported targetId.")
    if target == ReportTarget.COMMENT and count_open_reports(target_id) >= AUTO_HIDE_REPORT_COUNT:
        HANDLERS[target].hide_content(target_id)
    publish_queue_change()
    commit()


def hide_reported_content(moderator: User, report_id: UUID, reason: str | None) -> None:
    report = get_or_404(select(Report).where(Report.id == report_id))
    lock_reports(report.target_id)
    close_open_reports(report.target_id, ReportStatus.HIDDEN)
    handler = HANDLERS[report.target]
    if handler.load_contents([report.target_id]):
        handler.hide_content(report.target_id)
    record_moderator_action(
        moderator, AuditAction.HIDE_CONTENT, report.target_id, reason, user_id=report.author_id
    )
    commit()


def dismiss_reports(moderator: User, report_id: UUID, reason: str | None) -> None:
    """Close the open reports of the same content, and restore an auto-hidden comment."""
    report = get_or_404(select(Report).where(Report.id == report_id))
    lock_reports(report.target_id)
    close_open_reports(report.target_id, ReportStatus.DISMISSED)
    if report.target == ReportTarget.COMMENT:
        db.session.execute(
            update(Comment).where(Comment.id == report.target_id).values(hidden_at=None)
        )
    record_moderator_action(
        moderator, AuditAction.DISMISS_REPORTS, report.target_id, reason, user_id=report.author_id
    )
    commit()


def lock_reports(target_id: UUID) -> None:
    """Take an advisory lock, which leaves the order of row locks to the target's own domain."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(str(target_id)))))


def count_open_reports(target_id: UUID) -> int:
    return db.session.scalars(
        select(func.count()).where(
            Report.target_id == target_id, Report.status == ReportStatus.OPEN
        )
    ).one()


def close_open_reports(target_id: UUID, status: ReportStatus) -> None:
    closed_ids = db.session.scalars(
        update(Report)
        .where(Report.target_id == target_id, Report.status == ReportStatus.OPEN)
        .values(status=status)
        .returning(Report.id)
    ).all()
    if not closed_ids:
        raise ConflictError("action_not_allowed", "The content has no open report.")
    publish_queue_change()


def publish_queue_change() -> None:
    for moderator_id in db.session.scalars(select(User.id).where(User.role == Role.MODERATOR)):
        publish_change(moderator_id, "reports")
