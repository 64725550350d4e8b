from datetime import date
from decimal import Decimal

import pytest

from cashvane.rates.amounts import ConvertedAmount
from cashvane.rates.table import RateTable, load_bundled_rates

MONDAY = date(2026, 3, 2)
TUESDAY = date(2026, 3, 3)
FRIDAY = date(2026, 3, 6)

RATES = RateTable(
    {
        "JPY": {TUESDAY: Decimal(150), FRIDAY: Decimal(160)},
        "TWD": {MONDAY: Decimal(32), TUESDAY: Decimal(30)},
    }
)


class TestConvert:
    def test_uses_the_rate_of_the_given_date(self):
        assert RATES.convert_amount(Decimal(320), "JPY", "USD", FRIDAY) == ConvertedAmount(
            Decimal(2)
        )

    def test_crosses_two_rates_when_neither_currency_is_the_dollar(self):
        assert RATES.convert_amount(Decimal(300), "JPY", "TWD", TUESDAY) == ConvertedAmount(
            Decimal(60)
        )

    def test_marks_the_last_known_rate_as_approximate(self):
        converted = RATES.convert_amount(Decimal(300), "JPY", "USD", date(2026, 3, 5))

        assert converted == ConvertedAmount(Decimal(2), is_approximate=True)

    def test_is_approximate_when_only_the_base_currency_rate_is_missing(self):
        converted = RATES.convert_amount(Decimal(160), "JPY", "TWD", FRIDAY)

        assert converted == ConvertedAmount(Decimal(30), is_approximate=True)

    def test_uses_the_first_rate_for_an_earlier_date(self):
        converted = RATES.convert_amount(Decimal(300), "JPY", "USD", date(2020, 1, 1))

        assert converted == ConvertedAmount(Decimal(2), is_approximate=True)

    def test_omits_a_currency_without_any_rate(self):
        converted = RATES.convert_amount(Decimal(300), "XOF", "USD", TUESDAY)

        assert converted == ConvertedAmount(omitted_currencies=frozenset({"XOF"}))

    def test_needs_no_rate_for_the_base_currency(self):
        converted = RATES.convert_amount(Decimal(300), "JPY", "JPY", date(2030, 1, 1))

        assert converted == ConvertedAmount(Decimal(300))


class TestBundledRates:
    def test_cover_the_main_currencies(self):
        currencies = set(load_bundled_rates().currencies)

        assert currencies >= {"USD", "EUR", "GBP", "JPY", "TWD", "CNY", "HKD", "SGD"}
        assert len(currencies) >= 20

    @pytest.mark.parametrize(
        ("currency", "lowest_rate", "highest_rate"),
        [("TWD", 28, 36), ("CNY", 6, 8), ("HKD", 7, 8), ("JPY", 120, 180), ("EUR", 0.8, 1)],
    )
    def test_are_quoted_in_units_per_dollar(self, currency, lowest_rate, highest_rate):
        converted = load_bundled_rates().convert_amount(
            Decimal(1), "USD", currency, date(2025, 1, 2)
        )

        assert lowest_rate < converted.amount < highest_rate
