"""Food, beverage, labor and prime cost as a percent of sales income, on a cash basis."""

from collections.abc import Collection, Mapping
from datetime import date
from decimal import Decimal

from sqlalchemy import Executable, bindparam, func, select
from sqlalchemy.orm import aliased
from sqlmodel import col

from cashvane.categories.models import Category
from cashvane.categories.taxonomy import PRIME_COST_KEYS
from cashvane.reports.calculations.comparison import calculate_percent_of_sales
from cashvane.reports.context import ReportContext
from cashvane.reports.month_totals import MonthTotals
from cashvane.reports.schemas.analysis import (
    CategoryCostRatio,
    CostRatio,
    PrimeCostPoint,
    RestaurantCosts,
)
from cashvane.reports.schemas.common import ReportCategory

SALES_KEY = "sales_income"

# The category that holds each system key's transactions: itself, or the one it was merged into.
TargetCategory = aliased(Category)
TARGET_CATEGORIES_QUERY: Executable = (
    select(
        col(Category.key).label("system_key"),
        col(TargetCategory.id),
        col(TargetCategory.key),
        col(TargetCategory.name),
    )
    .join(
        TargetCategory,
        col(TargetCategory.id) == func.coalesce(Category.merged_into_id, Category.id),
    )
    .where(
        col(Category.user_id) == bindparam("user_id"),
        col(Category.key).in_([SALES_KEY, *PRIME_COST_KEYS]),
    )
)


def create_restaurant_costs(
    context: ReportContext,
    first_totals: MonthTotals,
    second_totals: MonthTotals,
    trend_totals: Mapping[date, MonthTotals],
) -> RestaurantCosts:
    targets = {
        row.system_key: ReportCategory.model_validate(row)
        for row in context.fetch_rows(TARGET_CATEGORIES_QUERY)
    }
    sales_category = targets.get(SALES_KEY)
    # Two keys can share a target, which then counts once.
    cost_categories = list(dict.fromkeys(targets[key] for key in PRIME_COST_KEYS if key in targets))

    def calculate_percent(
        totals: MonthTotals, categories: Collection[ReportCategory]
    ) -> Decimal | None:
        if sales_category is None:
            return None
        cost = sum(totals.spend.get_amount(category).amount for category in categories)
        sales_income = totals.income.get_amount(sales_category).amount
        return calculate_percent_of_sales(Decimal(cost), sales_income)

    def create_ratio(categories: Collection[ReportCategory]) -> CostRatio:
        first = calculate_percent(first_totals, categories)
        second = calculate_percent(second_totals, categories)
        change = None if first is None or second is None else second - first
        return CostRatio(first_percent=first, second_percent=second, change=change)

    return RestaurantCosts(
        categories=[
            CategoryCostRatio(category=category, ratio=create_ratio([category]))
            for category in cost_categories
        ],
        prime_cost=create_ratio(cost_categories),
        prime_cost_trend=[
            PrimeCostPoint(month=month, percent=calculate_percent(totals, cost_categories))
            for month, totals in trend_totals.items()
        ],
    )
