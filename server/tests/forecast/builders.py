"""Builders of ledgers for the pure forecast tests. TODAY is a Monday."""

from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from dateutil.relativedelta import relativedelta

from cashvane.forecast.calculation import compute_forecast
from cashvane.forecast.ledger import Entry, Ledger, LedgerAccount

TODAY = date(2026, 6, 15)
CHECKING_ID = UUID(int=1)
CARD_ID = UUID(int=2)


def parse_dates(text):
    """Parse "03-02 04-01" as dates in 2026."""
    return [date.fromisoformat(f"2026-{month_and_day}") for month_and_day in text.split()]


def parse_date(text):
    return parse_dates(text)[0]


def list_monthly_dates(last_date, count=6):
    return [parse_date(last_date) - relativedelta(months=index) for index in range(count)][::-1]


def list_interval_dates(last_date, interval_days, count):
    return [parse_date(last_date) - timedelta(interval_days * index) for index in range(count)][
        ::-1
    ]


def create_entries(name, dates, amounts, account_id=CHECKING_ID, **fields):
    """Return one entry per date. amounts is a list, or one amount for every date."""
    amounts = amounts if isinstance(amounts, list) else [amounts] * len(dates)
    return [
        Entry(account_id, day, Decimal(amount), name.lower(), name, **fields)
        for day, amount in zip(dates, amounts, strict=True)
    ]


def create_checking(balance=10_000, data_start=date(2025, 6, 1), data_end=TODAY):
    return LedgerAccount(CHECKING_ID, "Checking", False, Decimal(balance), data_start, data_end)


def create_card(balance, data_start=date(2025, 6, 1), data_end=TODAY, **fields):
    return LedgerAccount(CARD_ID, "Visa", True, Decimal(balance), data_start, data_end, **fields)


def compute_test_forecast(entries, accounts=None, dismissed_keys=(), today=TODAY):
    accounts = [create_checking(data_end=today)] if accounts is None else accounts
    return compute_forecast(Ledger(accounts, entries), dismissed_keys, today)


def detect_items(entries, **options):
    return [keyed.item for keyed in compute_test_forecast(entries, **options).items]


def list_events(forecast):
    """Return ("MM-DD", amount) for each upcoming event."""
    events = (upcoming.event for upcoming in forecast.projection.upcoming_events)
    return [(f"{event.expected_date:%m-%d}", event.amount) for event in events]


def get_balance(forecast, month_and_day):
    return round(forecast.projection.balances[parse_date(month_and_day)], 2)
