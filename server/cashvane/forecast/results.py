"""Computes the result that both the forecast and the recurring items are read from."""

from pydantic import BaseModel

from cashvane.forecast.calculation import compute_forecast
from cashvane.forecast.inputs import ForecastInputs
from cashvane.forecast.ledger_loading import load_ledger
from cashvane.forecast.periods import MIN_HISTORY_DAYS
from cashvane.forecast.responses import create_cash_projection, create_recurring_item
from cashvane.forecast.schemas import ForecastReport, RecurringItemResponse
from cashvane.reports.balances import calculate_balances
from cashvane.reports.context import ReportContext
from cashvane.reports.sources import list_outdated_sources


class ForecastResult(BaseModel):
    report: ForecastReport
    # Ordered by next_date.
    items: list[RecurringItemResponse]


def compute_result(context: ReportContext, inputs: ForecastInputs) -> ForecastResult:
    forecast = compute_forecast(load_ledger(context, inputs), inputs.dismissed_keys, context.today)
    balances = calculate_balances(context, inputs.accounts)
    all_balances = balances.cash + balances.cards_owed
    projection = forecast.projection
    items = [create_recurring_item(context, keyed) for keyed in forecast.items]
    dismissed_item_count = sum(item.is_dismissed for item in items)
    report = ForecastReport(
        base_currency=context.profile.base_currency,
        omitted_currencies=sorted(all_balances.omitted_currencies),
        is_approximate=all_balances.is_approximate,
        status=forecast.status,
        projection=create_cash_projection(context, projection) if projection else None,
        cash=context.round_amount(balances.cash.amount),
        outdated_sources=list_outdated_sources(inputs.sources, context.today),
        recurring_item_count=len(items) - dismissed_item_count,
        dismissed_item_count=dismissed_item_count,
        min_history_weeks=MIN_HISTORY_DAYS // 7,
    )
    items.sort(key=lambda item: (item.next_date, -abs(item.amount), item.key))
    return ForecastResult(report=report, items=items)
