import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import inspect, text

from rifqa.core.database import db
from tests.security.records import create_records

# The newest migration of each release.
RELEASED_REVISIONS = ["0002"]


def list_columns():
    inspector = inspect(db.engine)
    return {
        table: [column["name"] for column in inspector.get_columns(table)]
        for table in inspector.get_table_names()
        if table != "alembic_version"
    }


def read_tables(columns_by_table):
    with db.engine.connect() as connection:
        return {
            table: sorted(
                connection.scalars(
                    text(f"SELECT row(t.{', t.'.join(columns)})::text FROM {table} t")
                )
            )
            for table, columns in columns_by_table.items()
        }


def test_migrated_schema_matches_the_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


@pytest.mark.parametrize("revision", RELEASED_REVISIONS)
def test_upgrade_keeps_every_value_of_a_released_schema(charges, outbox, revision):
    create_records(charges, outbox)
    db.session.remove()
    try:
        downgrade(revision=revision)
        released_columns = list_columns()
        expected_rows = read_tables(released_columns)
    finally:
        upgrade()

    assert expected_rows["bookings"]
    assert read_tables(released_columns) == expected_rows
