from decimal import Decimal

import pytest

from cashvane.statements.reader.amounts import parse_amount
from tests.statements.reading import answer_question, get_question, parse_decimals, read_amounts


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("-1,234.50", "-1234.50"),
        ("1.234,50-", "-1234.50"),
        ("1 234,50", "1234.50"),
        ("1\u202f234,50 €", "1234.50"),
        ("1'234.50", "1234.50"),
        ("1’234.50", "1234.50"),
        ("1,23,456.00", "123456"),
        ("(12.00)", "-12"),
        ("($12.00)", "-12"),
        ("$(12.00)", "-12"),
        ("-$.50", "-0.50"),
        ("−１２．５０", "-12.50"),
        ("+ £1,100.00", "1100"),
        ("NT$1,850", "1850"),
        ("CNY13.50", "13.50"),
        ("Rs.500", "500"),
        ("kr. 12,-", "12"),
        ("-3.90(CN)", "-3.90"),
        ("△1,200", "-1200"),
    ],
)
def test_amount_spellings_are_parsed(text, expected):
    assert parse_amount(text).value == Decimal(expected)


@pytest.mark.parametrize(
    "text",
    [
        "",
        "NaN",
        "inf",
        "1e5",
        "12:30",
        "2026-03-02",
        "02.03.2026",
        "1,2,3",
        "--5",
        "5 apples",
        "1" * 13,
    ],
)
def test_other_text_is_not_an_amount(text):
    assert parse_amount(text) is None


def create_file(*amounts):
    return "Date;Description;Amount\n" + "".join(f"2026-03-02;Shop;{text}\n" for text in amounts)


def test_other_amounts_settle_the_decimal_mark():
    assert read_amounts(create_file("-1.234", "-5,50")) == parse_decimals("-1234 -5.50")


def test_whole_numbers_beside_a_grouped_number_show_a_thousands_separator():
    assert read_amounts(create_file("-1.234", "-500")) == parse_decimals("-1234 -500")


def test_three_digits_after_every_point_raise_a_question():
    question = get_question(create_file("-1.234", "-25.000"))

    assert question.kind == "decimal_mark"
    assert [choice.example_amount for choice in question.choices] == parse_decimals("1234 1.23")


def test_answered_decimal_mark_applies_to_every_row():
    content = create_file("-1.234", "-25.000")

    amounts = read_amounts(content, answers=answer_question(content, ","))

    assert amounts == parse_decimals("-1234 -25000")
