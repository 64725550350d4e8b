"""Finds the schedule that explains a list of posting dates."""

from bisect import bisect_left
from calendar import SATURDAY
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from functools import lru_cache
from itertools import pairwise, product
from statistics import median, median_low, mode

from cashvane.forecast.lunar_new_year import LunarNewYearSchedule
from cashvane.forecast.schedules import (
    LAST_DAY_OF_MONTH,
    LONG_INTERVAL_FREQUENCIES,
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
# A repeated exact amount is evidence in itself, so more of its postings may be late.
MIN_ON_TIME_SHARE = 0.8
MIN_ON_TIME_SHARE_OF_FIXED_AMOUNT = 0.6
# Random dates that all fall within the tolerance are on average half of it away.
MAX_MEAN_ERROR_SHARE = 0.5
# A few late postings can spoil the most recent dates of a long series. More dates rarely fit a
# schedule by chance, so they are then fitted with wider limits.
MIN_LONG_SERIES_DATE_COUNT = 16
MAX_LONG_SERIES_DATE_COUNT = 36
MIN_ON_TIME_SHARE_OF_LONG_SERIES = 0.6
MAX_MEAN_ERROR_SHARE_OF_LONG_SERIES = 0.7
MIN_REGULAR_GAP_SHARE = 0.6
# Few dates fit a schedule by chance, so below this count the tolerance is narrower.
ESTABLISHED_DATE_COUNT = 5
NEW_ITEM_TOLERANCE_DAYS = 4
# A payment that follows a statement or an invoice by a fixed period moves with the length of the
# month. Counting that period from the last day that every month has covers any statement day.
OFFSET_ORIGIN_DAY = 28
MIN_OFFSET_DATE_COUNT = 6


@dataclass(frozen=True, slots=True)
class FrequencyLimits:
    """Limits of one frequency, in days."""

    min_gap: int
    max_gap: int
    # Largest distance between an on-time posting and its due date.
    tolerance: int
    # A missed occurrence is still expected for this long, and skipped afterwards.
    overdue: int
    # The item has stopped this long after its first missed due date.
    stopped: int

    def allows_gaps(self, gaps: list[int]) -> bool:
        min_gap, max_gap = self.min_gap - self.tolerance, self.max_gap + self.tolerance
        regular_count = sum(min_gap <= gap <= max_gap for gap in gaps)
        return regular_count >= MIN_REGULAR_GAP_SHARE * len(gaps)


FREQUENCY_LIMITS = {
    Frequency.WEEKLY: FrequencyLimits(min_gap=6, max_gap=8, tolerance=1, overdue=3, stopped=11),
    Frequency.BIWEEKLY: FrequencyLimits(12, 16, tolerance=3, overdue=6, stopped=18),
    Frequency.SEMIMONTHLY: FrequencyLimits(13, 18, tolerance=3, overdue=6, stopped=19),
    Frequency.MONTHLY: FrequencyLimits(25, 37, tolerance=10, overdue=25, stopped=25),
    Frequency.QUARTERLY: FrequencyLimits(84, 98, tolerance=10, overdue=25, stopped=25),
    Frequency.SEMIANNUAL: FrequencyLimits(181, 184, tolerance=10, overdue=30, stopped=30),
    # A lunar year has 353 to 385 days.
    Frequency.ANNUAL: FrequencyLimits(353, 385, tolerance=14, overdue=30, stopped=30),
}


@dataclass(frozen=True, slots=True)
class ScheduleFit:
    frequency: Frequency
    schedule: Schedule | LunarNewYearSchedule
    # The due date that the most recent posting settled.
    last_due_date: date
    # Fitted posting dates that settle no due date, such as an off-cycle payroll run.
    unmatched_dates: frozenset[date]
    # Sum of the distances between posting dates and due dates, in days.
    total_error: int


def can_fit_schedule(days: Sequence[int]) -> bool:
    """A cheap necessary condition of fit_schedule, for the ordinals of its dates."""
    if _list_possible_frequencies(days[-MAX_FITTED_DATE_COUNT:]):
        return True
    is_long_series = len(days) >= MIN_LONG_SERIES_DATE_COUNT
    return is_long_series and bool(_list_possible_frequencies(days[-MAX_LONG_SERIES_DATE_COUNT:]))


def fit_schedule(dates: Sequence[date], is_amount_fixed: bool = False) -> ScheduleFit | None:
    """Return the closest schedule for distinct ascending dates, or None if they are irregular."""
    fit = _search_schedules(
        tuple(dates[-MAX_FITTED_DATE_COUNT:]),
        MIN_ON_TIME_SHARE_OF_FIXED_AMOUNT if is_amount_fixed else MIN_ON_TIME_SHARE,
        MAX_MEAN_ERROR_SHARE,
    )
    if fit or len(dates) < MIN_LONG_SERIES_DATE_COUNT:
        return fit
    return _search_schedules(
        tuple(dates[-MAX_LONG_SERIES_DATE_COUNT:]),
        MIN_ON_TIME_SHARE_OF_LONG_SERIES,
        MAX_MEAN_ERROR_SHARE_OF_LONG_SERIES,
    )


def _list_possible_frequencies(days: Sequence[int]) -> list[Frequency]:
    if len(days) < MIN_OCCURRENCE_COUNT:
        return []
    gaps = [later - earlier for earlier, later in pairwise(days)]
    median_gap = median(gaps)
    return [
        frequency
        for frequency, limits in FREQUENCY_LIMITS.items()
        if limits.min_gap <= median_gap <= limits.max_gap
        and frequency not in LONG_INTERVAL_FREQUENCIES
        and limits.allows_gaps(gaps)
    ]


@lru_cache(maxsize=4096)
def _search_schedules(
    dates: tuple[date, ...], min_on_time_share: float, max_mean_error_share: float
) -> ScheduleFit | None:
    """Of equal fits the first is kept, so the order of the candidates is the tie-break."""
    best_fit: ScheduleFit | None = None
    for frequency in _list_possible_frequencies([day.toordinal() for day in dates]):
        tolerance = FREQUENCY_LIMITS[frequency].tolerance
        if len(dates) < ESTABLISHED_DATE_COUNT:
            tolerance = min(tolerance, NEW_ITEM_TOLERANCE_DAYS)
        max_error = int(len(dates) * tolerance * max_mean_error_share)
        for schedule in _generate_schedules(frequency, dates):
            if best_fit:
                max_error = min(max_error, best_fit.total_error - 1)
                if max_error < 0:
                    return best_fit
                if _is_chance_offset(schedule, best_fit, dates):
                    continue
            if not _exceeds_error(schedule, dates, tolerance, max_error):
                fit = _match_dates(frequency, schedule, dates, tolerance, min_on_time_share)
                if fit and fit.total_error <= max_error:
                    best_fit = fit
    return best_fit


def _is_chance_offset(schedule: Schedule, best_fit: ScheduleFit, dates: Sequence[date]) -> bool:
    """Late postings can lower an offset's error by chance, so it must match more dates exactly."""
    if not (isinstance(schedule, MonthlySchedule) and schedule.offset_days):
        return False
    exact_count, best_exact_count = (
        len(set(dates).intersection(each.list_dates(dates[0], dates[-1])))
        for each in (schedule, best_fit.schedule)
    )
    return exact_count <= best_exact_count


def _exceeds_error(
    schedule: Schedule, dates: Sequence[date], tolerance: int, max_error: int
) -> bool:
    """Compare max_error with a lower bound of total_error that is cheaper than _match_dates."""
    min_error = 0
    for distance in schedule.generate_distances(dates):
        min_error += distance if distance <= tolerance else tolerance + 1
        if min_error > max_error:
            return True
    return False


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
            if len(dates) >= MIN_OFFSET_DATE_COUNT:
                for offset_days, shift in product(_list_offsets(dates), shifts):
                    yield MonthlySchedule((OFFSET_ORIGIN_DAY,), shift, offset_days=offset_days)
        case Frequency.QUARTERLY:
            for day, shift, month in product(_list_days_of_month(dates), shifts, (1, 2, 3)):
                yield MonthlySchedule((day,), shift, interval_months=3, anchor_month=month)


def _list_days_of_month(dates: Sequence[date]) -> list[int]:
    """Return the candidate due days, the most typical first."""
    observed_days = [day.day for day in dates]
    return list(dict.fromkeys([median_low(observed_days), *observed_days, 1, LAST_DAY_OF_MONTH]))


def _list_offsets(dates: Sequence[date]) -> list[int]:
    """Return the candidate numbers of days from OFFSET_ORIGIN_DAY to the due date."""
    # Each of these dates is in the month of the latest origin before the posting.
    month_dates = [day - timedelta(day.day if day.day <= OFFSET_ORIGIN_DAY else 0) for day in dates]
    origins = [day.replace(day=OFFSET_ORIGIN_DAY) for day in month_dates]
    return [mode((day - origin).days for day, origin in zip(dates, origins, strict=True))]


def _match_dates(
    frequency: Frequency,
    schedule: Schedule,
    dates: Sequence[date],
    tolerance: int,
    min_on_time_share: float,
) -> ScheduleFit | None:
    max_late_days = FREQUENCY_LIMITS[frequency].max_gap
    due_dates = schedule.list_dates(
        dates[0] - timedelta(max_late_days), dates[-1] + timedelta(tolerance)
    )

    on_time = _match_on_time_postings(due_dates, dates, tolerance)
    if len(on_time) < max(MIN_OCCURRENCE_COUNT, min_on_time_share * len(dates)):
        return None
    late = _match_late_postings(due_dates, dates, on_time, max_late_days)
    settled_dates = sorted(on_time | late)
    period_count = due_dates.index(settled_dates[-1]) - due_dates.index(settled_dates[0]) + 1
    if len(settled_dates) < MIN_MATCHED_SHARE * max(len(dates), period_count):
        return None
    total_error = sum(abs((posted - due).days) for due, posted in on_time.items())
    total_error += (len(dates) - len(on_time)) * (tolerance + 1)
    return ScheduleFit(
        frequency=frequency,
        schedule=schedule,
        last_due_date=settled_dates[-1],
        unmatched_dates=frozenset(dates).difference(on_time.values(), late.values()),
        total_error=total_error,
    )


def _match_on_time_postings(
    due_dates: Sequence[date], posting_dates: Sequence[date], tolerance: int
) -> dict[date, date]:
    """Return the posting date of each due date that has one within tolerance days."""
    nearest_dates = {due: find_nearest_date(posting_dates, due) for due in due_dates}
    return {
        due: posted
        for due, posted in nearest_dates.items()
        if abs((posted - due).days) <= tolerance
    }


def _match_late_postings(
    due_dates: Sequence[date],
    posting_dates: Sequence[date],
    on_time: dict[date, date],
    max_late_days: int,
) -> dict[date, date]:
    """Let each other posting settle the latest open due date before it."""
    late: dict[date, date] = {}
    for posted in sorted(set(posting_dates).difference(on_time.values())):
        open_dates = [
            due
            for due in due_dates
            if 0 < (posted - due).days <= max_late_days and due not in on_time and due not in late
        ]
        if open_dates:
            late[open_dates[-1]] = posted
    return late


def find_nearest_date(dates: Sequence[date], target: date) -> date:
    index = bisect_left(dates, target)
    return min(dates[max(index - 1, 0) : index + 1], key=lambda day: abs(day - target))
