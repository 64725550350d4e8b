"""Creates, migrates and drops the databases that development and tests use.

DATABASE_URL only locates the server here: the database that it names is never written.
"""

import os

import psycopg
from psycopg import sql
from redis import Redis, RedisError
from sqlalchemy import make_url

from cashvane.migrate import upgrade_database
from cashvane.settings import DatabaseSettings

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://localhost/postgres")).set(
    drivername="postgresql"
)
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379")


def connect_to_server() -> psycopg.Connection[tuple[object, ...]]:
    url = SERVER_URL.render_as_string(hide_password=False)
    return psycopg.connect(url, autocommit=True, connect_timeout=5)


def find_unreachable_service() -> str | None:
    """Return a one-line message when PostgreSQL or Redis does not answer."""
    try:
        connect_to_server().close()
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        return f"Cannot use PostgreSQL at {SERVER_URL}; start it or set DATABASE_URL ({cause})."
    try:
        with Redis.from_url(REDIS_URL, socket_connect_timeout=5) as redis:
            redis.ping()
    except RedisError as error:
        return f"Cannot use Redis; start it or set REDIS_URL ({error})."
    return None


def create_database(name: str) -> str:
    """Create the database `name` unless it exists, and return its URL."""
    with connect_to_server() as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    return SERVER_URL.set(database=name).render_as_string(hide_password=False)


def prepare_database(name: str) -> str:
    """Create the database `name` unless it exists, migrate it and return its URL."""
    database_url = create_database(name)
    upgrade_database(DatabaseSettings(database_url=database_url))
    return database_url


def drop_database(name: str) -> None:
    with connect_to_server() as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))


def delete_redis_keys(key_prefix: str) -> None:
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"{key_prefix}*", count=1000):
            redis.delete(key)
