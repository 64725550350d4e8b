"""Matches a statement's rows with a connected account's, by amount and near date.

Descriptions are ignored, because a bank words them differently in its files and in its feed.
"""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from typing import Protocol

from cashvane.statements.coverage import Period

# A file can state the purchase date and the feed the posting date, across a long weekend.
MAX_OFFSET_DAYS = 5
MAX_OFFSET = timedelta(days=MAX_OFFSET_DAYS)

_RowKey = tuple[Decimal, int]


class DatedAmount(Protocol):
    @property
    def posted_date(self) -> date: ...

    @property
    def amount(self) -> Decimal: ...


@dataclass(frozen=True, slots=True)
class History:
    """Rows from one origin, and the periods for which that origin lists every row."""

    rows: Sequence[DatedAmount]
    periods: Sequence[Period]


def match_rows(file: History, bank: History) -> dict[int, int]:
    """Return the index in `bank.rows` for each index in `file.rows` that has a match.

    Matches are one-to-one. One of the two rows must lie in the other side's periods, so that a
    daily fare in a statement that ends where the feed begins is not taken for the next day's.
    """
    file_indexes, bank_indexes = _group_indexes(file.rows), _group_indexes(bank.rows)
    matches = {}
    for offset in _rank_offsets(file_indexes, bank_indexes):
        for (amount, day), indexes in list(file_indexes.items()):
            candidates = bank_indexes.get((amount, day + offset))
            if not candidates or not (
                is_covered(file.rows[indexes[0]].posted_date, bank.periods)
                or is_covered(bank.rows[candidates[0]].posted_date, file.periods)
            ):
                continue
            while indexes and candidates:
                matches[indexes.pop()] = candidates.pop()
            if not indexes:
                del file_indexes[amount, day]
    return matches


def is_covered(value: date, periods: Iterable[Period]) -> bool:
    return any(start_date <= value <= end_date for start_date, end_date in periods)


def _group_indexes(rows: Sequence[DatedAmount]) -> dict[_RowKey, list[int]]:
    indexes: defaultdict[_RowKey, list[int]] = defaultdict(list)
    for index, row in enumerate(rows):
        indexes[row.amount, row.posted_date.toordinal()].append(index)
    return dict(indexes)


def _rank_offsets(
    file_indexes: dict[_RowKey, list[int]], bank_indexes: dict[_RowKey, list[int]]
) -> list[int]:
    """Return the day offsets, first the one at which most distinct amounts match.

    With a feed that is always two days behind, the closest date is the wrong one for an amount
    that occurs daily.
    """

    def count_amounts(offset: int) -> int:
        return len(
            {amount for amount, day in file_indexes if (amount, day + offset) in bank_indexes}
        )

    offsets = sorted(range(-MAX_OFFSET_DAYS, MAX_OFFSET_DAYS + 1), key=abs)
    usual_offset = max(offsets, key=count_amounts)
    return sorted(offsets, key=lambda offset: abs(offset - usual_offset))
