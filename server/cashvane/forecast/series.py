"""The entries of one counterparty that follow one schedule."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from cashvane.forecast.ledger import Entry, EntryKind
from cashvane.forecast.partitioning import Posting, partition_postings
from cashvane.forecast.schedule_fitting import ScheduleFit


@dataclass(frozen=True, slots=True)
class Series:
    fit: ScheduleFit
    # Oldest first. Includes the one-time entries that settle a due date.
    entries: list[Entry]

    def list_amounts(self) -> list[Decimal]:
        """Return the unsigned amount of each occurrence that is not one-time, oldest first."""
        entries = [entry for entry in self.entries if entry.kind is not EntryKind.ONE_TIME]
        return list(sum_by_date(entries).values())


def find_series(entries: Sequence[Entry]) -> list[Series]:
    """Return the series in entries, which share one counterparty."""
    postings = [create_posting(entry) for entry in entries]
    return [
        Series(part.fit, [entries[index] for index in part.list_indexes()])
        for part in partition_postings(postings)
    ]


def create_posting(entry: Entry) -> Posting:
    is_one_time = entry.kind is EntryKind.ONE_TIME
    return entry.posted_date.toordinal(), round(entry.amount * 100), is_one_time


def sum_by_date(entries: Sequence[Entry]) -> dict[date, Decimal]:
    totals: dict[date, Decimal] = defaultdict(Decimal)
    for entry in entries:
        totals[entry.posted_date] += abs(entry.amount)
    return totals
