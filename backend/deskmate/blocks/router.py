from uuid import UUID

from fastapi import APIRouter

from deskmate.auth.dependencies import CurrentUser
from deskmate.blocks import service
from deskmate.blocks.schemas import BlockedUser
from deskmate.core.dependencies import RequestContext
from deskmate.core.pagination import Page, PageQuery

router = APIRouter(prefix="/blocks", tags=["blocks"])


@router.get("")
async def list_blocked_users(
    context: RequestContext, user: CurrentUser, page: PageQuery
) -> Page[BlockedUser]:
    return await service.list_blocked_users(context, blocker_id=user.id, page=page)


@router.put("/{user_id}", status_code=204)
async def block_user(context: RequestContext, user: CurrentUser, user_id: UUID) -> None:
    await service.block_user(context, blocker_id=user.id, blocked_id=user_id)


@router.delete("/{user_id}", status_code=204)
async def unblock_user(context: RequestContext, user: CurrentUser, user_id: UUID) -> None:
    await service.unblock_user(context, blocker_id=user.id, blocked_id=user_id)
