"""Identifies recurring items across requests, although their amounts drift.

An item key is "<series digest>-<amount in hundredths>". One counterparty can have several items,
so a stored key dismisses the item with the same digest whose amount is closest to the key's.
"""

from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass
from hashlib import sha256
from itertools import product
from typing import Protocol

from cashvane.forecast.recurring import RecurringItem
from cashvane.forecast.schedule_fitting import ScheduleFit
from cashvane.forecast.schedules import LAST_DAY_OF_MONTH, Frequency, MonthlySchedule

ITEM_KEY_PATTERN = r"^[0-9a-f]{16}-[0-9]{1,20}$"
# A dismissal does not apply to an item whose amount differs by more than these factors.
MAX_FIXED_AMOUNT_DRIFT = 1.1
MAX_VARIABLE_AMOUNT_DRIFT = 1.5
# One counterparty can have equal yearly bills, so their digests name the month and the day.
ANNUAL_LABELS = {
    (month, day): f"{Frequency.ANNUAL}|{month}|{day}"
    for month, day in product(range(1, 13), range(1, LAST_DAY_OF_MONTH + 1))
}
SCHEDULE_LABELS = (*Frequency, *ANNUAL_LABELS.values())


@dataclass(frozen=True, slots=True)
class KeyedItem:
    key: str
    item: RecurringItem
    is_dismissed: bool

    @property
    def is_amount_fixed(self) -> bool:
        return self.item.is_amount_fixed


class Dismissible(Protocol):
    @property
    def key(self) -> str: ...

    @property
    def is_amount_fixed(self) -> bool: ...


def apply_dismissals(items: list[RecurringItem], dismissed_keys: Iterable[str]) -> list[KeyedItem]:
    """Return items with their keys. A dismissed item keeps the key that dismissed it."""
    keyed_items = [KeyedItem(_build_key(item), item, is_dismissed=False) for item in items]
    for dismissed_key in sorted(dismissed_keys):
        index = find_item_index(keyed_items, dismissed_key)
        if index is not None:
            keyed_items[index] = KeyedItem(dismissed_key, items[index], is_dismissed=True)
    return keyed_items


def translate_item_keys(item_keys: Collection[str], aliases: Mapping[str, str]) -> set[str]:
    """Return the keys that the items of the counterparties in `aliases` have under their alias."""
    if not item_keys:
        return set()
    digests = {
        _build_digest(key, is_income, label): _build_digest(alias, is_income, label)
        for (key, alias), is_income, label in product(
            aliases.items(), (False, True), SCHEDULE_LABELS
        )
    }
    return {
        f"{digests[digest]}-{amount}"
        for digest, amount in map(_parse_key, item_keys)
        if digest in digests
    }


def _build_key(item: RecurringItem) -> str:
    digest = _build_digest(item.counterparty_key, item.amount > 0, _get_schedule_label(item.fit))
    return f"{digest}-{round(abs(item.amount) * 100)}"


def _get_schedule_label(fit: ScheduleFit) -> str:
    if fit.frequency is Frequency.ANNUAL and isinstance(fit.schedule, MonthlySchedule):
        return ANNUAL_LABELS[fit.schedule.anchor_month, fit.schedule.days_of_month[0]]
    return fit.frequency


def _build_digest(counterparty_key: str, is_income: bool, schedule_label: str) -> str:
    return sha256(f"{counterparty_key}|{is_income}|{schedule_label}".encode()).hexdigest()[:16]


def find_item_index(items: Sequence[Dismissible], key: str) -> int | None:
    """Return the index of the item that key identifies, or None if there is no such item."""
    digest, amount = _parse_key(key)
    distance_by_index: dict[int, int] = {}
    for index, item in enumerate(items):
        item_digest, item_amount = _parse_key(item.key)
        smaller, larger = sorted((amount, item_amount))
        max_drift = MAX_FIXED_AMOUNT_DRIFT if item.is_amount_fixed else MAX_VARIABLE_AMOUNT_DRIFT
        if item_digest == digest and larger <= smaller * max_drift:
            distance_by_index[index] = larger - smaller
    return min(distance_by_index, key=distance_by_index.__getitem__, default=None)


def _parse_key(key: str) -> tuple[str, int]:
    digest, amount = key.split("-")
    return digest, int(amount)
