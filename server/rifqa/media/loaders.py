from functools import cache

from sqlalchemy.orm import Load

from rifqa.accounts.models import User
from rifqa.core.loaders import Attribute, load_columns
from rifqa.media.models import Media


def load_thumbnail(relationship: Attribute) -> Load:
    """Load the media that ThumbnailSchema serialises."""
    return load_columns(relationship, Media.placeholder)


@cache
def load_person(relationship: Attribute) -> Load:
    """Load the user that PersonSchema serialises."""
    return load_columns(relationship, User.name).options(load_thumbnail(User.avatar))
