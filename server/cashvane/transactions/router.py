from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from cashvane.dependencies import AppRuntime, CurrentProfile, DatabaseSession
from cashvane.rules.schemas import RuleResponse
from cashvane.transactions import queries, review_queue
from cashvane.transactions.edits import apply_edit
from cashvane.transactions.schemas import (
    BulkEditResult,
    BulkTransactionEdit,
    EditResult,
    ReviewQueue,
    TransactionEdit,
    TransactionPage,
    TransactionQuery,
    TransactionResponse,
)

router = APIRouter(tags=["transactions"])


@router.get("/transactions")
def list_transactions(
    query: Annotated[TransactionQuery, Query()], profile: CurrentProfile, session: DatabaseSession
) -> TransactionPage:
    """Newest first."""
    return queries.list_transactions(session, profile.user_id, query)


@router.get("/review")
def get_review_queue(profile: CurrentProfile, session: DatabaseSession) -> ReviewQueue:
    return review_queue.get_review_queue(session, profile.user_id)


@router.post("/transactions/edits")
def edit_transactions(
    edit: BulkTransactionEdit,
    profile: CurrentProfile,
    session: DatabaseSession,
    runtime: AppRuntime,
) -> BulkEditResult:
    """Apply one edit to many rows. Missing rows are skipped; 404 when every row is missing."""
    rules = apply_edit(session, runtime, profile, edit.transaction_ids, edit)
    return BulkEditResult(created_rules=[RuleResponse.model_validate(rule) for rule in rules])


@router.get("/transactions/{transaction_id}")
def get_transaction(
    transaction_id: UUID, profile: CurrentProfile, session: DatabaseSession
) -> TransactionResponse:
    return queries.get_transaction(session, profile.user_id, transaction_id)


@router.patch("/transactions/{transaction_id}")
def edit_transaction(
    transaction_id: UUID,
    edit: TransactionEdit,
    profile: CurrentProfile,
    session: DatabaseSession,
    runtime: AppRuntime,
) -> EditResult:
    rules = apply_edit(session, runtime, profile, [transaction_id], edit)
    return EditResult(
        transaction=queries.get_transaction(session, profile.user_id, transaction_id),
        created_rules=[RuleResponse.model_validate(rule) for rule in rules],
    )
