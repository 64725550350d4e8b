"""The points of the cash chart."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from fractions import Fraction

from cashvane.months import add_months
from cashvane.reports.calculations.runway import PlannedChanges, calculate_runway

MAX_PROJECTION_MONTHS = 36
POSITIVE_PROJECTION_MONTHS = 6


@dataclass(frozen=True)
class CashPoint:
    date: date
    cash: Decimal


def convert_to_decimal(fraction: Fraction) -> Decimal:
    return Decimal(fraction.numerator) / fraction.denominator


def reconstruct_cash_history(
    cash: Decimal, today: date, months: Sequence[date], cash_changes: Mapping[date, Decimal]
) -> list[CashPoint]:
    """Return the opening cash of each of `months`, then today's `cash`.

    `months` are consecutive and end with the current month; `cash_changes` is keyed by month.
    """
    points = [CashPoint(today, cash)]
    for month in reversed(months):
        cash -= cash_changes.get(month, Decimal(0))
        if month < today:
            points.append(CashPoint(month, cash))
    return points[::-1]


def get_projection_months(burn: Fraction, planned_changes: PlannedChanges) -> int:
    """Return the chart's horizon. A burning projection ends earlier, when it reaches zero."""
    if burn > 0:
        return MAX_PROJECTION_MONTHS
    month_after_last_change = max(planned_changes, default=0) + 1
    return min(max(POSITIVE_PROJECTION_MONTHS, month_after_last_change), MAX_PROJECTION_MONTHS)


def project_cash(
    cash: Decimal, burn: Fraction, today: date, planned_changes: PlannedChanges, month_count: int
) -> list[CashPoint]:
    """Return one point per month from `today`, and a second one after each planned change."""
    runway = calculate_runway(cash, burn, today, planned_changes)
    points: list[CashPoint] = []
    for month_offset in range(month_count + 1):
        point_date = add_months(today, month_offset)
        if runway.zero_date is not None and point_date > runway.zero_date:
            return _end_at_zero(points, runway.zero_date)
        burned_cash = convert_to_decimal(burn * month_offset)
        points.append(CashPoint(point_date, cash - burned_cash))
        if month_offset in planned_changes:
            cash += planned_changes[month_offset]
            points.append(CashPoint(point_date, cash - burned_cash))
    return points


def _end_at_zero(points: list[CashPoint], zero_date: date) -> list[CashPoint]:
    return points if points[-1].cash <= 0 else [*points, CashPoint(zero_date, Decimal(0))]
