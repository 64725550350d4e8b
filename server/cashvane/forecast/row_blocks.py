"""Parses the transactions that the query returns, and decides their counterparty and kind."""

import re
import sys
from collections.abc import Mapping
from dataclasses import dataclass, replace
from decimal import Decimal
from functools import lru_cache
from typing import Any, NamedTuple

import numpy as np
from sqlalchemy import Row

from cashvane.classification.merchants import is_card_payment
from cashvane.forecast import queries
from cashvane.forecast.ledger import EntryKind, OrdinaryRows

# A check number, date or reference: a run of ASCII characters that contains a digit.
REFERENCE_PATTERN = re.compile(r" ?[A-Za-z#-]*[0-9][A-Za-z0-9/-]*")


class DetailedRow(NamedTuple):
    day: int
    hundredths: int
    merchant_key: str | None
    merchant_name: str
    description: str
    pending: bool
    is_transfer: bool
    is_one_time: bool
    pair_key: str | None


class OtherRow(NamedTuple):
    """A transaction that is pending or not ORDINARY."""

    day: int
    hundredths: int
    counterparty_key: str
    name: str
    # CARD_PAYMENT for either side of any pair; the other side may be in another RowBlock.
    kind: EntryKind
    pending: bool
    pair_key: str | None


@dataclass(frozen=True, slots=True)
class RowBlock:
    """Transactions of one account, in its own currency, oldest first."""

    ordinary_rows: OrdinaryRows
    other_rows: list[OtherRow]

    @property
    def row_count(self) -> int:
        return len(self.ordinary_rows.days) + len(self.other_rows)

    def rename_counterparties(self, aliases: Mapping[str, str]) -> "RowBlock":
        """Return a copy in which each key of `aliases` is replaced by its value."""
        keys = [aliases.get(key, key) for key in self.ordinary_rows.counterparty_keys]
        other_rows = [
            row._replace(counterparty_key=aliases.get(row.counterparty_key, row.counterparty_key))
            for row in self.other_rows
        ]
        return RowBlock(replace(self.ordinary_rows, counterparty_keys=keys), other_rows)


def parse_row_block(result: Row[Any], is_on_card: bool) -> RowBlock:
    keys = result.merchant_keys.split(queries.SEPARATOR) if result.days else []
    names = result.names.split(queries.SEPARATOR) if result.days else []
    days, hundredths = result.days or [], result.hundredths or []
    other_rows: list[OtherRow] = []
    for row in map(DetailedRow._make, result.detailed_rows or ()):
        key, name = row.merchant_key, row.merchant_name
        if key is None:
            key = _remove_references(name)
            name = key or row.description
        kind = _get_entry_kind(row, is_on_card)
        if kind is EntryKind.ORDINARY and not row.pending:
            keys.append(key)
            names.append(name)
            days.append(row.day)
            hundredths.append(row.hundredths)
        else:
            other_rows.append(
                OtherRow(row.day, row.hundredths, key, name, kind, row.pending, row.pair_key)
            )

    # The query returns rows in no particular order, and detection is cached by their sequence.
    day_array, hundredths_array = np.array(days, np.int64), np.array(hundredths, np.int64)
    indexes = np.lexsort((hundredths_array, day_array))
    ordinary_rows = OrdinaryRows(
        counterparty_keys=[sys.intern(keys[index]) for index in indexes.tolist()],
        names=[sys.intern(names[index]) for index in indexes.tolist()],
        days=day_array[indexes],
        hundredths=hundredths_array[indexes],
        rate=Decimal(1),
    )
    return RowBlock(ordinary_rows, sorted(other_rows, key=lambda row: row[:4]))


def _get_entry_kind(row: DetailedRow, is_on_card: bool) -> EntryKind:
    if row.pair_key:
        return EntryKind.CARD_PAYMENT
    is_described_as_payment = row.merchant_key is None and _is_card_payment(row.description)
    if is_on_card and row.hundredths > 0 and (row.is_transfer or is_described_as_payment):
        return EntryKind.CARD_PAYMENT
    if row.is_one_time:
        return EntryKind.ONE_TIME
    if is_described_as_payment:
        return EntryKind.CARD_PAYMENT
    return EntryKind.EXTERNAL_TRANSFER if row.is_transfer else EntryKind.ORDINARY


_is_card_payment = lru_cache(maxsize=1024)(is_card_payment)


@lru_cache(maxsize=1024)
def _remove_references(name: str) -> str:
    """Return the counterparty of a row with no merchant: "Check" for "Check 1043"."""
    return REFERENCE_PATTERN.sub("", name)
