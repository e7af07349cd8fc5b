from datetime import UTC, datetime


def get_now() -> datetime:
    """Return the current UTC time. Queries bind this value instead of SQL now()."""
    return datetime.now(UTC)
