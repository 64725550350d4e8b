"""A merged account holds every transaction once, whatever the bank sends next."""

from hypothesis import given, settings
from hypothesis import strategies as st

from dev.fake_bank.schemas import Faults
from tests.fixtures.sync import build_checking
from tests.merging.histories import (
    ALL_ROWS,
    BANK_ROWS,
    FILE_ROWS,
    OLD_ROWS,
    create_fares,
    create_feed,
    create_purchases,
    format_csv,
    get_connected_account,
    get_transaction,
    list_row_amounts,
    list_stored_amounts,
)
from tests.statements.uploading import import_file, import_new_account


def create_daily_rows(start_date, end_date):
    return create_purchases(start_date, end_date) + create_fares(start_date, end_date)


def test_reconnect_with_reissued_references_changes_no_row(owner, merged_bank):
    merged_bank.expire_consent()
    merged_bank.login.reissue_references()

    merged_bank.reconnect()

    assert list_stored_amounts(owner) == list_row_amounts(ALL_ROWS)


def test_reconnect_that_serves_older_rows_merges_them(owner, merged_bank):
    row_id = get_transaction(owner, OLD_ROWS[0])["id"]
    owner.edit_transaction(row_id, note="January").raise_for_status()
    merged_bank.login.put_transactions("checking", create_feed(OLD_ROWS))

    merged_bank.reconnect()

    assert list_stored_amounts(owner) == list_row_amounts(ALL_ROWS)
    assert get_transaction(owner, OLD_ROWS[0])["note"] == "January"


def test_rest_of_a_partial_first_sync_is_merged(owner, bank):
    import_new_account(owner, format_csv(ALL_ROWS))
    bank.login.set_faults(Faults(partial=True))
    bank.connect()
    bank.login.set_faults(Faults())

    bank.reconnect()

    assert list_stored_amounts(owner) == list_row_amounts(ALL_ROWS)


def test_statement_that_is_ahead_of_the_bank_is_merged_when_the_bank_catches_up(
    owner, connect_bank
):
    bank = connect_bank(build_checking(*create_feed(BANK_ROWS[:-10])))
    import_file(owner, format_csv(BANK_ROWS), get_connected_account(owner)["id"])
    bank.login.put_transactions("checking", create_feed(BANK_ROWS[-10:]))

    bank.sync()

    assert list_stored_amounts(owner) == list_row_amounts(BANK_ROWS)


def test_edit_survives_a_pending_row_that_posts_under_another_reference(owner, connect_bank):
    *posted_rows, last_row = BANK_ROWS
    import_new_account(owner, format_csv(BANK_ROWS))
    owner.edit_transaction(get_transaction(owner, last_row)["id"], note="Kept").raise_for_status()
    (pending,) = create_feed([last_row._replace(name="Hold")], pending=True)
    bank = connect_bank(build_checking(*create_feed(posted_rows), pending))

    bank.login.post_transaction("checking", pending.reference, *create_feed([last_row]))
    bank.sync()

    assert get_transaction(owner, last_row)["note"] == "Kept"


def test_new_bank_row_with_the_amount_of_a_merged_one_is_added(owner, connect_bank):
    fares = create_fares("2026-06-10", "2026-06-15")
    import_new_account(owner, format_csv(FILE_ROWS))
    bank = connect_bank(build_checking(*create_feed(BANK_ROWS + fares[:-1])))
    import_file(owner, format_csv(fares[:-1]), get_connected_account(owner)["id"])

    bank.login.put_transactions("checking", create_feed(fares[-1:]))
    bank.sync()

    assert list_stored_amounts(owner) == list_row_amounts(ALL_ROWS + fares)


def test_daily_fare_is_counted_once_from_two_overlapping_imported_accounts(owner, connect_bank):
    import_new_account(owner, format_csv(create_daily_rows("2026-01-01", "2026-04-10")))
    import_new_account(owner, format_csv(create_daily_rows("2026-02-01", "2026-05-10")))
    feed = create_feed(create_daily_rows("2026-03-10", "2026-06-10"), delay_days=2)

    connect_bank(build_checking(*feed))

    expected_rows = create_daily_rows("2026-01-01", "2026-06-10")
    assert list_stored_amounts(owner) == list_row_amounts(expected_rows)


@settings(max_examples=12)
@given(
    delay_days=st.integers(0, 3),
    bank_start_day=st.integers(1, 20),
    file_end_day=st.integers(1, 28),
    is_imported_first=st.booleans(),
)
def test_daily_fare_is_counted_once_whatever_the_overlap(
    create_owner, create_bank, delay_days, bank_start_day, file_end_day, is_imported_first
):
    owner = create_owner()
    feed = create_feed(create_daily_rows(f"2026-04-{bank_start_day:02}", "2026-06-10"), delay_days)
    bank = create_bank(build_checking(*feed), owner=owner)
    content = format_csv(create_daily_rows("2026-03-25", f"2026-05-{file_end_day:02}"))
    steps = [lambda: import_new_account(owner, content), bank.connect]

    for step in steps if is_imported_first else reversed(steps):
        step()
    bank.sync()

    assert list_stored_amounts(owner) == list_row_amounts(
        create_daily_rows("2026-03-25", "2026-06-10")
    )
