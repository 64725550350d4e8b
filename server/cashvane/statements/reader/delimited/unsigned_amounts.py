"""Finds the direction of each row in a file whose amounts are all positive."""

import re

from cashvane.statements.reader.delimited.amount_columns import AmountColumns
from cashvane.statements.reader.delimited.balances import RunningBalance
from cashvane.statements.reader.delimited.entries import Entries, Entry
from cashvane.statements.reader.delimited.sign_convention import (
    ask_sign_of_first_amount,
    find_card_credit_phrase,
    read_transaction_type,
    resolve_card_sign,
)
from cashvane.statements.reader.errors import RefusalCause, StatementRefusedError
from cashvane.statements.reader.questions import Answers, Choice, Question, QuestionKind
from cashvane.statements.reader.sign_question import SIGN_KEY
from cashvane.statements.reader.vocabulary import Direction

_MAX_QUESTION_COUNT = 12
# A bank's export with more rows and no money out more likely has unsigned amounts.
_MAX_DEPOSIT_ONLY_COUNT = 2
_FLAG = re.compile(r"[A-Za-z+-]{0,2}")


def resolve_directions(
    table: Entries, columns: AmountColumns, balance: RunningBalance, is_card: bool, answers: Answers
) -> list[Direction]:
    """Use the first evidence that the file has: markers, balances, then transaction types."""
    entries = table.entries
    if any(entry.marker or entry.marker_text for entry in entries):
        return _read_markers(entries, answers)
    plus_count = sum(entry.has_plus_sign for entry in entries if entry.amount)
    if plus_count and (not is_card or plus_count < sum(bool(entry.amount) for entry in entries)):
        return [Direction.IN if entry.has_plus_sign else Direction.OUT for entry in entries]
    # A card's balance can count debt or available credit, so it shows no direction.
    directions = {} if is_card else balance.infer_directions(table.opening_balance)
    if directions:
        return _complete_directions(entries, directions, answers)

    typed_directions = [read_transaction_type(entry) for entry in entries]
    # Without an inflow, "POS" or "Card payment" may as well be a bank account's takings.
    if all(typed_directions) and (is_card or Direction.IN in typed_directions):
        return list(filter(None, typed_directions))
    if is_card:
        return _resolve_card_directions(entries, answers)
    # A bank states directions somewhere, so in its export without types they are the signs.
    has_types = Direction.OUT in typed_directions or any(entry.type_text for entry in entries)
    is_short_export = columns.has_balance_label and len(entries) <= _MAX_DEPOSIT_ONLY_COUNT
    if is_short_export and not has_types and answers.get_answer(SIGN_KEY) is None:
        return [Direction.IN] * len(entries)
    return _resolve_bank_directions(entries, typed_directions, answers)


def _read_markers(entries: list[Entry], answers: Answers) -> list[Direction]:
    unknown = [entry for entry in entries if entry.marker_text and not entry.marker]
    answered = _ask_markers({entry.marker_text.casefold(): entry for entry in unknown}, answers)
    marked = {
        index: direction
        for index, entry in enumerate(entries)
        if (direction := entry.marker or answered.get(entry.marker_text.casefold()))
    }
    stated = set(marked.values())
    if len(stated) == 1 and all(_FLAG.fullmatch(entry.marker_text) for entry in entries):
        # Only the exceptions are marked, such as "CR" on a card's payments.
        opposite = Direction(-stated.pop())
        return [marked.get(index, opposite) for index in range(len(entries))]
    unmarked = [entry for index, entry in enumerate(entries) if index not in marked]
    if len(stated) == 1 and unmarked:
        direction = _ask_markers({"": unmarked[0]}, answers)[""]
        return [marked.get(index, direction) for index in range(len(entries))]
    return _complete_directions(entries, marked, answers)


def _complete_directions(
    entries: list[Entry], known: dict[int, Direction], answers: Answers
) -> list[Direction]:
    """Ask about each row that is not in `known`, unless its transaction type tells."""
    directions = [known.get(index) or read_transaction_type(e) for index, e in enumerate(entries)]
    _check_question_count(directions.count(None))
    return [
        direction
        or _ask_direction(f"line:{entry.line_number}", QuestionKind.ROW_DIRECTION, entry, answers)
        for entry, direction in zip(entries, directions, strict=True)
    ]


def _resolve_card_directions(entries: list[Entry], answers: Answers) -> list[Direction]:
    """Take rows for charges, and ask about those that read like payments or refunds."""
    phrases = [find_card_credit_phrase(entry) for entry in entries]
    examples = {phrase: entry for phrase, entry in zip(phrases, entries, strict=True) if phrase}
    charges = [entry for phrase, entry in zip(phrases, entries, strict=True) if not phrase]
    amounts = [entry.amount for entry in charges]
    sign = resolve_card_sign(charges, amounts, answers)
    answered = _ask_markers(examples, answers)
    return [answered[phrase] if phrase else Direction(sign) for phrase in phrases]


def _resolve_bank_directions(
    entries: list[Entry], typed_directions: list[Direction | None], answers: Answers
) -> list[Direction]:
    pairs = list(zip(entries, typed_directions, strict=True))
    if all(entry.type_text for entry in entries) and not all(typed_directions):
        examples = {entry.type_text.casefold(): entry for entry, known in pairs if not known}
        answered = _ask_markers(examples, answers)
        return [known or answered[entry.type_text.casefold()] for entry, known in pairs]
    if set(Direction) <= set(typed_directions):
        return _complete_directions(entries, {}, answers)
    amounts = [entry.amount for entry in entries]
    return [Direction(ask_sign_of_first_amount(entries, amounts, answers))] * len(entries)


def _ask_markers(examples: dict[str, Entry], answers: Answers) -> dict[str, Direction]:
    _check_question_count(len(examples))
    return {
        marker: _ask_direction(f"marker:{marker}", QuestionKind.MARKER_DIRECTION, entry, answers)
        for marker, entry in examples.items()
    }


def _ask_direction(key: str, kind: QuestionKind, entry: Entry, answers: Answers) -> Direction:
    question = Question(
        key=key,
        kind=kind,
        choices=tuple(
            Choice(item.name.lower(), example_amount=entry.amount * item) for item in Direction
        ),
        subject=entry.marker_text or entry.type_text or None,
        line_number=entry.line_number,
        description=entry.description,
    )
    return Direction[answers.require_answer(question).upper()]


def _check_question_count(question_count: int) -> None:
    if question_count > _MAX_QUESTION_COUNT:
        raise StatementRefusedError(
            RefusalCause.NO_DIRECTION,
            "The amounts have no sign, and no column says which rows are money out.",
        )
