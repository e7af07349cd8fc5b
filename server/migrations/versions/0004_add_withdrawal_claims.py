"""Add withdrawal claims, and index the queue of stalled refunds."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("withdrawals", sa.Column("claimant_id", sa.Uuid()))
    op.add_column("withdrawals", sa.Column("claimed_at", sa.DateTime(timezone=True)))
    op.create_foreign_key(
        op.f("fk_withdrawals_claimant_id"), "withdrawals", "users", ["claimant_id"], ["id"]
    )
    op.create_index(
        op.f("ix_payments_created_at_id"),
        "payments",
        ["created_at", "id"],
        postgresql_where=sa.text("refund_status = 'processing' AND refund_retry_at IS NULL"),
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_payments_created_at_id"), table_name="payments")
    op.drop_column("withdrawals", "claimed_at")
    op.drop_column("withdrawals", "claimant_id")
