"""The dates of Lunar New Year, whose effect on sales moves by up to three weeks each year."""

from collections.abc import Iterable
from datetime import date
from functools import lru_cache

from holidays import country_holidays

LUNAR_NEW_YEAR_CURRENCIES = {"CNY", "HKD", "MOP", "MYR", "SGD", "TWD"}


def list_lunar_new_years(currencies: Iterable[str], today: date) -> list[date]:
    """Return the dates from before the lookback to after today, if any currency observes them."""
    if LUNAR_NEW_YEAR_CURRENCIES.isdisjoint(currencies):
        return []
    return [_get_lunar_new_year(year) for year in range(today.year - 3, today.year + 2)]


@lru_cache(maxsize=16)
def _get_lunar_new_year(year: int) -> date:
    """Singapore's calendar starts the holiday on the day itself, where others add its eve."""
    return min(country_holidays("SG", years=year, language="en_US").get_named("Chinese New Year"))
