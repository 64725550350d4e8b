"""The event loop that owns this process's connections to institutions."""

import asyncio
from collections.abc import Coroutine
from functools import cache
from threading import Lock, Thread
from typing import TypeVar

ResultT = TypeVar("ResultT")

_start_lock = Lock()


def run_coroutine(coroutine: Coroutine[object, object, ResultT]) -> ResultT:
    """Run `coroutine` on the shared loop and block until it ends. Any other thread may call it."""
    with _start_lock:
        loop = _start_event_loop()
    return asyncio.run_coroutine_threadsafe(coroutine, loop).result()


@cache
def _start_event_loop() -> asyncio.AbstractEventLoop:
    """The loop starts on first use, which in a worker is after the fork."""
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, name="bank-link", daemon=True).start()
    return loop
