"""Bulk writes that move statement rows into a connected account and merge duplicates."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, select

from cashvane.accounts.models import Account
from cashvane.categories.models import CategoryRule
from cashvane.classification.interface import SuggestionReason
from cashvane.ingestion.writes import delete_rows
from cashvane.merging.models import FILE_REFERENCE_PREFIX, ImportedRow
from cashvane.merging.queries import IS_FILE_ONLY
from cashvane.statements.reader.results import StatementRow
from cashvane.transactions.models import MAX_NOTE_LENGTH, ReviewState, Transaction

_duplicate = aliased(Transaction)


def move_rows(session: Session, source: Account, target: Account) -> None:
    """Move the transactions of the imported account `source` to `target`, as file-only rows."""
    connection = session.connection()
    # `source` has these if it remained when an earlier connection was removed.
    connection.execute(
        sa.update(ImportedRow)
        .where(col(ImportedRow.account_id) == source.id)
        .values(account_id=target.id)
    )
    reference = sa.func.concat(FILE_REFERENCE_PREFIX, Transaction.id)
    connection.execute(
        sa.update(Transaction)
        .where(col(Transaction.account_id) == source.id)
        .values(account_id=target.id, provider_txn_ref=reference)
    )
    record_file_rows(session, target)


def record_file_rows(session: Session, account: Account) -> None:
    """Add an ImportedRow, under the transaction's id, for each file-only row without one."""
    columns = {
        name: getattr(Transaction, "id" if name == "transaction_id" else name)
        for name in ImportedRow.model_fields
    }
    rows = sa.select(*columns.values()).where(
        col(Transaction.account_id) == account.id, IS_FILE_ONLY
    )
    statement = insert(ImportedRow).from_select(list(columns), rows)
    session.connection().execute(statement.on_conflict_do_nothing())


def record_supplied_rows(
    session: Session, account: Account, rows: Mapping[UUID, StatementRow]
) -> None:
    """Add an ImportedRow for each of the bank's transactions in `rows` that has none."""
    recorded_ids = session.exec(
        select(ImportedRow.transaction_id).where(ImportedRow.account_id == account.id)
    )
    values = [
        {
            "id": uuid4(),
            "user_id": account.user_id,
            "account_id": account.id,
            "transaction_id": transaction_id,
            "posted_date": rows[transaction_id].posted_date,
            "amount": rows[transaction_id].amount,
            "description": rows[transaction_id].description,
        }
        for transaction_id in rows.keys() - set(recorded_ids)
    ]
    if values:
        session.connection().execute(insert(ImportedRow), values)


def merge_duplicates(session: Session, account: Account, kept_ids: Mapping[UUID, UUID]) -> None:
    """Delete each key of `kept_ids`, after passing its edits and references on to its value."""
    pairs = (
        sa.func.unnest(
            sa.literal(list(kept_ids), sa.ARRAY(sa.Uuid)),
            sa.literal(list(kept_ids.values()), sa.ARRAY(sa.Uuid)),
        )
        .table_valued("duplicate_id", "kept_id")
        .render_derived()
    )
    connection = session.connection()
    for condition, values in _EDIT_MERGES:
        connection.execute(
            sa.update(Transaction)
            .where(col(Transaction.id) == pairs.c.kept_id)
            .where(col(_duplicate.id) == pairs.c.duplicate_id, condition)
            .values(values)
        )
    connection.execute(
        sa.update(ImportedRow)
        .where(col(ImportedRow.account_id) == account.id)
        .where(col(ImportedRow.transaction_id) == pairs.c.duplicate_id)
        .values(transaction_id=pairs.c.kept_id)
    )
    connection.execute(
        sa.update(CategoryRule)
        .where(col(CategoryRule.user_id) == account.user_id)
        .where(col(CategoryRule.source_transaction_id) == pairs.c.duplicate_id)
        .values(source_transaction_id=pairs.c.kept_id)
    )
    delete_rows(session, list(kept_ids))


def _is_edited_later(timestamp_name: str) -> sa.ColumnElement[bool]:
    """Return the condition that the duplicate holds the owner's last edit of a field."""
    edited_at, kept_edited_at = (getattr(row, timestamp_name) for row in (_duplicate, Transaction))
    return sa.and_(edited_at.is_not(None), kept_edited_at.is_(None) | (edited_at > kept_edited_at))


def _copy_columns(*names: str) -> dict[str, Any]:
    return {name: getattr(_duplicate, name) for name in names}


# A category that the owner chose outranks one accepted in review, which outranks an automatic one.
_HAS_BETTER_CATEGORY = _is_edited_later("category_edited_at") | sa.and_(
    col(Transaction.category_edited_at).is_(None),
    col(_duplicate.category_id).is_not(None),
    col(Transaction.category_id).is_(None)
    | (col(Transaction.review_state) != ReviewState.REVIEWED),
    sa.or_(
        col(_duplicate.review_state) == ReviewState.REVIEWED,
        col(_duplicate.suggestion_reason) == SuggestionReason.RULE,
    ),
)
_JOINED_NOTE = sa.func.concat_ws(
    "\n", Transaction.note, sa.func.nullif(_duplicate.note, Transaction.note)
)
_NOTE_VALUES = {
    "note": sa.func.left(_JOINED_NOTE, MAX_NOTE_LENGTH),
    "note_edited_at": sa.func.greatest(Transaction.note_edited_at, _duplicate.note_edited_at),
}
# Conditions and the values that they write. The category's reads the review state, so it is first.
_EDIT_MERGES = [
    (_HAS_BETTER_CATEGORY, _copy_columns("category_id", "category_edited_at", "is_correction")),
    (_is_edited_later("review_edited_at"), _copy_columns("review_state", "review_edited_at")),
    (_is_edited_later("transfer_edited_at"), _copy_columns("is_transfer", "transfer_edited_at")),
    (_is_edited_later("one_time_edited_at"), _copy_columns("is_one_time", "one_time_edited_at")),
    (col(_duplicate.note).is_not(None), _NOTE_VALUES),
]
