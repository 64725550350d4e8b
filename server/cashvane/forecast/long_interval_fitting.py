"""Fits a yearly or half-yearly schedule to a few payments.

Two dates are weak evidence, so the limits on the dates depend on how similar the amounts are.
"""

from calendar import SATURDAY
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from dateutil.relativedelta import relativedelta

from cashvane.forecast.extra_payments import ExtraPayment
from cashvane.forecast.lunar_new_year import LunarNewYearSchedule, find_lead_days
from cashvane.forecast.schedule_fitting import FREQUENCY_LIMITS, MIN_OCCURRENCE_COUNT, ScheduleFit
from cashvane.forecast.schedules import (
    OCCURRENCES_PER_YEAR,
    Frequency,
    MonthlySchedule,
    WeekendShift,
)

MIN_YEARLY_OCCURRENCE_COUNT = 2
# Pairs of a distance from the anniversary in days and a ratio of the amounts. One pair must hold.
YEARLY_LIMITS = ((3, 1.5), (7, 1.2), (14, 1.01))
MAX_HALF_YEARLY_AMOUNT_RATIO = 1.5
# A year-end bonus is paid at most this many days before Lunar New Year, and varies with profit.
MAX_LUNAR_LEAD_DAYS = 28
MAX_LUNAR_AMOUNT_RATIO = 2


@dataclass(frozen=True, slots=True)
class LongIntervalPart:
    fit: ScheduleFit
    # Oldest first.
    payments: list[ExtraPayment]


def find_long_interval_parts(
    payments: list[ExtraPayment], observes_lunar_new_year: bool
) -> list[LongIntervalPart]:
    """Return the parts that explain all of payments (oldest first), or none.

    One counterparty can have several yearly bills, such as two installments of a property tax.
    """
    if half_yearly_part := _fit_half_yearly(payments):
        return [half_yearly_part]
    parts: list[LongIntervalPart] = []
    while payments:
        calendar_part = _fit_yearly(payments)
        lunar_part = _fit_lunar(payments) if observes_lunar_new_year else None
        candidates = [part for part in (calendar_part, lunar_part) if part]
        if not candidates:
            return []
        parts.append(min(candidates, key=lambda part: part.fit.total_error))
        payments = [payment for payment in payments if payment not in parts[-1].payments]
    return parts


def _fit_half_yearly(payments: list[ExtraPayment]) -> LongIntervalPart | None:
    if len(payments) < MIN_OCCURRENCE_COUNT:
        return None
    if _compute_amount_ratio(payments) > MAX_HALF_YEARLY_AMOUNT_RATIO:
        return None
    fit = _fit_calendar_schedule(payments, Frequency.SEMIANNUAL)
    is_regular = fit.total_error <= FREQUENCY_LIMITS[Frequency.SEMIANNUAL].tolerance
    return LongIntervalPart(fit, payments) if is_regular else None


def _fit_yearly(payments: list[ExtraPayment]) -> LongIntervalPart | None:
    """Fit the last of payments and those near its anniversaries.

    Only the latest two decide, so the result stays the same when a third leaves the lookback.
    """
    last_date = payments[-1].posted_date
    anniversaries = [last_date - relativedelta(years=year_count) for year_count in range(3)]
    tolerance = timedelta(FREQUENCY_LIMITS[Frequency.ANNUAL].tolerance)
    matched_payments = [
        payment
        for payment in payments
        if any(abs(payment.posted_date - day) <= tolerance for day in anniversaries)
    ]
    if len(matched_payments) < MIN_YEARLY_OCCURRENCE_COUNT:
        return None
    latest_payments = matched_payments[-MIN_YEARLY_OCCURRENCE_COUNT:]
    fit = _fit_calendar_schedule(latest_payments, Frequency.ANNUAL)
    ratio = _compute_amount_ratio(latest_payments)
    if any(fit.total_error <= days and ratio <= max_ratio for days, max_ratio in YEARLY_LIMITS):
        return LongIntervalPart(fit, matched_payments)
    return None


def _fit_calendar_schedule(payments: Sequence[ExtraPayment], frequency: Frequency) -> ScheduleFit:
    """The bill is due on the earliest of its past days, and total_error is their range."""
    interval_months = 12 // OCCURRENCES_PER_YEAR[frequency]
    # Each posting date, moved to the period of the last one.
    dates = [
        payment.posted_date + relativedelta(months=interval_months * index)
        for index, payment in enumerate(reversed(payments))
    ]
    due_date = min(dates)
    posts_on_weekends = any(payment.posted_date.weekday() >= SATURDAY for payment in payments)
    shift = WeekendShift.NONE if posts_on_weekends else WeekendShift.PREVIOUS_WEEKDAY
    return ScheduleFit(
        frequency=frequency,
        schedule=MonthlySchedule((due_date.day,), shift, interval_months, due_date.month),
        last_due_date=due_date,
        unmatched_dates=frozenset(),
        total_error=(max(dates) - due_date).days,
    )


def _fit_lunar(payments: list[ExtraPayment]) -> LongIntervalPart | None:
    """Fit the last of payments and the others that shortly precede a Lunar New Year."""
    lead_days_by_payment = {
        payment: lead_days
        for payment in payments
        if (lead_days := find_lead_days(payment.posted_date, MAX_LUNAR_LEAD_DAYS)) is not None
    }
    if (
        payments[-1] not in lead_days_by_payment
        or len(lead_days_by_payment) < MIN_YEARLY_OCCURRENCE_COUNT
    ):
        return None
    previous, last = list(lead_days_by_payment)[-MIN_YEARLY_OCCURRENCE_COUNT:]
    previous_new_year = previous.posted_date + timedelta(lead_days_by_payment[previous])
    last_new_year = last.posted_date + timedelta(lead_days_by_payment[last])
    if last_new_year.year != previous_new_year.year + 1:
        return None
    if _compute_amount_ratio([previous, last]) > MAX_LUNAR_AMOUNT_RATIO:
        return None
    lead_days = max(lead_days_by_payment[previous], lead_days_by_payment[last])
    fit = ScheduleFit(
        frequency=Frequency.ANNUAL,
        schedule=LunarNewYearSchedule(lead_days),
        last_due_date=last_new_year - timedelta(lead_days),
        unmatched_dates=frozenset(),
        total_error=abs(lead_days_by_payment[last] - lead_days_by_payment[previous]),
    )
    return LongIntervalPart(fit, list(lead_days_by_payment))


def _compute_amount_ratio(payments: Sequence[ExtraPayment]) -> float:
    amounts = [payment.amount for payment in payments]
    return max(amounts) / min(amounts)
