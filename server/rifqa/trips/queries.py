"""Which trips a user sees."""

from dataclasses import dataclass
from datetime import datetime, time
from functools import cache
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Float, Select, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import joinedload, load_only

from rifqa.accounts.models import Role, User
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import db
from rifqa.core.geography import compute_position, convert_arc_to_chord, convert_chord_to_arc
from rifqa.core.loaders import load_columns
from rifqa.core.pagination import MAX_PAGE_SIZE, Page, paginate
from rifqa.providers.models import Provider
from rifqa.trips.models import ACTIVE_STATUSES, Trip, TripStatus

SEARCH_RADIUS_KM = 30


@dataclass(frozen=True)
class AvailableTrip:
    trip: Trip
    pickup_distance_km: float


@dataclass(frozen=True)
class CourierSummary:
    delivered_count: int
    today_count: int
    today_earning_minor: int


@cache
def select_trips() -> Select[Trip]:
    return select(Trip).options(
        joinedload(Trip.owner, innerjoin=True).joinedload(User.avatar),
        joinedload(Trip.courier).joinedload(User.avatar),
        joinedload(Trip.provider, innerjoin=True).joinedload(Provider.cover),
    )


@cache
def select_trip_cards() -> Select[Trip]:
    """Select trips with only what TripCardSchema reads."""
    return select(Trip).options(
        load_only(
            Trip.purpose,
            Trip.status,
            Trip.title,
            Trip.fee_minor,
            Trip.distance_km,
            Trip.pickup,
            Trip.dropoff,
            Trip.updated_at,
            Trip.scheduled_at,
            raiseload=True,
        ),
        load_columns(Trip.provider, Provider.name, Provider.address, Provider.time_zone),
    )


def build_visibility_filter(user: User) -> ColumnElement[bool]:
    if user.role == Role.COURIER:
        return (Trip.courier_id == user.id) | (Trip.status == TripStatus.UNASSIGNED)
    if user.role == Role.PROVIDER:
        return Trip.provider.has(Provider.user_id == user.id)
    return Trip.owner_id == user.id


def list_available_trips(latitude: float, longitude: float) -> Page[AvailableTrip]:
    """Return the MAX_PAGE_SIZE nearest unassigned trips within SEARCH_RADIUS_KM."""
    origin = list(compute_position(latitude, longitude))
    rows = db.session.execute(select_available_trips(), {"origin": origin})
    return Page([AvailableTrip(row[0], round(convert_chord_to_arc(row[1]), 1)) for row in rows])


@cache
def select_available_trips() -> Select[Trip, float]:
    """Select trip cards with their chord distance from the parameter `origin`."""
    origin = func.cube(cast(bindparam("origin"), ARRAY(Float)))
    chord_km = Trip.position.op("<->", return_type=Float)(origin)
    # The GiST index orders by distance alone, so ties are fetched whole and sorted outside.
    nearest = (
        select(Trip.id, chord_km.label("chord_km"))
        .where(Trip.status == TripStatus.UNASSIGNED)
        .order_by(chord_km)
        .fetch(MAX_PAGE_SIZE, with_ties=True)
        .subquery()
    )
    return (
        select_trip_cards()
        .add_columns(nearest.c.chord_km)
        .join(nearest, nearest.c.id == Trip.id)
        .where(nearest.c.chord_km <= convert_arc_to_chord(SEARCH_RADIUS_KM))
        .order_by(nearest.c.chord_km, Trip.created_at, Trip.id)
        .limit(MAX_PAGE_SIZE)
    )


def list_assigned_trips(courier: User, cursor: str | None, limit: int) -> Page[Trip]:
    return paginate(
        select_trips().where(Trip.courier_id == courier.id, Trip.status.in_(ACTIVE_STATUSES)),
        [Trip.created_at, Trip.id],
        cursor=cursor,
        limit=limit,
        descending=False,
    )


def list_past_trips(courier: User, cursor: str | None, limit: int) -> Page[Trip]:
    return paginate(
        select_trip_cards().where(
            Trip.courier_id == courier.id, Trip.status.not_in(ACTIVE_STATUSES)
        ),
        [Trip.updated_at, Trip.id],
        cursor=cursor,
        limit=limit,
    )


def get_courier_summary(courier: User) -> CourierSummary:
    zone = ZoneInfo(get_config().time_zone)
    is_today = Trip.delivered_at >= datetime.combine(get_now().astimezone(zone), time(), zone)
    delivered_count, today_count, today_earning_minor = db.session.execute(
        select(
            func.count(), func.count().filter(is_today), func.sum(Trip.fee_minor).filter(is_today)
        ).where(Trip.courier_id == courier.id, Trip.status == TripStatus.DELIVERED)
    ).one()
    return CourierSummary(delivered_count, today_count, int(today_earning_minor or 0))
