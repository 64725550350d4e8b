"""Generates a seeded business and the ledger that the forecast would see on a given date."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from random import Random
from uuid import UUID

from cashvane.forecast.ledger import ZERO, Entry, EntryKind, Ledger, LedgerAccount
from cashvane.forecast.periods import LOOKBACK_DAYS
from dev.backtest.business_kinds import BUSINESS_KINDS
from dev.backtest.simulation import (
    START_DATE,
    SimulatedRow,
    list_monthly_dates,
    shift_to_banking_day,
)

CHECKING_ID = UUID(int=1)
CARD_ID = UUID(int=2)
CONNECTED_CARD_PROBABILITY = 0.7
CARD_GRACE_PERIOD = timedelta(24)


@dataclass(frozen=True, slots=True)
class Business:
    kind: str
    entries: list[Entry]
    # Empty when the card is not connected.
    statement_dates: list[date]
    cash_noise: dict[date, float]

    def get_balance(self, account_id: UUID, day: date) -> Decimal:
        """Return the end-of-day sum of the account's entries. Accounts open at zero."""
        entries = (entry for entry in self.entries if entry.account_id == account_id)
        return sum((entry.amount for entry in entries if entry.posted_date <= day), ZERO)

    def build_ledger(self, today: date) -> Ledger:
        cash = self.get_balance(CHECKING_ID, today)
        accounts = [LedgerAccount(CHECKING_ID, "Checking", False, cash, START_DATE, today)]
        if self.statement_dates:
            statement_date = max(day for day in self.statement_dates if day <= today)
            owed = -self.get_balance(CARD_ID, today)
            due_date = statement_date + CARD_GRACE_PERIOD
            accounts.append(
                LedgerAccount(
                    CARD_ID, "Card", True, owed, START_DATE, today, statement_date, due_date
                )
            )
        start = today - timedelta(LOOKBACK_DAYS)
        entries = [entry for entry in self.entries if start <= entry.posted_date <= today]
        return Ledger(accounts, entries)


def generate_business(seed: int) -> Business:
    random = Random(seed)
    kind = list(BUSINESS_KINDS)[seed % len(BUSINESS_KINDS)]
    simulation = BUSINESS_KINDS[kind](random)
    rows = simulation.rows
    is_card_connected = random.random() < CONNECTED_CARD_PROBABILITY
    statement_dates = list_monthly_dates([random.randint(1, 28)])

    entries = [
        Entry(
            CARD_ID if row.is_on_card else CHECKING_ID,
            row.posted_date,
            row.amount,
            row.counterparty,
            row.counterparty,
        )
        for row in rows
        if is_card_connected or not row.is_on_card
    ]
    for day, amount in _list_card_payments(rows, statement_dates):
        if is_card_connected:
            entries.append(Entry(CARD_ID, day, amount, "card", "card", EntryKind.CARD_PAYMENT))
        entries.append(Entry(CHECKING_ID, day, -amount, "card", "card", EntryKind.CARD_PAYMENT))
    return Business(
        kind, entries, statement_dates if is_card_connected else [], simulation.cash_noise
    )


def _list_card_payments(
    rows: list[SimulatedRow], statement_dates: list[date]
) -> list[tuple[date, Decimal]]:
    """Pay each statement in full on its due date."""
    charges = [row for row in rows if row.is_on_card]
    payments: list[tuple[date, Decimal]] = []
    paid_total = ZERO
    for statement_date in statement_dates:
        charged_total = -sum(
            (row.amount for row in charges if row.posted_date <= statement_date), ZERO
        )
        payment_date = shift_to_banking_day(statement_date + CARD_GRACE_PERIOD)
        payments.append((payment_date, charged_total - paid_total))
        paid_total = charged_total
    return payments
