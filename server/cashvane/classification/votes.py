"""The combination of several pieces of evidence into one category and confidence."""

from collections.abc import Iterable
from typing import NamedTuple

from cashvane.classification.interface import CONFIDENCE_THRESHOLD, SuggestionReason
from cashvane.classification.trades import Trade

# The share of the remaining doubt that a second, agreeing vote removes at full confidence.
AGREEMENT_WEIGHT = 0.5
# A vote at or below this confidence is a guess, and confirms nothing.
GUESS_CONFIDENCE = 0.55
# A rival category lowers the winner by RIVAL_WEIGHT times its confidence above RIVAL_CONFIDENCE.
RIVAL_CONFIDENCE = 0.65
RIVAL_WEIGHT = 1.3


class Vote(NamedTuple):
    trade: Trade
    category_key: str
    confidence: float
    limit: float
    reason: SuggestionReason

    @property
    def is_confident(self) -> bool:
        return self.confidence >= CONFIDENCE_THRESHOLD

    @property
    def is_decisive(self) -> bool:
        """Whether the evidence is strong, even if the trade's limit keeps the confidence low."""
        return self.confidence >= min(CONFIDENCE_THRESHOLD, self.limit)

    def limit_confidence(self, limit: float) -> "Vote":
        return self._replace(confidence=min(self.confidence, limit))


def combine_votes(votes: Iterable[Vote]) -> Vote | None:
    """Return the strongest category: agreement raises its confidence and a rival lowers it.

    Of two equal votes the later wins, because a name ends with its trade: "Garage Cafe".
    """
    ranked = sorted(votes, key=lambda vote: vote.confidence)
    if not ranked:
        return None
    winner = ranked.pop()
    others = [vote for vote in reversed(ranked) if vote.confidence > GUESS_CONFIDENCE]
    support = next((v.confidence for v in others if v.category_key == winner.category_key), 0.0)
    rival = next((v.confidence for v in others if v.category_key != winner.category_key), 0.0)
    confidence = winner.confidence + (1 - winner.confidence) * support * AGREEMENT_WEIGHT
    confidence -= max(rival - RIVAL_CONFIDENCE, 0.0) * RIVAL_WEIGHT
    return winner._replace(confidence=min(confidence, winner.limit))
