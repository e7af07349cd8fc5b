"""Nearby search, in order of distance."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Executable,
    Float,
    Integer,
    Subquery,
    Uuid,
    and_,
    bindparam,
    cast,
    extract,
    func,
    select,
    true,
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
CANDIDATE_COUNT = 500
TRIGRAM_LENGTH = 3

ROW_COUNT = bindparam("row_count", type_=Integer)
MAX_CHORD_KM = bindparam("max_chord_km", type_=Float)
ORIGIN = func.cube(cast(bindparam("origin"), ARRAY(Float)))
CHORD_KM = Provider.position.op("<->", return_type=Float)(ORIGIN)
LOCAL_TIME = func.timezone(Provider.time_zone, bindparam("open_at", type_=DateTime(timezone=True)))
WEEK_MINUTE = (
    (extract("isodow", LOCAL_TIME) - 1) * MINUTES_PER_DAY
    + extract("hour", LOCAL_TIME) * 60
    + extract("minute", LOCAL_TIME)
)

# Each filter applies when the parameter of the same name has a value.
SCAN_FILTERS: dict[str, ColumnElement[bool]] = {
    "category": Provider.category == bindparam("category"),
    "min_rating": Provider.rating_average >= bindparam("min_rating"),
    "max_price_minor": Provider.starting_price_minor <= bindparam("max_price_minor"),
    "last_id": tuple_(CHORD_KM, Provider.id)
    > tuple_(bindparam("last_chord_km", type_=Float), bindparam("last_id", type_=Uuid)),
}
# The distance index cannot skip rows for these, so each costs a read of the provider's row.
ROW_FILTERS: dict[str, ColumnElement[bool]] = {
    "open_at": Provider.open_week_minutes.bool_op("@>")(cast(WEEK_MINUTE, Integer)),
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
    rows = find_rows(build_parameters(user, search))
    if len(rows) <= search.limit:
        return Page(rows)
    last_row = rows[search.limit - 1]
    return Page(rows[: search.limit], encode_cursor([last_row.chord_km, last_row.id], CURSOR_SCOPE))


def find_rows(parameters: dict[str, Any]) -> Sequence[Any]:
    """Try the nearest providers first. If too few of them match, read every possible match."""
    filter_names = frozenset(name for name, value in parameters.items() if value is not None)
    connection = db.session.connection()
    rows = connection.execute(select_nearest_matches(filter_names), parameters).all()
    if len(rows) < parameters["row_count"] and not filter_names.isdisjoint(ROW_FILTERS):
        statement = select_all_matches(filter_names, parameters["has_trigram"])
        rows = connection.execute(statement, parameters).all()
    return [row for row in rows if row.chord_km <= parameters["max_chord_km"]]


def build_parameters(user: User, search: SearchQuery) -> dict[str, Any]:
    words = normalize_search_text(search.query or "").split()[:MAX_WORD_COUNT]
    radius_km = min(max(search.radius_km, MIN_RADIUS_KM), MAX_RADIUS_KM)
    parameters = {
        "viewer_id": user.id,
        "origin": list(compute_position(search.latitude, search.longitude)),
        "max_chord_km": convert_arc_to_chord(radius_km),
        "row_count": search.limit + 1,
        "candidate_count": CANDIDATE_COUNT,
        "category": search.category,
        "open_at": get_now() if search.open_now else None,
        "min_rating": search.min_rating or None,
        "max_price_minor": search.max_price_minor,
        "has_trigram": any(len(word) >= TRIGRAM_LENGTH for word in words),
        **{f"word_{index}": f"%{word}%" for index, word in enumerate(words)},
    }
    if search.cursor:
        last_chord_km, last_id = decode_cursor(search.cursor, CURSOR_SCOPE)
        parameters.update(last_chord_km=last_chord_km, last_id=UUID(last_id))
    return parameters


# The statements are cached, because building one takes longer than running it.
@cache
def select_nearest_matches(filter_names: frozenset[str]) -> Executable:
    """Select a page from the nearest CANDIDATE_COUNT providers, at any distance."""
    is_match = and_(true(), *list_filters(ROW_FILTERS, filter_names))
    # The distance index orders by distance alone, so ties are fetched whole and sorted last.
    candidates = (
        select(Provider.id, CHORD_KM.label("chord_km"), is_match.label("is_match"))
        .where(Provider.is_listed, *list_filters(SCAN_FILTERS, filter_names))
        .order_by(CHORD_KM)
        .fetch(bindparam("candidate_count", type_=Integer), with_ties=True)
        .subquery()
    )
    return select_cards(
        select(candidates.c.id, candidates.c.chord_km)
        .where(candidates.c.is_match)
        .order_by(candidates.c.chord_km)
        .fetch(ROW_COUNT, with_ties=True)
        .subquery()
    )


@cache
def select_all_matches(filter_names: frozenset[str], has_trigram: bool) -> Executable:
    """Select a page from the providers that the trigram index finds, or those within the radius."""
    # The planner assumes that any box holds 0.1% of the rows, and would prefer it to the trigrams.
    is_in_box = Provider.position.bool_op("<@")(func.cube_enlarge(ORIGIN, MAX_CHORD_KM, 3))
    return select_cards(
        select(Provider.id, CHORD_KM.label("chord_km"))
        .where(
            Provider.is_listed,
            true() if has_trigram else is_in_box,
            *list_filters(SCAN_FILTERS | ROW_FILTERS, filter_names),
        )
        # An expression that the distance index cannot order by.
        .order_by(CHORD_KM + 0, Provider.id)
        .limit(ROW_COUNT)
        .subquery()
    )


def list_filters(
    filters: dict[str, ColumnElement[bool]], names: frozenset[str]
) -> list[ColumnElement[bool]]:
    return [condition for name, condition in filters.items() if name in names]


def select_cards(matches: Subquery) -> Executable:
    return (
        SELECT_CARDS.add_columns(matches.c.chord_km)
        .join(matches, matches.c.id == Provider.id)
        .order_by(matches.c.chord_km, Provider.id)
        .limit(ROW_COUNT)
    )
