"""Building blocks that simulate one business's bank rows. Independent of the forecast code."""

import math
from calendar import monthrange
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from random import Random

START_DATE = date(2024, 1, 1)
END_DATE = date(2026, 12, 31)
ALL_DAYS = [START_DATE + timedelta(offset) for offset in range((END_DATE - START_DATE).days + 1)]
BANK_HOLIDAYS = {(1, 1), (6, 19), (7, 4), (11, 11), (12, 25)}
WEEKDAYS_ONLY = (1.0, 1.0, 1.0, 1.0, 1.0, 0.0, 0.0)


@dataclass(frozen=True, slots=True)
class SimulatedRow:
    posted_date: date
    amount: Decimal
    counterparty: str
    is_on_card: bool


def shift_to_banking_day(day: date, step: int = 1) -> date:
    while day.weekday() >= 5 or (day.month, day.day) in BANK_HOLIDAYS:
        day += timedelta(step)
    return day


def list_monthly_dates(days_of_month: Iterable[int], interval_months: int = 1) -> list[date]:
    return sorted(
        date(year, month, min(day, monthrange(year, month)[1]))
        for day in days_of_month
        for year in range(START_DATE.year, END_DATE.year + 1)
        for month in range(1, 13, interval_months)
    )


class Simulation:
    """Accumulates rows. Demand has a yearly season, a trend and week-to-week persistence."""

    def __init__(self, random: Random, seasonality: float, yearly_growth: float) -> None:
        self.random = random
        self.rows: list[SimulatedRow] = []
        self.demand: dict[date, float] = {}
        # Checking flows minus their expected values, which no forecast can predict.
        self.cash_noise: dict[date, float] = defaultdict(float)
        peak_day = random.randrange(365)
        shock = 0.0
        for index, day in enumerate(ALL_DAYS):
            if day.weekday() == 0:
                shock = 0.6 * shock + random.gauss(0, 0.04)
            season = seasonality * math.cos(2 * math.pi * (index - peak_day) / 365)
            self.demand[day] = (1 + season + shock) * (1 + yearly_growth) ** (index / 365 - 1.5)

    def draw_noise(self, sigma: float) -> float:
        """Return a log-normal factor with mean 1."""
        return self.random.lognormvariate(-(sigma**2) / 2, sigma)

    def add_row(self, day: date, amount: float, counterparty: str, on_card: bool = False) -> None:
        posted_date = day if on_card else shift_to_banking_day(day)
        self.rows.append(SimulatedRow(posted_date, Decimal(f"{amount:.2f}"), counterparty, on_card))

    def record_noise(self, day: date, deviation: float, on_card: bool = False) -> None:
        if not on_card:
            self.cash_noise[shift_to_banking_day(day)] += deviation

    def add_scheduled(
        self,
        counterparty: str,
        due_dates: Iterable[date],
        amount: float,
        *,
        noise: float = 0,
        demand_share: float = 0,
        late_probability: float = 0,
        mean_late_days: float = 4,
        on_card: bool = False,
    ) -> None:
        """Add one row per due date. demand_share is the part of amount that follows demand."""
        price_rise_date = self.random.choice(ALL_DAYS)
        for due_date in due_dates:
            expected = amount * (1 + demand_share * (self.demand[due_date] - 1))
            if due_date >= price_rise_date:
                expected *= 1.04
            actual = expected * self.draw_noise(noise)
            late_days = 0
            if self.random.random() < late_probability:
                late_days = math.ceil(self.random.expovariate(1 / mean_late_days))
            self.add_row(due_date + timedelta(late_days), actual, counterparty, on_card)
            self.record_noise(due_date + timedelta(late_days), actual - expected, on_card)

    def add_daily_sales(
        self, counterparty: str, monthly_total: float, weights: Sequence[float], noise: float
    ) -> None:
        """Add each day's takings, which are deposited on the next banking day."""
        weekly_total = monthly_total * 12 / 52
        for day in ALL_DAYS:
            share = weights[day.weekday()] / sum(weights)
            if share:
                expected = weekly_total * share * self.demand[day]
                actual = expected * self.draw_noise(noise)
                self.add_row(day + timedelta(1), actual, counterparty)
                self.record_noise(day + timedelta(1), actual - expected)

    def add_random(
        self,
        prefix: str,
        monthly_total: float,
        monthly_count: float,
        *,
        counterparty_count: int = 12,
        noise: float = 0.8,
        on_card: bool = False,
    ) -> None:
        """Add rows that arrive as a Poisson process, from randomly chosen counterparties."""
        offset = self.random.expovariate(monthly_count / 30.4)
        while offset < len(ALL_DAYS):
            day = ALL_DAYS[int(offset)]
            amount = monthly_total / monthly_count * self.demand[day] * self.draw_noise(noise)
            index = self.random.randrange(counterparty_count)
            self.add_row(day, amount, f"{prefix} {index}" if index else prefix, on_card)
            self.record_noise(day, amount, on_card)
            offset += self.random.expovariate(monthly_count / 30.4)
        for day in ALL_DAYS:
            self.record_noise(day, -monthly_total / 30.4 * self.demand[day], on_card)

    def draw_monthly_dates(self) -> list[date]:
        return list_monthly_dates([self.random.randint(1, 31)])

    def draw_interval_dates(self, interval_days: int) -> list[date]:
        return ALL_DAYS[self.random.randrange(5) :: interval_days]

    def draw_active_period(self, dates: list[date]) -> list[date]:
        """Return dates, cut short at either end for a contract that starts or ends."""
        cut_index = self.random.randrange(len(dates))
        return self.random.choice([dates, dates, dates[:cut_index], dates[cut_index:]])
