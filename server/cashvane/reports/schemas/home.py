from datetime import date, datetime

from cashvane.fields import ResponseModel
from cashvane.months import Month
from cashvane.reports.schemas.common import OutdatedSource, Report, ReportCategory, Total
from cashvane.reports.schemas.runway import CashChart, RunwayEstimate


class CategorySpend(ResponseModel):
    """A null `category` holds the uncategorized transactions."""

    category: ReportCategory | None
    spend: Total


class HomeReport(Report):
    cash: Total
    cash_account_count: int
    cards_owed: Total
    card_count: int
    month: Month
    spend: Total
    income: Total
    pending_spend: Total
    pending_income: Total
    top_categories: list[CategorySpend]
    runway: RunwayEstimate
    is_runway_approximate: bool
    chart: CashChart | None
    unreviewed_count: int
    # The least recent among the connections' last successful syncs.
    last_synced_at: datetime | None
    # The earliest data end among all sources.
    data_end_date: date | None
    outdated_sources: list[OutdatedSource]
