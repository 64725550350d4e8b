"""The PostgreSQL backends of one test database."""

import psycopg

OWN_BACKENDS = """
    FROM pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend'
        AND pid <> pg_backend_pid()
"""


def count_blocked_backends(database_url):
    with psycopg.connect(database_url) as connection:
        query = f"SELECT {OWN_BACKENDS} AND wait_event_type = 'Lock'"
        return connection.execute(query).rowcount


def terminate_other_backends(connection):
    """Drop every connection to the database of `connection`, except `connection` itself."""
    connection.execute(f"SELECT pg_terminate_backend(pid, 60000) {OWN_BACKENDS}")
