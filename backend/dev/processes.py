"""Real server and Redis processes on loopback ports, for tests and benchmarks."""

import asyncio
import os
import random
import socket
import subprocess
import sys
from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager, suppress
from pathlib import Path

from deskmate.core.settings import BACKEND_DIRECTORY, Settings

START_TIMEOUT_SECONDS = 90


# Below the ephemeral range, so that no outgoing connection takes a port before its process starts.
_candidate_ports = iter(random.sample(range(20_000, 32_000), 2000))


def find_free_port() -> int:
    """Return a loopback port that is free, and that this process has not returned before."""
    for port in _candidate_ports:
        with suppress(OSError), socket.create_server(("127.0.0.1", port)):
            return port
    raise RuntimeError("No free port from 20000 to 32000")


class ListeningProcess:
    """A child process that can be stopped, and started again on the same port."""

    def __init__(
        self, command: Sequence[str], *, port: int, log_path: Path, environment: Mapping[str, str]
    ) -> None:
        self.port = port
        self.log_path = log_path
        self._command = command
        self.environment = {**os.environ, **environment}

    async def start(self) -> None:
        with self.log_path.open("ab") as log:
            self.process = await asyncio.create_subprocess_exec(
                *self._command,
                cwd=BACKEND_DIRECTORY,
                env=self.environment,
                stdout=log,
                stderr=subprocess.STDOUT,
            )
        async with asyncio.timeout(START_TIMEOUT_SECONDS):
            while not self._is_listening():
                if self.process.returncode is not None:
                    raise RuntimeError(f"{self._command} exited: {self.log_path.read_text()}")
                await asyncio.sleep(0.05)

    async def stop(self) -> None:
        if self.process.returncode is None:
            self.process.terminate()
        await self.process.wait()

    async def kill(self) -> None:
        self.process.kill()
        await self.process.wait()

    def _is_listening(self) -> bool:
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self.port)) == 0


class RedisProcess(ListeningProcess):
    def __init__(self, directory: Path) -> None:
        port = find_free_port()
        self.url = f"redis://127.0.0.1:{port}"
        options = [
            "--bind",
            "127.0.0.1",
            "--port",
            str(port),
            "--save",
            "",
            "--dir",
            str(directory),
        ]
        super().__init__(
            ["redis-server", *options], port=port, log_path=directory / "redis.log", environment={}
        )


class ServerProcess(ListeningProcess):
    """One worker of the production entry point. `environment` overrides any variable."""

    def __init__(self, settings: Settings, directory: Path, **environment: str) -> None:
        port = find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        defaults = {
            "API_PORT": str(port),
            "DATABASE_URL": settings.database_url,
            "DATABASE_POOL_SIZE": str(settings.database_pool_size),
            "JWT_SECRET": settings.jwt_secret.get_secret_value(),
            "JOBS_ENABLED": str(settings.jobs_enabled),
            "LEADERBOARD_TIME_ZONE": str(settings.leaderboard_time_zone),
            "UPLOAD_DIRECTORY": str(settings.upload_directory),
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(find_free_port()),
            "SMTP_SECURITY": "none",
            "SMTP_FROM": "deskmate@example.com",
        }
        super().__init__(
            [sys.executable, "-m", "deskmate.cli", "serve"],
            port=port,
            log_path=directory / f"server-{port}.log",
            environment=defaults | environment,
        )


@asynccontextmanager
async def run_processes(*processes: ListeningProcess) -> AsyncIterator[None]:
    try:
        await asyncio.gather(*(process.start() for process in processes))
        yield
    finally:
        await asyncio.gather(*(process.stop() for process in processes))
