import pytest

from deskmate.core.settings import Settings, SmtpSettings
from deskmate.server import run_server

VALID_ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///deskmate",
    "JWT_SECRET": "a-secret-that-has-at-least-32-characters",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_FROM": "hello@example.org",
    "REDIS_URL": "",
}


@pytest.fixture(autouse=True)
def _use_valid_environment(monkeypatch):
    for settings_type in (Settings, SmtpSettings):
        monkeypatch.setitem(settings_type.model_config, "env_file", None)
    for name, value in VALID_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "localhost:5432"),
        ("JWT_SECRET", ""),
        ("JWT_SECRET", "changeme"),
        ("SMTP_HOST", ""),
        ("SMTP_FROM", "nobody"),
        ("LEADERBOARD_TIME_ZONE", "Mars/Olympus"),
    ],
)
def test_server_refuses_to_start_with_an_invalid_variable(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"Invalid configuration. {name}: "):
        run_server(host="127.0.0.1", worker_count=1)


def test_server_refuses_several_workers_without_redis():
    with pytest.raises(SystemExit, match="--workers 2 needs REDIS_URL"):
        run_server(host="127.0.0.1", worker_count=2)
