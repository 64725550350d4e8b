"""Fine-grained trades, each mapped to one category of the general and restaurant sets."""

from dataclasses import dataclass
from enum import StrEnum


class InflowMeaning(StrEnum):
    """What money received from a merchant of a trade is."""

    REFUND = "refund"
    PAYOUT = "payout"
    PAYOUT_IF_SETTLED = "payout_if_settled"


@dataclass(frozen=True, slots=True)
class Trade:
    """A limit is the highest confidence that any evidence of the trade reaches in that set."""

    name: str
    general_key: str
    restaurant_key: str
    general_limit: float
    restaurant_limit: float
    inflow_meaning: InflowMeaning

    def is_payout(self, *, is_settlement: bool) -> bool:
        """Return whether money received is a payout; `is_settlement` marks a bank payment."""
        if self.inflow_meaning is InflowMeaning.PAYOUT_IF_SETTLED:
            return is_settlement
        return self.inflow_meaning is InflowMeaning.PAYOUT
