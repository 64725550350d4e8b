"""Checks amounts against a running balance."""

from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple

_MIN_MATCH_RATIO = 0.6


class BalanceFit(NamedTuple):
    """How many steps between consecutive balances equal the amounts between them."""

    match_count: int
    step_count: int

    @property
    def is_exact(self) -> bool:
        return self.match_count == self.step_count > 0

    @property
    def is_confirmed(self) -> bool:
        return self.match_count > 0 and self.match_count >= self.step_count * _MIN_MATCH_RATIO


def measure_fit(amounts: Sequence[Decimal], balances: Sequence[Decimal | None]) -> BalanceFit:
    """Measure rows in chronological order. Some banks give a balance only once a day."""
    match_count = step_count = 0
    previous_balance = None
    change = Decimal(0)
    for amount, balance in zip(amounts, balances, strict=True):
        change += amount
        if balance is None:
            continue
        if previous_balance is not None and (change or balance != previous_balance):
            step_count += 1
            match_count += balance == previous_balance + change
        previous_balance, change = balance, Decimal(0)
    return BalanceFit(match_count, step_count)


def measure_fit_in_either_order(
    amounts: Sequence[Decimal], balances: Sequence[Decimal | None]
) -> BalanceFit:
    return max(measure_fit(amounts, balances), measure_fit(amounts[::-1], balances[::-1]))
