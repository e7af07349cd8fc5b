"""Loader options for lists, whose cost grows with the number of columns that they read."""

from typing import Any, cast

from sqlalchemy.orm import InstrumentedAttribute, Load, joinedload

Attribute = InstrumentedAttribute[Any]


def load_columns(relationship: Attribute, *columns: Attribute) -> Load:
    """Join `relationship` and load its primary key and `columns`. Any other column raises."""
    return cast(Load, joinedload(relationship).load_only(*columns, raiseload=True))
