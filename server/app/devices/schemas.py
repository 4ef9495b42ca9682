"""Request and response bodies of the device routes."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.schemas import RequestModel, ResponseModel, Text


class DeviceRegistration(RequestModel):
    name: Text = Field(min_length=1, max_length=80)
    link_code: Text | None = Field(
        default=None,
        max_length=100,
        description="A link code or a recovery code, in any case, with or without hyphens.",
    )


class DeviceCredentials(ResponseModel):
    id: UUID
    token: str


class Device(ResponseModel):
    id: UUID
    name: str
    last_seen_at: datetime
    is_current: bool


class LinkCode(ResponseModel):
    code: str = Field(description="8 Crockford base32 characters, without hyphens.")
    expires_at: datetime


class RecoveryCode(ResponseModel):
    code: str = Field(description="24 Crockford base32 characters, without hyphens.")
