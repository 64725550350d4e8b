import pytest

from tests.statements.reading import (
    answer_question,
    get_question,
    get_refusal_cause,
    parse_decimals,
    read_amounts,
)


def create_file(header, *rows):
    lines = [f"2026-03-{day:02},{row}" for day, row in enumerate(rows, 1)]
    return "\n".join([f"Date,{header}", *lines])


def test_negative_debit_is_a_refund():
    content = create_file("Description,Debit,Credit", "A,120.00,0.00", "B,,900.00", "C,-20.00,")

    assert read_amounts(content) == parse_decimals("-120 900 20")


def test_debits_all_written_as_negative_are_money_out():
    content = create_file("Description,Debit,Credit", "A,-120.00,", "B,,900.00", "C,-20.00,")

    assert read_amounts(content) == parse_decimals("-120 900 -20")


def test_credits_all_written_as_negative_are_money_in():
    content = create_file("Description,Debit,Credit", "A,120.00,", "B,,-900.00")

    assert read_amounts(content, "credit") == parse_decimals("-120 900")


def test_balance_shows_that_a_lone_negative_debit_is_a_refund():
    content = create_file("Description,Debit,Credit,Balance", "A,,900.00,900", "B,-20.00,,920")

    assert read_amounts(content) == parse_decimals("900 20")


@pytest.mark.parametrize(
    ("label", "out_marker", "in_marker"),
    [
        ("Dr/Cr", "DR", "CR"),
        ("Transaction Type", "debit", "credit"),
        ("Af Bij", "Af", "Bij"),
        ("S/H", "S", "H"),
        ("借贷标志", "借 Dr", "贷 Cr"),
        ("收/支", "支出", "收入"),
        ("Sign", "-", "+"),
        ("", "", "CR"),
        ("Type", "Purchase", "Deposit"),
        ("Type", "ATM Withdrawal", "ACH Credit"),
    ],
)
def test_marker_column_signs_unsigned_amounts(label, out_marker, in_marker):
    content = create_file(f"Payee,Amount,{label}", f"A,5.00,{out_marker}", f"B,9.00,{in_marker}")

    assert read_amounts(content) == parse_decimals("-5 9")


def test_marker_inside_the_amount_cell_signs_it():
    assert read_amounts(create_file("Payee,Amount", "A,5.00", "B,9.00 CR")) == [-5, 9]


def test_negative_amount_under_a_debit_marker_is_a_reversal():
    content = create_file("Payee,Amount,Dr/Cr", "A,5.00,DR", "B,7.00,DR", "A,-5.00,DR", "C,9.00,CR")

    assert read_amounts(content) == parse_decimals("-5 -7 5 9")


def test_cleared_flag_is_not_a_credit_marker():
    content = create_file("Payee,Amount,", "A,-5.00,C", "B,9.00,C", "C,-1.00,C")

    assert read_amounts(content) == parse_decimals("-5 9 -1")


def test_unknown_marker_raises_a_question():
    content = create_file("Payee,Amount,Direction", "A,5.00,Out", "B,9.00,Q")

    question = get_question(content)

    assert (question.kind, question.subject) == ("marker_direction", "Q")
    assert read_amounts(content, answers=answer_question(content, "in")) == [-5, 9]


def test_running_balance_signs_unsigned_amounts():
    content = create_file(
        "Description,Amount,Balance",
        "Opening balance,,100",
        "A,5.00,95",
        "B,9.00,104",
        "C,4.00,100",
    )

    assert read_amounts(content) == parse_decimals("-5 9 -4")


def test_first_unsigned_row_without_an_opening_balance_raises_a_question():
    question = get_question(create_file("Payee,Amount,Balance", "A,5,95", "B,9,104", "C,4,100"))

    assert (question.kind, question.description) == ("row_direction", "A")


def test_running_balance_reveals_that_withdrawals_are_positive():
    content = create_file("Payee,Amount,Balance", "A,5.00,95", "B,-9.00,104", "C,4.00,100")

    assert read_amounts(content) == parse_decimals("-5 9 -4")


def test_bank_file_with_only_positive_amounts_raises_a_question():
    content = create_file("Payee,Amount", "A,5.00", "B,9.00", "C,4.00")

    assert get_question(content).kind == "sign"
    assert read_amounts(content, answers=answer_question(content, "reversed")) == [-5, -9, -4]


def test_unsigned_file_with_both_directions_and_no_marker_is_refused():
    rows = ["Deposit,5.00", "Withdrawal,5.00", *(f"Party {name},1.00" for name in "ABCDEFGHIJKLM")]

    assert get_refusal_cause(create_file("Description,Amount", *rows)) == "statement_no_direction"


@pytest.mark.parametrize(("charge", "payment"), [("5.00", "-90.00"), ("-5.00", "90.00")])
def test_card_payment_shows_the_sign_of_charges(charge, payment):
    content = create_file("Description,Amount", f"Shop,{charge}", f"Payment Thank You,{payment}")

    assert read_amounts(content, "credit") == parse_decimals("-5 90")


def test_many_card_rows_of_one_sign_are_charges():
    content = create_file("Description,Amount", *["Shop,5.00"] * 5)

    assert read_amounts(content, "credit") == [-5] * 5


def test_card_without_evidence_raises_a_question():
    content = create_file("Description,Amount", "Shop,5.00", "Other shop,-9.00")

    question = get_question(content, "credit")

    assert (question.kind, question.description) == ("sign", "Shop")


def test_card_bill_that_reads_like_a_payment_does_not_reverse_the_file():
    content = create_file("摘要,金額", "電信費繳款,599", "全聯,120", "家樂福,300", "轉帳,-1000")

    assert get_question(content, "credit").kind == "sign"


def test_unsigned_card_payment_raises_a_question():
    content = create_file("Description,Amount", *["Shop,5.00"] * 5, "Payment received,25.00")

    assert get_question(content, "credit").kind == "marker_direction"


def test_description_prefixes_sign_an_unsigned_card_file():
    content = create_file("交易说明,金额", "消费 美团,5.00", "退货 美团,2.00", "信用卡还款,3.00")

    assert read_amounts(content, "credit") == parse_decimals("-5 2 3")


@pytest.mark.parametrize("name", ["Purchase return", "Returned item fee", "消费退货"])
def test_type_with_words_of_both_directions_raises_a_question(name):
    question = get_question(create_file("Payee,Amount,Type", "A,5.00,Purchase", f"B,9.00,{name}"))

    assert question.subject == name


def test_only_amount_column_named_for_debits_is_money_out():
    assert read_amounts(create_file("Payee,Debit Amount", "A,5.00")) == [-5]


def test_fee_is_subtracted_when_the_balance_shows_it_is_separate():
    content = create_file("Payee,Amount,Fee,Balance", "A,100.00,0,100", "B,-10.00,0.50,89.50")

    assert read_amounts(content) == parse_decimals("100 -10.50")
