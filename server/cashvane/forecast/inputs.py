"""Everything that the forecast depends on, with a checksum in place of each month's rows."""

import json
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from hashlib import sha256
from uuid import UUID

from cashvane.forecast.periods import LOOKBACK_DAYS, MAX_DATA_AGE_DAYS
from cashvane.forecast.queries import CHECKSUMS_QUERY, DISMISSED_KEYS_QUERY
from cashvane.months import get_month
from cashvane.reports.balances import AccountWithConnection, load_accounts
from cashvane.reports.context import AnyRow, ReportContext
from cashvane.reports.sources import Source, list_sources
from cashvane.version import VERSION


@dataclass(frozen=True, slots=True)
class ForecastInputs:
    accounts: Sequence[AccountWithConnection]
    sources: Sequence[Source]
    # By id, for the open accounts whose currency has an exchange rate.
    rates: dict[UUID, Decimal]
    end_dates: dict[UUID, date]
    # The first date of the transactions to read.
    start_date: date
    # The result of CHECKSUMS_QUERY.
    checksum_rows: Sequence[AnyRow]
    dismissed_keys: list[str]


def load_inputs(context: ReportContext) -> ForecastInputs:
    accounts = load_accounts(context)
    sources = list_sources(context, accounts)
    rates = {
        account.id: rate
        for account, _ in accounts
        if not account.is_closed
        and (rate := context.convert_amount(Decimal(1), account.currency).amount)
    }
    end_dates = dict.fromkeys(rates, context.today) | {
        account_id: min(source.data_end_date, context.today)
        for source in sources
        for account_id in source.account_ids
        if account_id in rates
    }
    oldest_data_end = min(end_dates.values(), default=context.today)
    window_end = max(oldest_data_end, context.today - timedelta(MAX_DATA_AGE_DAYS))
    start_date = window_end - timedelta(LOOKBACK_DAYS)
    return ForecastInputs(
        accounts=accounts,
        sources=sources,
        rates=rates,
        end_dates=end_dates,
        start_date=start_date,
        checksum_rows=context.fetch_rows(CHECKSUMS_QUERY, start_month=get_month(start_date)),
        dismissed_keys=sorted(row.item_key for row in context.fetch_rows(DISMISSED_KEYS_QUERY)),
    )


def compute_digest(context: ReportContext, inputs: ForecastInputs) -> str:
    """Return a value that differs whenever the forecast can differ."""
    values = [
        VERSION,
        context.today,
        context.profile.base_currency,
        context.profile.time_zone,
        [account.model_dump() for account, _ in inputs.accounts],
        [context.convert_amount(Decimal(1), account.currency) for account, _ in inputs.accounts],
        inputs.sources,
        sorted(map(tuple, inputs.checksum_rows)),
        inputs.dismissed_keys,
    ]
    return sha256(json.dumps(values, sort_keys=True, default=repr).encode()).hexdigest()
