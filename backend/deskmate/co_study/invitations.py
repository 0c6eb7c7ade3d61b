from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select, update
from sqlmodel import col

from deskmate.blocks.service import is_blocked
from deskmate.co_study.details import send_detail
from deskmate.co_study.errors import NotPartnerError
from deskmate.co_study.limits import INVITATIONS
from deskmate.co_study.locks import lock_membership
from deskmate.co_study.models import CoStudy, CoStudyInvitation
from deskmate.co_study.schemas import (
    CoStudyDetail,
    CoStudyInviteRequest,
    CoStudyPreset,
    CoStudyReference,
    PendingInvitation,
    PendingInvitationList,
)
from deskmate.core.context import Context
from deskmate.core.database import build_json_object
from deskmate.core.events import ServerEvent
from deskmate.core.schemas import Empty
from deskmate.partners.matches import get_score
from deskmate.partners.profiles import get_public_profile
from deskmate.realtime.events import SocketCaller
from deskmate.users.models import User
from deskmate.users.queries import select_user_summary
from deskmate.users.schemas import UserSummary

INVITED = ServerEvent("costudy:invite", PendingInvitation)
INVITATION_WITHDRAWN = ServerEvent("costudy:withdraw", CoStudyReference)

MAX_LISTED_INVITATION_COUNT = 10

_preset = build_json_object(**{name: getattr(CoStudy, name) for name in CoStudyPreset.model_fields})
_SELECT_PENDING_INVITATIONS = (
    select(
        col(CoStudyInvitation.co_study_id),
        select_user_summary().label("inviter"),
        _preset.label("preset"),
    )
    .join_from(CoStudyInvitation, CoStudy)
    .join(User, col(User.id) == CoStudyInvitation.inviter_id)
    .where(
        col(CoStudyInvitation.invitee_id) == bindparam("invitee_id"),
        col(CoStudyInvitation.is_pending),
    )
    .order_by(col(CoStudyInvitation.created_at).desc())
    .limit(MAX_LISTED_INVITATION_COUNT)
)


async def list_pending_invitations(context: Context, *, invitee_id: UUID) -> PendingInvitationList:
    items = await context.fetch_all(
        PendingInvitation, _SELECT_PENDING_INVITATIONS, {"invitee_id": invitee_id}
    )
    return PendingInvitationList(items=items)


async def invite_user(
    context: Context, caller: SocketCaller, request: CoStudyInviteRequest
) -> CoStudyDetail:
    inviter = caller.user
    await INVITATIONS.consume(context.resources, inviter.id)
    co_study, _ = await lock_membership(
        context, co_study_id=request.co_study_id, user_id=inviter.id
    )
    invitee = await get_public_profile(context, viewer=inviter, user_id=request.user_id)
    score = await get_score(context, viewer=inviter, user_id=request.user_id)
    if request.user_id == inviter.id or not (invitee.is_following or score > 0):
        raise NotPartnerError

    if await context.session.get(CoStudyInvitation, (co_study.id, request.user_id)) is None:
        # An invitee who has a block with the host is not told, and the inviter cannot tell.
        is_pending = not await is_blocked_by_host(context, co_study, user_id=request.user_id)
        context.session.add(
            CoStudyInvitation(
                co_study_id=co_study.id,
                invitee_id=request.user_id,
                inviter_id=inviter.id,
                created_at=context.now,
                is_pending=is_pending,
            )
        )
        if is_pending:
            invitation = PendingInvitation(
                co_study_id=co_study.id,
                inviter=UserSummary.model_validate(inviter),
                preset=CoStudyPreset.model_validate(co_study),
            )
            context.emit(INVITED, invitation, user_ids=[request.user_id])
    return await send_detail(context, co_study=co_study)


async def is_blocked_by_host(context: Context, co_study: CoStudy, *, user_id: UUID) -> bool:
    """Return whether there is a block, in either direction, between the user and the host."""
    return co_study.host_id is not None and await is_blocked(
        context, user_id=user_id, other_id=co_study.host_id
    )


async def withdraw_invitations(context: Context, *conditions: ColumnElement[bool]) -> None:
    """Remove the pending invitations that meet `conditions` from their invitees' devices."""
    result = await context.execute(
        update(CoStudyInvitation)
        .where(col(CoStudyInvitation.is_pending), *conditions)
        .values(is_pending=False)
        .returning(col(CoStudyInvitation.co_study_id), col(CoStudyInvitation.invitee_id))
    )
    for co_study_id, invitee_id in result:
        reference = CoStudyReference(co_study_id=co_study_id)
        context.emit(INVITATION_WITHDRAWN, reference, user_ids=[invitee_id])


async def answer_invitation(
    context: Context, caller: SocketCaller, request: CoStudyReference
) -> Empty:
    """Declining and joining both end the caller's invitation."""
    await withdraw_invitations(
        context,
        col(CoStudyInvitation.co_study_id) == request.co_study_id,
        col(CoStudyInvitation.invitee_id) == caller.user.id,
    )
    return Empty()
