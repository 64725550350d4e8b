"""Counts recurring income gradually, by how late its payer has been."""

from bisect import bisect_right
from collections import Counter, defaultdict
from collections.abc import Mapping
from datetime import date, timedelta
from decimal import Decimal
from math import exp
from statistics import fmean

from cashvane.forecast.item_projection import ItemProjection
from cashvane.forecast.recurring import OVERDUE_INCOME_DELAY, RecurringItem
from cashvane.forecast.schedule_fitting import FREQUENCY_LIMITS
from cashvane.forecast.schedules import (
    OCCURRENCES_PER_YEAR,
    WeekendShift,
    is_banking_day,
    list_days,
    shift_to_banking_day,
)

MAX_DELAY_COUNT = 24
# A posting that precedes a due date by more than this is a late payment of the previous one.
MAX_EARLY_DAYS = 6
# A payment that misses only this many banking days is no evidence that its payer has left.
GRACE_BANKING_DAY_COUNT = 2
# Priors for a payer who is overdue.
YEARLY_CHURN_RATE = 0.12
MIN_LATE_PROBABILITY = 0.05
PRIOR_DELAY_DAYS = [OVERDUE_INCOME_DELAY.days] * 3
# Overdue income is spread over this many days after the account's data_end.
OVERDUE_SPREAD_DAYS = 42


def compute_delay_corrections(projection: ItemProjection) -> dict[date, Decimal]:
    """Return the daily amounts that move each payment from its expected date to its likely dates.

    A payer who is overdue may have left, so every later payment is discounted too.
    """
    item = projection.item
    corrections: dict[date, Decimal] = defaultdict(Decimal)
    if item.amount < 0:
        return corrections
    delay_counts = _count_past_delays(item)
    retention = _estimate_retention(item, delay_counts)
    for occurrence, amount in projection.amounts.items():
        weights: Mapping[date, float]
        if occurrence.is_overdue:
            weights = _weight_overdue_dates(item, delay_counts)
        else:
            arrival_counts = _count_arrival_dates(item, occurrence.expected_date, delay_counts)
            weights = arrival_counts or {occurrence.expected_date: 1}
        total_weight = sum(weights.values())
        for day, weight in weights.items():
            corrections[day] += round(amount * Decimal(retention * weight / total_weight), 2)
        corrections[occurrence.expected_date] -= amount
    return corrections


def _count_past_delays(item: RecurringItem) -> Counter[int]:
    """Count the postings by the number of days since their due date."""
    limits = FREQUENCY_LIMITS[item.fit.frequency]
    early_period = timedelta(min(limits.tolerance, MAX_EARLY_DAYS))
    posting_dates = list(item.past_amounts)[-MAX_DELAY_COUNT:]
    due_dates = item.fit.schedule.list_dates(
        posting_dates[0] - timedelta(2 * limits.max_gap), posting_dates[-1] + early_period
    )
    return Counter(
        (day - due_dates[bisect_right(due_dates, day + early_period) - 1]).days
        for day in posting_dates
    )


def _count_arrival_dates(
    item: RecurringItem, expected_date: date, delay_counts: Counter[int]
) -> Counter[date]:
    """Apply each past delay to expected_date, and keep the dates that are still possible."""
    arrival_counts: Counter[date] = Counter()
    for delay, count in delay_counts.items():
        day = _get_posting_date(item, expected_date + timedelta(delay)) if delay else expected_date
        if day >= item.account.data_end:
            arrival_counts[day] += count
    return arrival_counts


def _estimate_retention(item: RecurringItem, delay_counts: Counter[int]) -> float:
    """Return the probability that the payer has not left (Bayes' rule)."""
    overdue_days = _count_overdue_days(item)
    if not overdue_days:
        return 1
    late_share = len(_list_late_delays(delay_counts)) / delay_counts.total()
    tail_share = exp(-(overdue_days - 1) / _estimate_mean_delay(delay_counts))
    late_probability = max(late_share, MIN_LATE_PROBABILITY) * tail_share
    churn_probability = YEARLY_CHURN_RATE / OCCURRENCES_PER_YEAR[item.fit.frequency]
    return late_probability / (late_probability + churn_probability)


def _count_overdue_days(item: RecurringItem) -> int:
    """Count from the first unsettled due date, or return 0 within the grace period."""
    data_end = item.account.data_end
    due_dates = item.fit.schedule.list_dates(item.fit.last_due_date + timedelta(1), data_end)
    # data_end is left out because the bank can still add rows to it.
    past_days = list_days(due_dates[0], data_end - timedelta(1)) if due_dates else []
    banking_days = [day for day in past_days if is_banking_day(day, item.account.bank_holidays)]
    if len(banking_days) <= GRACE_BANKING_DAY_COUNT:
        return 0
    return (data_end - banking_days[0]).days


def _weight_overdue_dates(item: RecurringItem, delay_counts: Counter[int]) -> dict[date, float]:
    """Delays are exponential, so the remaining delay does not depend on the elapsed one."""
    mean_delay = _estimate_mean_delay(delay_counts)
    weights: dict[date, float] = defaultdict(float)
    for delay in range(1, OVERDUE_SPREAD_DAYS + 1):
        day = _get_posting_date(item, item.account.data_end + timedelta(delay))
        weights[day] += exp(-delay / mean_delay)
    return weights


def _list_late_delays(delay_counts: Counter[int]) -> list[int]:
    return [delay for delay in delay_counts.elements() if delay > 0]


def _estimate_mean_delay(delay_counts: Counter[int]) -> float:
    return fmean(_list_late_delays(delay_counts) + PRIOR_DELAY_DAYS)


def _get_posting_date(item: RecurringItem, day: date) -> date:
    if item.get_holiday_shift() is WeekendShift.NONE:
        return day
    return shift_to_banking_day(day, WeekendShift.NEXT_WEEKDAY, item.account.bank_holidays)
