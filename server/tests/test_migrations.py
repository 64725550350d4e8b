from uuid import uuid4

import psycopg
import pytest
from alembic import command

from cashvane.migrate import create_alembic_config
from cashvane.settings import DatabaseSettings
from dev.databases import drop_database, prepare_database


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
