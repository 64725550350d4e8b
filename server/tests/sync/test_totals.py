"""Home's figures after a sync."""

from datetime import date
from decimal import Decimal

import pytest

from cashvane.rates.table import RateTable
from tests.fixtures.sync import build_card, build_checking, build_transaction


@pytest.fixture
def euro_rate(runtime):
    runtime.rates = RateTable({"EUR": {date(2026, 6, 1): 1 / Decimal("1.10")}})


def get_total(owner, name):
    return Decimal(owner.get_json("/home")[name]["amount"])


def get_spend_and_income(owner):
    return get_total(owner, "spend"), get_total(owner, "income")


def test_posted_charge_with_a_tip_counts_once(owner, connect_bank):
    bank = connect_bank(build_checking(build_transaction("p1", "-40", pending=True)))
    posted = build_transaction("t1", "-48", linked_reference="p1")
    bank.login.post_transaction("checking", "p1", posted)

    bank.sync()

    assert (get_total(owner, "spend"), get_total(owner, "pending_spend")) == (48, 0)


def test_dropped_hold_leaves_the_unreviewed_count(owner, connect_bank):
    bank = connect_bank(build_checking(build_transaction("p1", "-200", pending=True)))
    previous_count = owner.get_json("/home")["unreviewed_count"]
    bank.login.drop_transactions("checking", ["p1"])

    bank.sync()

    assert (previous_count, owner.get_json("/home")["unreviewed_count"]) == (1, 0)


def test_closed_account_leaves_cash(owner, connect_bank):
    bank = connect_bank(build_checking(), build_checking(reference="old", mask="5678", balance=500))
    previous_cash = get_total(owner, "cash")
    bank.login.remove_account("old")

    bank.sync()

    assert (previous_cash, get_total(owner, "cash")) == (10_500, 10_000)


def test_card_payment_is_neither_spend_nor_income_nor_unreviewed(owner, connect_bank):
    connect_bank(
        build_checking(build_transaction("out", "-500", "2026-06-03", "CARD PAYMENT")),
        build_card(build_transaction("in", "500", "2026-06-04", "PAYMENT RECEIVED")),
    )

    assert get_spend_and_income(owner) == (0, 0)
    assert owner.get_json("/home")["unreviewed_count"] == 0


def test_purchase_and_sale_of_equal_amounts_both_count(owner, connect_bank):
    connect_bank(
        build_checking(build_transaction("sale", "500", "2026-06-04", "CATERING DEPOSIT")),
        build_card(build_transaction("purchase", "-500", "2026-06-03", "SYSCO")),
    )

    assert get_spend_and_income(owner) == (500, 500)


def test_similar_amounts_in_different_currencies_all_count(owner, connect_bank, euro_rate):
    connect_bank(
        build_card(build_transaction("hotel", "-100", "2026-06-03", "HOTEL"), currency="EUR"),
        build_checking(
            build_transaction("a", "100", "2026-06-04", "CLIENT A"),
            build_transaction("b", "105", "2026-06-04", "CLIENT B"),
        ),
    )

    assert get_spend_and_income(owner) == (110, 205)


def test_currency_exchange_counts_until_the_owner_excludes_it(owner, connect_bank, euro_rate):
    outflow = build_transaction("out", "-2000", "2026-06-06")
    bank = connect_bank(
        build_checking(outflow, reference="euro", currency="EUR"),
        build_checking(build_transaction("in", "2178", "2026-06-07")),
    )
    previous_totals = get_spend_and_income(owner)

    bank.edit_row("out", is_transfer=True)
    bank.edit_row("in", is_transfer=True)
    bank.sync()

    assert previous_totals == (2200, 2178)
    assert get_spend_and_income(owner) == (0, 0)
