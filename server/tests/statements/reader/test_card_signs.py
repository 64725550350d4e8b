import pytest

from tests.statements.reading import (
    answer_question,
    create_march_file,
    get_question,
    parse_decimals,
    read_amounts,
)

MERCHANT_ROWS = [f"{name},5.00" for name in ("Bakery", "Fuel", "Hotel", "Paper", "Taxi")]


@pytest.mark.parametrize(("charge", "payment"), [("5.00", "-90.00"), ("-5.00", "90.00")])
def test_card_payment_shows_the_sign_of_charges(charge, payment):
    content = create_march_file(
        "Description,Amount", f"Shop,{charge}", f"Payment Thank You,{payment}"
    )

    assert read_amounts(content, "credit") == parse_decimals("-5 90")


@pytest.mark.parametrize("sign", ["", "-"])
def test_many_merchants_of_one_sign_raise_a_question(sign):
    rows = [row.replace(",", f",{sign}") for row in MERCHANT_ROWS]

    assert get_question(create_march_file("Description,Amount", *rows), "credit").kind == "sign"


@pytest.mark.parametrize(("answer", "expected"), [("as_written", 5), ("reversed", -5)])
def test_answer_makes_rows_of_one_sign_refunds_or_charges(answer, expected):
    content = create_march_file("Description,Amount", *MERCHANT_ROWS)
    answers = answer_question(content, answer, "credit")

    assert read_amounts(content, "credit", answers=answers) == [expected] * 5


def test_card_without_evidence_raises_a_question():
    content = create_march_file("Description,Amount", "Shop,5.00", "Other shop,-9.00")

    question = get_question(content, "credit")

    assert (question.kind, question.description) == ("sign", "Shop")


def test_card_bill_that_reads_like_a_payment_does_not_reverse_the_file():
    content = create_march_file(
        "摘要,金額", "電信費繳款,599", "全聯,120", "家樂福,300", "轉帳,-1000"
    )

    assert get_question(content, "credit").kind == "sign"


def test_unsigned_card_payment_raises_a_question():
    content = create_march_file("Description,Amount", *MERCHANT_ROWS, "Payment received,25.00")
    answers = answer_question(content, "reversed", "credit")

    assert get_question(content, "credit", answers=answers).kind == "marker_direction"


def test_description_prefixes_sign_an_unsigned_card_file():
    content = create_march_file(
        "交易说明,金额", "消费 美团,5.00", "退货 美团,2.00", "信用卡还款,3.00"
    )

    assert read_amounts(content, "credit") == parse_decimals("-5 2 3")


def test_repeated_rows_of_one_party_raise_a_question():
    content = create_march_file("Description,Amount", *["From checking,500.00"] * 6)

    assert get_question(content, "credit").kind == "sign"


def test_remembered_sign_applies_to_a_file_of_refunds():
    first = create_march_file("Description,Amount", "Shop,-5.00")
    answers = answer_question(first, "as_written", "credit")
    refunds = create_march_file("Description,Amount", *MERCHANT_ROWS)

    assert read_amounts(refunds, "credit", answers=answers) == [5] * 5


def test_sale_type_shows_the_sign_of_charges():
    content = create_march_file("Description,Type,Amount", "Shop,Sale,-5.00")

    assert read_amounts(content, "credit") == [-5]


@pytest.mark.parametrize(
    "rows", [["Commercial Linen,80.00", "Paper,-20.00"], ["Telecom online payment,-80.00"]]
)
def test_merchant_that_reads_like_a_payment_raises_a_question(rows):
    assert get_question(create_march_file("Description,Amount", *rows), "credit").kind == "sign"


def test_payments_column_beside_charges_holds_credits():
    content = create_march_file("Description,Charges,Payments", "Shop,80.00,", "Thank you,,500.00")

    assert read_amounts(content, "credit") == [-80, 500]
