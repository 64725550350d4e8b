"""How far the forecast looks back and ahead."""

HORIZON_DAYS = 91
YEAR_WEEK_COUNT = 52
# Two years show whether a peak repeats.
LOOKBACK_WEEK_COUNT = 2 * YEAR_WEEK_COUNT
# The rows that are read. The further weeks hold the second-last occurrence of a yearly bill that is
# overdue, also when it follows Lunar New Year.
LOOKBACK_DAYS = 7 * (LOOKBACK_WEEK_COUNT + 10)
# The part of the lookback that overrules the rest when the two disagree.
RECENT_WEEK_COUNT = 39
# With less history, monthly bills have not yet occurred three times.
MIN_HISTORY_DAYS = 84
# An account whose data is older is not projected; its balance is held constant.
MAX_DATA_AGE_DAYS = 45
