from datetime import datetime

from dev import factories
from dev.booking_factory import insert_paid_booking
from rifqa.bookings.models import BookingStatus
from rifqa.core.database import commit
from rifqa.providers.service import get_bookable_service

SERVICE_REQUEST = {
    "kind": "visit",
    "title": {"en": "Vaccination", "ar": "تطعيم"},
    "priceMinor": 12_000,
    "durationMinutes": 30,
    "species": ["cat", "dog"],
    "isPremiumEligible": True,
    "cancelWindowHours": 24,
    "isActive": True,
}


def build_hours_request(opens, closes, weekdays=range(7)):
    return [
        {
            "weekday": interval["weekday"],
            "openMinute": interval["open_minute"],
            "closeMinute": interval["close_minute"],
        }
        for interval in factories.build_hours(opens, closes, weekdays)
    ]


def insert_booking(charges, service, local_start, status="confirmed", **options):
    """Return the id of a paid booking that starts at `local_start`, a time in Riyadh."""
    booking = insert_paid_booking(
        charges,
        factories.create_pet(factories.create_user()),
        get_bookable_service(service.id),
        datetime.fromisoformat(f"{local_start}+03:00"),
        BookingStatus(status),
        **options,
    )
    commit()
    return str(booking.id)


def get_business(client):
    return client.get("/business").json["business"]


def list_resource_ids(client, kind="staff"):
    resources = client.get("/business/resources").json["items"]
    return [resource["id"] for resource in resources if resource["kind"] == kind]


def list_ids(bookings):
    return [booking["id"] for booking in bookings]


def search_providers(owner_client, **query):
    return owner_client.get("/providers", query=factories.RIYADH | query).json["items"]


def get_next_available_at(owner_client):
    (card,) = search_providers(owner_client)
    return card["nextAvailableAt"]


def list_start_times(owner_client, service_id, date, **query):
    """Return the free start times of `date`, such as "09:30"."""
    (day,) = owner_client.get(
        f"/services/{service_id}/availability", query={"fromDate": date, "dayCount": 1} | query
    ).json["items"]
    return [start_time[11:16] for start_time in day["startTimes"]]
