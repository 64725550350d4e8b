"""Splits one counterparty's postings into the parts that each follow a schedule.

Most counterparties have no schedule, and a user has hundreds. The search therefore runs on tuples
of integers, before any Entry is built, and its result is cached by their content.
"""

import marshal
from collections import Counter, defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import lru_cache
from operator import itemgetter

from cashvane.forecast.amounts import has_fixed_amount
from cashvane.forecast.schedule_fitting import (
    ESTABLISHED_DATE_COUNT,
    MAX_FITTED_DATE_COUNT,
    MIN_OCCURRENCE_COUNT,
    NEW_ITEM_TOLERANCE_DAYS,
    ScheduleFit,
    fit_schedule,
    list_possible_frequencies,
)
from cashvane.forecast.schedules import OCCURRENCES_PER_YEAR, Frequency

# Sorted amounts belong to different clusters when the larger exceeds this percent of the smaller.
CLUSTER_GAP_PERCENT = 140
# Largest ratio between the amounts of a part that has few occurrences.
MAX_NEW_PART_AMOUNT_RATIO = 4
# A one-time posting settles no due date if the regular amount is more than this multiple of it.
MAX_UNDERPAYMENT_RATIO = 4
# A key takes 16 bytes per posting and a typical counterparty has 20, so about 10 MB in total.
CACHED_COUNTERPARTY_COUNT = 16_384
# The latest format in which the bytes depend only on the values, not on object identity.
MARSHAL_VERSION = 2

# (date ordinal, signed amount in hundredths of the base currency, is_one_time)
Posting = tuple[int, int, bool]
# (date ordinal, unsigned amount, index of the Posting). Every list of payments is sorted.
Payment = tuple[int, int, int]
Splitter = Callable[[list[Payment]], list[list[Payment]]]


@dataclass(frozen=True, slots=True)
class Part:
    fit: ScheduleFit
    payments: tuple[Payment, ...]

    def list_indexes(self) -> list[int]:
        """Return the indexes of the part's postings, oldest posting first."""
        return [index for _, _, index in self.payments]


def partition_postings(postings: list[Posting]) -> tuple[Part, ...]:
    """Return the parts of postings, which share one counterparty and can be in any order.

    One provider can collect wages, payroll tax and a fee, and rent can be one check among many.
    The postings of each sign are therefore fitted whole, by amount cluster and by exact amount,
    and the partition that explains the most postings is used.
    """
    return _partition_serialized_postings(marshal.dumps(postings, MARSHAL_VERSION))


@lru_cache(maxsize=CACHED_COUNTERPARTY_COUNT)
def _partition_serialized_postings(serialized_postings: bytes) -> tuple[Part, ...]:
    postings: list[Posting] = marshal.loads(serialized_postings)
    regular: dict[bool, list[Payment]] = defaultdict(list)
    one_time: dict[bool, list[Payment]] = defaultdict(list)
    for index, (day, amount, is_one_time) in enumerate(postings):
        if amount:
            (one_time if is_one_time else regular)[amount > 0].append((day, abs(amount), index))
    return tuple(
        part
        for is_income, payments in sorted(regular.items())
        for part in _partition_payments(sorted(payments), sorted(one_time[is_income]))
    )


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
        is_unusual = _are_separate_clusters(*sorted((amount, regular_amount)))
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
    totals = dict.fromkeys(map(itemgetter(0), payments), 0)
    if not list_possible_frequencies(list(totals)):
        return None
    for day, amount, _ in payments:
        totals[day] += amount
    amounts = totals.values()
    is_new = len(totals) < ESTABLISHED_DATE_COUNT
    if is_new and max(amounts) > min(amounts) * MAX_NEW_PART_AMOUNT_RATIO:
        return None
    is_amount_fixed = has_fixed_amount([Decimal(amount) / 100 for amount in amounts])
    fit = fit_schedule([date.fromordinal(day) for day in totals], is_amount_fixed)
    if fit is None:
        return None
    unmatched_days = {day.toordinal() for day in fit.unmatched_dates}
    return Part(fit, tuple(payment for payment in payments if payment[0] not in unmatched_days))


def _are_separate_clusters(smaller_amount: int, larger_amount: int) -> bool:
    return larger_amount * 100 > smaller_amount * CLUSTER_GAP_PERCENT


def _split_by_amount_cluster(payments: list[Payment]) -> list[list[Payment]]:
    clusters: list[list[Payment]] = []
    previous_amount = 0
    for payment in sorted(payments, key=itemgetter(1)):
        if _are_separate_clusters(previous_amount, payment[1]):
            clusters.append([])
        clusters[-1].append(payment)
        previous_amount = payment[1]
    return [payments] if len(clusters) == 1 else [sorted(cluster) for cluster in clusters]


def _split_by_exact_amount(payments: list[Payment]) -> list[list[Payment]]:
    """Return one subset per repeated amount, and one subset with all other payments."""
    amounts = list(map(itemgetter(1), payments))
    if len(set(amounts)) == len(amounts):
        return [payments]
    counts = Counter(amounts)
    subsets: dict[int | None, list[Payment]] = defaultdict(list)
    for amount, payment in zip(amounts, payments, strict=True):
        subsets[amount if counts[amount] >= MIN_OCCURRENCE_COUNT else None].append(payment)
    return list(subsets.values())
