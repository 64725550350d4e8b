import pytest

from dev.fake_bank.schemas import Faults
from tests.fixtures.sync import build_card, build_checking, build_transaction

ROW_COUNT = 40


@pytest.fixture
def bank(connect_bank):
    rows = [build_transaction(f"t{index}", f"-{index // 2 + 1}") for index in range(ROW_COUNT)]
    return connect_bank(build_checking(*rows))


@pytest.fixture
def other_login(create_bank):
    return create_bank(build_checking(build_transaction("other"), reference="other", mask="5678"))


def list_connections(owner):
    return owner.get_json("/accounts")["connections"]


def list_balances(owner):
    return [
        account["current_balance"]
        for connection in list_connections(owner)
        for account in connection["accounts"]
    ]


def get_row_ids(bank):
    return {row.id for row in bank.load_rows().values()}


def test_connecting_the_same_login_again_reuses_its_connection(owner, bank):
    row_ids = get_row_ids(bank)

    bank.connect()

    assert [item["id"] for item in list_connections(owner)] == [bank.connection_id]
    assert get_row_ids(bank) == row_ids


def test_connecting_again_with_reissued_references_duplicates_nothing(owner, bank):
    row_ids = get_row_ids(bank)
    bank.login.reissue_references()

    bank.connect()

    assert list_balances(owner) == ["10000.00"]
    assert get_row_ids(bank) == row_ids


def test_repeated_link_adds_no_cash_before_its_first_sync(owner, bank):
    bank.create_connection()

    assert list_balances(owner) == ["10000.00"]


def test_repeated_link_revokes_the_previous_consent_and_uses_the_new_one(bank):
    bank.connect()

    bank.sync()

    assert bank.login.get_status().active_consent_count == 1
    assert bank.get_status() == "active"


def test_two_links_completed_before_either_syncs_become_one_connection(owner, create_bank, worker):
    bank = create_bank()
    bank.create_connection()
    bank.create_connection()

    worker.run_jobs()

    assert list_balances(owner) == ["10000.00"]
    assert len(list_connections(owner)) == 1


def test_another_login_at_the_same_institution_gets_its_own_connection(owner, bank, other_login):
    other_login.connect()

    assert [item["transaction_count"] for item in list_connections(owner)] == [ROW_COUNT, 1]


def test_same_account_details_at_another_institution_are_another_account(owner, bank, connect_bank):
    connect_bank(institution_id="second-bank")

    assert list_balances(owner) == ["10000.00", "10000.00"]


def test_another_users_link_to_the_same_account_is_separate(bank, other_owner, connect_bank):
    other_bank = connect_bank(owner=other_owner)

    assert (bank.get_status(), other_bank.get_status()) == ("active", "active")


def test_reconnect_repairs_the_same_connection(owner, bank):
    bank.expire_consent()

    connection = bank.create_connection(bank.connection_id)

    assert connection == {"id": bank.connection_id, "status": "syncing"}
    assert len(list_connections(owner)) == 1


@pytest.mark.parametrize("include_accounts", [True, False])
def test_reconnect_with_reissued_references_keeps_categories_and_adds_new_rows(
    owner, bank, include_accounts
):
    category_id = owner.get_category_id("rent")
    bank.edit_row("t0", category_id=category_id)
    row_id = bank.load_rows()["t0"].id
    bank.expire_consent()
    bank.login.put_transactions("checking", [build_transaction(f"new{i}", "-1") for i in range(3)])
    bank.login.reissue_references(include_accounts=include_accounts)

    bank.reconnect()

    assert bank.get_status() == "active"
    assert [item["transaction_count"] for item in bank.get_summary()["accounts"]] == [43]
    assert owner.get_transaction(row_id)["category_id"] == category_id


def test_reissued_references_are_still_matched_after_a_partial_reply(bank, worker, clock):
    row_ids = get_row_ids(bank)
    bank.expire_consent()
    bank.login.reissue_references()
    bank.login.set_faults(Faults(partial=True))
    bank.reconnect()
    bank.login.set_faults(Faults())

    clock.advance(minutes=1)
    worker.run_scheduler()

    assert bank.get_status() == "active"
    assert get_row_ids(bank) == row_ids


def test_new_link_repairs_a_connection_that_needs_reauthentication(owner, bank):
    bank.expire_consent()

    bank.connect()

    assert [(item["id"], item["status"]) for item in list_connections(owner)] == [
        (bank.connection_id, "active")
    ]


def test_reconnect_with_a_different_login_creates_another_connection(owner, bank, other_login):
    bank.expire_consent()

    other_login.connect(bank.connection_id)

    assert [(item["status"], item["transaction_count"]) for item in list_connections(owner)] == [
        ("needs_reauth", ROW_COUNT),
        ("active", 1),
    ]


def test_reconnect_with_another_connected_login_merges_into_that_one(owner, bank, other_login):
    other_login.connect()
    bank.expire_consent()

    other_login.connect(bank.connection_id)

    assert [item["status"] for item in list_connections(owner)] == ["needs_reauth", "active"]


def test_reconnect_succeeds_after_one_with_a_different_login(owner, bank, other_login):
    bank.expire_consent()
    other_login.connect(bank.connection_id)

    bank.reconnect()

    assert [item["status"] for item in list_connections(owner)] == ["active", "active"]


def test_removal_after_a_reconnect_with_a_different_login_keeps_that_consent(
    bank, other_login, worker
):
    bank.expire_consent()
    other_login.connect(bank.connection_id)

    bank.remove()
    worker.run_jobs()

    assert other_login.login.get_status().active_consent_count == 1


def test_reconnect_that_reads_no_account_is_retried_on_the_same_connection(owner, bank):
    bank.expire_consent()
    bank.login.update_account("checking", error_code=706)

    bank.reconnect()

    assert [item["status"] for item in list_connections(owner)] == ["syncing"]


def test_reconnect_identifies_the_login_by_a_closed_account(owner, bank):
    bank.expire_consent()
    bank.login.update_account("checking", error_code=705)

    bank.reconnect()

    assert [item["status"] for item in list_connections(owner)] == ["active"]


@pytest.fixture
def logins_sharing_a_card(connect_bank):
    card = build_card(build_transaction("t1", posted_date="2025-01-10"))
    first = connect_bank(build_checking(), card)
    second = connect_bank(build_checking(reference="other", mask="5678"))
    second.login.add_account(card)
    second.sync()
    return first, second


def test_account_that_two_logins_share_is_stored_once(logins_sharing_a_card):
    account_counts = [len(bank.get_summary()["accounts"]) for bank in logins_sharing_a_card]

    assert account_counts == [2, 1]


def test_shared_account_returns_with_its_history_when_the_first_login_is_removed(
    logins_sharing_a_card,
):
    first, second = logins_sharing_a_card
    first.remove()

    second.sync()

    assert second.load_rows().keys() == {"t1"}
