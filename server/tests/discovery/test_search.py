from datetime import datetime

import pytest

from dev import factories
from dev.factories import RIYADH, build_hours
from rifqa.discovery import search
from rifqa.providers.models import Category
from tests.support.api import ApiClient

KM_PER_DEGREE = 111.19493


def create_listing(name="Listing", km_north=0, price_minor=20_000, **attributes):
    latitude = RIYADH["latitude"] + km_north / KM_PER_DEGREE
    names = name if isinstance(name, dict) else {"en": name}
    provider = factories.create_provider(name=names, latitude=latitude, **attributes)
    factories.create_service(provider, price_minor=price_minor)
    return provider


def search_names(client, **query):
    return [item["name"] for item in client.list_all_pages("/providers", **RIYADH, **query)]


def test_results_are_sorted_by_haversine_distance(owner_client):
    for km_north in (7, 2, 4):
        create_listing(km_north=km_north)

    items = owner_client.get("/providers", query=RIYADH).json["items"]

    assert [item["distanceKm"] for item in items] == [2, 4, 7]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [({}, ["0.9", "9"]), ({"radiusKm": -3}, ["0.9"]), ({"radiusKm": 500}, ["0.9", "9", "49"])],
)
def test_radius_defaults_to_10_and_is_clamped(owner_client, query, expected_names):
    for km_north in (0.9, 9, 49, 51):
        create_listing(str(km_north), km_north)

    assert search_names(owner_client, **query) == expected_names


def test_paging_over_equal_distances_neither_repeats_nor_skips(owner_client):
    names = [f"{index:02}" for index in range(40)]
    for name in names:
        create_listing(name, km_north=1)

    assert sorted(search_names(owner_client, limit=7)) == names


def test_forged_cursor_is_refused(owner_client):
    response = owner_client.get("/providers", query=RIYADH | {"cursor": "forged"})

    assert response.json["fields"] == {"cursor": {"code": "invalid"}}


@pytest.mark.parametrize("text", ["PALM", "واحه", "الأَلِيفــة", "oasis palm", "groomer"])
def test_text_matches_either_script(owner_client, text):
    create_listing({"en": "Palm Oasis", "ar": "واحة الاليفة"}, category=Category.GROOMING)
    create_listing("Other")

    assert search_names(owner_client, query=text) == ["Palm Oasis"]


@pytest.mark.parametrize("query", [{"category": "shop"}, {"minRating": 4}, {"maxPriceMinor": 5000}])
def test_filter_keeps_only_matching_providers(owner_client, query):
    create_listing("Match", price_minor=5000, category=Category.SHOP, rating_average=4.0)
    create_listing("Other", rating_average=3.9)

    assert search_names(owner_client, **query) == ["Match"]


@pytest.mark.parametrize(
    ("weekday", "local_time", "is_open"),
    [(3, "2027-01-15T00:30", True), (3, "2027-01-15T02:00", False), (6, "2027-01-11T00:30", True)],
)
def test_open_now_continues_past_midnight(owner_client, clock, weekday, local_time, is_open):
    create_listing(hours=build_hours("22:30", "02:00", [weekday]))
    clock.move_to(datetime.fromisoformat(f"{local_time}+03:00"))

    assert bool(search_names(owner_client, openNow=True)) == is_open


@pytest.mark.parametrize("query", [{"query": "palm"}, {"query": "pa"}, {"openNow": True}])
def test_matches_beyond_the_nearest_candidates_are_found(owner_client, monkeypatch, query):
    monkeypatch.setattr(search, "CANDIDATE_COUNT", 3)
    for km_north in (2, 3, 4, 6):
        create_listing("Other", km_north, hours=build_hours("20:00", "22:00"))
    for km_north in (1, 5, 7, 9, 11):
        create_listing(f"Palm {km_north}", km_north)

    names = search_names(owner_client, limit=2, **query)

    assert names == ["Palm 1", "Palm 5", "Palm 7", "Palm 9"]


def test_provider_without_a_service_is_not_listed(owner_client):
    factories.create_provider()

    assert search_names(owner_client) == []


def test_missing_translation_falls_back(owner):
    create_listing("Palm Oasis")

    assert search_names(ApiClient(owner, language="ar")) == ["Palm Oasis"]


def test_card_has_the_next_free_time(owner_client):
    create_listing(hours=build_hours("16:00", "20:00"))

    (card,) = owner_client.get("/providers", query=RIYADH).json["items"]

    assert card["nextAvailableAt"] == "2027-01-10T16:00:00+03:00"
