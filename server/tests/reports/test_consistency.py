"""Every report agrees with the others, and with the transactions that its totals open."""

import random
from datetime import date
from decimal import Decimal

import pytest
from sqlalchemy import event

from cashvane.accounts.models import AccountType
from cashvane.rates.amounts import round_amount
from tests.fixtures.reports import add_burning_account

MONTH = "2026-06"


@pytest.fixture
def owner(restaurant_owner):
    """An owner with every kind of row in June."""
    generator = random.Random(7)
    accounts = [
        restaurant_owner.add_account(type=account_type, data_end_date=date(2026, 6, 30))
        for account_type in AccountType
    ]
    for _ in range(60):
        month = generator.choice(["2026-05", MONTH, MONTH])
        restaurant_owner.add_transaction(
            amount=Decimal(generator.randint(-90_000, 60_000)).scaleb(-2),
            posted_date=f"{month}-{generator.randint(1, 15):02}",
            account=generator.choice(accounts),
            category_key=generator.choice([None, "other", "food_cost", "labor", "sales_income"]),
            pending=generator.random() < 0.2,
            is_transfer=generator.random() < 0.15,
            is_one_time=generator.random() < 0.15,
        )
    return restaurant_owner


def sum_rows(owner, flow, **filters):
    """Return the listed rows' total as a report writes it: spend is positive."""
    total = sum(Decimal(row["amount"]) for row in owner.list_transactions(flow=flow, **filters))
    return str(round_amount(Decimal(-total if flow == "spend" else total), "USD"))


@pytest.mark.parametrize("flow", ["spend", "income"])
def test_home_analysis_runway_and_the_list_agree_on_a_month(owner, clock, flow):
    home_total = owner.get_json("/home")[flow]["amount"]
    clock.advance(days=16)

    analysis_month = owner.get_json("/analysis", second_month=MONTH)["second_month"]
    burn_month = owner.get_json("/runway")["burn_months"][-1]

    assert burn_month["month"] == MONTH
    assert burn_month[flow]["amount"] == home_total
    assert analysis_month[flow]["amount"] == home_total
    assert sum_rows(owner, flow, month=MONTH) == home_total


@pytest.mark.parametrize("flow", ["spend", "income"])
def test_each_category_total_opens_its_rows(owner, flow):
    rows = owner.get_json("/analysis", second_month=MONTH)[flow]["categories"]

    assert len(rows) >= 3
    for row in rows:
        filters = (
            {"category": row["category"]["id"]} if row["category"] else {"uncategorized": True}
        )
        assert (
            sum_rows(owner, flow, month=MONTH, **filters) == row["comparison"]["second"]["amount"]
        )


@pytest.mark.parametrize("flow", ["spend", "income"])
def test_the_pending_total_opens_its_rows(owner, flow):
    pending_total = owner.get_json("/home")[f"pending_{flow}"]["amount"]

    assert sum_rows(owner, flow, month=MONTH, pending=True) == pending_total


def test_cycle_spend_opens_its_rows(owner):
    [card] = owner.get_json("/credit-cards")["cards"]

    filters = {"account": card["account_id"], "start_date": card["cycle_start_date"]}
    assert sum_rows(owner, "spend", **filters) == card["cycle_spend"]


def test_income_minus_spend_is_the_net_amount(owner):
    home = owner.get_json("/home")
    rows = owner.list_transactions(month=MONTH, pending=False)

    net_amount = sum(Decimal(row["amount"]) for row in rows if not row["is_transfer"])
    assert Decimal(home["income"]["amount"]) - Decimal(home["spend"]["amount"]) == net_amount


@pytest.mark.parametrize("path", ["/home", "/runway", "/analysis", "/credit-cards"])
def test_the_query_count_does_not_grow_with_accounts_or_rows(other_owner, runtime, path):
    statements = []
    event.listen(runtime.engine, "before_cursor_execute", lambda *_: statements.append(None))

    def count_queries_after_adding(account_count):
        for _ in range(account_count):
            add_burning_account(other_owner)
            other_owner.add_account("10", type=AccountType.CREDIT)
        statements.clear()
        other_owner.get_json(path)
        return len(statements)

    assert count_queries_after_adding(1) == count_queries_after_adding(4)
