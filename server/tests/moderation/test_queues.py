from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import event

from dev import factories, moderation_factories, shop_factories
from rifqa.accounts.models import Role
from rifqa.core.database import db
from tests.support.database import record_queries
from tests.support.moderation import REASON, decide, list_ids

INDEX_NAMES = {
    "payments": "ix_payments_status_created_at_id",
    "refunds": "ix_payments_created_at_id",
    "disputes": "ix_disputes_status_created_at_id",
    "withdrawals": "ix_withdrawals_status_created_at_id",
    "trips/failed": "ix_trips_status_created_at_id",
    "trips/unassigned": "ix_trips_status_created_at_id",
    "listings": "ix_providers_created_at_id",
    "couriers": "ix_users_created_at_id",
    "audit": "ix_audit_entries_created_at_id",
}


def fill_queues(charges):
    pet, service = factories.create_pet(factories.create_user()), factories.create_service()
    moderation_factories.create_booking_in_review(charges, pet, service)
    moderation_factories.create_failed_refund(charges, pet, service)
    moderation_factories.create_dispute(charges, pet, service)
    moderation_factories.create_claimed_withdrawal(
        factories.create_user(Role.PROVIDER), factories.create_user(Role.MODERATOR), timedelta()
    )
    product = shop_factories.create_product(service.provider)
    for stage in ("failed", "unassigned"):
        shop_factories.create_order(product=product, stage=stage)


def count_queries(console, path, limit):
    with record_queries() as statements:
        items = console.get(f"/moderation/{path}", query={"limit": limit}).json["items"]
    assert len(items) == limit
    return len(statements)


def explain_page_query(console, path):
    """Return the plan of the paged query. Empty tables would otherwise be scanned and sorted."""
    queries = []

    def record_query(connection, cursor, statement, parameters, *_):
        queries.append((statement, parameters))

    event.listen(db.engine, "before_cursor_execute", record_query)
    console.get(f"/moderation/{path}")
    event.remove(db.engine, "before_cursor_execute", record_query)
    statement, parameters = next(query for query in queries if "ORDER BY" in query[0])
    with db.engine.begin() as connection:
        connection.exec_driver_sql("SET LOCAL enable_seqscan = off; SET LOCAL enable_sort = off")
        return "\n".join(connection.exec_driver_sql(f"EXPLAIN {statement}", parameters).scalars())


@pytest.mark.parametrize(("path", "index_name"), INDEX_NAMES.items())
def test_page_is_read_in_index_order(console, path, index_name):
    plan = explain_page_query(console, path)

    assert f"using {index_name} " in plan
    assert "Sort" not in plan


def test_counts_cover_every_queue(console, charges):
    fill_queues(charges)

    counts = console.get("/moderation/counts").json

    assert list(counts.values()) == [1] * 7


def test_query_counts_do_not_grow_with_the_page_size(console, charges):
    for _ in range(3):
        fill_queues(charges)
        decide(console, "accounts", factories.create_user().id, "suspend")

    for path in INDEX_NAMES:
        assert count_queries(console, path, 1) == count_queries(console, path, 3), path


def test_queue_lists_the_oldest_item_first(console, clock):
    expected_ids = []
    for _ in range(3):
        clock.shift(timedelta(minutes=1))
        user = factories.create_user(Role.PROVIDER)
        expected_ids.append(str(moderation_factories.create_withdrawal(user).id))

    assert list_ids(console, "withdrawals", limit=2) == expected_ids


def test_audit_entry_has_the_actor_time_and_reason(console, owner):
    decide(console, "accounts", owner.id, "suspend")

    (entry,) = console.get("/moderation/audit").json["items"]

    assert (entry["moderatorName"], entry["createdAt"], entry["reason"]) == (
        "Huda",
        "2027-01-10T09:00:00Z",
        REASON,
    )


def test_audit_log_is_filtered_by_the_affected_user(console, owner):
    for user in (owner, factories.create_user()):
        decide(console, "accounts", user.id, "suspend")

    entries = console.get("/moderation/audit", query={"userId": owner.id}).json["items"]

    assert [entry["user"]["id"] for entry in entries] == [str(owner.id)]


@pytest.mark.parametrize(
    ("resource", "action"),
    [
        ("payments", "confirm_payment"),
        ("disputes", "refund_dispute"),
        ("listings", "verify_listing"),
        ("accounts", "suspend"),
    ],
)
def test_action_on_an_unknown_id_is_not_found(console, resource, action):
    assert decide(console, resource, uuid4(), action).status_code == 404


def test_owner_is_forbidden_from_every_console_route(app, owner_client):
    statuses = {
        owner_client.send(method, rule.rule.replace("<uuid:id>", str(uuid4()))).status_code
        for rule in app.url_map.iter_rules()
        if rule.endpoint.startswith("moderation.")
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert statuses == {403}
