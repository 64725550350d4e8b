from datetime import date
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, StringConstraints

from cashvane.accounts.models import MAX_ACCOUNT_NAME_LENGTH, AccountType
from cashvane.fields import (
    Amount,
    CurrencyCode,
    InputAmount,
    InputText,
    RequestModel,
    ResponseModel,
)
from cashvane.statements.balances import BalanceSource
from cashvane.statements.reader.decoding import StatementEncoding
from cashvane.statements.reader.errors import MAX_FILE_BYTES
from cashvane.statements.reader.questions import QuestionKind
from cashvane.statements.reader.results import SkipReason

AnswerText = Annotated[str, StringConstraints(pattern=r"^[^\x00]+=[^=\x00]+$", max_length=600)]


class StatementUpload(RequestModel):
    """A file and the owner's choices so far. The server keeps nothing between requests."""

    file: UploadFile = Field(json_schema_extra={"maxLength": MAX_FILE_BYTES})
    account_id: UUID | None = Field(default=None, description="An imported or connected account.")
    account_type: AccountType | None = Field(
        default=None, description="The type of a new account. A type in the file overrides it."
    )
    encoding: StatementEncoding | None = None
    answers: list[AnswerText] = Field(
        default_factory=list, max_length=100, description="Each is `<question key>=<choice value>`."
    )
    ignore_remembered_answers: bool = False
    statement_index: int | None = Field(default=None, ge=0)
    reverse_signs: bool = False


class StatementImport(StatementUpload):
    new_account_id: UUID | None = Field(
        default=None, description="Chosen by the client, so that a retry creates no second account."
    )
    account_name: InputText | None = Field(
        default=None, min_length=1, max_length=MAX_ACCOUNT_NAME_LENGTH
    )
    currency: CurrencyCode | None = None
    balance: InputAmount | None = Field(
        default=None, description="Replaces the preview's balance. For a card, positive means owed."
    )


class AccountStep(ResponseModel):
    """The file is a statement; send `account_id` or `account_type` next."""

    step: Literal["account"] = "account"
    file_account_type: AccountType | None


class QuestionChoice(ResponseModel):
    value: str
    example_date: date | None
    example_amount: Amount | None
    column_label: str | None
    column_samples: list[str]


class QuestionStep(ResponseModel):
    """Add one of `choices` to `answers`."""

    step: Literal["question"] = "question"
    key: str
    kind: QuestionKind
    choices: list[QuestionChoice]
    subject: str | None
    line_number: int | None
    description: str | None


class StatementOverview(ResponseModel):
    index: int
    account_label: str | None
    account_type: AccountType | None
    currency: str | None
    row_count: int


class StatementStep(ResponseModel):
    """The file holds several accounts or currencies; send `statement_index` next."""

    step: Literal["statement"] = "statement"
    statements: list[StatementOverview]


class PreviewRow(ResponseModel):
    line_number: int
    posted_date: date
    amount: Amount
    description: str


class PreviewSkippedLine(ResponseModel):
    line_number: int
    reason: SkipReason
    text: str


class PreviewWarning(StrEnum):
    UNREADABLE_LINES = "unreadable_lines"
    OTHER_ACCOUNT_NUMBER = "other_account_number"
    OTHER_CURRENCY = "other_currency"
    BALANCE_MISMATCH = "balance_mismatch"
    MISSING_MONTH = "missing_month"
    FUTURE_DATES = "future_dates"
    # Only for a connected account that the request names. The import is refused.
    DIFFERENT_TRANSACTIONS = "different_transactions"


class SummaryStep(ResponseModel):
    """What an import with the same fields would store."""

    step: Literal["summary"] = "summary"
    statement: StatementOverview
    statement_count: int
    account_type: AccountType
    currency: str = Field(description="A suggestion unless the account or the file states it.")
    start_date: date | None
    end_date: date | None
    money_in: Amount
    money_out: Amount = Field(description="Zero or negative.")
    new_count: int
    new_rows: list[PreviewRow] = Field(description="The first few.")
    duplicate_count: int
    duplicate_rows: list[PreviewRow] = Field(description="The first few.")
    skipped_count: int
    skipped_lines: list[PreviewSkippedLine] = Field(description="The first few.")
    balance: Amount | None = Field(description="After the import; null if the owner must give it.")
    balance_date: date
    balance_source: BalanceSource
    warnings: list[PreviewWarning]
    overlapping_account_name: str | None = Field(
        description="Another account that already holds most of these rows."
    )
    connected_account_name: str | None = Field(
        description="The connected account, chosen or recognized, that receives the rows. Its "
        "balance stays the bank's, and a chosen imported account is merged into it."
    )
    uses_answers: bool


PreviewStep = AccountStep | QuestionStep | StatementStep | SummaryStep


class ImportResult(ResponseModel):
    account_id: UUID
    account_name: str
    imported_count: int
    duplicate_count: int
    data_end_date: date
