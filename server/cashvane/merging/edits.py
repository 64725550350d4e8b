"""Passes the owner's edits on from a duplicate to the row that is kept."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, select

from cashvane.accounts.models import Account
from cashvane.categories.models import CategoryRule
from cashvane.classification.interface import SuggestionReason
from cashvane.merging.writes import create_pair_table
from cashvane.transactions.flows import IS_EDITED
from cashvane.transactions.models import MAX_NOTE_LENGTH, ReviewState, Transaction

_duplicate = aliased(Transaction)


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


def merge_edits(session: Session, account: Account, kept_ids: Mapping[UUID, UUID]) -> bool:
    """Copy the edits of each key of `kept_ids`, a row of `account`, to its value.

    Return whether there were any.
    """
    has_rule = col(Transaction.suggestion_reason) == SuggestionReason.RULE
    query = select(Transaction.id).where(Transaction.account_id == account.id, IS_EDITED | has_rule)
    edited_ids = kept_ids.keys() & set(session.exec(query))
    if not edited_ids:
        return False
    pairs = create_pair_table({row_id: kept_ids[row_id] for row_id in edited_ids})
    connection = session.connection()
    for condition, values in _EDIT_MERGES:
        connection.execute(
            sa.update(Transaction)
            .where(col(Transaction.id) == pairs.c.kept_id)
            .where(col(_duplicate.id) == pairs.c.duplicate_id, condition)
            .values(values)
        )
    connection.execute(
        sa.update(CategoryRule)
        .where(col(CategoryRule.user_id) == account.user_id)
        .where(col(CategoryRule.source_transaction_id) == pairs.c.duplicate_id)
        .values(source_transaction_id=pairs.c.kept_id)
    )
    return True
