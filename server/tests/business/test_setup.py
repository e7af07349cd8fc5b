import pytest

from dev.factories import RIYADH
from tests.support.api import get_error, run_concurrently
from tests.support.business import (
    SERVICE_REQUEST,
    build_hours_request,
    get_business,
    list_start_times,
    search_providers,
)

LISTING_REQUEST = {"name": {"en": "Palm Clinic"}, "category": "clinic"}
CAIRO = {"latitude": 30.05, "longitude": 31.24}


@pytest.fixture
def draft_client(new_provider_client):
    new_provider_client.post("/business/listing", LISTING_REQUEST)
    return new_provider_client


def test_new_provider_has_no_business(new_provider_client):
    assert get_business(new_provider_client) is None


@pytest.mark.parametrize("path", ["/conversations", "/reels"])
def test_other_tabs_load_without_a_listing(new_provider_client, path):
    assert new_provider_client.get(path).json["items"] == []


def test_new_listing_lacks_every_requirement(draft_client):
    assert get_business(draft_client)["missingRequirements"] == ["location", "hours", "offer"]


def test_new_listing_has_the_user_as_its_staff_member(draft_client):
    (resource,) = draft_client.get("/business/resources").json["items"]

    assert (resource["kind"], resource["name"]) == ("staff", {"en": "Sara"})


def test_simultaneous_submissions_create_one_listing(new_provider_client):
    responses = run_concurrently(
        [lambda: new_provider_client.post("/business/listing", LISTING_REQUEST)] * 2
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_listing_without_an_offer_stays_out_of_search(draft_client, owner_client):
    draft_client.patch(
        "/business/listing", {"point": RIYADH, "hours": build_hours_request("09:00", "17:00")}
    )

    assert get_business(draft_client)["missingRequirements"] == ["offer"]
    assert search_providers(owner_client) == []


def test_complete_listing_appears_in_search(draft_client, owner_client):
    draft_client.patch(
        "/business/listing", {"point": RIYADH, "hours": build_hours_request("09:00", "17:00")}
    )
    draft_client.post("/business/services", SERVICE_REQUEST)

    (card,) = search_providers(owner_client)

    assert (card["name"], card["startingPriceMinor"]) == ("Palm Clinic", 12_000)


def test_split_hours_offer_no_slot_in_the_break(draft_client, owner_client):
    hours = build_hours_request("09:00", "10:00") + build_hours_request("16:00", "17:00")
    draft_client.patch("/business/listing", {"point": RIYADH, "hours": hours})
    service = draft_client.post("/business/services", SERVICE_REQUEST).json

    start_times = list_start_times(owner_client, service["id"], "2027-01-11")

    assert start_times == ["09:00", "09:30", "16:00", "16:30"]


def test_time_zone_comes_from_the_nearest_city(draft_client):
    draft_client.patch("/business/listing", {"point": CAIRO})

    assert get_business(draft_client)["listing"]["timeZone"] == "Africa/Cairo"


def test_chosen_time_zone_overrides_the_nearest_city(draft_client):
    draft_client.patch("/business/listing", {"point": CAIRO, "timeZone": "Asia/Dubai"})

    assert get_business(draft_client)["listing"]["timeZone"] == "Asia/Dubai"


def test_edit_without_a_listing_is_not_found(new_provider_client):
    assert new_provider_client.post("/business/services", SERVICE_REQUEST).status_code == 404


def test_owner_cannot_create_a_listing(owner_client):
    assert get_error(owner_client.post("/business/listing", LISTING_REQUEST)) == (403, "forbidden")
