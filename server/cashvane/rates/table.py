"""Reference exchange rates and conversion through the US dollar."""

import csv
from bisect import bisect_right
from collections import defaultdict
from collections.abc import Mapping
from datetime import date
from decimal import Decimal
from functools import cache
from pathlib import Path

from cashvane.rates.amounts import ConvertedAmount

PIVOT_CURRENCY = "USD"
BUNDLED_RATES_PATH = Path(__file__).with_name("units_per_usd.csv")


class RateTable:
    """Units of each currency per US dollar, by date. USD itself needs no entry."""

    def __init__(self, units_per_usd: Mapping[str, Mapping[date, Decimal]]) -> None:
        self._rates = units_per_usd
        self._dates = {currency: sorted(rates) for currency, rates in units_per_usd.items()}
        self.currencies = tuple(sorted({PIVOT_CURRENCY, *units_per_usd}))

    def convert_amount(
        self, amount: Decimal, currency: str, base_currency: str, rate_date: date
    ) -> ConvertedAmount:
        """Convert `amount` from `currency` to `base_currency` at the rates of `rate_date`.

        The result is approximate when either rate is from another date. When either currency has
        no rate at all, the result is zero and lists `currency` as omitted.
        """
        if currency == base_currency or not amount:
            return ConvertedAmount(amount)
        if currency not in self.currencies or base_currency not in self.currencies:
            return ConvertedAmount(omitted_currencies=frozenset({currency}))
        source_rate, source_date = self._get_last_known_rate(currency, rate_date)
        base_rate, base_date = self._get_last_known_rate(base_currency, rate_date)
        return ConvertedAmount(
            amount * base_rate / source_rate,
            is_approximate=source_date != rate_date or base_date != rate_date,
        )

    def _get_last_known_rate(self, currency: str, rate_date: date) -> tuple[Decimal, date]:
        """Return the last rate on or before `rate_date`, else the first rate, with its date."""
        if currency == PIVOT_CURRENCY:
            return Decimal(1), rate_date
        dates = self._dates[currency]
        known_date = dates[max(bisect_right(dates, rate_date) - 1, 0)]
        return self._rates[currency][known_date], known_date


@cache
def load_bundled_rates() -> RateTable:
    """Read the bundled file: one row per date, one column per currency, blank where unknown."""
    units_per_usd: dict[str, dict[date, Decimal]] = defaultdict(dict)
    with BUNDLED_RATES_PATH.open(newline="", encoding="utf-8") as rates_file:
        for row in csv.DictReader(rates_file):
            rate_date = date.fromisoformat(row.pop("date"))
            for currency, rate in row.items():
                if rate:
                    units_per_usd[currency][rate_date] = Decimal(rate)
    return RateTable(dict(units_per_usd))
