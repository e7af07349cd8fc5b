from typing import Any

from flask import Blueprint, request

from dev import factories
from rifqa.core.database import db
from rifqa.providers.models import Provider

blueprint = Blueprint("services", __name__)


@blueprint.post("/services")
def create_test_service() -> dict[str, Any]:
    """Add a service to `providerId`. `service` overrides its model attributes."""
    body = request.get_json()
    provider = db.session.get_one(Provider, body["providerId"])
    return {"serviceId": factories.create_service(provider, **body.get("service", {})).id}
