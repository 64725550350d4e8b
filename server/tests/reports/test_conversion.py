"""The runway is the same in every base currency."""

from datetime import date
from decimal import Decimal

import pytest

from cashvane.rates.table import RateTable
from tests.fixtures.reports import add_monthly_outflows


@pytest.fixture(params=["0.81", "1.07"])
def account(request, owner, runtime):
    runtime.rates = RateTable({"EUR": {date(2026, 1, 1): Decimal(request.param)}})
    return owner.add_account("12000", currency="EUR")


def test_exact_runway_of_a_foreign_account_is_not_rounded_down(owner, account):
    add_monthly_outflows(owner, account, [3_000, 4_000, 5_000])

    assert owner.get_json("/runway")["runway"]["months"] == "3.0"


def test_foreign_account_that_breaks_even_is_cash_flow_positive(owner, account):
    add_monthly_outflows(owner, account, [5_000, 5_000, -10_000])

    assert owner.get_json("/runway")["runway"]["status"] == "cash_flow_positive"


def test_what_if_does_not_change_with_the_base_currency(owner, account):
    add_monthly_outflows(owner, account, [3_000, 4_000, 5_000])
    owner.patch("/profile", json={"base_currency": "EUR"}).raise_for_status()
    item = {"label": "Oven", "month": "2026-07", "amount": "-2000"}
    owner.post("/planned-items", json=item).raise_for_status()

    owner.patch("/profile", json={"base_currency": "USD"}).raise_for_status()

    assert owner.get_json("/runway")["what_if"]["runway"]["months"] == "2.5"
