from fastapi import APIRouter

from deskmate.auth.dependencies import CurrentUser
from deskmate.core.dependencies import RequestContext
from deskmate.presence import visibility
from deskmate.presence.schemas import PresenceList

router = APIRouter(prefix="/presence", tags=["presence"])


@router.get("")
async def list_followee_presences(context: RequestContext, user: CurrentUser) -> PresenceList:
    """List the followees who are focusing or in a room, longest first."""
    return await visibility.list_followee_presences(context, viewer_id=user.id)
