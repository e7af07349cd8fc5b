import pytest

from dev import factories
from rifqa.business import catalog
from tests.support.api import get_error
from tests.support.business import (
    SERVICE_REQUEST,
    get_business,
    insert_booking,
    list_ids,
    search_providers,
)


def create_service(client, **overrides):
    return client.post("/business/services", SERVICE_REQUEST | overrides)


def update_service(client, service, **overrides):
    return client.put(f"/business/services/{service.id}", SERVICE_REQUEST | overrides)


def get_earning_quote(client, kind, price_minor):
    return client.get(
        "/business/earning-quote", query={"kind": kind, "priceMinor": price_minor}
    ).json


def test_created_service_has_the_requested_values(client):
    assert create_service(client).json.items() >= SERVICE_REQUEST.items()


@pytest.mark.parametrize(
    ("field", "value", "expected_error"),
    [
        ("title", {}, {"code": "one_language_required"}),
        ("kind", "lesson", {"code": "invalid"}),
        ("priceMinor", 0, {"code": "too_small", "limit": 1}),
        ("priceMinor", 19.99, {"code": "invalid"}),
        ("durationMinutes", None, {"code": "required"}),
        ("durationMinutes", 9, {"code": "too_small", "limit": 10}),
        ("durationMinutes", 721, {"code": "too_large", "limit": 720}),
        ("species", [], {"code": "no_species"}),
        ("species", ["cat", "cat"], {"code": "invalid"}),
        ("cancelWindowHours", -1, {"code": "too_small", "limit": 0}),
        ("cancelWindowHours", 721, {"code": "too_large", "limit": 720}),
    ],
)
def test_invalid_value_names_the_field(client, field, value, expected_error):
    assert create_service(client, **{field: value}).json["fields"] == {field: expected_error}


def test_discounted_service_saved_unchanged_keeps_its_base_price(service, client, owner_client):
    factories.grant_premium(owner_client.user)
    (opened_service,) = client.get("/business/services").json["items"]

    client.put(f"/business/services/{opened_service.pop('id')}", opened_service)

    price = owner_client.get(f"/services/{service.id}/quote").json["price"]
    assert (price["basePriceMinor"], price["discountMinor"]) == (20_000, 2_000)


def test_transport_below_the_minimum_is_refused(client):
    response = create_service(client, kind="transport", priceMinor=2_499)

    assert response.json["fields"] == {
        "priceMinor": {"code": "below_transport_minimum", "limit": 25}
    }
    assert get_business(client)["serviceCount"] == 1


def test_transport_at_the_minimum_is_accepted(client):
    assert create_service(client, kind="transport", priceMinor=2_500).status_code == 201


@pytest.mark.parametrize(
    ("kind", "price_minor", "expected_earnings"),
    [
        ("visit", 20_000, (20_000, 18_000)),
        ("stay", 1_005, (1_005, 904)),
        ("transport", 2_500, (1_000, 750)),
    ],
)
def test_earning_deducts_the_discount_and_the_courier(client, kind, price_minor, expected_earnings):
    quote = get_earning_quote(client, kind, price_minor)

    assert (quote["earningMinor"], quote["premiumEarningMinor"]) == expected_earnings


def test_first_stay_service_creates_a_room(client):
    create_service(client, kind="stay", durationMinutes=None)

    assert get_business(client)["roomCount"] == 1


def test_inactive_stay_service_creates_no_room(client):
    create_service(client, kind="stay", durationMinutes=None, isActive=False)

    assert get_business(client)["roomCount"] == 0


def test_kind_cannot_change(service, client):
    assert update_service(client, service, kind="stay").json["fields"] == {
        "kind": {"code": "kind_is_fixed"}
    }


def test_price_change_updates_the_search_card(service, client, owner_client):
    update_service(client, service, priceMinor=9_900)

    assert search_providers(owner_client)[0]["startingPriceMinor"] == 9_900


def test_price_change_keeps_the_price_of_a_booking(charges, service, client):
    booking_id = insert_booking(charges, service, "2027-01-12T10:00")

    update_service(client, service, priceMinor=9_900)

    assert client.get(f"/bookings/{booking_id}").json["booking"]["basePriceMinor"] == 20_000


def test_deactivating_the_only_service_removes_the_listing(service, client, owner_client):
    update_service(client, service, isActive=False)

    assert search_providers(owner_client) == []


def test_inactive_service_stays_in_the_editor(service, client):
    update_service(client, service, isActive=False)

    assert list_ids(client.get("/business/services").json["items"]) == [str(service.id)]


def test_deleted_service_leaves_the_list_and_keeps_its_booking(charges, service, client):
    booking_id = insert_booking(charges, service, "2027-01-12T10:00")

    client.delete(f"/business/services/{service.id}")

    assert client.get("/business/services").json["items"] == []
    assert client.get(f"/bookings/{booking_id}").json["booking"]["status"] == "confirmed"


def test_service_count_is_limited(client, monkeypatch):
    monkeypatch.setattr(catalog, "MAX_SERVICE_COUNT", 1)

    assert get_error(create_service(client)) == (409, "too_many_services")


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_another_providers_service_is_not_found(service, other_client, method):
    response = other_client.send(method, f"/business/services/{service.id}", SERVICE_REQUEST)

    assert response.status_code == 404
