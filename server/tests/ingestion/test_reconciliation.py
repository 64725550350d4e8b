from datetime import date
from decimal import Decimal
from uuid import uuid4

import pytest

from cashvane.bank_link.interface import BankTransaction
from cashvane.ingestion.batches import StoredTransaction, TransactionBatch
from cashvane.ingestion.reconciliation import Reconciliation, reconcile_transactions


def build_row(reference, *, day=10, amount="-40", text="ACME", pending=False, **flags):
    posted_date = date(2026, 3, day)
    return StoredTransaction(
        uuid4(), reference, posted_date, Decimal(amount), text, pending, **flags
    )


def build_incoming(reference, *, day=10, amount="-40", text="ACME", pending=False, link=None):
    return BankTransaction(reference, date(2026, 3, day), Decimal(amount), text, pending, link)


def reconcile(rows, transactions, *, complete=True, reissued=False):
    batch = TransactionBatch(
        uuid4(), transactions, lists_all_pending=complete, allows_reissued_references=reissued
    )
    return reconcile_transactions(rows, batch)


def test_unchanged_transaction_needs_no_write():
    assert reconcile([build_row("t1")], [build_incoming("t1", amount="-40.00")]) == Reconciliation()


@pytest.mark.parametrize(
    "change", [{"day": 11}, {"amount": "-41"}, {"text": "OTHER"}, {"pending": True}], ids=str
)
def test_amended_transaction_updates_its_row(change):
    row, amended = build_row("t1"), build_incoming("t1", **change)

    assert reconcile([row], [amended]) == Reconciliation(updates=[(row, amended)])


def test_posted_rows_with_different_references_are_not_merged():
    identical = build_incoming("t2")

    assert reconcile([build_row("t1")], [identical]) == Reconciliation(inserts=[identical])


def test_link_to_a_posted_row_does_not_replace_it():
    reversal = build_incoming("t2", amount="40", link="t1")

    result = reconcile([build_row("t1")], [build_incoming("t1"), reversal])

    assert result == Reconciliation(inserts=[reversal])


def test_pending_row_listed_beside_its_linked_version_is_replaced():
    row, posted = build_row("p1", pending=True), build_incoming("t1", amount="-48", link="p1")

    result = reconcile([row], [build_incoming("p1", pending=True), posted])

    assert result == Reconciliation(updates=[(row, posted)])


def test_replaced_pending_transaction_is_not_inserted_again():
    incoming = [build_incoming("p1", pending=True), build_incoming("t1", link="p1")]

    assert reconcile([build_row("t1")], incoming) == Reconciliation()


def test_link_takes_precedence_over_merchant_and_amount():
    row = build_row("p1", pending=True)
    similar, linked = build_incoming("t1"), build_incoming("t2", amount="-48", link="p1")

    result = reconcile([row], [similar, linked])

    assert result == Reconciliation(inserts=[similar], updates=[(row, linked)])


def test_absent_pending_row_matches_by_merchant_and_amount_within_seven_days():
    row = build_row("p1", text="SQ *BLUE OAK 0412", pending=True)
    posted = build_incoming("t1", text="SQ *BLUE OAK 0419", day=17)

    assert reconcile([row], [posted]) == Reconciliation(updates=[(row, posted)])


@pytest.mark.parametrize("change", [{"day": 18}, {"amount": "-400"}, {"text": "OTHER"}], ids=str)
def test_absent_pending_row_does_not_match_another_purchase(change):
    row, other = build_row("p1", pending=True), build_incoming("t1", **change)

    assert reconcile([row], [other]) == Reconciliation(inserts=[other], deletes=[row])


def test_listed_pending_row_does_not_match_a_similar_posted_transaction():
    posted = build_incoming("t1")

    result = reconcile(
        [build_row("p1", pending=True)], [build_incoming("p1", pending=True), posted]
    )

    assert result == Reconciliation(inserts=[posted])


def test_posted_transaction_replaces_only_the_closest_pending_row():
    earlier, closer = build_row("p1", day=8, pending=True), build_row("p2", day=9, pending=True)
    posted = build_incoming("t1")

    result = reconcile([earlier, closer], [posted])

    assert result == Reconciliation(updates=[(closer, posted)], deletes=[earlier])


def test_pending_row_follows_a_new_pending_reference():
    row, renamed = build_row("p1", pending=True), build_incoming("p2", pending=True)

    assert reconcile([row], [renamed]) == Reconciliation(updates=[(row, renamed)])


def test_partial_batch_deletes_nothing():
    assert reconcile([build_row("p1", pending=True)], [], complete=False) == Reconciliation()


def test_edited_pending_row_replaces_a_posted_version_that_was_stored_beside_it():
    pending_row = build_row("p1", pending=True, is_edited=True)
    posted_row, posted = build_row("t1", day=12), build_incoming("t1", day=12)

    result = reconcile([pending_row, posted_row], [posted])

    assert result == Reconciliation(updates=[(pending_row, posted)], deletes=[posted_row])


def test_dropped_pending_row_does_not_replace_an_edited_posted_row():
    pending_row = build_row("p1", pending=True, is_edited=True)

    result = reconcile([pending_row, build_row("t1", is_edited=True)], [build_incoming("t1")])

    assert result == Reconciliation(deletes=[pending_row])


def test_dropped_pending_row_does_not_replace_an_earlier_purchase():
    pending_row = build_row("p1", pending=True, is_edited=True)

    result = reconcile([pending_row, build_row("t1", day=9)], [build_incoming("t1", day=9)])

    assert result == Reconciliation(deletes=[pending_row])


@pytest.mark.parametrize(
    ("pending_amount", "posted_amount"), [("-40", "-60"), ("-40", "-4"), ("-1", "-87.20")]
)
def test_absent_pending_row_matches_a_plausible_amount(pending_amount, posted_amount):
    row = build_row("p1", amount=pending_amount, pending=True)
    posted = build_incoming("t1", amount=posted_amount, day=17)

    assert reconcile([row], [posted]) == Reconciliation(updates=[(row, posted)])


@pytest.mark.parametrize(
    "change",
    [
        {"amount": "-60.01"},
        {"amount": "-3.99"},
        {"amount": "48"},
        {"day": 9},
        {"day": 18},
        {"text": "OTHER"},
        {"pending": True},
        {"link": "p2"},
    ],
    ids=str,
)
def test_absent_pending_row_does_not_match_an_implausible_adjustment(change):
    row = build_row("p1", pending=True)
    other = build_incoming("t1", **{"amount": "-48"} | change)

    assert reconcile([row], [other]) == Reconciliation(inserts=[other], deletes=[row])


def test_adjusted_amount_needs_a_merchant():
    row = build_row("p1", text="ATM WITHDRAWAL", pending=True)
    other = build_incoming("t1", text="ATM WITHDRAWAL", amount="-60")

    assert reconcile([row], [other]) == Reconciliation(inserts=[other], deletes=[row])


def test_adjusted_amount_does_not_match_one_of_two_pending_rows():
    rows = [build_row("p1", pending=True), build_row("p2", amount="-45", pending=True)]
    posted = build_incoming("t1", amount="-48")

    assert reconcile(rows, [posted]) == Reconciliation(inserts=[posted], deletes=rows)


def test_adjusted_amount_does_not_match_one_of_two_posted_transactions():
    row = build_row("p1", pending=True)
    incoming = [build_incoming("t1", amount="-46"), build_incoming("t2", amount="-48")]

    assert reconcile([row], incoming) == Reconciliation(inserts=incoming, deletes=[row])


def test_exact_match_leaves_an_adjusted_amount_unambiguous():
    tipped, exact = build_row("p1", pending=True), build_row("p2", amount="-45", pending=True)
    incoming = [build_incoming("t1", amount="-48"), build_incoming("t2", amount="-45")]

    result = reconcile([tipped, exact], incoming)

    assert result == Reconciliation(updates=[(exact, incoming[1]), (tipped, incoming[0])])


def test_partial_batch_matches_no_adjusted_amount():
    posted = build_incoming("t1", amount="-48")

    result = reconcile([build_row("p1", pending=True)], [posted], complete=False)

    assert result == Reconciliation(inserts=[posted])


def test_edited_pending_row_does_not_replace_one_of_two_stored_adjusted_rows():
    pending_row = build_row("p1", pending=True, is_edited=True)
    rows = [
        pending_row,
        build_row("t1", amount="-46"),
        build_row("t2", amount="-48", is_edited=True),
    ]
    incoming = [build_incoming("t1", amount="-46"), build_incoming("t2", amount="-48")]

    assert reconcile(rows, incoming) == Reconciliation(deletes=[pending_row])


@pytest.mark.parametrize("amount", ["-40", "-48"])
def test_absent_pending_row_takes_precedence_over_one_dropped_earlier(amount):
    row = build_row("p1", day=8, pending=True)
    posted = build_incoming("t1", amount=amount)

    result = reconcile([build_row("p2", pending=True, is_dropped=True), row], [posted])

    assert result == Reconciliation(updates=[(row, posted)])


def test_row_dropped_earlier_does_not_match_a_new_hold():
    hold = build_incoming("p2", pending=True)

    result = reconcile([build_row("p1", pending=True, is_dropped=True)], [hold])

    assert result == Reconciliation(inserts=[hold])


def test_reissued_references_match_identical_rows_one_to_one():
    rows = [build_row("old1"), build_row("old2")]
    incoming = [build_incoming("new1"), build_incoming("new2"), build_incoming("new3")]

    result = reconcile(rows, incoming, reissued=True)

    assert {row for row, _ in result.updates} == set(rows)
    assert result.inserts == [incoming[2]]


def test_row_that_kept_its_reference_does_not_match_a_reissued_one():
    identical = build_incoming("t2")

    result = reconcile([build_row("t1")], [identical, build_incoming("t1")], reissued=True)

    assert result == Reconciliation(inserts=[identical])
