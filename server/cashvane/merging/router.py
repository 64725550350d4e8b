from uuid import UUID

from fastapi import APIRouter

from cashvane.dependencies import AppRuntime, CurrentProfile, DatabaseSession
from cashvane.merging import service
from cashvane.merging.schemas import AccountMerge

router = APIRouter(tags=["accounts"])


@router.post("/accounts/{account_id}/merge", status_code=204)
def merge_account(
    account_id: UUID,
    body: AccountMerge,
    profile: CurrentProfile,
    session: DatabaseSession,
    runtime: AppRuntime,
) -> None:
    """Merge an imported account into the connected account that is the same real account."""
    service.merge_on_request(
        session, runtime.classifier, profile, account_id, body.target_account_id
    )


@router.delete("/accounts/{account_id}/merge-notice", status_code=204)
def dismiss_merge_notice(
    account_id: UUID, profile: CurrentProfile, session: DatabaseSession
) -> None:
    """Clear the account's `merged_account_name`."""
    service.dismiss_merge_notice(session, profile.user_id, account_id)
