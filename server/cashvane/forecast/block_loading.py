"""Reads each account's transactions by month, and only the months that changed since the last read.

A cached month is used only while its checksum equals the one in monthly_sums, so no writer has to
invalidate it.
"""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from threading import Lock
from typing import NamedTuple
from uuid import UUID

from cachetools import LRUCache

from cashvane.accounts.models import AccountType
from cashvane.forecast import queries
from cashvane.forecast.row_blocks import RowBlock, parse_row_block
from cashvane.reports.context import AnyRow, ReportContext

# Per process. A row takes about 50 bytes.
MAX_CACHED_ROW_COUNT = 300_000
# The fixed size of a block, in rows.
BLOCK_OVERHEAD_ROW_COUNT = 20

AccountMonth = tuple[UUID, date]
# All that a block depends on: the account's type and the month's checksum.
Version = tuple[AccountType, int | None]


class CachedBlock(NamedTuple):
    version: Version
    block: RowBlock


@dataclass(frozen=True, slots=True)
class AccountHistory:
    # Of all the account's transactions. None if it has none.
    first_date: date | None
    # One per month that has transactions, oldest first.
    blocks: list[RowBlock]


def _get_cached_size(cached: CachedBlock) -> int:
    """LRUCache raises ValueError for a value that is larger than the whole cache."""
    return min(cached.block.row_count + BLOCK_OVERHEAD_ROW_COUNT, MAX_CACHED_ROW_COUNT)


_cache: LRUCache[AccountMonth, CachedBlock] = LRUCache(MAX_CACHED_ROW_COUNT, _get_cached_size)
_cache_lock = Lock()


def load_histories(
    context: ReportContext, checksum_rows: Sequence[AnyRow]
) -> dict[UUID, AccountHistory]:
    """Return the history of each account in checksum_rows, the result of CHECKSUMS_QUERY."""
    versions: dict[AccountMonth, Version] = {
        (account_id, month): (account_type, checksum)
        for account_id, account_type, _, months, checksums in checksum_rows
        for month, checksum in zip(months or (), checksums or (), strict=True)
    }
    blocks = _get_cached_blocks(versions)
    if missing_keys := [key for key in versions if key not in blocks]:
        blocks |= _fetch_blocks(context, missing_keys)
    blocks_by_account: dict[UUID, list[RowBlock]] = defaultdict(list)
    for key in versions:
        if key in blocks:
            blocks_by_account[key[0]].append(blocks[key])
    return {
        account.id: AccountHistory(account.first_date, blocks_by_account[account.id])
        for account in checksum_rows
    }


def _get_cached_blocks(versions: dict[AccountMonth, Version]) -> dict[AccountMonth, RowBlock]:
    with _cache_lock:
        return {
            key: cached.block
            for key, version in versions.items()
            if (cached := _cache.get(key)) and cached.version == version
        }


def _fetch_blocks(context: ReportContext, keys: list[AccountMonth]) -> dict[AccountMonth, RowBlock]:
    """The query returns the checksums again, because a write may have committed in between."""
    account_ids, months = map(list, zip(*keys, strict=True))
    fetched = {
        (result.id, result.month): CachedBlock(
            (result.type, result.checksum),
            parse_row_block(result, result.type is AccountType.CREDIT),
        )
        for result in context.fetch_rows(
            queries.BLOCKS_QUERY, account_ids=account_ids, months=months
        )
    }
    with _cache_lock:
        _cache.update(fetched)
    return {key: cached.block for key, cached in fetched.items()}
