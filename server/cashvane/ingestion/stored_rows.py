"""Loads the stored rows that incoming transactions are compared with."""

from collections.abc import Sequence
from datetime import date

import sqlalchemy as sa
from sqlmodel import Session, col

from cashvane.ingestion.batches import StoredTransaction, TransactionBatch
from cashvane.ingestion.models import DroppedTransaction
from cashvane.transactions.flows import IS_EDITED
from cashvane.transactions.models import Transaction

# Above this many references, reading all of the accounts' rows costs less than looking each one up.
MAX_LOOKUP_REFERENCE_COUNT = 2000

_ACCOUNT_IDS = sa.bindparam("account_ids", type_=sa.ARRAY(sa.Uuid))

# Each statement selects the 1-based index of the row's batch, then the fields of StoredTransaction.
_ALL_ROWS = sa.select(
    sa.func.array_position(_ACCOUNT_IDS, Transaction.account_id),
    col(Transaction.id),
    col(Transaction.provider_txn_ref),
    col(Transaction.posted_date),
    col(Transaction.amount),
    col(Transaction.description),
    col(Transaction.pending),
    col(Transaction.merchant_category_code),
    IS_EDITED,
    col(Transaction.was_pending),
    sa.false().label("is_dropped"),
).where(col(Transaction.account_id) == sa.any_(_ACCOUNT_IDS))
_DROPPED_ROWS = sa.select(
    sa.func.array_position(_ACCOUNT_IDS, DroppedTransaction.account_id),
    col(DroppedTransaction.id),
    col(DroppedTransaction.provider_txn_ref),
    col(DroppedTransaction.posted_date),
    col(DroppedTransaction.amount),
    col(DroppedTransaction.description),
    sa.true().label("pending"),
    sa.null().label("merchant_category_code"),
    sa.false().label("is_edited"),
    sa.false().label("was_pending"),
    sa.true().label("is_dropped"),
).where(col(DroppedTransaction.account_id) == sa.any_(_ACCOUNT_IDS))
_ALL_AND_DROPPED_ROWS: sa.Executable = sa.union_all(_ALL_ROWS, _DROPPED_ROWS)
_RANGE_AND_PENDING_ROWS: sa.Executable = sa.union_all(
    _ALL_ROWS.where(
        ~col(Transaction.pending),
        col(Transaction.posted_date).between(sa.bindparam("start_date"), sa.bindparam("end_date")),
    ),
    _ALL_ROWS.where(col(Transaction.pending)),
    _DROPPED_ROWS,
)
_REFERENCED_ROWS = _ALL_ROWS.where(
    col(Transaction.provider_txn_ref)
    == sa.any_(sa.bindparam("references", type_=sa.ARRAY(sa.String)))
)


def load_stored_rows(
    session: Session, batches: Sequence[TransactionBatch]
) -> list[dict[str, StoredTransaction]]:
    """Return, for each of `batches`, the rows that `reconcile_transactions` needs, by reference."""
    account_ids = [batch.account_id for batch in batches]
    rows_by_batch: list[dict[str, StoredTransaction]] = [{} for _ in batches]

    def load_rows(statement: sa.Executable, **parameters: object) -> None:
        result = session.connection().execute(statement, {"account_ids": account_ids, **parameters})
        for values in result.all():
            rows, row = rows_by_batch[values[0] - 1], StoredTransaction._make(values[1:])
            if not (row.is_dropped and row.reference in rows):
                rows[row.reference] = row

    if any(batch.allows_reissued_references for batch in batches):
        load_rows(_ALL_AND_DROPPED_ROWS)
        return rows_by_batch

    # A date range is much cheaper to read than as many references. The lookup by reference then
    # covers only new transactions, and those whose stored date is outside the range.
    dates = {item.posted_date for batch in batches for item in batch.transactions}
    load_rows(
        _RANGE_AND_PENDING_ROWS,
        start_date=min(dates, default=date.max),
        end_date=max(dates, default=date.min),
    )
    references = [
        item.reference
        for batch, rows in zip(batches, rows_by_batch, strict=True)
        for item in batch.transactions
        if item.reference not in rows or rows[item.reference].is_dropped
    ]
    if len(references) > MAX_LOOKUP_REFERENCE_COUNT:
        load_rows(_ALL_ROWS)
    elif references:
        load_rows(_REFERENCED_ROWS, references=references)
    return rows_by_batch
