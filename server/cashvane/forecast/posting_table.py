"""The ledger's transactions that can recur, as parallel arrays grouped by counterparty."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import count
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from cashvane.forecast.ledger import EntryKind, EverydayRows, Ledger
from cashvane.forecast.long_interval_fitting import MIN_YEARLY_OCCURRENCE_COUNT
from cashvane.forecast.partitioning import POSTING_DTYPE
from cashvane.forecast.periods import LOOKBACK_DAYS
from cashvane.forecast.schedule_fitting import MIN_OCCURRENCE_COUNT

RECURRING_KINDS = (EntryKind.ORDINARY, EntryKind.EXTERNAL_TRANSFER, EntryKind.ONE_TIME)
# A counterparty with more rows than this, about two a day, is an everyday flow.
MAX_COUNTERPARTY_ROW_COUNT = 1400
# Bounds the time of recurrence detection. The other counterparties count as everyday flows.
MAX_CANDIDATE_COUNT = 2000
# A yearly or half-yearly bill is at least this share of the outflow of an average month.
MIN_MATERIAL_SHARE = 0.02
DAYS_PER_MONTH = 30


class Candidate(NamedTuple):
    counterparty_key: str
    row_indexes: NDArray[np.int64]
    serialized_postings: bytes
    # It has enough material outflows for a yearly bill.
    is_material: bool


@dataclass(frozen=True, slots=True)
class PostingTable:
    """Each field but counterparty_keys has one element per transaction."""

    # Indexed by counterparty id.
    counterparty_keys: list[str]
    counterparty_ids: NDArray[np.int64]
    # Indexes of Ledger.accounts.
    account_indexes: NDArray[np.int64]
    names: list[str]
    postings: NDArray[np.void]
    # Posted and ORDINARY.
    can_be_everyday: NDArray[np.bool_]

    def compute_material_amount(self) -> float:
        """Return the smallest yearly or half-yearly bill to detect, in unsigned hundredths."""
        days, hundredths = self.postings["day"], self.postings["hundredths"]
        if not len(days):
            return 0
        outflow = -np.minimum(hundredths, 0).sum(where=~self.postings["is_one_time"])
        day_count = min(np.ptp(days) + 1, LOOKBACK_DAYS)
        return float(outflow / day_count * DAYS_PER_MONTH * MIN_MATERIAL_SHARE)

    def generate_candidates(self, material_amount: float) -> Iterator[Candidate]:
        """Yield each counterparty to search."""
        row_counts = np.bincount(self.counterparty_ids)
        material_ids = self.counterparty_ids[self.postings["hundredths"] <= -material_amount]
        material_counts = np.bincount(material_ids, minlength=len(row_counts))
        is_material = material_counts >= MIN_YEARLY_OCCURRENCE_COUNT
        ends = np.cumsum(row_counts)
        starts, stops = (ends - row_counts).tolist(), ends.tolist()
        # numpy sorts integers of up to 16 bits in linear time.
        sort_keys = self.counterparty_ids.astype(np.min_scalar_type(len(row_counts)))
        indexes = np.argsort(sort_keys, kind="stable")
        serialized, size = self.postings.take(indexes).tobytes(), POSTING_DTYPE.itemsize
        for counterparty_id in self._select_candidate_ids(row_counts, is_material):
            start, stop = starts[counterparty_id], stops[counterparty_id]
            key = self.counterparty_keys[counterparty_id]
            postings = serialized[start * size : stop * size]
            yield Candidate(key, indexes[start:stop], postings, is_material.item(counterparty_id))

    def select_everyday_rows(
        self, account_index: int, is_in_series: NDArray[np.bool_]
    ) -> EverydayRows:
        mask = self.can_be_everyday & ~is_in_series & (self.account_indexes == account_index)
        return EverydayRows(
            days=self.postings["day"][mask].astype(np.int64),
            amounts=self.postings["hundredths"][mask] / 100,
            counterparty_ids=self.counterparty_ids[mask],
        )

    def _select_candidate_ids(
        self, row_counts: NDArray[np.int64], is_material: NDArray[np.bool_]
    ) -> list[int]:
        """Return the counterparties within the limits, largest mean amount first."""
        totals = np.bincount(self.counterparty_ids, np.abs(self.postings["hundredths"]))
        ids = np.argsort(-totals / row_counts, kind="stable")
        has_enough_rows = is_material | (row_counts >= MIN_OCCURRENCE_COUNT)
        can_recur = has_enough_rows & (row_counts <= MAX_COUNTERPARTY_ROW_COUNT)
        candidate_ids: list[int] = ids[can_recur[ids]][:MAX_CANDIDATE_COUNT].tolist()
        return candidate_ids


def build_posting_table(ledger: Ledger) -> PostingTable:
    """The table lists the entries that can recur, then each account's ordinary_rows."""
    index_by_account_id = {account.id: index for index, account in enumerate(ledger.accounts)}
    entries = [entry for entry in ledger.entries if entry.kind in RECURRING_KINDS]
    keys = [entry.counterparty_key for entry in entries]
    names = [entry.name for entry in entries]
    account_indexes = [np.array([index_by_account_id[e.account_id] for e in entries], np.int64)]
    days = [np.array([entry.posted_date.toordinal() for entry in entries], np.int64)]
    hundredths = [np.array([round(entry.amount * 100) for entry in entries], np.int64)]
    for account_id, rows in ledger.ordinary_rows.items():
        keys += rows.counterparty_keys
        names += rows.names
        account_indexes.append(np.full(len(rows.days), index_by_account_id[account_id]))
        days.append(rows.days)
        hundredths.append(np.rint(rows.hundredths * float(rows.rate)).astype(np.int64))

    postings = np.zeros(len(keys), POSTING_DTYPE)
    postings["day"] = np.concatenate(days)
    postings["hundredths"] = np.concatenate(hundredths)
    postings["is_one_time"][: len(entries)] = [e.kind is EntryKind.ONE_TIME for e in entries]
    can_be_everyday = np.ones(len(keys), np.bool_)
    can_be_everyday[: len(entries)] = [
        entry.kind is EntryKind.ORDINARY and not entry.pending for entry in entries
    ]
    id_by_key: dict[str, int] = defaultdict(count().__next__)
    counterparty_ids = np.fromiter(map(id_by_key.__getitem__, keys), np.int64, len(keys))
    return PostingTable(
        counterparty_keys=list(id_by_key),
        counterparty_ids=counterparty_ids,
        account_indexes=np.concatenate(account_indexes),
        names=names,
        postings=postings,
        can_be_everyday=can_be_everyday,
    )
