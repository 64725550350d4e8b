"""Stores a statement in an imported account."""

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
from cashvane.profiles.models import Profile
from cashvane.runtime import Runtime
from cashvane.statements import queries
from cashvane.statements.balances import BalanceSource, calculate_balance, calculate_data_end
from cashvane.statements.coverage import add_statement_period, find_gap_end
from cashvane.statements.duplicates import partition_rows
from cashvane.statements.reader.amounts import AMOUNT_LIMIT
from cashvane.statements.reader.questions import UnansweredQuestionError
from cashvane.statements.reader.results import StatementRow
from cashvane.statements.schemas import ImportResult, StatementImport
from cashvane.statements.uploads import (
    StatementChoiceRequiredError,
    UploadedStatement,
    check_statement_fits,
    get_account_mask,
    get_import_options,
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
    statement = uploaded.statement

    # The account is read again, because another import may have finished before the lock.
    lock_user_data(session, profile.user_id)
    stored_account = _find_account(session, profile, request)
    stored_rows = (
        queries.load_stored_rows(session, stored_account, statement.rows) if stored_account else []
    )
    new_rows, duplicate_rows = partition_rows(statement.rows, stored_rows)
    balance = calculate_balance(statement, new_rows, stored_account, uploaded.account_type, today)
    balance_amount = balance.amount if request.balance is None else request.balance
    if balance_amount is None or abs(balance_amount) >= AMOUNT_LIMIT:
        raise ApiError(422, ErrorCode.STATEMENT_INCOMPLETE, "balance is required for this file.")

    data_end_date = calculate_data_end(statement, stored_account, today)
    periods = add_statement_period(get_import_options(stored_account).periods, statement, today)
    posted_dates = queries.load_posted_dates(session, stored_account) if stored_account else set()
    posted_dates.update(row.posted_date for row in new_rows)
    import_options = uploaded.import_options.model_copy(update={"periods": periods})

    account = stored_account or _create_account(profile, request, uploaded, balance_amount)
    account.mask = account.mask or get_account_mask(statement)
    account.current_balance = balance_amount
    if request.balance is not None or balance.source == BalanceSource.FILE:
        account.balance_date = balance.balance_date
    account.data_end_date = data_end_date
    account.gap_end_date = find_gap_end(periods, posted_dates)
    account.import_options = import_options.model_dump(mode="json")
    session.add(account)

    batch = TransactionBatch(account.id, _create_transactions(new_rows))
    ingest_transactions(session, runtime.classifier, profile, [batch], runtime.clock())
    record_change(session, profile.user_id, Resource.ACCOUNTS, Resource.TRANSACTIONS)
    return ImportResult(
        account_id=account.id,
        account_name=account.name,
        imported_count=len(new_rows),
        duplicate_count=len(duplicate_rows),
        data_end_date=data_end_date,
    )


def _find_account(session: Session, profile: Profile, request: StatementImport) -> Account | None:
    if request.account_id:
        return queries.get_imported_account(session, profile.user_id, request.account_id)
    if request.account_type is None:
        message = "Either account_id or account_type is required."
        raise ApiError(422, ErrorCode.STATEMENT_INCOMPLETE, message)
    if request.new_account_id:
        return queries.find_imported_account(session, profile.user_id, request.new_account_id)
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


def _create_transactions(rows: list[StatementRow]) -> list[BankTransaction]:
    """Give each row a unique reference; duplicates are found by content, not by reference."""
    import_id = uuid4().hex
    return [
        BankTransaction(
            reference=f"{import_id}:{index}",
            posted_date=row.posted_date,
            amount=row.amount,
            description=row.description,
            pending=False,
        )
        for index, row in enumerate(rows)
    ]
