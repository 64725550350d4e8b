"""Merges an imported account into the connected account that is the same real account."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col

from cashvane.accounts.models import Account
from cashvane.categories.suggestions import IS_UNCATEGORIZED, refresh_suggestions
from cashvane.classification.interface import Classifier
from cashvane.database import lock_user_data
from cashvane.errors import ApiError, ErrorCode
from cashvane.events.schemas import Resource
from cashvane.merging import queries, writes
from cashvane.merging.coverage import update_coverage
from cashvane.merging.edits import merge_edits
from cashvane.merging.matching import MAX_OFFSET, History, match_rows
from cashvane.merging.merchant_aliases import update_merchant_aliases
from cashvane.merging.queries import PostedRow
from cashvane.merging.recognition import (
    ImportedHistory,
    find_connected_account,
    has_conflicting_rows,
    is_compatible,
    load_imported_history,
)
from cashvane.profiles.models import Profile
from cashvane.statements.coverage import Period
from cashvane.statements.import_options import get_import_options
from cashvane.statements.queries import get_account
from cashvane.transactions.models import Transaction
from cashvane.transfers.service import match_transfers
from cashvane.unit_of_work import record_change


def merge_after_sync(
    session: Session,
    classifier: Classifier,
    profile: Profile,
    synced_accounts: Sequence[Account],
    imported_accounts: Sequence[Account],
) -> None:
    """Merge what the sync has duplicated. Runs no query for a user who imported nothing."""
    for account in synced_accounts:
        if account.has_statements:
            _merge_supplied_rows(session, profile, account)
    for source in imported_accounts:
        history = load_imported_history(session, source)
        if target := find_connected_account(session, history, synced_accounts):
            target.merged_account_name = source.name
            merge_account(session, classifier, profile, source, target)


def merge_on_request(
    session: Session, classifier: Classifier, profile: Profile, account_id: UUID, target_id: UUID
) -> None:
    """Merge on the owner's word, which replaces the evidence unless the rows contradict it."""
    lock_user_data(session, profile.user_id)
    source = get_account(session, profile.user_id, account_id)
    target = get_account(session, profile.user_id, target_id)
    if source.connection_id:
        message = f"account_id={account_id} is connected; only an imported account can be merged."
        raise ApiError(409, ErrorCode.ACCOUNT_NOT_IMPORTED, message)
    history = load_imported_history(session, source)
    if not (target.connection_id and is_compatible(history, target)):
        message = f"Account {target_id} is not a connected account of the same currency and kind."
        raise ApiError(409, ErrorCode.ACCOUNT_MERGE_INVALID, message)
    check_no_conflict(session, history, target)
    merge_account(session, classifier, profile, source, target)


def check_no_conflict(session: Session, history: ImportedHistory, account: Account) -> None:
    if has_conflicting_rows(session, history, account):
        message = f"The bank lists other transactions on the same dates in account {account.id}."
        raise ApiError(409, ErrorCode.ACCOUNT_TRANSACTIONS_DIFFER, message)


def merge_account(
    session: Session, classifier: Classifier, profile: Profile, source: Account, target: Account
) -> None:
    """Move the rows of `source` to `target` and delete it. The caller holds the user's lock."""
    source_options, target_options = get_import_options(source), get_import_options(target)
    kept_ids = _match_duplicates(session, source, target)

    writes.record_imported_account(session, source, target)
    has_edits = merge_edits(session, source, kept_ids)
    writes.delete_duplicates(session, kept_ids)
    writes.move_rows(session, source, target)
    target.import_options = target_options.merge_options(source_options).model_dump(mode="json")
    target.imported_row_count = queries.count_imported_rows(session, target)
    session.delete(source)
    update_coverage(session, target)
    update_merchant_aliases(session, target)
    if has_edits:
        # The owner's categories are now the history of the merchants as the bank names them.
        is_in_target = col(Transaction.account_id) == target.id
        refresh_suggestions(session, classifier, profile, is_in_target, IS_UNCATEGORIZED)
    session.flush()
    match_transfers(session, profile.user_id)
    record_change(session, profile.user_id, Resource.ACCOUNTS, Resource.TRANSACTIONS)


def dismiss_merge_notice(session: Session, user_id: UUID, account_id: UUID) -> None:
    lock_user_data(session, user_id)
    get_account(session, user_id, account_id).merged_account_name = None
    record_change(session, user_id, Resource.ACCOUNTS)


def _merge_supplied_rows(session: Session, profile: Profile, account: Account) -> None:
    """Merge the file-only rows that the bank has supplied since they were stored."""
    bank_periods = queries.load_bank_periods(session, account)
    if bank_periods:
        is_recent = col(Transaction.posted_date) >= bank_periods[0].start_date - MAX_OFFSET
        rows = queries.load_posted_rows(session, account, queries.IS_FILE_ONLY, is_recent)
        bank_rows = queries.load_posted_rows(
            session, account, ~queries.IS_ON_STATEMENT, queries.build_near_date_condition(rows)
        )
        periods = get_import_options(account).periods
        if kept_ids := _match_ids(rows, periods, bank_rows, bank_periods):
            merge_edits(session, account, kept_ids)
            writes.delete_duplicates(session, kept_ids)
            update_merchant_aliases(session, account)
            amounts = {row.amount for row in rows if row.id in kept_ids}
            match_transfers(session, profile.user_id, amounts)
            record_change(session, profile.user_id, Resource.TRANSACTIONS)
    update_coverage(session, account)


def _match_duplicates(session: Session, source: Account, target: Account) -> dict[UUID, UUID]:
    """Return the id of the same transaction in `target`, by the id of a row of `source`.

    Earlier statements are compared apart from the bank, whose dates can have another offset.
    """
    rows = queries.load_posted_rows(session, source)
    periods = get_import_options(source).periods
    recorded_rows = [
        PostedRow(transaction_id, row.posted_date, row.amount)
        for transaction_id, row in queries.load_recorded_rows(session, target, rows).items()
    ]
    kept_ids = _match_ids(rows, periods, recorded_rows, get_import_options(target).periods)

    matched_ids = {*kept_ids, *kept_ids.values()}
    is_near = queries.build_near_date_condition(rows)
    bank_rows = queries.load_posted_rows(session, target, queries.IS_FROM_BANK, is_near)
    return kept_ids | _match_ids(
        [row for row in rows if row.id not in matched_ids],
        periods,
        [row for row in bank_rows if row.id not in matched_ids],
        queries.load_bank_periods(session, target),
    )


def _match_ids(
    rows: list[PostedRow],
    periods: list[Period],
    stored_rows: list[PostedRow],
    stored_periods: list[Period],
) -> dict[UUID, UUID]:
    matches = match_rows(History(rows, periods), History(stored_rows, stored_periods))
    return {rows[index].id: stored_rows[match].id for index, match in matches.items()}
