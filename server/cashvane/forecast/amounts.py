"""The expected amount of a recurring item. Amounts are unsigned and ordered oldest first."""

from collections.abc import Sequence
from decimal import Decimal
from statistics import median

# A variable amount is the median of this many occurrences.
SAMPLE_COUNT = 5
# A price rise stays marked until the new price has been paid more often than this.
PRICE_RISE_OCCURRENCE_COUNT = 3
MIN_PRICE_RISE_RATIO = Decimal("1.01")


def find_price_before_rise(amounts: Sequence[Decimal]) -> Decimal | None:
    """Return the previous fixed price if the latest amounts are a higher fixed price."""
    current_price = amounts[-1]
    earlier_amounts = list(amounts)
    while earlier_amounts and earlier_amounts[-1] == current_price:
        earlier_amounts.pop()
    if len(amounts) - len(earlier_amounts) > PRICE_RISE_OCCURRENCE_COUNT:
        return None
    if not has_fixed_amount(earlier_amounts):
        return None
    previous_price = earlier_amounts[-1]
    return previous_price if current_price >= previous_price * MIN_PRICE_RISE_RATIO else None


def has_fixed_amount(amounts: Sequence[Decimal]) -> bool:
    return len(amounts) >= 2 and amounts[-1] == amounts[-2]


def estimate_amount(amounts: Sequence[Decimal]) -> Decimal:
    return amounts[-1] if has_fixed_amount(amounts) else median(amounts[-SAMPLE_COUNT:])
