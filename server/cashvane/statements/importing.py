"""Stores a statement in an imported or a connected account."""

from datetime import date
from decimal import Decimal
from uuid import uuid4

from sqlmodel import Session

from cashvane.accounts.models import Account
from cashvane.bank_link.interface import BankTransaction
from cashvane.database import lock_user_data
from cashvane.errors import ApiError, ErrorCode
from cashvane.events.schemas import Resource
from cashvane.ingestion.batches import TransactionBatch
from cashvane.ingestion.service import ingest_transactions
from cashvane.merging.coverage import update_coverage
from cashvane.merging.merchant_aliases import update_merchant_aliases
from cashvane.merging.models import FILE_REFERENCE_PREFIX
from cashvane.merging.queries import count_imported_rows
from cashvane.merging.service import check_no_conflict, merge_account
from cashvane.merging.writes import record_file_only_rows, record_supplied_rows
from cashvane.profiles.models import Profile
from cashvane.runtime import Runtime
from cashvane.statements import queries
from cashvane.statements.balances import BalanceSource, calculate_balance, calculate_data_end
from cashvane.statements.coverage import add_statement_period, find_gap_end
from cashvane.statements.import_options import get_import_options
from cashvane.statements.import_plan import ImportPlan, plan_import
from cashvane.statements.reader.amounts import AMOUNT_LIMIT
from cashvane.statements.reader.questions import UnansweredQuestionError
from cashvane.statements.reader.results import StatementRow
from cashvane.statements.schemas import ImportResult, StatementImport
from cashvane.statements.uploads import (
    StatementChoiceRequiredError,
    UploadedStatement,
    check_statement_fits,
    get_account_mask,
    read_upload,
)
from cashvane.unit_of_work import record_change


def import_statement(
    session: Session, runtime: Runtime, profile: Profile, request: StatementImport, today: date
) -> ImportResult:
    """Import the file. Repeating a request stores nothing more."""
    try:
        uploaded = read_upload(
            request, _find_account(session, profile, request), profile.language, today
        )
    except (UnansweredQuestionError, StatementChoiceRequiredError) as error:
        raise ApiError(422, ErrorCode.STATEMENT_INCOMPLETE, str(error)) from error

    # The account is read again, because another import may have finished before the lock.
    lock_user_data(session, profile.user_id)
    chosen_account = _find_account(session, profile, request)
    plan = plan_import(session, profile.user_id, uploaded, chosen_account, today)
    if account := plan.connected_account:
        if chosen_account is account:
            check_no_conflict(session, plan.history, account)
        elif chosen_account:
            merge_account(session, runtime.classifier, profile, chosen_account, account)
        _store_in_connected_account(session, runtime, profile, uploaded, plan, account)
        data_end_date = queries.load_sync_date(session, profile, account) or today
    else:
        data_end_date = calculate_data_end(uploaded.statement, chosen_account, today)
        account = _save_imported_account(
            session, profile, request, uploaded, plan, chosen_account, today
        )
        _insert_rows(session, runtime, profile, account, plan.new_rows)

    record_change(session, profile.user_id, Resource.ACCOUNTS, Resource.TRANSACTIONS)
    return ImportResult(
        account_id=account.id,
        account_name=account.name,
        imported_count=len(plan.new_rows),
        duplicate_count=len(plan.duplicate_rows),
        data_end_date=data_end_date,
    )


def _store_in_connected_account(
    session: Session,
    runtime: Runtime,
    profile: Profile,
    uploaded: UploadedStatement,
    plan: ImportPlan,
    account: Account,
) -> None:
    """The account's balance and data end stay the bank's."""
    _insert_rows(session, runtime, profile, account, plan.new_rows)
    record_file_only_rows(session, account)
    record_supplied_rows(session, account, plan.supplied_rows)
    new_options = uploaded.import_options.model_copy(update={"periods": plan.history.periods})
    import_options = get_import_options(account).merge_options(new_options)
    account.import_options = import_options.model_dump(mode="json")
    account.imported_row_count = count_imported_rows(session, account)
    update_coverage(session, account)
    update_merchant_aliases(session, account)


def _save_imported_account(
    session: Session,
    profile: Profile,
    request: StatementImport,
    uploaded: UploadedStatement,
    plan: ImportPlan,
    stored_account: Account | None,
    today: date,
) -> Account:
    """Create the account unless it is stored, and write the statement's balance and period."""
    statement, new_rows = uploaded.statement, plan.new_rows
    balance = calculate_balance(statement, new_rows, stored_account, uploaded.account_type, today)
    balance_amount = balance.amount if request.balance is None else request.balance
    if balance_amount is None or abs(balance_amount) >= AMOUNT_LIMIT:
        raise ApiError(422, ErrorCode.STATEMENT_INCOMPLETE, "balance is required for this file.")

    periods = add_statement_period(get_import_options(stored_account).periods, statement, today)
    posted_dates = queries.load_posted_dates(session, stored_account) if stored_account else set()
    posted_dates.update(row.posted_date for row in new_rows)
    import_options = uploaded.import_options.model_copy(update={"periods": periods})

    account = stored_account or _create_account(profile, request, uploaded, balance_amount)
    account.mask = account.mask or get_account_mask(statement)
    account.current_balance = balance_amount
    if request.balance is not None or balance.source == BalanceSource.FILE:
        account.balance_date = balance.balance_date
    data_end_date = calculate_data_end(statement, stored_account, today)
    # An account that remained from a removed connection can be closed; a newer statement opens it.
    account.is_closed &= data_end_date == account.data_end_date
    account.data_end_date = data_end_date
    account.gap_end_date = find_gap_end(periods, posted_dates)
    account.import_options = import_options.model_dump(mode="json")
    session.add(account)
    return account


def _find_account(session: Session, profile: Profile, request: StatementImport) -> Account | None:
    if request.account_id:
        return queries.get_account(session, profile.user_id, request.account_id)
    if request.account_type is None:
        message = "Either account_id or account_type is required."
        raise ApiError(422, ErrorCode.STATEMENT_INCOMPLETE, message)
    if request.new_account_id:
        return queries.find_account(session, profile.user_id, request.new_account_id)
    return None


def _create_account(
    profile: Profile, request: StatementImport, uploaded: UploadedStatement, balance: Decimal
) -> Account:
    currency = request.currency or uploaded.statement.currency
    if request.account_name is None or currency is None:
        message = "A new account requires account_name, and currency unless the file states it."
        raise ApiError(422, ErrorCode.STATEMENT_INCOMPLETE, message)
    check_statement_fits(uploaded.statement, currency, uploaded.account_type)
    return Account(
        id=request.new_account_id or uuid4(),
        user_id=profile.user_id,
        name=request.account_name,
        type=uploaded.account_type,
        currency=currency,
        current_balance=balance,
    )


def _insert_rows(
    session: Session, runtime: Runtime, profile: Profile, account: Account, rows: list[StatementRow]
) -> None:
    """Give each row a unique reference; duplicates are found by content, not by reference."""
    import_id = uuid4().hex
    prefix = FILE_REFERENCE_PREFIX if account.connection_id else ""
    transactions = [
        BankTransaction(
            reference=f"{prefix}{import_id}:{index}",
            posted_date=row.posted_date,
            amount=row.amount,
            description=row.description,
            pending=False,
        )
        for index, row in enumerate(rows)
    ]
    batch = TransactionBatch(account.id, transactions)
    ingest_transactions(session, runtime.classifier, profile, [batch], runtime.clock())
