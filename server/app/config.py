"""Server settings, read from environment variables."""

from typing import Annotated

from pydantic import PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError


class ServerSettings(BaseSettings):
    # DATABASE_URL can hold a password, so a validation error must not print its input.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr = SecretStr("postgresql://localhost/wellworn")
    database_pool_size: PositiveInt = 10
    cors_origins: Annotated[list[str], NoDecode] = []
    max_groups_per_hour: PositiveInt = 60

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, value: SecretStr) -> SecretStr:
        message = "DATABASE_URL must have the form postgresql://user:password@host:port/database"
        try:
            url = make_url(value.get_secret_value())
        except (ArgumentError, ValueError):
            raise ValueError(message) from None
        if url.drivername not in ("postgresql", "postgres") or not url.database:
            raise ValueError(message)
        # The rest of such a password would be parsed as the host, which error messages print.
        if url.host and "@" in url.host:
            raise ValueError("DATABASE_URL must encode an @ in the password as %40")
        return value

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_cors_origins(cls, value: str | list[str]) -> list[str]:
        origins = value.split(",") if isinstance(value, str) else value
        return [origin.strip() for origin in origins if origin.strip()]

    def get_database_url(self) -> URL:
        return make_url(self.database_url.get_secret_value()).set(drivername="postgresql")
