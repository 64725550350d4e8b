"""Projects a varying amount, such as hourly payroll or weekly purchases, from the sales index."""

from dataclasses import dataclass
from decimal import Decimal
from functools import lru_cache

import numpy as np

from cashvane.forecast.kernels import Floats, Kernel, create_kernel
from cashvane.forecast.regression import predict_values
from cashvane.forecast.sales_index import SalesIndex

# Standard deviation of the weekly change that sales do not explain, relative to the mean amount.
WEEKLY_DRIFT = 0.002
# How far an amount follows sales beyond their range in its own past, relative to their mean.
MAX_EXTRAPOLATION = 0.5
# Costs are not assumed to follow sales below the level of this share of their past.
COST_FLOOR_SHARE = 0.12


@dataclass(frozen=True, slots=True)
class SalesElasticity:
    """The prior for the relative change of an amount per relative change of sales."""

    mean: float
    standard_deviation: float


# Regressing sales on the index that is fitted to them would amplify the index's own noise.
SALES_ELASTICITY = SalesElasticity(1, 0)
EVERYDAY_ELASTICITY = SalesElasticity(0.85, 0.35)
RECURRING_ELASTICITY = SalesElasticity(0.5, 0.4)


def project_amounts(
    days: Floats,
    amounts: Floats,
    sign: int,
    future_days: Floats,
    sales_index: SalesIndex,
    elasticity: SalesElasticity,
) -> tuple[Floats, Floats]:
    """Return the expected amounts on days and on future_days.

    days and future_days are ascending date ordinals. amounts are unsigned, with a positive sum,
    and sign is -1 if they are outflows.
    """
    count = len(amounts)
    all_days = np.concatenate([days, future_days])
    levels = sales_index.get_levels(all_days)
    sales_changes = _limit_sales_changes(levels / levels[:count].mean() - 1, count, sign)
    prior = 1 + elasticity.mean * sales_changes
    deviations = amounts / amounts.mean() - prior[:count]

    kernel = _build_drift_kernel(tuple((all_days - days[0]).tolist()), count)
    features = [elasticity.standard_deviation * sales_changes]
    ratios = prior + predict_values(deviations, kernel, features)
    expected_amounts: Floats = np.maximum(ratios, 0) * amounts.mean()
    return expected_amounts[:count], expected_amounts[count:]


def _limit_sales_changes(changes: Floats, past_count: int, sign: int) -> Floats:
    past_changes = np.sort(changes[:past_count])
    if sign < 0:
        minimum = past_changes[int(past_count * COST_FLOOR_SHARE)]
    else:
        minimum = past_changes[0] - MAX_EXTRAPOLATION
    limited_changes: Floats = changes.clip(minimum, past_changes[-1] + MAX_EXTRAPOLATION)
    return limited_changes


@lru_cache(maxsize=128)
def _build_drift_kernel(day_offsets: tuple[float, ...], count: int) -> Kernel:
    """Return an unknown level plus a random walk. The first count of day_offsets have values."""
    weeks = np.array(day_offsets) / 7
    return create_kernel(1 + WEEKLY_DRIFT**2 * np.minimum.outer(weeks, weeks[:count]))


def round_to_hundredths(amounts: Floats) -> list[Decimal]:
    """Estimates are floats. Balances are summed from them as decimals."""
    return [Decimal(round(amount * 100)) / 100 for amount in amounts.tolist()]
