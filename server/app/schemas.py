"""Base classes and error bodies shared by all routes."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL. Pydantic refuses a lone surrogate in any constrained string.
Text = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


class ResponseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class ErrorResponse(ResponseModel):
    detail: str


class FieldError(ResponseModel):
    index: int | None = Field(
        description="The invalid record's index in `records`; null if the error is in no record."
    )
    field: str | None = Field(
        description="The field or parameter name; null if the whole record or body is invalid."
    )
    message: str


class ValidationErrorResponse(ErrorResponse):
    errors: list[FieldError]
