"""Decides which stored row, if any, each incoming transaction is."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from cashvane.bank_link.interface import BankTransaction
from cashvane.classification.merchants import parse_merchant
from cashvane.ingestion.batches import TransactionBatch

MAX_POSTING_DELAY_DAYS = 7


class StoredTransaction(NamedTuple):
    id: UUID
    reference: str
    posted_date: date
    amount: Decimal
    description: str
    pending: bool
    merchant_category_code: str | None = None
    is_edited: bool = False


Match = tuple[StoredTransaction, BankTransaction]


@dataclass(slots=True)
class Reconciliation:
    """The writes that bring one account's rows up to date. Unchanged rows appear in no list."""

    inserts: list[BankTransaction] = field(default_factory=list)
    updates: list[Match] = field(default_factory=list)
    deletes: list[StoredTransaction] = field(default_factory=list)


def reconcile_transactions(
    stored_rows: Iterable[StoredTransaction], batch: TransactionBatch
) -> Reconciliation:
    """Compare `batch` with `stored_rows`.

    `stored_rows` holds at least the account's pending rows and those that `batch` references; with
    `allows_reissued_references`, all of its rows.
    """
    absent_rows = {row.reference: row for row in stored_rows}
    known_matches: list[Match] = []
    new_transactions: dict[str, BankTransaction] = {}
    for transaction in _remove_superseded(batch.transactions):
        if row := absent_rows.pop(transaction.reference, None):
            known_matches.append((row, transaction))
        else:
            new_transactions[transaction.reference] = transaction

    result = Reconciliation(updates=[match for match in known_matches if _has_changed(*match)])

    def apply_matches(matches: list[Match]) -> None:
        for row, transaction in matches:
            del absent_rows[row.reference], new_transactions[transaction.reference]
        result.updates.extend(matches)

    if batch.allows_reissued_references:
        apply_matches(_match_identical(absent_rows.values(), new_transactions.values()))
    pending_rows = [row for row in absent_rows.values() if row.pending]
    apply_matches(_match_pending(pending_rows, list(new_transactions.values())))

    result.inserts = list(new_transactions.values())
    if batch.lists_all_pending:
        dropped_rows = [row for row in absent_rows.values() if row.pending]
        _remove_dropped_rows(result, dropped_rows, known_matches)
    return result


def _remove_superseded(transactions: Sequence[BankTransaction]) -> list[BankTransaction]:
    """Remove pending transactions that the bank still lists beside their posted version."""
    linked_references = {item.linked_reference for item in transactions if not item.pending}
    return [
        item for item in transactions if not (item.pending and item.reference in linked_references)
    ]


def _has_changed(row: StoredTransaction, transaction: BankTransaction) -> bool:
    return (
        row.posted_date != transaction.posted_date
        or row.amount != transaction.amount
        or row.description != transaction.description
        or row.pending != transaction.pending
        or row.merchant_category_code != transaction.merchant_category_code
    )


def _match_identical(
    rows: Iterable[StoredTransaction], transactions: Iterable[BankTransaction]
) -> list[Match]:
    """Match one-to-one by date, amount and description."""
    rows_by_key: defaultdict[tuple[date, Decimal, str], list[StoredTransaction]] = defaultdict(list)
    for row in rows:
        rows_by_key[row.posted_date, row.amount, row.description].append(row)
    return [
        (identical_rows.pop(), item)
        for item in transactions
        if (identical_rows := rows_by_key.get((item.posted_date, item.amount, item.description)))
    ]


def _match_pending(
    pending_rows: list[StoredTransaction],
    transactions: list[BankTransaction],
) -> list[Match]:
    """Match one-to-one: by the bank's link, then by merchant and amount, closest date first."""
    rows_by_reference = {row.reference: row for row in pending_rows}
    linked_matches = [
        (rows_by_reference[item.linked_reference], item)
        for item in transactions
        if item.linked_reference in rows_by_reference
    ]

    rows_by_key: defaultdict[tuple[Decimal, str], list[StoredTransaction]] = defaultdict(list)
    for row in pending_rows:
        rows_by_key[row.amount, _get_merchant(row.description)].append(row)
    pending_amounts = {row.amount for row in pending_rows}
    similar_matches = [
        (row, item)
        for item in transactions
        if item.amount in pending_amounts
        for row in rows_by_key[item.amount, _get_merchant(item.description)]
        if _get_distance_days(row, item) <= MAX_POSTING_DELAY_DAYS
    ]
    similar_matches.sort(key=lambda match: (match[1].pending, _get_distance_days(*match)))

    matches_by_row_id: dict[UUID, Match] = {}
    matched_references = set()
    for row, item in linked_matches + similar_matches:
        if row.id not in matches_by_row_id and item.reference not in matched_references:
            matches_by_row_id[row.id] = (row, item)
            matched_references.add(item.reference)
    return list(matches_by_row_id.values())


def _get_merchant(description: str) -> str:
    return parse_merchant(description).key or description


def _get_distance_days(row: StoredTransaction, transaction: BankTransaction) -> int:
    return abs((transaction.posted_date - row.posted_date).days)


def _remove_dropped_rows(
    result: Reconciliation,
    dropped_rows: list[StoredTransaction],
    known_matches: list[Match],
) -> None:
    """Add the deletion of `dropped_rows` to `result`, without losing an edit that still applies.

    A bank can list a pending transaction beside its unlinked posted version for a while, so that
    both are stored. If the owner edited only the pending row, that row replaces the posted one.
    """
    edited_rows = [row for row in dropped_rows if row.is_edited]
    deletes = {row.id: row for row in dropped_rows}
    if edited_rows:
        posted_rows = {
            item: row for row, item in known_matches if not row.pending and not row.is_edited
        }
        for pending_row, item in _match_pending(edited_rows, list(posted_rows)):
            if item.posted_date >= pending_row.posted_date:
                deletes[pending_row.id] = posted_rows[item]
                result.updates.append((pending_row, item))
    result.deletes = list(deletes.values())
    deleted_ids = {row.id for row in result.deletes}
    result.updates = [match for match in result.updates if match[0].id not in deleted_ids]
