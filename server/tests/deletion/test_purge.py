from datetime import timedelta

import pytest
from sqlalchemy import select, text

from rifqa.accounts.models import User
from rifqa.bookings.models import Booking
from rifqa.core.config import get_config
from rifqa.core.database import db
from rifqa.deletion.tasks import purge_deleted_accounts
from rifqa.media.files import get_directory
from rifqa.media.models import Media
from rifqa.orders.models import Order
from rifqa.trips.models import Trip
from tests.support.api import run_job
from tests.support.database import reload_row

ROLES = ["owner", "provider", "courier"]


def delete_and_purge(participant, clock):
    participant.send("DELETE", "/me")
    clock.shift(get_config().account_purge_delay)
    run_job(purge_deleted_accounts)
    assert reload_row(User, participant.client.user.id).purged_at


def find_columns_containing(values):
    """Scan every column of every table, whatever its type."""
    return {
        f"{table.name}.{column}"
        for table in db.metadata.tables.values()
        for row in db.session.scalars(text(f'SELECT to_jsonb(t) FROM "{table.name}" t'))
        for column, content in row.items()
        if any(value.lower() in str(content).lower() for value in values)
    }


def list_media_directories(user):
    media_ids = db.session.scalars(select(Media.id).where(Media.owner_id == user.id))
    return [get_directory(media_id) for media_id in media_ids]


def list_amounts():
    """Return every amount of money in the database, by table, column and row."""
    return {
        (table.name, column.name, row_id): amount
        for table in db.metadata.tables.values()
        for column in table.columns
        if column.name.endswith("_minor") and table.name != "providers"
        for row_id, amount in db.session.execute(select(table.c.id, column))
    }


@pytest.mark.parametrize("role", ROLES)
def test_no_column_holds_personal_data_after_the_purge(participants, clock, role):
    participant = participants[role]
    assert "withdrawals.iban" in find_columns_containing(participant.personal_values)

    delete_and_purge(participant, clock)

    assert find_columns_containing(participant.personal_values) == set()


def test_purge_deletes_only_the_users_files(participants, clock):
    own_directories = list_media_directories(participants["owner"].client.user)
    other_directories = list_media_directories(participants["provider"].client.user)

    delete_and_purge(participants["owner"], clock)

    assert [directory.exists() for directory in own_directories] == [False] * 4
    assert [directory.exists() for directory in other_directories] == [True] * 4


@pytest.mark.parametrize(
    ("role", "other_role"), [("owner", "provider"), ("provider", "owner"), ("courier", "owner")]
)
def test_other_sides_purchases_still_open(participants, clock, role, other_role):
    delete_and_purge(participants[role], clock)

    statuses = [
        participants[other_role].client.get(f"/{model.__tablename__}/{row_id}").status_code
        for model in (Booking, Order, Trip)
        for row_id in db.session.scalars(select(model.id)).all()
    ]

    assert statuses == [200] * 6


@pytest.mark.parametrize(("role", "other_role"), [("owner", "provider"), ("provider", "owner")])
def test_other_sides_chat_keeps_their_own_messages(participants, clock, role, other_role):
    other = participants[other_role]
    delete_and_purge(participants[role], clock)

    (conversation,) = other.send("GET", "/conversations")["items"]
    other.send("GET", f"/conversations/{conversation['id']}")
    messages = other.send("GET", f"/conversations/{conversation['id']}/messages")["items"]

    assert [message["body"] for message in messages if message["body"]] == [other.marker]


def test_purge_changes_no_amount(participants, clock):
    amounts = list_amounts()

    for participant in participants.values():
        delete_and_purge(participant, clock)

    assert list_amounts() == amounts


def test_purge_waits_for_the_delay(owner, owner_client, clock):
    owner_client.delete("/me")
    clock.shift(get_config().account_purge_delay - timedelta(seconds=1))

    run_job(purge_deleted_accounts)

    assert reload_row(User, owner.id).purged_at is None
