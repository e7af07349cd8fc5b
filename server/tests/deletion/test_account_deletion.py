from datetime import timedelta

import pytest

from dev import factories, shop_factories
from dev.moderation_factories import create_withdrawal
from rifqa.accounts.models import Role
from rifqa.accounts.service import find_user
from tests.support.api import ApiClient, get_error, run_concurrently
from tests.support.bookings import (
    build_booking_request,
    build_checkout,
    create_paid_booking,
    create_provider_client,
    perform_action,
    request_booking,
)
from tests.support.orders import build_order_request, create_shop_client


def list_obligations(client):
    return client.get("/me/obligations").json["items"]


def list_kinds(client):
    return [obligation["kind"] for obligation in list_obligations(client)]


@pytest.mark.parametrize("role", [*Role, None])
def test_deletion_revokes_the_token_of_every_device(role):
    user = factories.create_user(role)
    clients = [ApiClient(user), ApiClient(user)]

    assert clients[0].delete("/me").status_code == 200

    assert [client.get("/me").status_code for client in clients] == [401, 401]


def test_deletion_releases_the_identifier(owner, owner_client):
    owner_client.delete("/me")

    assert find_user(owner.email) is None


def test_deleted_provider_leaves_search(owner_client):
    create_provider_client(factories.create_service()).delete("/me")

    assert owner_client.get("/providers", query=factories.RIYADH).json["items"] == []


def test_refused_deletion_keeps_the_account(owner, owner_client):
    factories.credit_wallet(owner, 1)

    assert get_error(owner_client.delete("/me")) == (409, "account_has_obligations")
    assert owner_client.get("/me").json["name"] == owner.name


def test_active_booking_leads_both_sides_to_it(owner_client, charges):
    service = factories.create_service()
    booking = create_paid_booking(owner_client, service, charges)
    expected = {"kind": "booking", "target": "booking", "targetId": booking["id"]}

    for client in (owner_client, create_provider_client(service)):
        (obligation,) = list_obligations(client)
        assert obligation.items() >= expected.items()


def test_unpaid_booking_blocks_the_provider_without_a_link(owner_client):
    service = factories.create_service()
    request_booking(owner_client, service)

    (obligation,) = list_obligations(create_provider_client(service))

    assert (obligation["kind"], obligation["targetId"]) == ("payment", None)


def test_delivery_blocks_the_owner_the_shop_and_the_courier(owner, owner_client):
    courier = shop_factories.create_courier()
    order = shop_factories.create_order(owner, stage="picked_up", courier=courier)
    clients = [owner_client, create_shop_client(order.provider_id), ApiClient(courier)]

    assert [list_kinds(client) for client in clients] == [["order"], ["order"], ["trip"]]


def test_unfinished_refund_blocks(owner_client, charges):
    booking = create_paid_booking(owner_client, factories.create_service(), charges)

    perform_action(owner_client, booking, "cancel_request")

    assert list_kinds(owner_client) == ["refund"]


def test_open_premium_payment_blocks(owner_client):
    owner_client.post("/premium/payments", {"checkout": build_checkout(2900)})

    assert list_kinds(owner_client) == ["payment"]


def test_open_dispute_blocks_both_sides(owner, owner_client):
    order = shop_factories.create_order(owner, stage="delivered")

    owner_client.post(f"/payments/{order.payment_id}/dispute", {"category": "other", "text": "Wet"})

    assert list_kinds(owner_client) == ["dispute"]
    assert list_kinds(create_shop_client(order.provider_id)) == ["dispute", "pending_earnings"]


@pytest.mark.parametrize(("hours", "expected_kind"), [(71, "pending_earnings"), (72, "balance")])
def test_earning_blocks_while_pending_and_then_as_a_balance(clock, hours, expected_kind):
    courier = shop_factories.create_courier()
    shop_factories.create_order(stage="delivered", courier=courier)

    clock.shift(timedelta(hours=hours))

    assert list_kinds(ApiClient(courier)) == [expected_kind]


def test_requested_withdrawal_blocks():
    courier = factories.create_user(Role.COURIER)

    create_withdrawal(courier)

    assert list_kinds(ApiClient(courier)) == ["withdrawal"]


@pytest.mark.parametrize("role", ["owner", "provider"])
@pytest.mark.parametrize("attempt", range(4))
def test_deletion_and_a_concurrent_checkout_do_not_both_succeed(owner_client, role, attempt):
    service = factories.create_service()
    request = build_booking_request(owner_client, service)
    client = owner_client if role == "owner" else create_provider_client(service)

    responses = run_concurrently(
        [lambda: client.delete("/me"), lambda: owner_client.post("/bookings", request)]
    )

    assert sum(response.status_code < 300 for response in responses) == 1


@pytest.mark.parametrize("attempt", range(4))
def test_deletion_and_a_concurrent_order_do_not_both_succeed(owner_client, attempt):
    request = build_order_request(owner_client, shop_factories.create_product())

    responses = run_concurrently(
        [lambda: owner_client.delete("/me"), lambda: owner_client.post("/orders", request)]
    )

    assert sum(response.status_code < 300 for response in responses) == 1
