"""Builds the ledger's entries, with the rows that follow no schedule summed by day."""

from collections import defaultdict
from collections.abc import Container, Iterable, Mapping
from datetime import date
from itertools import repeat

from cashvane.forecast.account_rows import AccountRows
from cashvane.forecast.ledger import Entry
from cashvane.forecast.partitioning import Posting, partition_postings
from cashvane.forecast.recurring import RECURRING_KINDS
from cashvane.forecast.schedule_fitting import MIN_OCCURRENCE_COUNT
from cashvane.forecast.series import create_posting

# A counterparty with more rows than this, about two a day, is an everyday flow.
MAX_COUNTERPARTY_ROW_COUNT = 600
# Bounds the time of recurrence detection. Rows beyond it count as everyday flows.
MAX_CANDIDATE_ROW_COUNT = 4000


def find_recurring_keys(account_rows: Iterable[AccountRows]) -> set[str]:
    """Return the counterparties that have a series, whether or not it has stopped."""
    postings_by_key = _group_postings(account_rows)
    candidate_keys = _select_candidate_keys(postings_by_key)
    return {key for key in candidate_keys if partition_postings(postings_by_key[key])}


def build_entries(rows: AccountRows, recurring_keys: Container[str]) -> list[Entry]:
    """Return the account's entries. Only ordinary rows outside recurring_keys are summed."""
    unit = rows.rate / 100
    entries = list(rows.other_entries)
    inflows: dict[int, int] = defaultdict(int)
    outflows: dict[int, int] = defaultdict(int)
    columns = (rows.counterparty_keys, rows.names, rows.days, rows.hundredths)
    for key, name, day, amount in zip(*columns, strict=True):
        if key in recurring_keys:
            entries.append(Entry(rows.account_id, date.fromordinal(day), unit * amount, key, name))
        elif amount > 0:
            inflows[day] += amount
        else:
            outflows[day] += amount
    # The query returns rows in no particular order.
    entries.sort(key=lambda entry: (entry.posted_date, entry.name, entry.amount))
    return entries + [
        Entry(rows.account_id, date.fromordinal(day), unit * amount)
        for totals in (inflows, outflows)
        for day, amount in totals.items()
    ]


def _group_postings(account_rows: Iterable[AccountRows]) -> dict[str, list[Posting]]:
    postings_by_key: dict[str, list[Posting]] = defaultdict(list)
    for rows in account_rows:
        amounts = rows.hundredths
        if rows.rate != 1:
            amounts = [round(rows.rate * amount) for amount in amounts]
        postings = zip(rows.days, amounts, repeat(False))
        for key, posting in zip(rows.counterparty_keys, postings, strict=True):
            postings_by_key[key].append(posting)
        for entry in rows.other_entries:
            if entry.counterparty_key is not None and entry.kind in RECURRING_KINDS:
                postings_by_key[entry.counterparty_key].append(create_posting(entry))
    return postings_by_key


def _select_candidate_keys(postings_by_key: Mapping[str, list[Posting]]) -> list[str]:
    """Return the counterparties within the row limits, preferring a large mean amount."""
    row_counts = {
        key: len(postings)
        for key, postings in postings_by_key.items()
        if MIN_OCCURRENCE_COUNT <= len(postings) <= MAX_COUNTERPARTY_ROW_COUNT
    }
    if sum(row_counts.values()) <= MAX_CANDIDATE_ROW_COUNT:
        return list(row_counts)

    def get_priority(key: str) -> tuple[float, str]:
        return -sum([abs(amount) for _, amount, _ in postings_by_key[key]]) / row_counts[key], key

    keys: list[str] = []
    total_row_count = 0
    for key in sorted(row_counts, key=get_priority):
        if total_row_count + row_counts[key] <= MAX_CANDIDATE_ROW_COUNT:
            keys.append(key)
            total_row_count += row_counts[key]
    return keys
