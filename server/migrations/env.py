from alembic import context
from sqlalchemy.dialects.postgresql.base import ischema_names

from rifqa.core.database import db
from rifqa.core.geography import Cube

# Lets Alembic reflect the column when it compares the schema with the models.
ischema_names["cube"] = Cube


def render_item(item_type, item, autogenerate_context):
    if item_type == "type" and isinstance(item, Cube):
        autogenerate_context.imports.add("from rifqa.core.geography import Cube")
        return "Cube()"
    return False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
