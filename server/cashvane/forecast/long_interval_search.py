"""Finds one counterparty's yearly and half-yearly bills among its extra payments."""

from dataclasses import replace
from datetime import date, timedelta
from decimal import Decimal
from functools import lru_cache

import numpy as np

from cashvane.forecast.extra_payments import ExtraPayment, list_extra_payments
from cashvane.forecast.long_interval_fitting import LongIntervalPart, find_long_interval_parts
from cashvane.forecast.partitioning import (
    MAX_UNDERPAYMENT_RATIO,
    POSTING_DTYPE,
    Series,
    partition_postings,
)
from cashvane.forecast.schedule_fitting import ScheduleFit

# Every extra payment that is within this factor of the largest must follow a schedule.
ISOLATION_RATIO = 4
# A payment outside the fit settles a due date that is at most this far away.
SETTLEMENT_PERIOD = timedelta(30)
# Only counterparties with large outflows are searched, and they share keys with partition_postings.
CACHED_COUNTERPARTY_COUNT = 4096


def partition_material_postings(
    serialized_postings: bytes, material_amount: float, observes_lunar_new_year: bool
) -> list[Series]:
    """Extend partition_postings by the long-interval bills of at least material_amount."""
    series = list(partition_postings(serialized_postings))
    bills = [
        bill
        for bill in _find_long_interval_bills(serialized_postings, observes_lunar_new_year)
        if max(bill.amounts_by_date.values()) * 100 >= material_amount
    ]
    if not bills:
        return series
    bill_dates = {day for bill in bills for day in (*bill.amounts_by_date, bill.last_date)}
    return [item if item.is_income else _drop_amounts(item, bill_dates) for item in series] + bills


def _drop_amounts(series: Series, dates: set[date]) -> Series:
    """Wages that were paid together with a bonus must not count as a rise."""
    amounts = {day: amount for day, amount in series.amounts_by_date.items() if day not in dates}
    return replace(series, amounts_by_date=amounts) if amounts else series


@lru_cache(maxsize=CACHED_COUNTERPARTY_COUNT)
def _find_long_interval_bills(
    serialized_postings: bytes, observes_lunar_new_year: bool
) -> tuple[Series, ...]:
    postings = np.frombuffer(serialized_postings, POSTING_DTYPE)
    payments = list_extra_payments(postings, partition_postings(serialized_postings))
    evidence = [payment for payment in payments if payment.is_evidence]
    largest_amount = max((payment.amount for payment in evidence), default=0)
    large_payments = [each for each in evidence if each.amount * ISOLATION_RATIO > largest_amount]
    parts = find_long_interval_parts(large_payments, observes_lunar_new_year)
    other_payments = [payment for payment in payments if payment not in large_payments]
    return tuple(_create_series(part, other_payments) for part in parts)


def _create_series(part: LongIntervalPart, other_payments: list[ExtraPayment]) -> Series:
    fit, payments = part.fit, list(part.payments)
    min_amount = payments[-1].amount / MAX_UNDERPAYMENT_RATIO
    for payment in other_payments:
        if payment.amount >= min_amount and (settled_fit := _settle_due_date(fit, payment)):
            fit = settled_fit
            payments.append(payment)
    return Series(
        fit=fit,
        is_income=False,
        posting_indexes=np.concatenate([payment.posting_indexes for payment in payments]),
        last_date=payments[-1].posted_date,
        amounts_by_date={each.posted_date: Decimal(each.amount) / 100 for each in part.payments},
    )


def _settle_due_date(fit: ScheduleFit, payment: ExtraPayment) -> ScheduleFit | None:
    """Return fit after payment, or None if no open due date is within SETTLEMENT_PERIOD of it."""
    start = max(fit.last_due_date + timedelta(1), payment.posted_date - SETTLEMENT_PERIOD)
    due_dates = fit.schedule.list_dates(start, payment.posted_date + SETTLEMENT_PERIOD)
    return replace(fit, last_due_date=due_dates[0]) if due_dates else None
