"""Field types of synced records.

Amounts, dates and timestamps are validated but stay strings, so that a pull returns exactly the
characters that were pushed.
"""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, StrictInt
from pydantic_core import PydanticCustomError

from app.schemas import Text

MONTH_AND_DAY_PATTERN = r"[0-9]{2}-[0-9]{2}"
TIME_PATTERN = r"([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]\.[0-9]{3}"


def validate_calendar_date(value: str) -> str:
    try:
        datetime.fromisoformat(value)
    except ValueError:
        raise PydanticCustomError("calendar_date", "Input should be an existing date") from None
    return value


RecordId = Annotated[str, Field(pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]
Amount = Annotated[
    str,
    Field(
        pattern=r"^[0-9]{1,12}(\.[0-9]{1,4})?$",
        description="A decimal below 10^12 with at most 4 fraction digits.",
    ),
]
CalendarDate = Annotated[
    str,
    Field(
        pattern=rf"^(19|20|21)[0-9]{{2}}-{MONTH_AND_DAY_PATTERN}$",
        description="YYYY-MM-DD, from 1900 to 2199.",
    ),
    AfterValidator(validate_calendar_date),
]
Timestamp = Annotated[
    str,
    Field(
        pattern=rf"^(19[7-9]|2[01][0-9])[0-9]-{MONTH_AND_DAY_PATTERN}T{TIME_PATTERN}Z$",
        description="YYYY-MM-DDTHH:mm:ss.sssZ, from 1970 to 2199.",
    ),
    AfterValidator(validate_calendar_date),
]
CurrencyCode = Annotated[str, Field(pattern=r"^[A-Z]{3}$")]
Language = Annotated[
    str,
    Field(
        pattern=r"^(system|[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8})*)$",
        max_length=64,
        description="A BCP 47 tag, or `system`.",
    ),
]
WebUrl = Annotated[str, Field(pattern=r"^[Hh][Tt][Tt][Pp][Ss]?://[^\x00]+$", max_length=2_000)]

Name = Annotated[Text, Field(min_length=1, max_length=80)]
Label = Annotated[Text, Field(max_length=40)]
ShortNote = Annotated[Text, Field(max_length=500)]
LongNote = Annotated[Text, Field(max_length=5_000)]

GoalTarget = Annotated[StrictInt, Field(ge=1, le=1_000_000)]
UsageCount = Annotated[StrictInt, Field(ge=0, le=1_000_000)]
Quantity = Annotated[StrictInt, Field(ge=1, le=10_000)]
WaitDays = Annotated[StrictInt, Field(ge=1, le=365)]

ItemStatus = Literal["active", "idle", "sold", "givenAway", "discarded", "expired", "retired"]
