"""Friday 2026-06-19 is Juneteenth in the United States."""

from dataclasses import replace
from datetime import date

import pytest
from holidays import country_holidays

from cashvane.forecast.bank_holidays import CALENDAR_BY_CURRENCY
from tests.forecast.builders import (
    compute_test_forecast,
    create_checking,
    create_entries,
    get_balance,
    list_events,
    list_interval_dates,
    parse_date,
)

PREVIOUS_JUNETEENTH = date(2025, 6, 19)
PAYROLL = create_entries("Payroll", list_interval_dates("06-05", 14, 8), -6000)
WEEKDAYS = [day for day in list_interval_dates("06-14", 1, 400) if day.weekday() < 5]
SALES = create_entries("Sales", [day for day in WEEKDAYS if day != PREVIOUS_JUNETEENTH], 500)


def test_payroll_that_is_due_on_a_bank_holiday_is_expected_the_day_before():
    assert list_events(compute_test_forecast(SALES + PAYROLL))[0] == ("06-18", -6000)


def test_the_recurring_item_names_the_same_date():
    (keyed,) = compute_test_forecast(SALES + PAYROLL).items

    assert keyed.item.get_next_occurrence(parse_date("06-15")).expected_date == parse_date("06-18")


def test_sales_of_a_bank_holiday_arrive_on_the_next_banking_day():
    forecast = compute_test_forecast(SALES)

    thursday, friday, monday = (get_balance(forecast, day) for day in ("06-18", "06-19", "06-22"))
    assert (friday - thursday, round(monday - friday, -2)) == (0, 1000)


def test_income_that_was_due_on_a_bank_holiday_is_not_overdue_on_the_next_banking_day():
    payouts = create_entries("Platform", list_interval_dates("06-05", 14, 8), 6000)

    forecast = compute_test_forecast(SALES + payouts, today=parse_date("06-22"))

    assert list_events(forecast)[0] == ("06-22", 6000)


def test_a_holiday_on_which_the_bank_posted_last_year_is_a_banking_day():
    sales = create_entries("Sales", WEEKDAYS, 500)

    assert list_events(compute_test_forecast(sales + PAYROLL))[0] == ("06-19", -6000)


def test_a_currency_without_a_calendar_has_no_bank_holidays():
    checking = replace(create_checking(), currency="THB")

    assert list_events(compute_test_forecast(SALES + PAYROLL, [checking]))[0] == ("06-19", -6000)


@pytest.mark.parametrize("calendar", CALENDAR_BY_CURRENCY.values())
def test_the_library_has_every_calendar(calendar):
    assert len(country_holidays(calendar, years=2027)) >= 5
