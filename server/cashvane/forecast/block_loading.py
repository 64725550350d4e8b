"""Reads the transactions of each account."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from cashvane.accounts.models import AccountType
from cashvane.forecast import queries
from cashvane.forecast.row_blocks import RowBlock, parse_row_block
from cashvane.reports.context import ReportContext


@dataclass(frozen=True, slots=True)
class AccountHistory:
    # Of all the account's transactions. None if it has none.
    first_date: date | None
    # Oldest first.
    blocks: list[RowBlock]


def load_histories(context: ReportContext, start_date: date) -> dict[UUID, AccountHistory]:
    """Return the history of each of the user's accounts, from start_date or earlier."""
    return {
        result.id: AccountHistory(
            result.first_date, [parse_row_block(result, result.type is AccountType.CREDIT)]
        )
        for result in context.fetch_rows(queries.ACCOUNT_ROWS_QUERY, start_date=start_date)
    }
