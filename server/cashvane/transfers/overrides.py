"""The owner's changes to a transfer flag, and their effect on the other side of the pair."""

from datetime import datetime

from sqlmodel import Session, col, select

from cashvane.transactions.models import Transaction
from cashvane.transactions.write_order import is_latest_write


def set_transfer_flag(
    session: Session, transaction: Transaction, is_transfer: bool, edited_at: datetime
) -> None:
    """Write the owner's flag. The caller then runs `match_transfers` for the row's amount."""
    if is_transfer:
        _release_cleared_side(session, transaction)
    else:
        _clear_pair(session, transaction, edited_at)
    transaction.is_transfer = is_transfer
    transaction.transfer_edited_at = edited_at


def _clear_pair(session: Session, transaction: Transaction, edited_at: datetime) -> None:
    if transaction.transfer_pair_id is None:
        return
    paired_transaction = session.get_one(Transaction, transaction.transfer_pair_id)
    transaction.transfer_pair_id = paired_transaction.transfer_pair_id = None
    if is_latest_write(edited_at, paired_transaction.transfer_edited_at):
        paired_transaction.is_transfer = False
        paired_transaction.transfer_edited_at = edited_at


def _release_cleared_side(session: Session, transaction: Transaction) -> None:
    """Make the side that `_clear_pair` cleared with `transaction` eligible for matching again.

    That side has the opposite amount and the same `transfer_edited_at`.
    """
    if transaction.is_transfer or transaction.transfer_edited_at is None:
        return
    cleared_sides = session.exec(
        select(Transaction).where(
            Transaction.user_id == transaction.user_id,
            Transaction.amount == -transaction.amount,
            Transaction.transfer_edited_at == transaction.transfer_edited_at,
            ~col(Transaction.is_transfer),
        )
    )
    for cleared_side in cleared_sides:
        cleared_side.transfer_edited_at = None
