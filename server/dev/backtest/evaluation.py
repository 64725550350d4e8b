"""Measures the forecast and a straight line at the average burn against simulated cash."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from statistics import fmean

from dateutil.relativedelta import relativedelta

from cashvane.forecast.calculation import compute_forecast
from cashvane.forecast.ledger import ZERO
from dev.backtest.businesses import CHECKING_ID, Business, generate_business

EVALUATED_DAYS = 30
BURN_WINDOW_MONTHS = 3
DAYS_PER_MONTH = Decimal("30.4375")
# A 41-day step varies the weekday, the day of the month and the season.
FORECAST_DATES = [date(2025, 7, 2) + timedelta(41 * index) for index in range(12)]


@dataclass(frozen=True, slots=True)
class BusinessResult:
    """Mean absolute daily errors over every forecast date."""

    kind: str
    forecast_error: float
    straight_line_error: float
    # The error of an oracle that knows every expected value and every scheduled posting date.
    oracle_error: float

    @property
    def error_ratio(self) -> float:
        return self.forecast_error / self.straight_line_error


def evaluate_business(seed: int) -> BusinessResult:
    business = generate_business(seed)
    cash_flows: dict[date, Decimal] = defaultdict(Decimal)
    for entry in business.entries:
        if entry.account_id == CHECKING_ID:
            cash_flows[entry.posted_date] += entry.amount

    forecast_errors: list[Decimal] = []
    straight_line_errors: list[Decimal] = []
    oracle_errors: list[float] = []
    for today in FORECAST_DATES:
        forecast = compute_forecast(business.build_ledger(today), [], today)
        if forecast.projection is None:
            raise ValueError(f"seed {seed} has forecast status {forecast.status} on {today}")
        daily_burn = _compute_monthly_burn(business, today) / DAYS_PER_MONTH
        actual_cash = straight_line_cash = business.get_balance(CHECKING_ID, today)
        accumulated_noise = 0.0
        for offset in range(1, EVALUATED_DAYS + 1):
            day = today + timedelta(offset)
            actual_cash += cash_flows[day]
            straight_line_cash -= daily_burn
            forecast_errors.append(abs(forecast.projection.balances[day] - actual_cash))
            straight_line_errors.append(abs(straight_line_cash - actual_cash))
            accumulated_noise += business.cash_noise[day]
            oracle_errors.append(abs(accumulated_noise))
    return BusinessResult(
        business.kind, fmean(forecast_errors), fmean(straight_line_errors), fmean(oracle_errors)
    )


def compute_pooled_ratio(results: list[BusinessResult]) -> float:
    """Return the mean forecast error divided by the mean straight-line error."""
    forecast_error = fmean(result.forecast_error for result in results)
    return forecast_error / fmean(result.straight_line_error for result in results)


def _compute_monthly_burn(business: Business, today: date) -> Decimal:
    """Both sides of a payment to a connected card post on one date, so they cancel."""
    end = today.replace(day=1)
    start = end - relativedelta(months=BURN_WINDOW_MONTHS)
    amounts = (entry.amount for entry in business.entries if start <= entry.posted_date < end)
    return -sum(amounts, ZERO) / BURN_WINDOW_MONTHS
