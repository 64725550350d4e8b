"""The bodies of the control API."""

from datetime import date
from decimal import Decimal
from typing import Literal
from uuid import uuid4

from pydantic import BaseModel, ConfigDict, Field

BuiltInLoginId = Literal["restaurant", "startup", "cafe", "acceptance"]


def create_reference() -> str:
    return uuid4().hex


class ControlModel(BaseModel):
    model_config = ConfigDict(extra="forbid")


class FakeTransaction(ControlModel):
    """A negative `amount` is money out. `timestamp` is sent verbatim in place of `posted_date`."""

    reference: str = Field(default_factory=create_reference)
    posted_date: date
    amount: Decimal
    description: str
    pending: bool = False
    linked_reference: str | None = None
    merchant_category_code: str | None = None
    timestamp: str | None = None


class FakeAccount(ControlModel):
    """`type` is an FDX account type. `balance` is sent verbatim: a card's is positive when owed.

    `error_code` is the FDX error with which the bank refuses the account: 701 missing, 704
    unsupported, 705 closed, 706 locked.
    """

    reference: str = "checking"
    name: str = "Business Checking"
    type: str = "CHECKING"
    mask: str | None = "1234"
    currency: str = "USD"
    balance: Decimal = Decimal(0)
    credit_limit: Decimal | None = None
    available_credit: Decimal | None = None
    statement_date: date | None = None
    due_date: date | None = None
    closed: bool = False
    error_code: Literal[701, 704, 705, 706] | None = None
    transactions: list[FakeTransaction] = []


class LoginRequest(ControlModel):
    """A new login, with a copy of the accounts of `template` followed by `accounts`."""

    template: BuiltInLoginId | None = None
    accounts: list[FakeAccount] = []


class TransactionChanges(ControlModel):
    """Rows to drop by reference, then rows to add or replace by reference."""

    drop: list[str] = []
    put: list[FakeTransaction] = []


class Faults(ControlModel):
    """The switches of one login. All are off by default."""

    outage: bool = Field(default=False, description="All requests get 503, token requests too.")
    failure_count: int = Field(default=0, description="This many FDX requests get 503.")
    retry_after_seconds: int | None = Field(default=None, description="Sent with each 503.")
    hang: bool = Field(default=False, description="Transaction requests wait until this is off.")
    trickle: bool = Field(default=False, description="Transaction replies never end.")
    malformed: bool = Field(default=False, description="Transaction replies are truncated JSON.")
    partial: bool = Field(default=False, description="206 with the older half of the rows.")
    empty_pages: bool = Field(default=False, description="Every other page has no rows.")
    fail_at_page: int | None = Field(default=None, description="This page, from 1, gets 503.")
    max_history_days: int | None = Field(default=None, description="Longer ranges get error 703.")
    page_size: int | None = Field(default=None, ge=1, description="Caps the client's limit.")


class LoginStatus(ControlModel):
    """`sync_count` counts requests for the account list, including those that failed with 503."""

    id: str
    active_consent_count: int = 0
    sync_count: int = 0
    refresh_count: int = 0
    hanging_request_count: int = 0
