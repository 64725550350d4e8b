"""Projects the amount of each occurrence of a recurring item."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

import numpy as np

from cashvane.forecast.amount_projection import (
    RECURRING_ELASTICITY,
    project_amounts,
    round_to_hundredths,
)
from cashvane.forecast.amounts import SAMPLE_COUNT
from cashvane.forecast.kernels import Floats
from cashvane.forecast.recurring import Occurrence, RecurringItem
from cashvane.forecast.regression import compute_moving_median
from cashvane.forecast.sales_index import SalesIndex

MAX_AMOUNT_COUNT = 52
# An amount that differs from the median of its neighbors by more than this factor is an outlier.
MAX_NEIGHBOR_RATIO = 2
# A projected amount stays within this factor of the range of the past ones.
MAX_RANGE_RATIO = 1.25


@dataclass(frozen=True, slots=True)
class ItemProjection:
    item: RecurringItem
    # Negative for a bill.
    amounts: dict[Occurrence, Decimal]


def project_item(item: RecurringItem, sales_index: SalesIndex, end: date) -> ItemProjection:
    occurrences = item.list_occurrences(end)
    if item.is_amount_fixed or len(item.past_amounts) < SAMPLE_COUNT:
        return ItemProjection(item, dict.fromkeys(occurrences, item.amount))
    sign = 1 if item.amount > 0 else -1
    samples = list(item.past_amounts.items())[-MAX_AMOUNT_COUNT:]
    past_amounts = _replace_outliers(np.array([float(amount) for _, amount in samples]))
    _, amounts = project_amounts(
        days=np.array([day.toordinal() for day, _ in samples], np.float64),
        amounts=past_amounts,
        sign=sign,
        future_days=np.array([each.due_date.toordinal() for each in occurrences], np.float64),
        sales_index=sales_index,
        elasticity=RECURRING_ELASTICITY,
    )
    amounts = amounts.clip(
        past_amounts.min() / MAX_RANGE_RATIO, past_amounts.max() * MAX_RANGE_RATIO
    )
    signed_amounts = round_to_hundredths(sign * amounts)
    return ItemProjection(item, dict(zip(occurrences, signed_amounts, strict=True)))


def _replace_outliers(amounts: Floats) -> Floats:
    """Replace a bonus run or a partial payment by the median of the nearest amounts."""
    medians = compute_moving_median(amounts)
    is_outlier = np.maximum(amounts, medians) > np.minimum(amounts, medians) * MAX_NEIGHBOR_RATIO
    return np.where(is_outlier, medians, amounts)
