"""Authorized FDX requests for one consent: token refresh, error codes and paging."""

import asyncio
import re
import time
from collections.abc import AsyncIterator, Callable, Mapping
from datetime import UTC, datetime, timedelta
from typing import TypeVar
from uuid import uuid4

import anyio

from cashvane.bank_link.configuration import InstitutionConfiguration
from cashvane.bank_link.interface import (
    BankTokens,
    PermanentBankError,
    ReauthenticationRequiredError,
    TransientBankError,
)
from cashvane.bank_link.oauth import OAuthClient
from cashvane.bank_link.payloads import PagePayload, parse_payload
from cashvane.bank_link.transport import Reply, Transport

MAX_PAGE_COUNT = 10_000
MAX_SYNC_SECONDS = 600
TOKEN_EXPIRY_MARGIN = timedelta(seconds=30)
ERROR_CODE_PATTERN = re.compile(r"[0-9]{3,4}")

# FDX error codes, which are distinct from HTTP status codes.
REAUTHENTICATION_CODES = {"601", "602", "603"}
UNAVAILABLE_ACCOUNT_CODES = {"701", "704", "705", "706"}
CLOSED_ACCOUNT_CODE = "705"
INVALID_RANGE_CODE = "703"
NO_DATA_CODE = "1107"

PageT = TypeVar("PageT", bound=PagePayload)


class AccountUnavailableError(PermanentBankError):
    def __init__(self, error_code: str) -> None:
        super().__init__(f"account is unavailable, error code {error_code}")
        self.closed = error_code == CLOSED_ACCOUNT_CODE


class RangeRefusedError(PermanentBankError):
    """The institution does not serve the requested date range."""


class FdxApiClient:
    def __init__(
        self,
        institution: InstitutionConfiguration,
        transport: Transport,
        oauth: OAuthClient,
        tokens: BankTokens,
        save_tokens: Callable[[BankTokens], None],
    ) -> None:
        self._institution = institution
        self._transport = transport
        self._oauth = oauth
        self._tokens = tokens
        self._save_tokens = save_tokens
        self._token_lock = asyncio.Lock()
        self._deadline = time.monotonic() + MAX_SYNC_SECONDS

    async def get(self, path: str, query: Mapping[str, str]) -> Reply | None:
        """Return a successful reply, or None if the institution has no data for the request."""
        reply = await self._send_authorized(path, query)
        error_code = None if reply.is_success else _get_error_code(reply)
        if reply.status_code == 204 or error_code == NO_DATA_CODE:
            return None
        if reply.is_success:
            return reply
        if reply.status_code == 401 or error_code in REAUTHENTICATION_CODES:
            raise ReauthenticationRequiredError(f"consent was refused, HTTP {reply.status_code}")
        if error_code in UNAVAILABLE_ACCOUNT_CODES:
            raise AccountUnavailableError(error_code)
        if error_code == INVALID_RANGE_CODE:
            raise RangeRefusedError(f"date range was refused, error code {error_code}")
        raise reply.create_error("FDX request", error_code)

    async def iterate_pages(
        self, path: str, query: Mapping[str, str], model: type[PageT]
    ) -> AsyncIterator[tuple[PageT, bool]]:
        """Yield each page, and whether the institution marked it as partial."""
        base_query = {**query, "limit": str(self._institution.page_size)}
        paging_query: dict[str, str] = {}
        seen_keys: set[str] = set()
        for _ in range(MAX_PAGE_COUNT):
            reply = await self.get(path, base_query | paging_query)
            if reply is None:
                return
            page = parse_payload(model, reply.body)
            yield page, reply.status_code == 206
            key = page.next_page_key or page.next_offset
            if not key:
                return
            if key in seen_keys:
                raise TransientBankError("paging key was repeated")
            seen_keys.add(key)
            paging_query = {"pageKey" if page.next_page_key else "offset": key}
        raise PermanentBankError(f"list exceeds {MAX_PAGE_COUNT} pages")

    async def _send_authorized(self, path: str, query: Mapping[str, str]) -> Reply:
        """Send the request, refreshing the tokens at most once.

        A refresh by a parallel request can invalidate the tokens that this one sent. It is then
        repeated with the new ones.
        """
        if time.monotonic() > self._deadline:
            raise TransientBankError(f"sync exceeds {MAX_SYNC_SECONDS} seconds")
        async with self._token_lock:
            has_refreshed = self._is_refresh_due()
            if has_refreshed:
                await self._refresh_tokens()
        while True:
            sent_tokens = self._tokens
            reply = await self._send_request(path, query, sent_tokens)
            if not _is_token_refused(reply):
                return reply
            async with self._token_lock:
                if self._tokens is sent_tokens:
                    if has_refreshed:
                        return reply
                    await self._refresh_tokens()
                    has_refreshed = True

    async def _refresh_tokens(self) -> None:
        # A parallel request's failure must not cancel this: the rotated tokens would be lost.
        with anyio.CancelScope(shield=True):
            tokens = await self._oauth.refresh_tokens(self._tokens)
            await asyncio.to_thread(self._save_tokens, tokens)
            self._tokens = tokens

    def _is_refresh_due(self) -> bool:
        if self._tokens.refresh_token is None or self._tokens.expires_at is None:
            return False
        return self._tokens.expires_at - TOKEN_EXPIRY_MARGIN <= datetime.now(UTC)

    async def _send_request(self, path: str, query: Mapping[str, str], tokens: BankTokens) -> Reply:
        headers = {
            "Authorization": f"Bearer {tokens.access_token}",
            "x-fapi-interaction-id": str(uuid4()),
        }
        url = str(self._institution.api_url).rstrip("/") + path
        return await self._transport.send_request(url, headers, query=query)


def _get_error_code(reply: Reply) -> str | None:
    """Read `code`, a string or an integer, at the top level or under `error` or `Error`."""
    body = reply.body or {}
    error = body.get("error") or body.get("Error")
    code = str((error if isinstance(error, dict) else body).get("code"))
    return code if ERROR_CODE_PATTERN.fullmatch(code) else None


def _is_token_refused(reply: Reply) -> bool:
    if reply.status_code == 403:
        return _get_error_code(reply) not in UNAVAILABLE_ACCOUNT_CODES
    return reply.status_code == 401
