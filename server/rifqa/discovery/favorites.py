from typing import Any
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from rifqa.accounts.models import User
from rifqa.core.database import commit, db, get_or_404
from rifqa.core.pagination import Page, paginate
from rifqa.discovery.cards import SELECT_CARDS
from rifqa.discovery.models import Favorite
from rifqa.providers.models import Provider


def add_favorite(user: User, provider_id: UUID) -> None:
    provider = get_or_404(select(Provider).where(Provider.id == provider_id, Provider.is_listed))
    db.session.execute(
        insert(Favorite).values(user_id=user.id, provider_id=provider.id).on_conflict_do_nothing()
    )
    commit()


def remove_favorite(user: User, provider_id: UUID) -> None:
    db.session.execute(
        delete(Favorite).where(Favorite.user_id == user.id, Favorite.provider_id == provider_id)
    )
    commit()


def list_favorites(user: User, cursor: str | None, limit: int) -> Page[Any]:
    page = paginate(
        select(Favorite)
        .join(Favorite.provider)
        .where(Favorite.user_id == user.id, Provider.is_listed),
        [Favorite.created_at, Favorite.id],
        cursor=cursor,
        limit=limit,
    )
    provider_ids = [favorite.provider_id for favorite in page.items]
    cards = db.session.execute(
        SELECT_CARDS.where(Provider.id.in_(provider_ids)), {"viewer_id": user.id}
    )
    return Page(sorted(cards, key=lambda card: provider_ids.index(card.id)), page.next_cursor)
