import pytest

from cashvane.statements.reader.questions import Answers
from tests.statements.reading import (
    answer_question,
    create_march_file,
    get_question,
    get_refusal_cause,
    parse_decimals,
    read_amounts,
    read_file,
)


def test_negative_debit_is_a_refund():
    content = create_march_file(
        "Description,Debit,Credit", "A,120.00,0.00", "B,,900.00", "C,-20.00,"
    )

    assert read_amounts(content) == parse_decimals("-120 900 20")


def test_debits_all_written_as_negative_are_money_out():
    content = create_march_file("Description,Debit,Credit", "A,-120.00,", "B,,900.00", "C,-20.00,")

    assert read_amounts(content) == parse_decimals("-120 900 -20")


def test_credits_all_written_as_negative_are_money_in():
    content = create_march_file("Description,Debit,Credit", "A,120.00,", "B,,-900.00")

    assert read_amounts(content, "credit") == parse_decimals("-120 900")


def test_balance_shows_that_a_lone_negative_debit_is_a_refund():
    content = create_march_file(
        "Description,Debit,Credit,Balance", "A,,900.00,900", "B,-20.00,,920"
    )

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
    content = create_march_file(
        f"Payee,Amount,{label}", f"A,5.00,{out_marker}", f"B,9.00,{in_marker}"
    )

    assert read_amounts(content) == parse_decimals("-5 9")


def test_marker_inside_the_amount_cell_signs_it():
    assert read_amounts(create_march_file("Payee,Amount", "A,5.00", "B,9.00 CR")) == [-5, 9]


def test_negative_amount_under_a_debit_marker_is_a_reversal():
    content = create_march_file(
        "Payee,Amount,Dr/Cr", "A,5.00,DR", "B,7.00,DR", "A,-5.00,DR", "C,9.00,CR"
    )

    assert read_amounts(content) == parse_decimals("-5 -7 5 9")


def test_cleared_flag_is_not_a_credit_marker():
    content = create_march_file("Payee,Amount,", "A,-5.00,C", "B,9.00,C", "C,-1.00,C")

    assert read_amounts(content) == parse_decimals("-5 9 -1")


def test_unknown_marker_raises_a_question():
    content = create_march_file("Payee,Amount,Direction", "A,5.00,Out", "B,9.00,Q")

    question = get_question(content)

    assert (question.kind, question.subject) == ("marker_direction", "Q")
    assert read_amounts(content, answers=answer_question(content, "in")) == [-5, 9]


def test_running_balance_signs_unsigned_amounts():
    content = create_march_file(
        "Description,Amount,Balance",
        "Opening balance,,100",
        "A,5.00,95",
        "B,9.00,104",
        "C,4.00,100",
    )

    assert read_amounts(content) == parse_decimals("-5 9 -4")


def test_first_unsigned_row_without_an_opening_balance_raises_a_question():
    question = get_question(
        create_march_file("Payee,Amount,Balance", "A,5,95", "B,9,104", "C,4,100")
    )

    assert (question.kind, question.description) == ("row_direction", "A")


def test_running_balance_reveals_that_withdrawals_are_positive():
    content = create_march_file("Payee,Amount,Balance", "A,5.00,95", "B,-9.00,104", "C,4.00,100")

    assert read_amounts(content) == parse_decimals("-5 9 -4")


def test_bank_file_with_only_positive_amounts_raises_a_question():
    content = create_march_file("Payee,Amount", "A,5.00", "B,9.00", "C,4.00")

    assert get_question(content).kind == "sign"
    assert read_amounts(content, answers=answer_question(content, "reversed")) == [-5, -9, -4]


def test_unsigned_file_with_both_directions_and_no_marker_is_refused():
    rows = ["Deposit,5.00", "Withdrawal,5.00", *(f"Party {name},1.00" for name in "ABCDEFGHIJKLM")]

    assert (
        get_refusal_cause(create_march_file("Description,Amount", *rows))
        == "statement_no_direction"
    )


@pytest.mark.parametrize("name", ["Purchase return", "Returned item fee", "消费退货"])
def test_type_with_words_of_both_directions_raises_a_question(name):
    question = get_question(
        create_march_file("Payee,Amount,Type", "A,5.00,Purchase", f"B,9.00,{name}")
    )

    assert question.subject == name


def test_only_amount_column_named_for_debits_is_money_out():
    assert read_amounts(create_march_file("Payee,Debit Amount", "A,5.00")) == [-5]


def test_fee_is_subtracted_when_the_balance_shows_it_is_separate():
    content = create_march_file("Payee,Amount,Fee,Balance", "A,100.00,0,100", "B,-10.00,0.50,89.50")

    assert read_amounts(content) == parse_decimals("100 -10.50")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(create_march_file("Payee,Amount", "Landlord,2400.00"), id="typed_list"),
        pytest.param("2026-03-02,LANDLORD,2400.00,", id="headerless_debit_column"),
        pytest.param(create_march_file("Payee,Amount", "Salary Ada,900.00"), id="salary"),
        pytest.param(create_march_file("Payee,Amount", "POS settlement,90.00"), id="takings"),
    ],
)
def test_lone_positive_amount_raises_a_question(content):
    assert get_question(content).kind == "sign"


def test_lone_positive_amount_in_a_bank_layout_is_a_deposit():
    assert read_amounts(create_march_file("Payee,Amount,Balance", "Client,9.00,109.00")) == [9]


def test_signs_that_contradict_most_types_raise_a_question():
    rows = ["A,80.00,Purchase", "B,20.00,Withdrawal", "C,-500.00,Deposit"]

    assert get_question(create_march_file("Payee,Amount,Type", *rows)).kind == "sign"


def test_debit_column_with_a_large_negative_and_a_small_positive_raises_a_question():
    content = create_march_file("Payee,Debit,Credit", "A,20.00,", "B,-120.00,")

    assert get_question(content).kind == "sign"


def test_lone_negative_debit_is_a_refund_after_a_file_of_positive_debits():
    header, answers = "Payee,Debit,Credit", Answers()
    read_file(create_march_file(header, "A,1.00,", "B,2.00,", "C,3.00,"), answers=answers)

    content = create_march_file(header, "A,-20.00,")

    assert read_amounts(content, answers=Answers(answers.learned)) == [20]


def test_blank_beside_a_direction_word_raises_a_question():
    content = create_march_file("交易对方,收/支,金额", "美团,支出,88.00", "余额宝,,1000.00")

    assert get_question(content).description == "余额宝"
