"""Pairs the two sides of transfers between a user's own accounts."""

from collections import defaultdict, deque
from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

MAX_DISTANCE_DAYS = 3


class TransferCandidate(NamedTuple):
    """A posted transaction that may be paired. `pair_id` is its current pair, if any."""

    id: UUID
    account_id: UUID
    currency: str
    posted_date: date
    amount: Decimal
    pair_id: UUID | None = None


def find_transfer_pairs(candidates: Iterable[TransferCandidate]) -> dict[UUID, UUID]:
    """Return the id of each paired candidate's other side, with an entry for both sides.

    A pair has opposite amounts in one currency and different accounts. Pairs are one-to-one,
    closest date first; at an equal distance a current pair is kept.
    """
    groups: defaultdict[tuple[str, Decimal], list[TransferCandidate]] = defaultdict(list)
    for candidate in candidates:
        groups[candidate.currency, candidate.amount].append(candidate)

    pair_ids: dict[UUID, UUID] = {}
    for (currency, amount), inflows in groups.items():
        if amount > 0 and (outflows := groups.get((currency, -amount))):
            pair_ids.update(_pair_by_distance(outflows, inflows))
    return pair_ids


def _pair_by_distance(
    outflows: list[TransferCandidate], inflows: list[TransferCandidate]
) -> dict[UUID, UUID]:
    outflows = sorted(outflows, key=_get_sort_key)
    inflows = sorted(inflows, key=_get_sort_key)
    pair_ids: dict[UUID, UUID] = {}
    for distance in range(MAX_DISTANCE_DAYS + 1):
        for find_pairs in (_find_current_pairs, _find_new_pairs):
            for outflow, inflow in find_pairs(outflows, inflows, distance):
                pair_ids[outflow.id] = inflow.id
                pair_ids[inflow.id] = outflow.id
            outflows = [outflow for outflow in outflows if outflow.id not in pair_ids]
            inflows = [inflow for inflow in inflows if inflow.id not in pair_ids]
    return pair_ids


def _get_sort_key(candidate: TransferCandidate) -> tuple[date, UUID]:
    return candidate.posted_date, candidate.id


def _find_current_pairs(
    outflows: list[TransferCandidate], inflows: list[TransferCandidate], distance: int
) -> list[tuple[TransferCandidate, TransferCandidate]]:
    inflows_by_pair_id = {inflow.pair_id: inflow for inflow in inflows}
    return [
        (outflow, inflow)
        for outflow in outflows
        if (inflow := inflows_by_pair_id.get(outflow.id))
        and abs((inflow.posted_date - outflow.posted_date).days) == distance
    ]


def _find_new_pairs(
    outflows: list[TransferCandidate], inflows: list[TransferCandidate], distance: int
) -> list[tuple[TransferCandidate, TransferCandidate]]:
    """Pair rows exactly `distance` days apart, preferring an inflow after its outflow."""
    # One queue per day and account keeps this linear when many rows share an amount.
    queues_by_day: defaultdict[int, dict[UUID, deque[TransferCandidate]]] = defaultdict(dict)
    for inflow in inflows:
        queues = queues_by_day[inflow.posted_date.toordinal()]
        queues.setdefault(inflow.account_id, deque()).append(inflow)

    pairs = []
    for outflow in outflows:
        outflow_day = outflow.posted_date.toordinal()
        matching_queues = [
            queue
            for day in (outflow_day + distance, outflow_day - distance)
            for account_id, queue in queues_by_day[day].items()
            if queue and account_id != outflow.account_id
        ]
        if matching_queues:
            pairs.append((outflow, matching_queues[0].popleft()))
    return pairs
