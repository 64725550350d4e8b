"""Recurring activity. A schedule's row depends only on its date, never on today's."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from random import Random

from dev.fake_bank.schemas import FakeTransaction

MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY = range(7)

NAME_PREFIXES = ("ALDER", "BRIGHT", "COPPER", "FERN", "HOLLOW", "LARK", "MILL", "NORTH", "WILLOW")
NAME_SUFFIXES = ("BROOK", "CREST", "FIELD", "GATE", "HAVEN", "RIDGE", "STONE", "WOOD")
NAME_ENDINGS = ("ANNEX", "COLLECTIVE", "GOODS", "GUILD", "MAKERS", "OUTPOST", "UNION", "WORKS")

Recurrence = Callable[[date, Random], bool]


def repeat_weekly(*weekdays: int) -> Recurrence:
    return lambda day, _: day.weekday() in weekdays


def repeat_biweekly(weekday: int) -> Recurrence:
    return lambda day, _: day.weekday() == weekday and day.toordinal() // 7 % 2 == 0


def repeat_monthly(day_of_month: int, interval_months: int = 1) -> Recurrence:
    return lambda day, _: day.day == day_of_month and count_months(day) % interval_months == 0


def repeat_randomly(times_per_month: float) -> Recurrence:
    return lambda _, generator: generator.random() < times_per_month / 30


def count_months(day: date) -> int:
    """Return the number of months from January 2026 to `day`."""
    return (day.year - 2026) * 12 + day.month - 1


@dataclass(frozen=True)
class Schedule:
    """`amount` varies by up to the fraction `spread`.

    In `description`, `{number}` is random and `{name}` is a merchant that no classifier knows.
    With `transfer_account`, that account gets the opposite amount on the same day.
    """

    account: str
    description: str
    recurrence: Recurrence
    amount: float | Callable[[date], float]
    spread: float = 0
    merchant_category_code: str | None = None
    transfer_account: str | None = None
    one_time: bool = False

    def build_transaction(
        self, day: date, generator: Random, reference: str, decimal_places: int
    ) -> FakeTransaction | None:
        if not self.recurrence(day, generator):
            return None
        base_amount = self.amount(day) if callable(self.amount) else self.amount
        amount = base_amount * (1 + generator.uniform(-self.spread, self.spread))
        prefix, suffix, ending = map(generator.choice, (NAME_PREFIXES, NAME_SUFFIXES, NAME_ENDINGS))
        description = self.description.format(
            number=generator.randrange(1000, 10_000), name=f"{prefix}{suffix} {ending}"
        )
        return FakeTransaction(
            reference=reference,
            posted_date=day,
            amount=round(Decimal(amount), decimal_places),
            description=description,
            merchant_category_code=self.merchant_category_code,
        )
