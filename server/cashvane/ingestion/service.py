"""Stores transactions from a bank or a statement."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal

import sqlalchemy as sa
from sqlmodel import Session, col

from cashvane.bank_link.interface import BankTransaction
from cashvane.categories.categorizer import Categorizer, load_categorizer
from cashvane.classification.interface import Classifier
from cashvane.classification.merchants import parse_merchant
from cashvane.ingestion.batches import IngestionResult, TransactionBatch
from cashvane.ingestion.reconciliation import StoredTransaction, reconcile_transactions
from cashvane.ingestion.statistics import request_statistics_refresh
from cashvane.ingestion.writes import delete_rows, insert_rows, update_rows
from cashvane.profiles.models import Profile
from cashvane.transactions.models import Transaction
from cashvane.transfers.service import match_transfers

# Above this many incoming rows, reading all stored rows costs less than filtering them.
MAX_FILTERED_ROW_COUNT = 2000

_IS_EDITED = sa.func.coalesce(
    Transaction.category_edited_at,
    Transaction.review_edited_at,
    Transaction.transfer_edited_at,
    Transaction.one_time_edited_at,
    Transaction.note_edited_at,
).is_not(None)


def ingest_transactions(
    session: Session,
    classifier: Classifier,
    profile: Profile,
    batches: Sequence[TransactionBatch],
    now: datetime,
) -> IngestionResult:
    """Write the new and changed rows of `batches`, categorize them and match transfers.

    The caller holds `lock_user_data`. No field that the owner set is overwritten.
    """
    session.flush()
    inserts, updates, deletes = [], [], []
    for batch in batches:
        reconciliation = reconcile_transactions(_load_stored_rows(session, batch), batch)
        inserts += [(batch.account_id, transaction) for transaction in reconciliation.inserts]
        updates += reconciliation.updates
        deletes += reconciliation.deletes
    result = IngestionResult(len(inserts), len(updates), len(deletes))
    if not result.has_changes:
        return result

    transactions = [item for _, item in inserts] + [item for _, item in updates]
    categorizer = _load_categorizer_for(session, classifier, profile, transactions)
    # Deletion comes first because an updated row can take a deleted row's reference.
    if deletes:
        delete_rows(session, [row.id for row in deletes])
    if updates:
        update_rows(session, categorizer, [(row.id, item) for row, item in updates], now)
    if inserts:
        insert_rows(session, categorizer, profile.user_id, inserts, now)
        request_statistics_refresh(session, len(inserts))

    changed_amounts: set[Decimal] = {item.amount for item in transactions}
    changed_amounts.update(row.amount for row, _ in updates)
    changed_amounts.update(row.amount for row in deletes)
    match_transfers(session, profile.user_id, changed_amounts)
    return result


def _load_stored_rows(session: Session, batch: TransactionBatch) -> list[StoredTransaction]:
    query = sa.select(
        col(Transaction.id),
        col(Transaction.provider_txn_ref),
        col(Transaction.posted_date),
        col(Transaction.amount),
        col(Transaction.description),
        col(Transaction.pending),
        col(Transaction.merchant_category_code),
        _IS_EDITED,
    ).where(col(Transaction.account_id) == batch.account_id)
    if not batch.allows_reissued_references and len(batch.transactions) <= MAX_FILTERED_ROW_COUNT:
        references = sa.literal(
            [item.reference for item in batch.transactions], sa.ARRAY(sa.String)
        )
        query = query.where(
            col(Transaction.pending) | (col(Transaction.provider_txn_ref) == sa.any_(references))
        )
    return [StoredTransaction(*row) for row in session.connection().execute(query).all()]


def _load_categorizer_for(
    session: Session, classifier: Classifier, profile: Profile, transactions: list[BankTransaction]
) -> Categorizer:
    merchant_keys = None
    if len(transactions) <= MAX_FILTERED_ROW_COUNT:
        merchant_keys = {
            key for item in transactions if (key := parse_merchant(item.description).key)
        }
    return load_categorizer(session, classifier, profile, merchant_keys)
