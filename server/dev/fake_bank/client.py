"""A typed client for the fake bank's control API."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Self

import httpx2
from pydantic import BaseModel, TypeAdapter

from dev.fake_bank.schemas import (
    BuiltInLoginId,
    FakeAccount,
    FakeTransaction,
    Faults,
    LoginRequest,
    LoginStatus,
    TransactionChanges,
)

TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class ConsentRedirect:
    """The redirect that ends a consent, with the `code` and `state` of its query."""

    url: str
    code: str
    state: str


class FakeBankClient:
    def __init__(self, url: str) -> None:
        self.url = url
        self._http = httpx2.Client(base_url=url, timeout=TIMEOUT_SECONDS, trust_env=False)

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *exception_info: object) -> None:
        self._http.close()

    def create_login(
        self, accounts: Iterable[FakeAccount] = (), template: BuiltInLoginId | None = None
    ) -> "FakeLogin":
        request = LoginRequest(template=template, accounts=list(accounts))
        response = self._http.post("/control/logins", json=request.model_dump(mode="json"))
        return self.get_login(response.raise_for_status().json()["id"])

    def get_login(self, login_id: str) -> "FakeLogin":
        return FakeLogin(login_id, self._http)


class FakeLogin:
    """One customer of the fake bank. `account` parameters are account references."""

    def __init__(self, login_id: str, http: httpx2.Client) -> None:
        self.id = login_id
        self._http = http

    def approve(self, authorization_url: str) -> ConsentRedirect:
        """Press Allow on the consent page."""
        response = self._http.post(authorization_url, json={"login_id": self.id})
        url = response.raise_for_status().json()["url"]
        query = httpx2.URL(url).params
        return ConsentRedirect(url, query["code"], query["state"])

    def get_status(self) -> LoginStatus:
        return LoginStatus.model_validate_json(self._send("GET", ""))

    def set_faults(self, faults: Faults) -> None:
        """Replace all switches; `Faults()` turns them off."""
        self._send("PUT", "/faults", faults)

    def require_reauthentication(self) -> None:
        self._send("POST", "/require-reauthentication")

    def expire_access_tokens(self) -> None:
        self._send("POST", "/expire-access-tokens")

    def reissue_references(self, *, include_accounts: bool = True) -> None:
        self._send("POST", f"/reissue-references?include_accounts={include_accounts}")

    def list_accounts(self) -> list[FakeAccount]:
        return TypeAdapter(list[FakeAccount]).validate_json(self._send("GET", "/accounts"))

    def add_account(self, account: FakeAccount) -> None:
        self._send("POST", "/accounts", account)

    def update_account(self, account: str, **changes: object) -> None:
        """Change fields of `FakeAccount`, such as `balance`, `closed` or `error_code`."""
        self._send("PATCH", f"/accounts/{account}", FakeAccount.model_validate(changes))

    def remove_account(self, account: str) -> None:
        self._send("DELETE", f"/accounts/{account}")

    def list_transactions(self, account: str) -> list[FakeTransaction]:
        content = self._send("GET", f"/accounts/{account}/transactions")
        return TypeAdapter(list[FakeTransaction]).validate_json(content)

    def put_transactions(self, account: str, transactions: Iterable[FakeTransaction]) -> None:
        """Add the rows, or amend those whose reference exists."""
        self._change_transactions(account, TransactionChanges(put=list(transactions)))

    def drop_transactions(self, account: str, references: Iterable[str]) -> None:
        self._change_transactions(account, TransactionChanges(drop=list(references)))

    def post_transaction(
        self, account: str, pending_reference: str, posted: FakeTransaction
    ) -> None:
        """Replace a pending row with `posted` in one step."""
        changes = TransactionChanges(drop=[pending_reference], put=[posted])
        self._change_transactions(account, changes)

    def _change_transactions(self, account: str, changes: TransactionChanges) -> None:
        self._send("POST", f"/accounts/{account}/transactions", changes)

    def _send(self, method: str, path: str, body: BaseModel | None = None) -> bytes:
        # PATCH changes only the fields that are present; other bodies need their random defaults.
        fields = body.model_dump(mode="json", exclude_unset=method == "PATCH") if body else None
        response = self._http.request(method, f"/control/logins/{self.id}{path}", json=fields)
        return response.raise_for_status().content
