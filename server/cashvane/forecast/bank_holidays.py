"""Finds the public holidays on which a checking or savings account posts nothing."""

from calendar import SATURDAY
from dataclasses import replace
from datetime import date
from functools import lru_cache
from itertools import compress

import numpy as np
from holidays import country_holidays

from cashvane.forecast.ledger import Ledger, LedgerAccount

# XECB is the calendar of the euro's payment system.
CALENDAR_BY_CURRENCY = {
    "AUD": "AU",
    "CAD": "CA",
    "CNY": "CN",
    "EUR": "XECB",
    "GBP": "GB",
    "HKD": "HK",
    "JPY": "JP",
    "MYR": "MY",
    "NZD": "NZ",
    "SGD": "SG",
    "TWD": "TW",
    "USD": "US",
}


def mark_bank_holidays(ledger: Ledger) -> Ledger:
    """Return ledger with bank_holidays set on each account."""
    accounts = [
        replace(account, bank_holidays=_find_bank_holidays(ledger, account))
        for account in ledger.accounts
    ]
    return replace(ledger, accounts=accounts)


def _find_bank_holidays(ledger: Ledger, account: LedgerAccount) -> frozenset[date]:
    """Banks differ, so a holiday counts only if the account had no rows on it in the past."""
    calendar = CALENDAR_BY_CURRENCY.get(account.currency)
    if account.is_card or calendar is None:
        return frozenset()
    entry_days = [e.posted_date.toordinal() for e in ledger.entries if e.account_id == account.id]
    days = np.concatenate(
        [np.array(entry_days, np.int64), ledger.get_ordinary_rows(account.id).days]
    )
    if not len(days):
        return frozenset()
    start = max(account.data_start, date.fromordinal(days.min()))
    holidays = _list_weekday_holidays(calendar, start.year, account.data_end.year + 1)
    past_holidays = [(day, name) for day, name in holidays if start <= day < account.data_end]
    has_rows = np.isin([day.toordinal() for day, _ in past_holidays], days)
    open_names = {name for _, name in compress(past_holidays, has_rows)}
    closed_names = {name for _, name in past_holidays} - open_names
    return frozenset(day for day, name in holidays if name in closed_names)


@lru_cache(maxsize=64)
def _list_weekday_holidays(
    calendar: str, first_year: int, last_year: int
) -> list[tuple[date, str]]:
    holidays = country_holidays(calendar, years=range(first_year, last_year + 1))
    return [(day, name) for day, name in holidays.items() if day.weekday() < SATURDAY]
