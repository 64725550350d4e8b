from datetime import timedelta

from cashvane.forecast.ledger import EntryKind
from tests.forecast.builders import (
    CARD_ID,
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

STATEMENT = {"last_statement_date": parse_date("05-31"), "payment_due_date": parse_date("06-25")}
HOSTING = create_entries("Hosting", list_monthly_dates("06-05"), -1000, CARD_ID)


def create_debits(dates, amount, **fields):
    return create_entries("Visa payment", dates, -amount, kind=EntryKind.CARD_PAYMENT, **fields)


def create_payments(dates, amount):
    card_credits = create_entries("Thank you", dates, amount, CARD_ID, kind=EntryKind.CARD_PAYMENT)
    return create_debits(dates, amount) + card_credits


def compute_with_card(entries, balance, **fields):
    return compute_test_forecast(
        entries, [create_checking(), create_card(balance, **STATEMENT | fields)]
    )


def test_card_charges_leave_cash_once_when_their_statement_is_paid():
    forecast = compute_with_card(HOSTING + create_payments(list_monthly_dates("05-25"), 1000), 2000)

    assert list_events(forecast) == [("06-25", -1000), ("07-25", -1000), ("08-25", -1000)]
    assert get_balance(forecast, "09-14") == 7000


def test_everyday_card_charges_are_added_to_later_statements():
    charges = create_entries("Store", list_interval_dates("06-15", 1, 300), -10, CARD_ID)

    events = list_events(compute_with_card(charges, 460))

    assert [(day, round(amount)) for day, amount in events[:2]] == [
        ("06-25", -310),
        ("07-25", -300),
    ]


def test_a_paid_statement_is_not_paid_again():
    forecast = compute_with_card(HOSTING + create_payments(parse_dates("06-10"), 1000), 1000)

    assert list_events(forecast)[0] == ("07-25", -1000)


def test_uses_the_day_on_which_the_owner_usually_pays():
    forecast = compute_with_card(HOSTING + create_payments(list_monthly_dates("05-18"), 1000), 2000)

    assert list_events(forecast)[0] == ("06-18", -1000)


def test_follows_payments_that_are_a_fixed_period_after_each_statement():
    statement_dates = list_monthly_dates("04-20", 12)
    payments = create_payments([day + timedelta(20) for day in statement_dates], 1000)
    payments += create_payments(parse_dates("06-09"), 1000)

    forecast = compute_with_card(HOSTING + payments, 1000, last_statement_date=parse_date("05-20"))

    assert [day for day, _ in list_events(forecast)] == ["07-10", "08-09", "09-09"]


def test_a_one_time_purchase_on_a_card_is_still_paid():
    oven = create_entries("Oven", parse_dates("06-08"), -5000, CARD_ID, kind=EntryKind.ONE_TIME)

    assert list_events(compute_with_card(oven, 5000)) == [("07-25", -5000)]


def test_a_pending_charge_is_added_to_the_next_statement():
    charge = create_entries("Hotel", [TODAY], -400, CARD_ID, pending=True)

    assert list_events(compute_with_card(charge, 0)) == [("07-25", -400)]


def test_a_card_that_carries_a_balance_keeps_its_usual_payment():
    forecast = compute_with_card(create_payments(list_monthly_dates("05-25"), 500), 9000)

    assert list_events(forecast) == [("06-25", -500), ("07-25", -500), ("08-25", -500)]


def test_a_balance_that_is_overdue_is_expected_today():
    due_dates = {
        "last_statement_date": parse_date("05-17"),
        "payment_due_date": parse_date("06-12"),
    }

    assert list_events(compute_with_card([], 800, **due_dates)) == [("06-15", -800)]


def test_an_overpaid_card_needs_no_payment():
    assert list_events(compute_with_card([], -50)) == []


def test_a_card_without_dates_is_paid_after_a_grace_period():
    forecast = compute_test_forecast([], [create_checking(), create_card(800)])

    assert list_events(forecast) == [("07-10", -800)]


def test_a_payment_in_transit_is_not_counted_twice():
    entries = [
        *HOSTING,
        *create_payments(list_monthly_dates("05-15"), 1000),
        *create_debits([TODAY], 1000, pending=True),
    ]

    assert list_events(compute_with_card(entries, 2000))[:2] == [("06-15", -1000), ("07-15", -1000)]


def test_payments_from_before_the_card_was_connected_are_not_a_second_bill():
    entries = create_debits(list_monthly_dates("04-25"), 1000) + create_payments(
        parse_dates("05-25"), 1000
    )

    forecast = compute_with_card(entries, 0, data_start=parse_date("05-01"))

    assert get_balance(forecast, "09-14") == 10_000


def test_the_payments_of_an_unconnected_card_are_a_recurring_bill():
    forecast = compute_test_forecast(create_debits(list_monthly_dates("05-25"), 1200))

    assert list_events(forecast) == [("06-25", -1200), ("07-25", -1200), ("08-25", -1200)]


def test_an_outdated_card_is_projected_from_its_payments():
    entries = create_payments(list_monthly_dates("03-25"), 1200) + create_debits(
        parse_dates("04-25 05-25"), 1200
    )

    forecast = compute_with_card(entries, 700, data_end=parse_date("03-31"))

    assert list_events(forecast) == [("06-25", -1200), ("07-25", -1200), ("08-25", -1200)]
