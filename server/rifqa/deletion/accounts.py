from collections.abc import Sequence

from sqlalchemy import delete, select, update

from rifqa.accounts.models import User
from rifqa.accounts.service import revoke_sessions
from rifqa.addresses.models import Address
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db, lock_row
from rifqa.core.errors import ConflictError
from rifqa.deletion.obligations import Obligation, list_obligations
from rifqa.pets.models import Pet
from rifqa.profiles.service import lock_active_user
from rifqa.providers.models import Provider
from rifqa.providers.service import refresh_listing


def delete_account(user: User) -> User:
    """End the sessions and remove the identity now. `purge_account` erases the rest later."""
    provider = lock_account(user)
    check_settled(list_obligations(user))
    deactivate_account(user, provider)
    erase_identity(user)
    commit()
    return user


def lock_account(user: User) -> Provider | None:
    """Take the locks of a checkout, so that no purchase can start. Return the user's listing."""
    lock_active_user(user)
    provider_id = db.session.scalar(select(Provider.id).where(Provider.user_id == user.id))
    return lock_row(Provider, provider_id) if provider_id else None


def check_settled(obligations: Sequence[Obligation]) -> None:
    if obligations:
        kinds = ", ".join(dict.fromkeys(obligation.kind for obligation in obligations))
        raise ConflictError("account_has_obligations", f"Unsettled obligations: {kinds}.")


def deactivate_account(user: User, provider: Provider | None) -> None:
    """The reversible part of a deletion: end the sessions, refuse sign-in, pause the listing."""
    user.deleted_at = get_now()
    revoke_sessions(user.id)
    if provider:
        provider.is_active = False
        refresh_listing(provider)


def erase_identity(user: User) -> None:
    # Releasing the identifiers lets a later sign-in create a new account.
    user.name = user.phone = user.email = user.avatar = None
    user.premium_until = None
    db.session.execute(delete(Address).where(Address.owner_id == user.id))
    db.session.execute(update(Pet).where(Pet.owner_id == user.id).values(archived_at=get_now()))
