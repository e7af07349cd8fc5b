"""What the Wallet screen reads."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select

from rifqa.accounts.models import User
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import db
from rifqa.core.pagination import MAX_PAGE_SIZE, Page, paginate
from rifqa.wallet.ledger import Balance, get_balance
from rifqa.wallet.models import TransactionKind, WalletTransaction, Withdrawal, WithdrawalStatus
from rifqa.wallet.withdrawals import EARNING_ROLES

CHART_DAY_COUNT = 7
REJECTION_DISPLAY_DURATION = timedelta(days=7)


@dataclass(frozen=True)
class DailyEarning:
    date: date
    amount_minor: int


@dataclass(frozen=True)
class WalletOverview:
    balance: Balance
    can_withdraw: bool
    min_withdrawal_minor: int
    daily_earnings: list[DailyEarning]
    withdrawals: Sequence[Withdrawal]
    # The account of the latest withdrawal that was not rejected.
    last_bank_account: Withdrawal | None


def get_overview(user: User) -> WalletOverview:
    return WalletOverview(
        balance=get_balance(user.id),
        can_withdraw=user.role in EARNING_ROLES,
        min_withdrawal_minor=get_config().min_withdrawal_minor,
        daily_earnings=list_daily_earnings(user.id),
        withdrawals=list_unpaid_withdrawals(user.id),
        last_bank_account=db.session.scalar(
            select(Withdrawal)
            .where(Withdrawal.user_id == user.id, Withdrawal.status != WithdrawalStatus.REJECTED)
            .order_by(Withdrawal.created_at.desc())
            .limit(1)
        ),
    )


def list_daily_earnings(user_id: UUID) -> list[DailyEarning]:
    """Return earnings net of reversals for each chart day in the market's zone, oldest first."""
    zone = ZoneInfo(get_config().time_zone)
    today = get_now().astimezone(zone).date()
    days = [today - timedelta(days=offset) for offset in reversed(range(CHART_DAY_COUNT))]
    local_date = func.date(func.timezone(zone.key, WalletTransaction.created_at))
    rows = db.session.execute(
        select(local_date, func.sum(WalletTransaction.amount_minor))
        .where(
            WalletTransaction.user_id == user_id,
            WalletTransaction.kind.in_([TransactionKind.EARNING, TransactionKind.REVERSAL]),
            WalletTransaction.created_at >= datetime.combine(days[0], time.min, zone),
        )
        .group_by(local_date)
    )
    amounts = {day: int(amount) for day, amount in rows}
    return [DailyEarning(day, amounts.get(day, 0)) for day in days]


def list_unpaid_withdrawals(user_id: UUID) -> Sequence[Withdrawal]:
    """Return the latest requested and recently rejected withdrawals."""
    is_recently_rejected = (Withdrawal.status == WithdrawalStatus.REJECTED) & (
        Withdrawal.decided_at > get_now() - REJECTION_DISPLAY_DURATION
    )
    return db.session.scalars(
        select(Withdrawal)
        .where(
            Withdrawal.user_id == user_id,
            (Withdrawal.status == WithdrawalStatus.REQUESTED) | is_recently_rejected,
        )
        .order_by(Withdrawal.created_at.desc())
        .limit(MAX_PAGE_SIZE)
    ).all()


def list_transactions(user: User, cursor: str | None, limit: int) -> Page[WalletTransaction]:
    return paginate(
        select(WalletTransaction).where(WalletTransaction.user_id == user.id),
        [WalletTransaction.created_at, WalletTransaction.id],
        cursor=cursor,
        limit=limit,
    )
