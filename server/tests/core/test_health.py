import pytest
from sqlalchemy.exc import OperationalError, TimeoutError

from rifqa.core.database import db
from tests.support.api import get_error
from tests.support.database import record_queries


def test_liveness_runs_no_query(anonymous_client):
    with record_queries() as statements:
        response = anonymous_client.get("/health/live")

    assert (response.status_code, statements) == (200, [])


def test_instance_with_all_services_is_ready(anonymous_client):
    assert anonymous_client.get("/health/ready").json == {"status": "ok", "unavailable": []}


@pytest.mark.parametrize("error", [OperationalError(None, None, OSError()), TimeoutError()])
def test_instance_without_a_database_connection_is_not_ready(anonymous_client, monkeypatch, error):
    def raise_error():
        raise error

    monkeypatch.setattr(db.engine.pool, "connect", raise_error)

    assert get_error(anonymous_client.get("/health/ready")) == (503, "service_unavailable")


def test_unresponsive_redis_degrades_readiness(
    anonymous_client, config, monkeypatch, unresponsive_port
):
    monkeypatch.setattr(config, "redis_url", f"redis://127.0.0.1:{unresponsive_port}")
    monkeypatch.setattr(config, "redis_timeout_seconds", 0.1)

    response = anonymous_client.get("/health/ready")

    assert response.status_code == 200
    assert response.json == {"status": "degraded", "unavailable": ["redis"]}


def test_missing_media_directory_degrades_readiness(
    anonymous_client, config, monkeypatch, tmp_path
):
    monkeypatch.setattr(config, "media_directory", tmp_path / "unmounted")

    assert anonymous_client.get("/health/ready").json["unavailable"] == ["media"]
