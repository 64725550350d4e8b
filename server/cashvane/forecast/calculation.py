"""Computes the recurring items and the forecast of one ledger."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from cashvane.forecast.bank_holidays import mark_bank_holidays
from cashvane.forecast.card_matching import attribute_card_payments
from cashvane.forecast.dismissals import KeyedItem, apply_dismissals
from cashvane.forecast.ledger import ZERO, Ledger, LedgerAccount
from cashvane.forecast.periods import MAX_DATA_AGE_DAYS, MIN_HISTORY_DAYS
from cashvane.forecast.projection import Projection, project_cash
from cashvane.forecast.recurring import detect_recurring_items


class ForecastStatus(StrEnum):
    READY = "ready"
    NO_ACCOUNTS = "no_accounts"
    NOT_ENOUGH_HISTORY = "not_enough_history"
    OUT_OF_DATE = "out_of_date"


@dataclass(frozen=True, slots=True)
class Forecast:
    status: ForecastStatus
    items: list[KeyedItem]
    # None unless status is READY.
    projection: Projection | None


def compute_forecast(ledger: Ledger, dismissed_keys: Iterable[str], today: date) -> Forecast:
    status = _get_status(ledger, today)
    current_ledger = _get_current_ledger(ledger, today)
    detection = detect_recurring_items(current_ledger)
    keyed_items = apply_dismissals(detection.items, dismissed_keys)
    if status is not ForecastStatus.READY:
        return Forecast(status, keyed_items, projection=None)

    projection = project_cash(
        current_ledger,
        items=[keyed.item for keyed in keyed_items if not keyed.is_dismissed],
        everyday_rows=detection.everyday_rows,
        opening_cash=sum((account.balance for account in _list_cash_accounts(ledger)), ZERO),
        today=today,
    )
    return Forecast(status, keyed_items, projection)


def _get_current_ledger(ledger: Ledger, today: date) -> Ledger:
    return mark_bank_holidays(attribute_card_payments(_drop_outdated_accounts(ledger, today)))


def _list_cash_accounts(ledger: Ledger) -> list[LedgerAccount]:
    return [account for account in ledger.accounts if not account.is_card]


def _is_outdated(account: LedgerAccount, today: date) -> bool:
    return (today - account.data_end).days > MAX_DATA_AGE_DAYS


def _get_status(ledger: Ledger, today: date) -> ForecastStatus:
    """The checking or savings account with the most recent outflow decides the status."""
    cash_accounts = _list_cash_accounts(ledger)
    if not cash_accounts:
        return ForecastStatus.NO_ACCOUNTS
    start = today - timedelta(MIN_HISTORY_DAYS + MAX_DATA_AGE_DAYS)
    outflows: dict[UUID, Decimal] = defaultdict(Decimal)
    for entry in ledger.entries:
        if entry.amount < 0 and entry.posted_date >= start:
            outflows[entry.account_id] -= entry.amount
    for account_id, rows in ledger.ordinary_rows.items():
        is_recent_outflow = (rows.hundredths < 0) & (rows.days >= start.toordinal())
        outflows[account_id] -= rows.sum_amounts(is_recent_outflow)
    # Without recent outflow, the account with the longest history decides.
    main_account = max(
        cash_accounts,
        key=lambda account: (outflows[account.id], account.data_end - account.data_start),
    )
    if _is_outdated(main_account, today):
        return ForecastStatus.OUT_OF_DATE
    if (main_account.data_end - main_account.data_start).days < MIN_HISTORY_DAYS:
        return ForecastStatus.NOT_ENOUGH_HISTORY
    return ForecastStatus.READY


def _drop_outdated_accounts(ledger: Ledger, today: date) -> Ledger:
    accounts = [account for account in ledger.accounts if not _is_outdated(account, today)]
    account_ids = {account.id for account in accounts}
    entries = [entry for entry in ledger.entries if entry.account_id in account_ids]
    ordinary_rows = {account.id: ledger.get_ordinary_rows(account.id) for account in accounts}
    return Ledger(accounts, entries, ordinary_rows)
