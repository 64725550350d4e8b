"""The FDX resource server. Version 5 pages by `offset` and version 6 by `pageKey`."""

import asyncio
from collections.abc import AsyncIterator
from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Query, Request, Response
from fastapi.responses import StreamingResponse
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import BaseModel, Field

from dev.fake_bank.errors import create_fdx_error, create_outage_error
from dev.fake_bank.serialization import FdxVersion, add_variant, serialize_account, serialize_page
from dev.fake_bank.state import BankDependency, Ledger, Login
from dev.fake_bank.tokens import find_token_subject

POLL_INTERVAL_SECONDS = 0.02
JSON_MEDIA_TYPE = "application/json"

router = APIRouter(prefix="/fdx/{version}/accounts")


class PageQuery(BaseModel):
    """The paging key is the page's index."""

    limit: int = Field(default=100, ge=1)
    offset: int = 0
    page_key: int = Field(default=0, alias="pageKey")

    def get_page_index(self, version: FdxVersion) -> int:
        return self.offset if version == "v5" else self.page_key


class TransactionQuery(PageQuery):
    start_date: date = Field(alias="startTime")
    end_date: date = Field(alias="endTime")


async def authenticate_login(
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
    x_fapi_interaction_id: Annotated[UUID, Header()],
    bank: BankDependency,
) -> Login:
    subject = find_token_subject(bank, credentials.credentials, "access")
    if subject is None or not subject.is_current or subject.consent.access_token_expired:
        raise create_fdx_error(603, "Authentication failed")
    return subject.login


CurrentLogin = Annotated[Login, Depends(authenticate_login)]


@router.get("")
async def list_accounts(
    version: FdxVersion, query: Annotated[PageQuery, Query()], login: CurrentLogin
) -> Response:
    page_index = query.get_page_index(version)
    if page_index == 0:
        login.status.sync_count += 1
    _check_availability(login)
    ledgers = list(login.ledgers.values())
    page_slice, next_key = _locate_page(len(ledgers), page_index, query.limit, login)
    items = [
        serialize_account(ledger.account, version, with_details=False)
        for ledger in ledgers[page_slice]
    ]
    content = serialize_page("accounts", items, next_key, version)
    return Response(content, media_type=JSON_MEDIA_TYPE)


@router.get("/{reference}")
async def get_account(version: FdxVersion, reference: str, login: CurrentLogin) -> Response:
    _check_availability(login)
    account = _get_available_ledger(login, reference).account
    content = serialize_account(account, version, with_details=True)
    return Response(content, media_type=JSON_MEDIA_TYPE)


@router.get("/{reference}/transactions")
async def list_transactions(
    version: FdxVersion,
    reference: str,
    query: Annotated[TransactionQuery, Query()],
    login: CurrentLogin,
    request: Request,
) -> Response:
    await _wait_while_hanging(login, request)
    _check_availability(login)
    ledger = _get_available_ledger(login, reference)
    faults = login.faults
    page_index = query.get_page_index(version)
    day_count = (query.end_date - query.start_date).days
    if day_count < 0 or day_count > (faults.max_history_days or day_count):
        raise create_fdx_error(703, "Invalid date range")
    if faults.fail_at_page == page_index + 1:
        raise create_outage_error(faults)
    if faults.trickle:
        return StreamingResponse(_trickle_whitespace(login), media_type=JSON_MEDIA_TYPE)

    rows = ledger.select_rows(query.start_date, query.end_date)
    if faults.partial:
        rows = rows[: len(rows) // 2]
    page_slice, next_key = _locate_page(len(rows), page_index, query.limit, login)
    items = [
        add_variant(row.serialized, ledger.account, "Transaction", version)
        for row in rows[page_slice]
    ]
    content = serialize_page("transactions", items, next_key, version)
    if faults.malformed:
        content = content[:-2]
    return Response(content, 206 if faults.partial else 200, media_type=JSON_MEDIA_TYPE)


def _check_availability(login: Login) -> None:
    if login.faults.failure_count > 0:
        login.faults.failure_count -= 1
        raise create_outage_error(login.faults)
    if login.faults.outage:
        raise create_outage_error(login.faults)


def _get_available_ledger(login: Login, reference: str) -> Ledger:
    ledger = login.ledgers.get(reference)
    if ledger is None:
        raise create_fdx_error(701, "Account not found")
    if ledger.account.error_code:
        raise create_fdx_error(ledger.account.error_code, "Account is unavailable")
    return ledger


def _locate_page(
    item_count: int, page_index: int, limit: int, login: Login
) -> tuple[slice, str | None]:
    """Return the page's slice of the items, and the key of the next page."""
    next_key = str(page_index + 1)
    if login.faults.empty_pages:
        if page_index % 2 == 0:
            return slice(0), next_key
        page_index //= 2
    page_size = min(limit, login.faults.page_size or limit)
    end_index = (page_index + 1) * page_size
    return slice(end_index - page_size, end_index), next_key if end_index < item_count else None


async def _wait_while_hanging(login: Login, request: Request) -> None:
    login.status.hanging_request_count += 1
    try:
        while login.faults.hang and not await request.is_disconnected():
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
    finally:
        login.status.hanging_request_count -= 1


async def _trickle_whitespace(login: Login) -> AsyncIterator[str]:
    while login.faults.trickle:
        yield " "
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
