import re
from collections import Counter
from datetime import timedelta
from functools import partial

import pytest

from rifqa.accounts.codes import delete_expired_codes
from rifqa.accounts.models import OneTimeCode
from tests.support.api import ApiClient, get_error, run_concurrently, run_job
from tests.support.database import count_rows

PHONE = "+966500000001"
PHONE_SPELLINGS = [
    "٠٥٠٠٠٠٠٠٠١",
    "050 000 0001",
    "00966500000001",
    "\u202a+966 50-000-0001\u202c",
    "500000001",
]


@pytest.fixture
def request_code(anonymous_client, outbox):
    def send_request(identifier=PHONE):
        recipient = anonymous_client.post("/auth/request-code", {"identifier": identifier}).json[
            "identifier"
        ]
        return re.search(r"\d{6}", outbox.list_entries(recipient)[0]["body"]).group()

    return send_request


@pytest.fixture
def verify_code(anonymous_client):
    return lambda code, identifier=PHONE: anonymous_client.post(
        "/auth/verify", {"identifier": identifier, "code": code}
    )


def test_phone_spellings_share_one_account(request_code, verify_code):
    user_ids = {
        verify_code(request_code(phone), phone).json["user"]["id"] for phone in PHONE_SPELLINGS
    }

    assert len(user_ids) == 1


def test_phone_spellings_share_one_lockout(request_code, verify_code):
    code = request_code()
    for phone in PHONE_SPELLINGS:
        verify_code("wrong", phone)

    assert get_error(verify_code(code)) == (429, "locked_out")


def test_email_code_arrives_over_smtp_and_ignores_case(request_code, verify_code):
    code = request_code(" Noura@Example.com ")

    assert verify_code(code, "noura@example.com").status_code == 200


def test_code_in_arabic_digits_signs_in(request_code, verify_code):
    code = request_code().translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩"))

    assert verify_code(code).status_code == 200


def test_sign_in_stores_the_apps_language(owner, owner_client, request_code, anonymous_client):
    body = {"identifier": owner.email, "code": request_code(owner.email), "language": "ar"}

    anonymous_client.post("/auth/verify", body)

    assert owner_client.get("/me").json["language"] == "ar"


def test_code_is_single_use(request_code, verify_code):
    code = request_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (401, "invalid_code")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_after_ten_minutes(
    request_code, verify_code, clock, age_seconds, expected_status
):
    code = request_code()
    clock.shift(age_seconds)

    assert verify_code(code).status_code == expected_status


def test_new_code_replaces_the_previous_one(request_code, verify_code, clock, monkeypatch):
    codes = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(codes))
    previous_code = request_code()
    clock.shift(60)
    request_code()

    assert verify_code(previous_code).status_code == 401


def test_resend_within_a_minute_is_refused(request_code, anonymous_client, clock):
    request_code()
    clock.shift(59)

    response = anonymous_client.post("/auth/request-code", {"identifier": PHONE})

    assert get_error(response) == (429, "resend_too_soon")


def test_lockout_ends_after_fifteen_minutes(request_code, verify_code, clock):
    for _ in range(5):
        verify_code("wrong")
    clock.shift(timedelta(minutes=15))

    assert verify_code(request_code()).status_code == 200


def test_cleanup_deletes_an_expired_code(request_code, clock):
    request_code()
    clock.shift(timedelta(minutes=10))

    run_job(delete_expired_codes)

    assert count_rows(OneTimeCode) == 0


def test_cleanup_keeps_a_valid_code(request_code, verify_code, clock):
    code = request_code()
    clock.shift(599)

    run_job(delete_expired_codes)

    assert verify_code(code).status_code == 200


def test_cleanup_keeps_a_lockout(verify_code, clock):
    for _ in range(5):
        verify_code("wrong")
    clock.shift(timedelta(minutes=14))

    run_job(delete_expired_codes)

    assert get_error(verify_code("wrong")) == (429, "locked_out")


def test_concurrent_guesses_get_five_attempts(request_code, verify_code):
    request_code()

    responses = run_concurrently([partial(verify_code, "wrong")] * 40)

    assert Counter(response.status_code for response in responses) == {401: 5, 429: 35}


def test_lockout_keeps_existing_sessions(owner, owner_client, verify_code):
    for _ in range(6):
        verify_code("wrong", owner.email)

    assert owner_client.get("/me").status_code == 200


@pytest.mark.parametrize(
    ("identifier", "code"),
    [("12345", "invalid_phone"), ("noura@", "invalid_email"), (" ", "required")],
)
def test_invalid_identifier_names_the_field(anonymous_client, identifier, code):
    response = anonymous_client.post("/auth/request-code", {"identifier": identifier})

    assert (response.status_code, response.json["fields"]) == (422, {"identifier": {"code": code}})


def test_code_requests_are_limited_per_address(anonymous_client, config, monkeypatch):
    monkeypatch.setattr(config, "request_code_rate_limit", "2/minute")

    responses = [
        anonymous_client.post("/auth/request-code", {"identifier": f"user{index}@example.com"})
        for index in range(3)
    ]

    assert [response.status_code for response in responses] == [200, 200, 429]


def test_sign_out_revokes_only_that_device(owner, owner_client):
    other_device = ApiClient(owner)

    owner_client.post("/auth/sign-out")

    assert (owner_client.get("/me").status_code, other_device.get("/me").status_code) == (401, 200)


def test_session_expires_after_ninety_days(owner_client, clock):
    clock.shift(timedelta(days=90, seconds=1))

    assert get_error(owner_client.get("/me")) == (401, "invalid_token")


def test_token_in_use_also_expires(owner_client, clock):
    owner_client.get("/me")
    clock.shift(timedelta(days=90, seconds=1))

    assert get_error(owner_client.get("/me")) == (401, "invalid_token")


def test_malformed_token_is_unauthorized(anonymous_client):
    assert anonymous_client.get("/me", headers={"Authorization": "Bearer a.b"}).status_code == 401
