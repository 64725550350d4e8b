"""Settles whether a file with signed amounts writes money out as negative or as positive."""

from collections.abc import Iterable, Sequence
from decimal import Decimal

from cashvane.statements.reader.delimited.balances import RunningBalance
from cashvane.statements.reader.delimited.entries import Entry
from cashvane.statements.reader.questions import Answers
from cashvane.statements.reader.sign_question import REVERSED, SIGN_KEY, ask_sign, learn_sign
from cashvane.statements.reader.vocabulary import CARD_CREDIT, normalize_phrase

_MIN_AGREEMENT = 0.8
# A card with this many rows of one sign, and few of the other, shows the sign of its charges.
_MIN_CHARGE_COUNT = 5
_SAMPLE_SIZE = 2000


def resolve_sign_convention(
    entries: list[Entry], balance: RunningBalance, is_card: bool, answers: Answers
) -> int:
    """Return the factor, 1 or -1, that makes money out negative."""
    amounts = [entry.amount for entry in entries]
    sign = _find_agreed_sign(entry.amount * entry.marker for entry in entries if entry.marker)
    if is_card:
        sign = sign or find_card_sign(entries, amounts)
        sign = sign or ask_sign_of_first_amount(entries, amounts, answers)
    else:
        # A bank account's statement follows the owner's view unless something shows otherwise.
        sign = balance.find_sign(amounts) or sign
        sign = sign or (-1 if answers.get_answer(SIGN_KEY) == REVERSED else 1)
    learn_sign(answers, sign)
    return sign


def find_card_sign(entries: Sequence[Entry], amounts: Sequence[Decimal]) -> int | None:
    """Return the factor that makes a card's charges negative, if its rows show it.

    Payments and refunds must have one sign and the other rows mostly the opposite one.
    """
    credits_: list[Decimal] = []
    others: list[Decimal] = []
    for entry, amount in zip(entries[:_SAMPLE_SIZE], amounts, strict=False):
        if amount:
            (credits_ if find_card_credit_phrase(entry) else others).append(amount)
    credit_sign = _find_agreed_sign(credits_)
    if credit_sign:
        opposite_count = sum(amount * credit_sign < 0 for amount in others)
        return credit_sign if opposite_count * 2 > len(others) or not others else None
    charge_sign = _find_agreed_sign(others)
    return -charge_sign if charge_sign and len(others) >= _MIN_CHARGE_COUNT else None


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
