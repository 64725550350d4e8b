"""Stores transactions from a bank or a statement."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlmodel import Session

from cashvane.bank_link.interface import BankTransaction
from cashvane.categories.categorizer import Categorizer, load_categorizer
from cashvane.classification.interface import Classifier
from cashvane.classification.merchants import parse_merchant
from cashvane.ingestion.batches import IngestionResult, TransactionBatch
from cashvane.ingestion.dropped_rows import restore_dropped_rows, save_dropped_rows
from cashvane.ingestion.reconciliation import reconcile_transactions
from cashvane.ingestion.statistics import request_statistics_refresh
from cashvane.ingestion.stored_rows import load_stored_rows
from cashvane.ingestion.writes import delete_rows, insert_rows, update_rows
from cashvane.profiles.models import Profile
from cashvane.transfers.service import match_transfers

# Above this many changed rows, reading the history of every merchant costs less than filtering it.
MAX_FILTERED_ROW_COUNT = 2000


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
    replacement_ids: dict[UUID, UUID] = {}
    for batch, stored_rows in zip(batches, load_stored_rows(session, batches), strict=True):
        reconciliation = reconcile_transactions(stored_rows.values(), batch)
        inserts += [(batch.account_id, transaction) for transaction in reconciliation.inserts]
        updates += reconciliation.updates
        deletes += reconciliation.deletes
        replacement_ids |= reconciliation.get_replacement_ids()
    result = IngestionResult(len(inserts), len(updates), len(deletes), replacement_ids)
    if not result.has_changes:
        return result

    transactions = [item for _, item in inserts] + [item for _, item in updates]
    categorizer = _load_categorizer_for(session, classifier, profile, transactions)
    if dropped_ids := [row.id for row in deletes if row.pending]:
        save_dropped_rows(session, dropped_ids, now)
    # Deletion comes first because an updated row can take a deleted row's reference.
    if deletes:
        delete_rows(session, [row.id for row in deletes])
    if restored_ids := [row.id for row, _ in updates if row.is_dropped]:
        restore_dropped_rows(session, restored_ids, now)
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


def _load_categorizer_for(
    session: Session, classifier: Classifier, profile: Profile, transactions: list[BankTransaction]
) -> Categorizer:
    merchant_keys = None
    if len(transactions) <= MAX_FILTERED_ROW_COUNT:
        merchant_keys = {
            key for item in transactions if (key := parse_merchant(item.description).key)
        }
    return load_categorizer(session, classifier, profile, merchant_keys)
