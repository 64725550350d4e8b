from uuid import uuid4

import psycopg
import pytest
from alembic import command
from psycopg.rows import dict_row

from cashvane.migrate import create_alembic_config
from cashvane.settings import DatabaseSettings
from dev.databases import drop_database, prepare_database
from tests.fixtures.released_rows import INSERT_RELEASED_ROWS


@pytest.fixture
def new_database_url():
    name = f"cashvane_test_{uuid4().hex}"
    yield prepare_database(name)
    drop_database(name)


def test_migrations_match_the_models(database_url):
    config = create_alembic_config(DatabaseSettings(database_url=database_url))
    messages = []
    config.print_stdout = messages.append
    command.check(config)
    assert messages == ["No new upgrade operations detected."]


def test_downgrade_removes_every_table(new_database_url):
    config = create_alembic_config(DatabaseSettings(database_url=new_database_url))
    command.downgrade(config, "base")
    with psycopg.connect(new_database_url) as connection:
        rows = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        assert rows.fetchall() == [("alembic_version",)]


@pytest.mark.parametrize(
    ("table_name", "added_values"),
    [
        ("transactions", {"was_pending": False}),
        (
            "accounts",
            {
                "imported_row_count": None,
                "has_older_statements": False,
                "merged_gap_end_date": None,
                "merged_account_name": None,
            },
        ),
    ],
)
def test_rows_of_the_first_release_keep_their_values(empty_database_url, table_name, added_values):
    config = create_alembic_config(DatabaseSettings(database_url=empty_database_url))
    command.upgrade(config, "0001")
    query = f"SELECT * FROM {table_name} ORDER BY id"
    with psycopg.connect(empty_database_url, autocommit=True, row_factory=dict_row) as connection:
        connection.execute(INSERT_RELEASED_ROWS)
        rows = connection.execute(query).fetchall()

        command.upgrade(config, "head")

        assert connection.execute(query).fetchall() == [row | added_values for row in rows] != []
