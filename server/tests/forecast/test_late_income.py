from datetime import timedelta

import pytest

from tests.forecast.builders import (
    compute_test_forecast,
    create_entries,
    get_balance,
    list_events,
    list_interval_dates,
    list_monthly_dates,
)


def create_payments(amount, delays, last_due_date="05-23"):
    due_dates = list_monthly_dates(last_due_date, len(delays))
    dates = [day + timedelta(delay) for day, delay in zip(due_dates, delays, strict=True)]
    return create_entries("Client", dates, amount)


def project_income(last_due_date, delays, end_date):
    forecast = compute_test_forecast(create_payments(8000, delays, last_due_date))
    return float(get_balance(forecast, end_date)) - 10_000


def test_a_punctual_client_counts_in_full_on_the_due_date():
    forecast = compute_test_forecast(create_payments(8000, [0] * 8))

    assert get_balance(forecast, "06-23") == 18_000


def test_a_client_counts_by_the_share_of_past_payments_that_had_arrived():
    forecast = compute_test_forecast(create_payments(8000, [0, 0, 7, 0, 0, 7, 0, 0]))

    assert [get_balance(forecast, day) for day in ("06-23", "06-30")] == [16_000, 18_000]


def test_a_late_client_is_still_listed_on_the_due_date():
    forecast = compute_test_forecast(create_payments(8000, [0, 0, 7, 0, 0, 7, 0, 0]))

    assert list_events(forecast)[0] == ("06-23", 8000)


def test_income_due_today_from_a_punctual_client_counts_today():
    forecast = compute_test_forecast(create_payments(8000, [0] * 8, last_due_date="05-15"))

    assert get_balance(forecast, "06-15") == 18_000


def test_a_weekend_is_no_evidence_that_a_client_has_left():
    three_months_of_income = 3 * 8000

    assert project_income("05-12", [0] * 8, "08-31") == pytest.approx(three_months_of_income, abs=1)


def test_a_weekly_payer_stays_discounted_after_the_missed_payment_is_skipped():
    payments = create_entries("Platform", list_interval_dates("06-02", 7, 30), 1000)

    forecast = compute_test_forecast(payments)

    assert 10_500 < get_balance(forecast, "06-16") < 10_950


def test_overdue_income_does_not_count_today():
    forecast = compute_test_forecast(create_payments(8000, [0] * 8, last_due_date="05-11"))

    assert get_balance(forecast, "06-15") == 10_000


def test_about_half_of_recently_overdue_income_counts_within_a_week():
    assert project_income("05-10", [0] * 8, "06-22") == pytest.approx(4000, rel=0.1)


def test_a_client_who_is_three_weeks_overdue_has_probably_left():
    three_months_of_income = 3 * 8000

    assert project_income("04-24", [0] * 8, "08-20") < three_months_of_income / 4


def test_an_overdue_client_who_has_been_late_before_has_probably_not_left():
    three_months_of_income = 3 * 8000

    income = project_income("04-24", [0, 9, 0, 0, 14, 9, 0, 0], "08-20")

    assert income > three_months_of_income / 2


def test_a_bill_that_is_often_late_counts_in_full_on_the_due_date():
    forecast = compute_test_forecast(create_payments(-8000, [0, 0, 7, 0, 0, 7, 0, 0]))

    assert get_balance(forecast, "06-23") == 2000
