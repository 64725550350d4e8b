"""Decides which account receives a statement, and which of its rows are new there."""

from collections import Counter
from dataclasses import dataclass, field, replace
from datetime import date
from uuid import UUID

from sqlmodel import Session

from cashvane.accounts.models import Account
from cashvane.merging.matching import History, match_rows
from cashvane.merging.queries import (
    IS_FROM_BANK,
    build_near_date_condition,
    load_bank_periods,
    load_posted_rows,
    load_recorded_rows,
)
from cashvane.merging.recognition import (
    ImportedHistory,
    find_connected_account,
    load_imported_history,
)
from cashvane.statements import queries
from cashvane.statements.coverage import add_statement_period
from cashvane.statements.duplicates import partition_rows
from cashvane.statements.reader.results import StatementRow
from cashvane.statements.uploads import UploadedStatement, get_account_mask


@dataclass(frozen=True, slots=True)
class ImportPlan:
    """What the preview shows and the import stores."""

    history: ImportedHistory
    new_rows: list[StatementRow]
    duplicate_rows: list[StatementRow]
    # Receives the rows in place of a new account, or together with the chosen imported one.
    connected_account: Account | None = None
    # The duplicates that the bank supplied, by the id of their transaction.
    supplied_rows: dict[UUID, StatementRow] = field(default_factory=dict)


def plan_import(
    session: Session,
    user_id: UUID,
    uploaded: UploadedStatement,
    account: Account | None,
    today: date,
) -> ImportPlan:
    """`account` is the owner's choice, or None for a new account."""
    statement = uploaded.statement
    history = ImportedHistory(
        rows=statement.rows,
        periods=add_statement_period([], statement, today),
        type=uploaded.account_type,
        currency=statement.currency,
        mask=get_account_mask(statement),
        balance=statement.balance,
    )
    if account and account.connection_id:
        return _plan_connected_import(session, history, statement.rows, account, None)

    stored_rows = queries.load_stored_rows(session, account, statement.rows) if account else []
    new_rows, duplicate_rows, _ = partition_rows(statement.rows, stored_rows)
    if candidates := queries.load_connected_accounts(session, user_id):
        evidence = _extend_history(session, account, history, new_rows) if account else history
        if target := find_connected_account(session, evidence, candidates):
            return _plan_connected_import(session, history, statement.rows, target, account)
    return ImportPlan(history, new_rows, duplicate_rows)


def _extend_history(
    session: Session, account: Account, history: ImportedHistory, new_rows: list[StatementRow]
) -> ImportedHistory:
    """Return the history that the imported `account` would have with the statement."""
    stored_history = load_imported_history(session, account)
    return replace(
        stored_history,
        rows=[*stored_history.rows, *new_rows],
        periods=[*stored_history.periods, *history.periods],
        mask=stored_history.mask or history.mask,
        balance=history.balance or stored_history.balance,
    )


def _plan_connected_import(
    session: Session,
    history: ImportedHistory,
    rows: list[StatementRow],
    target: Account,
    imported_account: Account | None,
) -> ImportPlan:
    unstored_rows, repeated_ids = _remove_recorded_rows(session, target, rows)
    near_rows = load_posted_rows(session, target, IS_FROM_BANK, build_near_date_condition(rows))
    bank_rows = [row for row in near_rows if row.id not in repeated_ids]
    matches = match_rows(
        History(unstored_rows, history.periods),
        History(bank_rows, load_bank_periods(session, target)),
    )
    new_rows = [row for index, row in enumerate(unstored_rows) if index not in matches]
    if imported_account:
        stored_rows = queries.load_stored_rows(session, imported_account, new_rows)
        new_rows = partition_rows(new_rows, stored_rows).new_rows
    return ImportPlan(
        history=history,
        new_rows=new_rows,
        duplicate_rows=list((Counter(rows) - Counter(new_rows)).elements()),
        connected_account=target,
        supplied_rows={
            bank_rows[match].id: unstored_rows[index] for index, match in matches.items()
        },
    )


def _remove_recorded_rows(
    session: Session, account: Account, rows: list[StatementRow]
) -> tuple[list[StatementRow], set[UUID]]:
    """Return the `rows` that no earlier statement held, and the transaction ids of the others."""
    recorded_rows = load_recorded_rows(session, account, rows)
    partition = partition_rows(rows, recorded_rows.values())
    unmatched_counts = Counter(partition.unmatched_stored_rows)
    repeated_ids = set()
    for transaction_id, row in recorded_rows.items():
        if unmatched_counts[row]:
            unmatched_counts[row] -= 1
        else:
            repeated_ids.add(transaction_id)
    return partition.new_rows, repeated_ids
