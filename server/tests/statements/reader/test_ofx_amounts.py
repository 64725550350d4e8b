import pytest

from cashvane.statements.reader.questions import Answers
from tests.statements.reading import (
    answer_question,
    create_ofx,
    get_question,
    parse_decimals,
    read_amounts,
    read_statement,
)


def create_file(amounts, currency="USD", balance=""):
    transactions = [f"<DTPOSTED>20260302<TRNAMT>{amount}" for amount in amounts.split()]
    trailer = f"<LEDGERBAL><BALAMT>{balance}<DTASOF>20260331</LEDGERBAL>" if balance else ""
    return create_ofx(transactions, trailer=trailer).replace("USD", currency)


@pytest.mark.parametrize("amount", ["-12,500", "-12.500"])
def test_lone_separator_is_a_decimal_mark_as_specified(amount):
    assert read_amounts(create_file(amount)) == parse_decimals("-12.50")


@pytest.mark.parametrize(
    ("amounts", "expected"),
    [
        ("-12,500 -3,20", "-12.50 -3.20"),
        ("-12,500 -3.20", "-12500 -3.20"),
        ("-12.500 -3,20", "-12500 -3.20"),
        ("-12,500 -1,250,000", "-12500 -1250000"),
    ],
)
def test_other_amounts_show_the_decimal_mark(amounts, expected):
    assert read_amounts(create_file(amounts)) == parse_decimals(expected)


def test_balance_shows_the_decimal_mark():
    assert read_amounts(create_file("-12,500", balance="40,100.25")) == [-12500]


def test_balance_is_read_with_the_decimal_mark_of_the_rows():
    assert read_statement(create_file("-3,20", balance="12,500")).balance.amount == 12.5


@pytest.mark.parametrize(
    ("amount", "currency", "expected"), [("-12,500", "JPY", "-12500"), ("-12,504", "KWD", "-12.50")]
)
def test_currency_digits_show_the_decimal_mark(amount, currency, expected):
    assert read_amounts(create_file(amount, currency)) == parse_decimals(expected)


@pytest.mark.parametrize(
    ("amounts", "currency"), [("-12,345", "USD"), ("-12,500 -300", "TWD"), ("-12,000", "JPY")]
)
def test_amounts_that_contradict_the_specification_raise_a_question(amounts, currency):
    assert get_question(create_file(amounts, currency)).kind == "decimal_mark"


def test_answer_sets_the_decimal_mark():
    content = create_file("-12,345")

    assert read_amounts(content, answers=answer_question(content, ".")) == [-12345]


def test_decimal_mark_of_an_earlier_file_outranks_the_specification():
    earlier_answers = Answers()
    read_amounts(create_file("-1,200.50"), answers=earlier_answers)

    amounts = read_amounts(create_file("-12,500"), answers=Answers(earlier_answers.learned))

    assert amounts == [-12500]
