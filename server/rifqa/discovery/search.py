"""Nearby search, in order of distance."""

from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Float,
    Integer,
    Select,
    Uuid,
    bindparam,
    cast,
    extract,
    func,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY

from rifqa.accounts.models import User
from rifqa.core.clock import get_now
from rifqa.core.database import db
from rifqa.core.geography import compute_position, convert_arc_to_chord
from rifqa.core.pagination import Page, decode_cursor, encode_cursor
from rifqa.core.text import normalize_search_text
from rifqa.discovery.cards import SELECT_CARDS
from rifqa.providers.hours import MINUTES_PER_DAY
from rifqa.providers.models import Category, Provider

MIN_RADIUS_KM, MAX_RADIUS_KM = 1, 50
MAX_WORD_COUNT = 8
CURSOR_SCOPE = "search"

ORIGIN = func.cube(cast(bindparam("origin"), ARRAY(Float)))
CHORD_KM = Provider.position.op("<->", return_type=Float)(ORIGIN)
LOCAL_TIME = func.timezone(Provider.time_zone, bindparam("open_at", type_=DateTime(timezone=True)))
WEEK_MINUTE = (
    (extract("isodow", LOCAL_TIME) - 1) * MINUTES_PER_DAY
    + extract("hour", LOCAL_TIME) * 60
    + extract("minute", LOCAL_TIME)
)

# Each filter applies when the parameter of the same name has a value.
FILTERS: dict[str, ColumnElement[bool]] = {
    "category": Provider.category == bindparam("category"),
    # The planner assumes that a bare `@>` keeps 0.5% of the rows, and abandons the distance index.
    "open_at": func.coalesce(
        Provider.open_week_minutes.bool_op("@>")(cast(WEEK_MINUTE, Integer)), False
    ),
    "min_rating": Provider.rating_average >= bindparam("min_rating"),
    "max_price_minor": Provider.starting_price_minor <= bindparam("max_price_minor"),
    "last_id": tuple_(CHORD_KM, Provider.id)
    > tuple_(bindparam("last_chord_km", type_=Float), bindparam("last_id", type_=Uuid)),
    **{
        f"word_{index}": Provider.search_text.like(bindparam(f"word_{index}"))
        for index in range(MAX_WORD_COUNT)
    },
}


@dataclass(frozen=True)
class SearchQuery:
    latitude: float
    longitude: float
    radius_km: float
    category: Category | None
    query: str | None
    open_now: bool
    min_rating: float | None
    max_price_minor: int | None
    cursor: str | None
    limit: int


def search_providers(user: User, search: SearchQuery) -> Page[Any]:
    parameters = build_parameters(user, search)
    statement = build_statement(tuple(name for name in FILTERS if parameters.get(name) is not None))
    rows = db.session.connection().execute(statement, parameters).all()
    if len(rows) <= search.limit:
        return Page(rows)
    last_row = rows[search.limit - 1]
    return Page(rows[: search.limit], encode_cursor([last_row.chord_km, last_row.id], CURSOR_SCOPE))


def build_parameters(user: User, search: SearchQuery) -> dict[str, Any]:
    words = normalize_search_text(search.query or "").split()[:MAX_WORD_COUNT]
    radius_km = min(max(search.radius_km, MIN_RADIUS_KM), MAX_RADIUS_KM)
    parameters = {
        "viewer_id": user.id,
        "origin": list(compute_position(search.latitude, search.longitude)),
        "max_chord_km": convert_arc_to_chord(radius_km),
        "row_count": search.limit + 1,
        "category": search.category,
        "open_at": get_now() if search.open_now else None,
        "min_rating": search.min_rating or None,
        "max_price_minor": search.max_price_minor,
        **{f"word_{index}": f"%{word}%" for index, word in enumerate(words)},
    }
    if search.cursor:
        last_chord_km, last_id = decode_cursor(search.cursor, CURSOR_SCOPE)
        parameters.update(last_chord_km=last_chord_km, last_id=UUID(last_id))
    return parameters


@cache
def build_statement(filter_names: tuple[str, ...]) -> Select[*tuple[Any, ...]]:
    """Cached, because building the statement takes longer than running it."""
    row_count = bindparam("row_count", type_=Integer)
    # The GiST index orders by distance alone, so ties are fetched whole and sorted outside.
    nearest = (
        SELECT_CARDS.add_columns(CHORD_KM.label("chord_km"))
        .where(
            Provider.is_listed,
            *(FILTERS[name] for name in filter_names),
        )
        .order_by(CHORD_KM)
        .fetch(row_count, with_ties=True)
        .subquery()
    )
    # Inside the scan, the radius would make it read the whole index when too few rows are near.
    return (
        select(nearest)
        .where(nearest.c.chord_km <= bindparam("max_chord_km"))
        .order_by(nearest.c.chord_km, nearest.c.id)
        .limit(row_count)
    )
