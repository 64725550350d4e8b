"""Inputs of the forecast. Every amount is in the base currency at today's rate."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import Enum, auto
from uuid import UUID

ZERO = Decimal(0)


class EntryKind(Enum):
    ORDINARY = auto()
    ONE_TIME = auto()
    # Flagged as a transfer with no counterpart, such as an owner's draw.
    EXTERNAL_TRANSFER = auto()
    # Either side of a payment to a credit card.
    CARD_PAYMENT = auto()


# Never mutated, but not frozen: that would quadruple the time to build each of about 1,000.
@dataclass(slots=True)
class Entry:
    """One transaction, or the sum of one day's transactions that cannot recur."""

    account_id: UUID
    posted_date: date
    amount: Decimal
    # Groups the rows of one counterparty. None excludes the entry from recurrence detection.
    counterparty_key: str | None = None
    name: str = ""
    kind: EntryKind = EntryKind.ORDINARY
    pending: bool = False


@dataclass(frozen=True, slots=True)
class LedgerAccount:
    id: UUID
    name: str
    is_card: bool
    # The posted balance on data_end. A card's balance is positive when owed.
    balance: Decimal
    data_start: date
    data_end: date
    last_statement_date: date | None = None
    payment_due_date: date | None = None


@dataclass(frozen=True, slots=True)
class Ledger:
    """Transfers between checking and savings leave total cash unchanged and have no entries."""

    accounts: list[LedgerAccount]
    entries: list[Entry]
