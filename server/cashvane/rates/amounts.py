"""Amounts in a base currency, and their rounding for display."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

ZERO_DECIMAL_CURRENCIES = frozenset({"CLP", "ISK", "JPY", "KRW", "VND"})


@dataclass(frozen=True, slots=True)
class ConvertedAmount:
    """An unrounded amount in the base currency. Arithmetic propagates both caveats."""

    amount: Decimal = Decimal(0)
    is_approximate: bool = False
    omitted_currencies: frozenset[str] = frozenset()

    def __add__(self, other: "ConvertedAmount") -> "ConvertedAmount":
        return ConvertedAmount(
            self.amount + other.amount,
            self.is_approximate or other.is_approximate,
            self.omitted_currencies | other.omitted_currencies,
        )

    def __neg__(self) -> "ConvertedAmount":
        return ConvertedAmount(-self.amount, self.is_approximate, self.omitted_currencies)

    def __sub__(self, other: "ConvertedAmount") -> "ConvertedAmount":
        return self + -other


ZERO_AMOUNT = ConvertedAmount()


def sum_amounts(amounts: Iterable[ConvertedAmount]) -> ConvertedAmount:
    return sum(amounts, ZERO_AMOUNT)


def get_currency_digits(currency: str) -> int:
    """Return the number of fraction digits displayed for `currency`."""
    return 0 if currency in ZERO_DECIMAL_CURRENCIES else 2


def round_amount(amount: Decimal, currency: str) -> Decimal:
    """Round `amount` half up to the digits of `currency`. The result is never negative zero."""
    rounded = amount.quantize(Decimal(1).scaleb(-get_currency_digits(currency)), ROUND_HALF_UP)
    return rounded if rounded else abs(rounded)
