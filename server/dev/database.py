import psycopg
from psycopg import sql
from sqlalchemy import make_url


def create_database(database_url: str, replace: bool = False) -> None:
    """Create the database unless it exists. `replace` drops an existing one first."""
    url = make_url(database_url)
    name = sql.Identifier(url.database or "")
    server_url = url.set(drivername="postgresql", database="postgres")
    with psycopg.connect(
        server_url.render_as_string(hide_password=False), autocommit=True
    ) as connection:
        if replace:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        if not connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = %s", [url.database]
        ).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(name))
