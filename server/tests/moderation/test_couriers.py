import pytest

from dev import shop_factories
from rifqa.accounts.service import find_user
from rifqa.core.clock import get_now
from tests.support.api import ApiClient
from tests.support.moderation import REASON, list_audit_actions, list_ids
from tests.support.network import find_free_port


def invite(console, identifier):
    return console.post("/moderation/couriers", {"identifier": identifier, "reason": REASON})


@pytest.mark.parametrize(
    ("typed", "identifier"),
    [("٠٥٠ ٠٠٠ ٠٠٤٢", "+966500000042"), (" Majed@Example.com", "majed@example.com")],
)
def test_invitation_is_sent_and_gives_the_role(console, outbox, typed, identifier):
    response = invite(console, typed)

    assert response.json == {"isDelivered": True}
    assert identifier in outbox.list_entries(identifier)[0]["body"]
    assert ApiClient(find_user(identifier)).get("/me").json["role"] == "courier"
    assert list_audit_actions(console) == {("invite_courier", REASON)}


def test_second_invitation_resends_the_text_to_the_same_account(console, outbox):
    invite(console, "0500000042")
    invite(console, "+966500000042")

    assert len(outbox.list_entries("+966500000042")) == 2
    assert len(list_ids(console, "couriers")) == 1


def test_user_with_another_role_cannot_be_invited(console, owner):
    assert invite(console, owner.email).json["fields"] == {
        "identifier": {"code": "already_has_role"}
    }


def test_phone_cannot_be_invited_without_an_sms_gateway(console, adapters, monkeypatch):
    monkeypatch.setattr(adapters, "sms_sender", None)

    assert invite(console, "0500000042").json["fields"] == {
        "identifier": {"code": "sms_unavailable"}
    }


def test_invitation_stands_when_its_email_fails(console, config, monkeypatch):
    monkeypatch.setattr(config, "mail_port", find_free_port())

    assert invite(console, "majed@example.com").json == {"isDelivered": False}
    assert len(list_ids(console, "couriers")) == 1


def test_invited_and_suspended_couriers_are_not_assignable(console):
    invite(console, "0500000042")
    shop_factories.create_courier(suspended_at=get_now())
    courier = shop_factories.create_courier()

    assert list_ids(console, "couriers", isAssignable=True) == [str(courier.id)]


def test_couriers_are_found_by_part_of_their_name(console):
    shop_factories.create_courier(name="Yousef")
    courier = shop_factories.create_courier(name="Majed Al Harbi")

    assert list_ids(console, "couriers", query="harbi") == [str(courier.id)]


def test_list_counts_only_active_trips(console):
    courier = shop_factories.create_courier()
    for stage in ("delivered", "picked_up"):
        shop_factories.create_order(stage=stage, courier=courier)

    assert console.get("/moderation/couriers").json["items"][0]["activeTripCount"] == 1
