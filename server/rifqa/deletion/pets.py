from uuid import UUID

from sqlalchemy import exists, select

from rifqa.accounts.models import User
from rifqa.bookings.models import ACTIVE_STATUSES, Booking
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db, lock_row
from rifqa.core.errors import ConflictError
from rifqa.pets.service import get_pet


def archive_pet(owner: User, pet_id: UUID) -> None:
    """Hide the pet from its owner. The row stays, because past bookings refer to it."""
    # A checkout takes the same lock, so no booking can appear after the check.
    lock_row(User, owner.id)
    pet = get_pet(owner, pet_id)
    if db.session.scalar(
        select(exists().where(Booking.pet_id == pet.id, Booking.status.in_(ACTIVE_STATUSES)))
    ):
        raise ConflictError("pet_has_upcoming_booking", "The pet has an active booking.")
    pet.archived_at = get_now()
    # Past bookings show only the cover, so the other files become unreferenced and are deleted.
    pet.media_ids = []
    commit()
