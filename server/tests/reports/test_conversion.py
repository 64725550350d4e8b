"""Conversion rounds each amount at 28 digits; that error must not reach the runway."""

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
