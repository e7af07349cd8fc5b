from contextlib import contextmanager

from sqlalchemy import event, func, select, text

from rifqa.core.database import db


def delete_all_rows():
    """Empty every table in one statement, so that foreign keys are checked only at its end."""
    db.session.remove()
    deletions = ", ".join(
        f'deleted_{name} AS (DELETE FROM "{name}")' for name in db.metadata.tables
    )
    db.session.execute(text(f"WITH {deletions} SELECT 1"))
    db.session.commit()


def count_rows(model, *conditions):
    return db.session.scalar(select(func.count()).select_from(model).where(*conditions))


def reload_row(model, row_id):
    return db.session.get(model, row_id, populate_existing=True)


@contextmanager
def record_queries():
    """Yield a list that collects the SQL statements executed inside the block."""
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
