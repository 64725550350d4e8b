"""Finds the direction of each row in a file whose amounts are all positive."""

from cashvane.statements.reader.delimited.balances import RunningBalance
from cashvane.statements.reader.delimited.entries import Entries, Entry
from cashvane.statements.reader.delimited.sign_convention import (
    ask_sign_of_first_amount,
    find_card_credit_phrase,
    find_card_sign,
)
from cashvane.statements.reader.errors import RefusalCause, StatementRefusedError
from cashvane.statements.reader.questions import Answers, Choice, Question, QuestionKind
from cashvane.statements.reader.sign_question import SIGN_KEY
from cashvane.statements.reader.vocabulary import (
    INFLOW_TYPE,
    OUTFLOW_TYPE,
    Direction,
    normalize_phrase,
    parse_marker,
)

_MAX_QUESTION_COUNT = 12
# A bank account with this many rows and no money out more likely has unsigned amounts.
_MIN_SUSPICIOUS_DEPOSIT_COUNT = 3


def resolve_directions(
    table: Entries, balance: RunningBalance, is_card: bool, answers: Answers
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

    typed_directions = [_read_transaction_type(entry) for entry in entries]
    if all(typed_directions):
        return list(filter(None, typed_directions))
    if is_card:
        return _resolve_card_directions(entries, answers)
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
    if len(stated) == 1:
        # Only the exceptions are marked, such as "CR" on a card's payments.
        opposite = Direction(-stated.pop())
        return [marked.get(index, opposite) for index in range(len(entries))]
    return _complete_directions(entries, marked, answers)


def _complete_directions(
    entries: list[Entry], known: dict[int, Direction], answers: Answers
) -> list[Direction]:
    """Ask about each row that is not in `known`, unless its transaction type tells."""
    directions = [known.get(index) or _read_transaction_type(e) for index, e in enumerate(entries)]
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
    sign = find_card_sign(charges, amounts) or ask_sign_of_first_amount(charges, amounts, answers)
    answered = _ask_markers(examples, answers)
    return [answered[phrase] if phrase else Direction(sign) for phrase in phrases]


def _resolve_bank_directions(
    entries: list[Entry], typed_directions: list[Direction | None], answers: Answers
) -> list[Direction]:
    has_outflow_types = Direction.OUT in typed_directions
    is_suspicious = has_outflow_types or len(entries) >= _MIN_SUSPICIOUS_DEPOSIT_COUNT
    if not is_suspicious and answers.get_answer(SIGN_KEY) is None:
        return [Direction.IN] * len(entries)
    pairs = list(zip(entries, typed_directions, strict=True))
    if all(entry.type_text for entry in entries):
        examples = {entry.type_text.casefold(): entry for entry, known in pairs if not known}
        answered = _ask_markers(examples, answers)
        return [known or answered[entry.type_text.casefold()] for entry, known in pairs]
    if has_outflow_types and Direction.IN in typed_directions:
        return _complete_directions(entries, {}, answers)
    amounts = [entry.amount for entry in entries]
    return [Direction(ask_sign_of_first_amount(entries, amounts, answers))] * len(entries)


def _read_transaction_type(entry: Entry) -> Direction | None:
    """Return the direction that the type cell or the start of the description names."""
    if not entry.amount:
        return Direction.IN
    for text in (entry.type_text, entry.description):
        phrase = normalize_phrase(text)
        # Words of both directions, as in "Purchase return" or "Returned item fee", settle nothing.
        if INFLOW_TYPE.match(phrase):
            return None if OUTFLOW_TYPE.search(phrase) else Direction.IN
        if OUTFLOW_TYPE.match(phrase):
            return None if INFLOW_TYPE.search(phrase) else Direction.OUT
    # A type such as "ACH credit" or "ATM withdrawal" ends with its direction.
    last_word = entry.type_text.rpartition(" ")[2]
    return parse_marker(last_word) if len(last_word) > 1 else None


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
