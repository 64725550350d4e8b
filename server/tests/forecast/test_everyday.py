from dataclasses import replace
from datetime import date, timedelta
from decimal import Decimal
from math import cos, pi
from random import Random

import pytest

from cashvane.forecast.ledger import Entry
from tests.forecast.builders import (
    CHECKING_ID,
    TODAY,
    compute_test_forecast,
    create_checking,
    create_entries,
    get_balance,
    list_interval_dates,
)

HISTORY_DAYS = 728


def create_sales(get_level, today=TODAY, name="Card sales"):
    """Return two years of daily sales with 10% noise around get_level(day)."""
    random = Random(1)
    days = [today - timedelta(age) for age in range(HISTORY_DAYS, 0, -1)]
    return [
        Entry(CHECKING_ID, day, Decimal(round(level * random.gauss(1, 0.1))), name, name)
        for day in days
        if (level := get_level(day))
    ]


def create_invoices(count, min_age_days, amount=10_000, max_age_days=HISTORY_DAYS):
    """Return payments to or from different counterparties on random days."""
    ages = Random(1).sample(range(min_age_days, max_age_days), count)
    return [
        Entry(CHECKING_ID, TODAY - timedelta(age), Decimal(amount), f"payee {age}", "Payee")
        for age in ages
    ]


def project_daily_flow(entries, first_offset=0, last_offset=28, today=TODAY, currency="USD"):
    """Return the mean daily change of the balance between two offsets from today."""
    checking = create_checking(data_start=today - timedelta(HISTORY_DAYS), data_end=today)
    checking = replace(checking, currency=currency)
    balances = compute_test_forecast(entries, [checking], today=today).projection.balances
    change = balances[today + timedelta(last_offset)] - balances[today + timedelta(first_offset)]
    return float(change) / (last_offset - first_offset)


def get_age_weeks(day):
    return (TODAY - day).days / 7


def get_shop_level(day):
    return 2500 if day.month == 12 else 1000


def test_flows_follow_their_weekdays():
    dates = [day for day in list_interval_dates("06-14", 1, 400) if day.weekday() in (1, 2)]

    forecast = compute_test_forecast(create_entries("Sales", dates, 700))

    balances = [get_balance(forecast, day) for day in ("06-15", "06-16", "06-17", "06-22")]
    assert balances == [10_000, 10_700, 11_400, 11_400]


def test_follows_a_fall_that_has_lasted_three_weeks():
    sales = create_sales(lambda day: 1000 if get_age_weeks(day) > 3 else 600)

    assert project_daily_flow(sales, 0, 91) == pytest.approx(600, rel=0.1)


def test_follows_a_large_rise_that_has_lasted_twelve_weeks():
    sales = create_sales(lambda day: 1000 if get_age_weeks(day) > 12 else 2000)

    assert project_daily_flow(sales, 0, 91) == pytest.approx(2000, rel=0.1)


def test_a_large_recent_rise_fades():
    sales = create_sales(lambda day: 1000 if get_age_weeks(day) > 6 else 2000)

    assert project_daily_flow(sales, 77, 91) == pytest.approx(1000, rel=0.15)


def test_costs_are_not_assumed_to_fall_with_sales():
    sales = create_sales(lambda day: 1000 if get_age_weeks(day) > 4 else 0)
    purchases = create_invoices(count=300, min_age_days=1, amount=-1000)

    flow = project_daily_flow(sales + purchases, 0, 91)

    assert flow == pytest.approx(-300 * 1000 / HISTORY_DAYS, rel=0.2)


def test_a_small_side_income_does_not_scale_costs():
    side_income = create_sales(lambda day: 20 if get_age_weeks(day) > 12 else 100)
    purchases = create_invoices(count=300, min_age_days=1, amount=-10_000)

    flow = project_daily_flow(side_income + purchases, 0, 91)

    assert flow == pytest.approx(project_daily_flow(purchases, 0, 91) + 100, abs=20)


def test_sales_that_stopped_are_not_projected():
    sales = create_sales(lambda day: 1000 if get_age_weeks(day) > 4 else 0)

    assert project_daily_flow(sales, 0, 91) == pytest.approx(0, abs=20)


def test_a_past_closure_does_not_lower_later_weeks():
    sales = create_sales(lambda day: 0 if 3 < get_age_weeks(day) <= 5 else 1000)

    assert project_daily_flow(sales) == pytest.approx(1000, rel=0.05)


def test_one_exceptional_week_does_not_raise_later_weeks():
    sales = create_sales(lambda day: 3000 if get_age_weeks(day) <= 1 else 1000)

    assert project_daily_flow(sales) == pytest.approx(1000, rel=0.05)


def test_a_new_card_processor_continues_the_sales_of_the_old_one():
    old_sales = create_sales(lambda day: 1000 if get_age_weeks(day) > 4 else 0, name="Old")
    new_sales = create_sales(lambda day: 0 if get_age_weeks(day) > 4 else 1000, name="New")

    assert project_daily_flow(old_sales + new_sales) == pytest.approx(1000, rel=0.05)


def test_continues_a_yearly_season():
    sales = create_sales(lambda day: 1000 + 250 * cos(2 * pi * (day - TODAY).days / 365))

    assert project_daily_flow(sales, 84, 91) == pytest.approx(1000, rel=0.06)


def test_expects_a_peak_that_both_years_had():
    today = date(2026, 11, 10)

    flow = project_daily_flow(create_sales(get_shop_level, today), 28, 49, today)

    assert flow == pytest.approx(2500, rel=0.1)


def test_does_not_carry_december_into_january():
    today = date(2027, 1, 4)

    flow = project_daily_flow(create_sales(get_shop_level, today), today=today)

    assert flow == pytest.approx(1000, rel=0.1)


def test_does_not_expect_a_peak_that_only_one_year_had():
    sales = create_sales(lambda day: 2500 if 48 < get_age_weeks(day) <= 52 else 1000)

    assert project_daily_flow(sales) == pytest.approx(1000, rel=0.05)


def test_expects_a_seasonal_business_to_close():
    today = date(2026, 9, 10)
    sales = create_sales(lambda day: 1000 if 5 <= day.month <= 9 else 0, today)

    assert project_daily_flow(sales, 35, 91, today) == pytest.approx(0, abs=30)


def test_expects_a_closure_at_lunar_new_year_although_its_date_moves():
    today, new_years = date(2027, 1, 25), (date(2025, 1, 29), date(2026, 2, 17))

    def get_level(day):
        return 0 if any(-2 <= (day - new_year).days < 12 for new_year in new_years) else 1000

    flow = project_daily_flow(create_sales(get_level, today), 0, 35, today, "TWD")

    assert flow == pytest.approx(1000 * 21 / 35, rel=0.1)


def test_purchases_follow_the_peak_of_sales():
    today = date(2026, 11, 10)
    purchases = create_sales(lambda day: -0.4 * get_shop_level(day), today, "Market")

    flow = project_daily_flow(create_sales(get_shop_level, today) + purchases, 28, 49, today)

    assert flow == pytest.approx(0.6 * 2500, rel=0.1)


def test_does_not_count_on_a_rare_invoice_in_the_next_days():
    invoices = create_invoices(count=24, min_age_days=1)

    assert project_daily_flow(invoices, 0, 2) == 0


def test_past_large_purchases_never_raise_the_balance():
    purchases = create_invoices(count=500, min_age_days=1, amount=-500)
    large_purchases = create_entries("Truck", list_interval_dates("05-01", 105, 2), -60_000)

    flow = project_daily_flow(purchases + large_purchases, 0, 14)

    assert flow < project_daily_flow(purchases, 0, 14)


def test_irregular_income_that_stopped_is_not_projected():
    invoices = create_invoices(count=180, min_age_days=84)

    assert project_daily_flow(invoices, 0, 91) == pytest.approx(0, abs=300)


def test_last_years_funding_round_is_not_projected():
    wires = create_invoices(count=4, min_age_days=300, max_age_days=360, amount=300_000)

    assert project_daily_flow(wires, 0, 91) == 0


def test_rare_payments_that_began_this_year_are_projected_at_their_recent_rate():
    payments = create_invoices(count=20, min_age_days=1, max_age_days=273, amount=-15_000)

    assert project_daily_flow(payments, 0, 91) == pytest.approx(-20 * 15_000 / 273, rel=0.15)
