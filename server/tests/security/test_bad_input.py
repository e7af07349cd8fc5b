"""Each valid request of the access table, with bad values from its OpenAPI schema."""

import base64
import json
from random import Random
from urllib.parse import urlencode

import jwt
import pytest

from rifqa.core.pagination import encode_cursor
from tests.security.access_table import HTTP_RULES, SOCKET_RULES
from tests.security.actors import OWNER
from tests.security.mutations import (
    HUGE_INTEGER,
    TEXTS,
    WRONG_TYPES,
    iterate_fields,
    list_mutations,
    replace_value,
)
from tests.security.openapi import SCHEMAS, find_body_schema, list_query_parameters
from tests.security.rules import Rule
from tests.security.transport import (
    open_socket,
    roll_back_changes,
    send_request,
    try_event,
    try_request,
)

COMBINATION_COUNT = 5
# The last rule of an operation has its fullest request.
DISTINCT_RULES = list({rule.operation: rule for rule in HTTP_RULES}.values())
BODY_RULES = [rule for rule in DISTINCT_RULES if find_body_schema(rule.operation)]
QUERY_RULES = [rule for rule in DISTINCT_RULES if list_query_parameters(rule.operation)]
EVENT_SCHEMAS = {
    "message.send": "MessageRequest",
    "message.delivered": "DeliveryRequest",
    "message.read": "ReadRequest",
    "typing": "Typing",
}


def build_query_schema(rule):
    parameters = list_query_parameters(rule.operation)
    return {"properties": {parameter["name"]: parameter["schema"] for parameter in parameters}}


def list_server_errors(send, document, mutations, seed):
    """Apply each mutation alone, then seeded combinations of those that the server accepted.

    `send(document)` returns an HTTP status.
    """
    failures, accepted = [], []

    def try_mutations(*selection):
        mutated = document
        for path, value in selection:
            mutated = replace_value(mutated, path, value)
        status = send(mutated)
        if status >= 500:
            failures.append(ascii(selection)[:200])
        return status

    for mutation in mutations:
        if try_mutations(mutation) < 300:
            accepted.append(mutation)
    random = Random(seed)
    for _ in range(COMBINATION_COUNT):
        try_mutations(*random.sample(accepted, min(len(accepted), 4)))
    return failures


@pytest.mark.parametrize("rule", BODY_RULES, ids=str)
def test_bad_body_causes_no_server_error(records, rule):
    def send_body(body):
        return try_request(records, rule, rule.allowed[0], json=body).status_code

    body = records.fill_placeholders(rule.body)
    mutations = list_mutations(find_body_schema(rule.operation), rule.request)

    assert list_server_errors(send_body, body, mutations, rule.request) == []


@pytest.mark.parametrize("rule", QUERY_RULES, ids=str)
def test_bad_query_causes_no_server_error(records, rule):
    def send_query(query):
        query_string = urlencode(query, errors="surrogatepass")
        return try_request(records, rule, rule.allowed[0], query=query_string).status_code

    query = records.fill_placeholders(rule.query)
    mutations = list_mutations(build_query_schema(rule), rule.request)

    assert list_server_errors(send_query, query, mutations, rule.request) == []


@pytest.mark.parametrize("rule", SOCKET_RULES, ids=str)
def test_bad_socket_payload_causes_no_server_error(records, rule):
    def send_payload(payload):
        error = try_event(records, rule.request, OWNER, payload).get("error")
        return 200 if not error else 503 if error["code"] == "service_unavailable" else 400

    payload = records.fill_placeholders(rule.body)
    mutations = [
        (path, value)
        for path, value in list_mutations(SCHEMAS[EVENT_SCHEMAS[rule.request]], rule.request)
        # Engine.IO's decoder drops a packet with an integer of over 100 digits.
        if value != HUGE_INTEGER
    ]
    mutations += [((), value) for value in [None, *WRONG_TYPES]]
    mutations += [((name,), b"\xff" * 16) for name in payload]

    assert list_server_errors(send_payload, payload, mutations, rule.request) == []


@pytest.mark.parametrize("limit", ["minimum", "maximum"])
def test_records_edited_to_their_limits_remain_readable(records, limit):
    def edit_to_limits(rule):
        body = records.fill_placeholders(rule.body)
        for path, schema in iterate_fields(find_body_schema(rule.operation)):
            if limit in schema and "hours" not in path:
                body = replace_value(body, path, schema[limit])
        return send_request(records, rule, rule.allowed[0], json=body)

    with roll_back_changes():
        edit_statuses = {
            edit_to_limits(rule).status_code
            for rule in BODY_RULES
            if rule.request.startswith(("PUT /business", "PATCH /business", "PUT /pets"))
        }
        unreadable_rules = [
            rule.request
            for rule in HTTP_RULES
            if rule.request.startswith("GET")
            and send_request(records, rule, rule.allowed[0]).status_code != 200
        ]

    assert (edit_statuses, unreadable_rules) == ({200}, [])


def test_bad_handshake_is_refused_without_an_exception(caplog):
    handshakes = [*WRONG_TYPES, *({"token": value} for value in WRONG_TYPES + TEXTS)]

    assert not any(open_socket(handshake).is_connected() for handshake in handshakes)
    assert [record.message for record in caplog.records if record.exc_info] == []


def test_fraction_is_refused_where_an_integer_is_expected(records):
    def is_fraction_refused(rule, path, schema):
        body = replace_value(
            records.fill_placeholders(rule.body), path, schema.get("minimum", 0) + 0.5
        )
        response = try_request(records, rule, rule.allowed[0], json=body)
        field_errors = (response.get_json(silent=True) or {}).get("fields", {})
        return field_errors.get(".".join(map(str, path))) == {"code": "invalid"}

    truncated_fields = [
        (rule.request, path)
        for rule in BODY_RULES
        for path, schema in iterate_fields(find_body_schema(rule.operation))
        if "integer" in schema.get("type", []) and not is_fraction_refused(rule, path, schema)
    ]

    assert truncated_fields == []


@pytest.mark.parametrize(
    "rule",
    [rule for rule in QUERY_RULES if "cursor" in build_query_schema(rule)["properties"]],
    ids=str,
)
def test_forged_cursor_is_refused(records, rule):
    values = ["2027-01-10T09:00:00Z", records.values["owner"]]
    unsigned_cursor = base64.urlsafe_b64encode(json.dumps(values).encode()).decode()
    query = records.fill_placeholders(rule.query)

    field_errors = [
        try_request(records, rule, rule.allowed[0], query=query | {"cursor": cursor}).json["fields"]
        for cursor in (unsigned_cursor, encode_cursor(values, "another list"))
    ]

    assert field_errors == [{"cursor": {"code": "invalid"}}] * 2


def test_forged_token_is_refused(records):
    claims = jwt.decode(records.clients[OWNER].token, options={"verify_signature": False})
    headers = [
        f"Bearer {jwt.encode(claims, None, 'none')}",
        f"Bearer {jwt.encode(claims, 'another-secret-key-0123456789-0123456789')}",
        "Bearer",
        "Bearer a=b",
        "Bearer \xff.\xff.\xff",
        f"Bearer {base64.urlsafe_b64encode(b'[' * 3000).decode()}.e30.e30",
        "Basic \xff",
    ]

    responses = [
        try_request(records, Rule("GET /me", []), OWNER, headers={"Authorization": header})
        for header in headers
    ]

    assert [response.status_code for response in responses] == [401] * len(headers)


@pytest.mark.parametrize("name", ["source", "..", "%2e%2e%2fsource", "%00", "%ed%a0%80"])
def test_signature_opens_no_other_file(records, name):
    query = {"expires": "{expires}", "signature": "{signature}"}

    response = try_request(records, Rule(f"GET /media/{{photo}}/{name}", [], query=query), OWNER)

    assert response.status_code == 404
