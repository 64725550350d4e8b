from datetime import date
from decimal import Decimal

import pytest

from cashvane.rates.table import RateTable
from tests.fixtures.reports import add_burning_account, add_monthly_outflows


def list_unusual_transactions(owner):
    return owner.get_json("/runway")["unusual_transactions"]


@pytest.fixture
def oven(owner):
    account = add_burning_account(owner, "60000", (10_000, 10_000, 10_000))
    return owner.add_transaction("OVEN", "-30000", "2026-05-20", account)


def test_a_large_purchase_counts_in_burn_until_it_is_marked(owner, oven):
    report = owner.get_json("/runway")

    assert (report["burn"]["amount"], report["runway"]["months"]) == ("20000.00", "3.0")


def test_a_one_time_item_leaves_burn(owner, oven):
    owner.edit_transaction(oven.id, is_one_time=True).raise_for_status()

    report = owner.get_json("/runway")

    assert (report["burn"]["amount"], report["runway"]["months"]) == ("10000.00", "6.0")
    assert report["burn_months"][-1]["one_time_outflow"]["amount"] == "30000.00"


def test_a_one_time_item_stays_in_analysis(owner, oven):
    owner.edit_transaction(oven.id, is_one_time=True).raise_for_status()

    assert owner.get_json("/analysis")["second_month"]["spend"]["amount"] == "40000.00"


def test_a_large_purchase_is_pointed_out_with_the_runway_without_it(owner, oven):
    [transaction] = list_unusual_transactions(owner)

    assert (transaction["id"], transaction["runway_without"]["months"]) == (str(oven.id), "6.0")


@pytest.mark.parametrize("is_one_time", [True, False])
def test_the_owners_decision_ends_the_prompt(owner, oven, is_one_time):
    owner.edit_transaction(oven.id, is_one_time=is_one_time).raise_for_status()

    assert list_unusual_transactions(owner) == []


def test_a_funding_round_that_hides_the_burn_is_pointed_out(owner):
    account = add_burning_account(owner, "1400000", (50_000, 50_000, 50_000))
    owner.add_transaction("WIRE", "1500000", "2026-04-20", account)

    report = owner.get_json("/runway")

    assert report["runway"]["status"] == "cash_flow_positive"
    assert report["unusual_transactions"][0]["runway_without"]["months"] == "28.0"


def test_a_large_payment_made_every_month_is_usual(owner):
    account = add_burning_account(owner, outflows=(9_000, 9_500, 11_000))
    add_monthly_outflows(owner, account, (20, 30, 40))

    assert list_unusual_transactions(owner) == []


def test_a_small_refund_is_usual_for_a_business_without_income(owner):
    owner.add_transaction("REFUND", "90", "2026-04-20", add_burning_account(owner))

    assert list_unusual_transactions(owner) == []


def test_a_large_row_before_the_window_is_not_pointed_out(owner):
    owner.add_transaction("OVEN", "-30000", "2026-02-10", add_burning_account(owner))

    assert list_unusual_transactions(owner) == []


def test_foreign_amounts_are_compared_in_the_base_currency(owner, runtime):
    runtime.rates = RateTable({"JPY": {date(2026, 1, 1): Decimal(150)}})
    add_burning_account(owner)
    yen_account = owner.add_account(currency="JPY")
    owner.add_transaction("HOTEL", "-150000", "2026-04-02", yen_account)
    owner.add_transaction("MACHINE", "-3000000", "2026-03-02", yen_account)

    assert [row["amount"] for row in list_unusual_transactions(owner)] == ["-3000000.00"]
