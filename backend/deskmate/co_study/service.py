"""Creating, joining and running a co-study. Each function handles one socket event."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from deskmate.co_study import errors
from deskmate.co_study.departures import (
    RECONNECT_TIMEOUT,
    list_active_members,
    remove_member,
)
from deskmate.co_study.details import IS_ACTIVE_MEMBER, send_detail
from deskmate.co_study.invitations import answer_invitation, is_blocked_by_host
from deskmate.co_study.limits import CREATIONS, WRONG_JOIN_CODES
from deskmate.co_study.locks import lock_co_studies, lock_hosted_co_study, lock_membership
from deskmate.co_study.models import (
    CO_STUDY_CAPACITY,
    CoStudy,
    CoStudyInvitation,
    CoStudyMember,
    CoStudyMemberStatus,
    CoStudyState,
)
from deskmate.co_study.schemas import (
    CoStudyDetail,
    CoStudyJoinRequest,
    CoStudyPreset,
    CoStudyPresetRequest,
    CoStudyReference,
    CoStudyStatusReport,
)
from deskmate.core.codes import generate_six_digit_code
from deskmate.core.context import Context
from deskmate.core.errors import ServiceUnavailableError
from deskmate.realtime.events import SocketCaller

MAX_CODE_ATTEMPTS = 20


async def create_co_study(
    context: Context, caller: SocketCaller, preset: CoStudyPreset
) -> CoStudyDetail:
    await CREATIONS.consume(context.resources, caller.user.id)
    for _ in range(MAX_CODE_ATTEMPTS):
        result = await context.execute(
            insert(CoStudy)
            .values(
                id=uuid4(),
                code=generate_six_digit_code(),
                host_id=caller.user.id,
                created_at=context.now,
                **preset.model_dump(by_alias=False),
            )
            .on_conflict_do_nothing()
            .returning(col(CoStudy.id))
        )
        if co_study_id := result.scalar():
            return await _add_member(context, caller, co_study_id=co_study_id)
    raise ServiceUnavailableError


async def join_co_study(
    context: Context, caller: SocketCaller, request: CoStudyJoinRequest
) -> CoStudyDetail:
    """Also resumes a membership on a new socket."""
    if request.code is not None:
        await WRONG_JOIN_CODES.consume(context.resources, caller.user.id)
        co_study_id = await _find_by_code(context, code=request.code)
        await WRONG_JOIN_CODES.refund(context.resources, caller.user.id)
        return await _add_member(context, caller, co_study_id=co_study_id)

    key = (request.co_study_id, caller.user.id)
    member = await context.session.get(CoStudyMember, key)
    invitation = await context.session.get(CoStudyInvitation, key)
    admission = member or invitation
    if admission is None:
        raise errors.CoStudyUnavailableError
    return await _add_member(context, caller, co_study_id=admission.co_study_id)


async def _find_by_code(context: Context, *, code: str) -> UUID:
    result = await context.execute(
        select(col(CoStudy.id), col(CoStudy.state))
        .where(col(CoStudy.code) == code)
        .order_by((col(CoStudy.state) == CoStudyState.OPEN).desc())
        .limit(1)
    )
    row = result.first()
    if row is None:
        raise errors.WrongCodeError
    if row.state is CoStudyState.CLOSED:
        raise errors.CoStudyClosedError
    co_study_id: UUID = row.id
    return co_study_id


async def _add_member(
    context: Context, caller: SocketCaller, *, co_study_id: UUID
) -> CoStudyDetail:
    """A user is in one co-study at a time, so this leaves any other."""
    user_id = caller.user.id
    previous_id = (
        select(col(CoStudyMember.co_study_id))
        .where(col(CoStudyMember.user_id) == user_id, IS_ACTIVE_MEMBER)
        .scalar_subquery()
    )
    is_affected = or_(col(CoStudy.id) == co_study_id, col(CoStudy.id) == previous_id)
    co_studies = {row.id: row for row in await lock_co_studies(context, is_affected)}
    co_study = co_studies.pop(co_study_id)
    for previous_co_study in co_studies.values():
        await remove_member(context, co_study=previous_co_study, user_id=user_id)

    member = await context.session.get(
        CoStudyMember, (co_study_id, user_id), populate_existing=True
    )
    if member is None or member.status is CoStudyMemberStatus.LEFT:
        await _check_admission(context, co_study, user_id=user_id)
        member = member or CoStudyMember(
            co_study_id=co_study_id, user_id=user_id, joined_at=context.now
        )
        member.status = CoStudyMemberStatus.WAITING
        member.joined_at = context.now
        context.session.add(member)
        await answer_invitation(context, caller, CoStudyReference(co_study_id=co_study_id))
    _attach_socket(member, socket_id=caller.socket_id)
    return await send_detail(context, co_study=co_study)


async def _check_admission(context: Context, co_study: CoStudy, *, user_id: UUID) -> None:
    if co_study.state is CoStudyState.CLOSED:
        raise errors.CoStudyClosedError
    if await is_blocked_by_host(context, co_study, user_id=user_id):
        raise errors.CoStudyUnavailableError
    if len(await list_active_members(context, co_study_id=co_study.id)) >= CO_STUDY_CAPACITY:
        raise errors.CoStudyFullError


def _attach_socket(member: CoStudyMember, *, socket_id: str) -> None:
    member.socket_id = socket_id
    member.is_connected = True
    member.expires_at = None


async def set_preset(
    context: Context, caller: SocketCaller, request: CoStudyPresetRequest
) -> CoStudyDetail:
    co_study = await lock_hosted_co_study(
        context, co_study_id=request.co_study_id, user_id=caller.user.id
    )
    if co_study.started_at is not None:
        raise errors.CoStudyStartedError
    co_study.sqlmodel_update(request.preset.model_dump(by_alias=False))
    return await send_detail(context, co_study=co_study)


async def start_co_study(
    context: Context, caller: SocketCaller, request: CoStudyReference
) -> CoStudyDetail:
    co_study = await lock_hosted_co_study(
        context, co_study_id=request.co_study_id, user_id=caller.user.id
    )
    co_study.started_at = co_study.started_at or context.now
    return await send_detail(context, co_study=co_study)


async def report_status(
    context: Context, caller: SocketCaller, report: CoStudyStatusReport
) -> CoStudyDetail:
    co_study, member = await lock_membership(
        context, co_study_id=report.co_study_id, user_id=caller.user.id
    )
    status = CoStudyMemberStatus(report.status)
    if status is CoStudyMemberStatus.LEFT:
        return await remove_member(context, co_study=co_study, user_id=caller.user.id)
    if co_study.started_at is None:
        raise errors.CoStudyNotStartedError

    member.status = status
    member.has_focused = True
    _attach_socket(member, socket_id=caller.socket_id)
    if report.locked_seconds is not None:
        member.socket_id = None
        member.expires_at = (
            context.now + timedelta(seconds=report.locked_seconds) + RECONNECT_TIMEOUT
        )
    return await send_detail(context, co_study=co_study)
