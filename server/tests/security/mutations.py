"""Bad and extreme values for each field of an OpenAPI schema."""

from copy import deepcopy
from functools import reduce
from random import Random
from uuid import UUID

from tests.security.openapi import resolve_schema

DEEP_ARRAY = reduce(lambda array, _: [array], range(200), [])
NAN, INFINITY = float("nan"), float("inf")

WRONG_TYPES = [True, 7, "", "\x00", DEEP_ARRAY, {"\ud800": {}}]
# Beyond the range of a float.
HUGE_INTEGER = 10**400
NUMBERS = [0, -1, 2**31, 2**63, -(2**63) - 1, HUGE_INTEGER, 1e308, 5e-324, NAN, INFINITY]
TEXTS = ["a\x00b", "\ud800", "\u200f", "%_\\'{0}", "ﷺ😀İ", "٩" * 18, "a@" + "ß" * 70 + ".com"]
DATES = ["0001-01-01", "1900-01-01", "2027-02-30", "2200-12-31", "9999-12-31"]
INSTANTS = [
    "0001-01-01T00:00:00+23:59",
    "1900-01-01T00:00:00+23:59",
    "2027-01-20T14:00:00",
    "2027-01-19T11:01:00-23:59",
    "2027-01-20T14:00:00.000001+03:00",
    "2200-12-31T23:59:59-23:59",
    "9999-12-31T23:59:59-23:59",
]
VALUES_BY_FORMAT = {"date": DATES, "date-time": INSTANTS, "uuid": [str(UUID(int=0)), "\ud800"]}


def list_values(schema):
    """Return the values that suit the schema's type: its limits, and values beyond any limit."""
    types = schema.get("type", [])
    if "enum" in schema:
        return schema["enum"]
    if schema.get("format") in VALUES_BY_FORMAT:
        return VALUES_BY_FORMAT[schema["format"]]
    if "integer" in types or "number" in types:
        return NUMBERS + [schema[limit] for limit in ("minimum", "maximum") if limit in schema]
    if "string" in types:
        return [*TEXTS, "😀" * schema.get("maxLength", 1000)]
    return [[], [None], {}] if "boolean" not in types else [False]


def iterate_fields(schema, path=()):
    """Yield the path and the schema of every property and first array item, at any depth."""
    schema = resolve_schema(schema)
    children = {0: schema["items"]} if "items" in schema else schema.get("properties", {})
    for key, child in children.items():
        yield (*path, key), resolve_schema(child)
        yield from iterate_fields(child, (*path, key))


def list_mutations(schema, seed):
    """Return (path, value) pairs. Fields share their classes, so each samples WRONG_TYPES."""
    random = Random(seed)
    return [
        (path, value)
        for path, field_schema in iterate_fields(schema)
        for value in [None, *random.sample(WRONG_TYPES, 2), *list_values(field_schema)]
    ]


def replace_value(document, path, value):
    """Return a copy of `document` with `value` at `path`. Missing parents are created."""
    if not path:
        return deepcopy(value)
    key, *child_path = path
    if key == 0:
        first_item, *other_items = document if document and isinstance(document, list) else [None]
        return [replace_value(first_item, child_path, value), *other_items]
    document = document if isinstance(document, dict) else {}
    return document | {key: replace_value(document.get(key), child_path, value)}
