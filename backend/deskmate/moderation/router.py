from uuid import UUID

from fastapi import APIRouter, Depends

from deskmate.auth.dependencies import CurrentUser, get_admin_user
from deskmate.auth.service import set_suspension
from deskmate.core.dependencies import RequestContext
from deskmate.core.pagination import Page, PageQuery
from deskmate.moderation import queue, service
from deskmate.moderation.models import ReportTargetType
from deskmate.moderation.schemas import (
    ReportCreate,
    ReportedTarget,
    ReportResolution,
    SuspendedUser,
)

router = APIRouter(tags=["moderation"])
admin_router = APIRouter(prefix="/admin", tags=["admin"], dependencies=[Depends(get_admin_user)])


@router.post("/reports", status_code=204)
async def create_report(context: RequestContext, user: CurrentUser, request: ReportCreate) -> None:
    """Open reports from three users hide a post. Safe to repeat."""
    await service.create_report(context, reporter_id=user.id, request=request)


@admin_router.get("/reports")
async def list_reported_targets(context: RequestContext, page: PageQuery) -> Page[ReportedTarget]:
    """List the targets that have open reports, longest waiting first."""
    return await queue.list_reported_targets(context, page=page)


@admin_router.post("/reports/{target_type}/{target_id}/resolve", status_code=204)
async def resolve_reports(
    context: RequestContext,
    target_type: ReportTargetType,
    target_id: UUID,
    request: ReportResolution,
) -> None:
    """`restore` keeps the target, `remove` takes it down, `suspend` also suspends its author."""
    await service.resolve_reports(
        context, target_type=target_type, target_id=target_id, action=request.action
    )


@admin_router.get("/suspensions")
async def list_suspended_users(context: RequestContext, page: PageQuery) -> Page[SuspendedUser]:
    return await queue.list_suspended_users(context, page=page)


@admin_router.delete("/suspensions/{user_id}", status_code=204)
async def lift_suspension(context: RequestContext, user_id: UUID) -> None:
    await set_suspension(context, user_id=user_id, is_suspended=False)
