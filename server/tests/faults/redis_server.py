import subprocess
from contextlib import suppress

from redis import Redis, RedisError

from dev.processes import HOST, wait_until
from tests.fixtures.network import find_free_port


class RedisServer:
    """A private redis-server without persistence, which a test may empty, kill and restart."""

    def __init__(self, directory):
        self._directory = directory
        self._port = find_free_port()
        self.url = f"redis://{HOST}:{self._port}"

    def start(self):
        self._process = subprocess.Popen(
            ["redis-server", "--bind", HOST, "--port", str(self._port), "--save", ""],
            cwd=self._directory,
            stdout=subprocess.DEVNULL,
        )
        wait_until(self._is_ready, "redis-server")

    def kill(self):
        self._process.kill()
        self._process.wait()

    def delete_all_keys(self):
        with Redis.from_url(self.url) as redis:
            redis.flushall()

    def _is_ready(self):
        # The process id excludes another server that took the port first.
        with suppress(RedisError), Redis.from_url(self.url) as redis:
            return redis.info("server")["process_id"] == self._process.pid
        return False
