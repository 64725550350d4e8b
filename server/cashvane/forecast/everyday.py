"""Estimates the inflow and outflow that belong to no recurring item, by weekday."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date, timedelta
from decimal import Decimal
from statistics import mean

from cashvane.forecast.ledger import ZERO, Entry, EntryKind, LedgerAccount
from cashvane.forecast.schedules import list_days

WINDOW_DAYS = 84
# A new account's few days of data are averaged over at least this many days.
MIN_WINDOW_DAYS = 28
# The largest daily total is capped at this multiple of the second largest.
OUTLIER_RATIO = 2

EVERYDAY_KINDS = {EntryKind.ORDINARY, EntryKind.UNPAIRED_CARD_PAYMENT}


def estimate_weekday_flows(account: LedgerAccount, entries: Iterable[Entry]) -> list[Decimal]:
    """Return the account's expected net amount for each weekday, Monday first."""
    # data_end is left out because the bank can still add rows to it.
    end = account.data_end - timedelta(1)
    history_days = (account.data_end - account.data_start).days
    window_days = max(MIN_WINDOW_DAYS, min(WINDOW_DAYS, history_days))
    days = list_days(account.data_end - timedelta(window_days), end)

    inflows: dict[date, Decimal] = defaultdict(Decimal)
    outflows: dict[date, Decimal] = defaultdict(Decimal)
    for entry in entries:
        if entry.kind in EVERYDAY_KINDS and days[0] <= entry.posted_date <= end:
            totals = inflows if entry.amount > 0 else outflows
            totals[entry.posted_date] += abs(entry.amount)
    inflows, outflows = _cap_outlier(inflows), _cap_outlier(outflows)

    return [
        mean(
            inflows.get(day, ZERO) - outflows.get(day, ZERO)
            for day in days
            if day.weekday() == weekday
        )
        for weekday in range(7)
    ]


def _cap_outlier(totals: dict[date, Decimal]) -> dict[date, Decimal]:
    """Keep a single loan or equipment purchase from being projected as a weekly amount."""
    second_largest = sorted([ZERO, ZERO, *totals.values()])[-2]
    return {day: min(total, second_largest * OUTLIER_RATIO) for day, total in totals.items()}
