"""One checking account with a balance of 10,000 and 40 posted transactions."""

from datetime import date
from decimal import Decimal

from dev.fake_bank.schemas import FakeAccount, FakeTransaction

TRANSACTION_COUNT = 40
INTERVAL_DAYS = 3
SINGLE_ENTRY = ("Sysco food supply", "-842.15")
REPEATED_ENTRIES = (
    ("SQUARE DEPOSIT", "1480.00"),
    ("GUSTO PAYROLL", "-1650.00"),
    ("COMCAST BUSINESS", "-129.95"),
    ("STRIPE PAYOUT", "920.50"),
    ("STAPLES 0412", "-64.20"),
    ("MAPLE COURT RENT", "-1200.00"),
    ("BLUE OAK TRADING", "-215.40"),
    ("GOOGLE ADS", "-180.00"),
)


def build_accounts(today: date) -> list[FakeAccount]:
    """The newest row is at least 2 days old, so that it is in the past in every time zone."""
    end_index = (today.toordinal() - 2) // INTERVAL_DAYS + 1
    indexes = range(end_index - TRANSACTION_COUNT, end_index)
    transactions = [_build_transaction(index) for index in indexes]
    return [FakeAccount(balance=Decimal(10_000), transactions=transactions)]


def _build_transaction(index: int) -> FakeTransaction:
    repeated_entry = REPEATED_ENTRIES[index % len(REPEATED_ENTRIES)]
    description, amount = SINGLE_ENTRY if index % TRANSACTION_COUNT == 0 else repeated_entry
    return FakeTransaction(
        reference=f"acceptance-{index}",
        posted_date=date.fromordinal(index * INTERVAL_DAYS),
        amount=Decimal(amount),
        description=description,
    )
