"""The control API, with which tests and developers change what the fake bank returns."""

from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException

from dev.fake_bank.built_in_logins import BUILT_IN_LOGINS, get_local_date
from dev.fake_bank.schemas import (
    FakeAccount,
    FakeTransaction,
    Faults,
    LoginRequest,
    LoginStatus,
    TransactionChanges,
    create_reference,
)
from dev.fake_bank.state import BankDependency, Ledger, Login

router = APIRouter(prefix="/control/logins")


async def get_login(login_id: str, bank: BankDependency) -> Login:
    login = bank.find_login(login_id)
    if login is None:
        raise HTTPException(404, f"login {login_id!r} does not exist")
    return login


PathLogin = Annotated[Login, Depends(get_login)]


async def get_ledger(reference: str, login: PathLogin) -> Ledger:
    if reference not in login.ledgers:
        raise HTTPException(404, f"account {reference!r} does not exist")
    return login.ledgers[reference]


PathLedger = Annotated[Ledger, Depends(get_ledger)]


@router.post("", status_code=201)
async def create_login(request: LoginRequest, bank: BankDependency) -> LoginStatus:
    accounts = request.accounts
    if request.template:
        accounts = BUILT_IN_LOGINS[request.template].build_accounts(get_local_date()) + accounts
    return bank.add_login(create_reference(), accounts).status


@router.get("/{login_id}")
async def get_status(login: PathLogin) -> LoginStatus:
    consent_count = sum(not consent.revoked for consent in login.consents.values())
    return login.status.model_copy(update={"active_consent_count": consent_count})


@router.put("/{login_id}/faults", status_code=204)
async def set_faults(faults: Faults, login: PathLogin) -> None:
    login.faults = faults


@router.post("/{login_id}/require-reauthentication", status_code=204)
async def require_reauthentication(login: PathLogin) -> None:
    """Revoke every existing consent. A new consent works."""
    login.reauthentication_required = True
    for consent in login.consents.values():
        consent.revoked = True


@router.post("/{login_id}/expire-access-tokens", status_code=204)
async def expire_access_tokens(login: PathLogin) -> None:
    for consent in login.consents.values():
        consent.access_token_expired = True


@router.post("/{login_id}/reissue-references", status_code=204)
async def reissue_references(login: PathLogin, include_accounts: bool = True) -> None:
    """Give every transaction, and optionally every account, a new random reference."""
    ledgers = []
    for ledger in login.ledgers.values():
        transactions = [
            row.model_copy(update={"reference": create_reference(), "linked_reference": None})
            for row in ledger.list_transactions()
        ]
        reference = create_reference() if include_accounts else ledger.account.reference
        changes = {"reference": reference, "transactions": transactions}
        ledgers.append(Ledger(ledger.account.model_copy(update=changes)))
    login.ledgers = {ledger.account.reference: ledger for ledger in ledgers}


@router.get("/{login_id}/accounts")
async def list_accounts(login: PathLogin) -> list[FakeAccount]:
    """List the accounts without their transactions."""
    return [ledger.account for ledger in login.ledgers.values()]


@router.post("/{login_id}/accounts", status_code=204)
async def add_account(account: FakeAccount, login: PathLogin) -> None:
    login.ledgers[account.reference] = Ledger(account)


@router.patch("/{login_id}/accounts/{reference}", status_code=204)
async def update_account(changes: FakeAccount, ledger: PathLedger) -> None:
    """Change the fields that the body names, except `reference` and `transactions`."""
    fields = changes.model_dump(exclude_unset=True, exclude={"reference", "transactions"})
    ledger.account = ledger.account.model_copy(update=fields)


@router.delete("/{login_id}/accounts/{reference}", status_code=204)
async def remove_account(ledger: PathLedger, login: PathLogin) -> None:
    del login.ledgers[ledger.account.reference]


@router.get("/{login_id}/accounts/{reference}/transactions")
async def list_transactions(ledger: PathLedger) -> list[FakeTransaction]:
    return ledger.list_transactions()


@router.post("/{login_id}/accounts/{reference}/transactions", status_code=204)
async def change_transactions(changes: TransactionChanges, ledger: PathLedger) -> None:
    ledger.apply_changes(changes.drop, changes.put)
