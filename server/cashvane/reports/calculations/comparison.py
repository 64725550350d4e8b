"""Percentages: change between months, cost ratios and card utilization."""

from decimal import ROUND_DOWN, Decimal

# Percentages are truncated, so that rounding them for display does not round twice.
PERCENT_PRECISION = Decimal("0.01")


def calculate_percent_change(first_amount: Decimal, second_amount: Decimal) -> Decimal | None:
    """Return (second - first) / |first| in percent, or None ("new") when `first_amount` is 0."""
    if not first_amount:
        return None
    return _calculate_percent(second_amount - first_amount, abs(first_amount))


def calculate_percent_of_sales(cost: Decimal, sales_income: Decimal) -> Decimal | None:
    """Return `cost` in percent of `sales_income`, or None without positive sales."""
    return _calculate_percent(cost, sales_income) if sales_income > 0 else None


def calculate_utilization_percent(balance: Decimal, credit_limit: Decimal | None) -> Decimal | None:
    """Return the used share of `credit_limit`: 0 for an overpaid card, None without a limit."""
    if credit_limit is None or credit_limit <= 0:
        return None
    return _calculate_percent(max(balance, Decimal(0)), credit_limit)


def _calculate_percent(part: Decimal, whole: Decimal) -> Decimal:
    percent = (part * 100 / whole).quantize(PERCENT_PRECISION, ROUND_DOWN)
    return percent if percent else abs(percent)
