"""`Account.transaction_count`, which triggers keep equal to the number of rows."""

import psycopg
import pytest
from alembic import command
from psycopg.rows import dict_row

from cashvane.migrate import create_alembic_config
from cashvane.settings import DatabaseSettings

INSERT_RELEASED_ROWS = """
    INSERT INTO users VALUES (gen_random_uuid(), 'owner@example.com', now(), 0);
    INSERT INTO accounts (
        id, user_id, name, type, currency, current_balance, is_closed, is_unavailable, is_relinked,
        import_options
    )
    SELECT gen_random_uuid(), id, name, 'checking', 'USD', 1000, false, false, false, '{}'
    FROM users, unnest(ARRAY['Main', 'Spare']) AS name;
    INSERT INTO transactions (
        id, user_id, account_id, updated_at, provider_txn_ref, posted_date, amount, description,
        pending, search_text, merchant_name, is_recognized_merchant, review_state, is_transfer,
        is_one_time, is_correction, note
    )
    SELECT gen_random_uuid(), user_id, id, now(), 't' || index, '2026-06-10', -10, 'ACME',
        index = 1, 'acme', 'Acme', false, 'reviewed', false, false, false, 'kept'
    FROM accounts, generate_series(1, 3) AS index WHERE name = 'Main'
"""
SELECT_TRANSACTIONS = "SELECT * FROM transactions ORDER BY id"
SELECT_ACCOUNTS = "SELECT * FROM accounts ORDER BY name"


def test_rows_stored_before_the_migration_are_unchanged_and_counted(empty_database_url):
    config = create_alembic_config(DatabaseSettings(database_url=empty_database_url))
    command.upgrade(config, "0002")
    with psycopg.connect(empty_database_url, autocommit=True, row_factory=dict_row) as connection:
        connection.execute(INSERT_RELEASED_ROWS)
        transactions = connection.execute(SELECT_TRANSACTIONS).fetchall()
        main, spare = connection.execute(SELECT_ACCOUNTS).fetchall()

        command.upgrade(config, "0003")

        assert connection.execute(SELECT_TRANSACTIONS).fetchall() == [
            row | {"was_pending": False} for row in transactions
        ]
        assert connection.execute(SELECT_ACCOUNTS).fetchall() == [
            main | {"transaction_count": 3},
            spare | {"transaction_count": 0},
        ]


@pytest.mark.parametrize(
    ("statement", "expected_counts"),
    [
        ("UPDATE transactions SET note = 'edited'", [3, 0]),
        ("DELETE FROM transactions WHERE amount < -1", [1, 0]),
        (
            "UPDATE transactions SET account_id = (SELECT id FROM accounts WHERE name = 'Spare') "
            "WHERE amount < -1",
            [1, 2],
        ),
    ],
    ids=["edit", "delete", "move"],
)
def test_count_follows_a_bulk_write(owner, runtime, statement, expected_counts):
    for amount in ("-1", "-2", "-3"):
        owner.add_transaction(amount=amount)
    owner.add_account(name="Spare")

    with runtime.engine.begin() as connection:
        connection.exec_driver_sql(statement)

    accounts = owner.get_json("/accounts")["imported_accounts"]
    assert [account["transaction_count"] for account in accounts] == expected_counts
