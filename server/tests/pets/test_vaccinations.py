import pytest

from dev import factories
from tests.support.api import ApiClient, get_error
from tests.support.database import record_queries

RABIES = {"name": "Rabies", "givenOn": "2026-03-01", "dueOn": "2027-03-01"}


@pytest.fixture
def pet_path(owner):
    return f"/pets/{factories.create_pet(owner).id}"


@pytest.fixture
def vaccination_path(owner_client, pet_path):
    vaccination_id = owner_client.post(f"{pet_path}/vaccinations", RABIES).json["id"]
    return f"{pet_path}/vaccinations/{vaccination_id}"


def test_vaccinations_are_sorted_by_due_date(owner_client, pet_path):
    for name, due_on in [("Undated", None), ("Later", "2027-06-01"), ("Sooner", "2027-02-01")]:
        owner_client.post(f"{pet_path}/vaccinations", RABIES | {"name": name, "dueOn": due_on})

    vaccinations = owner_client.get(pet_path).json["vaccinations"]

    assert [vaccination["name"] for vaccination in vaccinations] == ["Sooner", "Later", "Undated"]


def test_vaccination_is_updated(owner_client, pet_path, vaccination_path):
    owner_client.put(vaccination_path, RABIES | {"dueOn": "2029-03-01"})

    assert owner_client.get(pet_path).json["vaccinations"][0]["dueOn"] == "2029-03-01"


def test_vaccination_is_deleted(owner_client, pet_path, vaccination_path):
    owner_client.delete(vaccination_path)

    assert owner_client.get(pet_path).json["vaccinations"] == []


@pytest.mark.parametrize(
    ("changes", "field", "expected_code"),
    [
        ({"givenOn": None, "dueOn": None}, "dueOn", "one_date_required"),
        ({"dueOn": "2026-03-01"}, "dueOn", "due_before_dose"),
        ({"givenOn": "2027-01-12"}, "givenOn", "future_date"),
    ],
)
def test_invalid_dates_name_the_field(owner_client, pet_path, changes, field, expected_code):
    response = owner_client.post(f"{pet_path}/vaccinations", RABIES | changes)

    assert response.json["fields"] == {field: {"code": expected_code}}


def test_another_owners_vaccination_is_not_found(vaccination_path):
    assert ApiClient(factories.create_user()).delete(vaccination_path).status_code == 404


def test_vaccination_count_limit(owner_client, pet_path):
    responses = [owner_client.post(f"{pet_path}/vaccinations", RABIES) for _ in range(31)]

    assert responses[29].status_code == 201
    assert get_error(responses[30]) == (409, "too_many_vaccinations")


def test_pet_list_query_count_is_constant(owner, owner_client, vaccination_path):
    with record_queries() as single_pet_statements:
        owner_client.get("/pets")
    for _ in range(3):
        factories.create_pet(owner)

    with record_queries() as statements:
        owner_client.get("/pets")

    assert len(statements) == len(single_pet_statements)
