from uuid import UUID

from fastapi import APIRouter

from deskmate.auth.dependencies import CurrentUser
from deskmate.co_study import details, invitations
from deskmate.co_study.schemas import CoStudyDetail, PendingInvitationList
from deskmate.core.dependencies import RequestContext

router = APIRouter(tags=["co-study"])


@router.get("/co-study-invitations")
async def list_co_study_invitations(
    context: RequestContext, user: CurrentUser
) -> PendingInvitationList:
    return await invitations.list_pending_invitations(context, invitee_id=user.id)


@router.get("/co-studies/{co_study_id}")
async def get_co_study(
    context: RequestContext, user: CurrentUser, co_study_id: UUID
) -> CoStudyDetail:
    return await details.get_detail(context, co_study_id=co_study_id, viewer_id=user.id)
