"""Finds the schedule that explains a list of posting dates."""

from bisect import bisect_left
from calendar import SATURDAY
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import pairwise, product
from statistics import median, median_low

from cashvane.forecast.schedules import (
    LAST_DAY_OF_MONTH,
    Frequency,
    IntervalSchedule,
    MonthlySchedule,
    Schedule,
    WeekendShift,
)

MIN_OCCURRENCE_COUNT = 3
# Only the most recent dates are fitted, so a changed due day is eventually adopted.
MAX_FITTED_DATE_COUNT = 12
MIN_MATCHED_SHARE = 0.8
MIN_REGULAR_GAP_SHARE = 0.6
# Few dates fit a schedule by chance, so below this count the tolerance is narrower.
ESTABLISHED_DATE_COUNT = 5
NEW_ITEM_TOLERANCE_DAYS = 4


@dataclass(frozen=True, slots=True)
class FrequencyLimits:
    """Limits of one frequency, in days."""

    min_gap: int
    max_gap: int
    # Largest distance between a posting date and its due date.
    tolerance: int
    # A missed occurrence is still expected for this long, and skipped afterwards.
    overdue: int
    # The item has stopped this long after its first missed due date.
    stopped: int

    def allows_gaps(self, gaps: list[int]) -> bool:
        """A quick check that spares most irregular dates the search for a schedule."""
        min_gap, max_gap = self.min_gap - self.tolerance, self.max_gap + self.tolerance
        regular_count = sum(min_gap <= gap <= max_gap for gap in gaps)
        if regular_count < MIN_REGULAR_GAP_SHARE * len(gaps):
            return False
        return self.min_gap <= median(gaps) <= self.max_gap


FREQUENCY_LIMITS = {
    Frequency.WEEKLY: FrequencyLimits(min_gap=6, max_gap=8, tolerance=1, overdue=3, stopped=11),
    Frequency.BIWEEKLY: FrequencyLimits(12, 16, tolerance=3, overdue=6, stopped=18),
    Frequency.SEMIMONTHLY: FrequencyLimits(13, 18, tolerance=3, overdue=6, stopped=19),
    Frequency.MONTHLY: FrequencyLimits(25, 37, tolerance=10, overdue=15, stopped=15),
    Frequency.QUARTERLY: FrequencyLimits(84, 98, tolerance=10, overdue=25, stopped=25),
}


@dataclass(frozen=True, slots=True)
class ScheduleFit:
    frequency: Frequency
    schedule: Schedule
    # The due date that the most recent posting settled.
    last_due_date: date
    # Fitted posting dates that settle no due date, such as an off-cycle payroll run.
    unmatched_dates: frozenset[date]
    # Sum of the distances between posting dates and due dates, in days.
    total_error: int


def fit_schedule(dates: Sequence[date]) -> ScheduleFit | None:
    """Return the closest schedule for distinct ascending dates, or None if they are irregular."""
    if len(dates) < MIN_OCCURRENCE_COUNT:
        return None
    recent_dates = dates[-MAX_FITTED_DATE_COUNT:]
    gaps = [(later - earlier).days for earlier, later in pairwise(recent_dates)]
    fits = [
        fit
        for frequency, limits in FREQUENCY_LIMITS.items()
        if limits.allows_gaps(gaps)
        for schedule in _generate_schedules(frequency, recent_dates)
        if (fit := _match_dates(frequency, schedule, recent_dates))
    ]
    # min keeps the first of equal fits, so the order of the candidates is the tie-break.
    return min(fits, key=lambda fit: fit.total_error, default=None)


def _generate_schedules(frequency: Frequency, dates: Sequence[date]) -> Iterator[Schedule]:
    latest_dates = list(reversed(dates[-MIN_OCCURRENCE_COUNT:]))
    posts_on_weekends = any(day.weekday() >= SATURDAY for day in dates)
    shifts = [WeekendShift.NONE] if posts_on_weekends else list(WeekendShift)
    match frequency:
        case Frequency.WEEKLY | Frequency.BIWEEKLY:
            interval_days = 7 if frequency is Frequency.WEEKLY else 14
            for anchor_date in latest_dates:
                yield IntervalSchedule(anchor_date, interval_days)
        case Frequency.SEMIMONTHLY:
            for first_day, shift in product(range(1, 17), shifts):
                second_day = first_day + 15
                for day in (second_day - 1, second_day, second_day + 1):
                    if day <= LAST_DAY_OF_MONTH:
                        yield MonthlySchedule((first_day, day), shift)
        case Frequency.MONTHLY:
            for day, shift in product(_list_days_of_month(dates), shifts):
                yield MonthlySchedule((day,), shift)
        case Frequency.QUARTERLY:
            for day, shift, month in product(_list_days_of_month(dates), shifts, (1, 2, 3)):
                yield MonthlySchedule((day,), shift, interval_months=3, anchor_month=month)


def _list_days_of_month(dates: Sequence[date]) -> list[int]:
    """Return the candidate due days, the most typical first."""
    observed_days = [day.day for day in dates]
    return list(dict.fromkeys([median_low(observed_days), *observed_days, 1, LAST_DAY_OF_MONTH]))


def _match_dates(
    frequency: Frequency, schedule: Schedule, dates: Sequence[date]
) -> ScheduleFit | None:
    tolerance = FREQUENCY_LIMITS[frequency].tolerance
    if len(dates) < ESTABLISHED_DATE_COUNT:
        tolerance = min(tolerance, NEW_ITEM_TOLERANCE_DAYS)
    margin = timedelta(tolerance)
    due_dates = schedule.list_dates(dates[0] - margin, dates[-1] + margin)

    distance_by_posting_date: dict[date, int] = {}
    settled_indexes: list[int] = []
    for index, due_date in enumerate(due_dates):
        posting_date = _find_nearest_date(dates, due_date)
        distance = abs((posting_date - due_date).days)
        if distance <= tolerance:
            distance_by_posting_date[posting_date] = distance
            settled_indexes.append(index)

    matched_count = len(settled_indexes)
    if matched_count < MIN_OCCURRENCE_COUNT:
        return None
    period_count = settled_indexes[-1] - settled_indexes[0] + 1
    if matched_count < MIN_MATCHED_SHARE * max(len(dates), period_count):
        return None
    unmatched_dates = frozenset(dates).difference(distance_by_posting_date)
    total_error = sum(distance_by_posting_date.values()) + len(unmatched_dates) * (tolerance + 1)
    # Random dates that all fall within the tolerance are on average half of it away.
    if total_error > len(dates) * tolerance / 2:
        return None
    # A latest posting outside the tolerance is a late payment of the due date before it.
    passed_due_dates = [due_date for due_date in due_dates if due_date <= dates[-1]]
    return ScheduleFit(
        frequency=frequency,
        schedule=schedule,
        last_due_date=max(due_dates[settled_indexes[-1]], passed_due_dates[-1]),
        unmatched_dates=unmatched_dates,
        total_error=total_error,
    )


def _find_nearest_date(dates: Sequence[date], target: date) -> date:
    index = bisect_left(dates, target)
    return min(dates[max(index - 1, 0) : index + 1], key=lambda day: abs(day - target))
