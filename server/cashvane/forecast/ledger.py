"""Inputs of the forecast. Amounts are in the base currency at today's rate, unless stated."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from enum import Enum, auto
from uuid import UUID

import numpy as np
from numpy.typing import NDArray

ZERO = Decimal(0)


class EntryKind(Enum):
    ORDINARY = auto()
    ONE_TIME = auto()
    # Flagged as a transfer with no counterpart, such as an owner's draw.
    EXTERNAL_TRANSFER = auto()
    # Either side of a payment to a credit card.
    CARD_PAYMENT = auto()


@dataclass(frozen=True, slots=True)
class Entry:
    """One transaction."""

    account_id: UUID
    posted_date: date
    amount: Decimal
    # Groups the rows of one counterparty.
    counterparty_key: str
    name: str
    kind: EntryKind = EntryKind.ORDINARY
    pending: bool = False


@dataclass(frozen=True, slots=True)
class OrdinaryRows:
    """Posted ORDINARY transactions of one account, too many to build an Entry for each."""

    counterparty_keys: list[str]
    names: list[str]
    # Date ordinals.
    days: NDArray[np.int64]
    # Signed, in the account's currency.
    hundredths: NDArray[np.int64]
    # Converts the account's currency to the base currency.
    rate: Decimal

    def sum_amounts(self, mask: NDArray[np.bool_]) -> Decimal:
        return self.rate * int(self.hundredths[mask].sum()) / 100


NO_ORDINARY_ROWS = OrdinaryRows([], [], np.empty(0, np.int64), np.empty(0, np.int64), Decimal(1))


@dataclass(frozen=True, slots=True)
class EverydayRows:
    """The posted ORDINARY transactions of one account that belong to no series, in no order."""

    # Date ordinals.
    days: NDArray[np.int64]
    amounts: NDArray[np.float64]
    # Consecutive from 0 over the whole ledger.
    counterparty_ids: NDArray[np.int64]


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
    # The account's own currency, which selects its holiday calendar.
    currency: str = "USD"
    # The public holidays on which the account is expected to post nothing.
    bank_holidays: frozenset[date] = frozenset()


@dataclass(frozen=True, slots=True)
class Ledger:
    """Transfers between checking and savings leave total cash unchanged and have no entries."""

    accounts: list[LedgerAccount]
    entries: list[Entry]
    # By account id. A transaction is either here or in entries.
    ordinary_rows: Mapping[UUID, OrdinaryRows] = field(default_factory=dict)

    def get_ordinary_rows(self, account_id: UUID) -> OrdinaryRows:
        return self.ordinary_rows.get(account_id, NO_ORDINARY_ROWS)
