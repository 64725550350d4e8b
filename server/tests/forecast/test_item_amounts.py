from datetime import timedelta
from decimal import Decimal

import pytest

from tests.forecast.builders import (
    TODAY,
    compute_test_forecast,
    create_checking,
    create_entries,
    list_events,
    list_interval_dates,
    list_monthly_dates,
)

USUAL_AMOUNTS = [-5900, -6100, -6050, -5950, -6020, -5980, -6080, -5930, -5990, -6010]


def list_payroll_amounts(amounts):
    dates = list_interval_dates("06-05", 14, len(amounts))
    forecast = compute_test_forecast(create_entries("Payroll", dates, amounts))
    return [float(amount) for _, amount in list_events(forecast)]


def test_a_varying_bill_is_expected_at_its_mean():
    amounts = list_payroll_amounts(USUAL_AMOUNTS)

    assert amounts == pytest.approx([-6000] * len(amounts), rel=0.005)


def test_a_bonus_run_does_not_raise_later_payrolls():
    amounts = list_payroll_amounts([*USUAL_AMOUNTS, -20_000, -5920])

    assert amounts[0] == pytest.approx(-6000, rel=0.02)


def test_payroll_follows_a_new_hire_after_three_runs():
    amounts = list_payroll_amounts([*USUAL_AMOUNTS, -7900, -8100, -8000])

    assert amounts[0] == pytest.approx(-8000, rel=0.02)


def test_a_bill_that_follows_sales_rises_with_their_yearly_peak():
    def get_level(day):
        return 2 if day.month in (7, 8) else 1

    days = list_interval_dates("06-14", 1, 728)
    sales = create_entries("Sales", days, [1000 * get_level(day) for day in days])
    months = list_monthly_dates("05-20", 24)
    amounts = [-Decimal(5000 + day.month) * get_level(day) for day in months]
    checking = create_checking(data_start=TODAY - timedelta(728))

    forecast = compute_test_forecast(
        sales + create_entries("Supplier", months, amounts), [checking]
    )

    expected_amounts = [float(amount) for _, amount in list_events(forecast)]
    assert expected_amounts == pytest.approx([-5000, -10_000, -10_000], rel=0.05)


def test_first_sales_do_not_inflate_payroll():
    sales = create_entries("Sales", list_interval_dates("06-14", 1, 28), 15_000)
    payroll = create_entries("Payroll", list_interval_dates("06-05", 14, 10), USUAL_AMOUNTS)

    _, amount = list_events(compute_test_forecast(sales + payroll))[0]

    assert float(amount) == pytest.approx(-6000, rel=0.1)
