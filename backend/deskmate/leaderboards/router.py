from fastapi import APIRouter

from deskmate.auth.dependencies import CurrentUser
from deskmate.core.dependencies import RequestContext
from deskmate.leaderboards import service
from deskmate.leaderboards.schemas import FocusLeaderboard, LeaderboardScope

router = APIRouter(prefix="/leaderboards", tags=["leaderboards"])


@router.get("/focus")
async def get_focus_leaderboard(
    context: RequestContext, user: CurrentUser, scope: LeaderboardScope = LeaderboardScope.EVERYONE
) -> FocusLeaderboard:
    return await service.get_focus_leaderboard(context, viewer_id=user.id, scope=scope)
