"""Index the cancelled bookings and orders."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_index(
        "ix_bookings_owner_id_cancelled",
        "bookings",
        ["owner_id", "start_at", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('cancelled', 'declined')"),
    )
    op.create_index(
        "ix_orders_owner_id_cancelled",
        "orders",
        ["owner_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('cancelled')"),
    )
    op.create_index(
        "ix_orders_provider_id_cancelled",
        "orders",
        ["provider_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('cancelled')"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_orders_provider_id_cancelled",
        table_name="orders",
        postgresql_where=sa.text("status IN ('cancelled')"),
    )
    op.drop_index(
        "ix_orders_owner_id_cancelled",
        table_name="orders",
        postgresql_where=sa.text("status IN ('cancelled')"),
    )
    op.drop_index(
        "ix_bookings_owner_id_cancelled",
        table_name="bookings",
        postgresql_where=sa.text("status IN ('cancelled', 'declined')"),
    )
