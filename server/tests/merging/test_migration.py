import psycopg
from alembic import command
from psycopg.rows import dict_row

from cashvane.migrate import create_alembic_config
from cashvane.settings import DatabaseSettings

INSERT_ACCOUNT = """
    WITH owner AS (
        INSERT INTO users VALUES (gen_random_uuid(), 'owner@example.com', now(), 0) RETURNING id
    )
    INSERT INTO accounts (
        id, user_id, name, type, currency, current_balance, is_closed, is_unavailable, is_relinked,
        data_end_date, import_options
    )
    SELECT gen_random_uuid(), id, 'Main', 'checking', 'USD', 1000, false, false, false,
        '2026-04-30', '{"periods": [["2026-01-01", "2026-04-30"]]}'
    FROM owner
    RETURNING *
"""


def test_account_stored_before_merging_existed_is_unchanged(empty_database_url):
    config = create_alembic_config(DatabaseSettings(database_url=empty_database_url))
    command.upgrade(config, "0001")
    with psycopg.connect(empty_database_url, autocommit=True, row_factory=dict_row) as connection:
        account = connection.execute(INSERT_ACCOUNT).fetchone()

        command.upgrade(config, "0002")

        assert connection.execute("SELECT * FROM accounts").fetchone() == account | {
            "imported_row_count": None,
            "has_older_statements": False,
            "merged_gap_end_date": None,
            "merged_account_name": None,
        }
