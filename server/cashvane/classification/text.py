"""Case, width and accent folding, and tokenization shared by descriptions and data files."""

import re
import unicodedata

MAX_DESCRIPTION_LENGTH = 200
HAN_RANGE = "\u3400-\u9fff"

_IGNORED_CHARACTERS = re.compile("[\u0300-\u036f'’`]")
_TOKEN = re.compile(rf"[{HAN_RANGE}]|[^\W\d_{HAN_RANGE}]+|\d+")


def limit_description(description: str) -> str:
    """Return the first MAX_DESCRIPTION_LENGTH characters of `description`, in half width."""
    return unicodedata.normalize("NFKC", description).strip()[:MAX_DESCRIPTION_LENGTH]


def fold_text(text: str) -> str:
    """Return `text` in lower case and half width, without accents or apostrophes."""
    if text.isascii():
        return text.lower().replace("'", "").replace("`", "")
    return _IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKD", text).casefold())


def split_tokens(text: str) -> list[str]:
    """Split `text` into folded words, digit runs and single Han characters."""
    return _TOKEN.findall(fold_text(text))


def compact_text(text: str) -> str:
    """Return the tokens of `text` joined, so that "Wal-Mart" and "WALMART" are equal."""
    return "".join(split_tokens(text))
