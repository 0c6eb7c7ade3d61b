"""Runs a private Janus process for development, tests and benchmarks."""

import secrets
import shutil
import socket
import subprocess
import tempfile
import time
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from string import Template

TEMPLATE_DIRECTORY = Path(__file__).with_name("janus_config")
START_TIMEOUT_SECONDS = 30


def _find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


class JanusProcess:
    """Keeps its port and secret across restarts."""

    def __init__(self, config_directory: Path) -> None:
        self._config_directory = config_directory
        self._port = _find_free_port()
        self._process: subprocess.Popen[bytes] | None = None
        self.url = f"ws://127.0.0.1:{self._port}"
        self.api_secret = secrets.token_hex()
        for path in TEMPLATE_DIRECTORY.glob("*.jcfg"):
            config = Template(path.read_text()).substitute(
                port=self._port, api_secret=self.api_secret
            )
            (config_directory / path.name).write_text(config)

    def start(self) -> None:
        log_path = self._config_directory / "janus.log"
        with log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                ["janus", "--configs-folder", str(self._config_directory)],
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while not self._is_listening():
            if self._process.poll() is not None or time.monotonic() > deadline:
                self.stop()
                raise RuntimeError(f"Janus did not listen on {self.url}:\n{log_path.read_text()}")
            time.sleep(0.02)

    def stop(self) -> None:
        # Janus holds nothing that needs saving, and its graceful shutdown takes seconds.
        if self._process is not None:
            self._process.kill()
            self._process.wait()

    def _is_listening(self) -> bool:
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self._port)) == 0


@contextmanager
def run_janus() -> Iterator[JanusProcess | None]:
    """Yield a running Janus, or None when the `janus` executable is not on PATH."""
    if shutil.which("janus") is None:
        yield None
        return
    with tempfile.TemporaryDirectory(prefix="deskmate-janus-") as config_directory:
        janus = JanusProcess(Path(config_directory))
        janus.start()
        try:
            yield janus
        finally:
            janus.stop()
