"""Child processes of the development stack."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from pathlib import Path
from typing import IO

SERVER_DIRECTORY = Path(__file__).parent.parent
HOST = "127.0.0.1"
POLL_INTERVAL_SECONDS = 0.05
STOP_TIMEOUT_SECONDS = 3


class StackError(Exception):
    """The stack cannot start or continue. The message is one line for the developer."""


class ChildProcess:
    """`python -m ARGUMENTS` in its own process group, which includes a worker's pool."""

    def __init__(
        self,
        name: str,
        arguments: Sequence[str],
        environment: Mapping[str, str],
        output: IO[bytes] | None,
        inherited_descriptors: Sequence[int] = (),
    ) -> None:
        self.name = name
        self._process = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            stdin=subprocess.DEVNULL,
            stdout=output,
            stderr=output,
            pass_fds=inherited_descriptors,
            start_new_session=True,
        )
        self.pid = self._process.pid
        self._is_killed = False

    def raise_if_exited(self) -> None:
        """Raise StackError if the process ended without a call to `kill`."""
        if not self._is_killed and self._process.poll() is not None:
            raise StackError(f"The {self.name} exited with code {self._process.returncode}.")

    def terminate(self) -> None:
        self._process.terminate()

    def kill(self, grace_seconds: float = 0) -> None:
        """Wait up to `grace_seconds` for an exit, then send SIGKILL to the process group."""
        if self._is_killed:
            return
        self._is_killed = True
        with suppress(subprocess.TimeoutExpired):
            self._process.wait(grace_seconds)
        with suppress(ProcessLookupError):
            os.killpg(self.pid, signal.SIGKILL)
        self._process.wait()


def stop_processes(processes: Sequence[ChildProcess]) -> None:
    deadline = time.monotonic() + STOP_TIMEOUT_SECONDS
    for process in processes:
        process.terminate()
    for process in processes:
        process.kill(grace_seconds=max(deadline - time.monotonic(), 0))


def create_listener(port: int) -> socket.socket:
    """Bind `port`, or a free port if it is 0. Child processes inherit the socket."""
    try:
        listener = socket.create_server((HOST, port), backlog=2048)
    except OSError as error:
        raise StackError(
            f"Cannot listen on port {port}: {os.strerror(error.errno or 0)}."
        ) from None
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener


def get_listener_url(listener: socket.socket) -> str:
    return f"http://{HOST}:{listener.getsockname()[1]}"


def get_ready_file(state_directory: Path, pid: int) -> Path:
    return state_directory / f"{pid}.ready"


def wait_until(
    condition: Callable[[], bool], description: str, timeout_seconds: float = 90
) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise StackError(
                f"Timed out after {timeout_seconds} seconds waiting for {description}."
            )
        time.sleep(POLL_INTERVAL_SECONDS)
