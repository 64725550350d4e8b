"""Keeps the id and the owner's edits of a pending row that the bank stopped listing."""

from datetime import datetime, timedelta
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Session, col, select

from cashvane.accounts.models import Account
from cashvane.connections.models import Connection
from cashvane.ingestion.models import DroppedTransaction
from cashvane.transactions.models import Transaction

RETENTION = timedelta(days=30)

_COPIED_COLUMNS = [name for name in DroppedTransaction.model_fields if name != "dropped_at"]


def save_dropped_rows(session: Session, row_ids: list[UUID], now: datetime) -> None:
    """Copy the transactions `row_ids`, which the caller then deletes."""
    rows = sa.select(
        *(getattr(Transaction, name) for name in _COPIED_COLUMNS),
        sa.literal(now, sa.DateTime(timezone=True)),
    ).where(col(Transaction.id) == sa.any_(sa.literal(row_ids, sa.ARRAY(sa.Uuid))))
    session.connection().execute(
        sa.insert(DroppedTransaction).from_select([*_COPIED_COLUMNS, "dropped_at"], rows)
    )


def restore_dropped_rows(session: Session, row_ids: list[UUID], now: datetime) -> None:
    """Move `row_ids` back. The caller then runs `update_rows`, which sets the derived columns."""
    is_restored = col(DroppedTransaction.id) == sa.any_(sa.literal(row_ids, sa.ARRAY(sa.Uuid)))
    values = {name: getattr(DroppedTransaction, name) for name in _COPIED_COLUMNS} | {
        "updated_at": sa.literal(now, sa.DateTime(timezone=True)),
        "pending": sa.true(),
        "search_text": sa.literal(""),
        "merchant_name": sa.literal(""),
    }
    rows = sa.select(*values.values()).where(is_restored)
    connection = session.connection()
    connection.execute(sa.insert(Transaction).from_select(list(values), rows))
    connection.execute(sa.delete(DroppedTransaction).where(is_restored))


def delete_expired_dropped_rows(session: Session, now: datetime) -> None:
    """Age is measured to the last sync, so that rows outlast a connection that cannot be read."""
    last_synced_at = (
        select(Connection.last_synced_at)
        .join(Account)
        .where(Account.id == DroppedTransaction.account_id)
        .scalar_subquery()
    )
    is_expired = DroppedTransaction.dropped_at < sa.func.coalesce(last_synced_at, now) - RETENTION
    # Waiting for a row that a sync or a deletion has locked could deadlock.
    expired_ids = select(DroppedTransaction.id).where(is_expired).with_for_update(skip_locked=True)
    session.connection().execute(
        sa.delete(DroppedTransaction).where(col(DroppedTransaction.id).in_(expired_ids))
    )
