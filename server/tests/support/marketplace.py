"""Two owners, one provider and a courier, who act through the API."""

from contextlib import suppress
from datetime import timedelta

from sqlalchemy import select

from dev import factories, shop_factories
from rifqa.core.clock import get_now
from rifqa.core.database import db
from rifqa.core.errors import ConflictError, UnavailableError
from rifqa.trips.models import Trip
from tests.support.accounting import Purchase
from tests.support.api import ApiClient
from tests.support.bookings import build_booking_request, build_checkout, create_provider_client
from tests.support.money import run_and_commit
from tests.support.orders import build_order_request, perform_trip_action

PREMIUM_PRICE_MINOR = 2900


class Marketplace:
    def __init__(self):
        provider = factories.create_provider(staff_count=3)
        self.services = {
            # 10% of this price rounds half up.
            "visit": factories.create_service(provider, price_minor=20_005),
            "transport": factories.create_service(provider, kind="transport", price_minor=6000),
        }
        self.product = shop_factories.create_product(provider, stock=1000)
        self.owners = [ApiClient(factories.create_user()) for _ in range(2)]
        self.addresses = {
            client: [
                shop_factories.create_address(client.user, latitude=latitude)
                for latitude in (24.70, 24.71)
            ]
            for client in self.owners
        }
        self.provider = create_provider_client(self.services["visit"])
        self.courier = ApiClient(shop_factories.create_courier())
        self.clients = [*self.owners, self.provider, self.courier]

    def build_request(self, client, kind, method, lead_hours):
        """Return the path and the body of a checkout."""
        home, destination = self.addresses[client]
        if kind == "premium":
            return "/premium/payments", {"checkout": build_checkout(PREMIUM_PRICE_MINOR, method)}
        if kind == "order":
            return "/orders", build_order_request(client, self.product, method=method, address=home)
        start_at = get_now().replace(minute=0) + timedelta(hours=lead_hours)
        request = build_booking_request(client, self.services[kind], start_at.isoformat(), method)
        if kind == "transport":
            request |= {"pickupAddressId": str(home.id), "dropoffAddressId": str(destination.id)}
        return "/bookings", request

    def check_out(self, client, kind, method, lead_hours):
        """Repeat the request while the processor fails. Return None if a rule refuses it."""
        path, request = self.build_request(client, kind, method, lead_hours)
        response = client.post(path, request)
        while response.status_code == 503:
            response = client.post(path, request)
        assert response.status_code in (201, 409), response.json
        if response.status_code == 409:
            return None
        subject = response.json.get("booking") or response.json.get("order")
        payment = subject["payment"] if subject else response.json
        total_minor = request["checkout"]["expectedTotalMinor"]
        subject_path = subject and f"{path}/{subject['id']}"
        return Purchase(kind, client, payment["id"], total_minor, method, subject_path)

    def attempt_action(self, client, purchase, action, **body):
        """Return True if the booking's or order's state allowed `action`."""
        body |= {"action": action, "reason": "Plans changed."}
        response = client.post(f"{purchase.path}/actions", body)
        assert response.status_code in (200, 404, 409), response.json
        return response.status_code == 200

    def find_trip_id(self, purchase):
        return db.session.scalar(
            select(Trip.id).where(
                Trip.payment_id == purchase.payment_id, Trip.status != "cancelled"
            )
        )

    def attempt_trip_actions(self, purchase, actions):
        trip_id = self.find_trip_id(purchase)
        for action in actions if trip_id else []:
            response = perform_trip_action(self.courier, trip_id, action, reason="No answer.")
            assert response.status_code in (200, 404, 409), response.json


def attempt_as_moderator(function, *args):
    with suppress(ConflictError, UnavailableError):
        run_and_commit(function, *args)
