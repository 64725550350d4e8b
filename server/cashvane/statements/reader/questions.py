"""The questions that an ambiguous file raises, and the owner's answers."""

from collections.abc import Mapping
from dataclasses import dataclass, field, replace
from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Self


class QuestionKind(StrEnum):
    DATE_ORDER = "date_order"
    # The same question for dates that have no year.
    DAY_MONTH_ORDER = "day_month_order"
    YEAR = "year"
    DECIMAL_MARK = "decimal_mark"
    AMOUNT_COLUMN = "amount_column"
    # Which sign, or which of two columns, means money out.
    SIGN = "sign"
    # Whether the rows that carry one unknown marker are money in or out.
    MARKER_DIRECTION = "marker_direction"
    # Whether one row is money in or out.
    ROW_DIRECTION = "row_direction"


# These answers describe one file, not its layout, and would misread the next statement.
SINGLE_USE_KINDS = frozenset({QuestionKind.YEAR, QuestionKind.ROW_DIRECTION})


@dataclass(frozen=True, slots=True)
class Choice:
    """One answer, with what the question's example becomes under it."""

    value: str
    example_date: date | None = None
    example_amount: Decimal | None = None
    column_label: str | None = None
    column_samples: tuple[str, ...] = ()


@dataclass(frozen=True, slots=True)
class Question:
    key: str
    kind: QuestionKind
    choices: tuple[Choice, ...]
    # The cell or marker in question, as written, and the row that holds it.
    subject: str | None = None
    line_number: int | None = None
    description: str | None = None


class UnansweredQuestionError(Exception):
    def __init__(self, question: Question) -> None:
        super().__init__(f"Question {question.key!r} has no answer.")
        self.question = question


@dataclass(frozen=True, slots=True)
class Answers:
    """Answers by question key. They apply only where the file itself leaves a doubt.

    Keys carry the prefix of the file's layout, so an answer never applies to another layout.
    `learned` collects what this file settled, for the account's next import, and `applied_keys`
    the questions that the file did raise.
    """

    known: Mapping[str, str] = field(default_factory=dict)
    learned: dict[str, str] = field(default_factory=dict)
    applied_keys: set[str] = field(default_factory=set)
    key_prefix: str = ""

    def scope_to_layout(self, layout_id: str) -> Self:
        return replace(self, key_prefix=f"{layout_id}:")

    def get_answer(self, key: str) -> str | None:
        return self.known.get(self.key_prefix + key)

    def learn_answer(self, key: str, value: str) -> None:
        self.learned[self.key_prefix + key] = value

    def require_answer(self, question: Question) -> str:
        """Return the value of the chosen answer, or raise UnansweredQuestionError."""
        value = self.get_answer(question.key)
        if value is None or all(choice.value != value for choice in question.choices):
            raise UnansweredQuestionError(replace(question, key=self.key_prefix + question.key))
        self.applied_keys.add(self.key_prefix + question.key)
        if question.kind not in SINGLE_USE_KINDS:
            self.learn_answer(question.key, value)
        return value
