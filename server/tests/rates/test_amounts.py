from decimal import Decimal

import pytest

from cashvane.rates.amounts import ConvertedAmount, round_amount, sum_amounts


def test_a_sum_carries_the_caveats_of_every_part():
    total = sum_amounts(
        [
            ConvertedAmount(Decimal(1)),
            ConvertedAmount(Decimal(2), is_approximate=True),
            ConvertedAmount(omitted_currencies=frozenset({"XOF"})),
        ]
    )

    assert total == ConvertedAmount(Decimal(3), True, frozenset({"XOF"}))


@pytest.mark.parametrize(
    ("amount", "currency", "expected"),
    [
        ("1.005", "USD", "1.01"),
        ("-1.005", "USD", "-1.01"),
        ("1200.50", "JPY", "1201"),
        ("-0.001", "USD", "0.00"),
    ],
)
def test_rounds_to_the_digits_of_the_currency(amount, currency, expected):
    assert str(round_amount(Decimal(amount), currency)) == expected
