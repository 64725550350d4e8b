from datetime import date
from decimal import Decimal

import pytest

from cashvane.accounts.models import AccountType
from cashvane.rates.table import RateTable


def add_card(owner, balance="0", **columns):
    return owner.add_account(balance, type=AccountType.CREDIT, **columns)


def get_only_card(owner):
    [card] = owner.get_json("/credit-cards")["cards"]
    return card


def test_lists_only_open_cards(owner):
    owner.add_account("100")
    add_card(owner, "200", is_closed=True)

    report = owner.get_json("/credit-cards")

    assert (report["cards"], report["total_owed"]["amount"]) == ([], "0.00")


def test_utilization_is_the_balance_over_the_limit(owner):
    add_card(owner, "2000", credit_limit=Decimal(8_000))

    assert get_only_card(owner)["utilization_percent"] == "25.00"


@pytest.mark.parametrize("credit_limit", [None, Decimal(0)])
def test_utilization_is_hidden_without_a_limit(owner, credit_limit):
    add_card(owner, "2000", credit_limit=credit_limit)

    assert get_only_card(owner)["utilization_percent"] is None


def test_an_overpaid_card_shows_a_credit_and_zero_utilization(owner):
    add_card(owner, "-50", credit_limit=Decimal(2_000))

    card = get_only_card(owner)

    assert (card["current_balance"], card["utilization_percent"]) == ("-50.00", "0.00")


def test_the_total_is_in_the_base_currency_and_a_card_in_its_own(owner, runtime):
    runtime.rates = RateTable({"JPY": {date(2026, 6, 15): Decimal(150)}})
    add_card(owner, "100", name="A")
    add_card(owner, "30000", name="B", currency="JPY")

    report = owner.get_json("/credit-cards")

    assert report["total_owed"] == {"amount": "300.00", "is_approximate": False}
    assert report["cards"][1]["current_balance"] == "30000"


def test_the_cycle_starts_the_day_after_the_last_statement(owner):
    card = add_card(owner, last_statement_date=date(2026, 5, 24))
    owner.add_transaction("A", "-100", "2026-05-24", card)
    owner.add_transaction("B", "-20", "2026-05-25", card)

    report = get_only_card(owner)

    assert (report["cycle_basis"], report["cycle_spend"]) == ("statement", "20.00")


def test_the_cycle_is_the_calendar_month_without_a_statement(owner):
    card = add_card(owner)
    owner.add_transaction("A", "-100", "2026-05-31", card)
    owner.add_transaction("B", "-20", "2026-06-01", card)

    report = get_only_card(owner)

    assert (report["cycle_basis"], report["cycle_spend"]) == ("calendar_month", "20.00")


def test_cycle_spend_nets_refunds_and_leaves_out_payments_and_pending_rows(owner):
    card = add_card(owner)
    owner.add_transaction(amount="-100", account=card, category_key="travel")
    owner.add_transaction(amount="30", account=card, category_key="travel")
    owner.add_transaction(amount="500", account=card, is_transfer=True)
    owner.add_transaction(amount="-15", account=card, pending=True)

    report = get_only_card(owner)

    assert (report["cycle_spend"], report["pending_spend"]) == ("70.00", "15.00")
