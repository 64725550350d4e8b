from uuid import uuid4

import pytest
from sqlmodel import update

from cashvane.transactions.models import Transaction
from cashvane.unit_of_work import open_session

EARLIER = "2026-06-15T09:00:00Z"
LATER = "2026-06-15T10:00:00Z"


@pytest.fixture
def transaction_id(owner):
    return owner.add_transaction().id


@pytest.fixture
def transfer_ids(owner, runtime):
    outflow = owner.add_transaction(amount="-300", is_transfer=True)
    inflow = owner.add_transaction(
        amount="300",
        account=owner.add_account(name="Reserve"),
        is_transfer=True,
        transfer_pair_id=outflow.id,
    )
    with open_session(runtime) as session:
        statement = update(Transaction).where(Transaction.id == outflow.id)
        session.exec(statement.values(transfer_pair_id=inflow.id))
    return outflow.id, inflow.id


def edit_transactions(owner, transaction_ids, **fields):
    body = {"client_id": str(uuid4()), "updated_at": LATER, **fields}
    body["transaction_ids"] = [str(transaction_id) for transaction_id in transaction_ids]
    return owner.post("/transactions/edits", json=body)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("note", "flyers"),
        ("review_state", "reviewed"),
        ("is_transfer", True),
        ("is_one_time", True),
    ],
)
def test_edit_changes_only_its_field(owner, transaction_id, field, value):
    previous = owner.get_transaction(transaction_id)
    current = owner.edit_transaction(transaction_id, **{field: value}).json()["transaction"]
    assert current == previous | {field: value, "updated_at": current["updated_at"]}


def test_null_clears_the_category(owner):
    row = owner.add_transaction(category_key="travel")
    owner.edit_transaction(row.id, category_id=None).raise_for_status()
    assert owner.get_transaction(row.id)["category_id"] is None


def test_empty_note_clears_it(owner):
    row = owner.add_transaction(note="old")
    owner.edit_transaction(row.id, note="").raise_for_status()
    assert owner.get_transaction(row.id)["note"] is None


def test_note_over_500_characters_is_refused(owner, transaction_id):
    assert owner.edit_transaction(transaction_id, note="字" * 501).status_code == 422


def test_later_edit_of_one_device_wins_over_an_earlier_edit_that_arrives_last(
    owner, transaction_id
):
    owner.edit_transaction(transaction_id, note="later", updated_at=LATER)
    owner.edit_transaction(transaction_id, note="earlier", updated_at=EARLIER)
    assert owner.get_transaction(transaction_id)["note"] == "later"


def test_two_devices_editing_different_fields_both_win(owner, transaction_id):
    travel_id = owner.get_category_id("travel")
    owner.edit_transaction(transaction_id, note="later", updated_at=LATER)
    owner.edit_transaction(transaction_id, category_id=travel_id, updated_at=EARLIER)
    row = owner.get_transaction(transaction_id)
    assert (row["note"], row["category_id"]) == ("later", travel_id)


@pytest.mark.parametrize("updated_at", ["2030-01-01T00:00:00Z", "9999-12-31T23:59:59-23:00"])
def test_future_timestamp_does_not_block_later_edits(owner, transaction_id, updated_at):
    owner.edit_transaction(transaction_id, note="future", updated_at=updated_at).raise_for_status()
    owner.edit_transaction(transaction_id, note="present")
    assert owner.get_transaction(transaction_id)["note"] == "present"


def test_replay_changes_nothing_even_with_a_future_timestamp(owner, transaction_id):
    edit = {"client_id": str(uuid4()), "updated_at": "2030-01-01T00:00:00Z", "note": "first"}
    owner.edit_transaction(transaction_id, **edit)
    owner.edit_transaction(transaction_id, note="second")
    owner.edit_transaction(transaction_id, **edit).raise_for_status()
    assert owner.get_transaction(transaction_id)["note"] == "second"


def test_edit_to_a_merged_category_goes_to_the_target(owner, transaction_id):
    meals_id, travel_id = owner.get_category_id("meals"), owner.get_category_id("travel")
    owner.post(f"/categories/{meals_id}/merge", json={"target_id": travel_id})
    owner.edit_transaction(transaction_id, category_id=meals_id)
    assert owner.get_transaction(transaction_id)["category_id"] == travel_id


def test_edit_to_a_deleted_category_is_refused(owner, transaction_id):
    response = owner.edit_transaction(transaction_id, category_id=str(uuid4()))
    assert (response.status_code, response.json()["code"]) == (404, "category_not_found")


def test_transfer_names_the_other_account(owner, transfer_ids):
    assert owner.get_transaction(transfer_ids[0])["transfer_account_name"] == "Reserve"


def test_clearing_one_side_of_a_transfer_clears_its_pair(owner, transfer_ids):
    owner.edit_transaction(transfer_ids[0], is_transfer=False).raise_for_status()
    assert [row["is_transfer"] for row in owner.list_transactions()] == [False, False]


def test_bulk_edit_reviews_every_row(owner):
    transaction_ids = [owner.add_transaction().id for _ in range(3)]
    edit_transactions(owner, transaction_ids, review_state="reviewed").raise_for_status()
    assert owner.get_json("/review")["unreviewed_count"] == 0


def test_bulk_edit_skips_a_row_that_was_deleted(owner, transaction_id):
    edit_transactions(owner, [uuid4(), transaction_id], review_state="reviewed")
    assert owner.get_transaction(transaction_id)["review_state"] == "reviewed"


def test_undo_restores_the_automatic_category(restaurant_owner):
    row = restaurant_owner.add_transaction("Sysco food supply")
    labor_id = restaurant_owner.get_category_id("labor")
    restaurant_owner.edit_transaction(row.id, category_id=labor_id, review_state="reviewed")
    restaurant_owner.edit_transaction(
        row.id, restore_automatic_category=True, review_state="unreviewed"
    )
    assert restaurant_owner.get_transaction(row.id)["category_id"] == str(row.category_id)
