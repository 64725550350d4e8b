"""The subset of the FDX v5 and v6 payloads that Cashvane reads."""

import re
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated, Literal, Required, TypeVar

from pydantic import (
    AliasChoices,
    AliasPath,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    ValidationError,
    with_config,
)
from pydantic.alias_generators import to_camel
from typing_extensions import TypedDict

from cashvane.bank_link.interface import TransientBankError

MAX_AMOUNT = Decimal("999999999999.99")
CENT = Decimal("0.01")
PLAUSIBLE_YEARS = range(1970, 2200)
# PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile(r"[\x00-\x1f\x7f\ud800-\udfff]+")
PAYLOAD_CONFIG = ConfigDict(alias_generator=to_camel, coerce_numbers_to_str=True)
PAYEE_ALIAS = AliasChoices(AliasPath("transactionPayee", "merchantName"), "payee")

ModelT = TypeVar("ModelT", bound=BaseModel)


def round_to_cents(amount: Decimal) -> Decimal:
    return amount.quantize(CENT, ROUND_HALF_UP)


def parse_written_date(timestamp: str | None) -> date | None:
    """Take the date as written, in any time zone. A placeholder such as 0001-01-01 is no date."""
    if not timestamp:
        return None
    try:
        written_date = date.fromisoformat(timestamp[:10])
    except ValueError:
        raise TransientBankError("malformed timestamp: it does not start with a date") from None
    return written_date if written_date.year in PLAUSIBLE_YEARS else None


def clean_text(text: str | None) -> str:
    return UNSTORABLE_CHARACTERS.sub(" ", text).strip() if text else ""


def _unwrap_variant(value: object) -> object:
    """Remove the v5 wrapper, as in `{"depositAccount": {...}}`. A v6 object has none."""
    if isinstance(value, dict) and len(value) == 1:
        (inner_value,) = value.values()
        if isinstance(inner_value, dict):
            return inner_value
    return value


Amount = Annotated[Decimal, Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT)]
Reference = Annotated[str, Field(min_length=1, max_length=256, pattern=r"^[^\x00]+$")]
PagingKey = Annotated[str, Field(max_length=4096)]


class Payload(BaseModel):
    model_config = PAYLOAD_CONFIG


class BillPayload(Payload):
    statement_date: str | None = None
    due_date: str | None = None


class AccountSummaryPayload(Payload):
    account_id: Reference
    account_type: str | None = None


class AccountPayload(AccountSummaryPayload):
    status: str | None = None
    nickname: str | None = None
    product_name: str | None = None
    account_number_display: str | None = None
    currency_code: str | None = Field(
        default=None, pattern=r"^[A-Z]{3}$", validation_alias=AliasPath("currency", "currencyCode")
    )
    current_balance: Amount | None = None
    current_ledger_balance: Amount | None = None
    principal_balance: Amount | None = None
    credit_line: Amount | None = None
    available_credit: Amount | None = None
    last_stmt_date: str | None = None
    next_payment_date: str | None = None
    bills: list[BillPayload] | None = None
    error: object = None


# A TypedDict validates several times faster than a model, which matters at 100,000 rows.
@with_config(PAYLOAD_CONFIG)
class TransactionPayload(TypedDict, total=False):
    transaction_id: Required[Reference]
    reference_transaction_id: Reference | Literal[""] | None
    status: Literal["POSTED", "PENDING", "MEMO", "AUTHORIZATION"] | None
    debit_credit_memo: Literal["CREDIT", "DEBIT", "MEMO"] | None
    amount: Required[Amount]
    posted_timestamp: str | None
    transaction_timestamp: str | None
    description: str | None
    memo: str | None
    payee: Annotated[str | None, Field(validation_alias=PAYEE_ALIAS)]
    category: str | None
    sub_category: str | None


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
