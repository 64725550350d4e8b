"""One read of all accounts and transactions of a consent."""

from collections.abc import Mapping
from contextlib import suppress
from datetime import date
from urllib.parse import quote

import anyio

from cashvane.bank_link.api_client import AccountUnavailableError, FdxApiClient, RangeRefusedError
from cashvane.bank_link.configuration import InstitutionConfiguration
from cashvane.bank_link.date_ranges import decode_cursor, encode_cursor, list_start_dates
from cashvane.bank_link.interface import (
    AccountSnapshot,
    BankAccount,
    BankTransaction,
    PermanentBankError,
    SkippedAccount,
    SyncResult,
    TransientBankError,
)
from cashvane.bank_link.mapping import convert_account, convert_transaction, get_account_type
from cashvane.bank_link.payloads import (
    AccountPagePayload,
    TransactionPagePayload,
    parse_account_payload,
)

MAX_ACCOUNT_COUNT = 200
MAX_TRANSACTION_COUNT = 250_000

# None is an account of an unsupported type.
AccountOutcome = AccountSnapshot | SkippedAccount | None


class ConsentReader:
    def __init__(
        self, client: FdxApiClient, institution: InstitutionConfiguration, today: date
    ) -> None:
        self._client = client
        self._institution = institution
        self._today = today
        self._transaction_count = 0

    async def read_accounts(
        self, cursor: str | None, oldest_pending_dates: Mapping[str, date]
    ) -> SyncResult:
        synced_dates = decode_cursor(cursor)
        references, account_list_complete = await self._list_account_references()
        outcomes = await self._read_in_parallel(
            {
                reference: list_start_dates(
                    self._today, synced_dates.get(reference), oldest_pending_dates.get(reference)
                )
                for reference in references
            }
        )
        snapshots: list[AccountSnapshot] = []
        skipped_accounts: list[SkippedAccount] = []
        for reference in references:
            outcome = outcomes[reference]
            if isinstance(outcome, SkippedAccount):
                skipped_accounts.append(outcome)
            elif outcome is not None:
                snapshots.append(outcome)
                if outcome.complete:
                    synced_dates[reference] = self._today
        return SyncResult(
            snapshots, skipped_accounts, account_list_complete, encode_cursor(synced_dates)
        )

    async def _list_account_references(self) -> tuple[list[str], bool]:
        """Return the accounts that can be of a supported type, and whether the list is complete."""
        references: list[str] = []
        partial_flags: set[bool] = set()
        async for page, partial in self._client.iterate_pages("/accounts", {}, AccountPagePayload):
            partial_flags.add(partial)
            references += (
                summary.account_id
                for summary in page.accounts
                if not summary.account_type or get_account_type(summary.account_type)
            )
            if len(references) > MAX_ACCOUNT_COUNT:
                raise PermanentBankError(f"consent exceeds {MAX_ACCOUNT_COUNT} accounts")
        # A reply of "no data" has no page, and is no evidence that the accounts are gone.
        return list(dict.fromkeys(references)), partial_flags == {False}

    async def _read_in_parallel(
        self, start_dates_by_reference: Mapping[str, list[date]]
    ) -> dict[str, AccountOutcome]:
        """Read the accounts. The first failure cancels the other reads and is raised."""
        outcomes: dict[str, AccountOutcome] = {}
        queued_accounts = iter(start_dates_by_reference.items())

        async def read_queued_accounts() -> None:
            for reference, start_dates in queued_accounts:
                outcomes[reference] = await self._read_account(reference, start_dates)

        try:
            async with anyio.create_task_group() as tasks:
                for _ in range(self._institution.parallel_account_count):
                    tasks.start_soon(read_queued_accounts)
        except ExceptionGroup as errors:
            raise errors.exceptions[0] from None
        return outcomes

    async def _read_account(self, reference: str, start_dates: list[date]) -> AccountOutcome:
        try:
            reply = await self._client.get(_get_account_path(reference), {})
        except AccountUnavailableError as error:
            return SkippedAccount(reference, error.closed)
        if reply is None:
            return SkippedAccount(reference, closed=False)

        payload = parse_account_payload(reply.body)
        if payload.account_id != reference:
            raise TransientBankError("malformed AccountPayload: accountId differs from the request")
        account_type = get_account_type(payload.account_type)
        if account_type is None:
            return SkippedAccount(reference, closed=False) if payload.error else None
        account = convert_account(payload, account_type, self._institution)
        if account is None:
            return SkippedAccount(reference, closed=False)

        complete = reply.status_code != 206 and not payload.error
        try:
            return await self._read_longest_range(account, start_dates, complete)
        except AccountUnavailableError as error:
            return SkippedAccount(reference, error.closed or account.closed)

    async def _read_longest_range(
        self, account: BankAccount, start_dates: list[date], complete: bool
    ) -> AccountSnapshot:
        for start_date in start_dates[:-1]:
            with suppress(RangeRefusedError):
                return await self._read_range(account, start_date, complete)
        return await self._read_range(account, start_dates[-1], complete)

    async def _read_range(
        self, account: BankAccount, start_date: date, complete: bool
    ) -> AccountSnapshot:
        path = f"{_get_account_path(account.reference)}/transactions"
        query = {"startTime": start_date.isoformat(), "endTime": self._today.isoformat()}
        transactions: dict[str, BankTransaction] = {}
        async for page, partial in self._client.iterate_pages(path, query, TransactionPagePayload):
            complete = complete and not partial
            previous_count = len(transactions)
            for transaction in map(convert_transaction, page.transactions):
                # A row repeats when it moves between pages, or posts, during the read.
                previous = transactions.get(transaction.reference)
                if previous is None or previous.pending:
                    transactions[transaction.reference] = transaction
            self._transaction_count += len(transactions) - previous_count
            if self._transaction_count > MAX_TRANSACTION_COUNT:
                raise PermanentBankError(f"sync exceeds {MAX_TRANSACTION_COUNT} transactions")
        return AccountSnapshot(
            account, list(transactions.values()), start_date, self._today, complete
        )


def _get_account_path(reference: str) -> str:
    return f"/accounts/{quote(reference, safe='')}"
