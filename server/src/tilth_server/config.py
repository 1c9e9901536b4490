"""Server configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import Field, HttpUrl, NameEmail, PositiveInt, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

Secret = Annotated[SecretStr, Field(min_length=32)]
Port = Annotated[int, Field(ge=1, le=65535)]


class EnvironmentConfig(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)


class DatabaseConfig(EnvironmentConfig):
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")


class UvicornConfig(EnvironmentConfig):
    host: str = "127.0.0.1"
    port: Port = 8000
    worker_count: PositiveInt = 1


class Config(DatabaseConfig):
    """The settings that `create_app` needs."""

    token_secret: Secret
    hash_secret: Secret
    media_directory: Path
    database_pool_size: PositiveInt = 8
    account_storage_limit_bytes: PositiveInt = 50 * 1024**3
    codes_per_email_per_hour: PositiveInt = 5
    codes_per_client_per_hour: PositiveInt = 30
    forecasts_per_client_per_hour: PositiveInt = 120
    purge_interval_seconds: PositiveInt = 3600


class SmtpConfig(EnvironmentConfig):
    smtp_host: str
    smtp_port: Port = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: NameEmail


class WeatherConfig(EnvironmentConfig):
    weather_api_url: HttpUrl
    weather_api_key: SecretStr | None = None


class ProductionConfig(Config, UvicornConfig, SmtpConfig, WeatherConfig):
    """Every setting of the production entry point."""


ConfigT = TypeVar("ConfigT", bound=EnvironmentConfig)


def load_config(config_class: type[ConfigT]) -> ConfigT:
    """Read `config_class`, or exit with one line per missing or invalid variable."""
    try:
        return config_class()
    except ValidationError as error:
        lines = [
            f"{str(detail['loc'][0]).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("\n".join(["Invalid configuration:", *lines])) from None
