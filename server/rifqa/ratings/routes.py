from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.core.pagination import Page
from rifqa.ratings import reviews, schemas, trips, visits
from rifqa.ratings.models import Rating

blueprint = Blueprint("ratings", __name__)


@blueprint.get("/providers/<uuid:id>/reviews")
@authorize()
@blueprint.arguments(schemas.ReviewQuerySchema, location="query")
@blueprint.response(200, schemas.ReviewPageSchema)
def list_reviews(query: dict[str, Any], id: UUID) -> Page[Rating]:
    return reviews.list_reviews(id, **query)


@blueprint.get("/providers/<uuid:id>/rating")
@authorize()
@blueprint.response(200, schemas.RatingSummarySchema)
def get_provider_rating(id: UUID) -> reviews.RatingSummary:
    return reviews.summarize_provider_ratings(id)


@blueprint.get("/courier/rating")
@authorize(Role.COURIER)
@blueprint.response(200, schemas.RatingSummarySchema)
def get_courier_rating() -> reviews.RatingSummary:
    return reviews.summarize_courier_ratings(get_current_user().id)


# The extra tag makes the app refetch this when the booking changes.
@blueprint.get("/bookings/<uuid:id>/rating", tags=["ratings", "bookings"])
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.response(200, schemas.VisitRatingSchema)
def get_visit_rating(id: UUID) -> visits.VisitRating:
    return visits.get_visit_rating(get_current_user(), id)


@blueprint.put("/bookings/<uuid:id>/rating")
@authorize(Role.OWNER)
@blueprint.arguments(schemas.VisitRatingRequestSchema)
@blueprint.response(200, schemas.VisitRatingSchema)
def rate_visit(body: dict[str, Any], id: UUID) -> visits.VisitRating:
    return visits.rate_visit(get_current_user(), id, **body)


@blueprint.get("/trips/<uuid:id>/rating")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.response(200, schemas.TripRatingSchema)
def get_trip_rating(id: UUID) -> trips.TripRating:
    return trips.get_trip_rating(get_current_user(), id)


@blueprint.post("/trips/<uuid:id>/rating")
@authorize(Role.OWNER)
@blueprint.arguments(schemas.TripRatingRequestSchema)
@blueprint.response(201, schemas.TripRatingSchema)
def rate_trip(body: dict[str, Any], id: UUID) -> trips.TripRating:
    return trips.rate_trip(get_current_user(), id, **body)
