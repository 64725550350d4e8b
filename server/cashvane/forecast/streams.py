"""Sums the everyday rows of an account by day, in streams that are projected separately."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from cashvane.forecast.kernels import Floats
from cashvane.forecast.ledger import EverydayRows, LedgerAccount
from cashvane.forecast.periods import LOOKBACK_WEEK_COUNT, RECENT_WEEK_COUNT

MIN_WEEK_COUNT = 4
# A counterparty with this many rows a week, such as a card processor, is steady.
MIN_STEADY_WEEKLY_ROW_COUNT = 3
MIN_STEADY_WEEK_COUNT = 2
# Daily totals are capped at this multiple of the second largest.
OUTLIER_RATIO = 2


@dataclass(frozen=True, slots=True)
class Stream:
    """One account's inflow or outflow, from its steady counterparties or from all the others."""

    sign: int
    is_steady: bool
    # A date ordinal.
    first_day: int
    # Unsigned, with one row per week and one column per day from first_day on.
    totals: Floats

    def get_weekly_totals(self) -> Floats:
        weekly_totals: Floats = self.totals.sum(axis=1)
        return weekly_totals

    def get_weekly_mean(self) -> float:
        return float(self.totals.sum()) / len(self.totals)

    def compute_weekday_shares(self) -> Floats:
        """Return the share of each column in the recent weeks, or in all if those are empty."""
        recent_totals = self.totals[-RECENT_WEEK_COUNT:]
        totals = recent_totals if recent_totals.any() else self.totals
        shares: Floats = totals.sum(axis=0) / totals.sum()
        return shares

    def get_week_midpoints(self) -> Floats:
        """Return the ordinal of each week's middle day."""
        return self.first_day + 3 + 7 * np.arange(len(self.totals), dtype=np.float64)


def build_streams(account: LedgerAccount, rows: EverydayRows) -> list[Stream]:
    history_week_count = (account.data_end - account.data_start).days // 7
    week_count = max(MIN_WEEK_COUNT, min(LOOKBACK_WEEK_COUNT, history_week_count))
    # data_end is left out because the bank can still add rows to it.
    end_day = account.data_end.toordinal()
    first_day = end_day - 7 * week_count
    is_in_window = (rows.days >= first_day) & (rows.days < end_day)

    streams: list[Stream] = []
    for sign in (1, -1):
        is_selected = is_in_window & (rows.amounts * sign > 0)
        offsets, amounts = rows.days[is_selected] - first_day, rows.amounts[is_selected] * sign
        steady_mask = _mark_steady_rows(rows.counterparty_ids[is_selected], offsets)
        for is_steady, mask in ((True, steady_mask), (False, ~steady_mask)):
            totals = np.bincount(offsets[mask], amounts[mask], 7 * week_count).astype(np.float64)
            # Old totals of the other counterparties can be a funding round; steady ones, a season.
            totals = _cap_outliers(totals, week_count if is_steady else RECENT_WEEK_COUNT)
            if totals.any():
                streams.append(Stream(sign, is_steady, first_day, totals.reshape(week_count, 7)))
    return streams


def _mark_steady_rows(
    counterparty_ids: NDArray[np.int64], offsets: NDArray[np.int64]
) -> NDArray[np.bool_]:
    """Count over each counterparty's own period, so a new card processor continues the old one."""
    row_counts = np.bincount(counterparty_ids)
    first_offsets = np.full(len(row_counts), 7 * LOOKBACK_WEEK_COUNT)
    last_offsets = np.zeros_like(first_offsets)
    np.minimum.at(first_offsets, counterparty_ids, offsets)
    np.maximum.at(last_offsets, counterparty_ids, offsets)
    week_counts = np.maximum((last_offsets - first_offsets) / 7, MIN_STEADY_WEEK_COUNT)
    is_steady: NDArray[np.bool_] = row_counts >= MIN_STEADY_WEEKLY_ROW_COUNT * week_counts
    return is_steady[counterparty_ids]


def _cap_outliers(daily_totals: Floats, reference_week_count: int) -> Floats:
    """The cap keeps a loan or an equipment purchase from being projected every week."""
    second_largest = float(np.sort(daily_totals[-7 * reference_week_count :])[-2])
    return np.minimum(daily_totals, second_largest * OUTLIER_RATIO)
