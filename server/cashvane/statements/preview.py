"""Tells the app what an import still needs, or what it would store. Nothing is written."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from sqlmodel import Session

from cashvane.accounts.models import Account
from cashvane.merging.coverage import find_merged_gap_end
from cashvane.merging.queries import load_bank_periods
from cashvane.merging.recognition import has_conflicting_rows
from cashvane.profiles.models import Profile
from cashvane.statements import queries
from cashvane.statements.balances import BalanceSource, ResultingBalance, calculate_balance
from cashvane.statements.coverage import add_statement_period, list_gaps
from cashvane.statements.import_options import get_import_options
from cashvane.statements.import_plan import ImportPlan, plan_import
from cashvane.statements.reader.questions import UnansweredQuestionError
from cashvane.statements.reader.results import SkippedLine, SkipReason, Statement, StatementRow
from cashvane.statements.schemas import (
    AccountStep,
    PreviewRow,
    PreviewSkippedLine,
    PreviewStep,
    PreviewWarning,
    QuestionStep,
    StatementOverview,
    StatementStep,
    StatementUpload,
    SummaryStep,
)
from cashvane.statements.uploads import (
    StatementChoiceRequiredError,
    UploadedStatement,
    get_account_mask,
    read_upload,
)

NEW_ROW_LIMIT = 5
LISTED_LINE_LIMIT = 50
MAX_LINE_TEXT_LENGTH = 160
# A line skipped for any other reason may be a posted transaction.
_HARMLESS_REASONS = {
    SkipReason.SUMMARY,
    SkipReason.NOT_A_TRANSACTION,
    SkipReason.PENDING,
    SkipReason.CANCELLED,
}


def preview_statement(
    session: Session, profile: Profile, upload: StatementUpload, today: date
) -> PreviewStep:
    account = None
    if upload.account_id:
        account = queries.get_account(session, profile.user_id, upload.account_id)
    is_account_chosen = bool(account or upload.account_type)
    try:
        uploaded = read_upload(upload, account, profile.language, today)
    except UnansweredQuestionError as error:
        if is_account_chosen:
            return QuestionStep.model_validate(error.question)
        return AccountStep(file_account_type=None)
    except StatementChoiceRequiredError as error:
        if is_account_chosen:
            overviews = [_create_overview(*item) for item in enumerate(error.statements)]
            return StatementStep(statements=overviews[:LISTED_LINE_LIMIT])
        return _create_account_step(error.statements)
    if not is_account_chosen:
        return _create_account_step([uploaded.statement])
    return _create_summary(session, profile, uploaded, account, today)


def _create_account_step(statements: list[Statement]) -> AccountStep:
    is_typed = all(statement.account_type for statement in statements)
    return AccountStep(file_account_type=statements[0].account_type if is_typed else None)


def _create_overview(index: int, statement: Statement) -> StatementOverview:
    mask = get_account_mask(statement)
    return StatementOverview(
        index=index,
        account_label=f"••{mask}" if mask else statement.account_label,
        account_type=statement.account_type,
        currency=statement.currency,
        row_count=len(statement.rows),
    )


def _create_summary(
    session: Session,
    profile: Profile,
    uploaded: UploadedStatement,
    account: Account | None,
    today: date,
) -> SummaryStep:
    statement, rows = uploaded.statement, uploaded.statement.rows
    plan = plan_import(session, profile.user_id, uploaded, account, today)
    new_rows, duplicate_rows = plan.new_rows, plan.duplicate_rows
    target = plan.connected_account or account
    if connected_account := plan.connected_account:
        sync_date = queries.load_sync_date(session, profile, connected_account) or today
        amount = connected_account.current_balance
        balance = ResultingBalance(amount, sync_date, BalanceSource.UNCHANGED)
    else:
        balance = calculate_balance(statement, new_rows, account, uploaded.account_type, today)
    dates = [row.posted_date for row in rows]
    file_currency = statement.currency or statement.title_currency
    return SummaryStep(
        statement=_create_overview(uploaded.index, statement),
        statement_count=uploaded.statement_count,
        account_type=target.type if target else uploaded.account_type,
        currency=target.currency if target else file_currency or profile.base_currency,
        start_date=min(dates, default=None),
        end_date=max(dates, default=None),
        money_in=sum((row.amount for row in rows if row.amount > 0), Decimal("0.00")),
        money_out=sum((row.amount for row in rows if row.amount < 0), Decimal("0.00")),
        new_count=len(new_rows),
        new_rows=_create_rows(new_rows[:NEW_ROW_LIMIT]),
        duplicate_count=len(duplicate_rows),
        duplicate_rows=_create_rows(duplicate_rows[:LISTED_LINE_LIMIT]),
        skipped_count=len(uploaded.skipped_lines),
        skipped_lines=_create_skipped_lines(uploaded.skipped_lines),
        balance=balance.amount,
        balance_date=balance.balance_date,
        balance_source=balance.source,
        warnings=_list_warnings(session, uploaded, plan, account, today),
        overlapping_account_name=queries.find_overlapping_account_name(
            session, profile.user_id, target, new_rows
        ),
        connected_account_name=connected_account.name if connected_account else None,
        uses_answers=uploaded.uses_answers,
    )


def _create_rows(rows: Sequence[StatementRow]) -> list[PreviewRow]:
    return [PreviewRow.model_validate(row) for row in rows]


def _create_skipped_lines(lines: list[SkippedLine]) -> list[PreviewSkippedLine]:
    """List the lines that may be transactions before the totals and footers."""
    listed_lines = sorted(lines, key=lambda line: line.reason in _HARMLESS_REASONS)
    return [
        PreviewSkippedLine.model_validate(line._replace(text=line.text[:MAX_LINE_TEXT_LENGTH]))
        for line in listed_lines[:LISTED_LINE_LIMIT]
    ]


def _list_warnings(
    session: Session,
    uploaded: UploadedStatement,
    plan: ImportPlan,
    chosen_account: Account | None,
    today: date,
) -> list[PreviewWarning]:
    statement = uploaded.statement
    skip_reasons = {line.reason for line in uploaded.skipped_lines}
    conditions = {
        PreviewWarning.UNREADABLE_LINES: not skip_reasons <= _HARMLESS_REASONS,
        PreviewWarning.BALANCE_MISMATCH: statement.balance_mismatch_count > 0,
        PreviewWarning.FUTURE_DATES: any(row.posted_date > today for row in statement.rows),
    }
    if account := plan.connected_account or chosen_account:
        masks = {account.mask, get_account_mask(statement)} - {None}
        file_currency = statement.currency or statement.title_currency
        conditions |= {
            PreviewWarning.OTHER_ACCOUNT_NUMBER: len(masks) == 2,
            PreviewWarning.OTHER_CURRENCY: file_currency not in {None, account.currency},
            PreviewWarning.MISSING_MONTH: _leaves_new_gap(session, statement, account, today),
        }
    if chosen_account and chosen_account.connection_id:
        is_conflicting = has_conflicting_rows(session, plan.history, chosen_account)
        conditions[PreviewWarning.DIFFERENT_TRANSACTIONS] = is_conflicting
    return [warning for warning in PreviewWarning if conditions.get(warning)]


def _leaves_new_gap(session: Session, statement: Statement, account: Account, today: date) -> bool:
    periods = get_import_options(account).periods
    posted_dates = queries.load_posted_dates(session, account)
    posted_dates.update(row.posted_date for row in statement.rows)
    new_periods = add_statement_period(periods, statement, today)
    if account.connection_id:
        bank_periods = load_bank_periods(session, account)
        gap_end = find_merged_gap_end(new_periods, bank_periods, posted_dates)
        return (gap_end or date.min) > (account.effective_gap_end_date or date.min)
    return not set(list_gaps(new_periods, posted_dates)) <= set(list_gaps(periods, posted_dates))
