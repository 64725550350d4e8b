"""Splits one counterparty's postings into the series that each follow a schedule.

Most counterparties have no schedule, and a user has hundreds. The search therefore runs on tuples
of integers, and its result is cached by the content of the postings.
"""

from bisect import bisect_right
from collections import Counter, defaultdict
from collections.abc import Callable, Container, Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import lru_cache
from itertools import pairwise
from operator import itemgetter

import numpy as np
from numpy.typing import NDArray

from cashvane.forecast.amounts import has_fixed_amount
from cashvane.forecast.schedule_fitting import (
    ESTABLISHED_DATE_COUNT,
    MAX_FITTED_DATE_COUNT,
    MIN_OCCURRENCE_COUNT,
    NEW_ITEM_TOLERANCE_DAYS,
    ScheduleFit,
    can_fit_schedule,
    fit_schedule,
)
from cashvane.forecast.schedules import OCCURRENCES_PER_YEAR, Frequency

# Sorted amounts belong to different clusters when the larger exceeds this percent of the smaller.
CLUSTER_GAP_PERCENT = 140
# Largest ratio between the amounts of a part that has few occurrences.
MAX_NEW_PART_AMOUNT_RATIO = 4
# A one-time posting settles no due date if the regular amount is more than this multiple of it.
MAX_UNDERPAYMENT_RATIO = 4
# A key takes 13 bytes per posting, and a typical counterparty has 25.
CACHED_COUNTERPARTY_COUNT = 16_384

# A date ordinal, a signed amount in the base currency, and the one-time flag.
POSTING_DTYPE = np.dtype([("day", np.int32), ("hundredths", np.int64), ("is_one_time", np.bool_)])

# (date ordinal, unsigned amount, index of the posting). Every list of payments is sorted.
Payment = tuple[int, int, int]
Splitter = Callable[[list[Payment]], list[list[Payment]]]


@dataclass(frozen=True, slots=True)
class Part:
    fit: ScheduleFit
    payments: tuple[Payment, ...]


@dataclass(frozen=True, slots=True)
class Series:
    fit: ScheduleFit
    is_income: bool
    # Oldest posting first. Includes the one-time postings that settle a due date.
    posting_indexes: NDArray[np.int64]
    last_date: date
    # Unsigned and oldest first, without one-time postings.
    amounts_by_date: Mapping[date, Decimal]


@lru_cache(maxsize=CACHED_COUNTERPARTY_COUNT)
def partition_postings(serialized_postings: bytes) -> tuple[Series, ...]:
    """Return the series in one counterparty's postings, an array of POSTING_DTYPE in any order.

    One provider can collect wages, payroll tax and a fee, and rent can be one check among many.
    The postings of each sign are therefore fitted whole, by amount cluster and by exact amount,
    and the partition that explains the most postings is used.
    """
    postings = np.frombuffer(serialized_postings, POSTING_DTYPE)
    one_time_indexes = set(postings["is_one_time"].nonzero()[0].tolist())
    series: list[Series] = []
    for is_income, mask in (
        (False, postings["hundredths"] < 0),
        (True, postings["hundredths"] > 0),
    ):
        indexes = mask.nonzero()[0]
        if len(indexes) < MIN_OCCURRENCE_COUNT:
            continue
        days, amounts = postings["day"][indexes], np.abs(postings["hundredths"][indexes])
        payments = sorted(zip(days.tolist(), amounts.tolist(), indexes.tolist(), strict=True))
        one_time_payments: list[Payment] = []
        if one_time_indexes:
            one_time_payments = [payment for payment in payments if payment[2] in one_time_indexes]
            payments = [payment for payment in payments if payment[2] not in one_time_indexes]
        if payments:
            parts = _partition_payments(payments, one_time_payments)
            series += (_create_series(part, is_income, one_time_indexes) for part in parts)
    return tuple(item for item in series if item.amounts_by_date)


def _create_series(part: Part, is_income: bool, one_time_indexes: Container[int]) -> Series:
    totals = _sum_by_day(
        [payment for payment in part.payments if payment[2] not in one_time_indexes]
    )
    return Series(
        fit=part.fit,
        is_income=is_income,
        posting_indexes=np.array([index for _, _, index in part.payments]),
        last_date=date.fromordinal(part.payments[-1][0]),
        amounts_by_date={date.fromordinal(day): total for day, total in totals.items()},
    )


def _sum_by_day(payments: Sequence[Payment]) -> dict[int, Decimal]:
    totals: dict[int, int] = defaultdict(int)
    for day, amount, _ in payments:
        totals[day] += amount
    return {day: Decimal(total) / 100 for day, total in totals.items()}


def _partition_payments(payments: list[Payment], one_time_payments: list[Payment]) -> list[Part]:
    """Include each of one_time_payments that settles a due date, at the nearest regular amount."""
    splitters = (_split_by_amount_cluster, _split_by_exact_amount)
    parts = _find_best_parts(payments, splitters)
    for day, amount, index in one_time_payments[-MAX_FITTED_DATE_COUNT:]:
        regular_amount = _find_nearest_amount(payments, amount)
        if regular_amount > amount * MAX_UNDERPAYMENT_RATIO:
            continue
        payment = (day, regular_amount, index)
        extended_payments = sorted([*payments, payment])
        extended_parts = _find_best_parts(extended_payments, splitters)
        # An unusual amount long before the due date is a separate purchase or a deposit.
        is_unusual = bool(_list_cluster_starts((amount, regular_amount)))
        if is_unusual and _is_early(payment, extended_parts):
            continue
        settles_due_date = _count_occurrences(extended_parts) > _count_occurrences(parts)
        if settles_due_date and _preserves_frequencies(parts, extended_parts):
            payments, parts = extended_payments, extended_parts
    return parts


def _find_nearest_amount(payments: list[Payment], target: int) -> int:
    """Return the amount with the smallest ratio to target."""
    amounts = (amount for _, amount, _ in reversed(payments))
    return min(amounts, key=lambda amount: max(amount / target, target / amount))


def _is_early(payment: Payment, parts: list[Part]) -> bool:
    return any(
        part.fit.last_due_date.toordinal() - payment[0] > NEW_ITEM_TOLERANCE_DAYS
        for part in parts
        if part.payments[-1] == payment
    )


def _preserves_frequencies(parts: list[Part], extended_parts: list[Part]) -> bool:
    """A deposit between two rent payments must not make the rent semimonthly."""
    before = Counter(part.fit.frequency for part in parts)
    after = Counter(part.fit.frequency for part in extended_parts)
    return before <= after and set(after - before) <= {Frequency.MONTHLY, Frequency.QUARTERLY}


def _count_occurrences(parts: list[Part]) -> int:
    return sum(len({day for day, _, _ in part.payments}) for part in parts)


def _find_best_parts(payments: list[Payment], splitters: Sequence[Splitter]) -> list[Part]:
    if len(payments) < MIN_OCCURRENCE_COUNT:
        return []
    whole = _fit_part(payments)
    parts = _find_split_parts(payments, splitters)
    if whole is None:
        return parts
    explains_as_much = sum(len(part.payments) for part in parts) >= len(whole.payments)
    if explains_as_much and _are_concurrent(parts):
        return parts
    return parts if any(_is_separate_fixed_item(part, whole) for part in parts) else [whole]


def _find_split_parts(payments: list[Payment], splitters: Sequence[Splitter]) -> list[Part]:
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


def _fit_part(payments: list[Payment]) -> Part | None:
    if not can_fit_schedule(list(dict.fromkeys(map(itemgetter(0), payments)))):
        return None
    totals = _sum_by_day(payments)
    amounts = list(totals.values())
    is_new = len(totals) < ESTABLISHED_DATE_COUNT
    if is_new and max(amounts) > min(amounts) * MAX_NEW_PART_AMOUNT_RATIO:
        return None
    fit = fit_schedule([date.fromordinal(day) for day in totals], has_fixed_amount(amounts))
    if fit is None:
        return None
    unmatched_days = {day.toordinal() for day in fit.unmatched_dates}
    return Part(fit, tuple(payment for payment in payments if payment[0] not in unmatched_days))


def _list_cluster_starts(amounts: Iterable[int]) -> list[int]:
    """Return the smallest amount of each cluster but the first, ascending."""
    return [
        larger
        for smaller, larger in pairwise(sorted(amounts))
        if larger * 100 > smaller * CLUSTER_GAP_PERCENT
    ]


def _split_by_amount_cluster(payments: list[Payment]) -> list[list[Payment]]:
    cluster_starts = _list_cluster_starts(map(itemgetter(1), payments))
    if not cluster_starts:
        return [payments]
    clusters: list[list[Payment]] = [[] for _ in range(len(cluster_starts) + 1)]
    for payment in payments:
        clusters[bisect_right(cluster_starts, payment[1])].append(payment)
    return clusters


def _split_by_exact_amount(payments: list[Payment]) -> list[list[Payment]]:
    """Return one subset per repeated amount, and one subset with all other payments."""
    counts = Counter(map(itemgetter(1), payments))
    if max(counts.values()) < MIN_OCCURRENCE_COUNT:
        return [payments]
    subsets: dict[int | None, list[Payment]] = defaultdict(list)
    for payment in payments:
        amount = payment[1]
        subsets[amount if counts[amount] >= MIN_OCCURRENCE_COUNT else None].append(payment)
    return list(subsets.values())
