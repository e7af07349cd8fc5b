import pytest

from dev import factories
from tests.support.api import ApiClient, get_error
from tests.support.bookings import request_booking

PET = {"name": "Loza", "species": "dog", "birthDate": "2025-03-01", "weightKg": 10.5}


def test_created_pet_is_listed(owner_client):
    owner_client.post("/pets", PET)

    (pet,) = owner_client.get("/pets").json["items"]

    assert pet.items() >= PET.items()


@pytest.mark.parametrize(
    ("field", "value", "expected_error"),
    [
        ("name", "x" * 41, {"code": "too_long", "limit": 40}),
        ("name", "  ", {"code": "required"}),
        ("name", "a\x00b", {"code": "invalid"}),
        ("species", "dragon", {"code": "invalid"}),
        ("birthDate", "2027-01-12", {"code": "future_date"}),
        ("weightKg", 0, {"code": "too_small", "limit": 0.01}),
    ],
)
def test_invalid_value_names_the_field(owner_client, field, value, expected_error):
    response = owner_client.post("/pets", PET | {field: value})

    assert response.json["fields"] == {field: expected_error}


def test_another_owners_pet_is_not_found(owner):
    pet = factories.create_pet(owner)

    assert ApiClient(factories.create_user()).put(f"/pets/{pet.id}", PET).status_code == 404


def test_deleted_pet_leaves_the_list(owner, owner_client):
    owner_client.delete(f"/pets/{factories.create_pet(owner).id}")

    assert owner_client.get("/pets").json["items"] == []


def test_pet_with_an_upcoming_booking_cannot_be_deleted(owner_client):
    pet = request_booking(owner_client, factories.create_service()).json["booking"]["pet"]

    assert get_error(owner_client.delete(f"/pets/{pet['id']}")) == (409, "pet_has_upcoming_booking")
