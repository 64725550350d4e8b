import codecs
import csv
import io
import json
from datetime import date
from decimal import Decimal
from pathlib import Path

import pytest

from cashvane.categories.taxonomy import GENERAL_KEYS, RESTAURANT_KEYS
from cashvane.profiles.models import Language
from cashvane.rates.table import RateTable
from cashvane.statements import export
from tests.statements.reading import read_file
from tests.statements.uploading import import_new_account

LOCALES_DIRECTORY = Path(__file__).parents[3] / "src" / "i18n" / "locales"


def export_records(owner, **filters):
    content = owner.get("/transactions/export", params=filters).raise_for_status().content
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"), newline="")))


def test_export_has_every_column(owner):
    account = owner.add_account(name="Main", mask="1234")
    owner.add_transaction(
        'Shop, "Two"', "-12.50", account=account, category_key="rent", note="June", is_one_time=True
    )

    assert export_records(owner) == [
        {
            "Date": "2026-06-01",
            "Account": "Main (1234)",
            "Description": 'Shop, "Two"',
            "Category": "Rent",
            "Amount": "-12.50",
            "Currency": "USD",
            "Base amount (USD)": "-12.50",
            "Flags": "One-time / Needs review",
            "Note": "June",
        }
    ]


def test_chinese_statements_export_intact_as_utf_8_with_a_byte_order_mark(owner):
    import_new_account(owner, "交易日期,摘要,金額\n115/03/02,大台北瓦斯,-1850\n".encode("big5"))
    import_new_account(owner, "交易日期,摘要,金额\n2026-03-02,美团,-88.00\n".encode("gbk"))

    assert owner.get("/transactions/export").content.startswith(codecs.BOM_UTF8)
    assert {(record["Date"], record["Description"]) for record in export_records(owner)} == {
        ("2026-03-02", "大台北瓦斯"),
        ("2026-03-02", "美团"),
    }


def test_headers_and_system_categories_are_in_the_language_of_the_owner(create_owner):
    owner = create_owner(language="zh-Hant")
    owner.add_transaction(category_key="rent")

    assert export_records(owner)[0]["分類"] == "租金支出"


@pytest.mark.parametrize("language", Language)
def test_category_names_equal_those_of_the_app(language):
    catalog = json.loads((LOCALES_DIRECTORY / language / "common.json").read_text("utf-8"))
    keys = {*GENERAL_KEYS, *RESTAURANT_KEYS}

    assert export.LABELS[language].categories == {key: catalog["categories"][key] for key in keys}


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("=1+1", "'=1+1"),
        ("+1", "'+1"),
        ("-1", "'-1"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("＝1", "'＝1"),
        ("  =1", "'  =1"),
        ("\t=1", "'\t'=1"),
        ("a;=1", "a;'=1"),
        ("Wal-Mart = shop", "Wal-Mart = shop"),
    ],
)
def test_formula_start_is_escaped(text, expected):
    assert export.escape_formulas(text) == expected


def test_no_text_of_the_owner_or_the_bank_becomes_a_formula(owner):
    category = owner.post("/categories", json={"name": "=C", "kind": "expense"}).json()
    account = owner.add_account(name="=A")
    owner.add_transaction("=D", account=account, note="=N", category_id=category["id"])

    (record,) = export_records(owner)

    texts = [record[name] for name in ("Account", "Description", "Category", "Note")]
    assert texts == ["'=A", "'=D", "'=C", "'=N"]


@pytest.mark.parametrize(
    ("currency", "posted_date", "base_amount", "flags"),
    [
        ("JPY", "2026-06-01", "-8.00", ""),
        ("JPY", "2026-06-14", "-8.00", "Approx. rate"),
        ("KES", "2026-06-01", "", "No exchange rate"),
    ],
)
def test_base_amount_uses_the_rate_of_the_day(owner, currency, posted_date, base_amount, flags):
    owner.runtime.rates = RateTable({"JPY": {date(2026, 6, 1): Decimal(150)}})
    account = owner.add_account(currency=currency)
    owner.add_transaction("A", "-1200", posted_date, account=account, review_state="reviewed")

    (record,) = export_records(owner)

    assert (record["Base amount (USD)"], record["Flags"]) == (base_amount, flags)


def test_export_applies_the_filters_of_the_list(owner):
    owner.add_transaction("Coffee", posted_date="2026-05-02")
    owner.add_transaction("Coffee", posted_date="2026-06-02")
    owner.add_transaction("Parking", posted_date="2026-05-03")

    records = export_records(owner, month="2026-05", search="coffee")

    assert [record["Date"] for record in records] == ["2026-05-02"]


def test_export_crosses_pages_without_losing_or_repeating_a_row(owner, monkeypatch):
    monkeypatch.setattr(export, "PAGE_SIZE", 2)
    for name in "ABCDE":
        owner.add_transaction(name)

    assert sorted(record["Description"] for record in export_records(owner)) == list("ABCDE")


def test_export_has_no_rows_of_another_user(owner, other_owner):
    transaction = other_owner.add_transaction()

    assert export_records(owner) == []
    assert export_records(owner, account=str(transaction.account_id)) == []


def test_export_requires_a_session(client):
    assert client.get("/transactions/export").status_code == 401


@pytest.mark.parametrize("language", Language)
def test_reading_an_export_skips_only_its_pending_rows(create_owner, language):
    owner = create_owner(language=language)
    account = owner.add_account()
    owner.add_transaction("Posted", "-1.00", account=account, is_one_time=True)
    owner.add_transaction("Moved", "-2.00", account=account, is_transfer=True)
    owner.add_transaction("Held", "-3.00", account=account, pending=True)

    result = read_file(owner.get("/transactions/export").content)

    assert {row.description for row in result.statements[0].rows} == {"Posted", "Moved"}
    assert [line.reason for line in result.skipped_lines] == ["pending"]
