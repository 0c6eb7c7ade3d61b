"""The production entry point, which `python -m deskmate.cli serve` runs."""

import gc
from typing import Any

import uvicorn
from fastapi import FastAPI

from deskmate.core.clock import SystemClock
from deskmate.core.logs import LOGGING_CONFIG
from deskmate.core.settings import Settings, SmtpSettings
from deskmate.core.smtp_mailer import SmtpMailer
from deskmate.main import create_app
from deskmate.realtime.server import MAX_SOCKET_MESSAGE_BYTES

UVICORN_OPTIONS: dict[str, Any] = {
    "access_log": False,
    "server_header": False,
    "timeout_graceful_shutdown": 20,
    # Longer than a reverse proxy's or a phone's idle timeout, so that the client closes first.
    "timeout_keep_alive": 75,
    "ws_max_size": MAX_SOCKET_MESSAGE_BYTES,
    # Compression doubles the memory of each socket, and Socket.IO sends its own pings.
    "ws_per_message_deflate": False,
    "ws_ping_interval": None,
}


def create_production_app() -> FastAPI:
    app = create_app(Settings.load(), SmtpMailer(SmtpSettings.load()), SystemClock())
    # Excludes the start-up objects from garbage collection, whose pauses they would lengthen.
    gc.freeze()
    return app


def run_server(*, host: str, worker_count: int) -> None:
    # Both settings are validated here, so that a mistake is reported once and not by each worker.
    settings = Settings.load()
    SmtpSettings.load()
    if worker_count > 1 and settings.redis_url is None:
        raise SystemExit(f"--workers {worker_count} needs REDIS_URL")
    uvicorn.run(
        "deskmate.server:create_production_app",
        factory=True,
        host=host,
        port=settings.api_port,
        workers=worker_count,
        log_config=LOGGING_CONFIG,
        **UVICORN_OPTIONS,
    )
