"""The owner's rating of a completed booking."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from rifqa.accounts.models import User
from rifqa.bookings.models import Booking, BookingStatus
from rifqa.bookings.queries import build_visibility_filter
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db, get_or_404, insert_row, lock_row
from rifqa.core.errors import ConflictError
from rifqa.notifications.service import notify
from rifqa.providers.models import Provider
from rifqa.ratings.models import Rating, RatingTarget
from rifqa.ratings.notifications import VISIT_REVIEWED
from rifqa.ratings.reviews import refresh_provider_average


@dataclass(frozen=True)
class VisitRating:
    rating: Rating | None
    # True when the requesting user can create the rating or still edit it.
    can_rate: bool


def get_visible_booking(user: User, booking_id: UUID) -> Booking:
    return get_or_404(
        select(Booking).where(Booking.id == booking_id, build_visibility_filter(user))
    )


def get_visit_rating(user: User, booking_id: UUID) -> VisitRating:
    return load_visit_rating(user, get_visible_booking(user, booking_id))


def load_visit_rating(user: User, booking: Booking) -> VisitRating:
    rating = db.session.scalar(
        select(Rating).where(
            Rating.target_id == booking.id, Rating.target_type == RatingTarget.VISIT
        )
    )
    if user.id != booking.owner_id:
        return VisitRating(None if rating and rating.hidden_at else rating, can_rate=False)
    is_editable = rating is None or (get_now() < rating.editable_until and not rating.hidden_at)
    return VisitRating(rating, booking.status == BookingStatus.COMPLETED and is_editable)


def rate_visit(owner: User, booking_id: UUID, stars: int, text: str | None) -> VisitRating:
    """Create the rating or edit it. Saving the same values again changes nothing."""
    booking = get_visible_booking(owner, booking_id)
    provider = lock_row(Provider, booking.provider_id)
    current = load_visit_rating(owner, booking)
    rating = current.rating
    if not current.can_rate:
        code = "rating_locked" if rating else "action_not_allowed"
        raise ConflictError(code, "The booking is not completed, or its rating is final.")

    if rating is None:
        rating = insert_row(
            Rating(
                author_id=owner.id,
                target_type=RatingTarget.VISIT,
                target_id=booking.id,
                provider_id=provider.id,
                service_title=booking.title,
                stars=stars,
                text=text,
            )
        )
        notify(
            provider.user_id, VISIT_REVIEWED, booking.id, service=booking.title, stars=str(stars)
        )
    elif (rating.stars, rating.text) != (stars, text):
        rating.stars, rating.text, rating.edited_at = stars, text, get_now()
    refresh_provider_average(provider.id)
    commit()
    return VisitRating(rating, can_rate=True)
