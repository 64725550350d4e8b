from datetime import date
from enum import StrEnum
from uuid import UUID

from cashvane.fields import Amount, ResponseModel
from cashvane.reports.schemas.common import Percent, Report, Total


class CycleBasis(StrEnum):
    STATEMENT = "statement"
    CALENDAR_MONTH = "calendar_month"


class CreditCard(ResponseModel):
    """Amounts are in the card's `currency`. A negative `current_balance` is a credit."""

    account_id: UUID
    name: str
    mask: str | None
    currency: str
    current_balance: Amount
    credit_limit: Amount | None
    utilization_percent: Percent | None
    payment_due_date: date | None
    cycle_start_date: date
    cycle_basis: CycleBasis
    cycle_spend: Amount
    pending_spend: Amount


class CreditCardsReport(Report):
    total_owed: Total
    cards: list[CreditCard]
