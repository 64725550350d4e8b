"""Bulk writes that bring statement rows into a connected account."""

from collections.abc import Mapping
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from cashvane.accounts.models import Account
from cashvane.ingestion.writes import delete_rows
from cashvane.merging.models import FILE_REFERENCE_PREFIX, ImportedRow
from cashvane.merging.queries import IS_FILE_ONLY
from cashvane.statements.reader.results import StatementRow
from cashvane.transactions.models import Transaction


def record_imported_account(session: Session, source: Account, target: Account) -> None:
    """Give `target` an ImportedRow for each transaction of the imported account `source`."""
    # `source` has some already if it remained when an earlier connection was removed.
    session.connection().execute(
        sa.update(ImportedRow)
        .where(col(ImportedRow.account_id) == source.id)
        .values(account_id=target.id)
    )
    _record_rows(session, target, col(Transaction.account_id) == source.id)


def record_file_only_rows(session: Session, account: Account) -> None:
    _record_rows(session, account, (col(Transaction.account_id) == account.id) & IS_FILE_ONLY)


def _record_rows(session: Session, account: Account, condition: sa.ColumnElement[bool]) -> None:
    """Add the missing ImportedRow of each transaction that meets `condition`, under its id."""
    copied_names = ("id", "user_id", "posted_date", "amount", "description")
    columns = {name: getattr(Transaction, name) for name in copied_names}
    columns |= {"account_id": sa.literal(account.id), "transaction_id": Transaction.id}
    rows = sa.select(*columns.values()).where(condition)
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


def move_rows(session: Session, source: Account, target: Account) -> None:
    """Move the transactions of the imported account `source` to `target`, as file-only rows."""
    reference = sa.func.concat(FILE_REFERENCE_PREFIX, Transaction.id)
    session.connection().execute(
        sa.update(Transaction)
        .where(col(Transaction.account_id) == source.id)
        .values(account_id=target.id, provider_txn_ref=reference)
    )


def delete_duplicates(session: Session, kept_ids: Mapping[UUID, UUID]) -> None:
    """Delete each key of `kept_ids`. Its ImportedRows then name its value."""
    redirect_imported_rows(session, kept_ids)
    delete_rows(session, list(kept_ids))


def redirect_imported_rows(session: Session, kept_ids: Mapping[UUID, UUID]) -> None:
    """Make the ImportedRows that name a key of `kept_ids` name its value."""
    pairs = create_pair_table(kept_ids)
    session.connection().execute(
        sa.update(ImportedRow)
        .where(col(ImportedRow.transaction_id) == pairs.c.duplicate_id)
        .values(transaction_id=pairs.c.kept_id)
    )


def create_pair_table(kept_ids: Mapping[UUID, UUID]) -> sa.TableValuedAlias:
    return (
        sa.func.unnest(
            sa.literal(list(kept_ids), sa.ARRAY(sa.Uuid)),
            sa.literal(list(kept_ids.values()), sa.ARRAY(sa.Uuid)),
        )
        .table_valued("duplicate_id", "kept_id")
        .render_derived()
    )
