"""The `transaction_count` of each account in GET /accounts."""

import pytest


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
