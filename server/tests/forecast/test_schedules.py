from datetime import date, timedelta

import pytest

from cashvane.forecast.schedules import IntervalSchedule, MonthlySchedule, WeekendShift, list_days


@pytest.mark.parametrize(
    "schedule",
    [
        IntervalSchedule(date(2026, 6, 5), 14),
        MonthlySchedule((1,), WeekendShift.PREVIOUS_WEEKDAY),
        MonthlySchedule((15, 31), WeekendShift.NEXT_WEEKDAY),
        MonthlySchedule((1,), WeekendShift.PREVIOUS_WEEKDAY, interval_months=3, anchor_month=1),
        MonthlySchedule((31,), WeekendShift.NEXT_WEEKDAY, interval_months=3, anchor_month=3),
    ],
    ids=str,
)
def test_each_distance_is_to_the_nearest_listed_due_date(schedule):
    dates = list_days(date(2022, 1, 1), date(2023, 12, 31))
    due_dates = schedule.list_dates(dates[0] - timedelta(200), dates[-1] + timedelta(200))

    distances = list(schedule.generate_distances(dates))

    assert distances == [min(abs((day - due).days) for due in due_dates) for day in dates]
