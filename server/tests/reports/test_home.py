from datetime import date
from decimal import Decimal

import pytest

from cashvane.accounts.models import AccountType
from cashvane.rates.table import RateTable
from cashvane.transactions.models import ReviewState
from tests.fixtures.reports import add_connection


def test_a_new_owner_has_zero_cash_and_no_runway(owner):
    home = owner.get_json("/home")

    assert (home["cash"]["amount"], home["runway"]["status"]) == ("0.00", "no_accounts")


def test_cash_is_checking_plus_savings_and_cards_are_separate(owner):
    owner.add_account("1000.10")
    owner.add_account("2000.20", type=AccountType.SAVINGS)
    owner.add_account("400", type=AccountType.CREDIT)

    home = owner.get_json("/home")

    assert (home["cash"]["amount"], home["cash_account_count"]) == ("3000.30", 2)
    assert (home["cards_owed"]["amount"], home["card_count"]) == ("400.00", 1)


def test_a_closed_account_leaves_cash_and_keeps_its_spend(owner):
    owner.add_transaction(amount="-25", account=owner.add_account("1000", is_closed=True))

    home = owner.get_json("/home")

    assert (home["cash"]["amount"], home["spend"]["amount"]) == ("0.00", "25.00")


def test_pending_rows_have_their_own_totals(owner):
    owner.add_transaction(amount="-10")
    owner.add_transaction(amount="-40", pending=True)
    owner.add_transaction(amount="70", pending=True)

    home = owner.get_json("/home")

    fields = ("spend", "income", "pending_spend", "pending_income")
    assert [home[field]["amount"] for field in fields] == ["10.00", "0.00", "40.00", "70.00"]


def test_top_categories_are_the_three_largest_with_uncategorized_among_them(owner):
    for category_key, amount in [("rent", -900), (None, -500), ("travel", -700), ("meals", -5)]:
        owner.add_transaction(amount=amount, category_key=category_key)

    rows = owner.get_json("/home")["top_categories"]

    assert [
        (row["category"] and row["category"]["key"], row["spend"]["amount"]) for row in rows
    ] == [
        ("rent", "900.00"),
        ("travel", "700.00"),
        (None, "500.00"),
    ]


def test_the_unreviewed_count_leaves_out_reviewed_rows_and_transfers(owner):
    owner.add_transaction(posted_date="2025-01-01")
    owner.add_transaction(review_state=ReviewState.REVIEWED)
    owner.add_transaction(is_transfer=True)

    assert owner.get_json("/home")["unreviewed_count"] == 1


def test_freshness_is_the_least_recent_sync(owner):
    for last_synced_at in ("2026-06-15T11:00Z", "2026-06-15T08:00Z"):
        owner.add_account(connection_id=add_connection(owner, last_synced_at).id)

    assert owner.get_json("/home")["last_synced_at"] == "2026-06-15T08:00:00Z"


class TestCurrencies:
    @pytest.fixture
    def yen_account(self, owner):
        owner.add_account("1000")
        return owner.add_account("300000", currency="JPY")

    def test_a_balance_at_the_last_known_rate_is_approximate(self, owner, runtime, yen_account):
        runtime.rates = RateTable({"JPY": {date(2026, 6, 1): Decimal(150)}})

        assert owner.get_json("/home")["cash"] == {"amount": "3000.00", "is_approximate": True}

    def test_a_currency_without_a_rate_is_omitted_and_named(self, owner, runtime, yen_account):
        runtime.rates = RateTable({})

        home = owner.get_json("/home")

        assert (home["cash"]["amount"], home["omitted_currencies"]) == ("1000.00", ["JPY"])

    def test_each_transaction_uses_the_rate_of_its_date(self, owner, runtime, yen_account):
        runtime.rates = RateTable(
            {"JPY": {date(2026, 6, 1): Decimal(100), date(2026, 6, 2): Decimal(200)}}
        )
        owner.add_transaction("A", "-1000", "2026-06-01", yen_account)
        owner.add_transaction("B", "-1000", "2026-06-02", yen_account)

        assert owner.get_json("/home")["spend"] == {"amount": "15.00", "is_approximate": False}

    def test_a_zero_decimal_base_currency_has_whole_amounts(self, create_owner):
        owner = create_owner(base_currency="JPY")
        owner.add_transaction(amount="-1200", account=owner.add_account("250000", currency="JPY"))

        home = owner.get_json("/home")

        assert (home["cash"]["amount"], home["spend"]["amount"]) == ("250000", "1200")
