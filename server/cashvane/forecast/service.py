from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete

from cashvane.database import lock_user_data
from cashvane.errors import NotFoundError
from cashvane.events.schemas import Resource
from cashvane.forecast.calculation import compute_forecast, list_keyed_items
from cashvane.forecast.dismissals import KeyedItem, find_item_index
from cashvane.forecast.ledger import ZERO, Ledger
from cashvane.forecast.ledger_loading import load_ledger
from cashvane.forecast.models import RecurringDismissal
from cashvane.forecast.periods import MIN_HISTORY_DAYS
from cashvane.forecast.queries import DISMISSED_KEYS_QUERY
from cashvane.forecast.responses import create_cash_projection, create_recurring_item
from cashvane.forecast.schedules import LONG_INTERVAL_FREQUENCIES
from cashvane.forecast.schemas import ForecastReport, RecurringItemsReport
from cashvane.reports.balances import AccountWithConnection, calculate_balances, load_accounts
from cashvane.reports.context import ReportContext
from cashvane.reports.sources import list_outdated_sources, list_sources
from cashvane.unit_of_work import record_change


def create_forecast_report(context: ReportContext) -> ForecastReport:
    accounts = load_accounts(context)
    ledger = _load_ledger(context, accounts)
    forecast = compute_forecast(ledger, _load_dismissed_keys(context), context.today)
    balances = calculate_balances(context, accounts)
    all_balances = balances.cash + balances.cards_owed
    projection = forecast.projection
    dismissed_item_count = sum(keyed.is_dismissed for keyed in forecast.items)
    return ForecastReport(
        base_currency=context.profile.base_currency,
        omitted_currencies=sorted(all_balances.omitted_currencies),
        is_approximate=all_balances.is_approximate,
        status=forecast.status,
        projection=create_cash_projection(context, projection) if projection else None,
        cash=context.round_amount(balances.cash.amount),
        outdated_sources=list_outdated_sources(list_sources(context, accounts), context.today),
        recurring_item_count=len(forecast.items) - dismissed_item_count,
        dismissed_item_count=dismissed_item_count,
        min_history_weeks=MIN_HISTORY_DAYS // 7,
    )


def create_recurring_items_report(
    context: ReportContext, include_long_intervals: bool
) -> RecurringItemsReport:
    """Apps up to version 1.1.0 have no label for LONG_INTERVAL_FREQUENCIES, and do not ask."""
    accounts = load_accounts(context)
    keyed_items = [
        keyed
        for keyed in _load_keyed_items(context, accounts)
        if include_long_intervals or keyed.item.fit.frequency not in LONG_INTERVAL_FREQUENCIES
    ]
    balances = calculate_balances(context, accounts)
    all_balances = balances.cash + balances.cards_owed
    items = [create_recurring_item(context, keyed) for keyed in keyed_items]
    monthly_amounts = [keyed.item.monthly_amount for keyed in keyed_items if not keyed.is_dismissed]
    monthly_bills = -sum((amount for amount in monthly_amounts if amount < 0), ZERO)
    monthly_income = sum((amount for amount in monthly_amounts if amount > 0), ZERO)
    return RecurringItemsReport(
        base_currency=context.profile.base_currency,
        omitted_currencies=sorted(all_balances.omitted_currencies),
        is_approximate=all_balances.is_approximate,
        items=sorted(items, key=lambda item: (item.next_date, -abs(item.amount), item.key)),
        monthly_bills=context.round_amount(monthly_bills),
        monthly_income=context.round_amount(monthly_income),
    )


def dismiss_item(context: ReportContext, item_key: str) -> None:
    keyed_items = _load_keyed_items(context, load_accounts(context))
    index = find_item_index(keyed_items, item_key)
    if index is None:
        raise NotFoundError("item_key", item_key)
    user_id = context.profile.user_id
    lock_user_data(context.session, user_id)
    statement = insert(RecurringDismissal).values(user_id=user_id, item_key=keyed_items[index].key)
    context.session.exec(statement.on_conflict_do_nothing())
    record_change(context.session, user_id, Resource.PLANNING)


def restore_item(session: Session, user_id: UUID, item_key: str) -> None:
    lock_user_data(session, user_id)
    session.exec(
        delete(RecurringDismissal).where(
            col(RecurringDismissal.user_id) == user_id, col(RecurringDismissal.item_key) == item_key
        )
    )
    record_change(session, user_id, Resource.PLANNING)


def _load_keyed_items(
    context: ReportContext, accounts: Sequence[AccountWithConnection]
) -> list[KeyedItem]:
    ledger = _load_ledger(context, accounts)
    return list_keyed_items(ledger, _load_dismissed_keys(context), context.today)


def _load_ledger(context: ReportContext, accounts: Sequence[AccountWithConnection]) -> Ledger:
    sources = list_sources(context, accounts)
    return load_ledger(context, [account for account, _ in accounts], sources)


def _load_dismissed_keys(context: ReportContext) -> list[str]:
    return [row.item_key for row in context.fetch_rows(DISMISSED_KEYS_QUERY)]
