from pathlib import Path
from typing import Any, Literal, Self
from zoneinfo import ZoneInfo

from pydantic import EmailStr, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

BACKEND_DIRECTORY = Path(__file__).resolve().parents[2]


class EnvironmentSettings(BaseSettings):
    """Base of the settings that are read from the environment or the repository's `.env`."""

    model_config = SettingsConfigDict(
        env_file=BACKEND_DIRECTORY.parent / ".env",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )

    @classmethod
    def load(cls) -> Self:
        """Read the settings, or exit with a message that names each invalid variable."""
        try:
            return cls()
        except ValidationError as error:
            problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
            raise SystemExit(f"Invalid configuration. {'; '.join(problems)}") from None


class DatabaseSettings(EnvironmentSettings):
    """What migrations need."""

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    database_pool_size: int = Field(default=8, ge=1)


class Settings(DatabaseSettings):
    """What the server needs. `.env.example` documents each field."""

    api_port: int = 8000
    jwt_secret: SecretStr = Field(min_length=32)
    jobs_enabled: bool = True
    leaderboard_time_zone: ZoneInfo = ZoneInfo("Asia/Shanghai")
    upload_directory: Path = BACKEND_DIRECTORY / "uploads"
    redis_url: str | None = None
    janus_url: str | None = None
    janus_api_secret: str | None = Field(default=None, repr=False)
    janus_ice_servers: list[dict[str, Any]] = Field(default=[], repr=False)


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_from: EmailStr
