"""Projects daily cash from recurring items, card payments and everyday flows."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from cashvane.forecast.card_payments import project_card_payments
from cashvane.forecast.everyday import estimate_weekday_flows
from cashvane.forecast.ledger import ZERO, Entry, EverydayRows, Ledger, LedgerAccount, OrdinaryRows
from cashvane.forecast.recurring import RecurringItem
from cashvane.forecast.schedules import list_days

HORIZON_DAYS = 91
LARGEST_BILL_HORIZON_DAYS = 14


class EventKind(StrEnum):
    RECURRING = "recurring"
    CARD_PAYMENT = "card_payment"
    PENDING = "pending"


@dataclass(frozen=True, slots=True)
class CashEvent:
    expected_date: date
    kind: EventKind
    name: str
    amount: Decimal
    is_overdue: bool = False


@dataclass(frozen=True, slots=True)
class UpcomingEvent:
    event: CashEvent
    balance_after: Decimal


@dataclass(frozen=True, slots=True)
class Projection:
    # End-of-day cash for today and each of the next HORIZON_DAYS days, in date order.
    balances: dict[date, Decimal]
    upcoming_events: list[UpcomingEvent]
    # Net everyday flow of the checking and savings accounts in the next seven days.
    weekly_everyday_flow: Decimal

    def find_lowest_date(self) -> date:
        return min(self.balances, key=self.balances.__getitem__)

    def find_first_negative_date(self) -> date | None:
        return next((day for day, balance in self.balances.items() if balance < 0), None)

    def find_largest_bill(self, today: date) -> UpcomingEvent | None:
        """Return the largest bill that is due soon, with the balance at the end of its day."""
        end = today + timedelta(LARGEST_BILL_HORIZON_DAYS)
        bills = [
            event
            for event in (upcoming.event for upcoming in self.upcoming_events)
            if event.amount < 0
            and event.kind is not EventKind.PENDING
            and event.expected_date <= end
        ]
        bill = min(bills, key=lambda event: event.amount, default=None)
        return UpcomingEvent(bill, self.balances[bill.expected_date]) if bill else None


def project_cash(
    ledger: Ledger,
    items: list[RecurringItem],
    everyday_rows: Mapping[UUID, EverydayRows],
    opening_cash: Decimal,
    today: date,
) -> Projection:
    """Project each account from its own data_end, so days without data are estimated too."""
    end = today + timedelta(HORIZON_DAYS)
    entries_by_account = _group_by_account(ledger.entries)
    everyday_flows: dict[date, Decimal] = defaultdict(Decimal)
    events: list[CashEvent] = []

    for account in ledger.accounts:
        weekday_flows = estimate_weekday_flows(account, everyday_rows[account.id])
        future_days = list_days(account.data_end + timedelta(1), end)
        flows = {day: weekday_flows[day.weekday()] for day in future_days}
        item_events = _list_item_events(account, items, end)
        entries = entries_by_account[account.id]
        if account.is_card:
            rows = ledger.get_ordinary_rows(account.id)
            events += _list_card_events(account, entries, rows, flows, item_events, end)
        else:
            events += item_events + _list_pending_events(entries, today)
            for day, amount in flows.items():
                everyday_flows[day] += amount

    start = min(today, *(account.data_end for account in ledger.accounts))
    return _accumulate_balances(opening_cash, everyday_flows, events, list_days(start, end), today)


def _group_by_account(entries: list[Entry]) -> dict[UUID, list[Entry]]:
    entries_by_account: dict[UUID, list[Entry]] = defaultdict(list)
    for entry in entries:
        entries_by_account[entry.account_id].append(entry)
    return entries_by_account


def _list_item_events(
    account: LedgerAccount, items: list[RecurringItem], end: date
) -> list[CashEvent]:
    return [
        CashEvent(
            occurrence.expected_date,
            EventKind.RECURRING,
            item.name,
            item.amount,
            occurrence.is_overdue,
        )
        for item in items
        if item.account.id == account.id
        for occurrence in item.list_occurrences(end)
    ]


def _list_pending_events(entries: list[Entry], today: date) -> list[CashEvent]:
    return [
        CashEvent(today, EventKind.PENDING, entry.name, entry.amount)
        for entry in entries
        if entry.pending
    ]


def _list_card_events(
    card: LedgerAccount,
    entries: list[Entry],
    rows: OrdinaryRows,
    everyday_flows: dict[date, Decimal],
    item_events: list[CashEvent],
    end: date,
) -> list[CashEvent]:
    flows = dict(everyday_flows)
    for event in item_events:
        flows[event.expected_date] = flows.get(event.expected_date, ZERO) + event.amount
    return [
        CashEvent(
            payment.occurrence.expected_date,
            EventKind.CARD_PAYMENT,
            card.name,
            -payment.amount,
            payment.occurrence.is_overdue,
        )
        for payment in project_card_payments(card, entries, rows, flows, end)
    ]


def _accumulate_balances(
    opening_cash: Decimal,
    everyday_flows: dict[date, Decimal],
    events: list[CashEvent],
    days: list[date],
    today: date,
) -> Projection:
    """Within a day, everyday flows apply first, then income, then bills from the largest."""
    events_by_date: dict[date, list[CashEvent]] = defaultdict(list)
    for event in sorted(events, key=lambda event: (event.amount < 0, -abs(event.amount))):
        events_by_date[event.expected_date].append(event)

    balance = opening_cash
    balances: dict[date, Decimal] = {}
    upcoming_events: list[UpcomingEvent] = []
    for day in days:
        balance += everyday_flows.get(day, ZERO)
        for event in events_by_date[day]:
            balance += event.amount
            if day >= today:
                upcoming_events.append(UpcomingEvent(event, balance))
        if day >= today:
            balances[day] = balance
    next_week = list_days(today + timedelta(1), today + timedelta(7))
    weekly_everyday_flow = sum((everyday_flows.get(day, ZERO) for day in next_week), ZERO)
    return Projection(balances, upcoming_events, weekly_everyday_flow)
