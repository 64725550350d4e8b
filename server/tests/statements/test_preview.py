import pytest

from cashvane.errors import ErrorCode
from cashvane.statements.reader.errors import MAX_FILE_BYTES, RefusalCause
from tests.statements.reading import FILES_DIRECTORY
from tests.statements.uploading import (
    create_csv,
    import_new_account,
    list_imported_accounts,
    preview_file,
    upload_file,
)

MARCH = create_csv("2026-03-02,Shop,-4.50", "2026-03-05,Client,100.00", ",Total,95.50")
TWO_CURRENCIES = create_csv(
    "2026-03-02,A,-1.00,HKD", "2026-03-03,B,-2.00,USD", header="Date,Payee,Amount,Currency"
)


def test_preview_summarizes_the_file(owner):
    summary = preview_file(owner, MARCH, account_type="checking")

    assert (summary["start_date"], summary["end_date"]) == ("2026-03-02", "2026-03-05")
    assert (summary["money_in"], summary["money_out"]) == ("100.00", "-4.50")
    assert [row["description"] for row in summary["new_rows"]] == ["Shop", "Client"]
    assert summary["skipped_lines"] == [
        {"line_number": 4, "reason": "summary", "text": "Total · 95.50"}
    ]


def test_preview_stores_nothing(owner):
    preview_file(owner, MARCH, account_type="checking")

    assert list_imported_accounts(owner) == []


def test_preview_without_an_account_gives_the_type_that_the_file_states(owner):
    step = preview_file(owner, (FILES_DIRECTORY / "xml_credit.qfx").read_bytes())

    assert step == {"step": "account", "file_account_type": "credit"}


def test_question_is_asked_only_after_the_account_is_chosen(owner):
    content = create_csv("02/03/2026,Shop,-4.50")

    assert preview_file(owner, content)["step"] == "account"
    assert preview_file(owner, content, account_type="checking")["kind"] == "date_order"


def test_preview_counts_duplicates(owner):
    account_id = import_new_account(owner, create_csv("2026-03-02,Shop,-4.50"))

    summary = preview_file(owner, MARCH, account_id=account_id)

    assert (summary["new_count"], summary["duplicate_count"]) == (1, 1)


def test_reversed_signs_swap_money_in_and_out(owner):
    summary = preview_file(owner, MARCH, account_type="checking", reverse_signs=True)

    assert (summary["money_in"], summary["money_out"]) == ("4.50", "-100.00")


def test_file_with_two_currencies_asks_which_to_import(owner):
    step = preview_file(owner, TWO_CURRENCIES, account_type="checking")

    assert [item["currency"] for item in step["statements"]] == ["HKD", "USD"]


def test_existing_account_takes_the_rows_in_its_currency(owner):
    summary = preview_file(owner, TWO_CURRENCIES, account_id=str(owner.add_account().id))

    assert (summary["money_out"], summary["statement_count"]) == ("-2.00", 2)


def test_preview_names_another_account_that_holds_the_same_rows(owner):
    import_new_account(owner, MARCH, account_name="Main")

    assert preview_file(owner, MARCH, account_type="savings")["overlapping_account_name"] == "Main"


def test_rows_of_another_user_are_not_an_overlap(owner, other_owner):
    import_new_account(other_owner, MARCH)

    assert preview_file(owner, MARCH, account_type="savings")["overlapping_account_name"] is None


@pytest.mark.parametrize(
    ("content", "warnings"),
    [
        (create_csv("2026-04-30,Shop,-1.00"), []),
        (create_csv("2026-05-01,Shop,-1.00"), ["missing_month"]),
        (create_csv("2026-01-31,Shop,-1.00"), ["missing_month"]),
        (create_csv("2026-04-01,Shop,-1.00", "2026-12-04,Shop,-1.00"), ["future_dates"]),
        (create_csv("2026-04-01,Shop,-1.00", "2026-04-31,Shop,-1.00"), ["unreadable_lines"]),
        ("Account in EUR\n" + create_csv("2026-04-01,Shop,-1.00"), ["other_currency"]),
    ],
)
def test_preview_warns_of_a_doubtful_statement(owner, content, warnings):
    account_id = import_new_account(owner, MARCH)

    assert preview_file(owner, content, account_id=account_id)["warnings"] == warnings


def test_preview_warns_of_another_account_number(owner):
    content = (FILES_DIRECTORY / "sgml_checking.ofx").read_bytes()

    summary = preview_file(owner, content, account_id=str(owner.add_account(mask="9999").id))

    assert summary["warnings"] == ["other_account_number"]


@pytest.mark.parametrize(
    ("content", "status_code", "code"),
    [
        pytest.param(b"%PDF-1.7", 422, "statement_is_pdf", id="pdf"),
        pytest.param(b"x" * (MAX_FILE_BYTES + 1), 413, "statement_too_large", id="over_limit"),
        pytest.param(b"x" * (MAX_FILE_BYTES * 2), 413, "request_too_large", id="far_over_limit"),
    ],
)
def test_refusal_names_its_cause(owner, content, status_code, code):
    response = upload_file(owner, "preview", content)

    assert (response.status_code, response.json()["code"]) == (status_code, code)


def test_every_refusal_cause_is_an_error_code():
    assert set(RefusalCause) <= set(ErrorCode)


@pytest.mark.parametrize("action", ["preview", "import"])
def test_upload_requires_a_session(client, action):
    assert client.post(f"/statements/{action}", files={"file": ("a", MARCH)}).status_code == 401


@pytest.mark.parametrize("action", ["preview", "import"])
def test_account_of_another_user_is_not_found(owner, other_owner, action):
    response = upload_file(owner, action, MARCH, account_id=str(other_owner.add_account().id))

    assert response.status_code == 404
