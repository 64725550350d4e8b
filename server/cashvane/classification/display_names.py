"""Capitalization and spelling of a merchant's name for display."""

import re
from collections.abc import Sequence
from functools import cache
from pathlib import Path

SPELLINGS_PATH = Path(__file__).parent / "data" / "spellings.txt"

_ACRONYM = re.compile(r"[^AEIOUY\W]{2,4}|\w&\w")
_LOWERCASE_WORDS = frozenset({"and", "at", "by", "for", "from", "in", "of", "on", "to"})


def format_name(words: Sequence[str]) -> str:
    return " ".join(_format_word(word, is_first=index == 0) for index, word in enumerate(words))


def _format_word(word: str, *, is_first: bool) -> str:
    lowercase_word = word.lower()
    if spelling := _load_spellings().get(lowercase_word):
        return spelling
    if not is_first and lowercase_word in _LOWERCASE_WORDS:
        return lowercase_word
    is_mixed_case = not word.isupper() and not word.islower()
    if is_mixed_case or _ACRONYM.fullmatch(word) or not word[-1].isascii():
        return word
    return "-".join(part.capitalize() for part in word.split("-"))


@cache
def _load_spellings() -> dict[str, str]:
    lines = SPELLINGS_PATH.read_text(encoding="utf-8").splitlines()
    entries = (line.split(" = ") for line in lines if line and not line.startswith("#"))
    return {entry[0].lower(): entry[-1] for entry in entries}
