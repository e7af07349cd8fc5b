import pytest

from dev import factories, shop_factories
from rifqa.accounts.models import Role
from tests.support.api import get_error
from tests.support.moderation import (
    REASON,
    decide,
    get_account,
    list_audit_actions,
    list_ids,
    sign_in,
)


def grant_premium(console, user, discount_percent=20):
    body = {"discountPercent": discount_percent, "dayCount": 7, "reason": REASON}
    return console.post(f"/moderation/accounts/{user.id}/premium", body)


def test_suspension_ends_the_sessions(console, owner, owner_client):
    decide(console, "accounts", owner.id, "suspend")

    assert get_error(owner_client.get("/me")) == (401, "invalid_token")
    assert list_audit_actions(console) == {("suspend_account", REASON)}


def test_suspended_user_cannot_sign_in(console, owner, outbox):
    decide(console, "accounts", owner.id, "suspend")

    assert get_error(sign_in(outbox, owner.email)) == (403, "account_suspended")


def test_restored_user_can_sign_in(console, owner, outbox):
    decide(console, "accounts", owner.id, "suspend")
    decide(console, "accounts", owner.id, "restore")

    assert sign_in(outbox, owner.email).status_code == 200


def test_moderator_cannot_be_suspended_from_the_console(console):
    response = decide(console, "accounts", console.user.id, "suspend")

    assert get_error(response) == (409, "action_not_allowed")


def test_suspending_a_provider_suspends_its_listing(console, service):
    decide(console, "accounts", service.provider.user_id, "suspend")

    assert not get_account(console, service.provider.user_id)["listing"]["provider"]["isListed"]
    assert list_audit_actions(console) == {("suspend_account", REASON), ("suspend_listing", REASON)}


def test_listing_of_a_suspended_account_cannot_be_restored(console, service):
    decide(console, "accounts", service.provider.user_id, "suspend")

    response = decide(console, "listings", service.provider_id, "restore_listing")

    assert get_error(response) == (409, "action_not_allowed")


@pytest.mark.parametrize(("stage", "queue"), [("assigned", "unassigned"), ("picked_up", "failed")])
def test_suspending_a_courier_returns_the_trip_to_a_queue(console, stage, queue):
    courier = shop_factories.create_courier()
    order = shop_factories.create_order(stage=stage, courier=courier)

    decide(console, "accounts", courier.id, "suspend")

    assert list_ids(console, f"trips/{queue}") == [str(order.trip_id)]


def test_granted_premium_discounts_a_quote(console, owner, owner_client, service):
    grant_premium(console, owner)

    assert owner_client.get(f"/services/{service.id}/quote").json["price"]["discountMinor"] == 4000
    assert list_audit_actions(console) == {("grant_premium", REASON)}


@pytest.mark.parametrize(("percent", "status"), [(-1, 422), (0, 204), (30, 204), (31, 422)])
def test_granted_discount_is_between_0_and_30_percent(console, owner, percent, status):
    assert grant_premium(console, owner, percent).status_code == status


def test_only_an_owner_is_granted_premium(console):
    response = grant_premium(console, factories.create_user(Role.PROVIDER))

    assert get_error(response) == (409, "action_not_allowed")
