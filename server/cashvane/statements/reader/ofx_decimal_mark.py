"""Settles whether the OFX amount "12,500" is twelve and a half, or twelve thousand and more.

OFX allows a point or a comma before the fraction, and no thousands separator. Some banks write one
all the same, so the specification decides only where nothing contradicts it.
"""

from cashvane.rates.amounts import get_currency_digits
from cashvane.statements.reader.amounts import parse_amount
from cashvane.statements.reader.decimal_mark_question import DECIMAL_MARK_KEY, ask_decimal_mark
from cashvane.statements.reader.questions import Answers

_THREE_DECIMAL_CURRENCIES = frozenset({"BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND"})
_OTHER_MARK = {".": ",", ",": "."}


def resolve_decimal_mark(texts: list[str], currency: str | None, answers: Answers) -> str | None:
    """Return the decimal mark of the amounts in `texts`, or None if they are whole numbers."""
    if mark := next(filter(None, map(_find_evident_mark, texts)), None):
        answers.learn_answer(DECIMAL_MARK_KEY, mark)
        return mark

    cells = {text: cell for text in texts if (cell := parse_amount(text)) and cell.value}
    ambiguous_cells = {text: cell for text, cell in cells.items() if cell.ambiguous_mark}
    if not ambiguous_cells:
        return None
    example_text, example_cell = next(iter(ambiguous_cells.items()))
    separator = example_cell.ambiguous_mark or "."
    if currency in _THREE_DECIMAL_CURRENCIES:
        return separator

    digit_count = get_currency_digits(currency or "")
    # The value of "12,345" is 12345 here, so the remainder is what the currency cannot express.
    has_excess_digits = any(
        cell.value % 10 ** (3 - digit_count) for cell in ambiguous_cells.values()
    )
    if digit_count == 0 and has_excess_digits:
        return _OTHER_MARK[separator]
    has_whole_numbers = len(ambiguous_cells) < len(cells)
    is_doubtful = digit_count == 0 or has_excess_digits or has_whole_numbers
    if is_doubtful or answers.get_answer(DECIMAL_MARK_KEY):
        return ask_decimal_mark(answers, example_text, example_cell)
    return separator


def _find_evident_mark(text: str) -> str | None:
    """Return the decimal mark that an amount such as "3,20" or "1,250,000" shows."""
    cell = parse_amount(text)
    if cell is None:
        return None
    other_marks = (_OTHER_MARK[separator] for separator in ".," if text.count(separator) > 1)
    return cell.decimal_mark or next(other_marks, None)
