"""The fake bank's logins, held in memory."""

from bisect import bisect_left, bisect_right
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date
from operator import attrgetter
from typing import Annotated, NamedTuple

from fastapi import Depends, Request

from dev.fake_bank.built_in_logins import BUILT_IN_LOGINS, get_local_date
from dev.fake_bank.schemas import FakeAccount, FakeTransaction, Faults, LoginStatus
from dev.fake_bank.serialization import serialize_transaction

get_posted_date = attrgetter("posted_date")


class StoredRow(NamedTuple):
    transaction: FakeTransaction
    posted_date: date
    serialized: str


class Ledger:
    """An account's rows, serialized and sorted on write so that a read costs almost nothing."""

    def __init__(self, account: FakeAccount) -> None:
        self.account = account.model_copy(update={"transactions": []})
        self._rows: dict[str, StoredRow] = {}
        self._posted_rows: list[StoredRow] = []
        self._pending_rows: list[StoredRow] = []
        self.apply_changes(drop=[], put=account.transactions)

    def apply_changes(self, drop: Iterable[str], put: Iterable[FakeTransaction]) -> None:
        for reference in drop:
            self._rows.pop(reference, None)
        for transaction in put:
            self._rows[transaction.reference] = StoredRow(
                transaction, transaction.posted_date, serialize_transaction(transaction)
            )
        rows = sorted(self._rows.values(), key=get_posted_date)
        self._posted_rows = [row for row in rows if not row.transaction.pending]
        self._pending_rows = [row for row in rows if row.transaction.pending]

    def list_transactions(self) -> list[FakeTransaction]:
        return [row.transaction for row in self._rows.values()]

    def select_rows(self, start_date: date, end_date: date) -> list[StoredRow]:
        """Return the posted rows in the range, then all pending rows: they have no posted date."""
        start_index = bisect_left(self._posted_rows, start_date, key=get_posted_date)
        end_index = bisect_right(self._posted_rows, end_date, key=get_posted_date)
        return self._posted_rows[start_index:end_index] + self._pending_rows


@dataclass
class Consent:
    """`generation` identifies the only valid token pair; a refresh increments it."""

    generation: int = 0
    access_token_expired: bool = False
    revoked: bool = False


@dataclass
class Login:
    status: LoginStatus
    ledgers: dict[str, Ledger]
    faults: Faults = field(default_factory=Faults)
    consents: dict[str, Consent] = field(default_factory=dict)
    reauthentication_required: bool = False


@dataclass(frozen=True)
class AuthorizationGrant:
    login_id: str
    client_id: str
    code_challenge: str


class Bank:
    def __init__(self) -> None:
        self.grants: dict[str, AuthorizationGrant] = {}
        self._logins: dict[str, Login] = {}

    def add_login(self, login_id: str, accounts: list[FakeAccount]) -> Login:
        ledgers = {account.reference: Ledger(account) for account in accounts}
        self._logins[login_id] = Login(LoginStatus(id=login_id), ledgers)
        return self._logins[login_id]

    def find_login(self, login_id: str) -> Login | None:
        """Return the login. A built-in login is generated on first use."""
        if login_id not in self._logins and login_id in BUILT_IN_LOGINS:
            self.add_login(login_id, BUILT_IN_LOGINS[login_id].build_accounts(get_local_date()))
        return self._logins.get(login_id)


async def get_bank(request: Request) -> Bank:
    bank: Bank = request.app.state.bank
    return bank


BankDependency = Annotated[Bank, Depends(get_bank)]
