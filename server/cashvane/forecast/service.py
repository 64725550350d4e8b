from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete

from cashvane.database import lock_user_data
from cashvane.errors import NotFoundError
from cashvane.events.schemas import Resource
from cashvane.forecast.dismissals import find_item_index
from cashvane.forecast.ledger import ZERO
from cashvane.forecast.models import RecurringDismissal
from cashvane.forecast.schedules import LONG_INTERVAL_FREQUENCIES, get_monthly_amount
from cashvane.forecast.schemas import ForecastReport, RecurringItemsReport
from cashvane.forecast.stored_results import get_result
from cashvane.reports.context import ReportContext
from cashvane.unit_of_work import record_change


def create_forecast_report(context: ReportContext) -> ForecastReport:
    return get_result(context).report


def create_recurring_items_report(
    context: ReportContext, include_long_intervals: bool
) -> RecurringItemsReport:
    """Apps up to version 1.1.0 have no label for LONG_INTERVAL_FREQUENCIES, and do not ask."""
    result = get_result(context)
    items = [
        item
        for item in result.items
        if include_long_intervals or item.frequency not in LONG_INTERVAL_FREQUENCIES
    ]
    monthly_amounts = [
        get_monthly_amount(item.amount, item.frequency) for item in items if not item.is_dismissed
    ]
    monthly_bills = -sum((amount for amount in monthly_amounts if amount < 0), ZERO)
    monthly_income = sum((amount for amount in monthly_amounts if amount > 0), ZERO)
    return RecurringItemsReport(
        base_currency=result.report.base_currency,
        omitted_currencies=result.report.omitted_currencies,
        is_approximate=result.report.is_approximate,
        items=items,
        monthly_bills=context.round_amount(monthly_bills),
        monthly_income=context.round_amount(monthly_income),
    )


def dismiss_item(context: ReportContext, item_key: str) -> None:
    items = get_result(context).items
    index = find_item_index(items, item_key)
    if index is None:
        raise NotFoundError("item_key", item_key)
    user_id = context.profile.user_id
    lock_user_data(context.session, user_id)
    statement = insert(RecurringDismissal).values(user_id=user_id, item_key=items[index].key)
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
