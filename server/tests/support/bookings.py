from datetime import datetime
from uuid import uuid4

from dev import factories, shop_factories
from rifqa.accounts.models import User
from rifqa.core.database import db
from rifqa.providers.models import Provider, ServiceKind
from tests.support.api import ApiClient

# 53.5 hours after the frozen clock.
START_AT = "2027-01-12T17:30:00+03:00"


def build_checkout(total_minor, method="card"):
    return {"method": method, "idempotencyKey": str(uuid4()), "expectedTotalMinor": total_minor}


def build_booking_request(client, service, start_at=START_AT, method="card", **overrides):
    """Return a request for a new pet of the client's user, at the quoted total."""
    query = {"nightCount": overrides.get("nightCount")}
    quote = client.get(f"/services/{service.id}/quote", query=query).json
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
    return get_booking_detail(client, booking)["booking"]


def perform_action(client, booking, action, **body):
    return client.post(f"/bookings/{booking['id']}/actions", {"action": action, **body})


def create_provider_client(service):
    return ApiClient(db.session.get(User, db.session.get(Provider, service.provider_id).user_id))


def create_stay_service(room_count=1):
    """Create an 80.00-a-night stay. Check-in is at 14:00 and check-out at 12:00."""
    provider = factories.create_provider(room_count=room_count)
    return factories.create_service(provider, kind=ServiceKind.STAY, price_minor=8000)


def build_stay_options(check_in_day, night_count):
    """Return the booking options of a stay that starts on `check_in_day` of January."""
    return {"start_at": f"2027-01-{check_in_day}T14:00:00+03:00", "nightCount": night_count}


def create_transport_service(**attributes):
    return factories.create_service(kind=ServiceKind.TRANSPORT, price_minor=6000, **attributes)


def build_transport_options(owner):
    return {
        "pickupAddressId": str(shop_factories.create_address(owner).id),
        "dropoffAddressId": str(shop_factories.create_address(owner, district="Al Olaya").id),
    }


def get_booking_detail(client, booking):
    return client.get(f"/bookings/{booking['id']}").json


def reschedule_booking(client, booking, start_at, **body):
    return client.post(f"/bookings/{booking['id']}/reschedule", {"startAt": start_at, **body})


def parse_riyadh_time(text):
    """Parse a January day and time such as "12T17:30"."""
    return datetime.fromisoformat(f"2027-01-{text}+03:00")
