from datetime import date, timedelta
from random import Random

import pytest

from cashvane.forecast.ledger import EntryKind
from cashvane.forecast.schedules import Frequency
from tests.forecast.builders import (
    TODAY,
    compute_test_forecast,
    create_entries,
    detect_items,
    list_interval_dates,
    list_monthly_dates,
    parse_date,
    parse_dates,
)


@pytest.mark.parametrize(
    ("dates", "frequency", "next_dates"),
    [
        pytest.param("05-29 06-05 06-12", Frequency.WEEKLY, "06-19 06-26", id="weekly"),
        pytest.param("05-08 05-22 06-05", Frequency.BIWEEKLY, "06-19 07-03", id="biweekly"),
        pytest.param(
            "04-09 04-24 05-08 05-22 06-05", Frequency.BIWEEKLY, "06-19 07-03", id="holiday"
        ),
        pytest.param(
            "03-13 03-31 04-15 04-30 05-15 05-29 06-15",
            Frequency.SEMIMONTHLY,
            "06-30 07-15 07-31 08-14",
            id="15th and month end, before weekends",
        ),
        pytest.param(
            "02-02 03-02 04-01 05-01 06-01", Frequency.MONTHLY, "07-01 08-03", id="after weekends"
        ),
        pytest.param(
            "02-28 03-31 04-30 05-31", Frequency.MONTHLY, "06-30 07-31 08-31", id="month end"
        ),
        pytest.param(
            "01-30 02-27 04-01 05-01 06-01",
            Frequency.MONTHLY,
            "07-01 07-31",
            id="first of the month, before weekends",
        ),
    ],
)
def test_projects_the_schedule_of_the_posting_dates(dates, frequency, next_dates):
    [item] = detect_items(create_entries("Vendor", parse_dates(dates), -100))

    expected_dates = parse_dates(next_dates)
    occurrences = item.list_occurrences(expected_dates[-1])
    assert item.fit.frequency is frequency
    assert [occurrence.expected_date for occurrence in occurrences] == expected_dates


def test_detects_a_quarterly_bill():
    [item] = detect_items(create_entries("Tax", list_monthly_dates("04-15", 7)[::3], -3000))

    assert item.fit.frequency is Frequency.QUARTERLY
    assert item.get_next_occurrence(TODAY).expected_date == parse_date("07-15")


def test_two_occurrences_are_not_an_item():
    assert detect_items(create_entries("Rent", list_monthly_dates("06-01", 2), -100)) == []


def test_irregular_purchases_are_not_an_item():
    dates = parse_dates("02-03 02-11 03-25 04-02 05-19 06-10")

    assert detect_items(create_entries("Store", dates, [-80, -35, -120, -64, -91, -47])) == []


def test_daily_deposits_are_not_an_item():
    assert detect_items(create_entries("Sales", list_interval_dates("06-14", 1, 90), 500)) == []


def test_one_time_rows_are_not_an_item():
    entries = create_entries("Builder", list_monthly_dates("06-01"), -900, kind=EntryKind.ONE_TIME)

    assert detect_items(entries) == []


def test_an_item_that_has_stopped_drops_out():
    assert detect_items(create_entries("Gym", list_monthly_dates("04-20"), -50)) == []


def test_a_weekly_item_survives_a_skipped_week():
    [item] = detect_items(create_entries("Linen", list_interval_dates("06-03", 7, 8), -90))

    assert item.get_next_occurrence(TODAY).expected_date == parse_date("06-17")


def test_a_varying_bill_uses_its_median_amount():
    amounts = [-310, -280, -900, -300, -330]

    [item] = detect_items(create_entries("Power", list_monthly_dates("06-05", 5), amounts))

    assert (item.amount, item.is_amount_fixed, item.previous_amount) == (-310, False, None)


@pytest.mark.parametrize(
    ("amounts", "expected"),
    [
        pytest.param([-50, -50, -50, -50, -50, -60], (-60, -50), id="first higher payment"),
        pytest.param([-50, -50, -50, -90, -90, -90], (-90, -50), id="large rise"),
        pytest.param([-50, -50, -60, -60, -60, -60], (-60, None), id="old rise"),
        pytest.param([-50, -50, -50, -50, -40, -40], (-40, None), id="price cut"),
        pytest.param([50, 50, 50, 50, 60, 60], (60, None), id="income"),
    ],
)
def test_marks_only_a_recent_rise_of_a_fixed_bill(amounts, expected):
    [item] = detect_items(create_entries("Software", list_monthly_dates("06-05"), amounts))

    assert (item.amount, item.previous_amount) == expected


def test_separates_wages_tax_and_fee_of_one_provider():
    pay_dates = list_interval_dates("06-05", 14, 6)
    entries = [
        *create_entries("Gusto", pay_dates, [-9000, -9300, -8800, -9100, -9050, -8900]),
        *create_entries("Gusto", pay_dates, [-2700, -2790, -2640, -2730, -2715, -2670]),
        *create_entries("Gusto", list_monthly_dates("06-03", 3), -120),
    ]

    assert sorted((item.amount, item.fit.frequency) for item in detect_items(entries)) == [
        (-9050, Frequency.BIWEEKLY),
        (-2715, Frequency.BIWEEKLY),
        (-120, Frequency.MONTHLY),
    ]


def test_an_off_cycle_run_does_not_move_the_schedule():
    dates = [*list_interval_dates("06-05", 14, 8), parse_date("06-11")]

    [item] = detect_items(create_entries("Gusto", dates, -9000))

    assert item.get_next_occurrence(TODAY).expected_date == parse_date("06-19")


def test_finds_rent_among_checks_of_similar_amounts():
    other_dates = parse_dates("02-11 02-19 03-20 04-14 04-22 05-18")
    entries = [
        *create_entries("Check", parse_dates("02-03 03-04 04-02 05-05 06-03"), -2400),
        *create_entries("Check", other_dates, [-2100, -1900, -2650, -2300, -1750, -2500]),
    ]

    [item] = detect_items(entries)

    assert (item.amount, item.fit.frequency) == (-2400, Frequency.MONTHLY)


def test_a_very_late_payment_settles_its_due_date():
    dates = [*list_monthly_dates("05-01"), parse_date("06-13")]

    [item] = detect_items(create_entries("Rent", dates, -2000))

    assert item.get_next_occurrence(TODAY).expected_date == parse_date("07-01")


def test_a_late_payment_is_not_also_an_everyday_flow():
    dates = parse_dates("01-05 02-05 03-05 04-23 05-05 06-05")

    forecast = compute_test_forecast(create_entries("Client", dates, 5000))

    assert forecast.projection.weekly_everyday_flow == 0


def test_a_long_weekly_series_survives_three_recent_late_postings():
    dates = list_interval_dates("06-09", 7, 30)
    for index in (-3, -6, -9):
        dates[index] += timedelta(3)
    amounts = [-500 - index for index in range(30)]

    [item] = detect_items(create_entries("Produce", dates, amounts))

    assert item.fit.frequency is Frequency.WEEKLY
    assert item.get_next_occurrence(TODAY).expected_date == parse_date("06-16")


@pytest.mark.parametrize("purchase_count", [20, 40, 100])
def test_a_long_history_of_random_purchases_is_rarely_an_item(purchase_count):
    random = Random(purchase_count)
    item_count = 0
    for _ in range(200):
        dates = [TODAY - timedelta(age) for age in random.sample(range(728), purchase_count)]
        amounts = [-random.randrange(8000, 12_000) for _ in dates]
        item_count += len(detect_items(create_entries("Store", dates, amounts)))

    assert item_count <= 4


def test_past_amounts_sum_each_date_and_leave_out_one_time_rows():
    entries = [
        *create_entries("Power", parse_dates("03-05 04-05 04-05 05-05"), [-200, -100, -110, -205]),
        *create_entries("Power", parse_dates("06-05"), -700, kind=EntryKind.ONE_TIME),
    ]

    [item] = detect_items(entries)

    expected_dates = parse_dates("03-05 04-05 05-05")
    assert list(item.past_amounts.items()) == list(
        zip(expected_dates, [200, 210, 205], strict=True)
    )


def test_finds_a_client_who_often_pays_the_same_amount_late():
    dates = parse_dates("01-05 02-05 03-23 04-06 05-22 06-05")

    [item] = detect_items(create_entries("Client", dates, 5000))

    assert item.get_next_occurrence(TODAY).expected_date == parse_date("07-06")


def test_detects_a_bill_that_is_due_a_fixed_period_after_each_statement():
    dates = [day + timedelta(20) for day in list_monthly_dates("05-20", 12)]

    (item,) = detect_items(create_entries("Supplier", dates, -900))

    next_dates = [each.expected_date for each in item.list_occurrences(parse_date("08-31"))]
    assert next_dates == parse_dates("07-10 08-09")


def test_two_late_payments_do_not_move_a_due_day():
    dates = parse_dates("01-15 02-15 03-22 04-15 05-15")
    dates = [date(2025, 10, 15), date(2025, 11, 15), date(2025, 12, 22), *dates]

    (item,) = detect_items(create_entries("Supplier", dates, -900))

    next_dates = [each.expected_date for each in item.list_occurrences(parse_date("07-31"))]
    assert next_dates == parse_dates("06-15 07-15")


def test_an_item_with_rows_far_in_the_future_has_a_next_date():
    (item,) = detect_items(create_entries("Rent", list_monthly_dates("11-02", 12), -5000))

    assert item.get_next_occurrence(TODAY).expected_date == parse_date("12-02")
