"""`MonthlySum`, which triggers keep equal to an aggregate of the transactions."""

from collections import defaultdict
from datetime import date
from uuid import UUID

import pytest
from alembic import command
from sqlalchemy import create_engine, make_url, select, update

from cashvane.migrate import create_alembic_config
from cashvane.months import get_month
from cashvane.settings import DatabaseSettings
from cashvane.transactions.models import MonthlySum, Transaction
from tests.fixtures.released_rows import INSERT_RELEASED_ROWS

KEY_NAMES = [column.name for column in MonthlySum.__table__.primary_key]
SELECT_CHECKSUM = "SELECT sum(checksum) FROM monthly_sums"


def load_stored_sums(connection):
    return {
        tuple(row[name] for name in KEY_NAMES): (row["amount"], row["row_count"])
        for row in connection.execute(select(MonthlySum)).mappings()
    }


def calculate_sums(connection):
    amounts = defaultdict(list)
    for row in connection.execute(select(Transaction)).mappings():
        values = dict(row) | {
            "month": get_month(row["posted_date"]),
            "category_id": row["category_id"] or UUID(int=0),
            "is_inflow": row["amount"] > 0,
        }
        amounts[tuple(values[name] for name in KEY_NAMES)].append(row["amount"])
    return {key: (sum(values), len(values)) for key, values in amounts.items()}


@pytest.fixture
def connection(owner, runtime):
    """A connection to a database with two accounts and rows in two months."""
    accounts = [owner.add_account(name=name) for name in ("Main", "Spare")]
    for index, amount in enumerate(("-1", "-2", "-3", "-3", "0", "4", "5", "-6")):
        owner.add_transaction(
            amount=amount,
            posted_date=date(2026, 5, 31) if index % 3 else date(2026, 6, 1),
            account=accounts[index // 6],
            category_key="rent" if index % 2 else None,
        )
    with runtime.engine.begin() as connection:
        yield connection


def test_sums_follow_inserts(connection):
    assert load_stored_sums(connection) == calculate_sums(connection) != {}


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE transactions SET amount = amount * 2",
        "UPDATE transactions SET amount = -amount WHERE amount < -1",
        "UPDATE transactions SET posted_date = posted_date + 1",
        "UPDATE transactions SET pending = true WHERE amount < -1",
        "UPDATE transactions SET is_transfer = true WHERE amount = 0",
        "UPDATE transactions SET is_one_time = true WHERE amount > 0",
        "UPDATE transactions SET review_state = 'reviewed' WHERE amount < -1",
        "UPDATE transactions SET account_id = (SELECT id FROM accounts WHERE name = 'Spare')",
        "DELETE FROM transactions WHERE amount < -1",
        "DELETE FROM categories",
        "DELETE FROM accounts WHERE name = 'Main'",
        "DELETE FROM users",
    ],
)
def test_sums_follow_a_bulk_write(connection, statement):
    previous_sums = load_stored_sums(connection)

    connection.exec_driver_sql(statement)

    assert previous_sums != load_stored_sums(connection) == calculate_sums(connection)


@pytest.mark.parametrize(
    ("assignment", "is_change_expected"),
    [
        ("posted_date = '2026-05-30'", True),
        ("merchant_key = 'other'", True),
        ("note = 'edited'", False),
        ("category_id = NULL", False),
        ("review_state = 'reviewed'", False),
    ],
)
def test_checksum_ignores_only_the_category_review_state_and_note(
    connection, assignment, is_change_expected
):
    previous_checksum = connection.exec_driver_sql(SELECT_CHECKSUM).scalar()

    connection.exec_driver_sql(f"UPDATE transactions SET {assignment} WHERE amount = -2")

    checksum = connection.exec_driver_sql(SELECT_CHECKSUM).scalar()
    assert (checksum != previous_checksum) == is_change_expected


def test_rows_stored_before_the_migration_are_unchanged_and_summed(empty_database_url):
    config = create_alembic_config(DatabaseSettings(database_url=empty_database_url))
    command.upgrade(config, "0003")
    engine = create_engine(make_url(empty_database_url).set(drivername="postgresql+psycopg"))
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.exec_driver_sql(INSERT_RELEASED_ROWS)
        transactions = set(connection.exec_driver_sql("SELECT * FROM transactions"))

        command.upgrade(config, "0004")

        assert set(connection.exec_driver_sql("SELECT * FROM transactions")) == transactions
        sums = connection.exec_driver_sql("SELECT pending, amount, row_count FROM monthly_sums")
        assert set(sums) == {(False, -20, 2), (True, -10, 1)}
    engine.dispose()


def test_checksum_changes_when_the_one_time_flag_moves_to_another_row(connection):
    transaction_ids = connection.scalars(select(Transaction.id)).all()
    checksums = set()

    for transaction_id in transaction_ids:
        connection.execute(update(Transaction).values(is_one_time=Transaction.id == transaction_id))
        checksums.add(connection.exec_driver_sql(SELECT_CHECKSUM).scalar())

    assert len(checksums) == len(transaction_ids)
