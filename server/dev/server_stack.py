"""The API, workers and fake bank as local processes, for development, tests and benchmarks."""

import base64
import logging
import socket
from collections.abc import Iterator, Mapping
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass, field
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO

import httpx2

from dev import databases
from dev.fake_bank.institutions import write_institutions_file
from dev.processes import (
    ChildProcess,
    StackError,
    create_listener,
    get_listener_url,
    get_ready_file,
    stop_processes,
    wait_until,
)

DATABASE_NAME_PREFIX = "cashvane_"
# The keys are fixed so that sessions and bank tokens stay valid across a restart.
DEVELOPMENT_VARIABLES = {
    "SECRET_KEY": "secret-key-for-development-only-0",
    "TOKEN_ENCRYPTION_KEY": base64.urlsafe_b64encode(b"token-key-for-development-only-0").decode(),
    "SIGN_IN_HOURLY_LIMIT_PER_ADDRESS": "100",
    "SIGN_IN_HOURLY_LIMIT_PER_CLIENT": "100000",
    "LOG_LEVEL": str(logging.WARNING),
    # Celery prints a warning when it runs as root, as it does in a CI container.
    "PYTHONWARNINGS": "ignore:You're running the worker with superuser privileges",
}


@dataclass(frozen=True)
class StackOptions:
    """Port 0 selects a free port. `environment` overrides any setting of the child processes."""

    database_name: str
    drop_database: bool = False
    api_port: int = 0
    bank_port: int = 0
    api_process_count: int = 1
    worker_count: int = 1
    worker_concurrency: int = 2
    run_scheduler: bool = True
    institution_count: int = 1
    environment: Mapping[str, str] = field(default_factory=dict)
    output: IO[bytes] | None = None


class ServerStack:
    """Create it with `run_stack`. A fault test may `kill` a process and start a replacement."""

    def __init__(
        self,
        options: StackOptions,
        state_directory: Path,
        api_listener: socket.socket,
        bank_listener: socket.socket,
    ) -> None:
        self._options = options
        self._state_directory = state_directory
        self._api_listener = api_listener
        self._bank_listener = bank_listener
        self._processes: list[ChildProcess] = []
        self.api_url = get_listener_url(api_listener)
        self.bank_url = get_listener_url(bank_listener)
        database_url = databases.SERVER_URL.set(database=options.database_name)
        self.database_url = database_url.render_as_string(hide_password=False)
        self.redis_key_prefix = f"{options.database_name}:"
        self.institutions_file = state_directory / "institutions.json"
        self.api_processes: list[ChildProcess] = []
        self.workers: list[ChildProcess] = []
        self.environment = {
            **DEVELOPMENT_VARIABLES,
            "DATABASE_URL": self.database_url,
            "REDIS_URL": databases.REDIS_URL,
            "REDIS_KEY_PREFIX": self.redis_key_prefix,
            "INSTITUTIONS_FILE": str(self.institutions_file),
            "STATE_DIRECTORY": str(state_directory),
            **options.environment,
        }

    def start(self) -> None:
        options = self._options
        write_institutions_file(self.institutions_file, self.bank_url, options.institution_count)
        self._start_uvicorn(
            "fake bank", ["--factory", "dev.fake_bank.app:create_app"], self._bank_listener
        )
        for _ in range(options.api_process_count):
            self.start_api_process()
        workers = [self.start_worker() for _ in range(options.worker_count)]
        # The processes import their modules meanwhile; none connects before its first request.
        databases.prepare_database(options.database_name)
        wait_until(lambda: self._is_healthy(self.bank_url), "the fake bank")
        wait_until(lambda: self._is_healthy(self.api_url), "the API")
        for worker in workers:
            self.wait_for_worker(worker)

    def stop(self) -> None:
        stop_processes(self._processes)

    def start_api_process(self) -> ChildProcess:
        process = self._start_uvicorn("API", ["dev.asgi:app"], self._api_listener)
        self.api_processes.append(process)
        return process

    def start_worker(self) -> ChildProcess:
        arguments = ["celery", "--quiet", "--app=dev.worker", "worker"]
        arguments.append(f"--concurrency={self._options.worker_concurrency}")
        if self._options.run_scheduler:
            arguments.append("--beat")
        process = ChildProcess("worker", arguments, self.environment, self._options.output)
        self._processes.append(process)
        self.workers.append(process)
        return process

    def wait_for_worker(self, worker: ChildProcess) -> None:
        def is_ready() -> bool:
            worker.raise_if_exited()
            return get_ready_file(self._state_directory, worker.pid).exists()

        wait_until(is_ready, "the worker")

    def raise_if_any_exited(self) -> None:
        for process in self._processes:
            process.raise_if_exited()

    def _start_uvicorn(self, name: str, target: list[str], listener: socket.socket) -> ChildProcess:
        descriptor = listener.fileno()
        arguments = ["uvicorn", *target, f"--fd={descriptor}", "--log-level=warning"]
        arguments.append("--timeout-graceful-shutdown=1")
        # Longer than any client's idle timeout, so that no request meets a closing connection.
        arguments.append("--timeout-keep-alive=75")
        process = ChildProcess(
            name, arguments, self.environment, self._options.output, [descriptor]
        )
        self._processes.append(process)
        return process

    def _is_healthy(self, url: str) -> bool:
        self.raise_if_any_exited()
        try:
            return httpx2.get(f"{url}/health", timeout=1, trust_env=False).is_success
        except httpx2.TransportError:
            return False


@contextmanager
def run_stack(options: StackOptions) -> Iterator[ServerStack]:
    """Yield a stack that is ready for requests, and stop all of it on exit."""
    if not options.database_name.startswith(DATABASE_NAME_PREFIX):
        raise StackError(
            f"The database name {options.database_name!r} must start with {DATABASE_NAME_PREFIX!r}."
        )
    if message := databases.find_unreachable_service():
        raise StackError(message)
    with ExitStack() as resources:
        stack = ServerStack(
            options,
            state_directory=Path(resources.enter_context(TemporaryDirectory(prefix="cashvane-"))),
            api_listener=resources.enter_context(create_listener(options.api_port)),
            bank_listener=resources.enter_context(create_listener(options.bank_port)),
        )
        if options.drop_database:
            resources.callback(databases.drop_database, options.database_name)
            resources.callback(databases.delete_redis_keys, stack.redis_key_prefix)
        resources.callback(stack.stop)
        stack.start()
        yield stack
