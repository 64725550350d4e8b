"""The production entry points, started with the commands of docs/deployment.md."""

import os
import secrets
import subprocess
import sys
from contextlib import ExitStack, contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import httpx2
from cryptography.fernet import Fernet

from dev.databases import REDIS_URL, create_database, delete_redis_keys, drop_database
from dev.processes import HOST, SERVER_DIRECTORY, ChildProcess, stop_processes, wait_until
from tests.fixtures.network import Inbox, find_free_port, serve_smtp

MAX_WEBSOCKET_MESSAGE_BYTES = 4096
MIGRATION_ARGUMENTS = ["cashvane.migrate"]
API_ARGUMENTS = ["uvicorn", "cashvane.asgi:app", f"--ws-max-size={MAX_WEBSOCKET_MESSAGE_BYTES}"]
WORKER_ARGUMENTS = ["celery", "--app=cashvane.worker", "worker", "--beat", "--concurrency=2"]


@dataclass(frozen=True)
class Production:
    api_url: str
    environment: dict[str, str]
    inbox: Inbox
    log_file: Path

    def create_client(self):
        return httpx2.Client(base_url=self.api_url, timeout=60, trust_env=False)

    @contextmanager
    def sign_in(self, email):
        """Yield a client that has signed in with the code that the SMTP server received."""
        with self.create_client() as api:
            api.post("/auth/code", json={"email": email}).raise_for_status()
            body = {"email": email, "code": self.inbox.get_latest_code()}
            token = api.post("/auth/verify", json=body).raise_for_status().json()["token"]
            api.headers["Authorization"] = f"Bearer {token}"
            yield api


def build_required_variables(database_url, institutions_file):
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": REDIS_URL,
        "SECRET_KEY": secrets.token_urlsafe(48),
        "TOKEN_ENCRYPTION_KEY": Fernet.generate_key().decode(),
        "INSTITUTIONS_FILE": str(institutions_file),
        "SMTP_HOST": HOST,
        "SMTP_SENDER": "Cashvane <codes@example.com>",
    }


@contextmanager
def run_production(institutions_file, log_file):
    database_name = f"cashvane_test_{uuid4().hex}"
    with ExitStack() as resources:
        smtp_port = find_free_port()
        inbox = resources.enter_context(serve_smtp(smtp_port))
        output = resources.enter_context(log_file.open("ab"))
        environment = build_required_variables(create_database(database_name), institutions_file)
        environment |= {
            "REDIS_KEY_PREFIX": f"{database_name}:",
            "SMTP_PORT": str(smtp_port),
            "SMTP_SECURITY": "none",
            "SYNC_RETRY_DELAY_SECONDS": "0.1",
        }
        resources.callback(drop_database, database_name)
        resources.callback(delete_redis_keys, environment["REDIS_KEY_PREFIX"])
        subprocess.run(
            [sys.executable, "-m", *MIGRATION_ARGUMENTS],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            check=True,
        )
        api_port = find_free_port()
        processes = [
            ChildProcess("API", [*API_ARGUMENTS, f"--port={api_port}"], environment, output),
            ChildProcess("worker", WORKER_ARGUMENTS, environment, output),
        ]
        resources.callback(stop_processes, processes)
        production = Production(f"http://{HOST}:{api_port}", environment, inbox, log_file)

        def is_healthy():
            for process in processes:
                process.raise_if_exited()
            with suppress(httpx2.TransportError), production.create_client() as api:
                return api.get("/health").is_success
            return False

        wait_until(is_healthy, "the API")
        yield production
