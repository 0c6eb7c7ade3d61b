from fastapi import APIRouter

from deskmate.auth.dependencies import CurrentUser
from deskmate.core.dependencies import RequestContext
from deskmate.users import service
from deskmate.users.schemas import Profile, ProfileUpdate

router = APIRouter(prefix="/me", tags=["users"])


@router.get("")
async def get_profile(user: CurrentUser) -> Profile:
    return user


@router.patch("")
async def update_profile(
    context: RequestContext, user: CurrentUser, changes: ProfileUpdate
) -> Profile:
    return await service.update_profile(context, profile=user, changes=changes)
