from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal
from uuid import uuid4

import pytest

from cashvane.accounts.models import AccountType
from tests.statements.reading import FILES_DIRECTORY, create_ofx
from tests.statements.uploading import (
    NEW_ACCOUNT,
    create_csv,
    import_file,
    import_new_account,
    list_amounts,
    list_imported_accounts,
    preview_file,
    upload_file,
)

MARCH = create_csv("2026-03-02,Shop,-4.50", "2026-03-02,Shop,-4.50", "2026-03-20,Client,100.00")
AMBIGUOUS_DATES = create_csv("02/03/2026,Shop,-4.50")


def test_ofx_file_supplies_the_account_details(owner):
    content = (FILES_DIRECTORY / "xml_credit.qfx").read_bytes()

    import_new_account(owner, content, currency=None, balance=None)

    (account,) = list_imported_accounts(owner)
    assert (account["type"], account["currency"], account["mask"]) == ("credit", "EUR", "5678")
    assert (account["current_balance"], account["data_end_date"]) == ("86.10", "2026-03-31")


def test_importing_a_file_twice_keeps_its_two_identical_purchases(owner):
    result = import_file(owner, MARCH, import_new_account(owner, MARCH))

    assert (result["imported_count"], result["duplicate_count"]) == (0, 3)
    assert list_amounts(owner) == ["-4.50", "-4.50", "100.00"]


def test_equal_amounts_and_a_repeated_transaction_id_stay_separate_rows(owner):
    def create_row(day, amount, transaction_id):
        return f"<DTPOSTED>2025{day}<TRNAMT>{amount}<FITID>{transaction_id}<NAME>Transit"

    first = create_ofx([create_row("0830", "-2.75", 1)])
    second = create_ofx(
        [
            create_row("0901", "-2.75", 1),
            create_row("0901", "-2.75", 2),
            create_row("0902", "-50.00", 3),
            create_row("0902", "-1.50", 3),
        ]
    )
    account_id = import_new_account(owner, first)
    (august_row,) = owner.list_transactions()

    import_file(owner, second, account_id)
    import_file(owner, second, account_id)

    rows = owner.list_transactions()
    assert (len(rows), sum(Decimal(row["amount"]) for row in rows)) == (5, Decimal("-59.75"))
    assert august_row in rows


def test_retry_for_a_new_account_creates_no_second_account(owner):
    new_account_id = str(uuid4())

    with ThreadPoolExecutor(2) as executor:
        requests = [
            executor.submit(import_new_account, owner, MARCH, new_account_id=new_account_id)
            for _ in range(2)
        ]

    assert [request.result() for request in requests] == [new_account_id] * 2
    assert [account["transaction_count"] for account in list_imported_accounts(owner)] == [3]


def test_new_account_id_cannot_name_an_account_of_another_user(owner, other_owner):
    account_id = str(other_owner.add_account().id)

    response = upload_file(owner, "import", MARCH, new_account_id=account_id, **NEW_ACCOUNT)

    assert response.status_code == 404


def test_imported_rows_are_categorized(restaurant_owner):
    import_new_account(restaurant_owner, create_csv("2026-03-02,Sysco food supply,-80.00"))

    (row,) = restaurant_owner.list_transactions()
    assert row["category_id"] == restaurant_owner.get_category_id("food_cost")


def test_imported_rows_pair_as_transfers(owner):
    import_new_account(owner, create_csv("2026-03-02,Transfer to savings,-500.00"))
    import_new_account(owner, create_csv("2026-03-03,Transfer from checking,500.00"))

    assert [row["is_transfer"] for row in owner.list_transactions()] == [True, True]


def import_with_day_first_answer(owner):
    question = preview_file(owner, AMBIGUOUS_DATES, account_type="checking")
    return import_new_account(owner, AMBIGUOUS_DATES, answers=[f"{question['key']}=day_first"])


def test_answer_is_remembered_for_the_account(owner):
    account_id = import_with_day_first_answer(owner)

    summary = preview_file(owner, create_csv("01/04/2026,Shop,-1.00"), account_id=account_id)

    assert (summary["start_date"], summary["uses_answers"]) == ("2026-04-01", True)


def test_answer_is_not_remembered_for_another_account(owner):
    import_with_day_first_answer(owner)

    step = preview_file(owner, AMBIGUOUS_DATES, account_id=str(owner.add_account().id))

    assert step["step"] == "question"


def test_remembered_answer_can_be_asked_again(owner):
    account_id = import_with_day_first_answer(owner)

    step = preview_file(
        owner, AMBIGUOUS_DATES, account_id=account_id, ignore_remembered_answers=True
    )

    assert step["step"] == "question"


def test_named_encoding_is_remembered_for_the_account(owner):
    content = create_csv("2026-03-02,Магазин,-5.00").encode("cp1251")
    account_id = import_new_account(owner, content, encoding="cp1251")

    summary = preview_file(owner, content, account_id=account_id)

    assert summary["duplicate_rows"][0]["description"] == "Магазин"


@pytest.mark.parametrize(
    ("content", "fields"),
    [
        pytest.param(AMBIGUOUS_DATES, NEW_ACCOUNT | {"balance": "1"}, id="answer"),
        pytest.param(MARCH, NEW_ACCOUNT, id="balance"),
        pytest.param(MARCH, {"account_type": "checking", "balance": "1"}, id="name"),
        pytest.param(MARCH, {}, id="account"),
    ],
)
def test_import_with_something_missing_stores_nothing(owner, content, fields):
    response = upload_file(owner, "import", content, **fields)

    assert response.json()["code"] == "statement_incomplete"
    assert list_imported_accounts(owner) == []


def test_import_that_fails_while_storing_rows_stores_nothing(owner, monkeypatch):
    def raise_error(*arguments):
        raise RuntimeError("Transfer matching failed.")

    monkeypatch.setattr("cashvane.ingestion.service.match_transfers", raise_error)

    with pytest.raises(RuntimeError):
        import_new_account(owner, MARCH)

    assert (list_imported_accounts(owner), owner.list_transactions()) == ([], [])


@pytest.mark.parametrize(
    ("columns", "code"),
    [
        ({"currency": "TWD"}, "statement_currency_mismatch"),
        ({"type": AccountType.CREDIT}, "statement_type_mismatch"),
    ],
)
def test_statement_that_does_not_fit_the_account_is_refused(owner, columns, code):
    content = (FILES_DIRECTORY / "sgml_checking.ofx").read_bytes()

    response = upload_file(
        owner, "import", content, account_id=str(owner.add_account(**columns).id)
    )

    assert (response.status_code, response.json()["code"]) == (409, code)
