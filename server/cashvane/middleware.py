import time

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from cashvane.error_handlers import create_error_response
from cashvane.errors import ErrorCode

logger = structlog.get_logger()


class ResponseMiddleware:
    """Forbids caching of every response, and logs it by route template rather than by URL."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def send_message(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
                logger.info(
                    "request_completed",
                    method=scope.get("method"),
                    route=getattr(scope.get("route"), "path", None),
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
            await send(message)

        await self.app(scope, receive, send_message)


class BodyLimitErrorMiddleware:
    """Replaces the plain-text 413 of Starlette's body limiter with the API's error shape."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_replaced
            if (
                message.get("status") == 413
                and "json" not in Headers(scope=message)["content-type"]
            ):
                is_replaced = True
                response = create_error_response(
                    413, ErrorCode.REQUEST_TOO_LARGE, "The request body exceeds the size limit."
                )
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_message)
