"""The columns of a provider card. Cards are read as rows, which is faster than ORM entities."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.orm import aliased

from rifqa.discovery.models import Favorite
from rifqa.media.models import Media
from rifqa.providers.models import Provider

Cover = aliased(Media, name="cover")


def select_cards(user_id: UUID, *extra_columns: Any) -> Select[*tuple[Any, ...]]:
    is_favorite = exists().where(Favorite.user_id == user_id, Favorite.provider_id == Provider.id)
    return select(
        Provider.id,
        Provider.name,
        Provider.category,
        Provider.latitude,
        Provider.longitude,
        Provider.time_zone,
        Provider.is_verified,
        Provider.rating_average,
        Provider.rating_count,
        Provider.starting_price_minor,
        Provider.next_available_at,
        Provider.next_available_kind,
        Cover,
        is_favorite.correlate(Provider).label("is_favorite"),
        *extra_columns,
    ).outerjoin(Cover, Cover.id == Provider.cover_id)
