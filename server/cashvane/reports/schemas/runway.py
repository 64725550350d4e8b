from datetime import date
from uuid import UUID

from pydantic import Field

from cashvane.fields import Amount, ResponseModel
from cashvane.months import Month
from cashvane.planning.schemas import PlannedItemResponse
from cashvane.reports.calculations.runway import RunwayStatus
from cashvane.reports.schemas.common import OutdatedSource, Report, Total


class RunwayEstimate(ResponseModel):
    """`months` is set when `status` is burning, and `zero_date` too unless it is a century away."""

    status: RunwayStatus
    months: Amount | None
    zero_date: date | None


class ChartPoint(ResponseModel):
    date: date
    cash: Amount


class CashChart(ResponseModel):
    """`history` ends today and the projections start today. `what_if` is empty without a plan."""

    history: list[ChartPoint]
    projection: list[ChartPoint]
    what_if: list[ChartPoint]


class BurnMonth(ResponseModel):
    """`net_burn` is `spend` - `income` - `one_time_outflow`."""

    month: Month
    spend: Total
    income: Total
    one_time_outflow: Total
    net_burn: Total


class WhatIf(ResponseModel):
    """`shortfall_month` is set only when the business is cash-flow positive."""

    runway: RunwayEstimate
    shortfall_month: Month | None


class UnusualTransaction(ResponseModel):
    id: UUID
    posted_date: date
    merchant_name: str
    amount: Amount
    currency: str
    runway_without: RunwayEstimate


class RunwayReport(Report):
    today: date
    runway: RunwayEstimate
    cash: Total
    cards_owed: Total
    # Null unless the business is burning cash and owes on its cards.
    runway_after_cards: RunwayEstimate | None
    burn: Total | None = None
    burn_window_months: int
    burn_months: list[BurnMonth]
    chart: CashChart | None = None
    planned_items: list[PlannedItemResponse]
    # Null without a burn, or without an item in the current or a later month.
    what_if: WhatIf | None = None
    unusual_transactions: list[UnusualTransaction] = Field(default_factory=list)
    outdated_sources: list[OutdatedSource]
