"""Parses one cell as an amount of money."""

import re
from decimal import ROUND_HALF_UP, Decimal
from functools import lru_cache
from typing import NamedTuple

from cashvane.classification.text import fold_text
from cashvane.statements.reader.vocabulary import (
    SHARED_CURRENCY_SIGNS,
    Direction,
    parse_currency,
    parse_marker,
)

# The exclusive bound of a numeric(14, 2) column.
AMOUNT_LIMIT = Decimal(10) ** 12
_CENT = Decimal("0.01")
_MAX_CELL_LENGTH = 48

# The commonest spelling, which needs none of the analysis below.
_PLAIN_AMOUNT = re.compile(r"-?[0-9]{1,12}\.[0-9]{2}")
# Zero in a spreadsheet's accounting format, such as "$ -".
_ACCOUNTING_ZERO = re.compile(r"[A-Z]{0,2}[$€£¥￥]\s*-|-\s*€")
_CELL = re.compile(r"(\D*?)((?:(?<![a-z])[.,])?\d(?:[\d.,' ]*\d)?)(\D*)", re.ASCII | re.IGNORECASE)
_UNGROUPED_NUMBER = re.compile(r"(?P<whole>\d*)(?:(?P<mark>[.,])(?P<fraction>\d+))?")
# Groups of two digits are Indian lakhs and crores.
_GROUPED_NUMBER = re.compile(
    r"(?P<whole>[1-9]\d{0,2}(?P<separator>[., '])(?:\d{2,3}(?P=separator))*\d{3})"
    r"(?:(?!(?P=separator))(?P<mark>[.,])(?P<fraction>\d+))?"
)
_TO_ASCII_SIGNS = str.maketrans("−–—‐‑△▲", "-------")
# "12,-" is a whole amount, and "(CN)" is the country of a card purchase.
_IGNORED_SUFFIX = re.compile(r"^[.,]-|\((?!cr|dr)[a-z]{2}\)$")


class AmountCell(NamedTuple):
    # Signed as written. A number such as "1.234" is taken as 1234 here; see `get_value`.
    value: Decimal
    decimal_mark: str | None
    # The only separator of a number such as "1.234", which may be a decimal mark instead.
    ambiguous_mark: str | None
    has_plus_sign: bool
    marker: Direction | None
    currency: str | None

    def get_value(self, decimal_mark: str | None) -> Decimal:
        """Return the value in cents precision, in a file whose decimal mark is `decimal_mark`."""
        is_fraction = self.ambiguous_mark is not None and self.ambiguous_mark == decimal_mark
        value = self.value / 1000 if is_fraction else self.value
        return value.quantize(_CENT, ROUND_HALF_UP)


class _Affixes(NamedTuple):
    is_negative: bool
    has_plus_sign: bool
    marker: Direction | None
    currency: str | None


def parse_amount(text: str) -> AmountCell | None:
    """Parse "-1,234.50", "1.234,50-", "(12.00)", "£5 CR" and the like; None if it is no amount."""
    if len(text) > _MAX_CELL_LENGTH:
        return None
    if _PLAIN_AMOUNT.fullmatch(text):
        return AmountCell(Decimal(text), ".", None, False, None, None)
    if _ACCOUNTING_ZERO.fullmatch(text):
        return AmountCell(Decimal(0), None, None, False, None, None)
    cell = _CELL.fullmatch(text if text.isascii() else fold_text(text))
    if cell is None:
        return None
    prefix, number_text, suffix = cell.groups()
    affixes = _parse_affixes(prefix, suffix)
    grouped_number = _GROUPED_NUMBER.fullmatch(number_text)
    number = grouped_number or _UNGROUPED_NUMBER.fullmatch(number_text)
    if affixes is None or number is None:
        return None

    whole = number["whole"]
    ambiguous_mark = None
    if grouped_number:
        separator = grouped_number["separator"]
        if separator in ".," and whole.count(separator) == 1 and not number["mark"]:
            ambiguous_mark = separator
        whole = whole.replace(separator, "")
    value = Decimal(f"{whole or 0}.{number['fraction'] or 0}")
    if value + _CENT / 2 >= AMOUNT_LIMIT:
        return None
    return AmountCell(
        -value if affixes.is_negative else value,
        number["mark"],
        ambiguous_mark,
        affixes.has_plus_sign,
        affixes.marker,
        affixes.currency,
    )


@lru_cache(maxsize=1024)
def _parse_affixes(prefix: str, suffix: str) -> _Affixes | None:
    """Read the signs, currency and direction marker around a number; None for any other text."""
    suffix = _IGNORED_SUFFIX.sub("", fold_text(suffix).translate(_TO_ASCII_SIGNS))
    prefix = fold_text(prefix).translate(_TO_ASCII_SIGNS)
    text = f"{prefix} {suffix}"
    marker = currency = None
    for word in re.findall(r"[^\s+\-()/.]+", text):
        word_marker, word_currency = parse_marker(word), parse_currency(word)
        if not (word_marker or word_currency or word in SHARED_CURRENCY_SIGNS):
            return None
        marker, currency = marker or word_marker, currency or word_currency
    if text.count("-") + text.count("+") > 1:
        return None
    is_parenthesized = "(" in prefix and ")" not in prefix and ")" in suffix
    return _Affixes("-" in text or is_parenthesized, "+" in text, marker, currency)
