import pytest

from cashvane.classification.rule_based import RuleBasedClassifier
from cashvane.transfers import service
from tests.fixtures.sync import build_card, build_checking, build_transaction

OUTFLOW = build_transaction("out", "-500", "2026-06-03", "CARD PAYMENT")
INFLOW = build_transaction("in", "500", "2026-06-04", "PAYMENT RECEIVED")


def get_flagged(bank):
    return {reference for reference, row in bank.load_rows().items() if row.is_transfer}


@pytest.fixture
def paired_bank(connect_bank):
    return connect_bank(build_checking(OUTFLOW), build_card(INFLOW))


@pytest.fixture
def unpaired_bank(connect_bank):
    """The outflow has arrived and the inflow has not."""
    return connect_bank(build_checking(OUTFLOW), build_card())


def add_inflow(bank, **changes):
    bank.login.put_transactions("card", [INFLOW.model_copy(update=changes)])
    bank.sync()


def test_both_sides_are_flagged_and_reference_each_other(paired_bank):
    rows = paired_bank.load_rows()

    assert get_flagged(paired_bank) == {"out", "in"}
    assert rows["out"].transfer_pair_id == rows["in"].id
    assert rows["in"].transfer_pair_id == rows["out"].id


def test_pair_spans_syncs(unpaired_bank):
    add_inflow(unpaired_bank)

    assert get_flagged(unpaired_bank) == {"out", "in"}


def test_pair_is_found_without_the_amount_filter(unpaired_bank, monkeypatch):
    monkeypatch.setattr(service, "MAX_FILTERED_AMOUNT_COUNT", 0)

    add_inflow(unpaired_bank)

    assert get_flagged(unpaired_bank) == {"out", "in"}


def test_pair_spans_connections(unpaired_bank, connect_bank):
    connect_bank(build_card(INFLOW), institution_id="second-bank")

    assert get_flagged(unpaired_bank) == {"out", "in"}


def test_pair_does_not_span_users(unpaired_bank, connect_bank, other_owner):
    connect_bank(build_card(INFLOW), owner=other_owner)

    assert get_flagged(unpaired_bank) == set()


def test_pending_row_pairs_only_once_it_posts(unpaired_bank):
    add_inflow(unpaired_bank, pending=True)
    flagged_while_pending = get_flagged(unpaired_bank)
    add_inflow(unpaired_bank)

    assert flagged_while_pending == set()
    assert get_flagged(unpaired_bank) == {"out", "in"}


def test_recognized_merchant_is_not_paired(connect_bank):
    bank = connect_bank(
        build_checking(build_transaction("sale", "500", "2026-06-04", "CATERING DEPOSIT")),
        build_card(build_transaction("purchase", "-500", "2026-06-03", "SYSCO")),
    )

    assert get_flagged(bank) == set()


def test_equal_amounts_in_different_currencies_are_not_paired(connect_bank):
    bank = connect_bank(build_checking(OUTFLOW, currency="EUR"), build_card(INFLOW))

    assert get_flagged(bank) == set()


def test_categorized_and_reviewed_side_still_pairs(owner, unpaired_bank):
    category_id = owner.get_category_id("other")
    unpaired_bank.edit_row("out", category_id=category_id, review_state="reviewed")

    add_inflow(unpaired_bank)

    assert get_flagged(unpaired_bank) == {"out", "in"}


def test_closer_row_from_a_later_sync_takes_over_the_pair(paired_bank):
    add_inflow(paired_bank, reference="closer", posted_date=OUTFLOW.posted_date)

    assert get_flagged(paired_bank) == {"out", "closer"}


@pytest.mark.parametrize(
    "amended",
    [
        pytest.param(build_transaction("in", "450", "2026-06-04"), id="amount"),
        pytest.param(build_transaction("in", "500", "2026-06-07"), id="date"),
        pytest.param(build_transaction("in", "500", "2026-06-04", "STRIPE"), id="merchant"),
    ],
)
def test_amendment_that_breaks_a_pair_releases_both_sides(paired_bank, amended):
    paired_bank.login.put_transactions("card", [amended])

    paired_bank.sync()

    assert get_flagged(paired_bank) == set()


def test_pair_that_the_owner_cleared_does_not_return(paired_bank):
    paired_bank.edit_row("out", is_transfer=False)

    paired_bank.sync()
    add_inflow(paired_bank, description="AMENDED")

    assert get_flagged(paired_bank) == set()


def test_flag_that_the_owner_set_survives_an_amendment(paired_bank):
    paired_bank.edit_row("out", is_transfer=True)

    add_inflow(paired_bank, amount=INFLOW.amount - 1)

    assert get_flagged(paired_bank) == {"out"}


def test_other_side_of_a_row_that_the_owner_flagged_is_flagged_on_arrival(unpaired_bank):
    unpaired_bank.edit_row("out", is_transfer=True)

    add_inflow(unpaired_bank)

    assert get_flagged(unpaired_bank) == {"out", "in"}


def test_removing_a_connection_releases_the_rows_paired_with_it(unpaired_bank, connect_bank):
    card_bank = connect_bank(build_card(INFLOW), institution_id="second-bank")

    card_bank.remove()

    assert get_flagged(unpaired_bank) == set()


def test_deleting_an_imported_account_releases_the_rows_paired_with_it(owner, connect_bank):
    imported_row = owner.add_transaction("PAYMENT", "500", "2026-06-04")
    bank = connect_bank(build_checking(OUTFLOW))
    assert "out" in get_flagged(bank)

    owner.delete(f"/accounts/{imported_row.account_id}").raise_for_status()

    assert get_flagged(bank) == set()


def test_flagging_a_cleared_side_again_restores_its_pair(paired_bank):
    paired_bank.edit_row("out", is_transfer=False)

    paired_bank.edit_row("out", is_transfer=True)

    assert get_flagged(paired_bank) == {"out", "in"}


def test_flagging_a_cleared_side_again_leaves_a_side_that_the_owner_also_cleared(paired_bank):
    paired_bank.edit_row("out", is_transfer=False)
    paired_bank.edit_row("in", is_transfer=False)

    paired_bank.edit_row("out", is_transfer=True)

    assert get_flagged(paired_bank) == {"out"}


def test_changing_business_type_releases_a_row_that_becomes_a_recognized_merchant(
    owner, runtime, connect_bank
):
    runtime.classifier = RuleBasedClassifier()
    bank = connect_bank(
        build_checking(build_transaction("out", "-500", "2026-06-03", "VALLEY PRODUCE")),
        build_card(INFLOW),
    )
    assert get_flagged(bank) == {"out", "in"}

    owner.patch("/profile", json={"business_type": "hospitality"}).raise_for_status()

    assert get_flagged(bank) == set()


@pytest.mark.parametrize(
    "text", ["HOME DEPOT CARD PAYMENT", "AMAZON BUSINESS CARD PAYMENT", "BA ELECTRONIC PAYMENT"]
)
def test_card_payment_that_resembles_a_merchant_is_paired(runtime, connect_bank, text):
    runtime.classifier = RuleBasedClassifier()
    outflow, inflow = (row.model_copy(update={"description": text}) for row in (OUTFLOW, INFLOW))

    bank = connect_bank(build_checking(outflow), build_card(inflow))

    assert get_flagged(bank) == {"out", "in"}


@pytest.mark.parametrize("business_type", ["general", "hospitality"])
def test_supplier_charge_and_catering_deposit_are_not_paired_by_the_production_classifier(
    create_owner, runtime, connect_bank, business_type
):
    runtime.classifier = RuleBasedClassifier()

    bank = connect_bank(
        build_checking(build_transaction("sale", "500", "2026-06-04", "CATERING DEPOSIT")),
        build_card(build_transaction("purchase", "-500", "2026-06-03", "SYSCO")),
        owner=create_owner(business_type=business_type),
    )

    assert get_flagged(bank) == set()
