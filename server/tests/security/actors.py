"""Who sends a request. The first user of each role has records; the other one is a stranger."""

from dataclasses import dataclass

from rifqa.accounts.models import Role


@dataclass(frozen=True)
class Actor:
    name: str
    role: Role | None = None

    def __repr__(self):
        return self.name


SIGNED_OUT = Actor("signed_out")
# Signed in, and has not chosen a role.
NEW_USER = Actor("new_user")
OWNER = Actor("owner", Role.OWNER)
OTHER_OWNER = Actor("other_owner", Role.OWNER)
PROVIDER = Actor("provider", Role.PROVIDER)
OTHER_PROVIDER = Actor("other_provider", Role.PROVIDER)
# A provider without a listing.
NEW_PROVIDER = Actor("new_provider", Role.PROVIDER)
COURIER = Actor("courier", Role.COURIER)
OTHER_COURIER = Actor("other_courier", Role.COURIER)
MODERATOR = Actor("moderator", Role.MODERATOR)
OTHER_MODERATOR = Actor("other_moderator", Role.MODERATOR)

OWNERS = [OWNER, OTHER_OWNER]
LISTED_PROVIDERS = [PROVIDER, OTHER_PROVIDER]
PROVIDERS = [*LISTED_PROVIDERS, NEW_PROVIDER]
COURIERS = [COURIER, OTHER_COURIER]
MODERATORS = [MODERATOR, OTHER_MODERATOR]
OWNERS_AND_PROVIDERS = [*OWNERS, *PROVIDERS]
SIGNED_IN = [*OWNERS_AND_PROVIDERS, *COURIERS, *MODERATORS, NEW_USER]
EVERYONE = [*SIGNED_IN, SIGNED_OUT]
