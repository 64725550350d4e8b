"""Detects recurring bills and income, and lists their expected occurrences."""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

import numpy as np

from cashvane.forecast.amounts import estimate_amount, find_price_before_rise, has_fixed_amount
from cashvane.forecast.ledger import EverydayRows, Ledger, LedgerAccount
from cashvane.forecast.long_interval_search import partition_material_postings
from cashvane.forecast.lunar_new_year import observes_lunar_new_year
from cashvane.forecast.partitioning import Series, partition_postings
from cashvane.forecast.posting_table import build_posting_table
from cashvane.forecast.schedule_fitting import FREQUENCY_LIMITS, ScheduleFit
from cashvane.forecast.schedules import (
    LONG_INTERVAL_FREQUENCIES,
    MonthlySchedule,
    WeekendShift,
    get_monthly_amount,
    shift_to_banking_day,
)

# Overdue income is not counted on for this long; an overdue bill is expected at once.
OVERDUE_INCOME_DELAY = timedelta(7)
# The next due date is within the frequency's longest gap plus this, even after an early payment.
NEXT_DATE_MARGIN_DAYS = 60


@dataclass(frozen=True, slots=True)
class Occurrence:
    due_date: date
    expected_date: date
    is_overdue: bool


@dataclass(frozen=True, slots=True)
class RecurringItem:
    counterparty_key: str
    name: str
    # The account of the latest occurrence.
    account: LedgerAccount
    fit: ScheduleFit
    # Negative for a bill.
    amount: Decimal
    is_amount_fixed: bool
    # The signed amount before a recent price rise.
    previous_amount: Decimal | None
    last_date: date
    # The unsigned amount on each posting date, oldest first, without one-time postings.
    past_amounts: Mapping[date, Decimal]

    @property
    def monthly_amount(self) -> Decimal:
        return get_monthly_amount(self.amount, self.fit.frequency)

    def list_occurrences(self, end: date) -> list[Occurrence]:
        """Return the occurrences that have not posted by the account's data_end, up to end."""
        occurrences = list_open_occurrences(self.fit, self.account.data_end, end)
        return [self._adjust_occurrence(occurrence) for occurrence in occurrences]

    def get_next_occurrence(self, today: date) -> Occurrence:
        # A statement can hold rows that are dated in the future.
        start = max(today, self.fit.last_due_date)
        search_days = FREQUENCY_LIMITS[self.fit.frequency].max_gap + NEXT_DATE_MARGIN_DAYS
        occurrences = self.list_occurrences(start + timedelta(search_days))
        return next(occurrence for occurrence in occurrences if occurrence.expected_date >= today)

    def get_holiday_shift(self) -> WeekendShift:
        """With no weekends to learn from, a bill is expected earlier and income later."""
        if isinstance(self.fit.schedule, MonthlySchedule):
            return self.fit.schedule.weekend_shift
        return WeekendShift.PREVIOUS_WEEKDAY if self.amount < 0 else WeekendShift.NEXT_WEEKDAY

    def _adjust_occurrence(self, occurrence: Occurrence) -> Occurrence:
        data_end, bank_holidays = self.account.data_end, self.account.bank_holidays
        if occurrence.due_date in bank_holidays:
            day = shift_to_banking_day(occurrence.due_date, self.get_holiday_shift(), bank_holidays)
            is_overdue = occurrence.is_overdue and day < data_end
            occurrence = Occurrence(occurrence.due_date, max(day, data_end), is_overdue)
        if occurrence.is_overdue and self.amount > 0:
            return replace(occurrence, expected_date=data_end + OVERDUE_INCOME_DELAY)
        return occurrence


@dataclass(frozen=True, slots=True)
class Detection:
    items: list[RecurringItem]
    # By account id. The rows of a stopped series are neither here nor in items.
    everyday_rows: dict[UUID, EverydayRows]


def detect_recurring_items(ledger: Ledger) -> Detection:
    table = build_posting_table(ledger)
    items: list[RecurringItem] = []
    is_in_series = np.zeros(len(table.postings), np.bool_)
    material_amount = table.compute_material_amount()
    has_lunar_new_year = observes_lunar_new_year(account.currency for account in ledger.accounts)
    candidates = table.generate_candidates(material_amount)
    for counterparty_key, row_indexes, postings, is_material in candidates:
        counterparty_series = (
            partition_material_postings(postings, material_amount, has_lunar_new_year)
            if is_material
            else partition_postings(postings)
        )
        for series in counterparty_series:
            series_indexes = row_indexes[series.posting_indexes]
            is_in_series[series_indexes] = True
            latest_index = series_indexes[-1]
            account = ledger.accounts[table.account_indexes[latest_index]]
            if not has_stopped(series.fit, account.data_end):
                name = table.names[latest_index]
                items.append(_build_item(counterparty_key, name, series, account))
    everyday_rows = {
        account.id: table.select_everyday_rows(index, is_in_series)
        for index, account in enumerate(ledger.accounts)
    }
    return Detection(items, everyday_rows)


def has_stopped(fit: ScheduleFit, data_end: date) -> bool:
    cutoff = data_end - timedelta(FREQUENCY_LIMITS[fit.frequency].stopped + 1)
    return bool(fit.schedule.list_dates(fit.last_due_date + timedelta(1), cutoff))


def list_open_occurrences(fit: ScheduleFit, data_end: date, end: date) -> list[Occurrence]:
    """Return the unsettled occurrences up to end. An overdue one is expected on data_end."""
    oldest_overdue_date = data_end - timedelta(FREQUENCY_LIMITS[fit.frequency].overdue)
    start = max(fit.last_due_date + timedelta(1), oldest_overdue_date)
    return [
        Occurrence(due_date, max(due_date, data_end), is_overdue=due_date < data_end)
        for due_date in fit.schedule.list_dates(start, end)
    ]


def _build_item(
    counterparty_key: str, name: str, series: Series, account: LedgerAccount
) -> RecurringItem:
    amounts = list(series.amounts_by_date.values())
    previous_price = None if series.is_income else find_price_before_rise(amounts)
    uses_latest = previous_price is not None or series.fit.frequency in LONG_INTERVAL_FREQUENCIES
    amount = amounts[-1] if uses_latest else estimate_amount(amounts)
    return RecurringItem(
        counterparty_key=counterparty_key,
        name=name,
        account=account,
        fit=series.fit,
        amount=amount if series.is_income else -amount,
        is_amount_fixed=previous_price is not None or has_fixed_amount(amounts),
        previous_amount=None if previous_price is None else -previous_price,
        last_date=series.last_date,
        past_amounts=series.amounts_by_date,
    )
