from uuid import uuid4

from dev import factories
from rifqa.accounts.models import User
from rifqa.core.database import db
from rifqa.providers.models import Provider
from tests.support.api import ApiClient

# 53.5 hours after the frozen clock.
START_AT = "2027-01-12T17:30:00+03:00"


def build_checkout(total_minor, method="card"):
    return {"method": method, "idempotencyKey": str(uuid4()), "expectedTotalMinor": total_minor}


def build_booking_request(client, service, start_at=START_AT, method="card", **overrides):
    """Return a request for a new pet of the client's user, at the quoted total."""
    quote = client.get(f"/services/{service.id}/quote").json
    return {
        "serviceId": str(service.id),
        "petId": str(factories.create_pet(client.user).id),
        "startAt": start_at,
        "checkout": build_checkout(quote["price"]["totalMinor"], method),
    } | overrides


def request_booking(client, service, start_at=START_AT, **options):
    return client.post("/bookings", build_booking_request(client, service, start_at, **options))


def create_paid_booking(client, service, charges, start_at=START_AT, **options):
    booking = request_booking(client, service, start_at, **options).json["booking"]
    charges.settle(booking["payment"]["id"], "captured")
    return get_booking(client, booking)


def create_confirmed_booking(client, service, charges, start_at=START_AT, **options):
    booking = create_paid_booking(client, service, charges, start_at, **options)
    return perform_action(create_provider_client(service), booking, "accept").json["booking"]


def get_booking(client, booking):
    return client.get(f"/bookings/{booking['id']}").json["booking"]


def perform_action(client, booking, action, **body):
    return client.post(f"/bookings/{booking['id']}/actions", {"action": action, **body})


def create_provider_client(service):
    return ApiClient(db.session.get(User, db.session.get(Provider, service.provider_id).user_id))
