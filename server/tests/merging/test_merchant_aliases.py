"""A bill that the statements and the bank word differently stays one recurring item."""

import pytest

from cashvane.merging.merchant_aliases import find_merchant_aliases
from tests.fixtures.sync import build_checking
from tests.merging.histories import create_feed, create_purchases, create_row, format_csv
from tests.statements.uploading import import_new_account

RENT_ROWS = [create_row(f"2026-{month:02}-01", "-9000", "Rent") for month in range(1, 7)]
STATEMENT = format_csv(create_purchases("2026-01-01", "2026-06-14") + RENT_ROWS)


@pytest.fixture
def bank(create_bank):
    """Serves two of the six payments, which are too few to detect."""
    rent_rows = [row._replace(name="Alder Properties") for row in RENT_ROWS[-2:]]
    feed = create_feed(create_purchases("2026-04-15", "2026-06-14") + rent_rows)
    return create_bank(build_checking(*feed))


def list_recurring_items(owner):
    items = owner.get_json("/recurring-items")["items"]
    return [(item["amount"], item["next_date"], item["is_dismissed"]) for item in items]


def dismiss_rent(owner):
    (item,) = owner.get_json("/recurring-items")["items"]
    owner.put(f"/recurring-items/{item['key']}/dismissal").raise_for_status()


def test_bill_stays_after_a_link(owner, bank):
    import_new_account(owner, STATEMENT)

    bank.connect()

    assert list_recurring_items(owner) == [("-9000.00", "2026-07-01", False)]


def test_bill_is_detected_after_a_statement_extends_the_banks_history(owner, bank):
    bank.connect()

    import_new_account(owner, STATEMENT)

    assert list_recurring_items(owner) == [("-9000.00", "2026-07-01", False)]


def test_bill_stays_when_the_bank_supplies_its_rows_in_a_later_sync(owner, bank):
    rent_rows = [row for row in bank.login.list_transactions("checking") if row.amount == -9000]
    bank.login.drop_transactions("checking", [row.reference for row in rent_rows])
    import_new_account(owner, STATEMENT)
    bank.connect()
    bank.login.put_transactions("checking", rent_rows)

    bank.sync()

    assert list_recurring_items(owner) == [("-9000.00", "2026-07-01", False)]


def test_dismissed_bill_stays_dismissed_after_a_link(owner, bank):
    import_new_account(owner, STATEMENT)
    dismiss_rent(owner)

    bank.connect()

    assert list_recurring_items(owner) == [("-9000.00", "2026-07-01", True)]


def test_bill_that_the_owner_restored_is_not_dismissed_by_the_next_import(owner, bank):
    import_new_account(owner, STATEMENT)
    dismiss_rent(owner)
    bank.connect()
    (item,) = owner.get_json("/recurring-items")["items"]
    owner.delete(f"/recurring-items/{item['key']}/dismissal").raise_for_status()

    import_new_account(owner, STATEMENT)

    assert list_recurring_items(owner) == [("-9000.00", "2026-07-01", False)]


def test_file_merchant_that_the_bank_splits_evenly_has_no_alias():
    assert find_merchant_aliases([("paypal", "zoom"), ("paypal", "dropbox")]) == {}
