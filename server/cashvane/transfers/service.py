"""Keeps the stored transfer flags equal to the result of `find_transfer_pairs`."""

from collections.abc import Collection
from decimal import Decimal
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Session, col, select

from cashvane.accounts.models import Account
from cashvane.transactions.models import Transaction
from cashvane.transfers.matching import TransferCandidate, find_transfer_pairs

# Above this many distinct amounts, filtering by amount costs more than reading every candidate.
MAX_FILTERED_AMOUNT_COUNT = 500

_IS_AUTOMATIC = col(Transaction.transfer_edited_at).is_(None)
# A row that the owner flagged stays eligible, so that its other side is flagged when it arrives.
_IS_ELIGIBLE = (
    ~col(Transaction.pending)
    & ~col(Transaction.is_recognized_merchant)
    & (_IS_AUTOMATIC | col(Transaction.is_transfer))
)
_IS_PAIRED = col(Transaction.transfer_pair_id).is_not(None) | (
    _IS_AUTOMATIC & col(Transaction.is_transfer)
)


def match_transfers(
    session: Session, user_id: UUID, amounts: Collection[Decimal] | None = None
) -> None:
    """Recompute the user's pairs and write those that changed. The caller holds the user's lock.

    `amounts` limits the work to rows with those amounts, in either sign: pass the previous and
    current amount of every row that changed. `None` recomputes every pair.
    """
    query = (
        sa.select(
            col(Transaction.id),
            col(Transaction.account_id),
            col(Transaction.posted_date),
            col(Transaction.amount),
            col(Transaction.transfer_pair_id),
            _IS_ELIGIBLE,
            _IS_PAIRED,
        )
        .where(col(Transaction.user_id) == user_id)
        .where(_IS_ELIGIBLE | _IS_PAIRED)
    )
    if amounts is not None and len(amounts) <= MAX_FILTERED_AMOUNT_COUNT:
        absolute_amounts = sa.literal([abs(amount) for amount in amounts], sa.ARRAY(sa.Numeric))
        query = query.where(sa.func.abs(Transaction.amount) == sa.any_(absolute_amounts))

    currencies = _load_account_currencies(session, user_id)
    candidates = []
    stored_pair_ids: dict[UUID, UUID | None] = {}
    for row in session.connection().execute(query).all():
        row_id, account_id, posted_date, amount, pair_id, is_eligible, is_paired = row
        if is_eligible:
            currency = currencies[account_id]
            candidates.append(
                TransferCandidate(row_id, account_id, currency, posted_date, amount, pair_id)
            )
        if is_paired:
            stored_pair_ids[row_id] = pair_id

    pair_ids = find_transfer_pairs(candidates)
    changes: dict[UUID, UUID | None] = dict.fromkeys(stored_pair_ids.keys() - pair_ids.keys())
    for row_id, pair_id in pair_ids.items():
        if stored_pair_ids.get(row_id) != pair_id:
            changes[row_id] = pair_id
    if changes:
        _write_pair_ids(session, changes)


def _load_account_currencies(session: Session, user_id: UUID) -> dict[UUID, str]:
    query = select(Account.id, Account.currency).where(Account.user_id == user_id)
    return dict(session.exec(query).all())


def _write_pair_ids(session: Session, pair_ids: dict[UUID, UUID | None]) -> None:
    pairs = (
        sa.func.unnest(
            sa.literal(list(pair_ids), sa.ARRAY(sa.Uuid)),
            sa.literal(list(pair_ids.values()), sa.ARRAY(sa.Uuid)),
        )
        .table_valued("id", "pair_id")
        .render_derived()
    )
    session.connection().execute(
        sa.update(Transaction)
        .where(col(Transaction.id) == pairs.c.id)
        .values(
            transfer_pair_id=pairs.c.pair_id,
            is_transfer=sa.case(
                (_IS_AUTOMATIC, pairs.c.pair_id.is_not(None)), else_=col(Transaction.is_transfer)
            ),
        )
    )
