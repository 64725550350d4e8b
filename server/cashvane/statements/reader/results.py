"""What the reader returns."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import NamedTuple

from cashvane.accounts.models import AccountType


class SkipReason(StrEnum):
    SUMMARY = "summary"
    PENDING = "pending"
    CANCELLED = "cancelled"
    NO_DATE = "no_date"
    INVALID_DATE = "invalid_date"
    NO_AMOUNT = "no_amount"
    INVALID_AMOUNT = "invalid_amount"
    NO_DIRECTION = "no_direction"
    MISALIGNED = "misaligned"
    OTHER_TABLE = "other_table"
    NOT_A_TRANSACTION = "not_a_transaction"


class SkippedLine(NamedTuple):
    line_number: int
    reason: SkipReason
    text: str


class StatementRow(NamedTuple):
    """One transaction. A negative amount is money out, on a card too."""

    line_number: int
    posted_date: date
    amount: Decimal
    description: str


class DatedBalance(NamedTuple):
    """A balance at the end of `balance_date`. For a card, positive means owed."""

    amount: Decimal
    balance_date: date


@dataclass(frozen=True, slots=True)
class Statement:
    """The rows of one account in one currency. None stands for what the file does not state."""

    rows: list[StatementRow]
    account_label: str | None = None
    account_type: AccountType | None = None
    currency: str | None = None
    # A currency that the file's title mentions, which is weaker evidence than `currency`.
    title_currency: str | None = None
    balance: DatedBalance | None = None
    period_end_date: date | None = None
    # How many running balances differ from the previous balance plus the amounts between them.
    balance_mismatch_count: int = 0


@dataclass(frozen=True, slots=True)
class StatementFile:
    statements: list[Statement]
    skipped_lines: list[SkippedLine]
