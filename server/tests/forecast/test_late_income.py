from datetime import timedelta

from tests.forecast.builders import (
    compute_test_forecast,
    create_entries,
    get_balance,
    list_events,
    list_monthly_dates,
)


def create_payments(amount, delays, last_due_date="05-23"):
    due_dates = list_monthly_dates(last_due_date, len(delays))
    dates = [day + timedelta(delay) for day, delay in zip(due_dates, delays, strict=True)]
    return create_entries("Client", dates, amount)


def test_a_punctual_client_counts_in_full_on_the_due_date():
    forecast = compute_test_forecast(create_payments(8000, [0] * 8))

    assert get_balance(forecast, "06-23") == 18_000


def test_a_client_counts_by_the_share_of_past_payments_that_had_arrived():
    forecast = compute_test_forecast(create_payments(8000, [0, 0, 7, 0, 0, 7, 0, 0]))

    assert [get_balance(forecast, day) for day in ("06-23", "06-30")] == [16_000, 18_000]


def test_a_late_client_is_still_listed_on_the_due_date():
    forecast = compute_test_forecast(create_payments(8000, [0, 0, 7, 0, 0, 7, 0, 0]))

    assert list_events(forecast)[0] == ("06-23", 8000)


def test_overdue_income_of_a_punctual_client_counts_in_two_halves():
    forecast = compute_test_forecast(create_payments(8000, [0] * 8, last_due_date="05-11"))

    assert [get_balance(forecast, day) for day in ("06-21", "06-22")] == [10_000, 14_000]


def test_a_bill_that_is_often_late_counts_in_full_on_the_due_date():
    forecast = compute_test_forecast(create_payments(-8000, [0, 0, 7, 0, 0, 7, 0, 0]))

    assert get_balance(forecast, "06-23") == 2000
