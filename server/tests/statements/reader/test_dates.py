import pytest

from cashvane.statements.reader.questions import Answers
from tests.statements.reading import (
    answer_question,
    get_question,
    read_dates,
    read_file,
    read_skip_reasons,
)


def create_file(*dates, title=""):
    return f"{title}\nDate;Description;Amount\n" + "".join(f"{text};Shop;-1.00\n" for text in dates)


@pytest.mark.parametrize(
    "text",
    [
        "2026-03-02",
        "2026/3/2",
        "2026.03.02.",
        "20260302",
        "20260302235959",
        "2026-03-02T23:30:00-08:00",
        "2026-03-02T00:30:00.000Z",
        "2026-03-02 11:59 PM",
        "2026年3月2日 下午3:00",
        "２０２６／０３／０２",
        "115/03/02",
        "0115/03/02",
        "1150302",
        "民國115年3月2日",
        "2569-03-02",
        "02.03.2026",
        "02-Mar-26",
        "02MAR2026",
        "March 2nd, 2026",
        "Mon, 2 Mar 2026",
        "2. März 2026",
        "2 de marzo de 2026",
        "46083",
    ],
)
def test_date_spellings_are_read_as_written(text):
    assert read_dates(create_file(text)) == ["2026-03-02"]


def test_one_day_above_twelve_settles_the_order_of_the_column():
    assert read_dates(create_file("02/03/2026", "13/03/2026")) == ["2026-03-02", "2026-03-13"]


def test_date_in_the_title_settles_the_order():
    content = create_file("02/03/2026", title="Statement to 02/28/2026")

    assert read_dates(content) == ["2026-02-03"]


def test_long_sorted_column_settles_the_order():
    dates = ["05/01/2026", "12/01/2026", "03/02/2026", "10/02/2026", "02/03/2026", "09/03/2026"]

    assert read_dates(create_file(*dates))[0] == "2026-01-05"


def test_two_digit_year_is_the_field_that_keeps_the_dates_close():
    assert read_dates(create_file("26/03/14", "26/03/28")) == ["2026-03-14", "2026-03-28"]
    assert read_dates(create_file("14/03/26", "28/03/26")) == ["2026-03-14", "2026-03-28"]


def test_consecutive_days_are_not_taken_for_consecutive_years():
    assert read_dates(create_file("14/03/26", "15/03/26")) == ["2026-03-14", "2026-03-15"]


def test_ambiguous_order_raises_a_question_with_both_readings():
    question = get_question(create_file("03/03/2026", "02/03/2026"))

    assert (question.kind, question.subject) == ("date_order", "02/03/2026")
    assert [str(choice.example_date) for choice in question.choices] == ["2026-03-02", "2026-02-03"]


def test_column_that_mixes_both_orders_raises_a_question():
    assert get_question(create_file("13/03/2026", "03/14/2026", "02/03/2026")).kind == "date_order"


def test_answered_order_applies():
    content = create_file("02/03/2026")

    assert read_dates(content, answers=answer_question(content, "month_first")) == ["2026-02-03"]


def test_evidence_in_the_file_overrides_an_earlier_answer():
    answers = answer_question(create_file("02/03/2026"), "month_first")

    assert read_dates(create_file("02/03/2026", "13/03/2026"), answers=answers)[0] == "2026-03-02"


def test_order_learned_from_one_file_settles_the_next():
    first_answers = Answers()
    read_file(create_file("13/02/2026"), answers=first_answers)

    dates = read_dates(create_file("02/03/2026"), answers=Answers(first_answers.learned))

    assert dates == ["2026-03-02"]


def test_answer_does_not_apply_to_another_layout():
    answers = answer_question(create_file("02/03/2026"), "month_first")

    question = get_question("Posted,Payee,Amount\n02/03/2026,Shop,-1.00\n", answers=answers)

    assert question.kind == "date_order"


@pytest.mark.parametrize("title", ["2026年01月", "January 2026", "Closing date: 2026-01-25"])
def test_missing_year_comes_from_the_title_and_rolls_over_at_new_year(title):
    assert read_dates(create_file("12/29", "01/04", title=title)) == ["2025-12-29", "2026-01-04"]


def test_missing_year_rolls_over_in_a_file_sorted_newest_first():
    content = create_file("01/04", "12/29", title="January 2026")

    assert read_dates(content) == ["2026-01-04", "2025-12-29"]


def test_missing_year_raises_a_question_that_offers_no_future_date():
    question = get_question(create_file("11/29"))

    assert question.kind == "year"
    assert str(question.choices[0].example_date) == "2025-11-29"


def test_title_date_far_from_the_rows_does_not_supply_the_year():
    assert get_question(create_file("11/29", title="Printed 2026-06-01")).kind == "year"


def test_answered_year_is_not_learned():
    content = create_file("11/29")
    answers = answer_question(content, "2024")

    assert read_dates(content, answers=answers) == ["2024-11-29"]
    assert "2024" not in answers.learned.values()


def test_impossible_date_is_skipped_with_its_line_number():
    assert read_skip_reasons(create_file("2026-03-02", "2026-02-30")) == [(4, "invalid_date")]
