"""Bulk writes to the transactions table, through COPY."""

from collections.abc import Iterable, Sequence
from dataclasses import fields
from datetime import datetime
from operator import attrgetter
from typing import cast
from uuid import UUID, uuid4

import psycopg
import sqlalchemy as sa
from psycopg import sql
from sqlmodel import Session, col

from cashvane.bank_link.interface import BankTransaction
from cashvane.categories.categorizer import Categorization, Categorizer
from cashvane.transactions.flows import HAS_OWNER_CATEGORY
from cashvane.transactions.models import ReviewState, Transaction

_BANK_FIELDS_BY_COLUMN = {
    "provider_txn_ref": "reference",
    "posted_date": "posted_date",
    "amount": "amount",
    "description": "description",
    "pending": "pending",
    "merchant_category_code": "merchant_category_code",
}
_CATEGORIZATION_COLUMNS = [field.name for field in fields(Categorization)]
_IMPORTED_COLUMNS = [*_BANK_FIELDS_BY_COLUMN, *_CATEGORIZATION_COLUMNS]
_get_bank_values = attrgetter(*_BANK_FIELDS_BY_COLUMN.values())
_get_categorization_values = attrgetter(*_CATEGORIZATION_COLUMNS)


def insert_rows(
    session: Session,
    categorizer: Categorizer,
    user_id: UUID,
    rows: Iterable[tuple[UUID, BankTransaction]],
    now: datetime,
) -> None:
    """Insert `rows`, which are pairs of account id and transaction."""
    initial_values = {
        "user_id": user_id,
        "updated_at": now,
        "review_state": ReviewState.UNREVIEWED.value,
        "is_transfer": False,
        "is_one_time": False,
        "is_correction": False,
    }
    _copy_rows(
        session,
        Transaction.__tablename__,
        ["id", "account_id", *initial_values, *_IMPORTED_COLUMNS],
        (
            (uuid4(), account_id, *initial_values.values(), *_get_values(categorizer, transaction))
            for account_id, transaction in rows
        ),
    )


def update_rows(
    session: Session,
    categorizer: Categorizer,
    rows: Iterable[tuple[UUID, BankTransaction]],
    now: datetime,
) -> None:
    """Update `rows`, which are pairs of row id and transaction, keeping the owner's category."""
    column_names = ["id", *_IMPORTED_COLUMNS]
    changes = sa.Table(
        "transaction_changes",
        sa.MetaData(),
        *(sa.Column(name, getattr(Transaction, name).type) for name in column_names),
        prefixes=["TEMPORARY"],
    )
    category_id = sa.case(
        (HAS_OWNER_CATEGORY, col(Transaction.category_id)), else_=changes.c.category_id
    )

    connection = session.connection()
    changes.create(connection)
    _copy_rows(
        session,
        changes.name,
        column_names,
        ((row_id, *_get_values(categorizer, transaction)) for row_id, transaction in rows),
    )
    # Without statistics the planner assumes hundreds of changes and scans every user's rows.
    connection.execute(sa.text(f"ANALYZE {changes.name} (id)"))
    connection.execute(
        sa.update(Transaction)
        .where(col(Transaction.id) == changes.c.id)
        .values({name: changes.c[name] for name in _IMPORTED_COLUMNS})
        .values(category_id=category_id, updated_at=now)
        .values(was_pending=col(Transaction.was_pending) | col(Transaction.pending))
    )
    changes.drop(connection)


def delete_rows(session: Session, row_ids: list[UUID]) -> None:
    ids = sa.literal(row_ids, sa.ARRAY(sa.Uuid))
    session.connection().execute(sa.delete(Transaction).where(col(Transaction.id) == sa.any_(ids)))


def _get_values(categorizer: Categorizer, transaction: BankTransaction) -> tuple[object, ...]:
    """Return the values of `_IMPORTED_COLUMNS`."""
    categorization = categorizer.categorize_transaction(
        transaction.description, transaction.amount, transaction.merchant_category_code
    )
    return *_get_bank_values(transaction), *_get_categorization_values(categorization)


def _copy_rows(
    session: Session, table_name: str, column_names: Sequence[str], rows: Iterable[Sequence[object]]
) -> None:
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table_name), sql.SQL(", ").join(map(sql.Identifier, column_names))
    )
    connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(row)
