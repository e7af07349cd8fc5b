import pytest
from sqlalchemy import delete

from rifqa.accounts.models import UserSession
from rifqa.core.database import db
from tests.security import request_bodies as bodies
from tests.security.access_table import HTTP_RULES, SOCKET_RULES
from tests.security.actors import EVERYONE, NEW_USER, OWNER, PROVIDER, SIGNED_IN
from tests.security.openapi import OPERATIONS
from tests.security.rules import Rule
from tests.security.transport import (
    emit_event,
    open_socket,
    roll_back_changes,
    try_event,
    try_request,
)
from tests.support.money import run_and_commit

OTHER_CART = {"items": [{"productId": "{other_product}", "quantity": 1}]}
OTHER_PHOTO = {"mediaIds": ["{other_photo}"]}
OTHER_STAFF_MEMBER = {"resourceId": "{other_staff_member}"}


def get_outcome(response):
    return "success" if response.status_code < 300 else response.status_code


def get_event_outcome(acknowledgement):
    return "success" if "result" in acknowledgement else acknowledgement["error"]["code"]


def test_every_operation_has_a_rule():
    assert {rule.operation for rule in HTTP_RULES} == set(OPERATIONS)


def test_every_socket_event_has_a_rule(socket_server):
    events = set(socket_server.handlers["/"]) - {"connect", "disconnect"}

    assert {rule.request for rule in SOCKET_RULES} == events


@pytest.mark.parametrize("rule", HTTP_RULES, ids=str)
def test_operation_admits_only_the_allowed_actors(records, rule):
    outcomes = {actor: get_outcome(try_request(records, rule, actor)) for actor in EVERYONE}

    assert outcomes == {actor: rule.get_expected_outcome(actor) for actor in EVERYONE}


@pytest.mark.parametrize("rule", SOCKET_RULES, ids=str)
def test_socket_event_admits_only_the_allowed_actors(records, rule):
    payload = records.fill_placeholders(rule.body)

    outcomes = {
        actor: get_event_outcome(try_event(records, rule.request, actor, payload))
        for actor in SIGNED_IN
    }

    assert outcomes == {
        actor: "success" if actor in rule.allowed else "not_found" for actor in SIGNED_IN
    }


def test_socket_refuses_a_handshake_without_a_token():
    assert not open_socket(None).is_connected()


@pytest.mark.parametrize("rule", SOCKET_RULES, ids=str)
def test_socket_event_is_refused_once_the_session_has_ended(records, rule):
    with roll_back_changes():
        socket = open_socket({"token": records.clients[OWNER].token})
        run_and_commit(lambda: db.session.execute(delete(UserSession)))

        emit_event(socket, rule.request, records.fill_placeholders(rule.body))

    assert not socket.is_connected()


def test_message_reaches_only_the_participants(records):
    rule = SOCKET_RULES[0]
    with roll_back_changes():
        sockets = {
            actor: open_socket({"token": records.clients[actor].token}) for actor in SIGNED_IN
        }

        emit_event(sockets[OWNER], rule.request, records.fill_placeholders(rule.body))

    recipients = [
        actor for actor, socket in sockets.items() if bodies.TEXT in str(socket.get_received())
    ]
    assert recipients == [OWNER, PROVIDER]


@pytest.mark.parametrize(
    ("actor", "request_line", "body"),
    [
        (OWNER, "POST /bookings", bodies.VISIT | {"petId": "{other_pet}"}),
        (OWNER, "POST /bookings", bodies.VISIT | OTHER_STAFF_MEMBER),
        (OWNER, "POST /bookings", bodies.TRANSPORT | {"pickupAddressId": "{other_address}"}),
        (OWNER, "POST /bookings", bodies.TRANSPORT | {"dropoffAddressId": "{other_address}"}),
        (
            OWNER,
            "POST /bookings/{pending_booking}/reschedule",
            bodies.NEW_START | OTHER_STAFF_MEMBER,
        ),
        (OWNER, "POST /orders", bodies.ORDER | {"addressId": "{other_address}"}),
        (OWNER, "POST /orders", bodies.ORDER | OTHER_CART),
        (OWNER, "PUT /pets/{pet}", bodies.PET | OTHER_PHOTO),
        (OWNER, "PUT /pets/{unbooked_pet}/vaccinations/{vaccination}", bodies.VACCINATION),
        (OWNER, "POST /reels/{reel}/comments", {"body": "Lovely", "parentId": "{other_comment}"}),
        (PROVIDER, "PATCH /business/listing", OTHER_PHOTO),
        (PROVIDER, "POST /business/products", bodies.PRODUCT | OTHER_PHOTO),
        (PROVIDER, "POST /conversations", {"ownerId": "{other_owner}"}),
    ],
)
def test_reference_to_an_unrelated_record_is_refused(records, actor, request_line, body):
    response = try_request(records, Rule(request_line, [], body), actor)

    assert response.status_code in (404, 409, 422)


def test_message_cannot_carry_another_users_media(records):
    payload = records.fill_placeholders(SOCKET_RULES[0].body | {"mediaId": "{other_photo}"})

    acknowledgement = try_event(records, "message.send", OWNER, payload)

    assert acknowledgement["error"]["fields"] == {"mediaId": {"code": "invalid_media"}}


@pytest.mark.parametrize("role", ["courier", "moderator"])
def test_new_user_cannot_choose_an_invited_role(records, role):
    response = try_request(records, Rule("PATCH /me", [], {"role": role}), NEW_USER)

    assert response.json["fields"] == {"role": {"code": "invalid"}}


@pytest.mark.parametrize(
    ("actor", "path"),
    [
        (OWNER, "/bookings/{unpaid_booking}"),
        (PROVIDER, "/bookings/{pending_booking}"),
        (OWNER, "/orders/{placed_order}"),
        (PROVIDER, "/orders/{placed_order}"),
    ],
    ids=str,
)
@pytest.mark.parametrize("action", ["pay", "fail_payment", "cancel_by_platform", "deliver"])
def test_party_cannot_perform_a_system_action(records, actor, path, action):
    rule = Rule(f"POST {path}/actions", [], bodies.build_action(action))

    assert try_request(records, rule, actor).json["code"] == "action_not_allowed"
