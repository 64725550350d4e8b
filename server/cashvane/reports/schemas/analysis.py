from enum import StrEnum

from cashvane.fields import Amount, ResponseModel
from cashvane.months import Month
from cashvane.reports.schemas.common import Percent, Report, ReportCategory, Total


class MonthStatus(StrEnum):
    COMPLETE = "complete"
    IN_PROGRESS = "in_progress"
    PARTIAL = "partial"


class MonthSummary(ResponseModel):
    month: Month
    status: MonthStatus
    spend: Total
    income: Total


class Comparison(ResponseModel):
    """`percent_change` is null when the first amount is 0."""

    first: Total
    second: Total
    difference: Amount
    percent_change: Percent | None


class CategoryComparison(ResponseModel):
    """A null `category` holds the uncategorized transactions."""

    category: ReportCategory | None
    comparison: Comparison


class FlowComparison(ResponseModel):
    total: Comparison
    categories: list[CategoryComparison]


class CostRatio(ResponseModel):
    """Percentages of sales income, null in a month without sales. `change` is in points."""

    first_percent: Percent | None
    second_percent: Percent | None
    change: Percent | None


class CategoryCostRatio(ResponseModel):
    category: ReportCategory
    ratio: CostRatio


class PrimeCostPoint(ResponseModel):
    month: Month
    percent: Percent | None


class RestaurantCosts(ResponseModel):
    categories: list[CategoryCostRatio]
    prime_cost: CostRatio
    prime_cost_trend: list[PrimeCostPoint]


class AnalysisReport(Report):
    # The month of the earliest transaction; null when there is none.
    earliest_month: Month | None
    current_month: Month
    first_month: MonthSummary
    second_month: MonthSummary
    spend: FlowComparison
    income: FlowComparison
    trend: list[MonthSummary]
    # Null unless the business type is hospitality.
    restaurant_costs: RestaurantCosts | None
