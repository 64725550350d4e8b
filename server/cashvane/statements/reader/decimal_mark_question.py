"""The question that settles whether "1.234" is a thousand and more, or one and a fraction."""

from cashvane.statements.reader.amounts import AmountCell
from cashvane.statements.reader.questions import Answers, Choice, Question, QuestionKind

DECIMAL_MARK_KEY = "decimal_mark"


def ask_decimal_mark(answers: Answers, text: str, cell: AmountCell) -> str:
    """Return the file's decimal mark, from one example amount that is written as `text`."""
    choices = tuple(Choice(mark, example_amount=abs(cell.get_value(mark))) for mark in ",.")
    question = Question(DECIMAL_MARK_KEY, QuestionKind.DECIMAL_MARK, choices, subject=text)
    return answers.require_answer(question)
