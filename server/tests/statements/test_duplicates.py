from datetime import date
from decimal import Decimal

import pytest

from cashvane.statements.duplicates import StoredRow, partition_rows
from cashvane.statements.reader.results import StatementRow

DATE = date(2026, 3, 2)
AMOUNT = Decimal("-5.00")


def list_new_descriptions(descriptions, stored_descriptions):
    rows = [StatementRow(1, DATE, AMOUNT, text) for text in descriptions]
    stored_rows = [StoredRow(DATE, AMOUNT, text) for text in stored_descriptions]
    return [row.description for row in partition_rows(rows, stored_rows).new_rows]


def test_stored_row_matches_only_one_of_two_identical_rows():
    assert list_new_descriptions(["Shop", "Shop"], ["Shop"]) == ["Shop"]


@pytest.mark.parametrize(
    "stored", ["HARBOR  COFFEE", "POS Harbor Coffee 0412", "Harbor Cof", "Harb or Coffee"]
)
def test_description_written_differently_by_another_export_is_a_duplicate(stored):
    assert list_new_descriptions(["Harbor Coffee"], [stored]) == []


@pytest.mark.parametrize(("new", "stored"), [("Parking", "Coffee"), ("Check 10", "Check 101")])
def test_other_purchase_of_the_same_amount_is_new(new, stored):
    assert list_new_descriptions([new], [stored]) == [new]


def test_equal_description_matches_before_a_similar_one():
    assert list_new_descriptions(["Uber Eats", "Uber"], ["Uber"]) == ["Uber Eats"]
