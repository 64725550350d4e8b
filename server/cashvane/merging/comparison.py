"""Measures how well statements agree with a connected account where their dates overlap."""

from collections import Counter
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal

from cashvane.merging.matching import History, is_covered, match_rows
from cashvane.statements.coverage import Period

# Shares of the rows of both sides, without and with those near the edge of a period.
MIN_INTERIOR_MATCH_SHARE = 0.95
MIN_OVERALL_MATCH_SHARE = 0.75
MIN_CONFLICTING_ROW_COUNT = 3


@dataclass(frozen=True, slots=True)
class Comparison:
    # Nearly every row has a match, in both directions.
    is_consistent: bool
    # The bank lacks most of the file's rows for dates that it covers.
    is_conflicting: bool
    matched_amounts: set[Decimal]
    # Those of `matched_amounts` that occur once in the file.
    unique_amounts: set[Decimal]


def compare_histories(file: History, bank: History) -> Comparison:
    matches = match_rows(file, bank)
    file_indexes, bank_indexes = matches.keys(), set(matches.values())
    # The match of a row this close to the edge of a period can lie outside the period.
    margin = max(
        (
            abs(file.rows[file_index].posted_date - bank.rows[bank_index].posted_date)
            for file_index, bank_index in matches.items()
        ),
        default=timedelta(0),
    )
    file_count = _count_unmatched(file, file_indexes, bank.periods)
    bank_count = _count_unmatched(bank, bank_indexes, file.periods)
    interior_count = _count_unmatched(file, file_indexes, _shrink_periods(bank.periods, margin))
    interior_count += _count_unmatched(bank, bank_indexes, _shrink_periods(file.periods, margin))

    matched_count = 2 * len(matches)
    matched_amounts = {file.rows[index].amount for index in file_indexes}
    amount_counts = Counter(row.amount for row in file.rows)
    return Comparison(
        is_consistent=matched_count >= MIN_INTERIOR_MATCH_SHARE * (matched_count + interior_count)
        and matched_count >= MIN_OVERALL_MATCH_SHARE * (matched_count + file_count + bank_count),
        is_conflicting=file_count >= MIN_CONFLICTING_ROW_COUNT and file_count > len(matches),
        matched_amounts=matched_amounts,
        unique_amounts={amount for amount in matched_amounts if amount_counts[amount] == 1},
    )


def _count_unmatched(
    history: History, matched_indexes: Collection[int], periods: Sequence[Period]
) -> int:
    return sum(
        index not in matched_indexes and is_covered(row.posted_date, periods)
        for index, row in enumerate(history.rows)
    )


def _shrink_periods(periods: Sequence[Period], margin: timedelta) -> list[Period]:
    """Also drop each period's last day, which a download or a sync can cover only in part."""
    return [Period(start + margin, end - margin - timedelta(days=1)) for start, end in periods]
