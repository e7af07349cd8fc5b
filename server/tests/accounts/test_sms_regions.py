import re
from unittest.mock import Mock

import pytest

from dev import factories
from rifqa.accounts.codes import send_restricted_code
from rifqa.core.clock import get_now
from tests.support.api import ApiClient, get_error, run_job

MARKET_PHONE = "+966500000001"
EMIRATI_PHONE = "+971501234567"
OTHER_EMIRATI_PHONE = "+971501234568"


@pytest.fixture(autouse=True)
def inline_worker(monkeypatch):
    monkeypatch.setattr(
        send_restricted_code, "delay", lambda *args: run_job(send_restricted_code, *args)
    )


def request_code(phone):
    return ApiClient().post("/auth/request-code", {"identifier": phone})


def test_new_number_in_the_market_gets_a_code(outbox):
    response = request_code(MARKET_PHONE)

    assert (response.json["isRegionRestricted"], len(outbox.list_entries())) == (False, 1)


def test_new_number_in_another_region_gets_no_sms(outbox):
    response = request_code(EMIRATI_PHONE)

    assert (response.json["isRegionRestricted"], outbox.list_entries()) == (True, [])


@pytest.mark.parametrize(
    ("region", "phone", "expected_count"),
    [
        ("AE", EMIRATI_PHONE, 1),
        ("AE", MARKET_PHONE, 1),
        pytest.param("US", "+18762101234", 0, id="Jamaica shares the calling code"),
    ],
)
def test_setting_adds_a_region(config, monkeypatch, outbox, region, phone, expected_count):
    monkeypatch.setattr(config, "sms_allowed_regions", [region])

    assert request_code(phone).status_code == 200
    assert len(outbox.list_entries()) == expected_count


def test_existing_account_in_another_region_signs_in(outbox):
    user = factories.create_user(phone=EMIRATI_PHONE)
    request_code(EMIRATI_PHONE)
    code = re.search(r"\d{6}", outbox.list_entries(EMIRATI_PHONE)[0]["body"])[0]

    response = ApiClient().post("/auth/verify", {"identifier": EMIRATI_PHONE, "code": code})

    assert response.json["user"]["id"] == str(user.id)


def test_suspended_account_in_another_region_gets_no_sms(outbox):
    factories.create_user(phone=EMIRATI_PHONE, suspended_at=get_now())

    request_code(EMIRATI_PHONE)

    assert outbox.list_entries() == []


def test_response_does_not_reveal_an_account():
    factories.create_user(phone=EMIRATI_PHONE)

    existing, unknown = request_code(EMIRATI_PHONE), request_code(OTHER_EMIRATI_PHONE)

    assert existing.json == unknown.json | {"identifier": EMIRATI_PHONE}


@pytest.mark.parametrize("phone", [EMIRATI_PHONE, OTHER_EMIRATI_PHONE])
def test_gateway_failure_does_not_reveal_an_account(adapters, monkeypatch, phone):
    factories.create_user(phone=EMIRATI_PHONE)
    monkeypatch.setattr(adapters.sms_sender, "send", Mock(side_effect=ConnectionRefusedError))

    assert request_code(phone).status_code == 200
    assert get_error(request_code(phone)) == (429, "resend_too_soon")


def test_repeated_task_sends_one_sms(outbox):
    factories.create_user(phone=EMIRATI_PHONE)
    request_code(EMIRATI_PHONE)

    run_job(send_restricted_code, EMIRATI_PHONE, "en")

    assert len(outbox.list_entries()) == 1
