"""Keyset pagination with signed cursors."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from itsdangerous import BadData, URLSafeSerializer
from marshmallow import Schema, fields
from pydantic import TypeAdapter
from pydantic_core import to_jsonable_python
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from rifqa.core.config import get_config
from rifqa.core.database import db
from rifqa.core.errors import InvalidFieldError
from rifqa.core.schemas import RequestSchema, ResponseSchema, Text, validate_range

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50

ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None = None


class PageQuerySchema(RequestSchema):
    cursor = Text(500, load_default=None)
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate_range(1, MAX_PAGE_SIZE)
    )


def build_page_schema(item_schema: type[Schema]) -> type[Schema]:
    """Return the `{items, nextCursor}` schema of `item_schema`: PetSchema gives PetPageSchema."""
    return type(
        item_schema.__name__.replace("Schema", "PageSchema"),
        (ResponseSchema,),
        {
            "items": fields.Nested(item_schema, many=True),
            "next_cursor": fields.String(allow_none=True),
        },
    )


def encode_cursor(values: Sequence[Any], scope: str) -> str:
    """Sign `values`. The cursor is valid only for a list with the same `scope`."""
    return URLSafeSerializer(get_config().secret_key, salt=scope).dumps(to_jsonable_python(values))


def decode_cursor(cursor: str, scope: str) -> list[Any]:
    try:
        return list(URLSafeSerializer(get_config().secret_key, salt=scope).loads(cursor))
    except BadData:
        raise InvalidFieldError("cursor", "invalid") from None


def paginate(
    statement: Select[ItemT],
    sort_columns: Sequence[InstrumentedAttribute[Any]],
    *,
    cursor: str | None,
    limit: int,
    descending: bool = True,
) -> Page[ItemT]:
    """Return one page. `sort_columns` are non-null columns of the item; the last is unique."""
    scope = ",".join(map(str, sort_columns))
    if cursor:
        boundary = tuple(
            TypeAdapter(column.type.python_type).validate_python(value)
            for column, value in zip(sort_columns, decode_cursor(cursor, scope), strict=True)
        )
        sort_key = tuple_(*sort_columns)
        statement = statement.where(sort_key < boundary if descending else sort_key > boundary)
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    rows = db.session.scalars(statement.order_by(*ordering).limit(limit + 1)).unique().all()
    if len(rows) <= limit:
        return Page(rows)
    last_values = [getattr(rows[limit - 1], column.key) for column in sort_columns]
    return Page(rows[:limit], encode_cursor(last_values, scope))
