import pytest

from rifqa.core.config import Config
from rifqa.core.environment import load_production_config

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql:///rifqa",
    "REDIS_URL": "redis://127.0.0.1",
    "SECRET_KEY": "k" * 32,
    "PUBLIC_URL": "https://api.example.com",
    "MEDIA_DIRECTORY": ".",
    "SUPPORT_EMAIL": "support@example.com",
    "MAIL_SERVER": "smtp.example.com",
    "MAIL_DEFAULT_SENDER": "no-reply@example.com",
}


@pytest.fixture(autouse=True)
def required_variables(monkeypatch):
    for name in Config.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def list_reported_problems():
    with pytest.raises(SystemExit) as exit_info:
        load_production_config()
    return [line.strip() for line in str(exit_info.value).splitlines()[1:]]


def test_required_variables_are_sufficient():
    assert load_production_config().public_url == "https://api.example.com"


def test_every_missing_variable_is_named(monkeypatch):
    for name in REQUIRED_VARIABLES:
        monkeypatch.delenv(name)

    assert list_reported_problems() == [f"{name}: not set" for name in REQUIRED_VARIABLES]


def test_empty_variable_counts_as_missing(monkeypatch):
    monkeypatch.setenv("MAIL_SERVER", "")

    assert list_reported_problems() == ["MAIL_SERVER: not set"]


def test_processor_url_requires_its_key(monkeypatch):
    monkeypatch.setenv("PAYMENT_PROCESSOR_URL", "https://pay.example.com")

    assert list_reported_problems() == [
        "PAYMENT_PROCESSOR_KEY: not set, but PAYMENT_PROCESSOR_URL is"
    ]


def test_unknown_sms_region_is_reported(monkeypatch):
    monkeypatch.setenv("SMS_ALLOWED_REGIONS", '["AE", "UAE"]')

    assert list_reported_problems() == ["SMS_ALLOWED_REGIONS: not an array of ISO 3166 codes"]


@pytest.mark.parametrize(
    "name",
    [
        "SECRET_KEY",
        "CURRENCY",
        "PHONE_REGION",
        "TIME_ZONE",
        "REQUEST_RATE_LIMIT",
        "MEDIA_DIRECTORY",
        "SOCKET_ALLOWED_ORIGINS",
        "SMS_ALLOWED_REGIONS",
        "CODE_LIFETIME",
    ],
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, name):
    monkeypatch.setenv(name, "mistyped-value")

    (problem,) = list_reported_problems()

    assert problem.startswith(f"{name}: ")
    assert "mistyped-value" not in problem
