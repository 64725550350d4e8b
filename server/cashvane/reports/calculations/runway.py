"""Burn and runway. Burn is an exact fraction, so that only the final runway is rounded."""

import math
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from enum import StrEnum
from fractions import Fraction

from cashvane.months import add_months

MIN_COMPLETE_MONTHS = 2
# A longer runway has no zero date; a tiny burn would otherwise overflow `date`.
MAX_DATED_RUNWAY_MONTHS = 1200

# Currency conversion rounds at 28 digits. Rounding to these places removes that error, which would
# turn exactly 3 months into 2.9, or a burn of exactly 0 into a positive one.
CONVERSION_PLACES = 12

# The net planned amount by the number of calendar months after the current month.
PlannedChanges = Mapping[int, Decimal]


class RunwayStatus(StrEnum):
    NO_ACCOUNTS = "no_accounts"
    NOT_ENOUGH_HISTORY = "not_enough_history"
    CASH_FLOW_POSITIVE = "cash_flow_positive"
    BURNING = "burning"


@dataclass(frozen=True)
class Runway:
    """`months` and `zero_date` are set only when `status` is BURNING."""

    status: RunwayStatus
    months: Decimal | None = None
    zero_date: date | None = None


def calculate_burn(monthly_net_outflows: Sequence[Decimal]) -> Fraction | None:
    """Return the mean of `monthly_net_outflows`, or None with too few complete months."""
    if len(monthly_net_outflows) < MIN_COMPLETE_MONTHS:
        return None
    net_outflow = round(Fraction(sum(monthly_net_outflows)), CONVERSION_PLACES)
    return net_outflow / len(monthly_net_outflows)


def calculate_runway(
    cash: Decimal,
    burn: Fraction | None,
    today: date,
    planned_changes: PlannedChanges | None = None,
) -> Runway:
    """Return the time until `cash` first reaches zero, rounded down to 0.1 month."""
    if burn is None:
        return Runway(RunwayStatus.NOT_ENOUGH_HISTORY)
    if burn <= 0:
        return Runway(RunwayStatus.CASH_FLOW_POSITIVE)
    exact_months = _calculate_months_to_zero(cash, burn, planned_changes or {})
    months = Decimal(math.floor(round(exact_months, CONVERSION_PLACES) * 10)).scaleb(-1)
    zero_date = add_fractional_months(today, months) if months <= MAX_DATED_RUNWAY_MONTHS else None
    return Runway(RunwayStatus.BURNING, months, zero_date)


def _calculate_months_to_zero(
    cash: Decimal, burn: Fraction, planned_changes: PlannedChanges
) -> Fraction:
    available_cash = Fraction(cash)
    months_to_zero = max(available_cash / burn, Fraction(0))
    for month_offset, change in sorted(planned_changes.items()):
        if month_offset > months_to_zero:
            break
        available_cash += Fraction(change)
        months_to_zero = max(available_cash / burn, Fraction(month_offset))
    return months_to_zero


def find_shortfall_offset(
    cash: Decimal, burn: Fraction, planned_changes: PlannedChanges
) -> int | None:
    """Return the first month offset at which a planned outflow leaves cash below zero."""
    available_cash = Fraction(cash)
    for month_offset, change in sorted(planned_changes.items()):
        available_cash += Fraction(change)
        if change < 0 and available_cash < burn * month_offset:
            return month_offset
    return None


def add_fractional_months(start_date: date, months: Decimal) -> date:
    """Add the whole `months`, then their fraction of the next month step, rounded down to a day."""
    whole_months, month_fraction = divmod(months, 1)
    step_start = add_months(start_date, int(whole_months))
    step_end = add_months(start_date, int(whole_months) + 1)
    return step_start + timedelta(days=int(month_fraction * (step_end - step_start).days))
