"""The ways in which a membership ends."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_
from sqlmodel import col, select

from deskmate.blocks.queries import select_blocked_user_ids
from deskmate.blocks.signals import UserBlocked
from deskmate.co_study.details import IS_ACTIVE_MEMBER, send_detail
from deskmate.co_study.invitations import withdraw_invitations
from deskmate.co_study.locks import lock_co_studies
from deskmate.co_study.models import (
    CoStudy,
    CoStudyInvitation,
    CoStudyMember,
    CoStudyMemberStatus,
    CoStudyState,
)
from deskmate.co_study.schemas import CoStudyDetail
from deskmate.core.context import Context
from deskmate.realtime.signals import SocketDisconnected
from deskmate.users.signals import UserDeleting, UserSuspended

RECONNECT_TIMEOUT = timedelta(minutes=2)


async def list_active_members(context: Context, *, co_study_id: UUID) -> list[CoStudyMember]:
    """List the longest-present member first."""
    result = await context.session.exec(
        select(CoStudyMember)
        .where(col(CoStudyMember.co_study_id) == co_study_id, IS_ACTIVE_MEMBER)
        .order_by(col(CoStudyMember.joined_at))
    )
    return list(result)


def has_active_member(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    """Build a condition on `CoStudy` from conditions on `CoStudyMember`."""
    co_study_ids = select(col(CoStudyMember.co_study_id)).where(IS_ACTIVE_MEMBER, *conditions)
    return col(CoStudy.id).in_(co_study_ids)


async def remove_member(context: Context, *, co_study: CoStudy, user_id: UUID) -> CoStudyDetail:
    """End a membership of the locked `co_study`, then pass on the host role or close it.

    Members who have a block with the new host are removed too.
    """
    members = await list_active_members(context, co_study_id=co_study.id)
    remaining_ids = [member.user_id for member in members if member.user_id != user_id]
    removed_ids = {user_id}
    if not remaining_ids:
        co_study.state = CoStudyState.CLOSED
        await withdraw_invitations(context, col(CoStudyInvitation.co_study_id) == co_study.id)
    elif co_study.host_id == user_id:
        co_study.host_id = remaining_ids[0]
        result = await context.execute(select_blocked_user_ids(co_study.host_id))
        blocked_ids = set(result.scalars())
        removed_ids |= blocked_ids.intersection(remaining_ids)

    for member in members:
        if member.user_id in removed_ids:
            member.status = CoStudyMemberStatus.LEFT
            member.socket_id = None
            member.expires_at = None
    return await send_detail(context, co_study=co_study, former_member_ids=list(removed_ids))


async def start_reconnect_timeout(context: Context, signal: SocketDisconnected) -> None:
    uses_socket = has_active_member(
        col(CoStudyMember.user_id) == signal.user_id,
        col(CoStudyMember.socket_id) == signal.socket_id,
    )
    for co_study in await lock_co_studies(context, uses_socket):
        member = await context.session.get_one(CoStudyMember, (co_study.id, signal.user_id))
        # A new socket can take over the membership while this transaction waits for the lock.
        if member.socket_id == signal.socket_id:
            member.socket_id = None
            member.is_connected = False
            member.expires_at = context.now + RECONNECT_TIMEOUT
            await send_detail(context, co_study=co_study)


async def remove_expired_members(context: Context) -> None:
    has_expired_member = has_active_member(col(CoStudyMember.expires_at) <= context.now)
    for co_study in await lock_co_studies(context, has_expired_member):
        for member in await list_active_members(context, co_study_id=co_study.id):
            if member.expires_at is not None and member.expires_at <= context.now:
                await remove_member(context, co_study=co_study, user_id=member.user_id)


async def remove_inactive_user(context: Context, signal: UserSuspended | UserDeleting) -> None:
    has_user = has_active_member(col(CoStudyMember.user_id) == signal.user_id)
    for co_study in await lock_co_studies(context, has_user):
        await remove_member(context, co_study=co_study, user_id=signal.user_id)
    await withdraw_invitations(context, col(CoStudyInvitation.inviter_id) == signal.user_id)


async def separate_blocked_users(context: Context, signal: UserBlocked) -> None:
    """Remove each user from a co-study that the other hosts, and withdraw their invitations."""
    user_ids = (signal.blocker_id, signal.blocked_id)
    for host_id, guest_id in (user_ids, user_ids[::-1]):
        is_hosted = and_(col(CoStudy.host_id) == host_id, col(CoStudy.state) == CoStudyState.OPEN)
        has_guest = has_active_member(col(CoStudyMember.user_id) == guest_id)
        for co_study in await lock_co_studies(context, and_(is_hosted, has_guest)):
            await remove_member(context, co_study=co_study, user_id=guest_id)
        await withdraw_invitations(
            context,
            col(CoStudyInvitation.invitee_id) == guest_id,
            or_(
                col(CoStudyInvitation.inviter_id) == host_id,
                col(CoStudyInvitation.co_study_id).in_(select(col(CoStudy.id)).where(is_hosted)),
            ),
        )
