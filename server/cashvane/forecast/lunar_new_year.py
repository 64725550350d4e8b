"""The dates of Lunar New Year, which moves sales and bonuses by up to three weeks each year."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, timedelta
from functools import lru_cache

from holidays import country_holidays

from cashvane.forecast.schedules import WeekendShift, shift_to_banking_day

LUNAR_NEW_YEAR_CURRENCIES = {"CNY", "HKD", "MOP", "MYR", "SGD", "TWD"}


@dataclass(frozen=True, slots=True)
class LunarNewYearSchedule:
    """Due lead_days before each Lunar New Year, or on the weekday before that."""

    lead_days: int

    def list_dates(self, start: date, end: date) -> list[date]:
        """Return the due dates from start to end, both inclusive."""
        due_dates = (
            shift_to_banking_day(day - timedelta(self.lead_days), WeekendShift.PREVIOUS_WEEKDAY)
            for day in _list_dates(start.year, end.year + 1)
        )
        return [due_date for due_date in due_dates if start <= due_date <= end]


def observes_lunar_new_year(currencies: Iterable[str]) -> bool:
    return not LUNAR_NEW_YEAR_CURRENCIES.isdisjoint(currencies)


def list_lunar_new_years(currencies: Iterable[str], today: date) -> list[date]:
    """Return the dates from before the lookback to after today, if any currency observes them."""
    if not observes_lunar_new_year(currencies):
        return []
    return _list_dates(today.year - 3, today.year + 1)


def find_lead_days(day: date, max_lead_days: int) -> int | None:
    """Return the number of days from day to a Lunar New Year, if it is at most max_lead_days."""
    leads = ((new_year - day).days for new_year in _list_dates(day.year, day.year + 1))
    return next((lead for lead in leads if 0 <= lead <= max_lead_days), None)


def _list_dates(first_year: int, last_year: int) -> list[date]:
    years = range(first_year, last_year + 1)
    return [day for year in years if (day := _find_lunar_new_year(year))]


@lru_cache(maxsize=16)
def _find_lunar_new_year(year: int) -> date | None:
    """Singapore's calendar starts the holiday on the day itself, where others add its eve.

    The result is None for a year that the calendar does not cover.
    """
    holidays = country_holidays("SG", years=year, language="en_US")
    return min(holidays.get_named("Chinese New Year"), default=None)
