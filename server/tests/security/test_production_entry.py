import json
import os
import subprocess
import sys

import pytest

from dev.seed.logins import TEST_LOGINS
from dev.settings import build_dev_config
from tests.security.openapi import OPERATIONS, SERVER_DIRECTORY
from tests.security.rules import normalize_operation


@pytest.fixture(scope="module")
def production_app(config):
    """The output of production_probe.py with only the required variables set."""
    environment = {
        "PATH": os.environ["PATH"],
        "DATABASE_URL": config.database_url,
        "REDIS_URL": config.redis_url,
        "SECRET_KEY": "k" * 32,
        "PUBLIC_URL": "https://api.example.com",
        "MEDIA_DIRECTORY": str(config.media_directory),
        "SUPPORT_EMAIL": "support@example.com",
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_DEFAULT_SENDER": "no-reply@example.com",
    }
    command = [sys.executable, "-m", "tests.security.production_probe"]
    return json.loads(subprocess.check_output(command, cwd=SERVER_DIRECTORY, env=environment))


def test_routes_are_exactly_the_documented_operations(production_app):
    assert set(map(normalize_operation, production_app["routes"])) == set(OPERATIONS)


def test_no_route_is_a_dev_control(production_app):
    assert [route for route in production_app["routes"] if " /dev" in route] == []


def test_no_development_package_is_loaded(production_app):
    development_packages = {"dev", "benchmarks", "aiosmtpd", "flask_cors", "time_machine"}

    assert development_packages & set(production_app["packages"]) == set()


def test_unconfigured_service_has_no_stand_in(production_app):
    assert production_app["adapters"] == {
        "media_storage": "DiskMediaStorage",
        "payment_processor": None,
        "sms_sender": None,
        "push_service": None,
    }


def test_debug_mode_is_off(production_app):
    assert production_app["isDebug"] is False


def test_production_source_holds_no_test_login_or_development_key():
    source = "".join(
        path.read_text()
        for directory in ("rifqa", "migrations")
        for path in (SERVER_DIRECTORY / directory).rglob("*.py")
    )
    values = [build_dev_config().secret_key, *(login["identifier"] for login in TEST_LOGINS)]

    assert [value for value in values if value in source] == []
