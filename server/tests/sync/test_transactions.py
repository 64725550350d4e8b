from datetime import date
from decimal import Decimal

from dev.fake_bank.schemas import Faults
from tests.fixtures.sync import build_checking, build_transaction


def build_forty_rows():
    return [build_transaction(f"t{index}", f"-{index + 1}") for index in range(40)]


def test_first_sync_stores_the_rows_and_the_balance(connect_bank):
    summary = connect_bank(build_checking(*build_forty_rows())).get_summary()

    assert (summary["status"], summary["transaction_count"]) == ("active", 40)
    assert summary["accounts"][0]["current_balance"] == "10000.00"


def test_syncing_the_same_data_again_changes_no_row(connect_bank):
    bank = connect_bank(build_checking(*build_forty_rows()))
    rows = bank.load_rows()

    bank.sync()

    assert bank.load_rows() == rows


def test_new_rows_are_added_to_the_stored_ones(connect_bank):
    bank = connect_bank(build_checking(build_transaction("old", posted_date="2025-01-10")))
    bank.login.put_transactions("checking", [build_transaction("new")])

    bank.sync()

    assert bank.load_rows().keys() == {"old", "new"}


def test_amended_row_is_updated_in_place(connect_bank):
    bank = connect_bank(build_checking(build_transaction("t1")))
    row_id = bank.load_rows()["t1"].id
    bank.login.put_transactions("checking", [build_transaction("t1", "-12", "2026-06-11", "NEW")])

    bank.sync()

    row = bank.load_rows()["t1"]
    assert row.id == row_id
    assert (row.amount, row.posted_date, row.description) == (-12, date(2026, 6, 11), "NEW")


def test_posted_row_that_the_bank_stops_listing_stays(connect_bank):
    bank = connect_bank(build_checking(build_transaction("t1")))
    bank.login.drop_transactions("checking", ["t1"])

    bank.sync()

    assert bank.load_rows().keys() == {"t1"}


def test_pending_row_posts_under_the_same_reference(connect_bank):
    bank = connect_bank(build_checking(build_transaction("t1", pending=True)))
    bank.login.put_transactions("checking", [build_transaction("t1")])

    bank.sync()

    assert [row.pending for row in bank.load_rows().values()] == [False]


def test_linked_charge_with_a_tip_replaces_its_pending_version(connect_bank):
    bank = connect_bank(build_checking(build_transaction("p1", "-40", "2026-06-03", pending=True)))
    posted = build_transaction("t1", "-48", "2026-06-05", linked_reference="p1")
    bank.login.post_transaction("checking", "p1", posted)

    bank.sync()

    assert [(row.amount, row.pending) for row in bank.load_rows().values()] == [(-48, False)]


def test_unlinked_charge_replaces_its_pending_version_in_the_next_month(connect_bank):
    pending = build_transaction("p2", "-120", "2026-05-31", "ACME SUPPLY", pending=True)
    bank = connect_bank(build_checking(pending))
    row_id = bank.load_rows()["p2"].id
    posted = build_transaction("t2", "-120", "2026-06-02", "ACME SUPPLY")
    bank.login.post_transaction("checking", "p2", posted)

    bank.sync()

    [row] = bank.load_rows().values()
    assert (row.id, row.posted_date) == (row_id, date(2026, 6, 2))


def test_pending_row_older_than_the_overlap_is_replaced(connect_bank):
    pending = build_transaction("p1", posted_date="2026-04-01", pending=True)
    bank = connect_bank(build_checking(pending))
    row_id = bank.load_rows()["p1"].id
    bank.login.post_transaction("checking", "p1", build_transaction("t1", posted_date="2026-04-03"))

    bank.sync()

    assert bank.load_rows()["t1"].id == row_id


def test_dropped_hold_is_deleted(connect_bank):
    bank = connect_bank(build_checking(build_transaction("p1", "-200", pending=True)))
    bank.login.drop_transactions("checking", ["p1"])

    bank.sync()

    assert bank.load_rows() == {}


def test_posting_keeps_the_owners_category_note_and_review_state(owner, connect_bank):
    bank = connect_bank(build_checking(build_transaction("p1", "-75", pending=True)))
    category_id = owner.get_category_id("advertising")
    bank.edit_row("p1", category_id=category_id, note="flyers", review_state="reviewed")
    bank.login.post_transaction("checking", "p1", build_transaction("t1", "-75"))

    bank.sync()

    [row] = bank.load_rows().values()
    assert (str(row.category_id), row.note, row.review_state) == (category_id, "flyers", "reviewed")


def test_edit_for_a_pending_row_applies_after_it_posts(owner, connect_bank):
    bank = connect_bank(build_checking(build_transaction("p1", pending=True)))
    row_id = bank.load_rows()["p1"].id
    bank.login.post_transaction("checking", "p1", build_transaction("t1"))
    bank.sync()

    owner.edit_transaction(row_id, note="flyers").raise_for_status()

    assert bank.load_rows()["t1"].note == "flyers"


def test_offline_edit_made_before_a_sync_applies_after_it(restaurant_owner, connect_bank, clock):
    bank = connect_bank(build_checking(build_transaction("t1")), owner=restaurant_owner)
    bank.edit_row("t1", note="old note")
    edited_at = clock().isoformat()
    clock.advance(minutes=30)
    bank.login.put_transactions("checking", [build_transaction("t1", text="NEW TEXT")])
    bank.sync()
    labor_id = restaurant_owner.get_category_id("labor")

    bank.edit_row("t1", category_id=labor_id, note=None, updated_at=edited_at)

    row = bank.load_rows()["t1"]
    assert (str(row.category_id), row.note, row.description) == (labor_id, None, "NEW TEXT")


def test_date_is_stored_as_the_bank_wrote_it(create_owner, connect_bank):
    transaction = build_transaction(
        "t1", "-900", "2026-06-01", timestamp="2026-06-01T00:30:00+01:00"
    )

    bank = connect_bank(
        build_checking(transaction), owner=create_owner(time_zone="America/Los_Angeles")
    )

    assert bank.load_rows()["t1"].posted_date == date(2026, 6, 1)


def test_sync_reads_up_to_the_owners_local_date(create_owner, connect_bank, clock):
    clock.advance(hours=6)

    bank = connect_bank(
        build_checking(build_transaction("t1", posted_date="2026-06-16")),
        owner=create_owner(time_zone="Asia/Taipei"),
    )

    assert bank.load_rows().keys() == {"t1"}


def test_first_sync_shortens_a_range_that_the_bank_refuses(create_bank):
    bank = create_bank(
        build_checking(build_transaction("old", posted_date="2024-01-10"), build_transaction("new"))
    )
    bank.login.set_faults(Faults(max_history_days=400))

    bank.connect()

    assert bank.get_status() == "active"
    assert bank.load_rows().keys() == {"new"}


def test_empty_pages_do_not_end_the_read(create_bank):
    bank = create_bank(build_checking(*build_forty_rows()))
    bank.login.set_faults(Faults(empty_pages=True, page_size=15))

    bank.connect()

    assert sum(row.amount for row in bank.load_rows().values()) == Decimal(-820)


def test_edits_survive_a_posting_that_is_dated_after_the_owners_local_date(
    create_owner, connect_bank, clock
):
    bank = connect_bank(
        build_checking(build_transaction("p1", posted_date="2026-06-14", pending=True)),
        owner=create_owner(time_zone="America/Los_Angeles"),
    )
    bank.edit_row("p1", note="flyers")
    clock.advance(hours=14)
    bank.login.put_transactions("checking", [build_transaction("p1", posted_date="2026-06-16")])

    bank.sync()

    assert [row.note for row in bank.load_rows().values()] == ["flyers"]
