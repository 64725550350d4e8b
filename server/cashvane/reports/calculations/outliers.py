"""The size from which a transaction is unusually large for a business."""

from collections.abc import Sequence
from decimal import Decimal
from statistics import median_low

USUAL_LARGEST_MULTIPLE = 2
MIN_SHARE_OF_MONTHLY_OUTFLOW = Decimal("0.2")


def calculate_outlier_threshold(
    monthly_largest_amounts: Sequence[Decimal], monthly_outflows: Sequence[Decimal]
) -> Decimal:
    """Return the smallest unusual magnitude in one direction (inflows or outflows).

    Both arguments hold one value per complete month. Comparing with a typical month's largest
    transaction keeps rent and payroll below the threshold. The share of outflow keeps a small
    refund below it for a business that has no other inflows.
    """
    return max(
        USUAL_LARGEST_MULTIPLE * median_low(monthly_largest_amounts),
        MIN_SHARE_OF_MONTHLY_OUTFLOW * median_low(monthly_outflows),
    )
