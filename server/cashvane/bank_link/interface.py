"""The contract between Cashvane and one financial institution."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from datetime import date, datetime
from decimal import Decimal
from typing import Literal, NamedTuple, Protocol

BankAccountType = Literal["checking", "savings", "credit"]


class BankLinkError(Exception):
    """A failed request to an institution. The message holds no secret or financial content."""


class ReauthenticationRequiredError(BankLinkError):
    """The consent or the authorization code is no longer valid; the owner must link again."""


class TransientBankError(BankLinkError):
    """An outage, timeout, rate limit or malformed reply; a retry can succeed."""

    def __init__(self, message: str, retry_after_seconds: int | None = None) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class PermanentBankError(BankLinkError):
    """The institution refused the request or the client credentials; a retry cannot succeed."""


@dataclass(frozen=True, slots=True)
class LinkSession:
    """An authorization request. The caller stores `state` and `code_verifier` for the user."""

    authorization_url: str
    state: str
    code_verifier: str = field(repr=False)


@dataclass(frozen=True, slots=True)
class BankTokens:
    """OAuth credentials of one consent. The caller encrypts them at rest."""

    access_token: str = field(repr=False)
    refresh_token: str | None = field(repr=False)
    expires_at: datetime | None


# A NamedTuple is several times faster to create than a frozen dataclass.
class BankTransaction(NamedTuple):
    """A transaction in its account's currency. A negative `amount` is money out.

    `linked_reference` names an earlier transaction: the pending one that this one replaces, or a
    posted one that it reverses or corrects.
    """

    reference: str
    posted_date: date
    amount: Decimal
    description: str
    pending: bool
    linked_reference: str | None = None
    merchant_category_code: str | None = None


@dataclass(frozen=True, slots=True)
class BankAccount:
    """An account and its balance. A card's `current_balance` is positive when owed."""

    reference: str
    name: str
    mask: str | None
    type: BankAccountType
    currency: str
    current_balance: Decimal
    closed: bool = False
    credit_limit: Decimal | None = None
    last_statement_date: date | None = None
    payment_due_date: date | None = None


@dataclass(frozen=True, slots=True)
class AccountSnapshot:
    """An account with its transactions from `start_date` to `end_date`, both inclusive.

    References in `transactions` are unique. A stored pending transaction that is absent from
    `transactions` was dropped by the institution only if `complete` is true.
    """

    account: BankAccount
    transactions: list[BankTransaction]
    start_date: date
    end_date: date
    complete: bool


@dataclass(frozen=True, slots=True)
class SkippedAccount:
    """A listed account that the institution refused to return. Its stored rows stay."""

    reference: str
    closed: bool


@dataclass(frozen=True, slots=True)
class SyncResult:
    """One read of a consent. Accounts of unsupported types, such as loans, are omitted.

    `account_list_complete` is false when the institution returned only part of its account list,
    so that an absent account says nothing about its status.
    """

    snapshots: list[AccountSnapshot]
    skipped_accounts: list[SkippedAccount]
    account_list_complete: bool
    cursor: str


class BankLink(Protocol):
    """The operations of one institution. Instances are thread-safe and hold no user state."""

    @property
    def institution_id(self) -> str: ...

    @property
    def institution_name(self) -> str: ...

    def create_link_session(self) -> LinkSession:
        """Build an authorization request with a random state and PKCE verifier, without I/O."""

    def exchange_code(self, code: str, code_verifier: str) -> BankTokens:
        """Redeem `code`. Raise `ReauthenticationRequiredError` if it is invalid or used."""

    def sync_transactions(
        self,
        cursor: str | None,
        *,
        tokens: BankTokens,
        save_tokens: Callable[[BankTokens], None],
        today: date,
        oldest_pending_dates: Mapping[str, date],
    ) -> SyncResult:
        """Read all accounts, and their transactions from `cursor` to `today`.

        An account that is absent from `cursor` is read for 36 months. Any other is read from 30
        days before its last complete read, or from its entry in `oldest_pending_dates` (keyed by
        account reference) if that is earlier. `save_tokens` is called after each token refresh,
        on another thread and before the tokens are used, and must commit independently of the sync.
        """

    def remove_link(self, tokens: BankTokens) -> None:
        """Revoke the consent. Revoking an already revoked consent succeeds."""
