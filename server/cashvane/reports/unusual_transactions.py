"""Transactions in the burn window that are unusually large for the business."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from fractions import Fraction

from sqlalchemy import ARRAY, Numeric, String, and_, bindparam, func, not_, or_, select
from sqlmodel import col

from cashvane.accounts.models import Account
from cashvane.reports.calculations.outliers import calculate_outlier_threshold
from cashvane.reports.calculations.runway import calculate_runway
from cashvane.reports.context import ReportContext
from cashvane.reports.expressions import (
    MONTH,
    RATE_DATE,
    create_account_month_subquery,
    select_from_account_months,
)
from cashvane.reports.schemas.runway import RunwayEstimate, UnusualTransaction
from cashvane.transactions.flows import IS_COUNTED
from cashvane.transactions.models import Transaction

MAX_UNUSUAL_TRANSACTIONS = 3

IS_IN_BURN = and_(IS_COUNTED, not_(col(Transaction.is_one_time)))

EXTREMES = create_account_month_subquery(
    select(
        RATE_DATE,
        func.max(col(Transaction.amount)).label("max_amount"),
        func.min(col(Transaction.amount)).label("min_amount"),
        func.sum(func.least(col(Transaction.amount), 0)).label("negative_sum"),
    )
    .where(IS_IN_BURN)
    .group_by(RATE_DATE)
)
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
CANDIDATES = create_account_month_subquery(
    select(
        col(Transaction.id),
        col(Transaction.posted_date),
        col(Transaction.merchant_name),
        col(Transaction.amount),
    ).where(IS_IN_BURN, col(Transaction.one_time_edited_at).is_(None), col(Transaction.amount) != 0)
)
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


@dataclass(frozen=True)
class Thresholds:
    """The smallest unusual magnitudes in the base currency, and the currencies to search."""

    inflow: Decimal
    outflow: Decimal
    currencies: list[str]


def find_unusual_transactions(
    context: ReportContext,
    reference_months: Sequence[date],
    window_months: Sequence[date],
    cash: Decimal,
    burn: Fraction,
) -> list[UnusualTransaction]:
    """Return the largest unusual rows of `window_months`, each with the runway without it."""
    thresholds = _load_thresholds(context, reference_months)
    rate_date = window_months[-1]
    rows = context.fetch_rows(
        CANDIDATES_QUERY,
        months=window_months,
        currencies=thresholds.currencies,
        inflows=_convert_threshold(context, thresholds.inflow, thresholds.currencies, rate_date),
        outflows=_convert_threshold(context, thresholds.outflow, thresholds.currencies, rate_date),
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
    rows = context.fetch_rows(EXTREMES_QUERY, months=months)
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
        currencies=sorted({row.currency for row in rows}.intersection(context.rates.currencies)),
    )


def _convert_threshold(
    context: ReportContext, threshold: Decimal, currencies: Sequence[str], rate_date: date
) -> list[Decimal]:
    """Convert `threshold` from the base currency to each of `currencies`."""
    base_currency = context.profile.base_currency
    return [
        context.rates.convert_amount(threshold, base_currency, currency, rate_date).amount
        for currency in currencies
    ]
