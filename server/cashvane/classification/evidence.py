"""The search for merchants and trade words in a payee's tokens."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import takewhile

from cashvane.classification.descriptors import Descriptor
from cashvane.classification.phrases import (
    MIN_EMBEDDED_LENGTH,
    Anchor,
    Phrase,
    PhraseIndex,
    PhraseMatch,
)
from cashvane.classification.text import compact_text, split_tokens

# Card networks cut a merchant's name at 22 or 25 characters; a trailing space is trimmed.
CUT_DESCRIPTION_LENGTHS = range(21, 26)
MIN_STORE_NUMBER_LENGTH = 3
MIN_REFERENCE_LENGTH = 5
MAX_SHORT_WORD_LENGTH = 3
MIN_MERCHANT_STEM_LENGTH = 10
MIN_JOINED_MERCHANT_LENGTH = 7
PARTIAL_NAME_WEIGHT = 0.45
INEXACT_MERCHANT_WEIGHT = 0.92
SHORT_CUT_WORD_WEIGHT = 0.88
MIN_SUPERSEDING_WEIGHT = 0.7
# The weight of an inexact trade word, by the number of letters that matched.
STEM_WEIGHTS = {2: 0.35, 3: 0.6, 4: 0.85, 5: 0.95}
EMBEDDED_WEIGHTS = {4: 0.55, 5: 0.75, 6: 0.85, 7: 0.92}


@dataclass(frozen=True, slots=True)
class Payee:
    """The tokens of a payee's text, without long references.

    `compact_names` are the merchant key and the text before the first store number. `cut_end` is
    the index after the token that the bank may have cut, or 0 if there is none.
    """

    tokens: Sequence[str]
    compact_names: tuple[str, str]
    cut_end: int


def create_payee(descriptor: Descriptor, merchant_key: str) -> Payee:
    tokens = split_tokens(descriptor.payee_text.replace("DES:", " "))
    compact_key = compact_text(merchant_key)
    if len(tokens) > 1 and tokens[0] in ("the", "www"):
        compact_key = compact_key.removeprefix(tokens.pop(0))
    leading_tokens = takewhile(lambda token: not _is_number(token, MIN_STORE_NUMBER_LENGTH), tokens)
    compact_names = (compact_key, "".join(leading_tokens))
    tokens[1:] = [token for token in tokens[1:] if not _is_number(token, MIN_REFERENCE_LENGTH)]
    is_cut = len(descriptor.text) in CUT_DESCRIPTION_LENGTHS and descriptor.text.isascii()
    return Payee(tokens, compact_names, cut_end=len(tokens) if is_cut else 0)


def find_merchants(index: PhraseIndex, payee: Payee) -> list[PhraseMatch]:
    """Return the known merchants in `payee`, in order of position."""
    matches = [_weigh_anchor(match, payee) for match in index.find_matches(payee.tokens)]
    exact_trades = [match.phrase.trade for match in matches if match.weight == 1]
    completion = _complete_cut_merchant(index, payee)
    if completion and completion.phrase.trade not in exact_trades:
        return [completion, *matches]
    if exact_trades or not payee.tokens:
        return matches
    prefix = index.find_prefix(payee.tokens[0])
    if prefix and prefix.anchor is Anchor.ANYWHERE:
        is_distinctive = len(prefix.text) >= MIN_JOINED_MERCHANT_LENGTH
        weight = INEXACT_MERCHANT_WEIGHT if is_distinctive else PARTIAL_NAME_WEIGHT
        return [PhraseMatch(prefix, 0, 1, weight)]
    return matches


def find_trade_words(index: PhraseIndex, payee: Payee) -> list[PhraseMatch]:
    """Return the trade words in `payee`: whole, cut off at its end, or inside a joined word."""
    matches = [_weigh_cut_word(match, payee) for match in index.find_matches(payee.tokens)]
    matched_indexes = {position for match in matches for position in range(match.start, match.end)}
    is_end_unmatched = payee.cut_end > 0 and payee.cut_end - 1 not in matched_indexes
    if is_end_unmatched and (completion := _complete_cut_word(index, payee)):
        matches = [match for match in matches if not _is_superseded(match, completion)]
        matches.append(completion)
    for position, token in enumerate(payee.tokens):
        if len(token) > MIN_EMBEDDED_LENGTH + 1 and position not in matched_indexes:
            matches.extend(_find_embedded_words(index, token, position))
    return matches


def _is_number(token: str, min_length: int) -> bool:
    return len(token) >= min_length and token.isdigit()


def _weigh_anchor(match: PhraseMatch, payee: Payee) -> PhraseMatch:
    """Weaken a name that is also an ordinary word when other words follow it: "SHELL BEACH"."""
    if match.phrase.anchor is Anchor.WHOLE_NAME and match.phrase.text not in payee.compact_names:
        return match._replace(weight=PARTIAL_NAME_WEIGHT)
    return match


def _weigh_cut_word(match: PhraseMatch, payee: Payee) -> PhraseMatch:
    """Weaken a short word at the cut, which may start another: "PUB" for "PUBLISHING"."""
    if match.end == payee.cut_end and len(match.phrase.text) <= MAX_SHORT_WORD_LENGTH:
        return match._replace(weight=SHORT_CUT_WORD_WEIGHT)
    return match


def _is_superseded(match: PhraseMatch, completion: PhraseMatch) -> bool:
    """Return whether `completion` changes the meaning of a word: "RESTAURANT SUPP"."""
    is_same_category = match.phrase.trade.general_key == completion.phrase.trade.general_key
    is_plausible = completion.weight >= MIN_SUPERSEDING_WEIGHT
    return match.start >= completion.start and is_plausible and not is_same_category


def _find_embedded_words(index: PhraseIndex, token: str, position: int) -> list[PhraseMatch]:
    phrases = filter(None, (index.find_prefix(token), index.find_suffix(token)))
    return [
        PhraseMatch(phrase, position, position + 1, _get_weight(EMBEDDED_WEIGHTS, len(phrase.text)))
        for phrase in phrases
    ]


def _complete_cut_merchant(index: PhraseIndex, payee: Payee) -> PhraseMatch | None:
    stem = "".join(payee.tokens[: payee.cut_end])
    if len(stem) < MIN_MERCHANT_STEM_LENGTH:
        return None
    completions = index.find_completions(stem)
    if len({phrase.trade.name for phrase in completions}) != 1:
        return None
    return PhraseMatch(completions[0], 0, payee.cut_end, INEXACT_MERCHANT_WEIGHT)


def _complete_cut_word(index: PhraseIndex, payee: Payee) -> PhraseMatch | None:
    end = payee.cut_end
    for start in range(max(end - 2, 0), end):
        stem = "".join(payee.tokens[start:end])
        word_count = end - start
        completions = [
            phrase for phrase in index.find_completions(stem) if phrase.word_count == word_count
        ]
        if completions and len(stem) >= min(STEM_WEIGHTS):
            phrase, share = _select_common_trade(completions)
            letter_count = len(payee.tokens[end - 1]) + 2 * (word_count - 1)
            return PhraseMatch(phrase, start, end, share * _get_weight(STEM_WEIGHTS, letter_count))
    return None


def _select_common_trade(phrases: list[Phrase]) -> tuple[Phrase, float]:
    """Return the shortest phrase of the most frequent general category, and that one's share."""
    key, count = Counter(phrase.trade.general_key for phrase in phrases).most_common(1)[0]
    candidates = (phrase for phrase in phrases if phrase.trade.general_key == key)
    return min(candidates, key=lambda phrase: len(phrase.text)), count / len(phrases)


def _get_weight(weights: dict[int, float], letter_count: int) -> float:
    return weights[min(letter_count, max(weights))]
