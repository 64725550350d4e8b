"""Decides which stored row, if any, each incoming transaction is."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from uuid import UUID

from cashvane.bank_link.interface import BankTransaction
from cashvane.ingestion.batches import Match, StoredTransaction, TransactionBatch
from cashvane.ingestion.pending_matching import match_by_adjusted_amount, match_by_link_or_amount


@dataclass(slots=True)
class Reconciliation:
    """The writes that bring one account's rows up to date. Unchanged rows appear in no list."""

    inserts: list[BankTransaction] = field(default_factory=list)
    updates: list[Match] = field(default_factory=list)
    deletes: list[StoredTransaction] = field(default_factory=list)

    def get_replacement_ids(self) -> dict[UUID, UUID]:
        """Return the id of the updated row that takes a deleted row's reference, by deleted id."""
        deleted_ids = {row.reference: row.id for row in self.deletes}
        return {
            deleted_ids[item.reference]: row.id
            for row, item in self.updates
            if item.reference in deleted_ids
        }


def reconcile_transactions(
    stored_rows: Iterable[StoredTransaction], batch: TransactionBatch
) -> Reconciliation:
    """Compare `batch` with `stored_rows`.

    `stored_rows` holds at least the account's pending and dropped rows and those that `batch`
    references; with `allows_reissued_references`, all of its rows.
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

    def list_pending_rows(*, is_dropped: bool) -> list[StoredTransaction]:
        return [row for row in absent_rows.values() if row.pending and row.is_dropped == is_dropped]

    if batch.allows_reissued_references:
        apply_matches(_match_identical(absent_rows.values(), new_transactions.values()))
    pending_rows = [row for row in absent_rows.values() if row.pending]
    apply_matches(match_by_link_or_amount(pending_rows, new_transactions.values()))
    # A partial batch can omit the second candidate that makes a match ambiguous.
    if batch.lists_all_pending:
        for is_dropped in (False, True):
            pending_rows = list_pending_rows(is_dropped=is_dropped)
            apply_matches(match_by_adjusted_amount(pending_rows, new_transactions.values()))

    result.inserts = list(new_transactions.values())
    if batch.lists_all_pending:
        _remove_absent_rows(result, list_pending_rows(is_dropped=False), known_matches)
    return result


def _remove_superseded(transactions: Sequence[BankTransaction]) -> list[BankTransaction]:
    """Remove pending transactions that the bank still lists beside their posted version."""
    linked_references = {item.linked_reference for item in transactions if not item.pending}
    return [
        item for item in transactions if not (item.pending and item.reference in linked_references)
    ]


def _has_changed(row: StoredTransaction, transaction: BankTransaction) -> bool:
    return (
        row.is_dropped
        or row.posted_date != transaction.posted_date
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


def _remove_absent_rows(
    result: Reconciliation, pending_rows: list[StoredTransaction], known_matches: list[Match]
) -> None:
    """Add the deletion of `pending_rows` to `result`, without losing an edit that still applies.

    A bank can list a pending transaction beside its unlinked posted version for a while, so that
    both are stored. If the owner edited only the pending row, that row replaces the posted one.
    """
    deletes = {row.id: row for row in pending_rows}
    if any(row.is_edited for row in pending_rows):
        posted_rows = {
            item: row for row, item in known_matches if not (row.pending or row.was_pending)
        }
        for pending_row, item in _match_replacements(pending_rows, posted_rows, result.inserts):
            deletes[pending_row.id] = posted_rows[item]
            result.updates.append((pending_row, item))
    result.deletes = list(deletes.values())
    deleted_ids = {row.id for row in result.deletes}
    result.updates = [match for match in result.updates if match[0].id not in deleted_ids]


def _match_replacements(
    pending_rows: list[StoredTransaction],
    posted_rows: dict[BankTransaction, StoredTransaction],
    new_transactions: list[BankTransaction],
) -> list[Match]:
    """Match edited rows of `pending_rows` with the unedited `posted_rows` that they replace."""
    edited_rows = [row for row in pending_rows if row.is_edited]
    unedited_items = [item for item, row in posted_rows.items() if not row.is_edited]
    matches = {
        row: item
        for row, item in match_by_link_or_amount(edited_rows, unedited_items)
        if item.posted_date >= row.posted_date
    }
    # Rows that can be no part of a replacement still make a match ambiguous.
    adjusted_matches = match_by_adjusted_amount(
        [row for row in pending_rows if row not in matches],
        [item for item in [*posted_rows, *new_transactions] if item not in matches.values()],
    )
    matches.update(
        (row, item) for row, item in adjusted_matches if row.is_edited and item in unedited_items
    )
    return list(matches.items())
