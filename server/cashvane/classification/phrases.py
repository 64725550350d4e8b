"""An index of known phrases, searched by whole words, inside joined words and by cut-off stem."""

from bisect import bisect_left
from collections.abc import Iterable, Sequence
from enum import StrEnum
from typing import NamedTuple

from cashvane.classification.trades import Trade

# Shorter text matches across a space only if its phrase has one: "JOE S PA" holds no "spa".
MIN_JOINED_LENGTH = 6
MIN_EMBEDDED_LENGTH = 4
MAX_EMBEDDED_LENGTH = 20
MAX_COMPLETION_COUNT = 40


class Anchor(StrEnum):
    """Where a phrase must be in the merchant's name. The value is its marker in data files."""

    ANYWHERE = ""
    START = "^"
    WHOLE_NAME = "="


class Phrase(NamedTuple):
    text: str
    word_count: int
    anchor: Anchor
    trade: Trade
    general_confidence: float
    restaurant_confidence: float


class PhraseMatch(NamedTuple):
    """A phrase found in tokens[start:end]. `weight` is below 1 for an inexact match."""

    phrase: Phrase
    start: int
    end: int
    weight: float = 1.0


class PhraseIndex:
    def __init__(self, phrases: Iterable[Phrase]) -> None:
        """Index `phrases` by their text. Of two with the same text, the first is kept."""
        self._phrases: dict[str, Phrase] = {}
        for phrase in phrases:
            self._phrases.setdefault(phrase.text, phrase)
        self._sorted_texts = sorted(self._phrases)
        self._initials = {text[:length] for text in self._phrases for length in (1, 2, 3)}

    def find_matches(self, tokens: Sequence[str]) -> list[PhraseMatch]:
        """Return the phrases made of consecutive `tokens`, except those inside a longer one."""
        matches: list[PhraseMatch] = []
        for start, token in enumerate(tokens):
            if token[:3] not in self._initials:
                continue
            match = self._find_longest_match(tokens, start)
            if match and (not matches or match.end > matches[-1].end):
                matches.append(match)
        return matches

    def find_prefix(self, token: str) -> Phrase | None:
        """Return the longest phrase that starts `token`: "pizza" for "pizzaville"."""
        for length in _get_embedded_lengths(token):
            if phrase := self._phrases.get(token[:length]):
                return phrase
        return None

    def find_suffix(self, token: str) -> Phrase | None:
        """Return the longest phrase that ends `token`: "tools" for "acmetools"."""
        for length in _get_embedded_lengths(token):
            if phrase := self._phrases.get(token[-length:]):
                return phrase
        return None

    def find_completions(self, stem: str) -> list[Phrase]:
        """Return the phrases that start with `stem`, or none when there are too many to tell."""
        first = bisect_left(self._sorted_texts, stem)
        last = bisect_left(self._sorted_texts, stem + "\uffff", first)
        if last - first > MAX_COMPLETION_COUNT:
            return []
        return [self._phrases[text] for text in self._sorted_texts[first:last]]

    def _find_longest_match(self, tokens: Sequence[str], start: int) -> PhraseMatch | None:
        longest = None
        text = ""
        for end in range(start + 1, len(tokens) + 1):
            text += tokens[end - 1]
            index = bisect_left(self._sorted_texts, text)
            if index == len(self._sorted_texts) or not self._sorted_texts[index].startswith(text):
                break
            phrase = self._phrases.get(text)
            if (
                phrase
                and (phrase.anchor is Anchor.ANYWHERE or start == 0)
                and (end - start <= phrase.word_count or len(text) >= MIN_JOINED_LENGTH)
            ):
                longest = PhraseMatch(phrase, start, end)
        return longest


def _get_embedded_lengths(token: str) -> range:
    """Return the lengths to try, longest first, leaving at least two other letters."""
    return range(min(len(token) - 2, MAX_EMBEDDED_LENGTH), MIN_EMBEDDED_LENGTH - 1, -1)
