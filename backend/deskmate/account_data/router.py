from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Query, Response

from deskmate.account_data import service
from deskmate.account_data.csv_export import build_sessions_csv
from deskmate.account_data.json_export import build_json_export
from deskmate.account_data.schemas import AccountExport
from deskmate.auth.dependencies import CurrentUser, DetachedUser
from deskmate.core.dependencies import AppResources, RequestContext
from deskmate.core.errors import RateLimitedError
from deskmate.core.rate_limits import RateLimit

router = APIRouter(prefix="/me", tags=["accountData"])


class ExportLimitError(RateLimitedError):
    code = "export_limit"
    message = "You can export 30 times an hour"


EXPORT_LIMIT = RateLimit("exports", 30, timedelta(hours=1), ExportLimitError)


@router.get("/export", response_model=AccountExport)
async def export_account(context: RequestContext, user: CurrentUser) -> Response:
    await EXPORT_LIMIT.consume(context.resources, user.id)
    return Response(await build_json_export(context, profile=user), media_type="application/json")


@router.get(
    "/export/sessions",
    response_class=Response,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_sessions(
    context: RequestContext,
    user: CurrentUser,
    time_zone: Annotated[str, Query(alias="timeZone", max_length=64)] = "UTC",
) -> Response:
    await EXPORT_LIMIT.consume(context.resources, user.id)
    body = await build_sessions_csv(context, user_id=user.id, time_zone_name=time_zone)
    return Response(body, media_type="text/csv")


@router.delete("", status_code=204)
async def delete_account(resources: AppResources, user: DetachedUser) -> None:
    await service.delete_account(resources, user=user)
