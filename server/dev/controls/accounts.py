from typing import Any

from flask import Blueprint, request

from dev import factories
from dev.seed.logins import TEST_LOGINS
from dev.stand_ins.outbox import Outbox
from rifqa.accounts.models import Role
from rifqa.accounts.service import create_session, find_user
from rifqa.core.config import get_config
from rifqa.core.database import commit

blueprint = Blueprint("accounts", __name__)


@blueprint.get("/outbox")
def list_outbox() -> dict[str, Any]:
    # An unescaped "+" of a phone number arrives as a space.
    recipient = request.args.get("recipient", "").replace(" ", "+") or None
    return {"items": Outbox(get_config()).list_entries(recipient)}


@blueprint.get("/logins")
def list_logins() -> dict[str, Any]:
    return {"items": TEST_LOGINS}


@blueprint.post("/sessions")
def create_test_session() -> dict[str, Any]:
    """Sign in without a code: as `identifier`, or as a new user with `role` and `name`."""
    body = request.get_json()
    user = find_user(body.get("identifier", "")) or factories.create_user(
        Role(body.get("role", "owner")), name=body.get("name", "Test user")
    )
    if body.get("isPremium"):
        factories.grant_premium(user)
    if body.get("walletMinor"):
        factories.credit_wallet(user, body["walletMinor"])
    user.language = body.get("language", "en")
    token = create_session(user)
    commit()
    return {"token": token, "userId": user.id, "identifier": user.phone or user.email}
