"""The work that waits for a moderator. Every queue lists its oldest item first."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import joinedload

from rifqa.accounts.models import User
from rifqa.core.database import RecordT, db
from rifqa.core.pagination import Page, paginate
from rifqa.disputes.models import Dispute, DisputeStatus
from rifqa.moderation.purchases import Purchase, load_purchases
from rifqa.moderation.withdrawals import (
    WithdrawalAction,
    get_takeover_time,
    list_withdrawal_actions,
)
from rifqa.payments.models import IS_REFUND_STALLED, Payment, PaymentStatus
from rifqa.providers.models import Provider
from rifqa.trips.models import Trip, TripStatus
from rifqa.trips.queries import select_trips
from rifqa.wallet.models import Withdrawal, WithdrawalStatus

# Counting stops here, which bounds the query. The app shows "99+".
MAX_COUNT = 100


class Queue(StrEnum):
    PAYMENTS = "payments"
    WITHDRAWALS = "withdrawals"
    REFUNDS = "refunds"
    DISPUTES = "disputes"
    FAILED_TRIPS = "failed_trips"
    UNASSIGNED_TRIPS = "unassigned_trips"
    LISTINGS = "listings"


CONDITIONS: dict[Queue, ColumnElement[bool]] = {
    Queue.PAYMENTS: Payment.status == PaymentStatus.UNDER_REVIEW,
    Queue.WITHDRAWALS: Withdrawal.status == WithdrawalStatus.REQUESTED,
    Queue.REFUNDS: IS_REFUND_STALLED,
    Queue.DISPUTES: Dispute.status == DisputeStatus.OPEN,
    Queue.FAILED_TRIPS: Trip.status == TripStatus.FAILED,
    Queue.UNASSIGNED_TRIPS: Trip.status == TripStatus.UNASSIGNED,
    Queue.LISTINGS: Provider.is_listed & ~Provider.is_verified,
}


@dataclass(frozen=True)
class DisputeCase:
    dispute: Dispute
    purchase: Purchase


@dataclass(frozen=True)
class WithdrawalCase:
    withdrawal: Withdrawal
    allowed_actions: list[WithdrawalAction]
    takeover_at: datetime | None


def count_queues() -> dict[str, int]:
    counts = [
        select(func.count())
        .select_from(select(1).where(condition).limit(MAX_COUNT).subquery())
        .label(queue)
        for queue, condition in CONDITIONS.items()
    ]
    return db.session.execute(select(*counts)).one()._asdict()


def paginate_queue(queue: Queue, statement: Select[RecordT], **paging: Any) -> Page[RecordT]:
    model = statement.column_descriptions[0]["entity"]
    return paginate(
        statement.where(CONDITIONS[queue]), [model.created_at, model.id], descending=False, **paging
    )


def list_purchases(queue: Queue, **paging: Any) -> Page[Purchase]:
    page = paginate_queue(queue, select(Payment), **paging)
    return Page(load_purchases(page.items), page.next_cursor)


def list_withdrawals(moderator: User, **paging: Any) -> Page[WithdrawalCase]:
    statement = select(Withdrawal).options(
        joinedload(Withdrawal.user).joinedload(User.avatar), joinedload(Withdrawal.claimant)
    )
    page = paginate_queue(Queue.WITHDRAWALS, statement, **paging)
    cases = [
        WithdrawalCase(item, list_withdrawal_actions(item, moderator), get_takeover_time(item))
        for item in page.items
    ]
    return Page(cases, page.next_cursor)


def list_disputes(**paging: Any) -> Page[DisputeCase]:
    statement = select(Dispute).options(joinedload(Dispute.payment))
    page = paginate_queue(Queue.DISPUTES, statement, **paging)
    purchases = load_purchases([dispute.payment for dispute in page.items])
    return Page(list(map(DisputeCase, page.items, purchases)), page.next_cursor)


def list_trips(queue: Queue, **paging: Any) -> Page[Trip]:
    return paginate_queue(queue, select_trips(), **paging)


def list_listings(**paging: Any) -> Page[Provider]:
    statement = select(Provider).options(joinedload(Provider.cover))
    return paginate_queue(Queue.LISTINGS, statement, **paging)
