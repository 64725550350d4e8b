"""Applies the owner's edits: last write wins per field, and a replay changes nothing."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select, update

from cashvane.categories.models import CategoryRule
from cashvane.categories.service import resolve_category
from cashvane.categories.suggestions import IS_UNCATEGORIZED, refresh_suggestions
from cashvane.classification.interface import SuggestionReason
from cashvane.database import lock_user_data
from cashvane.errors import NotFoundError
from cashvane.events.schemas import Resource
from cashvane.merging.queries import resolve_merged_ids
from cashvane.profiles.models import Profile
from cashvane.rules.learning import learn_rules, withdraw_correction
from cashvane.runtime import Runtime
from cashvane.transactions.models import AppliedEdit, ReviewState, Transaction
from cashvane.transactions.schemas import TransactionEdit
from cashvane.transactions.write_order import is_latest_write
from cashvane.transfers.overrides import set_transfer_flag
from cashvane.transfers.service import match_transfers
from cashvane.unit_of_work import record_change

EARLIEST_EDIT_TIME = datetime(1970, 1, 1, tzinfo=UTC)
LEARNED_REASONS = (SuggestionReason.RULE, SuggestionReason.OWNER_HISTORY)


def apply_edit(
    session: Session,
    runtime: Runtime,
    profile: Profile,
    transaction_ids: Sequence[UUID],
    edit: TransactionEdit,
) -> list[CategoryRule]:
    """Apply `edit` to those of the rows that still exist, and return the rules that it wrote."""
    lock_user_data(session, profile.user_id)
    if not register_client_id(session, profile.user_id, edit.client_id):
        return []
    transactions = load_transactions(session, profile.user_id, transaction_ids)
    if not transactions:
        raise NotFoundError("transaction_id", transaction_ids[0])
    if edit.category_id:
        edit.category_id = resolve_category(session, profile.user_id, edit.category_id).id

    now = runtime.clock()
    edited_at = max(EARLIEST_EDIT_TIME, min(edit.updated_at, now))
    accepted_ids = apply_review_state(session, transactions, edit, edited_at, now)
    categorized_transactions = []
    restored_transactions = []
    for transaction in transactions:
        transaction.updated_at = now
        apply_flags_and_note(session, transaction, edit, edited_at)
        if edit.restore_automatic_category:
            if is_latest_write(edited_at, transaction.category_edited_at):
                transaction.category_edited_at = None
                restored_transactions.append(transaction)
        elif apply_category(transaction, edit, edited_at) or transaction.id in accepted_ids:
            categorized_transactions.append(transaction)

    record_change(session, profile.user_id, Resource.TRANSACTIONS)
    restore_automatic_categories(session, runtime, profile, restored_transactions)
    rules = learn_rules(session, runtime.classifier, profile, categorized_transactions)
    # The new history becomes the suggestion of these merchants' other rows. Rows that already have
    # a category keep it, so that one exception does not move a merchant's totals.
    if merchant_keys := {row.merchant_key for row in categorized_transactions if row.merchant_key}:
        refresh_suggestions(
            session, runtime.classifier, profile, IS_UNCATEGORIZED, merchant_keys=merchant_keys
        )
    session.flush()
    if edit.is_transfer:
        match_transfers(session, profile.user_id, {row.amount for row in transactions})
    return rules


def load_transactions(
    session: Session, user_id: UUID, transaction_ids: Sequence[UUID]
) -> Sequence[Transaction]:
    """The id of a row that was merged into another one names that one."""
    query = select(Transaction).where(Transaction.user_id == user_id)
    transactions = session.exec(query.where(col(Transaction.id).in_(transaction_ids))).all()
    if len(transactions) == len(transaction_ids):
        return transactions
    all_ids = [*transaction_ids, *resolve_merged_ids(session, user_id, transaction_ids)]
    return session.exec(query.where(col(Transaction.id).in_(all_ids))).all()


def register_client_id(session: Session, user_id: UUID, client_id: UUID) -> bool:
    """Return False when an edit with `client_id` was already applied."""
    statement = (
        insert(AppliedEdit)
        .values(user_id=user_id, client_id=client_id)
        .on_conflict_do_nothing()
        .returning(col(AppliedEdit.client_id))
    )
    return session.exec(statement).first() is not None


def apply_category(transaction: Transaction, edit: TransactionEdit, edited_at: datetime) -> bool:
    """Return whether the category was written."""
    if "category_id" not in edit.model_fields_set:
        return False
    if not is_latest_write(edited_at, transaction.category_edited_at):
        return False
    transaction.category_id = edit.category_id
    transaction.category_edited_at = edited_at
    return True


def apply_review_state(
    session: Session,
    transactions: Sequence[Transaction],
    edit: TransactionEdit,
    edited_at: datetime,
    now: datetime,
) -> set[UUID]:
    """Return the ids of the rows that were marked reviewed, which accepts their categories.

    A flush would send one statement per row, and run the table's triggers for each.
    """
    if edit.review_state is None:
        return set()
    row_ids = {row.id for row in transactions if is_latest_write(edited_at, row.review_edited_at)}
    session.exec(
        update(Transaction)
        .where(col(Transaction.id).in_(row_ids))
        .values(review_state=edit.review_state, review_edited_at=edited_at, updated_at=now)
        .execution_options(synchronize_session="fetch")
    )
    return row_ids if edit.review_state is ReviewState.REVIEWED else set()


def apply_flags_and_note(
    session: Session, transaction: Transaction, edit: TransactionEdit, edited_at: datetime
) -> None:
    if "note" in edit.model_fields_set and is_latest_write(edited_at, transaction.note_edited_at):
        transaction.note = edit.note or None
        transaction.note_edited_at = edited_at
    if edit.is_one_time is not None and is_latest_write(edited_at, transaction.one_time_edited_at):
        transaction.is_one_time = edit.is_one_time
        transaction.one_time_edited_at = edited_at
    if edit.is_transfer is not None and is_latest_write(edited_at, transaction.transfer_edited_at):
        set_transfer_flag(session, transaction, edit.is_transfer, edited_at)


def restore_automatic_categories(
    session: Session, runtime: Runtime, profile: Profile, transactions: Sequence[Transaction]
) -> None:
    if not transactions:
        return
    for transaction in transactions:
        withdraw_correction(session, transaction)
    merchant_keys = {row.merchant_key for row in transactions if row.merchant_key}
    is_restored = col(Transaction.id).in_([row.id for row in transactions])
    # Undo can have changed only a suggestion that came from the merchant's rule or history.
    is_same_merchant = col(Transaction.merchant_key).in_(merchant_keys)
    is_learned = col(Transaction.suggestion_reason).in_(LEARNED_REASONS)
    is_affected = is_restored | (is_same_merchant & is_learned)
    refresh_suggestions(
        session, runtime.classifier, profile, is_affected, fall_back_to_classifier=True
    )
