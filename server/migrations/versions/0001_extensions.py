"""Create the extensions. All three are trusted, so the database owner can create them."""

from alembic import op

revision = "0001"
down_revision = None

EXTENSIONS = ("btree_gist", "cube", "pg_trgm")


def upgrade() -> None:
    for extension in EXTENSIONS:
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")


def downgrade() -> None:
    for extension in EXTENSIONS:
        op.execute(f"DROP EXTENSION {extension}")
