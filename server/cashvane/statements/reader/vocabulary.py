"""Matches header labels and cell values against vocabulary.toml."""

import re
import tomllib
from enum import IntEnum, StrEnum
from functools import lru_cache
from importlib.resources import files

from cashvane.classification.text import fold_text, split_tokens

_MIN_SUBSTRING_LENGTH = 5
_MAX_MATCHED_LENGTH = 120
_MAX_SUMMARY_LENGTH = 50
_ASCII_WORD = re.compile("[a-z]+")
_NAME_WITH_STORE_NUMBER = re.compile(r"[A-Za-z]+ #?\d{1,5}")
_CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z]{2})(?=[A-Z][a-z])")


class Direction(IntEnum):
    """The sign of an amount."""

    IN = 1
    OUT = -1


class HeaderRole(StrEnum):
    """What a header label can say about its column. One label can have several roles."""

    DATE = "date"
    POSTED = "posted"
    SECONDARY_DATE = "secondary_date"
    AMOUNT = "amount"
    BILLED = "billed"
    FOREIGN = "foreign"
    DEBIT = "debit"
    CREDIT = "credit"
    FEE = "fee"
    BALANCE = "balance"
    AVAILABLE = "available"
    NOT_MONEY = "not_money"
    IDENTIFIER = "identifier"
    DIRECTION = "direction"
    TYPE = "type"
    STATUS = "status"
    FLAGS = "flags"
    ACCOUNT = "account"
    CARDHOLDER = "cardholder"
    COUNTERPARTY = "counterparty"
    DESCRIPTION = "description"
    MEMO = "memo"
    METADATA = "metadata"


def normalize_phrase(text: str) -> str:
    """Return the folded words of `text`, without digits, separated by single spaces."""
    text = text[:_MAX_MATCHED_LENGTH]
    if text.isascii():
        return " ".join(_ASCII_WORD.findall(text.lower().replace("'", "")))
    return " ".join(token for token in split_tokens(text) if not token.isdigit())


def _split_entries(entries: str) -> list[str]:
    return [entry.strip() for entry in re.split(r"[,\n]", entries) if entry.strip()]


def _create_entry_pattern(entry: str) -> str:
    phrase = re.escape(normalize_phrase(entry))
    if entry.startswith("="):
        return f"^{phrase}$"
    if len(entry) >= _MIN_SUBSTRING_LENGTH and " " not in entry:
        return phrase
    return rf"\b{phrase}\b"


def _compile_entries(entries: str) -> re.Pattern[str]:
    longest_first = sorted(_split_entries(entries), key=len, reverse=True)
    return re.compile("|".join(map(_create_entry_pattern, longest_first)))


def _invert_table(table: dict[str, str]) -> dict[str, str]:
    return {
        fold_text(name): key for key, entries in table.items() for name in _split_entries(entries)
    }


_DATA = tomllib.loads(files(__package__).joinpath("vocabulary.toml").read_text("utf-8"))
_HEADER_PATTERNS = {role: _compile_entries(_DATA["headers"][role]) for role in HeaderRole}
_VALUES = {name: _compile_entries(entries) for name, entries in _DATA["values"].items()}
_MARKERS = {
    normalize_phrase(entry): direction
    for direction in Direction
    for entry in _split_entries(_DATA["markers"][direction.name.lower()])
}
_CURRENCY_CODES = {
    **{code.casefold(): code for code in _split_entries(_DATA["currencies"]["codes"])},
    **_invert_table(_DATA["currencies"]["names"]),
}

MONTH_NUMBERS = {name: int(number) for name, number in _invert_table(_DATA["months"]).items()}
DATE_FILLER_WORDS = frozenset(map(fold_text, _split_entries(_DATA["dates"]["fillers"])))
SHARED_CURRENCY_SIGNS = frozenset(map(fold_text, _split_entries(_DATA["currencies"]["shared"])))
_SUMMARY_QUALIFIERS = frozenset(
    {
        *_split_entries(_DATA["values"]["summary_qualifiers"]),
        *MONTH_NUMBERS,
        *DATE_FILLER_WORDS,
        *_CURRENCY_CODES,
    }
)

PENDING_STATUS = _VALUES["pending_status"]
CANCELLED_STATUS = _VALUES["cancelled_status"]
NEUTRAL_MARKER = _VALUES["neutral_marker"]
OPENING_BALANCE = _VALUES["opening_balance"]
CLOSING_BALANCE = _VALUES["closing_balance"]
_SUMMARY = re.compile(
    "|".join(_VALUES[name].pattern for name in ("opening_balance", "closing_balance", "summary"))
)
TOTAL = _VALUES["total"]
INFLOW_TYPE = _VALUES["inflow_type"]
OUTFLOW_TYPE = _VALUES["outflow_type"]
CARD_CREDIT = _VALUES["card_credit"]
CARD_CHARGE = _VALUES["card_charge"]


def has_summary_prefix(text: str) -> bool:
    """Return whether `text` starts with the label of a balance or a total."""
    if not text or len(text) > _MAX_SUMMARY_LENGTH:
        return False
    return _SUMMARY.match(normalize_phrase(text)) is not None


def is_summary_label(text: str) -> bool:
    """Return whether `text` is such a label and names no party, unlike "Balance Forward Gym"."""
    if not has_summary_prefix(text):
        return False
    phrase = normalize_phrase(text)
    if not _VALUES["ambiguous_summary"].match(phrase):
        return True
    if _NAME_WITH_STORE_NUMBER.fullmatch(text):
        return False
    remainder = _SUMMARY.sub("", phrase, count=1)
    return _SUMMARY_QUALIFIERS.issuperset(_ASCII_WORD.findall(remainder))


@lru_cache(maxsize=1024)
def find_header_roles(label: str) -> frozenset[HeaderRole]:
    phrase = normalize_phrase(_CAMEL_CASE_BOUNDARY.sub(" ", label))
    return frozenset(role for role, pattern in _HEADER_PATTERNS.items() if pattern.search(phrase))


@lru_cache(maxsize=1024)
def parse_marker(text: str) -> Direction | None:
    """Return the direction of a cell such as "CR", "Debit", "-" or "借 Dr"."""
    if text in {"+", "-"}:
        return Direction.IN if text == "+" else Direction.OUT
    whole_match = _MARKERS.get(normalize_phrase(text))
    if whole_match:
        return whole_match
    directions = {_MARKERS.get(normalize_phrase(part)) for part in re.findall(r"\w+", text)}
    return directions.pop() if len(directions) == 1 else None


def parse_currency(text: str) -> str | None:
    """Return the ISO 4217 code that the whole of `text` names."""
    return _CURRENCY_CODES.get(fold_text(text).strip())


def find_currency(text: str) -> str | None:
    """Return the only currency named in `text`, such as a header label or a title."""
    folded = fold_text(text[:_MAX_MATCHED_LENGTH])
    words = set(re.findall(r"[a-z]+\$?", folded))
    codes = {
        code
        for name, code in _CURRENCY_CODES.items()
        if name in words or (not name.isascii() and name in folded)
    }
    return codes.pop() if len(codes) == 1 else None
