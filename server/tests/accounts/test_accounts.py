from unittest.mock import ANY

from tests.fixtures.sync import build_card, build_checking, build_transaction


def test_new_owner_has_no_accounts(owner):
    assert owner.get_json("/accounts") == {"connections": [], "imported_accounts": []}


def test_connection_is_listed_with_its_accounts_and_no_provider_reference(connect_bank):
    bank = connect_bank(build_card(build_transaction("t1"), balance="750.25", credit_limit=5000))

    assert bank.get_summary() == {
        "id": bank.connection_id,
        "institution_id": "fake-bank",
        "institution_name": "Harbor Bank",
        "status": "active",
        "last_synced_at": ANY,
        "transaction_count": 1,
        "accounts": [
            {
                "id": ANY,
                "name": "Card",
                "mask": "9876",
                "type": "credit",
                "currency": "USD",
                "current_balance": "750.25",
                "credit_limit": "5000.00",
                "is_closed": False,
                "is_unavailable": False,
                "data_end_date": None,
                "transaction_count": 1,
            }
        ],
    }


def test_connection_counts_the_transactions_of_all_its_accounts(connect_bank):
    bank = connect_bank(
        build_checking(build_transaction("t1"), build_transaction("t2")),
        build_card(build_transaction("t3")),
    )

    assert bank.get_summary()["transaction_count"] == 3


def test_accounts_are_ordered_checking_savings_cards_then_closed(connect_bank):
    bank = connect_bank(
        build_checking(reference="old", name="Closed", mask="1", closed=True),
        build_card(),
        build_checking(reference="savings", name="Savings", mask="2", type="SAVINGS"),
        build_checking(name="Checking"),
    )

    names = [account["name"] for account in bank.get_summary()["accounts"]]

    assert names == ["Checking", "Savings", "Card", "Closed"]


def test_imported_account_is_listed_apart_from_connections(owner):
    transaction = owner.add_transaction()

    [account] = owner.get_json("/accounts")["imported_accounts"]

    assert account["id"] == str(transaction.account_id)
    assert (account["data_end_date"], account["transaction_count"]) == ("2026-06-15", 1)


def test_another_users_accounts_are_not_listed(owner, other_owner, connect_bank):
    connect_bank()
    owner.add_account()

    assert other_owner.get_json("/accounts") == {"connections": [], "imported_accounts": []}


def test_deleting_an_imported_account_deletes_its_transactions(owner):
    transaction = owner.add_transaction()

    owner.delete(f"/accounts/{transaction.account_id}").raise_for_status()

    assert owner.get_json("/accounts")["imported_accounts"] == []
    assert owner.list_transactions() == []


def test_synced_account_cannot_be_deleted(owner, connect_bank):
    [account] = connect_bank().get_summary()["accounts"]

    response = owner.delete(f"/accounts/{account['id']}")

    assert (response.status_code, response.json()["code"]) == (409, "account_not_imported")


def test_deleting_another_users_account_is_not_found(owner, other_owner):
    account = owner.add_account()

    assert other_owner.delete(f"/accounts/{account.id}").status_code == 404
    assert len(owner.get_json("/accounts")["imported_accounts"]) == 1
