"""Settles whether a file with signed amounts writes money out as negative or as positive."""

from collections.abc import Iterable, Sequence
from decimal import Decimal

from cashvane.statements.reader.delimited.balances import RunningBalance
from cashvane.statements.reader.delimited.entries import Entry
from cashvane.statements.reader.questions import Answers
from cashvane.statements.reader.sign_question import REVERSED, SIGN_KEY, ask_sign, learn_sign
from cashvane.statements.reader.vocabulary import (
    CARD_CHARGE,
    CARD_CREDIT,
    INFLOW_TYPE,
    OUTFLOW_TYPE,
    Direction,
    normalize_phrase,
    parse_marker,
)

_MIN_AGREEMENT = 0.8
_SAMPLE_SIZE = 2000


def resolve_sign_convention(
    entries: list[Entry], balance: RunningBalance, is_card: bool, answers: Answers
) -> int:
    """Return the factor, 1 or -1, that makes money out negative."""
    amounts = [entry.amount for entry in entries]
    sign = _find_agreed_sign(entry.amount * entry.marker for entry in entries if entry.marker)
    if is_card:
        sign = sign or resolve_card_sign(entries, amounts, answers)
    else:
        sign = balance.find_sign(amounts) or sign or _resolve_bank_sign(entries, amounts, answers)
    learn_sign(answers, sign)
    return sign


def resolve_card_sign(
    entries: Sequence[Entry], amounts: Sequence[Decimal], answers: Answers
) -> int:
    """Return the factor that makes a card's charges negative, from its rows or from the owner."""
    rows = [row for row in zip(entries[:_SAMPLE_SIZE], amounts, strict=False) if row[1]]
    credits_ = [amount for entry, amount in rows if find_card_credit_phrase(entry)]
    others = [(entry, amount) for entry, amount in rows if not find_card_credit_phrase(entry)]
    sign = _find_agreed_sign(
        -amount for entry, amount in others if CARD_CHARGE.match(normalize_phrase(entry.type_text))
    ) or _find_sign_from_credits(credits_, [amount for _, amount in others])
    return sign or ask_sign_of_first_amount(entries, amounts, answers)


def _find_sign_from_credits(credits_: list[Decimal], others: list[Decimal]) -> int | None:
    """Payments and refunds must have one sign, and most other rows the opposite one."""
    sign = _find_agreed_sign(credits_)
    if sign and sum(amount * sign < 0 for amount in others) * 2 > len(others):
        return sign
    return None


def _resolve_bank_sign(entries: list[Entry], amounts: list[Decimal], answers: Answers) -> int:
    """A bank writes money out as negative; ask if the types of most rows say otherwise."""
    sample = entries[:_SAMPLE_SIZE]
    contrary_count = sum(entry.amount * (read_transaction_type(entry) or 0) < 0 for entry in sample)
    if contrary_count > max(1, len(sample) / 2) or answers.get_answer(SIGN_KEY) == REVERSED:
        return ask_sign_of_first_amount(entries, amounts, answers)
    return 1


def read_transaction_type(entry: Entry) -> Direction | None:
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


def find_card_credit_phrase(entry: Entry) -> str | None:
    """Return the words that mark `entry` as a card payment or a refund."""
    for text in (entry.type_text, entry.description):
        if text and (match := CARD_CREDIT.search(normalize_phrase(text))):
            return match[0]
    return None


def ask_sign_of_first_amount(
    entries: Sequence[Entry], amounts: Sequence[Decimal], answers: Answers
) -> int:
    for entry, amount in zip(entries, amounts, strict=True):
        if amount:
            return ask_sign(answers, entry.line_number, entry.description, amount)
    return 1


def _find_agreed_sign(values: Iterable[Decimal]) -> int | None:
    signs = [1 if value > 0 else -1 for value in values if value]
    agreed = (sign for sign in set(signs) if signs.count(sign) >= len(signs) * _MIN_AGREEMENT)
    return next(agreed, None)
