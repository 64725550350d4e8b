"""Splits one counterparty's entries into the series that each follow a schedule."""

from collections import Counter, defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from cashvane.forecast.amounts import has_fixed_amount
from cashvane.forecast.ledger import Entry
from cashvane.forecast.schedule_fitting import (
    ESTABLISHED_DATE_COUNT,
    MIN_OCCURRENCE_COUNT,
    ScheduleFit,
    fit_schedule,
)
from cashvane.forecast.schedules import OCCURRENCES_PER_YEAR

# Sorted amounts further apart than this ratio belong to different clusters.
CLUSTER_GAP_RATIO = Decimal("1.4")
# Largest ratio between the amounts of a series that has few occurrences.
MAX_NEW_SERIES_AMOUNT_RATIO = 4

Splitter = Callable[[list[Entry]], list[list[Entry]]]


@dataclass(frozen=True, slots=True)
class Series:
    fit: ScheduleFit
    # Oldest first.
    entries: list[Entry]

    def list_amounts(self) -> list[Decimal]:
        """Return the unsigned amount of each occurrence, oldest first."""
        return list(sum_by_date(self.entries).values())


def find_series(entries: list[Entry]) -> list[Series]:
    """Return the series in entries, which share one counterparty and sign, oldest entry first.

    One provider can collect wages, payroll tax and a fee, and rent can be one check among many.
    The entries are therefore fitted whole, by amount cluster and by exact amount, and the
    partition that explains the most entries is used.
    """
    return _find_best_series(entries, [_split_by_amount_cluster, _split_by_exact_amount])


def sum_by_date(entries: Sequence[Entry]) -> dict[date, Decimal]:
    totals: dict[date, Decimal] = defaultdict(Decimal)
    for entry in entries:
        totals[entry.posted_date] += abs(entry.amount)
    return totals


def _find_best_series(entries: list[Entry], splitters: Sequence[Splitter]) -> list[Series]:
    if len(entries) < MIN_OCCURRENCE_COUNT:
        return []
    whole = _fit_series(entries)
    parts = _find_part_series(entries, splitters)
    if whole is None:
        return parts
    explains_as_much = sum(len(series.entries) for series in parts) >= len(whole.entries)
    if explains_as_much and _are_concurrent(parts):
        return parts
    return parts if any(_is_separate_fixed_item(part, whole) for part in parts) else [whole]


def _find_part_series(entries: list[Entry], splitters: Sequence[Splitter]) -> list[Series]:
    """Return the series in the parts of the first splitter that divides entries."""
    for index, split_entries in enumerate(splitters):
        parts = split_entries(entries)
        if len(parts) > 1:
            finer_splitters = splitters[index + 1 :]
            return [series for part in parts for series in _find_best_series(part, finer_splitters)]
    return []


def _is_separate_fixed_item(part: Series, whole: Series) -> bool:
    """One exact amount on a slower schedule is better evidence than the fit of the whole."""
    part_count, whole_count = (
        OCCURRENCES_PER_YEAR[series.fit.frequency] for series in (part, whole)
    )
    return part_count * 2 <= whole_count and len({entry.amount for entry in part.entries}) == 1


def _are_concurrent(parts: list[Series]) -> bool:
    """Consecutive parts are one item before and after a price change, not separate items."""
    latest_start = max(series.entries[0].posted_date for series in parts)
    return sum(series.entries[-1].posted_date >= latest_start for series in parts) > 1


def _fit_series(entries: list[Entry]) -> Series | None:
    totals = sum_by_date(entries)
    amounts = totals.values()
    is_new = len(totals) < ESTABLISHED_DATE_COUNT
    if is_new and max(amounts) > min(amounts) * MAX_NEW_SERIES_AMOUNT_RATIO:
        return None
    fit = fit_schedule(list(totals), has_fixed_amount(list(amounts)))
    if fit is None:
        return None
    return Series(fit, [entry for entry in entries if entry.posted_date not in fit.unmatched_dates])


def _split_by_amount_cluster(entries: list[Entry]) -> list[list[Entry]]:
    clusters: list[list[Entry]] = []
    for entry in sorted(entries, key=lambda entry: abs(entry.amount)):
        if not clusters or abs(entry.amount) > abs(clusters[-1][-1].amount) * CLUSTER_GAP_RATIO:
            clusters.append([])
        clusters[-1].append(entry)
    return [sorted(cluster, key=lambda entry: entry.posted_date) for cluster in clusters]


def _split_by_exact_amount(entries: list[Entry]) -> list[list[Entry]]:
    """Return one part per repeated amount, and one part with all other entries."""
    counts = Counter(entry.amount for entry in entries)
    entries_by_amount: dict[Decimal | None, list[Entry]] = defaultdict(list)
    for entry in entries:
        is_repeated = counts[entry.amount] >= MIN_OCCURRENCE_COUNT
        entries_by_amount[entry.amount if is_repeated else None].append(entry)
    return list(entries_by_amount.values())
