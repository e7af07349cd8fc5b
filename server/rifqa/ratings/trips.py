"""The owner's ratings of a delivered trip and of its courier."""

from dataclasses import dataclass, replace
from uuid import UUID

from sqlalchemy import select

from rifqa.accounts.models import User
from rifqa.core.database import commit, db, get_or_404, lock_row
from rifqa.core.errors import ConflictError
from rifqa.core.realtime import publish_change
from rifqa.notifications.service import notify
from rifqa.providers.models import Provider
from rifqa.ratings.models import Rating, RatingTarget
from rifqa.ratings.notifications import ORDER_REVIEWED
from rifqa.ratings.reviews import refresh_provider_average
from rifqa.trips.models import Trip, TripPurpose, TripStatus
from rifqa.trips.queries import build_visibility_filter


@dataclass(frozen=True)
class TripRating:
    trip_rating: Rating | None
    courier_rating: Rating | None
    can_rate: bool
    # True for an order, whose trip rating is a public review of the shop.
    is_shop_review: bool


def get_visible_trip(user: User, trip_id: UUID) -> Trip:
    return get_or_404(select(Trip).where(Trip.id == trip_id, build_visibility_filter(user)))


def get_trip_rating(user: User, trip_id: UUID) -> TripRating:
    """Return both ratings to the owner, and only the public review to the provider."""
    trip = get_visible_trip(user, trip_id)
    state = load_trip_rating(trip)
    if user.id == trip.owner_id:
        return state
    rating = state.trip_rating
    review = rating if rating and state.is_shop_review and not rating.hidden_at else None
    return replace(state, trip_rating=review, courier_rating=None, can_rate=False)


def load_trip_rating(trip: Trip) -> TripRating:
    ratings = {
        rating.target_type: rating
        for rating in db.session.scalars(select(Rating).where(Rating.target_id == trip.id))
    }
    return TripRating(
        trip_rating=ratings.get(RatingTarget.TRIP),
        courier_rating=ratings.get(RatingTarget.COURIER),
        can_rate=trip.status == TripStatus.DELIVERED and not ratings,
        is_shop_review=trip.purpose == TripPurpose.ORDER,
    )


def rate_trip(
    owner: User, trip_id: UUID, trip_stars: int, courier_stars: int, text: str | None
) -> TripRating:
    """Save both ratings in one transaction. Neither can be repeated or edited."""
    trip = get_visible_trip(owner, trip_id)
    provider = lock_row(Provider, trip.provider_id)
    current = load_trip_rating(trip)
    if current.trip_rating:
        raise ConflictError("already_rated", f"Trip {trip.id} already has a rating.")
    if not (current.can_rate and trip.courier_id):
        raise ConflictError("action_not_allowed", f"The trip's status is {trip.status}.")

    trip_rating = Rating(
        author_id=owner.id,
        target_type=RatingTarget.TRIP,
        target_id=trip.id,
        provider_id=trip.provider_id if current.is_shop_review else None,
        stars=trip_stars,
        text=text,
    )
    courier_rating = Rating(
        author_id=owner.id,
        target_type=RatingTarget.COURIER,
        target_id=trip.id,
        courier_id=trip.courier_id,
        stars=courier_stars,
    )
    db.session.add_all([trip_rating, courier_rating])
    if current.is_shop_review:
        refresh_provider_average(provider.id)
        notify(provider.user_id, ORDER_REVIEWED, trip.subject_id, stars=str(trip_stars))
    publish_change(trip.courier_id, "ratings")
    commit()
    return load_trip_rating(trip)
