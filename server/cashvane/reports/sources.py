"""Sources of transactions (a connection or an imported account) and how current they are."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from cashvane.accounts.models import Account
from cashvane.clock import get_local_date
from cashvane.months import get_month
from cashvane.reports.balances import AccountWithConnection
from cashvane.reports.context import ReportContext
from cashvane.reports.schemas.common import OutdatedSource

MAX_CONNECTION_AGE = timedelta(days=1)
MAX_STATEMENT_AGE = timedelta(days=7)


@dataclass(frozen=True)
class Source:
    name: str
    account_ids: tuple[UUID, ...]
    data_end_date: date
    is_imported: bool
    gap_end_date: date | None

    @property
    def covered_through(self) -> date:
        """The last date with all its transactions. A sync covers only part of its own day."""
        return self.data_end_date if self.is_imported else self.data_end_date - timedelta(days=1)


def list_sources(context: ReportContext, accounts: Sequence[AccountWithConnection]) -> list[Source]:
    """Return the sources of `accounts`, without a connection that has never synced.

    An account with its own `data_end_date` is imported, or one that its bank has stopped returning.
    Statements that extend one connected account's history make it a source of its own, because
    its connection's other accounts have no data for those months.
    """
    sources = []
    synced_accounts: dict[tuple[UUID, UUID | None], list[Account]] = defaultdict(list)
    for account, connection in accounts:
        # Without a rate its rows are in no total, so its months would count as 0.
        if account.currency not in context.rates.currencies:
            continue
        if account.data_end_date and (account.is_unavailable or not connection):
            sources.append(_create_source(account.name, [account], account.data_end_date))
        elif connection:
            separate_id = account.id if account.has_older_statements else None
            synced_accounts[connection.id, separate_id].append(account)

    connections = {connection.id: connection for _, connection in accounts if connection}
    for (connection_id, _), own_accounts in synced_accounts.items():
        connection = connections[connection_id]
        if connection.last_synced_at:
            sync_date = get_local_date(connection.last_synced_at, context.profile.time_zone)
            sources.append(_create_source(connection.institution_name, own_accounts, sync_date))
    return sources


def _create_source(name: str, accounts: Sequence[Account], data_end_date: date) -> Source:
    return Source(
        name=name,
        account_ids=tuple(account.id for account in accounts),
        data_end_date=data_end_date,
        is_imported=accounts[0].connection_id is None,
        gap_end_date=max(
            filter(None, (item.effective_gap_end_date for item in accounts)), default=None
        ),
    )


def list_outdated_sources(sources: Sequence[Source], today: date) -> list[OutdatedSource]:
    """Return the sources whose data is old or misses part of last month, oldest first."""
    # The sources of one connection are listed once.
    distinct_sources = {(item.name, item.data_end_date, item.is_imported): item for item in sources}
    return [
        OutdatedSource.model_validate(source)
        for source in sorted(distinct_sources.values(), key=lambda source: source.data_end_date)
        if _is_outdated(source, today)
    ]


def _is_outdated(source: Source, today: date) -> bool:
    max_age = MAX_STATEMENT_AGE if source.is_imported else MAX_CONNECTION_AGE
    end_of_last_month = get_month(today) - timedelta(days=1)
    return today - source.data_end_date > max_age or source.covered_through < end_of_last_month
