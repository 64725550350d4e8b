from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from cashvane.forecast.calculation import ForecastStatus
from cashvane.forecast.ledger import EntryKind
from tests.forecast.builders import (
    CARD_ID,
    CHECKING_ID,
    TODAY,
    compute_test_forecast,
    create_card,
    create_checking,
    create_entries,
    get_balance,
    list_events,
    list_interval_dates,
    list_monthly_dates,
    parse_date,
    parse_dates,
)

PAYROLL = create_entries("Payroll", list_interval_dates("06-05", 14, 8), -6000)


def test_covers_today_and_thirteen_weeks():
    balances = compute_test_forecast([]).projection.balances

    assert list(balances) == [TODAY + timedelta(offset) for offset in range(92)]


def test_payroll_overdraws_a_business_that_is_cash_flow_positive():
    income = create_entries("Client", list_monthly_dates("05-25"), 20_000)

    projection = compute_test_forecast(PAYROLL + income, [create_checking(4000)]).projection

    assert projection.find_first_negative_date() == parse_date("06-19")
    assert projection.find_lowest_date() == parse_date("06-19")
    assert [upcoming.balance_after for upcoming in projection.upcoming_events[:2]] == [
        -2000,
        18_000,
    ]


def test_the_largest_bill_reports_the_balance_after_the_other_bills_of_its_day():
    tax = create_entries("Tax", list_interval_dates("06-05", 14, 8), -1500)

    bill = compute_test_forecast(
        PAYROLL + tax, [create_checking(7000)]
    ).projection.find_largest_bill(TODAY)

    assert (bill.event.name, bill.balance_after) == ("Payroll", -500)


def test_a_single_large_deposit_is_not_projected():
    loan = create_entries("Loan", parse_dates("06-02"), 500_000)

    assert get_balance(compute_test_forecast(loan), "09-14") == 10_000


def test_one_time_rows_are_not_projected():
    dates = parse_dates("05-04 05-06 06-02")
    entries = create_entries("Builder", dates, -5000, kind=EntryKind.ONE_TIME)

    assert get_balance(compute_test_forecast(entries), "09-14") == 10_000


def test_a_stopped_item_does_not_become_an_everyday_flow():
    entries = create_entries("Old lease", list_monthly_dates("04-01"), -3000)

    assert get_balance(compute_test_forecast(entries), "09-14") == 10_000


def test_an_overdue_bill_is_expected_today():
    forecast = compute_test_forecast(create_entries("Rent", list_monthly_dates("05-11"), -3000))

    assert list_events(forecast)[:2] == [("06-15", -3000), ("07-11", -3000)]
    assert forecast.projection.upcoming_events[0].event.is_overdue


def test_a_bill_that_posted_early_is_not_expected_again():
    dates = [*list_monthly_dates("05-17"), parse_date("06-14")]

    assert list_events(compute_test_forecast(create_entries("Rent", dates, -3000)))[0] == (
        "07-17",
        -3000,
    )


def test_overdue_income_is_not_counted_on_for_a_week():
    forecast = compute_test_forecast(create_entries("Client", list_monthly_dates("05-11"), 8000))

    assert list_events(forecast)[0] == ("06-22", 8000)


def test_a_pending_bill_is_counted_once():
    entries = [
        *create_entries("Rent", list_monthly_dates("05-15"), -3000),
        *create_entries("Rent", [TODAY], -3000, pending=True),
    ]

    assert get_balance(compute_test_forecast(entries), "07-14") == 7000


def test_bills_due_after_the_data_ends_reduce_cash_today():
    rent = create_entries("Rent", list_monthly_dates("05-05"), -3000)

    forecast = compute_test_forecast(rent, [create_checking(data_end=parse_date("05-31"))])

    assert get_balance(forecast, "06-15") == 7000
    assert list_events(forecast)[0] == ("07-05", -3000)


def test_an_outdated_secondary_account_keeps_its_balance():
    savings = replace(create_checking(5000, data_end=parse_date("01-31")), id=uuid4())
    interest = create_entries("Interest", list_monthly_dates("01-28"), 10, account_id=savings.id)

    forecast = compute_test_forecast(PAYROLL + interest, [create_checking(), savings])

    assert get_balance(forecast, "06-30") == 9000


@pytest.mark.parametrize(
    ("accounts", "status"),
    [
        ([], ForecastStatus.NO_ACCOUNTS),
        ([create_card(100)], ForecastStatus.NO_ACCOUNTS),
        ([create_checking(data_start=TODAY - timedelta(83))], ForecastStatus.NOT_ENOUGH_HISTORY),
        ([create_checking(data_end=TODAY - timedelta(46))], ForecastStatus.OUT_OF_DATE),
    ],
)
def test_gives_a_reason_instead_of_a_projection(accounts, status):
    forecast = compute_test_forecast([], accounts)

    assert (forecast.status, forecast.projection) == (status, None)


def test_an_old_savings_account_does_not_supply_the_history_of_a_new_checking_account():
    savings = replace(create_checking(), id=uuid4())
    checking = create_checking(data_start=parse_date("05-20"))

    assert (
        compute_test_forecast(PAYROLL[-2:], [savings, checking]).status
        is ForecastStatus.NOT_ENOUGH_HISTORY
    )


@given(
    st.lists(
        st.tuples(
            st.sampled_from([CHECKING_ID, CARD_ID]),
            st.sampled_from(EntryKind),
            st.sampled_from([1, 7, 14, 15, 30, 91]),
            st.integers(0, 40),
            st.lists(st.integers(-5000, 5000), min_size=1, max_size=8),
        ),
        max_size=5,
    )
)
def test_any_mix_of_entries_gives_bounded_balances(series):
    entries = []
    for account_id, kind, interval_days, age_days, amounts in series:
        last_date = f"{TODAY - timedelta(age_days):%m-%d}"
        dates = list_interval_dates(last_date, interval_days, len(amounts))
        entries += create_entries(str(interval_days), dates, amounts, account_id, kind=kind)

    projection = compute_test_forecast(entries, [create_checking(), create_card(500)]).projection

    # At most 40 entries of 5,000 can repeat each day.
    assert all(abs(balance) < 92 * 40 * 5000 for balance in projection.balances.values())


def test_the_last_balance_is_cash_plus_every_projected_flow():
    sales = create_entries("Sales", list_interval_dates("06-14", 1, 400), 500)

    projection = compute_test_forecast(PAYROLL + sales).projection

    event_total = sum(upcoming.event.amount for upcoming in projection.upcoming_events)
    expected = 10_000 + event_total + 13 * projection.weekly_everyday_flow
    assert projection.balances[TODAY + timedelta(91)] == expected
