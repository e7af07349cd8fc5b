import pytest

from tests.support.api import ApiClient


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("جده", "Jeddah"),
        ("الاسكندريه", "Alexandria"),
        ("الريـــاض", "Riyadh"),
        ("رياض", "Riyadh"),
        ("Makkah", "Mecca"),
        ("Olaya St, Riyadh", "Riyadh"),
        ("حي النخيل الرياض", "Riyadh"),
        ("damm", "Dammam"),
    ],
)
def test_query_finds_the_city_first(anonymous_client, query, expected_name):
    cities = anonymous_client.get("/cities", query={"query": query}).json["items"]

    assert cities[0]["nameEn"] == expected_name


def test_country_name_is_in_the_language_of_the_request():
    cities = ApiClient(language="ar").get("/cities", query={"query": "Cairo"}).json["items"]

    assert cities[0]["countryName"] == "مصر"


def test_nearest_city_gives_the_time_zone(anonymous_client):
    city = anonymous_client.get(
        "/cities/nearest", query={"latitude": 30.05, "longitude": 31.25}
    ).json

    assert city["timeZone"] == "Africa/Cairo"


def test_time_zone_is_named_in_the_request_language(anonymous_client):
    response = anonymous_client.get("/cities?query=Cairo", headers={"Accept-Language": "ar"})

    assert response.json["items"][0]["timeZoneName"] == "توقيت مصر"
