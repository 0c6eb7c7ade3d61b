from datetime import datetime
from typing import Literal

from fastapi import APIRouter, Request
from sqlalchemy import select

from deskmate.core.dependencies import RequestContext, get_resources
from deskmate.core.schemas import Schema


class ServerTime(Schema):
    now: datetime


class Health(Schema):
    status: Literal["ok"]


router = APIRouter(tags=["system"])


@router.get("/time")
async def get_time(request: Request) -> ServerTime:
    resources = await get_resources(request)
    return ServerTime(now=resources.clock.get_time())


@router.get("/health")
async def get_health(context: RequestContext) -> Health:
    """Reply with status 200 if the database answers, and 503 otherwise."""
    await context.execute(select(1))
    return Health(status="ok")
