"""HTTP requests to an institution, bounded in time and size."""

import atexit
import json
import ssl
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import UTC, datetime
from decimal import Decimal
from email.utils import parsedate_to_datetime
from functools import cache
from urllib.parse import urlsplit
from urllib.request import getproxies, proxy_bypass

import aiohttp
from aiohttp.http import HttpProcessingError

from cashvane.bank_link.event_loop import run_coroutine
from cashvane.bank_link.interface import BankLinkError, PermanentBankError, TransientBankError

MAX_REPLY_BYTES = 16 * 1024 * 1024
MAX_HEADER_BYTES = 64 * 1024
MAX_RETRY_AFTER_SECONDS = 3600
TRANSIENT_STATUS_CODES = {408, 429, *range(500, 600)} - {501}


@dataclass(frozen=True, slots=True)
class Reply:
    """An HTTP response. `body` is its JSON object, or None if the content is anything else."""

    status_code: int
    body: dict[str, object] | None = field(repr=False)
    retry_after_seconds: int | None

    @property
    def is_success(self) -> bool:
        return 200 <= self.status_code < 300

    def create_error(self, operation: str, error_code: str | None = None) -> BankLinkError:
        """Classify a failed reply by its HTTP status."""
        message = f"{operation} failed with HTTP {self.status_code}"
        if error_code:
            message += f", error code {error_code}"
        if self.status_code in TRANSIENT_STATUS_CODES:
            return TransientBankError(message, self.retry_after_seconds)
        return PermanentBankError(message)


class Transport:
    """Requests to one institution. `timeout_seconds` runs from connecting to the last byte."""

    def __init__(self, ssl_context: ssl.SSLContext, timeout_seconds: float) -> None:
        self._ssl_context = ssl_context
        self._timeout_seconds = timeout_seconds

    async def send_request(
        self,
        url: str,
        headers: Mapping[str, str],
        *,
        query: Mapping[str, str] | None = None,
        form: Mapping[str, str] | None = None,
    ) -> Reply:
        """Send a POST of `form`, or a GET without it."""
        scheme, host, *_ = urlsplit(url)
        try:
            async with _open_session().request(
                "GET" if form is None else "POST",
                url,
                params=query,
                data=form,
                headers=headers,
                allow_redirects=False,
                proxy=_find_proxy(scheme, host),
                ssl=self._ssl_context,
                timeout=aiohttp.ClientTimeout(total=self._timeout_seconds),
            ) as response:
                content = await _read_content(response)
        except TimeoutError:
            raise TransientBankError(
                f"no complete reply within {self._timeout_seconds} seconds"
            ) from None
        except (aiohttp.ClientError, HttpProcessingError, OSError) as error:
            # The message of a protocol error can quote bytes of the reply.
            raise TransientBankError(f"request failed with {type(error).__name__}") from None
        retry_after_seconds = _parse_retry_after(response.headers.get("Retry-After"))
        return Reply(response.status, _parse_json_object(content), retry_after_seconds)


@cache
def _open_session() -> aiohttp.ClientSession:
    """Return the process's connection pool. All users share it, so it stores no cookies."""
    session = aiohttp.ClientSession(
        # Without a limit, a bank that hangs cannot take the connections that another needs.
        connector=aiohttp.TCPConnector(limit=0),
        cookie_jar=aiohttp.DummyCookieJar(),
        headers={"Accept": "application/json"},
        max_field_size=MAX_HEADER_BYTES,
    )
    atexit.register(lambda: run_coroutine(session.close()))
    return session


@cache
def _find_proxy(scheme: str, host: str) -> str | None:
    """Read the proxy variables once per host; aiohttp's `trust_env` reads them for each request."""
    proxies = getproxies()
    proxy = proxies.get(scheme) or proxies.get("all")
    if not proxy or proxy_bypass(host):
        return None
    return proxy if "://" in proxy else f"http://{proxy}"


async def _read_content(response: aiohttp.ClientResponse) -> bytearray:
    content = bytearray()
    async for chunk in response.content.iter_any():
        content += chunk
        if len(content) > MAX_REPLY_BYTES:
            raise PermanentBankError(f"reply exceeds {MAX_REPLY_BYTES} bytes")
    return content


def _parse_json_object(content: bytearray) -> dict[str, object] | None:
    try:
        value = json.loads(content, parse_float=Decimal)
    except (ValueError, ArithmeticError, RecursionError):
        return None
    return value if isinstance(value, dict) else None


def _parse_retry_after(header: str | None) -> int | None:
    """Convert either form of the header, a delay or an HTTP date, to a bounded delay."""
    if header is None:
        return None
    try:
        if header.isdecimal():
            seconds = int(header)
        else:
            retry_time = parsedate_to_datetime(header).astimezone(UTC)
            seconds = round((retry_time - datetime.now(UTC)).total_seconds())
    except (ValueError, OverflowError):
        return None
    return min(max(seconds, 0), MAX_RETRY_AFTER_SECONDS)
