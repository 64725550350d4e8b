"""The question that settles which sign means money out."""

from decimal import Decimal

from cashvane.statements.reader.questions import Answers, Choice, Question, QuestionKind

SIGN_KEY = "sign"
AS_WRITTEN = "as_written"
REVERSED = "reversed"


def ask_sign(answers: Answers, line_number: int, description: str, amount: Decimal) -> int:
    """Return the factor, 1 or -1, that makes money out negative, from one example row."""
    question = Question(
        key=SIGN_KEY,
        kind=QuestionKind.SIGN,
        choices=(
            Choice(AS_WRITTEN, example_amount=amount),
            Choice(REVERSED, example_amount=-amount),
        ),
        line_number=line_number,
        description=description,
    )
    return 1 if answers.require_answer(question) == AS_WRITTEN else -1


def learn_sign(answers: Answers, factor: int) -> None:
    answers.learn_answer(SIGN_KEY, AS_WRITTEN if factor == 1 else REVERSED)
