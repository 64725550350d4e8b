from datetime import date
from decimal import Decimal

import pytest

from cashvane.bank_link.interface import BankTransaction
from cashvane.ingestion import service, stored_rows
from cashvane.ingestion.batches import IngestionResult, TransactionBatch
from cashvane.profiles.models import Profile
from cashvane.transactions.models import Transaction
from cashvane.unit_of_work import open_session
from tests.fixtures.sync import load_table


def build_incoming(description, reference="t1", **changes):
    transaction = BankTransaction(reference, date(2026, 6, 10), Decimal(-10), description, False)
    return transaction._replace(**changes)


@pytest.fixture
def ingest(owner, runtime):
    def ingest(*transactions):
        batch = TransactionBatch(owner.default_account.id, transactions, lists_all_pending=True)
        with open_session(runtime) as session:
            profile = session.get_one(Profile, owner.id)
            return service.ingest_transactions(
                session, runtime.classifier, profile, [batch], runtime.clock()
            )

    return ingest


@pytest.fixture
def load_row(runtime):
    def load_row(reference="t1"):
        [row] = load_table(runtime, Transaction, Transaction.provider_txn_ref == reference)
        return row

    return load_row


@pytest.mark.parametrize("max_filtered_row_count", [0, 100], ids=["all rows", "filtered"])
def test_result_counts_only_the_rows_written(ingest, monkeypatch, max_filtered_row_count):
    monkeypatch.setattr(service, "MAX_FILTERED_ROW_COUNT", max_filtered_row_count)
    monkeypatch.setattr(stored_rows, "MAX_LOOKUP_REFERENCE_COUNT", max_filtered_row_count)
    unchanged = build_incoming("A", "unchanged")
    ingest(unchanged, build_incoming("B", "amended"), build_incoming("C", "hold", pending=True))

    result = ingest(unchanged, build_incoming("D", "amended"), build_incoming("E", "new"))

    assert result == IngestionResult(inserted_count=1, updated_count=1, deleted_count=1)


@pytest.mark.parametrize("max_reference_count", [0, 100], ids=["all rows", "lookup"])
def test_row_stored_outside_the_batchs_dates_is_updated(ingest, monkeypatch, max_reference_count):
    monkeypatch.setattr(stored_rows, "MAX_LOOKUP_REFERENCE_COUNT", max_reference_count)
    ingest(build_incoming("ACME", posted_date=date(2025, 1, 10)))

    result = ingest(build_incoming("ACME"))

    assert result == IngestionResult(inserted_count=0, updated_count=1, deleted_count=0)


@pytest.mark.parametrize("description", ["tab\tnewline\n\\N \\. '; --", "大台北瓦斯 🍜", ""])
def test_description_is_stored_verbatim(ingest, load_row, description):
    ingest(build_incoming(description))

    assert load_row().description == description


def test_confident_suggestion_sets_the_category_and_leaves_the_row_unreviewed(
    owner, ingest, load_row
):
    ingest(build_incoming("ADOBE"))

    row = load_row()
    assert str(row.category_id) == owner.get_category_id("software")
    assert row.review_state == "unreviewed"


def test_uncertain_suggestion_leaves_the_category_empty(owner, ingest, load_row):
    ingest(build_incoming("COSTCO"))

    row = load_row()
    assert row.category_id is None
    assert str(row.suggested_category_id) == owner.get_category_id("office_supplies")


def test_new_row_is_categorized_from_the_owners_history(owner, ingest, load_row):
    for _ in range(2):
        owner.add_transaction("BLUE OAK", category_key="meals", review_state="reviewed")

    ingest(build_incoming("SQ *BLUE OAK 0412"))

    assert str(load_row().category_id) == owner.get_category_id("meals")


def test_amended_description_is_categorized_again(owner, ingest, load_row):
    ingest(build_incoming("ADOBE"))

    ingest(build_incoming("GUSTO"))

    assert str(load_row().category_id) == owner.get_category_id("payroll")


def test_amended_description_is_searchable(owner, ingest):
    ingest(build_incoming("ADOBE"))

    ingest(build_incoming("GUSTO"))

    assert len(owner.list_transactions(search="gusto")) == 1


def test_amendment_keeps_a_category_that_the_owner_cleared(owner, ingest, load_row):
    ingest(build_incoming("ADOBE"))
    owner.edit_transaction(load_row().id, category_id=None).raise_for_status()

    ingest(build_incoming("GUSTO"))

    assert load_row().category_id is None


def test_amendment_keeps_the_category_of_a_reviewed_row(owner, ingest, load_row):
    ingest(build_incoming("ADOBE"))
    owner.edit_transaction(load_row().id, review_state="reviewed").raise_for_status()

    ingest(build_incoming("GUSTO"))

    assert str(load_row().category_id) == owner.get_category_id("software")


def test_edited_pending_row_takes_the_reference_of_its_stored_posted_version(
    owner, ingest, load_row
):
    posted = build_incoming("ACME")
    ingest(build_incoming("ACME", "p1", pending=True), posted)
    owner.edit_transaction(load_row("p1").id, note="kept").raise_for_status()

    ingest(posted)

    assert [row["note"] for row in owner.list_transactions()] == ["kept"]
    assert not load_row().pending
