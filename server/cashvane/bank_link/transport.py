"""HTTP requests to an institution, bounded in time and size."""

import json
import ssl
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import UTC, datetime
from decimal import Decimal
from email.utils import parsedate_to_datetime
from http.cookiejar import CookieJar, DefaultCookiePolicy

import anyio
import httpx2

from cashvane.bank_link.interface import BankLinkError, PermanentBankError, TransientBankError

MAX_REPLY_BYTES = 16 * 1024 * 1024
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
        return httpx2.codes.is_success(self.status_code)

    def create_error(self, operation: str, error_code: str | None = None) -> BankLinkError:
        """Classify a failed reply by its HTTP status."""
        message = f"{operation} failed with HTTP {self.status_code}"
        if error_code:
            message += f", error code {error_code}"
        if self.status_code in TRANSIENT_STATUS_CODES:
            return TransientBankError(message, self.retry_after_seconds)
        return PermanentBankError(message)


class Transport:
    """The connection pool of one institution, shared by all users of the process.

    The timeouts of httpx2 apply to each socket read, so a reply that arrives one byte at a time
    never trips them. `timeout_seconds` covers the whole exchange instead.
    """

    def __init__(self, ssl_context: ssl.SSLContext, timeout_seconds: float) -> None:
        self._client = httpx2.AsyncClient(
            verify=ssl_context,
            timeout=None,
            headers={"Accept": "application/json"},
            # Refuse every cookie, so that none is sent with another user's request.
            cookies=CookieJar(DefaultCookiePolicy(allowed_domains=())),
        )
        self._timeout_seconds = timeout_seconds

    async def get(self, url: str, query: Mapping[str, str], headers: Mapping[str, str]) -> Reply:
        return await self._send_request(
            self._client.build_request("GET", url, params=query or None, headers=headers)
        )

    async def post(self, url: str, form: Mapping[str, str], auth: httpx2.Auth) -> Reply:
        return await self._send_request(self._client.build_request("POST", url, data=form), auth)

    async def _send_request(
        self, request: httpx2.Request, auth: httpx2.Auth | None = None
    ) -> Reply:
        try:
            with anyio.fail_after(self._timeout_seconds):
                response = await self._client.send(request, auth=auth, stream=True)
                content = await _read_content(response)
        except TimeoutError:
            raise TransientBankError(
                f"no complete reply within {self._timeout_seconds} seconds"
            ) from None
        except httpx2.RequestError as error:
            # The message of a protocol error can quote bytes of the reply.
            raise TransientBankError(f"request failed with {type(error).__name__}") from None
        retry_after_seconds = _parse_retry_after(response.headers.get("Retry-After"))
        return Reply(response.status_code, _parse_json_object(content), retry_after_seconds)


async def _read_content(response: httpx2.Response) -> bytearray:
    content = bytearray()
    try:
        async for chunk in response.aiter_bytes():
            content += chunk
            if len(content) > MAX_REPLY_BYTES:
                raise PermanentBankError(f"reply exceeds {MAX_REPLY_BYTES} bytes")
    finally:
        await response.aclose()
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
