"""Gives every entry its signed amount: negative for money out."""

from collections.abc import Iterable
from decimal import Decimal

from cashvane.statements.reader.delimited.amount_columns import AmountColumns
from cashvane.statements.reader.delimited.balances import RunningBalance
from cashvane.statements.reader.delimited.entries import Entries, Entry
from cashvane.statements.reader.delimited.sign_convention import (
    ask_sign_of_first_amount,
    resolve_card_sign,
    resolve_sign_convention,
)
from cashvane.statements.reader.delimited.unsigned_amounts import resolve_directions
from cashvane.statements.reader.questions import Answers
from cashvane.statements.reader.sign_question import SIGN_KEY, learn_sign
from cashvane.statements.reader.vocabulary import Direction

# With this many more debits of one sign than of the other, that sign is not the reversals'.
_MIN_DECISIVE_MARGIN = 3


def resolve_amounts(
    table: Entries, columns: AmountColumns, is_card: bool, answers: Answers
) -> list[Decimal]:
    entries = table.entries
    balance = RunningBalance(entries)
    if columns.amount is None:
        if columns.are_sides_known:
            amounts = _combine_labelled_sides(entries, balance, answers)
        else:
            amounts = _combine_unlabelled_sides(entries, balance, is_card, answers)
    elif all(entry.amount >= 0 for entry in entries):
        directions = resolve_directions(table, columns, balance, is_card, answers)
        amounts = [entry.amount * sign for entry, sign in zip(entries, directions, strict=True)]
    elif _are_negatives_reversals(entries):
        amounts = [entry.amount * (entry.marker or 1) for entry in entries]
    else:
        sign = resolve_sign_convention(entries, balance, is_card, answers)
        amounts = [entry.amount * sign for entry in entries]
    return _subtract_separate_fees(entries, amounts, balance) if columns.fee else amounts


def _combine_labelled_sides(
    entries: list[Entry], balance: RunningBalance, answers: Answers
) -> list[Decimal]:
    """Banks write debits all positive or all negative; the other sign marks a reversal."""
    as_written = [entry.credit - entry.debit for entry in entries]
    if balance.measure_fit(as_written).is_exact:
        return as_written
    debits = [entry.debit for entry in entries]
    margin, debit_sign = _count_sign_margin(debits), _get_usual_sign(debits)
    if abs(margin) >= _MIN_DECISIVE_MARGIN:
        learn_sign(answers, debit_sign)
    elif (margin == 0 and debit_sign == -1) or answers.get_answer(SIGN_KEY):
        debit_sign = ask_sign_of_first_amount(entries, [-debit for debit in debits], answers)
    return _subtract_debits(entries, debit_sign)


def _combine_unlabelled_sides(
    entries: list[Entry], balance: RunningBalance, is_card: bool, answers: Answers
) -> list[Decimal]:
    """Combine two columns of which the one taken for debits may hold the credits."""
    debit_sign = _get_usual_sign(entry.debit for entry in entries)
    amounts = _subtract_debits(entries, debit_sign)
    if is_card:
        sign = resolve_card_sign(entries, amounts, answers)
    else:
        # If exactly one side is written as negative, it is the debit side.
        credit_sign = _get_usual_sign(entry.credit for entry in entries)
        sign = (
            balance.find_sign(amounts)
            or (credit_sign if credit_sign != debit_sign else None)
            or ask_sign_of_first_amount(entries, amounts, answers)
        )
    return [amount * sign for amount in amounts]


def _subtract_debits(entries: list[Entry], debit_sign: int) -> list[Decimal]:
    credit_sign = _get_usual_sign(entry.credit for entry in entries)
    return [entry.credit * credit_sign - entry.debit * debit_sign for entry in entries]


def _are_negatives_reversals(entries: list[Entry]) -> bool:
    """Return whether every row has a marker, and amounts are positive unless reversed."""
    return all(entry.marker or not entry.amount for entry in entries) and all(
        _get_usual_sign(entry.amount for entry in entries if entry.marker == direction) == 1
        for direction in Direction
    )


def _subtract_separate_fees(
    entries: list[Entry], amounts: list[Decimal], balance: RunningBalance
) -> list[Decimal]:
    """Subtract the fee column if the running balance shows that the amounts exclude it."""
    net_amounts = [amount - abs(entry.fee) for entry, amount in zip(entries, amounts, strict=True)]
    return max(amounts, net_amounts, key=balance.measure_fit)


def _get_usual_sign(values: Iterable[Decimal]) -> int:
    """Return the sign that most of `values` have; a tie goes to the sign of their sum."""
    nonzero = [value for value in values if value]
    return -1 if (_count_sign_margin(nonzero), sum(nonzero)) < (0, 0) else 1


def _count_sign_margin(values: list[Decimal]) -> int:
    """Return how many more of `values` are positive than negative."""
    return sum(1 if value > 0 else -1 for value in values if value)
