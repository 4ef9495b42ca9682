"""The synced record types, and the bodies of the sync routes."""

from typing import Annotated, Literal

from pydantic import Field, StrictBool, ValidationInfo, field_validator
from typing_extensions import TypeAliasType

from app.schemas import RequestModel, ResponseModel, Text
from app.sync.fields import (
    Amount,
    CalendarDate,
    CurrencyCode,
    GoalTarget,
    ItemStatus,
    Label,
    Language,
    LongNote,
    Name,
    Quantity,
    RecordId,
    ShortNote,
    Timestamp,
    UsageCount,
    WaitDays,
    WebUrl,
)

MAX_PUSH_RECORD_COUNT = 1_000
MAX_PULL_RECORD_COUNT = 5_000


class BaseRecord(RequestModel):
    type: str
    id: RecordId
    updated_at: Timestamp
    deleted: StrictBool


class Item(BaseRecord):
    type: Literal["item"]
    name: Name
    category: Label | None
    icon: Label | None
    price: Amount
    currency: CurrencyCode
    purchase_date: CalendarDate
    tracking_mode: Literal["day", "use"]
    status: ItemStatus
    status_date: CalendarDate | None
    sale_proceeds: Amount | None
    goal_target: GoalTarget | None
    initial_usage_count: UsageCount
    notes: LongNote | None
    created_at: Timestamp


class UsageRecord(BaseRecord):
    type: Literal["usageRecord"]
    item_id: RecordId
    date: CalendarDate
    quantity: Quantity
    note: ShortNote | None


class StatusEvent(BaseRecord):
    type: Literal["statusEvent"]
    item_id: RecordId
    status: ItemStatus
    date: CalendarDate
    proceeds: Amount | None


class ExtraCost(BaseRecord):
    type: Literal["extraCost"]
    item_id: RecordId
    date: CalendarDate
    amount: Amount
    note: ShortNote | None


class CoolingEntry(BaseRecord):
    type: Literal["coolingEntry"]
    name: Name
    price: Amount
    currency: CurrencyCode
    added_at: CalendarDate
    wait_days: WaitDays
    decide_after: CalendarDate
    state: Literal["waiting", "ready", "bought", "skipped"]
    reason: LongNote | None
    url: WebUrl | None
    item_id: RecordId | None
    decided_at: CalendarDate | None


class Allowance(BaseRecord):
    type: Literal["allowance"]
    id: CurrencyCode
    currency: CurrencyCode
    monthly_amount: Amount

    @field_validator("currency")
    @classmethod
    def validate_currency_equals_id(cls, currency: str, info: ValidationInfo) -> str:
        if "id" in info.data and currency != info.data["id"]:
            raise ValueError("currency should equal id")
        return currency


class Settings(BaseRecord):
    type: Literal["settings"]
    id: Literal["settings"]
    language: Language
    default_currency: CurrencyCode


SyncRecord = TypeAliasType(
    "SyncRecord",
    Annotated[
        Item | UsageRecord | StatusEvent | ExtraCost | CoolingEntry | Allowance | Settings,
        Field(discriminator="type"),
    ],
)


class PushRequest(RequestModel):
    records: list[SyncRecord] = Field(max_length=MAX_PUSH_RECORD_COUNT)


class PushResponse(ResponseModel):
    accepted_count: int = Field(
        description="The number of records stored: those that were new, or had a greater "
        "`updatedAt` than the stored version. A retry returns 0."
    )


class PullResponse(ResponseModel):
    records: list[SyncRecord]
    cursor: str = Field(description="The `since` of the next pull. Treat it as opaque.")
    has_more: bool


class SocketAuthentication(RequestModel):
    token: Text
