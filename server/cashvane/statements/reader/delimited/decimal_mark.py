"""Settles whether "1.234" is a thousand and more, or one and a fraction."""

from cashvane.statements.reader.amounts import parse_amount
from cashvane.statements.reader.decimal_mark_question import DECIMAL_MARK_KEY, ask_decimal_mark
from cashvane.statements.reader.delimited.columns import Column
from cashvane.statements.reader.questions import Answers


def resolve_decimal_mark(money_columns: list[Column], answers: Answers) -> str | None:
    """Return the decimal mark of `money_columns`, or None if they hold whole numbers."""
    texts = [text for column in money_columns for text in column.samples]
    cells = {text: cell for text in texts if (cell := parse_amount(text))}
    marks = [cell.decimal_mark for cell in cells.values() if cell.decimal_mark]
    if marks:
        mark = max(".,", key=marks.count)
        answers.learn_answer(DECIMAL_MARK_KEY, mark)
        return mark

    # A comma before three digits groups thousands in practically every bank's export. So does a
    # point in a file that also has whole numbers, since a bank pads all fractions alike.
    nonzero_cells = {text: cell for text, cell in cells.items() if cell.value}
    if not nonzero_cells or any(cell.ambiguous_mark != "." for cell in nonzero_cells.values()):
        return None
    text, cell = next(iter(nonzero_cells.items()))
    return ask_decimal_mark(answers, text, cell)
