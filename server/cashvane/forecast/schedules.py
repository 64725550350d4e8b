"""Calendar rules that generate the due dates of a recurring item."""

from bisect import bisect_left
from calendar import SATURDAY, monthrange
from collections.abc import Container, Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from enum import IntEnum, StrEnum
from functools import lru_cache

LAST_DAY_OF_MONTH = 31


class Frequency(StrEnum):
    WEEKLY = "weekly"
    BIWEEKLY = "biweekly"
    SEMIMONTHLY = "semimonthly"
    MONTHLY = "monthly"
    QUARTERLY = "quarterly"
    SEMIANNUAL = "semiannual"
    ANNUAL = "annual"


# Too rare for the search of schedule_fitting; long_interval_search finds them.
LONG_INTERVAL_FREQUENCIES = frozenset({Frequency.SEMIANNUAL, Frequency.ANNUAL})

OCCURRENCES_PER_YEAR = {
    Frequency.WEEKLY: 52,
    Frequency.BIWEEKLY: 26,
    Frequency.SEMIMONTHLY: 24,
    Frequency.MONTHLY: 12,
    Frequency.QUARTERLY: 4,
    Frequency.SEMIANNUAL: 2,
    Frequency.ANNUAL: 1,
}


def get_monthly_amount(amount: Decimal, frequency: Frequency) -> Decimal:
    return amount * OCCURRENCES_PER_YEAR[frequency] / 12


class WeekendShift(IntEnum):
    """The direction in which a due date moves when it falls on a weekend."""

    NEXT_WEEKDAY = 1
    PREVIOUS_WEEKDAY = -1
    NONE = 0


@dataclass(frozen=True, slots=True)
class IntervalSchedule:
    """Due every interval_days days, before and after anchor_date."""

    anchor_date: date
    interval_days: int

    def list_dates(self, start: date, end: date) -> list[date]:
        """Return the due dates from start to end, both inclusive."""
        first_offset = (self.anchor_date - start).days % self.interval_days
        offsets = range(first_offset, (end - start).days + 1, self.interval_days)
        return [start + timedelta(offset) for offset in offsets]

    def generate_distances(self, dates: Sequence[date]) -> Iterator[int]:
        """Yield the number of days between each of dates and its nearest due date."""
        for day in dates:
            offset = (day - self.anchor_date).days % self.interval_days
            yield min(offset, self.interval_days - offset)


@dataclass(frozen=True, slots=True)
class MonthlySchedule:
    """Due on days_of_month (ascending) in every interval_months-th month from anchor_month."""

    days_of_month: tuple[int, ...]
    weekend_shift: WeekendShift = WeekendShift.NONE
    interval_months: int = 1
    anchor_month: int = 1
    # Added before the weekend shift, for a payment that follows a statement by a fixed period.
    offset_days: int = 0

    def list_dates(self, start: date, end: date) -> list[date]:
        """Return the due dates from start to end, both inclusive."""
        # A weekend shift can move a date across a month boundary, hence the adjacent months.
        first_month_index = _get_month_index(start - timedelta(self.offset_days)) - 1
        month_indexes = range(first_month_index, _get_month_index(end) + 2)
        due_dates = (
            _get_due_date(month_index, day_of_month, self.offset_days, self.weekend_shift)
            for month_index in month_indexes
            if (month_index + 1 - self.anchor_month) % self.interval_months == 0
            for day_of_month in self.days_of_month
        )
        return [due_date for due_date in due_dates if start <= due_date <= end]

    def generate_distances(self, dates: Sequence[date]) -> Iterator[int]:
        """Yield the number of days between each of dates (ascending) and its nearest due date."""
        due_days = _list_due_ordinals(self, dates[0].year, dates[-1].year)
        for day in map(date.toordinal, dates):
            index = bisect_left(due_days, day)
            yield min(day - due_days[index - 1], due_days[index] - day)


Schedule = IntervalSchedule | MonthlySchedule


def list_days(start: date, end: date) -> list[date]:
    """Return every date from start to end, both inclusive."""
    return [start + timedelta(offset) for offset in range((end - start).days + 1)]


def is_banking_day(day: date, bank_holidays: Container[date]) -> bool:
    return day.weekday() < SATURDAY and day not in bank_holidays


def shift_to_banking_day(
    day: date, shift: WeekendShift, bank_holidays: Container[date] = ()
) -> date:
    while shift is not WeekendShift.NONE and not is_banking_day(day, bank_holidays):
        day += timedelta(shift)
    return day


def _get_month_index(day: date) -> int:
    return day.year * 12 + day.month - 1


@lru_cache(maxsize=2048)
def _list_due_ordinals(schedule: MonthlySchedule, first_year: int, last_year: int) -> list[int]:
    """Return the due dates of these years, with at least one before and one after them."""
    margin = timedelta(LAST_DAY_OF_MONTH * (schedule.interval_months + 1))
    start, end = date(first_year, 1, 1) - margin, date(last_year, 12, 31) + margin
    return [due_date.toordinal() for due_date in schedule.list_dates(start, end)]


@lru_cache(maxsize=8192)
def _get_due_date(
    month_index: int, day_of_month: int, offset_days: int, weekend_shift: WeekendShift
) -> date:
    year, month = month_index // 12, month_index % 12 + 1
    due_date = date(year, month, min(day_of_month, monthrange(year, month)[1]))
    return shift_to_banking_day(due_date + timedelta(offset_days), weekend_shift)
