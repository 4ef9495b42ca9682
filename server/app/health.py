"""The health check for load balancers."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from app.database import DatabaseEngine, connect_with_autocommit
from app.schemas import ResponseModel

router = APIRouter(tags=["health"])


class Health(ResponseModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(engine: DatabaseEngine) -> Health:
    """Return 200 when the database answers."""
    with connect_with_autocommit(engine) as connection:
        connection.execute(select(1))
    return Health(status="ok")
