"""Projects daily cash from recurring items, card payments and everyday flows."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from enum import StrEnum
from itertools import chain
from uuid import UUID

from cashvane.forecast.card_payments import project_card_payments
from cashvane.forecast.everyday import project_everyday_flows
from cashvane.forecast.item_projection import ItemProjection, project_item
from cashvane.forecast.late_income import compute_delay_corrections
from cashvane.forecast.ledger import ZERO, Entry, EverydayRows, Ledger, LedgerAccount, OrdinaryRows
from cashvane.forecast.lunar_new_year import list_lunar_new_years
from cashvane.forecast.periods import HORIZON_DAYS, YEAR_WEEK_COUNT
from cashvane.forecast.recurring import RecurringItem
from cashvane.forecast.sales_index import SalesIndex, fit_sales_index
from cashvane.forecast.schedules import list_days
from cashvane.forecast.streams import Stream, build_streams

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
    # Mean net everyday flow of the checking and savings accounts in a week of the horizon.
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
    streams = {
        account.id: build_streams(account, everyday_rows[account.id]) for account in ledger.accounts
    }
    sales_index = _fit_ledger_index(ledger, streams, items, today)
    # The changes in cash that are not listed as events.
    flows: dict[date, Decimal] = defaultdict(Decimal)
    events: list[CashEvent] = []
    everyday_total = ZERO

    for account in ledger.accounts:
        entries = [entry for entry in ledger.entries if entry.account_id == account.id]
        everyday = project_everyday_flows(account, streams[account.id], sales_index, end)
        item_projections = [
            project_item(item, sales_index, end) for item in items if item.account.id == account.id
        ]
        item_events = _list_item_events(item_projections)
        if account.is_card:
            rows = ledger.get_ordinary_rows(account.id)
            events += _list_card_events(account, entries, rows, everyday, item_events, end)
        else:
            events += item_events + _list_pending_events(entries, today)
            everyday_total += sum(amount for day, amount in everyday.items() if today < day <= end)
            corrections = [compute_delay_corrections(projection) for projection in item_projections]
            for amounts in (everyday, *corrections):
                for day, amount in amounts.items():
                    flows[day] += amount

    start = min(today, *(account.data_end for account in ledger.accounts))
    balances, upcoming_events = _accumulate_balances(
        opening_cash, flows, events, list_days(start, end), today
    )
    return Projection(balances, upcoming_events, everyday_total * 7 / HORIZON_DAYS)


def _fit_ledger_index(
    ledger: Ledger, streams: Mapping[UUID, list[Stream]], items: list[RecurringItem], today: date
) -> SalesIndex:
    monthly_bills = -float(sum(item.monthly_amount for item in items if item.amount < 0))
    weekly_outflow = monthly_bills * 12 / YEAR_WEEK_COUNT + sum(
        stream.get_weekly_mean() for stream in chain(*streams.values()) if stream.sign < 0
    )
    cash_streams = (streams[account.id] for account in ledger.accounts if not account.is_card)
    new_years = list_lunar_new_years((account.currency for account in ledger.accounts), today)
    return fit_sales_index(chain(*cash_streams), weekly_outflow, new_years)


def _list_item_events(projections: list[ItemProjection]) -> list[CashEvent]:
    return [
        CashEvent(
            occurrence.expected_date,
            EventKind.RECURRING,
            projection.item.name,
            amount,
            occurrence.is_overdue,
        )
        for projection in projections
        for occurrence, amount in projection.amounts.items()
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
    flows: dict[date, Decimal],
    events: list[CashEvent],
    days: list[date],
    today: date,
) -> tuple[dict[date, Decimal], list[UpcomingEvent]]:
    """Within a day, flows apply first, then income, then bills from the largest."""
    events_by_date: dict[date, list[CashEvent]] = defaultdict(list)
    for event in sorted(events, key=lambda event: (event.amount < 0, -abs(event.amount))):
        events_by_date[event.expected_date].append(event)

    balance = opening_cash
    balances: dict[date, Decimal] = {}
    upcoming_events: list[UpcomingEvent] = []
    for day in days:
        balance += flows.get(day, ZERO)
        for event in events_by_date[day]:
            balance += event.amount
            if day >= today:
                upcoming_events.append(UpcomingEvent(event, balance))
        if day >= today:
            balances[day] = balance
    return balances, upcoming_events
