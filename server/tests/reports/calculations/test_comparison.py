from decimal import Decimal

import pytest

from cashvane.reports.calculations.comparison import (
    calculate_percent_change,
    calculate_percent_of_sales,
    calculate_utilization_percent,
)


@pytest.mark.parametrize(
    ("first_amount", "second_amount", "expected"),
    [(200, 250, 25), (200, 0, -100), (-50, 100, 300), (0, 100, None)],
)
def test_percent_change_is_relative_to_the_first_magnitude(first_amount, second_amount, expected):
    assert calculate_percent_change(Decimal(first_amount), Decimal(second_amount)) == expected


@pytest.mark.parametrize("sales_income", [0, -10])
def test_percent_of_sales_is_hidden_without_sales(sales_income):
    assert calculate_percent_of_sales(Decimal(100), Decimal(sales_income)) is None


def test_utilization_can_exceed_the_limit():
    assert calculate_utilization_percent(Decimal(1_100), Decimal(1_000)) == 110
