"""Finds the subsets of one counterparty's payments that each follow a schedule."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

import numpy as np
from numpy.typing import NDArray

from cashvane.forecast.amounts import has_fixed_amount
from cashvane.forecast.schedule_fitting import (
    ESTABLISHED_DATE_COUNT,
    MAX_LONG_SERIES_DATE_COUNT,
    MIN_OCCURRENCE_COUNT,
    ScheduleFit,
    can_fit_schedule,
    fit_schedule,
)
from cashvane.forecast.schedules import OCCURRENCES_PER_YEAR

# Sorted amounts belong to different clusters when the larger exceeds this percent of the smaller.
CLUSTER_GAP_PERCENT = 140.0
# Largest ratio between the amounts of a part that has few occurrences.
MAX_NEW_PART_AMOUNT_RATIO = 4

# (date ordinal, unsigned amount, index of the posting).
Payment = tuple[int, int, int]
# One Payment per row, sorted. Most have no schedule and never become tuples.
Payments = NDArray[np.int64]
DAY, AMOUNT, INDEX = range(3)
Splitter = Callable[[Payments], list[Payments]]


@dataclass(frozen=True, slots=True)
class Part:
    fit: ScheduleFit
    payments: tuple[Payment, ...]


def find_parts(payments: Payments) -> list[Part]:
    """Return the partition that explains the most payments.

    One provider can collect wages, payroll tax and a fee, and rent can be one check among many.
    The payments are therefore fitted whole, by amount cluster and by exact amount.
    """
    return _find_best_parts(payments, (_split_by_amount_cluster, _split_by_exact_amount))


def sum_by_day(payments: Iterable[Payment]) -> dict[int, Decimal]:
    totals: dict[int, int] = defaultdict(int)
    for day, amount, _ in payments:
        totals[day] += amount
    return {day: Decimal(total) / 100 for day, total in totals.items()}


def find_cluster_starts(amounts: NDArray[np.int64]) -> NDArray[np.int64]:
    """Return the smallest amount of each cluster but the first, ascending."""
    amounts = np.sort(amounts)
    return amounts[1:][amounts[1:] * 100.0 > amounts[:-1] * CLUSTER_GAP_PERCENT]


def _find_best_parts(payments: Payments, splitters: Sequence[Splitter]) -> list[Part]:
    if len(payments) < MIN_OCCURRENCE_COUNT or payments[0, DAY] == payments[-1, DAY]:
        return []
    whole = _fit_part(payments)
    parts = _find_split_parts(payments, splitters)
    if whole is None:
        return parts
    explains_as_much = sum(len(part.payments) for part in parts) >= len(whole.payments)
    if explains_as_much and _are_concurrent(parts):
        return parts
    return parts if any(_is_separate_fixed_item(part, whole) for part in parts) else [whole]


def _find_split_parts(payments: Payments, splitters: Sequence[Splitter]) -> list[Part]:
    """Return the parts in the subsets of the first splitter that divides payments."""
    for index, split_payments in enumerate(splitters):
        subsets = split_payments(payments)
        if len(subsets) > 1:
            finer_splitters = splitters[index + 1 :]
            return [
                part for subset in subsets for part in _find_best_parts(subset, finer_splitters)
            ]
    return []


def _is_separate_fixed_item(part: Part, whole: Part) -> bool:
    """One exact amount on a slower schedule is better evidence than the fit of the whole."""
    part_count = OCCURRENCES_PER_YEAR[part.fit.frequency]
    whole_count = OCCURRENCES_PER_YEAR[whole.fit.frequency]
    return part_count * 2 <= whole_count and len({amount for _, amount, _ in part.payments}) == 1


def _are_concurrent(parts: list[Part]) -> bool:
    """Consecutive parts are one item before and after a price change, not separate items."""
    latest_start = max(part.payments[0][0] for part in parts)
    return sum(part.payments[-1][0] >= latest_start for part in parts) > 1


def _fit_part(payment_array: Payments) -> Part | None:
    days = payment_array[:, DAY]
    earlier_days = days[:-1][days[:-1] != days[1:]]
    if not can_fit_schedule([*earlier_days[-MAX_LONG_SERIES_DATE_COUNT:].tolist(), int(days[-1])]):
        return None
    payments: list[Payment] = list(map(tuple, payment_array.tolist()))
    totals = sum_by_day(payments)
    amounts = list(totals.values())
    is_new = len(totals) < ESTABLISHED_DATE_COUNT
    if is_new and max(amounts) > min(amounts) * MAX_NEW_PART_AMOUNT_RATIO:
        return None
    fit = fit_schedule([date.fromordinal(day) for day in totals], has_fixed_amount(amounts))
    if fit is None:
        return None
    unmatched_days = {day.toordinal() for day in fit.unmatched_dates}
    return Part(fit, tuple(payment for payment in payments if payment[0] not in unmatched_days))


def _split_by_amount_cluster(payments: Payments) -> list[Payments]:
    cluster_starts = find_cluster_starts(payments[:, AMOUNT])
    if not len(cluster_starts):
        return [payments]
    cluster_indexes = cluster_starts.searchsorted(payments[:, AMOUNT], "right")
    return [payments[cluster_indexes == index] for index in range(len(cluster_starts) + 1)]


def _split_by_exact_amount(payments: Payments) -> list[Payments]:
    """Return one subset per repeated amount, and one subset with any other payments."""
    amounts = payments[:, AMOUNT]
    sorted_amounts, lag = np.sort(amounts), MIN_OCCURRENCE_COUNT - 1
    repeated_amounts = sorted_amounts[lag:][sorted_amounts[lag:] == sorted_amounts[:-lag]]
    if not len(repeated_amounts):
        return [payments]
    subsets = [payments[amounts == amount] for amount in np.unique(repeated_amounts)]
    other_payments = payments[~np.isin(amounts, repeated_amounts)]
    return [*subsets, other_payments] if len(other_payments) else subsets
