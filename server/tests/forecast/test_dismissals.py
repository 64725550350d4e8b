from tests.forecast.builders import (
    compute_test_forecast,
    create_entries,
    get_balance,
    list_monthly_dates,
    parse_date,
)

DATES = list_monthly_dates("06-05")


def get_key(entries, amount):
    return next(
        keyed.key for keyed in compute_test_forecast(entries).items if keyed.item.amount == amount
    )


def list_dismissed_amounts(forecast):
    return [keyed.item.amount for keyed in forecast.items if keyed.is_dismissed]


def test_a_dismissed_item_is_neither_an_event_nor_an_everyday_flow():
    entries = create_entries("Lease", DATES, -3000)

    forecast = compute_test_forecast(entries, dismissed_keys=[get_key(entries, -3000)])

    assert get_balance(forecast, "09-14") == 10_000


def test_a_dismissal_survives_a_change_of_the_typical_amount():
    entries = create_entries("Power", DATES, [-300, -280, -310, -330, -350, -370])
    key = get_key(entries, -330)
    entries += create_entries("Power", [parse_date("07-05")], -390)

    [keyed] = compute_test_forecast(entries, dismissed_keys=[key], today=parse_date("07-10")).items

    assert (keyed.item.amount, keyed.is_dismissed, keyed.key) == (-350, True, key)


def test_a_dismissal_applies_to_one_item_of_a_counterparty():
    entries = create_entries("Google", DATES, -144) + create_entries("Google", DATES, -150)

    forecast = compute_test_forecast(entries, dismissed_keys=[get_key(entries, -150)])

    assert list_dismissed_amounts(forecast) == [-150]


def test_the_dismissal_of_a_stopped_item_does_not_hide_another_one():
    key = get_key(create_entries("Check", DATES, -2000), -2000)

    forecast = compute_test_forecast(create_entries("Check", DATES, -2500), dismissed_keys=[key])

    assert list_dismissed_amounts(forecast) == []
