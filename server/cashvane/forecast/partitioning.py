"""Splits one counterparty's postings into the series that each follow a schedule.

Most counterparties have no schedule, and a user has hundreds. The result is therefore cached by the
content of the postings.
"""

from collections import Counter
from collections.abc import Container, Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import lru_cache

import numpy as np
from numpy.typing import NDArray

from cashvane.forecast.part_search import (
    AMOUNT,
    INDEX,
    Part,
    Payment,
    Payments,
    find_cluster_starts,
    find_parts,
    sum_by_day,
)
from cashvane.forecast.schedule_fitting import (
    MAX_FITTED_DATE_COUNT,
    MIN_OCCURRENCE_COUNT,
    NEW_ITEM_TOLERANCE_DAYS,
    ScheduleFit,
)
from cashvane.forecast.schedules import Frequency

# A one-time posting settles no due date if the regular amount is more than this multiple of it.
MAX_UNDERPAYMENT_RATIO = 4
# A key takes 13 bytes per posting, and a typical counterparty has 25.
CACHED_COUNTERPARTY_COUNT = 16_384

# A date ordinal, a signed amount in the base currency, and the one-time flag.
POSTING_DTYPE = np.dtype([("day", np.int32), ("hundredths", np.int64), ("is_one_time", np.bool_)])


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
    """Return the series in one counterparty's postings, an array of POSTING_DTYPE in any order."""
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
        payments = np.array([days, amounts, indexes]).T[np.lexsort((amounts, days))]
        one_time_payments: list[Payment] = []
        if one_time_indexes:
            is_one_time = postings["is_one_time"][payments[:, INDEX]]
            one_time_payments, payments = payments[is_one_time].tolist(), payments[~is_one_time]
        if len(payments):
            parts = _partition_payments(payments, one_time_payments)
            series += (_create_series(part, is_income, one_time_indexes) for part in parts)
    return tuple(item for item in series if item.amounts_by_date)


def _create_series(part: Part, is_income: bool, one_time_indexes: Container[int]) -> Series:
    totals = sum_by_day(
        [payment for payment in part.payments if payment[2] not in one_time_indexes]
    )
    return Series(
        fit=part.fit,
        is_income=is_income,
        posting_indexes=np.array([index for _, _, index in part.payments]),
        last_date=date.fromordinal(part.payments[-1][0]),
        amounts_by_date={date.fromordinal(day): total for day, total in totals.items()},
    )


def _partition_payments(payments: Payments, one_time_payments: list[Payment]) -> list[Part]:
    """Include each of one_time_payments that settles a due date, at the nearest regular amount."""
    parts = find_parts(payments)
    for day, amount, index in one_time_payments[-MAX_FITTED_DATE_COUNT:]:
        regular_amount = _find_nearest_amount(payments, amount)
        if regular_amount > amount * MAX_UNDERPAYMENT_RATIO:
            continue
        payment = (day, regular_amount, index)
        extended_payments = np.array(sorted([*payments.tolist(), list(payment)]))
        extended_parts = find_parts(extended_payments)
        # An unusual amount long before the due date is a separate purchase or a deposit.
        is_unusual = len(find_cluster_starts(np.array([amount, regular_amount]))) > 0
        if is_unusual and _is_early(payment, extended_parts):
            continue
        settles_due_date = _count_occurrences(extended_parts) > _count_occurrences(parts)
        if settles_due_date and _preserves_frequencies(parts, extended_parts):
            payments, parts = extended_payments, extended_parts
    return parts


def _find_nearest_amount(payments: Payments, target: int) -> int:
    """Return the amount with the smallest ratio to target."""
    amounts: list[int] = payments[::-1, AMOUNT].tolist()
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
