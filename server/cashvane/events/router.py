"""The WebSocket that tells a signed-in device which resources changed."""

from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from redis import RedisError
from redis.asyncio import Redis
from sqlalchemy.exc import OperationalError

from cashvane.auth.sessions import Caller, authenticate_token, is_session_active
from cashvane.dependencies import AppRuntime
from cashvane.events.channels import get_event_channel
from cashvane.events.schemas import ChangeEvent, EventAuthentication, Resource
from cashvane.runtime import REDIS_TIMEOUT_SECONDS, Runtime
from cashvane.unit_of_work import open_session

AUTHENTICATION_TIMEOUT_SECONDS = 10

router = APIRouter(tags=["events"])


def find_caller(runtime: Runtime, token: str) -> Caller | None:
    with open_session(runtime) as session:
        return authenticate_token(session, runtime, token)


async def receive_token(websocket: WebSocket) -> str | None:
    with anyio.move_on_after(AUTHENTICATION_TIMEOUT_SECONDS), suppress(ValidationError):
        message = await websocket.receive()
        return EventAuthentication.model_validate_json(message.get("text") or "").token
    return None


async def forward_events(websocket: WebSocket, runtime: Runtime, token: str) -> None:
    """Forward the user's events. Return once `token` is found to be invalid."""
    caller = await run_in_threadpool(find_caller, runtime, token)
    if caller is None:
        return
    redis = Redis.from_url(runtime.settings.redis_url, socket_connect_timeout=REDIS_TIMEOUT_SECONDS)
    subscription = redis.pubsub()
    try:
        await subscription.subscribe(get_event_channel(runtime.settings, caller.user.id))
        async for message in subscription.listen():
            if message["type"] == "subscribe":
                # Anything may have changed before this subscription, or while Redis was down.
                await websocket.send_text(ChangeEvent(resources=list(Resource)).model_dump_json())
            elif await run_in_threadpool(is_session_active, runtime, caller.session_id):
                await websocket.send_text(message["data"].decode())
            else:
                return
    finally:
        with anyio.CancelScope(shield=True):
            await redis.aclose()


async def cancel_on_disconnect(websocket: WebSocket, cancel_scope: anyio.CancelScope) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    cancel_scope.cancel()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, runtime: AppRuntime) -> None:
    """Close with 1008 for an invalid token, and with 1013 when Redis or PostgreSQL is down."""
    await websocket.accept()
    token = await receive_token(websocket)
    if token is None:
        with suppress(WebSocketDisconnect, RuntimeError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return
    async with anyio.create_task_group() as tasks:
        tasks.start_soon(cancel_on_disconnect, websocket, tasks.cancel_scope)
        with suppress(WebSocketDisconnect):
            try:
                await forward_events(websocket, runtime, token)
                await websocket.close(status.WS_1008_POLICY_VIOLATION)
            except (RedisError, OperationalError):
                await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        tasks.cancel_scope.cancel()
