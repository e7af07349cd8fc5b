"""The products that owners see: active ones of listed providers."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from rifqa.core.database import get_or_404
from rifqa.providers.models import Provider


def get_provider(provider_id: UUID) -> Provider:
    return get_or_404(
        select(Provider).where(Provider.id == provider_id).options(joinedload(Provider.cover))
    )
