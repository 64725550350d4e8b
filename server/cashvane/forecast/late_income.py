"""Counts recurring income gradually, by how late its payer has been."""

from bisect import bisect_right
from collections import Counter, defaultdict
from datetime import date, timedelta
from decimal import Decimal

from cashvane.forecast.item_projection import ItemProjection
from cashvane.forecast.recurring import OVERDUE_INCOME_DELAY, Occurrence, RecurringItem
from cashvane.forecast.schedule_fitting import FREQUENCY_LIMITS
from cashvane.forecast.schedules import WeekendShift, shift_to_banking_day

MAX_DELAY_COUNT = 24
# A posting that precedes a due date by more than this is a late payment of the previous one.
MAX_EARLY_DAYS = 6
# Income that is already overdue can be later than ever before: these count as two more samples.
UNPRECEDENTED_DELAYS = (OVERDUE_INCOME_DELAY, timedelta(28))


def compute_delay_corrections(projection: ItemProjection) -> dict[date, Decimal]:
    """Return the daily amounts that spread each payment from its expected date over its delays."""
    corrections: dict[date, Decimal] = defaultdict(Decimal)
    if projection.item.amount < 0:
        return corrections
    delay_counts = _count_past_delays(projection.item)
    for occurrence, amount in projection.amounts.items():
        arrival_counts = _count_arrival_dates(projection.item, occurrence, delay_counts)
        for day, count in arrival_counts.items():
            share = round(amount * count / arrival_counts.total(), 2)
            corrections[day] += share
            corrections[occurrence.expected_date] -= share
    return corrections


def _count_past_delays(item: RecurringItem) -> Counter[timedelta]:
    limits = FREQUENCY_LIMITS[item.fit.frequency]
    early_period = timedelta(min(limits.tolerance, MAX_EARLY_DAYS))
    posting_dates = list(item.past_amounts)[-MAX_DELAY_COUNT:]
    due_dates = item.fit.schedule.list_dates(
        posting_dates[0] - timedelta(2 * limits.max_gap), posting_dates[-1] + early_period
    )
    return Counter(
        day - due_dates[bisect_right(due_dates, day + early_period) - 1] for day in posting_dates
    )


def _count_arrival_dates(
    item: RecurringItem, occurrence: Occurrence, delay_counts: Counter[timedelta]
) -> Counter[date]:
    """Apply each past delay to the occurrence, and keep the dates that are still possible."""
    account = item.account
    posts_on_any_day = item.get_holiday_shift() is WeekendShift.NONE
    shift = WeekendShift.NONE if posts_on_any_day else WeekendShift.NEXT_WEEKDAY
    start = occurrence.due_date if occurrence.is_overdue else occurrence.expected_date
    arrival_counts: Counter[date] = Counter()
    for delay, count in delay_counts.items():
        day = shift_to_banking_day(start + delay, shift, account.bank_holidays) if delay else start
        if day >= account.data_end:
            arrival_counts[day] += count
    if occurrence.is_overdue:
        arrival_counts.update(account.data_end + delay for delay in UNPRECEDENTED_DELAYS)
    return arrival_counts
