from datetime import date
from decimal import Decimal

from cashvane.rates.table import RateTable


def test_lists_only_currencies_with_rates(owner, runtime):
    runtime.rates = RateTable({"JPY": {date(2026, 6, 1): Decimal(150)}})

    assert owner.get_json("/currencies")["currencies"] == [
        {"code": "JPY", "digits": 0},
        {"code": "USD", "digits": 2},
    ]
