"""A provider's public reviews and the averages derived from ratings."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import joinedload

from rifqa.accounts.models import User
from rifqa.core.clock import get_now
from rifqa.core.database import db, lock_row
from rifqa.core.pagination import Page, paginate
from rifqa.core.realtime import publish_change
from rifqa.providers.models import Provider
from rifqa.ratings.models import MAX_STARS, MIN_STARS, Rating


@dataclass(frozen=True)
class StarCount:
    stars: int
    count: int


@dataclass(frozen=True)
class RatingSummary:
    average: float | None
    count: int
    # From five stars down to one.
    breakdown: list[StarCount]


def summarize_ratings(condition: ColumnElement[bool]) -> RatingSummary:
    rows = db.session.execute(
        select(Rating.stars, func.count())
        .where(condition, Rating.hidden_at.is_(None))
        .group_by(Rating.stars)
    )
    counts = dict(rows.all())
    count = sum(counts.values())
    star_total = sum(stars * star_count for stars, star_count in counts.items())
    return RatingSummary(
        average=star_total / count if count else None,
        count=count,
        breakdown=[
            StarCount(stars, counts.get(stars, 0)) for stars in range(MAX_STARS, MIN_STARS - 1, -1)
        ],
    )


def summarize_provider_ratings(provider_id: UUID) -> RatingSummary:
    return summarize_ratings(Rating.provider_id == provider_id)


def summarize_courier_ratings(courier_id: UUID) -> RatingSummary:
    return summarize_ratings(Rating.courier_id == courier_id)


def refresh_provider_average(provider_id: UUID) -> None:
    """Recompute the stored average. The lock makes it include concurrently committed ratings."""
    provider = lock_row(Provider, provider_id)
    summary = summarize_provider_ratings(provider_id)
    provider.rating_average, provider.rating_count = summary.average, summary.count
    publish_change(provider.user_id, "business", "ratings")


def list_reviews(
    provider_id: UUID, stars: int | None, cursor: str | None, limit: int
) -> Page[Rating]:
    statement = (
        select(Rating)
        .where(Rating.provider_id == provider_id, Rating.hidden_at.is_(None))
        .options(joinedload(Rating.author, innerjoin=True).joinedload(User.avatar))
    )
    if stars:
        statement = statement.where(Rating.stars == stars)
    return paginate(statement, [Rating.created_at, Rating.id], cursor=cursor, limit=limit)


def hide_review(rating: Rating) -> None:
    """Remove `rating` from the list and the average. The caller commits."""
    if rating.provider_id is None:
        return
    # An edit locks the provider before it writes the rating.
    lock_row(Provider, rating.provider_id)
    rating.hidden_at = get_now()
    refresh_provider_average(rating.provider_id)
    publish_change(rating.author_id, "ratings")
