"""Detects recurring bills and income, and lists their expected occurrences."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from cashvane.forecast.amounts import estimate_amount, find_price_before_rise, has_fixed_amount
from cashvane.forecast.ledger import Entry, EntryKind, Ledger, LedgerAccount
from cashvane.forecast.schedule_fitting import FREQUENCY_LIMITS, ScheduleFit
from cashvane.forecast.schedules import OCCURRENCES_PER_YEAR
from cashvane.forecast.series import Series, find_series

# Overdue income is not counted on for this many days; an overdue bill is expected at once.
OVERDUE_INCOME_DELAY_DAYS = 7
# Longer than the gap to the next due date of any frequency, even after an early payment.
NEXT_DATE_SEARCH_DAYS = 120

RECURRING_KINDS = (EntryKind.ORDINARY, EntryKind.EXTERNAL_TRANSFER, EntryKind.ONE_TIME)


@dataclass(frozen=True, slots=True)
class Occurrence:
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

    @property
    def monthly_amount(self) -> Decimal:
        return self.amount * OCCURRENCES_PER_YEAR[self.fit.frequency] / 12

    def list_occurrences(self, end: date) -> list[Occurrence]:
        """Return the occurrences that have not posted by the account's data_end, up to end."""
        occurrences = list_open_occurrences(self.fit, self.account.data_end, end)
        if self.amount < 0:
            return occurrences
        delayed = Occurrence(self.account.data_end + timedelta(OVERDUE_INCOME_DELAY_DAYS), True)
        return [delayed if occurrence.is_overdue else occurrence for occurrence in occurrences]

    def get_next_occurrence(self, today: date) -> Occurrence:
        occurrences = self.list_occurrences(today + timedelta(NEXT_DATE_SEARCH_DAYS))
        return next(occurrence for occurrence in occurrences if occurrence.expected_date >= today)


@dataclass(frozen=True, slots=True)
class Detection:
    items: list[RecurringItem]
    # Entries of no series. The entries of a stopped series are in neither list.
    remaining_entries: list[Entry]


def detect_recurring_items(ledger: Ledger) -> Detection:
    accounts_by_id = {account.id: account for account in ledger.accounts}
    items: list[RecurringItem] = []
    # Two equal entries are distinct transactions, so membership is by identity.
    series_entry_ids: set[int] = set()
    for counterparty_key, entries in _group_by_counterparty(ledger.entries).items():
        for series in find_series(entries):
            series_entry_ids.update(id(entry) for entry in series.entries)
            account = accounts_by_id[series.entries[-1].account_id]
            if not has_stopped(series.fit, account.data_end):
                items.append(_build_item(counterparty_key, series, account))
    return Detection(
        items, [entry for entry in ledger.entries if id(entry) not in series_entry_ids]
    )


def has_stopped(fit: ScheduleFit, data_end: date) -> bool:
    cutoff = data_end - timedelta(FREQUENCY_LIMITS[fit.frequency].stopped + 1)
    return bool(fit.schedule.list_dates(fit.last_due_date + timedelta(1), cutoff))


def list_open_occurrences(fit: ScheduleFit, data_end: date, end: date) -> list[Occurrence]:
    """Return the unsettled occurrences up to end. An overdue one is expected on data_end."""
    oldest_overdue_date = data_end - timedelta(FREQUENCY_LIMITS[fit.frequency].overdue)
    start = max(fit.last_due_date + timedelta(1), oldest_overdue_date)
    return [
        Occurrence(max(due_date, data_end), is_overdue=due_date < data_end)
        for due_date in fit.schedule.list_dates(start, end)
    ]


def _group_by_counterparty(entries: list[Entry]) -> dict[str, list[Entry]]:
    groups: dict[str, list[Entry]] = defaultdict(list)
    for entry in entries:
        if entry.counterparty_key is not None and entry.kind in RECURRING_KINDS:
            groups[entry.counterparty_key].append(entry)
    return groups


def _build_item(counterparty_key: str, series: Series, account: LedgerAccount) -> RecurringItem:
    latest_entry = series.entries[-1]
    amounts = series.list_amounts()
    previous_price = find_price_before_rise(amounts) if latest_entry.amount < 0 else None
    amount = estimate_amount(amounts) if previous_price is None else amounts[-1]
    return RecurringItem(
        counterparty_key=counterparty_key,
        name=latest_entry.name,
        account=account,
        fit=series.fit,
        amount=amount.copy_sign(latest_entry.amount),
        is_amount_fixed=previous_price is not None or has_fixed_amount(amounts),
        previous_amount=None if previous_price is None else -previous_price,
        last_date=latest_entry.posted_date,
    )
