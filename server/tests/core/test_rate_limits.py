import pytest
from redis import ConnectionError

from rifqa.core.rate_limits import limiter


@pytest.fixture(autouse=True)
def one_request_per_minute(config, monkeypatch):
    monkeypatch.setattr(config, "request_rate_limit", "1/minute")


@pytest.fixture
def trusted_proxy(app, monkeypatch):
    monkeypatch.setattr(app.wsgi_app, "x_for", 1)


def list_statuses(client, *forwarded_addresses):
    return [
        client.get("/pets", headers={"X-Forwarded-For": address}).status_code
        for address in forwarded_addresses
    ]


def test_forwarded_address_is_ignored_without_a_trusted_proxy(owner_client):
    assert list_statuses(owner_client, "192.0.2.1", "192.0.2.2") == [200, 429]


def test_each_client_behind_a_trusted_proxy_has_its_own_limit(owner_client, trusted_proxy):
    assert list_statuses(owner_client, "192.0.2.1", "192.0.2.2", "192.0.2.1") == [200, 200, 429]


def test_address_that_the_client_prepends_is_ignored(owner_client, trusted_proxy):
    assert list_statuses(owner_client, "192.0.2.1", "192.0.2.9, 192.0.2.1") == [200, 429]


def test_addresses_of_one_ipv6_prefix_share_a_limit(owner_client, trusted_proxy):
    statuses = list_statuses(owner_client, "2001:db8::1", "2001:db8::2", "2001:db8:0:1::1")

    assert statuses == [200, 429, 200]


def test_ipv4_mapped_addresses_are_separate_clients(owner_client, trusted_proxy):
    assert list_statuses(owner_client, "::ffff:192.0.2.1", "::ffff:192.0.2.2") == [200, 200]


def test_probes_are_not_limited(anonymous_client):
    assert [anonymous_client.get("/health/live").status_code for _ in range(2)] == [200, 200]


def test_limit_is_enforced_while_redis_is_down(owner_client, monkeypatch):
    def raise_connection_error(*_args, **_options):
        raise ConnectionError

    monkeypatch.setattr(limiter.storage.get_connection(), "execute_command", raise_connection_error)
    # Restores the Redis storage after the test; the limiter retries it only as the clock advances.
    monkeypatch.setattr(limiter, "_storage_dead", False)

    assert list_statuses(owner_client, "192.0.2.1", "192.0.2.1") == [200, 429]
