from typing import Any

from flask import Blueprint, request

from dev import factories
from rifqa.accounts.models import User
from rifqa.core.database import db

blueprint = Blueprint("providers", __name__)


@blueprint.post("/providers")
def create_test_provider() -> dict[str, Any]:
    """Create an always-open clinic for `userId`, with one 200.00 premium-eligible service."""
    body = request.get_json()
    provider = factories.create_provider(
        db.session.get_one(User, body["userId"]), **body.get("provider", {})
    )
    service = factories.create_service(provider, **body.get("service", {}))
    return {"providerId": provider.id, "serviceId": service.id}
