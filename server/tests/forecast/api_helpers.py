"""Stores an owner's rows and reads their forecast through the API."""

from tests.forecast.builders import list_monthly_dates

MONTHLY_DATES = list_monthly_dates("05-25", 4)


def add_series(owner, account, description, amount, dates=MONTHLY_DATES, **columns):
    for index, day in enumerate(dates):
        owner.add_transaction(description.format(1040 + index), amount, day, account, **columns)


def get_projection(owner):
    return owner.get_json("/forecast")["projection"]


def get_last_balance(owner):
    return get_projection(owner)["points"][-1]["balance"]


def list_items(owner):
    return owner.get_json("/recurring-items")["items"]
