import pytest

from dev import factories
from rifqa.accounts.models import Role
from rifqa.pets.models import Vaccination
from tests.support.api import ApiClient
from tests.support.bookings import (
    create_paid_booking,
    get_booking_detail,
    parse_riyadh_time,
    perform_action,
)


@pytest.fixture
def booking(owner, owner_client, service, charges):
    pet = factories.create_pet(owner, notes="Allergic to chicken.")
    factories.save_row(Vaccination(pet_id=pet.id, name="Rabies"))
    return create_paid_booking(owner_client, service, charges, petId=str(pet.id))


@pytest.mark.parametrize("actions", [[], ["accept"]])
def test_provider_sees_the_health_record_while_active(provider_client, booking, actions):
    for action in actions:
        perform_action(provider_client, booking, action)

    health = get_booking_detail(provider_client, booking)["petHealth"]

    assert (health["notes"], health["vaccinations"][0]["name"]) == (
        "Allergic to chicken.",
        "Rabies",
    )


def test_decline_hides_the_private_fields(provider_client, booking):
    detail = perform_action(provider_client, booking, "decline").json

    assert (detail["petHealth"], detail["care"]) == (None, None)


def test_completion_hides_the_private_fields(provider_client, booking, clock):
    perform_action(provider_client, booking, "accept")
    clock.move_to(parse_riyadh_time("12T18:00"))

    detail = perform_action(provider_client, booking, "complete").json

    assert (detail["petHealth"], detail["care"]) == (None, None)


@pytest.mark.parametrize(
    ("role", "action"), [(Role.OWNER, "cancel_request"), (Role.PROVIDER, "accept")]
)
def test_booking_of_another_user_is_not_found(booking, role, action):
    client = ApiClient(factories.create_user(role))

    assert client.get(f"/bookings/{booking['id']}").status_code == 404
    assert perform_action(client, booking, action).status_code == 404
