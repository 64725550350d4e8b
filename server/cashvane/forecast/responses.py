"""Converts the forecast's results to rounded response models."""

from datetime import date, timedelta

from cashvane.forecast.dismissals import KeyedItem
from cashvane.forecast.projection import Projection, UpcomingEvent
from cashvane.forecast.schemas import (
    CashProjection,
    ForecastPoint,
    RecurringItemResponse,
    UpcomingItem,
)
from cashvane.reports.context import ReportContext

WARNING_PERIOD = timedelta(30)


def create_cash_projection(context: ReportContext, projection: Projection) -> CashProjection:
    def create_point(day: date) -> ForecastPoint:
        return ForecastPoint(date=day, balance=context.round_amount(projection.balances[day]))

    negative_date = projection.find_first_negative_date()
    largest_bill = projection.find_largest_bill(context.today)
    return CashProjection(
        points=[create_point(day) for day in projection.balances],
        lowest_point=create_point(projection.find_lowest_date()),
        first_negative_point=create_point(negative_date) if negative_date else None,
        has_low_cash_warning=negative_date is not None
        and negative_date <= context.today + WARNING_PERIOD,
        largest_bill=_create_upcoming_item(context, largest_bill) if largest_bill else None,
        upcoming_items=[
            _create_upcoming_item(context, event) for event in projection.upcoming_events
        ],
        weekly_everyday_flow=context.round_amount(projection.weekly_everyday_flow),
    )


def create_recurring_item(context: ReportContext, keyed_item: KeyedItem) -> RecurringItemResponse:
    item = keyed_item.item
    occurrence = item.get_next_occurrence(context.today)
    previous_amount = item.previous_amount
    return RecurringItemResponse(
        key=keyed_item.key,
        name=item.name,
        account_name=item.account.name,
        is_on_card=item.account.is_card,
        frequency=item.fit.frequency,
        amount=context.round_amount(item.amount),
        is_amount_fixed=item.is_amount_fixed,
        previous_amount=None if previous_amount is None else context.round_amount(previous_amount),
        last_date=item.last_date,
        next_date=occurrence.expected_date,
        is_overdue=occurrence.is_overdue,
        is_dismissed=keyed_item.is_dismissed,
    )


def _create_upcoming_item(context: ReportContext, upcoming: UpcomingEvent) -> UpcomingItem:
    event = upcoming.event
    return UpcomingItem(
        expected_date=event.expected_date,
        kind=event.kind,
        name=event.name,
        amount=context.round_amount(event.amount),
        is_overdue=event.is_overdue,
        balance_after=context.round_amount(upcoming.balance_after),
    )
