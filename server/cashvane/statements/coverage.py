"""Finds the periods that no statement of an imported account covers."""

from collections.abc import Collection, Iterable
from datetime import date, timedelta
from typing import NamedTuple

from cashvane.months import add_months, get_month
from cashvane.reports.calculations.complete_months import is_first_month_partial
from cashvane.statements.reader.results import Statement

# A skipped card cycle contains no calendar month. It shows as three weeks without rows in an
# account that has rows about weekly before and after.
_MIN_BUSY_GAP = timedelta(days=21)
_ACTIVITY_WINDOW = timedelta(days=30)
_MIN_BUSY_DATE_COUNT = 4


class Period(NamedTuple):
    start_date: date
    end_date: date


def add_statement_period(
    periods: Iterable[Period], statement: Statement, today: date
) -> list[Period]:
    """Return `periods` with the one from the statement's first row to its end, sorted."""
    dates = {row.posted_date for row in statement.rows if row.posted_date <= today}
    if statement.period_end_date:
        dates.add(min(statement.period_end_date, today))
    added_periods = [Period(min(dates), max(dates))] if dates else []
    return sorted({*periods, *added_periods})


def list_gaps(periods: list[Period], posted_dates: Collection[date]) -> list[Period]:
    """Return the gaps of sorted `periods`, each from the last covered date to the next one."""
    gaps = []
    covered_through = periods[0].end_date if periods else date.min
    for period in periods:
        gap = Period(covered_through, period.start_date)
        if _contains_month(gap) or _interrupts_activity(gap, posted_dates):
            gaps.append(gap)
        covered_through = max(covered_through, period.end_date)
    return gaps


def find_gap_end(periods: list[Period], posted_dates: Collection[date]) -> date | None:
    """Return the date from which the data is continuous, or None if it has no gap."""
    gaps = list_gaps(periods, posted_dates)
    if not gaps:
        return None
    end_date = gaps[-1].end_date
    later_dates = sorted({end_date, *(value for value in posted_dates if value > end_date)})
    is_month_covered = _contains_month(gaps[-1]) and not is_first_month_partial(later_dates)
    return get_month(end_date) if is_month_covered else end_date


def _contains_month(gap: Period) -> bool:
    return get_month(gap.end_date) > add_months(get_month(gap.start_date), 1)


def _interrupts_activity(gap: Period, posted_dates: Collection[date]) -> bool:
    windows = [
        Period(gap.start_date - _ACTIVITY_WINDOW, gap.start_date),
        Period(gap.end_date, gap.end_date + _ACTIVITY_WINDOW),
    ]
    return gap.end_date - gap.start_date > _MIN_BUSY_GAP and all(
        sum(start <= value <= end for value in posted_dates) >= _MIN_BUSY_DATE_COUNT
        for start, end in windows
    )
