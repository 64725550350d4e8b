"""Transactions in the burn window that are unusually large for the business."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from fractions import Fraction
from typing import NamedTuple

from sqlalchemy import ARRAY, Numeric, String, and_, bindparam, func, not_, or_, select
from sqlmodel import col

from cashvane.accounts.models import Account
from cashvane.reports.account_months import (
    MONTH,
    filter_by_account_month,
    select_from_account_months,
)
from cashvane.reports.calculations.outliers import calculate_outlier_threshold
from cashvane.reports.calculations.runway import calculate_runway
from cashvane.reports.context import AnyRow, ReportContext
from cashvane.reports.expressions import RATE_DATE
from cashvane.reports.schemas.runway import RunwayEstimate, UnusualTransaction
from cashvane.transactions.flows import IS_COUNTED
from cashvane.transactions.models import Transaction

MAX_UNUSUAL_TRANSACTIONS = 3

IS_IN_BURN = and_(IS_COUNTED, not_(col(Transaction.is_one_time)))

EXTREMES = filter_by_account_month(
    select(
        RATE_DATE,
        func.max(col(Transaction.amount)).label("max_amount"),
        func.min(col(Transaction.amount)).label("min_amount"),
        func.sum(func.least(col(Transaction.amount), 0)).label("negative_sum"),
    )
    .where(IS_IN_BURN)
    .group_by(RATE_DATE)
).lateral()
EXTREMES_QUERY = select_from_account_months(EXTREMES).add_columns(
    MONTH, col(Account.currency), *EXTREMES.c
)

THRESHOLDS = (
    func.unnest(
        bindparam("currencies", type_=ARRAY(String)),
        bindparam("inflows", type_=ARRAY(Numeric)),
        bindparam("outflows", type_=ARRAY(Numeric)),
    )
    .table_valued("currency", "inflow", "outflow")
    .render_derived()
)
# A row whose one-time flag the owner has set, to either value, is not pointed out again.
CANDIDATES = filter_by_account_month(
    select(
        col(Transaction.id),
        col(Transaction.posted_date),
        col(Transaction.merchant_name),
        col(Transaction.amount),
    )
    .where(IS_IN_BURN, col(Transaction.one_time_edited_at).is_(None), col(Transaction.amount) != 0)
    # OFFSET 0 stops the planner from merging this subquery into the join.
    .offset(0)
).lateral()
CANDIDATES_QUERY = (
    select_from_account_months(CANDIDATES)
    .join(THRESHOLDS, THRESHOLDS.c.currency == Account.currency)
    .add_columns(*CANDIDATES.c, col(Account.currency))
    .where(
        or_(
            CANDIDATES.c.amount >= THRESHOLDS.c.inflow, CANDIDATES.c.amount <= -THRESHOLDS.c.outflow
        )
    )
)


@dataclass
class MonthExtremes:
    """Magnitudes in the base currency."""

    largest_inflow: Decimal = Decimal(0)
    largest_outflow: Decimal = Decimal(0)
    total_outflow: Decimal = Decimal(0)


class Thresholds(NamedTuple):
    """The smallest unusual magnitudes, in one currency."""

    inflow: Decimal
    outflow: Decimal


def find_unusual_transactions(
    context: ReportContext,
    reference_months: Sequence[date],
    window_months: Sequence[date],
    cash: Decimal,
    burn: Fraction,
) -> list[UnusualTransaction]:
    """Return the largest unusual rows of `window_months`, each with the runway without it."""
    rows = _load_candidates(context, reference_months, window_months)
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


def _load_candidates(
    context: ReportContext, reference_months: Sequence[date], window_months: Sequence[date]
) -> Sequence[AnyRow]:
    extreme_rows = context.fetch_rows(EXTREMES_QUERY, months=reference_months)
    base_thresholds = _calculate_thresholds(context, reference_months, extreme_rows)
    thresholds = {
        currency: _convert_thresholds(context, base_thresholds, currency, window_months[-1])
        for currency in {row.currency for row in extreme_rows} & set(context.rates.currencies)
    }
    months_with_candidates = {
        row.month
        for row in extreme_rows
        if row.month in window_months
        and (threshold := thresholds.get(row.currency))
        and (row.max_amount >= threshold.inflow or row.min_amount <= -threshold.outflow)
    }
    if not months_with_candidates:
        return []
    return context.fetch_rows(
        CANDIDATES_QUERY,
        months=list(months_with_candidates),
        currencies=list(thresholds),
        inflows=[threshold.inflow for threshold in thresholds.values()],
        outflows=[threshold.outflow for threshold in thresholds.values()],
    )


def _calculate_thresholds(
    context: ReportContext, months: Sequence[date], extreme_rows: Sequence[AnyRow]
) -> Thresholds:
    """Return the thresholds in the base currency."""
    extremes_by_month = {month: MonthExtremes() for month in months}
    for row in extreme_rows:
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
    )


def _convert_thresholds(
    context: ReportContext, thresholds: Thresholds, currency: str, rate_date: date
) -> Thresholds:
    base_currency = context.profile.base_currency
    inflow, outflow = (
        context.rates.convert_amount(amount, base_currency, currency, rate_date).amount
        for amount in thresholds
    )
    return Thresholds(inflow, outflow)
