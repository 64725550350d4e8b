"""Transactions in the burn window that are unusually large for the business."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from fractions import Fraction

from sqlalchemy import ColumnElement, and_, false, func, not_, or_, select
from sqlmodel import col

from cashvane.accounts.models import Account
from cashvane.months import add_months
from cashvane.reports.calculations.outliers import calculate_outlier_threshold
from cashvane.reports.calculations.runway import calculate_runway
from cashvane.reports.context import ReportContext
from cashvane.reports.expressions import (
    ACCOUNT_JOIN,
    IS_IN_DATE_RANGE,
    IS_OWN_TRANSACTION,
    POSTED_MONTH,
    RATE_DATE,
)
from cashvane.reports.schemas.runway import RunwayEstimate, UnusualTransaction
from cashvane.transactions.flows import IS_COUNTED
from cashvane.transactions.models import Transaction

MAX_UNUSUAL_TRANSACTIONS = 3

IS_IN_BURN = and_(
    IS_OWN_TRANSACTION, IS_IN_DATE_RANGE, IS_COUNTED, not_(col(Transaction.is_one_time))
)

EXTREMES_QUERY = (
    select(
        POSTED_MONTH,
        col(Account.currency),
        RATE_DATE,
        func.max(col(Transaction.amount)).label("max_amount"),
        func.min(col(Transaction.amount)).label("min_amount"),
        func.sum(func.least(col(Transaction.amount), 0)).label("negative_sum"),
    )
    .select_from(Transaction)
    .join(Account, ACCOUNT_JOIN)
    .where(IS_IN_BURN)
    .group_by(POSTED_MONTH, col(Account.currency), RATE_DATE)
)

# A row whose one-time flag the owner has set, to either value, is not pointed out again.
CANDIDATES_QUERY = (
    select(
        col(Transaction.id),
        col(Transaction.posted_date),
        col(Transaction.merchant_name),
        col(Transaction.amount),
        col(Account.currency),
    )
    .join(Account, ACCOUNT_JOIN)
    .where(IS_IN_BURN, col(Transaction.one_time_edited_at).is_(None), col(Transaction.amount) != 0)
)


@dataclass
class MonthExtremes:
    """Magnitudes in the base currency."""

    largest_inflow: Decimal = Decimal(0)
    largest_outflow: Decimal = Decimal(0)
    total_outflow: Decimal = Decimal(0)


@dataclass(frozen=True)
class Thresholds:
    """The smallest unusual magnitudes in the base currency, and the currencies to search."""

    inflow: Decimal
    outflow: Decimal
    currencies: set[str]


def find_unusual_transactions(
    context: ReportContext,
    reference_months: Sequence[date],
    window_months: Sequence[date],
    cash: Decimal,
    burn: Fraction,
) -> list[UnusualTransaction]:
    """Return the largest unusual rows of `window_months`, each with the runway without it."""
    thresholds = _load_thresholds(context, reference_months)
    conditions = [
        _create_threshold_condition(context, thresholds, currency, window_months[-1])
        for currency in sorted(thresholds.currencies)
    ]
    rows = context.fetch_rows(
        CANDIDATES_QUERY.where(or_(false(), *conditions)), **_get_date_range(window_months)
    )
    base_amounts = {
        row.id: context.convert_amount(row.amount, row.currency, row.posted_date).amount
        for row in rows
    }
    largest_rows = sorted(rows, key=lambda row: (-abs(base_amounts[row.id]), row.id))

    transactions = []
    for row in largest_rows[:MAX_UNUSUAL_TRANSACTIONS]:
        burn_without = burn + Fraction(base_amounts[row.id]) / len(window_months)
        runway_without = calculate_runway(cash, burn_without, context.today)
        transactions.append(
            UnusualTransaction(
                **row._asdict(), runway_without=RunwayEstimate.model_validate(runway_without)
            )
        )
    return transactions


def _load_thresholds(context: ReportContext, months: Sequence[date]) -> Thresholds:
    rows = context.fetch_rows(EXTREMES_QUERY, **_get_date_range(months))
    extremes_by_month = {month: MonthExtremes() for month in months}
    for row in rows:
        max_amount, min_amount, negative_sum = (
            context.convert_amount(amount, row.currency, row.rate_date).amount
            for amount in (row.max_amount, row.min_amount, row.negative_sum)
        )
        extremes = extremes_by_month[row.month]
        extremes.largest_inflow = max(extremes.largest_inflow, max_amount)
        extremes.largest_outflow = max(extremes.largest_outflow, -min_amount)
        extremes.total_outflow -= negative_sum

    largest_inflows = [extremes.largest_inflow for extremes in extremes_by_month.values()]
    largest_outflows = [extremes.largest_outflow for extremes in extremes_by_month.values()]
    total_outflows = [extremes.total_outflow for extremes in extremes_by_month.values()]
    return Thresholds(
        inflow=calculate_outlier_threshold(largest_inflows, total_outflows),
        outflow=calculate_outlier_threshold(largest_outflows, total_outflows),
        currencies={row.currency for row in rows}.intersection(context.rates.currencies),
    )


def _create_threshold_condition(
    context: ReportContext, thresholds: Thresholds, currency: str, rate_date: date
) -> ColumnElement[bool]:
    inflow, outflow = (
        context.rates.convert_amount(
            amount, context.profile.base_currency, currency, rate_date
        ).amount
        for amount in (thresholds.inflow, thresholds.outflow)
    )
    return and_(
        col(Account.currency) == currency,
        or_(col(Transaction.amount) >= inflow, col(Transaction.amount) <= -outflow),
    )


def _get_date_range(months: Sequence[date]) -> dict[str, date]:
    return {"start_date": months[0], "end_date_exclusive": add_months(months[-1], 1)}
