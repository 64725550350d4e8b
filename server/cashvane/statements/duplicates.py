"""Decides which rows of a statement an account already holds.

Rows match one-to-one by content, so two identical purchases stay two. A bank's transaction id is
not used: banks repeat ids within a file and renumber them between downloads.
"""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from cashvane.classification.text import split_tokens
from cashvane.statements.reader.results import StatementRow

# Bounds the pairwise comparison of rows that share a date and an amount.
_MAX_COMPARED_COUNT = 20


class StoredRow(NamedTuple):
    posted_date: date
    amount: Decimal
    description: str


class RowPartition(NamedTuple):
    new_rows: list[StatementRow]
    duplicate_rows: list[StatementRow]
    unmatched_stored_rows: list[StoredRow]


def partition_rows(rows: Sequence[StatementRow], stored_rows: Iterable[StoredRow]) -> RowPartition:
    """Match equal rows first, then rows whose description another export wrote differently."""
    unmatched_counts = Counter(stored_rows)
    is_duplicate = [False] * len(rows)
    for index, row in enumerate(rows):
        key = StoredRow(row.posted_date, row.amount, row.description)
        if unmatched_counts[key]:
            unmatched_counts[key] -= 1
            is_duplicate[index] = True

    descriptions: defaultdict[tuple[date, Decimal], list[str]] = defaultdict(list)
    for stored_row in unmatched_counts.elements():
        descriptions[stored_row.posted_date, stored_row.amount].append(stored_row.description)
    for index, row in enumerate(rows):
        if not is_duplicate[index] and (
            candidates := descriptions.get((row.posted_date, row.amount))
        ):
            is_duplicate[index] = _remove_similar(row.description, candidates)

    return RowPartition(
        new_rows=[row for row, flag in zip(rows, is_duplicate, strict=True) if not flag],
        duplicate_rows=[row for row, flag in zip(rows, is_duplicate, strict=True) if flag],
        unmatched_stored_rows=[
            StoredRow(*key, text) for key, texts in descriptions.items() for text in texts
        ],
    )


def _remove_similar(description: str, candidates: list[str]) -> bool:
    """Remove the first of `candidates` that is similar to `description`; return whether one was."""
    tokens = split_tokens(description)
    for index, candidate in enumerate(candidates[:_MAX_COMPARED_COUNT]):
        candidate_tokens = split_tokens(candidate)
        if (
            # An OFX file can split a description between NAME and MEMO in the middle of a word.
            "".join(tokens) == "".join(candidate_tokens)
            or _is_shortened(tokens, candidate_tokens)
            or _is_shortened(candidate_tokens, tokens)
        ):
            del candidates[index]
            return True
    return False


def _is_shortened(short_tokens: list[str], long_tokens: list[str]) -> bool:
    """Return whether `long_tokens` has every word of `short_tokens`, the last perhaps cut off."""
    missing_tokens = [token for token in short_tokens if token not in long_tokens]
    if not missing_tokens:
        return True
    last_token = short_tokens[-1]
    is_cut_word = last_token.isalpha() and any(
        token.startswith(last_token) for token in long_tokens
    )
    return len(short_tokens) > 1 and missing_tokens == [last_token] and is_cut_word
