from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select, tuple_
from sqlalchemy.orm import aliased
from sqlmodel import Session, col

from cashvane.accounts.models import Account
from cashvane.categories.models import Category
from cashvane.errors import ApiError, ErrorCode, NotFoundError
from cashvane.merging.queries import resolve_merged_ids
from cashvane.transactions.filters import build_conditions
from cashvane.transactions.flows import CATEGORY_JOIN
from cashvane.transactions.models import Transaction
from cashvane.transactions.schemas import (
    TransactionPage,
    TransactionQuery,
    TransactionResponse,
)

NEWEST_FIRST = (col(Transaction.posted_date).desc(), col(Transaction.id).desc())

paired_transaction = aliased(Transaction)
paired_account = aliased(Account)

SELECT_RESPONSE_ROWS = (
    select(
        *(
            getattr(Transaction, name)
            for name in TransactionResponse.model_fields
            if name in Transaction.model_fields
        ),
        col(Account.name).label("account_name"),
        col(Account.mask).label("account_mask"),
        col(Account.currency),
        col(paired_account.name).label("transfer_account_name"),
        col(paired_account.mask).label("transfer_account_mask"),
    )
    .select_from(Transaction)
    .join(Account, col(Account.id) == Transaction.account_id)
    .outerjoin(paired_transaction, col(paired_transaction.id) == Transaction.transfer_pair_id)
    .outerjoin(paired_account, col(paired_account.id) == paired_transaction.account_id)
    .order_by(*NEWEST_FIRST)
)


def build_response_query(
    conditions: list[ColumnElement[bool]], limit: int
) -> Select[*tuple[Any, ...]]:
    # The subquery applies the limit before the joins that only supply display names.
    matching_ids = (
        select(col(Transaction.id))
        .outerjoin(Category, CATEGORY_JOIN)
        .where(*conditions)
        .order_by(*NEWEST_FIRST)
        .limit(limit)
        .correlate(None)
    )
    return SELECT_RESPONSE_ROWS.where(col(Transaction.id).in_(matching_ids))


def load_responses(
    session: Session, statement: Select[*tuple[Any, ...]], **parameters: object
) -> list[TransactionResponse]:
    result = session.connection().execute(statement, parameters)
    names = tuple(result.keys())
    return [
        TransactionResponse.model_validate(dict(zip(names, row, strict=True)))
        for row in result.all()
    ]


def format_cursor(transaction: TransactionResponse) -> str:
    return f"{transaction.posted_date}_{transaction.id}"


def parse_cursor(cursor: str) -> tuple[date, UUID]:
    try:
        date_text, id_text = cursor.split("_")
        return date.fromisoformat(date_text), UUID(id_text)
    except ValueError as error:
        message = "cursor is not the next_cursor of a page."
        raise ApiError(422, ErrorCode.INVALID_REQUEST, message) from error


def list_transactions(session: Session, user_id: UUID, query: TransactionQuery) -> TransactionPage:
    conditions = build_conditions(user_id, query)
    if query.cursor:
        sort_key = tuple_(col(Transaction.posted_date), col(Transaction.id))
        conditions.append(sort_key < parse_cursor(query.cursor))
    rows = load_responses(session, build_response_query(conditions, query.limit + 1))
    items = rows[: query.limit]
    has_next_page = len(rows) > query.limit
    return TransactionPage(
        items=items, next_cursor=format_cursor(items[-1]) if has_next_page else None
    )


def get_transaction(session: Session, user_id: UUID, transaction_id: UUID) -> TransactionResponse:
    conditions = [col(Transaction.user_id) == user_id, col(Transaction.id) == transaction_id]
    rows = load_responses(session, build_response_query(conditions, limit=1))
    if rows:
        return rows[0]
    if merged_ids := resolve_merged_ids(session, user_id, [transaction_id]):
        return get_transaction(session, user_id, merged_ids[0])
    raise NotFoundError("transaction_id", transaction_id)
