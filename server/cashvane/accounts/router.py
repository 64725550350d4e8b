from uuid import UUID

from fastapi import APIRouter

from cashvane.accounts import service
from cashvane.accounts.schemas import AccountList
from cashvane.dependencies import CurrentProfile, DatabaseSession

router = APIRouter(tags=["accounts"])


@router.get("/accounts")
def list_accounts(profile: CurrentProfile, session: DatabaseSession) -> AccountList:
    return service.list_accounts(session, profile.user_id)


@router.delete("/accounts/{account_id}", status_code=204)
def delete_imported_account(
    account_id: UUID, profile: CurrentProfile, session: DatabaseSession
) -> None:
    """Delete an imported account with its transactions."""
    service.delete_imported_account(session, profile.user_id, account_id)
