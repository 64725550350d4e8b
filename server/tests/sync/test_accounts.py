from decimal import Decimal

import pytest

from tests.fixtures.sync import build_card, build_checking, build_transaction


def get_card(bank):
    return next(item for item in bank.get_summary()["accounts"] if item["type"] == "credit")


def test_balance_follows_the_bank(connect_bank):
    bank = connect_bank()
    bank.login.update_account("checking", balance="9400.50")

    bank.sync()

    assert bank.get_summary()["accounts"][0]["current_balance"] == "9400.50"


@pytest.mark.parametrize(
    ("card_fields", "expected_owed"),
    [
        pytest.param({"balance": -1500, "credit_limit": 5000, "available_credit": 3500}, 1500),
        pytest.param({"balance": 50, "credit_limit": 2000, "available_credit": 2050}, -50),
        pytest.param({"balance": 2000, "credit_limit": 8000, "available_credit": 6000}, 2000),
    ],
    ids=["opposite sign", "overpaid", "available credit"],
)
def test_card_balance_is_positive_when_owed(connect_bank, card_fields, expected_owed):
    bank = connect_bank(build_card(**card_fields))

    assert Decimal(get_card(bank)["current_balance"]) == expected_owed


def test_new_account_arrives_with_its_whole_history(connect_bank):
    bank = connect_bank()
    bank.login.add_account(build_card(build_transaction("t1", posted_date="2024-01-10")))

    bank.sync()

    assert get_card(bank)["transaction_count"] == 1


@pytest.mark.parametrize(
    "close_card",
    [
        pytest.param(lambda login: login.update_account("card", closed=True), id="closed status"),
        pytest.param(lambda login: login.update_account("card", error_code=705), id="closed error"),
        pytest.param(lambda login: login.remove_account("card"), id="no longer listed"),
    ],
)
def test_closed_account_keeps_its_rows(connect_bank, close_card):
    bank = connect_bank(build_checking(), build_card(build_transaction("t1")))
    close_card(bank.login)

    bank.sync()

    card = get_card(bank)
    assert (card["is_closed"], card["transaction_count"]) == (True, 1)


def test_account_that_is_listed_again_reopens(connect_bank):
    card = build_card(build_transaction("t1"))
    bank = connect_bank(build_checking(), card)
    bank.login.remove_account("card")
    bank.sync()
    bank.login.add_account(card)

    bank.sync()

    assert (get_card(bank)["is_closed"], get_card(bank)["transaction_count"]) == (False, 1)


def test_locked_account_is_unavailable_and_keeps_its_pending_rows(connect_bank):
    bank = connect_bank(build_checking(), build_card(build_transaction("p1", pending=True)))
    bank.login.update_account("card", error_code=706)

    bank.sync()

    card = get_card(bank)
    assert (card["is_unavailable"], card["is_closed"]) == (True, False)
    assert card["transaction_count"] == 1


def test_data_of_a_locked_account_ends_at_its_last_read(connect_bank, clock):
    bank = connect_bank(build_checking(), build_card())
    bank.login.update_account("card", error_code=706)

    for _ in range(2):
        clock.advance(days=1)
        bank.sync()

    assert get_card(bank)["data_end_date"] == "2026-06-15"


def test_unlocked_account_is_available_again(connect_bank):
    bank = connect_bank(build_checking(), build_card())
    bank.login.update_account("card", error_code=706)
    bank.sync()
    bank.login.update_account("card", error_code=None)

    bank.sync()

    assert (get_card(bank)["is_unavailable"], get_card(bank)["data_end_date"]) == (False, None)


def test_account_whose_references_change_without_a_new_link_is_not_duplicated(connect_bank):
    bank = connect_bank(build_checking(build_transaction("t1")))
    bank.login.reissue_references()

    bank.sync()

    assert [item["transaction_count"] for item in bank.get_summary()["accounts"]] == [1]
