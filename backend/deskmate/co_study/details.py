"""Builds the state of a co-study that its members see, and sends it to them."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlmodel import col

from deskmate.blocks.service import is_blocked
from deskmate.co_study.errors import NotMemberError
from deskmate.co_study.models import (
    CO_STUDY_CAPACITY,
    CoStudy,
    CoStudyInvitation,
    CoStudyMember,
    CoStudyMemberStatus,
)
from deskmate.co_study.schemas import CoStudyDetail, CoStudyMemberDetail, CoStudyPreset
from deskmate.core.context import Context
from deskmate.core.database import get_columns
from deskmate.core.events import ServerEvent
from deskmate.users.models import User
from deskmate.users.queries import select_user_summary

CO_STUDY_UPDATED = ServerEvent("costudy:status", CoStudyDetail)

MAX_LISTED_MEMBER_COUNT = 32

IS_ACTIVE_MEMBER = col(CoStudyMember.status) != CoStudyMemberStatus.LEFT

_SELECT_MEMBERS = (
    select(
        select_user_summary().label("user"),
        *get_columns(CoStudyMember, CoStudyMemberDetail, exclude=["user"]),
    )
    .join_from(CoStudyMember, User)
    .where(
        col(CoStudyMember.co_study_id) == bindparam("co_study_id"),
        or_(IS_ACTIVE_MEMBER, col(CoStudyMember.has_focused)),
    )
    .order_by(IS_ACTIVE_MEMBER.desc(), col(CoStudyMember.joined_at), col(User.id))
    .limit(MAX_LISTED_MEMBER_COUNT)
)
_SELECT_INVITEE_IDS = select(col(CoStudyInvitation.invitee_id)).where(
    col(CoStudyInvitation.co_study_id) == bindparam("co_study_id")
)


async def _build_detail(context: Context, *, co_study: CoStudy) -> CoStudyDetail:
    parameters = {"co_study_id": co_study.id}
    invitee_ids = await context.execute(_SELECT_INVITEE_IDS, parameters)
    return CoStudyDetail(
        id=co_study.id,
        code=co_study.code,
        state=co_study.state,
        revision=co_study.revision,
        host_id=co_study.host_id,
        capacity=CO_STUDY_CAPACITY,
        preset=CoStudyPreset.model_validate(co_study),
        started_at=co_study.started_at,
        members=await context.fetch_all(CoStudyMemberDetail, _SELECT_MEMBERS, parameters),
        invitee_ids=list(invitee_ids.scalars()),
    )


async def get_detail(context: Context, *, co_study_id: UUID, viewer_id: UUID) -> CoStudyDetail:
    """Return the co-study to a present or former member who has no block with its host."""
    if await context.session.get(CoStudyMember, (co_study_id, viewer_id)) is None:
        raise NotMemberError
    co_study = await context.session.get_one(CoStudy, co_study_id)
    if co_study.host_id and await is_blocked(context, user_id=viewer_id, other_id=co_study.host_id):
        raise NotMemberError
    return await _build_detail(context, co_study=co_study)


async def send_detail(
    context: Context, *, co_study: CoStudy, former_member_ids: Iterable[UUID] = ()
) -> CoStudyDetail:
    """Send the next revision of the locked `co_study` to its members and `former_member_ids`."""
    co_study.revision += 1
    detail = await _build_detail(context, co_study=co_study)
    member_ids = [
        member.user.id for member in detail.members if member.status != CoStudyMemberStatus.LEFT
    ]
    context.emit(CO_STUDY_UPDATED, detail, user_ids=[*member_ids, *former_member_ids])
    return detail
