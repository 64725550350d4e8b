"""Parses one cell as a date, keeping every reading that is a real date."""

import re
from datetime import date, timedelta
from enum import StrEnum
from functools import lru_cache
from typing import NamedTuple

from cashvane.classification.text import fold_text, split_tokens
from cashvane.statements.reader.vocabulary import DATE_FILLER_WORDS, MONTH_NUMBERS

# Stands in for a missing year. It is a leap year, so that February 29 is valid.
PLACEHOLDER_YEAR = 2000
_MIN_YEAR = 1970
_MAX_YEAR = 2069
_ROC_YEAR_OFFSET = 1911
_BUDDHIST_YEAR_OFFSET = 543
_SPREADSHEET_EPOCH = date(1899, 12, 30)
_MAX_CELL_LENGTH = 48

# A bank's date is kept as written, so the time and its zone are dropped.
_TIME = re.compile(
    r"(?:(?<=\d)t|[上下]午)?\s*\d{1,2}:\d{2}(?::\d{2}(?:[.,]\d+)?)?"
    r"\s*(?:[ap]m)?\s*(?:z|utc|gmt|[a-z]{1,3}[sd]?t\b)?\s*(?:[+-]\d{2}(?::?\d{2})?$)?"
    r"|(?<=^\d{8})[ t]?\d{6}$"
)
_DATE_CHARACTERS = re.compile(r"\w[\w\s/.,-]*")
_DECIMAL_NUMBER = re.compile(r"\d+(?:\.\d+)?")


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"
    YEAR_FIRST = "year_first"


class DateCell(NamedTuple):
    # An unambiguous cell has the same date under every order.
    readings: dict[DateOrder, date]
    has_year: bool
    # The cell is also a number, such as "1150302" or "12.03".
    is_numeric: bool


# The year (None when missing), month and day, as written.
_Fields = tuple[str | None, str, str]


@lru_cache(maxsize=8192)
def _parse_short_text(text: str) -> DateCell | None:
    text = text.lower() if text.isascii() else fold_text(text)
    return _parse_date_without_time(_TIME.sub(" ", text).strip(" ,"))


def parse_date(text: str) -> DateCell | None:
    return _parse_short_text(text) if len(text) <= _MAX_CELL_LENGTH else None


@lru_cache(maxsize=8192)
def _parse_date_without_time(text: str) -> DateCell | None:
    if not _DATE_CHARACTERS.fullmatch(text):
        return None
    tokens = [token for token in split_tokens(text) if token not in DATE_FILLER_WORDS]
    numbers = [token for token in tokens if token.isdecimal()]
    words = [token for token in tokens if not token.isdecimal()]
    if words:
        fields_by_order = _arrange_with_month_name(words, numbers)
    elif "," in text:
        return None
    elif len(numbers) == 1:
        fields_by_order = _arrange_compact_digits(numbers[0]) if text.isdecimal() else {}
    else:
        fields_by_order = _arrange_numbers(numbers, is_month_marked="月" in text)

    readings = {
        order: parsed_date
        for order, fields in fields_by_order.items()
        if (parsed_date := _create_date(*fields))
    }
    if not readings:
        return None
    has_year = all(year is not None for year, _, _ in fields_by_order.values())
    return DateCell(readings, has_year, is_numeric=bool(_DECIMAL_NUMBER.fullmatch(text)))


def _arrange_with_month_name(words: list[str], numbers: list[str]) -> dict[DateOrder, _Fields]:
    if len(words) != 1 or words[0] not in MONTH_NUMBERS:
        return {}
    month = str(MONTH_NUMBERS[words[0]])
    match numbers:
        case [day]:
            return dict.fromkeys(DateOrder, (None, month, day))
        case [year, day] if len(year) == 4:
            return dict.fromkeys(DateOrder, (year, month, day))
        case [day, year]:
            return dict.fromkeys(DateOrder, (year, month, day))
    return {}


def _arrange_numbers(numbers: list[str], is_month_marked: bool) -> dict[DateOrder, _Fields]:
    match numbers:
        case [month, day] if is_month_marked:
            return dict.fromkeys(DateOrder, (None, month, day))
        case [first, second]:
            return {
                DateOrder.DAY_FIRST: (None, second, first),
                DateOrder.MONTH_FIRST: (None, first, second),
            }
        case [year, month, day] if len(year) > 2 or is_month_marked:
            return dict.fromkeys(DateOrder, (year, month, day))
        case [first, second, third]:
            return {
                DateOrder.DAY_FIRST: (third, second, first),
                DateOrder.MONTH_FIRST: (third, first, second),
                DateOrder.YEAR_FIRST: (first, second, third),
            }
    return {}


def _arrange_compact_digits(digits: str) -> dict[DateOrder, _Fields]:
    if len(digits) == 5 and digits[0] in "345":
        serial_date = _SPREADSHEET_EPOCH + timedelta(days=int(digits))
        year, month, day = serial_date.isoformat().split("-")
        return dict.fromkeys(DateOrder, (year, month, day))
    year_first = (digits[:-4], digits[-4:-2], digits[-2:])
    if len(digits) in {7, 8} and _create_date(*year_first):
        return dict.fromkeys(DateOrder, year_first)
    if len(digits) in {4, 6, 8}:
        numbers = [part for part in (digits[:2], digits[2:4], digits[4:]) if part]
        return _arrange_numbers(numbers, is_month_marked=False)
    return {}


def _create_date(year: str | None, month: str, day: str) -> date | None:
    full_year = PLACEHOLDER_YEAR if year is None else expand_year(year)
    if full_year is None or len(month) > 2 or len(day) > 2:
        return None
    try:
        return date(full_year, int(month), int(day))
    except ValueError:
        return None


def expand_year(digits: str) -> int | None:
    """Return the Gregorian year for two digits, or a Gregorian, ROC or Thai Buddhist year."""
    year = int(digits)
    if len(digits) == 2:
        candidates = [2000 + year, 1900 + year]
    elif year >= 100:
        candidates = [year, year + _ROC_YEAR_OFFSET, year - _BUDDHIST_YEAR_OFFSET]
    else:
        return None
    return next((value for value in candidates if _MIN_YEAR <= value <= _MAX_YEAR), None)
