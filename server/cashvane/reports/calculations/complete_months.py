"""Which calendar months a transaction history covers completely."""

from collections.abc import Sequence
from datetime import date, timedelta
from itertools import pairwise

from cashvane.months import add_months, count_months_between, get_month


def list_months(first_month: date, last_month: date) -> list[date]:
    """Return the months from `first_month` through `last_month`; none if they are reversed."""
    month_count = count_months_between(first_month, last_month) + 1
    return [add_months(first_month, month_offset) for month_offset in range(month_count)]


def get_last_complete_month(covered_through: date, today: date) -> date:
    """Return the last month that ended on or before `covered_through`, and before `today`."""
    first_uncovered_date = min(covered_through + timedelta(days=1), today)
    return add_months(get_month(first_uncovered_date), -1)


def is_first_month_partial(transaction_dates: Sequence[date]) -> bool:
    """Return whether the days before the first of `transaction_dates` (sorted) lack data.

    They do when they are more than the longest gap between two consecutive dates.
    """
    gaps = ((later - earlier).days for earlier, later in pairwise(transaction_dates))
    return transaction_dates[0].day - 1 > max(gaps, default=0)
