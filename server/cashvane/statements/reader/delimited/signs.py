"""Gives every entry its signed amount: negative for money out."""

from collections.abc import Iterable
from decimal import Decimal

from cashvane.statements.reader.delimited.amount_columns import AmountColumns
from cashvane.statements.reader.delimited.balances import RunningBalance
from cashvane.statements.reader.delimited.entries import Entries, Entry
from cashvane.statements.reader.delimited.sign_convention import (
    ask_sign_of_first_amount,
    find_card_sign,
    resolve_sign_convention,
)
from cashvane.statements.reader.delimited.unsigned_amounts import resolve_directions
from cashvane.statements.reader.questions import Answers
from cashvane.statements.reader.vocabulary import Direction


def resolve_amounts(
    table: Entries, columns: AmountColumns, is_card: bool, answers: Answers
) -> list[Decimal]:
    entries = table.entries
    balance = RunningBalance(entries)
    if columns.amount is None:
        amounts = _combine_sides(entries, balance)
        if not columns.are_sides_known:
            amounts = _orient_sides(entries, amounts, balance, is_card, answers)
    elif all(entry.amount >= 0 for entry in entries):
        directions = resolve_directions(table, balance, is_card, answers)
        amounts = [entry.amount * sign for entry, sign in zip(entries, directions, strict=True)]
    elif _are_negatives_reversals(entries):
        amounts = [entry.amount * (entry.marker or 1) for entry in entries]
    else:
        sign = resolve_sign_convention(entries, balance, is_card, answers)
        amounts = [entry.amount * sign for entry in entries]
    return _subtract_separate_fees(entries, amounts, balance) if columns.fee else amounts


def _combine_sides(entries: list[Entry], balance: RunningBalance) -> list[Decimal]:
    """Return credits minus debits.

    Banks write a side's amounts all positive or all negative; the other sign marks a reversal.
    """
    debit_sign = _get_usual_sign(entry.debit for entry in entries)
    credit_sign = _get_usual_sign(entry.credit for entry in entries)
    usual = [entry.credit * credit_sign - entry.debit * debit_sign for entry in entries]
    if debit_sign == credit_sign == 1:
        return usual
    # A side that holds only reversals looks negative too; the balance tells the two apart.
    as_written = [entry.credit - entry.debit for entry in entries]
    return max(usual, as_written, key=balance.measure_fit)


def _orient_sides(
    entries: list[Entry],
    amounts: list[Decimal],
    balance: RunningBalance,
    is_card: bool,
    answers: Answers,
) -> list[Decimal]:
    """Reverse `amounts` if the column taken for debits holds the credits."""
    if is_card:
        sign = find_card_sign(entries, amounts)
    else:
        # If exactly one side is written as negative, it is the debit side.
        credit_sign = _get_usual_sign(entry.credit for entry in entries)
        has_negative_side = credit_sign != _get_usual_sign(entry.debit for entry in entries)
        sign = balance.find_sign(amounts) or (credit_sign if has_negative_side else None)
    sign = sign or ask_sign_of_first_amount(entries, amounts, answers)
    return [amount * sign for amount in amounts]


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
    margin = sum(1 if value > 0 else -1 for value in nonzero)
    return -1 if (margin, sum(nonzero)) < (0, 0) else 1
