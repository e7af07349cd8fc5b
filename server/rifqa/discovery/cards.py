"""The columns of a provider card. Cards are read as rows, which is faster than ORM entities."""

from sqlalchemy import bindparam, exists, select

from rifqa.discovery.models import Favorite
from rifqa.media.models import Media
from rifqa.providers.models import Provider

# Takes the parameter `viewer_id`.
SELECT_CARDS = select(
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
    Provider.cover_id,
    select(Media.placeholder).where(Media.id == Provider.cover_id).label("cover_placeholder"),
    exists()
    .where(Favorite.user_id == bindparam("viewer_id"), Favorite.provider_id == Provider.id)
    .label("is_favorite"),
)
