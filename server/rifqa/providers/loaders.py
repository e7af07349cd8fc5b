from functools import cache

from sqlalchemy.orm import Load

from rifqa.core.loaders import Attribute, load_columns
from rifqa.media.loaders import load_thumbnail
from rifqa.providers.models import Provider


@cache
def load_provider_summary(relationship: Attribute, *extra_columns: Attribute) -> Load:
    """Load the provider that ProviderSummarySchema serialises, and `extra_columns`."""
    return load_columns(relationship, Provider.name, Provider.category, *extra_columns).options(
        load_thumbnail(Provider.cover)
    )
