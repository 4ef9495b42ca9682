"""The push and pull routes."""

from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Query, Response
from pydantic import AwareDatetime, Field

from app.database import DatabaseEngine
from app.devices.authentication import BearerToken
from app.errors import describe_errors
from app.sync import service
from app.sync.schemas import MAX_PULL_RECORD_COUNT, PullResponse, PushRequest, PushResponse

MIN_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)
MAX_CURSOR = datetime(2200, 1, 1, tzinfo=UTC)

Cursor = Annotated[AwareDatetime, Field(ge=MIN_CURSOR, lt=MAX_CURSOR)]

router = APIRouter(prefix="/sync", tags=["sync"], responses=describe_errors(401, 422))


@router.post("/push", response_model=PushResponse, responses=describe_errors(413))
def push_records(body: PushRequest, token: BearerToken, engine: DatabaseEngine) -> Response:
    """Store records in one transaction. The greater `updatedAt` wins."""
    result = PushResponse(accepted_count=service.push_records(engine, token, body.records))
    # FastAPI would validate a returned model again, in another worker thread.
    return Response(result.model_dump_json(by_alias=True), media_type="application/json")


@router.get("/pull", response_model=PullResponse)
def pull_records(
    token: BearerToken,
    engine: DatabaseEngine,
    since: Annotated[Cursor | None, Query(description="The previous pull's `cursor`.")] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PULL_RECORD_COUNT)] = MAX_PULL_RECORD_COUNT,
) -> Response:
    """Return the records that the server stored after `since`, oldest change first."""
    page_json = service.pull_records(engine, token, since or MIN_CURSOR, limit)
    return Response(page_json, media_type="application/json", headers={"Cache-Control": "no-store"})
