"""Pending rows whose posted version is dated in the future, is late, or has another amount."""

import pytest

from cashvane.sync.scheduler import delete_expired_rows
from tests.fixtures.sync import build_checking, build_transaction

# The clock starts on 2026-06-15.
PENDING = build_transaction("p1", "-40", "2026-06-15", "BLUE OAK", pending=True)


@pytest.fixture
def bank(owner, connect_bank):
    bank = connect_bank(build_checking(PENDING))
    category_id = owner.get_category_id("meals")
    bank.edit_row("p1", category_id=category_id, note="client lunch", review_state="reviewed")
    return bank


def get_owner_fields(row):
    return row.id, row.category_id, row.note, row.review_state, row.note_edited_at


def drop_pending_row(bank):
    bank.login.drop_transactions("checking", ["p1"])
    bank.sync()


def add_posted_row(bank, reference="t1", amount="-40"):
    posted = build_transaction(reference, amount, "2026-06-15", "BLUE OAK")
    bank.login.put_transactions("checking", [posted])
    bank.sync()


@pytest.mark.parametrize(
    ("reference", "amount", "linked_reference"),
    [("p1", "-40", None), ("t1", "-400", "p1"), ("t1", "-40", None), ("t1", "-48", None)],
    ids=["same reference", "linked", "same amount", "with a tip"],
)
def test_edits_survive_a_posting_with_a_future_date(
    bank, clock, reference, amount, linked_reference
):
    expected_fields = get_owner_fields(bank.load_rows()["p1"])
    posted = build_transaction(
        reference, amount, "2026-06-18", "BLUE OAK", linked_reference=linked_reference
    )
    bank.login.post_transaction("checking", "p1", posted)
    bank.sync()
    clock.advance(days=3)

    bank.sync()

    [row] = bank.load_rows().values()
    assert get_owner_fields(row) == expected_fields
    assert (row.provider_txn_ref, row.amount, row.pending) == (reference, posted.amount, False)


@pytest.mark.parametrize("amount", ["-48", "-23.17"], ids=["tip", "fuel hold"])
def test_edits_survive_an_unlinked_posting_with_another_amount(bank, amount):
    expected_fields = get_owner_fields(bank.load_rows()["p1"])
    bank.login.drop_transactions("checking", ["p1"])

    add_posted_row(bank, amount=amount)

    assert [get_owner_fields(row) for row in bank.load_rows().values()] == [expected_fields]


def test_edits_survive_a_tipped_posting_that_was_listed_beside_the_pending_row(bank):
    expected_fields = get_owner_fields(bank.load_rows()["p1"])
    add_posted_row(bank, amount="-48")

    drop_pending_row(bank)

    assert [get_owner_fields(row) for row in bank.load_rows().values()] == [expected_fields]


def test_edited_row_is_deleted_when_the_bank_drops_it(bank):
    drop_pending_row(bank)

    assert bank.load_rows() == {}
    assert bank.get_summary()["transaction_count"] == 0


def test_edits_return_with_a_pending_row_that_is_listed_again(bank):
    expected_fields = get_owner_fields(bank.load_rows()["p1"])
    drop_pending_row(bank)
    bank.login.put_transactions("checking", [PENDING])

    bank.sync()

    row = bank.load_rows()["p1"]
    assert (get_owner_fields(row), row.pending) == (expected_fields, True)


def test_dropped_row_is_restored_only_once(bank):
    drop_pending_row(bank)
    add_posted_row(bank, "t1")

    add_posted_row(bank, "t2")

    notes = {reference: row.note for reference, row in bank.load_rows().items()}
    assert notes == {"t1": "client lunch", "t2": None}


def test_edits_do_not_move_to_a_purchase_that_replaced_its_own_pending_row(bank):
    bank.login.put_transactions("checking", [PENDING.model_copy(update={"reference": "p2"})])
    bank.sync()
    add_posted_row(bank, "p2")

    drop_pending_row(bank)

    assert [row.note for row in bank.load_rows().values()] == [None]


def test_restored_row_follows_a_category_merge(owner, bank):
    source_id, target_id = owner.get_category_id("meals"), owner.get_category_id("travel")
    drop_pending_row(bank)
    owner.post(f"/categories/{source_id}/merge", json={"target_id": target_id}).raise_for_status()

    add_posted_row(bank)

    assert str(bank.load_rows()["t1"].category_id) == target_id


def test_dropped_row_expires_after_30_days_of_syncs(bank, runtime, clock):
    drop_pending_row(bank)
    clock.advance(days=31)
    bank.sync()
    delete_expired_rows(runtime)
    bank.login.put_transactions("checking", [PENDING])

    bank.sync()

    assert bank.load_rows()["p1"].note is None


def test_dropped_row_does_not_expire_while_the_bank_is_not_read(bank, runtime, clock):
    drop_pending_row(bank)
    clock.advance(days=45)
    delete_expired_rows(runtime)

    add_posted_row(bank)

    assert bank.load_rows()["t1"].note == "client lunch"
