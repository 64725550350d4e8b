from datetime import date
from decimal import Decimal

import pytest

from cashvane.bank_link.interface import TransientBankError
from cashvane.bank_link.mapping import convert_account, convert_transaction, get_account_type
from cashvane.bank_link.payloads import (
    TransactionPagePayload,
    parse_account_payload,
    parse_payload,
)
from tests.bank_link.support import ACCOUNT_FIELDS, TRANSACTION_FIELDS, create_institution


def parse_account(fields, **institution_overrides):
    payload = parse_account_payload(ACCOUNT_FIELDS | fields)
    institution = create_institution(**institution_overrides)
    return convert_account(payload, get_account_type(payload.account_type), institution)


def parse_card(balance, limit, available, **institution_overrides):
    fields = {"currentBalance": balance, "creditLine": limit, "availableCredit": available}
    return parse_account({"accountType": "CREDITCARD", **fields}, **institution_overrides)


def parse_transaction(**fields):
    page = parse_payload(TransactionPagePayload, {"transactions": [TRANSACTION_FIELDS | fields]})
    return convert_transaction(page.transactions[0])


@pytest.mark.parametrize(
    ("fdx_type", "expected"),
    [
        ("COMMERCIALDEPOSIT", "checking"),
        ("MONEYMARKET", "savings"),
        ("CHARGE", "credit"),
        ("Credit Card", "credit"),
        ("CD", None),
        ("COMMERCIALLINEOFCREDIT", None),
    ],
)
def test_account_type_is_mapped(fdx_type, expected):
    assert get_account_type(fdx_type) == expected


@pytest.mark.parametrize(
    ("display", "expected"),
    [
        ("0042", "0042"),
        ("...7054", "7054"),
        ("Card 360 - 1000", "1000"),
        ("x12", None),
        (None, None),
    ],
)
def test_mask_is_the_last_four_digits(display, expected):
    assert parse_account({"accountNumberDisplay": display}).mask == expected


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"nickname": "Payroll", "productName": "Checking"}, "Payroll"),
        ({"nickname": " \0", "productName": "Checking"}, "Checking"),
        ({"productName": "名" * 300}, "名" * 80),
        ({}, "Harbor Bank"),
    ],
)
def test_account_name_is_the_first_available_one(fields, expected):
    assert parse_account(fields).name == expected


def test_missing_currency_is_the_institution_default():
    assert parse_account({}, default_currency="CAD").currency == "CAD"


def test_commercial_account_uses_its_ledger_balance():
    account = parse_account({"currentBalance": None, "currentLedgerBalance": -25})

    assert account.current_balance == -25


def test_open_account_without_a_balance_is_malformed():
    with pytest.raises(TransientBankError, match="no balance"):
        parse_account({"currentBalance": None})


def test_closed_account_needs_no_balance():
    assert parse_account({"currentBalance": None, "status": "CLOSED"}).current_balance == 0


@pytest.mark.parametrize("card_debt_sign", ["positive", "negative"])
@pytest.mark.parametrize(
    ("balance", "limit", "available", "expected"),
    [
        (-1500, 5000, 3500, 1500),
        (1500, 5000, 3300, 1500),
        (50, 2000, 2050, -50),
        (-50, 2000, 2050, -50),
        (None, 8000, 6000, 2000),
    ],
)
def test_limit_and_available_credit_decide_the_sign_of_a_card(
    card_debt_sign, balance, limit, available, expected
):
    card = parse_card(balance, limit, available, card_debt_sign=card_debt_sign)

    assert card.current_balance == expected


@pytest.mark.parametrize(("card_debt_sign", "expected"), [("positive", -300), ("negative", 300)])
@pytest.mark.parametrize(("limit", "available"), [(None, None), (5000, None), (0, 700)])
def test_institution_decides_the_sign_otherwise(card_debt_sign, expected, limit, available):
    card = parse_card(-300, limit, available, card_debt_sign=card_debt_sign)

    assert card.current_balance == expected


def test_zero_limit_is_no_limit():
    assert parse_card(10, 0, None).credit_limit is None


def test_cycle_comes_from_the_latest_bill():
    bills = [
        {"statementDate": "2026-02-20T00:00:00Z", "dueDate": "2026-03-17"},
        {"statementDate": "2026-01-20", "dueDate": "2026-02-17"},
    ]

    card = parse_account({"accountType": "CHARGE", "bills": bills})

    assert card.last_statement_date == date(2026, 2, 20)
    assert card.payment_due_date == date(2026, 3, 17)


@pytest.mark.parametrize(
    ("amount", "direction", "expected"),
    [
        ("84.20", "DEBIT", "-84.20"),
        ("-84.20", "DEBIT", "-84.20"),
        ("-84.20", "CREDIT", "84.20"),
        ("84.20", "MEMO", "-84.20"),
        ("-84.20", None, "-84.20"),
        ("0", "DEBIT", "0.00"),
        ("1.005", "CREDIT", "1.01"),
        ("999999999999.99", "CREDIT", "999999999999.99"),
    ],
)
def test_amount_is_signed_and_in_cents(amount, direction, expected):
    transaction = parse_transaction(amount=Decimal(amount), debitCreditMemo=direction)

    assert str(transaction.amount) == expected


@pytest.mark.parametrize("timestamp", ["2026-07-01T00:30:00+01:00", "2026-07-01T23:30:00-08:00"])
def test_date_is_taken_as_written(timestamp):
    assert parse_transaction(postedTimestamp=timestamp).posted_date == date(2026, 7, 1)


@pytest.mark.parametrize("timestamp", [None, "", "0001-01-01T00:00:00"])
def test_transaction_without_a_posted_date_or_status_is_pending(timestamp):
    transaction = parse_transaction(
        status=None, postedTimestamp=timestamp, transactionTimestamp="2026-03-04T18:02:00Z"
    )

    assert (transaction.posted_date, transaction.pending) == (date(2026, 3, 4), True)


@pytest.mark.parametrize("status", ["PENDING", "MEMO", "AUTHORIZATION"])
def test_every_status_but_posted_is_pending(status):
    assert parse_transaction(status=status).pending


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"description": " CAFE\0\r\nNORTH\ud83d"}, "CAFE NORTH"),
        ({"description": "字" * 2000}, "字" * 500),
        ({"description": "", "transactionPayee": {"merchantName": "Sysco"}}, "Sysco"),
        ({"description": None, "payee": "Landlord"}, "Landlord"),
        ({"description": None, "memo": "March"}, "March"),
        ({"description": None}, ""),
    ],
    ids=["unstorable", "long", "merchant-name", "payee", "memo", "absent"],
)
def test_description_is_the_first_available_text_made_storable(fields, expected):
    assert parse_transaction(**fields).description == expected


@pytest.mark.parametrize(
    ("category", "sub_category", "expected"),
    [("5499", "MCC", "5499"), (5499, None, "5499"), ("5499", "SIC", None), ("Dining", None, None)],
)
def test_only_a_merchant_category_code_is_kept(category, sub_category, expected):
    transaction = parse_transaction(category=category, subCategory=sub_category)

    assert transaction.merchant_category_code == expected


@pytest.mark.parametrize(
    "fields",
    [
        {"amount": None},
        {"amount": True},
        {"amount": float("nan")},
        {"amount": Decimal("999999999999.995")},
        {"amount": Decimal("1e400")},
        {"transactionId": ""},
        {"transactionId": "t\0"},
        {"transactionId": "t\ud800"},
        {"transactionId": "t" * 257},
        {"postedTimestamp": None},
        {"postedTimestamp": "2026-02-30"},
        {"debitCreditMemo": "SIDEWAYS"},
    ],
)
def test_invalid_transaction_is_malformed(fields):
    with pytest.raises(TransientBankError, match="malformed"):
        parse_transaction(**fields)
