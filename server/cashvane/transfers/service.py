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

_ALL_CANDIDATES = (
    sa.select(
        col(Transaction.id),
        col(Transaction.account_id),
        col(Transaction.posted_date),
        col(Transaction.amount),
        col(Transaction.transfer_pair_id),
        _IS_ELIGIBLE,
        _IS_PAIRED,
    )
    .where(col(Transaction.user_id) == sa.bindparam("user_id"))
    .where(_IS_ELIGIBLE | _IS_PAIRED)
)
_CANDIDATES_WITH_AMOUNTS = _ALL_CANDIDATES.where(
    col(Transaction.amount) == sa.any_(sa.bindparam("amounts", type_=sa.ARRAY(sa.Numeric)))
)
_ACCOUNT_CURRENCIES = select(Account.id, Account.currency).where(
    Account.user_id == sa.bindparam("user_id")
)
_NEW_PAIRS = (
    sa.func.unnest(
        sa.bindparam("row_ids", type_=sa.ARRAY(sa.Uuid)),
        sa.bindparam("pair_ids", type_=sa.ARRAY(sa.Uuid)),
    )
    .table_valued("id", "pair_id")
    .render_derived()
)
_UPDATE_PAIRS = (
    sa.update(Transaction)
    .where(col(Transaction.id) == _NEW_PAIRS.c.id)
    .values(
        transfer_pair_id=_NEW_PAIRS.c.pair_id,
        is_transfer=sa.case(
            (_IS_AUTOMATIC, _NEW_PAIRS.c.pair_id.is_not(None)), else_=col(Transaction.is_transfer)
        ),
    )
)


def match_transfers(
    session: Session, user_id: UUID, amounts: Collection[Decimal] | None = None
) -> None:
    """Recompute the user's pairs and write those that changed. The caller holds the user's lock.

    `amounts` limits the work to rows with those amounts, in either sign: pass the previous and
    current amount of every row that changed. `None` recomputes every pair.
    """
    session.flush()
    connection = session.connection()
    parameters: dict[str, object] = {"user_id": user_id}
    currencies = dict(connection.execute(_ACCOUNT_CURRENCIES, parameters).all())
    query = _ALL_CANDIDATES
    if amounts is not None and len(amounts) <= MAX_FILTERED_AMOUNT_COUNT:
        query = _CANDIDATES_WITH_AMOUNTS
        parameters["amounts"] = list({*amounts, *(-amount for amount in amounts)})

    candidates = []
    stored_pair_ids: dict[UUID, UUID | None] = {}
    for row in connection.execute(query, parameters).all():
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
        connection.execute(
            _UPDATE_PAIRS, {"row_ids": list(changes), "pair_ids": list(changes.values())}
        )
