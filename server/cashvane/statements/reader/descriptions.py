"""Builds a transaction's description from the text fields of a row."""

import re
import string
import unicodedata
from collections.abc import Iterable

from cashvane.transactions.models import MAX_DESCRIPTION_LENGTH

_MIN_REPEATED_NAME_LENGTH = 4
_FULL_WIDTH_OFFSET = 0xFEE0
# Chinese punctuation stays full width; Latin merchant names become ordinary text.
_TO_HALF_WIDTH = {
    ord(character) + _FULL_WIDTH_OFFSET: character
    for character in string.ascii_letters + string.digits + "*.-/&#@'"
}
_CONTROL_CHARACTERS = re.compile("[\x00-\x1f\x7f\u200b\ufeff]")


def clean_text(text: str) -> str:
    """Return `text` composed, with half-width Latin letters and single spaces."""
    if not text.isascii():
        text = unicodedata.normalize("NFC", text).translate(_TO_HALF_WIDTH)
    if not text.isprintable():
        text = _CONTROL_CHARACTERS.sub(" ", text)
    return " ".join(text.split())


def join_description(fields: Iterable[str]) -> str:
    """Join `fields` in order, leaving out those that repeat what is already there."""
    description = ""
    for field in fields:
        text = clean_text(field[:MAX_DESCRIPTION_LENGTH])
        if not description or text.casefold().startswith(description.casefold()):
            # Banks cut a name short and give it in full in the memo.
            description = text
        elif text.casefold() not in description.casefold():
            description = f"{description} {_remove_repeated_name(text, description)}"
    return description[:MAX_DESCRIPTION_LENGTH].rstrip()


def _remove_repeated_name(text: str, name: str) -> str:
    if len(name) < _MIN_REPEATED_NAME_LENGTH or name not in text:
        return text
    return clean_text(text.replace(name, " ")).strip(" ;:,-")
