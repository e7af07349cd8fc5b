from sqlalchemy import delete, select, update

from rifqa.accounts.models import User
from rifqa.accounts.service import revoke_sessions
from rifqa.addresses.models import Address
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db, lock_row
from rifqa.core.errors import ConflictError
from rifqa.deletion.obligations import list_obligations
from rifqa.pets.models import Pet
from rifqa.profiles.service import lock_active_user
from rifqa.providers.models import Provider
from rifqa.providers.service import refresh_listing


def delete_account(user: User) -> User:
    """End the sessions and remove the identity now. `purge_account` erases the rest later."""
    # A checkout takes these locks, so no purchase can appear after the check.
    lock_active_user(user)
    provider_id = db.session.scalar(select(Provider.id).where(Provider.user_id == user.id))
    provider = lock_row(Provider, provider_id) if provider_id else None
    if obligations := list_obligations(user):
        kinds = ", ".join(dict.fromkeys(obligation.kind for obligation in obligations))
        raise ConflictError("account_has_obligations", f"Unsettled obligations: {kinds}.")

    user.deleted_at = get_now()
    # Releasing the identifiers lets a later sign-in create a new account.
    user.name = user.phone = user.email = user.avatar = None
    user.premium_until = None
    # A checkout that is waiting for the lock then finds no pet or address, and fails.
    db.session.execute(delete(Address).where(Address.owner_id == user.id))
    db.session.execute(update(Pet).where(Pet.owner_id == user.id).values(archived_at=get_now()))
    if provider:
        provider.is_active = False
        refresh_listing(provider)
    revoke_sessions(user.id)
    commit()
    return user
