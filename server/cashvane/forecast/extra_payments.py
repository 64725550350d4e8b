"""Finds the payments to one counterparty beyond its regular bills, such as a bonus."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta
from statistics import median, median_low

import numpy as np
from numpy.typing import NDArray

from cashvane.forecast.partitioning import MAX_UNDERPAYMENT_RATIO, Series
from cashvane.forecast.schedule_fitting import FREQUENCY_LIMITS, ScheduleFit, find_nearest_date

# The usual amount of a regular payment is the median of it and this many on each side.
NEIGHBOR_COUNT = 2
# A regular payment above this multiple of its usual amount may include another bill.
MIN_SURPLUS_RATIO = 1.4
# Below this multiple the surplus can be a season, which the regular item already projects.
MIN_EVIDENT_SURPLUS_RATIO = 2
# A missed due date is settled by another payment within this many periods.
MAX_LATE_PERIOD_COUNT = 2


@dataclass(frozen=True, slots=True)
class ExtraPayment:
    posted_date: date
    # Unsigned, in hundredths.
    amount: int
    posting_indexes: tuple[int, ...]
    # A payment that is not evidence can settle a due date, but cannot create an item.
    is_evidence: bool


def list_extra_payments(postings: NDArray[np.void], series: Sequence[Series]) -> list[ExtraPayment]:
    """Return the daily outflows of postings that series do not project, oldest first."""
    bills = [item for item in series if not item.is_income]
    is_extra = postings["hundredths"] < 0
    for bill in bills:
        is_extra[bill.posting_indexes] = False
    is_one_time = postings["is_one_time"]
    one_time_payments = _sum_postings(postings, is_extra & is_one_time, is_evidence=False)
    if bills:
        # A series also holds the off-schedule postings that are older than its fitted dates.
        largest_bill = max(bills, key=lambda bill: median(bill.amounts_by_date.values()))
        is_extra[largest_bill.posting_indexes] = True
        payments = _sum_postings(postings, is_extra & ~is_one_time, is_evidence=True)
        payments = list(_generate_extra_payments(payments, largest_bill))
    else:
        payments = _sum_postings(postings, is_extra & ~is_one_time, is_evidence=True)
    return sorted(payments + one_time_payments, key=lambda payment: payment.posted_date)


def _sum_postings(
    postings: NDArray[np.void], mask: NDArray[np.bool_], is_evidence: bool
) -> list[ExtraPayment]:
    """Return one payment per date of the postings in mask, oldest first."""
    days, hundredths = postings["day"].tolist(), postings["hundredths"].tolist()
    indexes_by_day: dict[int, list[int]] = defaultdict(list)
    for index in mask.nonzero()[0].tolist():
        indexes_by_day[days[index]].append(index)
    return [
        ExtraPayment(
            date.fromordinal(day), -sum(hundredths[i] for i in indexes), tuple(indexes), is_evidence
        )
        for day, indexes in sorted(indexes_by_day.items())
    ]


def _generate_extra_payments(payments: list[ExtraPayment], bill: Series) -> Iterator[ExtraPayment]:
    """Yield the payments that settle no due date of bill, and the surplus of those that do."""
    min_amount = median(bill.amounts_by_date.values()) * 100 / MAX_UNDERPAYMENT_RATIO
    first_date = next(iter(bill.amounts_by_date))
    regular_payments = _select_regular_payments(
        {
            payment.posted_date: payment
            for payment in payments
            if payment.amount >= min_amount and payment.posted_date >= first_date
        },
        bill.fit,
    )
    regular_dates = {payment.posted_date for payment in regular_payments}
    yield from (payment for payment in payments if payment.posted_date not in regular_dates)
    amounts = [payment.amount for payment in regular_payments]
    limits = FREQUENCY_LIMITS[bill.fit.frequency]
    max_gap = timedelta(limits.max_gap + limits.tolerance)
    for index, payment in enumerate(regular_payments):
        neighbor_amounts = amounts[max(index - NEIGHBOR_COUNT, 0) : index + NEIGHBOR_COUNT + 1]
        usual_amount = median_low(neighbor_amounts)
        if payment.amount > usual_amount * MIN_SURPLUS_RATIO:
            # Next to a missed period, the surplus is that period's late or early payment.
            has_gap = any(
                abs(adjacent.posted_date - payment.posted_date) > max_gap
                for adjacent in regular_payments[max(index - 1, 0) : index + 2]
            )
            is_evidence = not has_gap and payment.amount >= usual_amount * MIN_EVIDENT_SURPLUS_RATIO
            yield replace(payment, amount=payment.amount - usual_amount, is_evidence=is_evidence)


def _select_regular_payments(
    payments: Mapping[date, ExtraPayment], fit: ScheduleFit
) -> list[ExtraPayment]:
    """Return the payment of each settled due date. payments and the result are oldest first."""
    limits = FREQUENCY_LIMITS[fit.frequency]
    unmatched_dates = list(payments)
    start = unmatched_dates[0] - timedelta(limits.tolerance)
    open_due_dates = fit.schedule.list_dates(start, fit.last_due_date)
    # On-time payments match first, so that a missed due date does not take the next one's.
    for max_distance_days in (limits.tolerance, MAX_LATE_PERIOD_COUNT * limits.max_gap):
        due_dates, open_due_dates = open_due_dates, []
        for due_date in due_dates:
            day = find_nearest_date(unmatched_dates, due_date) if unmatched_dates else None
            if day and abs((day - due_date).days) <= max_distance_days:
                unmatched_dates.remove(day)
            else:
                open_due_dates.append(due_date)
    return [payments[day] for day in sorted(payments.keys() - unmatched_dates)]
