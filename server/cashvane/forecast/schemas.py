from datetime import date

from pydantic import Field

from cashvane.fields import Amount, ResponseModel
from cashvane.forecast.calculation import ForecastStatus
from cashvane.forecast.projection import EventKind
from cashvane.forecast.schedules import Frequency
from cashvane.reports.schemas.common import OutdatedSource, Report


class ForecastPoint(ResponseModel):
    date: date
    balance: Amount


class UpcomingItem(ResponseModel):
    expected_date: date
    kind: EventKind
    name: str
    amount: Amount
    is_overdue: bool
    balance_after: Amount


class CashProjection(ResponseModel):
    points: list[ForecastPoint] = Field(description="End-of-day cash, today and 91 more days.")
    lowest_point: ForecastPoint
    first_negative_point: ForecastPoint | None
    has_low_cash_warning: bool = Field(description="Cash goes below zero within 30 days.")
    largest_bill: UpcomingItem | None = Field(
        description="The largest bill of the next 14 days, with the balance at the end of its day."
    )
    upcoming_items: list[UpcomingItem]
    weekly_everyday_flow: Amount = Field(description="Mean weekly flow outside upcoming_items.")


class ForecastReport(Report):
    status: ForecastStatus
    projection: CashProjection | None = Field(description="Null unless status is ready.")
    cash: Amount = Field(description="The reported balances of checking and savings.")
    is_approximate: bool
    outdated_sources: list[OutdatedSource]
    recurring_item_count: int
    dismissed_item_count: int
    min_history_weeks: int


class RecurringItemResponse(ResponseModel):
    key: str
    name: str
    account_name: str
    is_on_card: bool
    frequency: Frequency
    amount: Amount = Field(description="The expected amount, negative for a bill.")
    is_amount_fixed: bool
    previous_amount: Amount | None = Field(description="The amount before a recent price rise.")
    last_date: date
    next_date: date
    is_overdue: bool
    is_dismissed: bool


class RecurringItemsReport(Report):
    items: list[RecurringItemResponse] = Field(description="Ordered by next_date.")
    monthly_bills: Amount = Field(description="Positive monthly equivalent, without dismissals.")
    monthly_income: Amount
    is_approximate: bool
