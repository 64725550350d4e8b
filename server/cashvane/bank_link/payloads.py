"""The subset of the FDX v5 and v6 payloads that Cashvane reads."""

import re
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated, Literal, TypeVar

from pydantic import (
    AfterValidator,
    AliasChoices,
    AliasPath,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    ValidationError,
)
from pydantic.alias_generators import to_camel

from cashvane.bank_link.interface import TransientBankError

MAX_AMOUNT = Decimal("999999999999.99")
CENT = Decimal("0.01")
PLAUSIBLE_YEARS = range(1970, 2200)
# PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile(r"[\x00-\x1f\x7f\ud800-\udfff]+")

ModelT = TypeVar("ModelT", bound=BaseModel)


def _round_to_cents(amount: Decimal) -> Decimal:
    return amount.quantize(CENT, ROUND_HALF_UP)


def _parse_written_date(value: object) -> object:
    """Take the date of a timestamp as written. A placeholder such as 0001-01-01 is no date."""
    if not isinstance(value, str):
        return value
    if not value:
        return None
    written_date = date.fromisoformat(value[:10])
    return written_date if written_date.year in PLAUSIBLE_YEARS else None


def _clean_text(value: object) -> object:
    return UNSTORABLE_CHARACTERS.sub(" ", value).strip() if isinstance(value, str) else value


def _unwrap_variant(value: object) -> object:
    """Remove the v5 wrapper, as in `{"depositAccount": {...}}`. A v6 object has none."""
    if isinstance(value, dict) and len(value) == 1:
        (inner_value,) = value.values()
        if isinstance(inner_value, dict):
            return inner_value
    return value


Amount = Annotated[Decimal, Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT), AfterValidator(_round_to_cents)]
WrittenDate = Annotated[date | None, Field(strict=True), BeforeValidator(_parse_written_date)]
Text = Annotated[str | None, BeforeValidator(_clean_text)]
Reference = Annotated[str, Field(min_length=1, max_length=256, pattern=r"^[^\x00]+$")]
PagingKey = Annotated[str, Field(max_length=4096)]


class Payload(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, coerce_numbers_to_str=True)


class BillPayload(Payload):
    statement_date: WrittenDate = None
    due_date: WrittenDate = None


class AccountSummaryPayload(Payload):
    account_id: Reference
    account_type: Text = None


class AccountPayload(AccountSummaryPayload):
    status: Text = None
    nickname: Text = None
    product_name: Text = None
    account_number_display: Text = None
    currency_code: str | None = Field(
        default=None, pattern=r"^[A-Z]{3}$", validation_alias=AliasPath("currency", "currencyCode")
    )
    current_balance: Amount | None = None
    current_ledger_balance: Amount | None = None
    principal_balance: Amount | None = None
    credit_line: Amount | None = None
    available_credit: Amount | None = None
    last_stmt_date: WrittenDate = None
    next_payment_date: WrittenDate = None
    bills: list[BillPayload] | None = None
    error: object = None


class TransactionPayload(Payload):
    transaction_id: Reference
    reference_transaction_id: Reference | Literal[""] | None = None
    status: Literal["POSTED", "PENDING", "MEMO", "AUTHORIZATION"] | None = None
    debit_credit_memo: Literal["CREDIT", "DEBIT", "MEMO"] | None = None
    amount: Amount
    posted_timestamp: WrittenDate = None
    transaction_timestamp: WrittenDate = None
    description: Text = None
    memo: Text = None
    payee: Text = Field(
        default=None,
        validation_alias=AliasChoices(AliasPath("transactionPayee", "merchantName"), "payee"),
    )
    category: Text = None
    sub_category: Text = None


class PagePayload(Payload):
    next_page_key: PagingKey | None = Field(
        default=None, validation_alias=AliasPath("page", "nextPageKey")
    )
    next_offset: PagingKey | None = Field(
        default=None, validation_alias=AliasPath("page", "nextOffset")
    )


class AccountPagePayload(PagePayload):
    accounts: list[Annotated[AccountSummaryPayload, BeforeValidator(_unwrap_variant)]]


class TransactionPagePayload(PagePayload):
    transactions: list[Annotated[TransactionPayload, BeforeValidator(_unwrap_variant)]]


def parse_payload(model: type[ModelT], body: object) -> ModelT:
    """Validate `body`. The error names the first invalid field and omits its value."""
    try:
        return model.model_validate(body)
    except ValidationError as error:
        detail = error.errors()[0]
        location = ".".join(str(part) for part in detail["loc"]) or "body"
        raise TransientBankError(
            f"malformed {model.__name__}: {detail['type']} at {location}"
        ) from None


def parse_account_payload(body: object) -> AccountPayload:
    return parse_payload(AccountPayload, _unwrap_variant(body))
