"""Row locks, which serialise the changes to a co-study across workers."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from deskmate.co_study.errors import NotHostError, NotMemberError
from deskmate.co_study.models import CoStudy, CoStudyMember, CoStudyMemberStatus
from deskmate.core.context import Context


async def lock_co_studies(context: Context, condition: ColumnElement[bool]) -> Sequence[CoStudy]:
    """Lock in the order of `id`, so that two transactions cannot deadlock."""
    statement = select(CoStudy).where(condition).order_by(col(CoStudy.id))
    result = await context.session.exec(
        statement.with_for_update(key_share=True).execution_options(populate_existing=True)
    )
    return result.all()


async def lock_membership(
    context: Context, *, co_study_id: UUID, user_id: UUID
) -> tuple[CoStudy, CoStudyMember]:
    """Lock the co-study, and raise `NotMemberError` unless the user is in it."""
    co_studies = await lock_co_studies(context, col(CoStudy.id) == co_study_id)
    member = await context.session.get(CoStudyMember, (co_study_id, user_id))
    if member is None or member.status is CoStudyMemberStatus.LEFT:
        raise NotMemberError
    return co_studies[0], member


async def lock_hosted_co_study(context: Context, *, co_study_id: UUID, user_id: UUID) -> CoStudy:
    co_study, _ = await lock_membership(context, co_study_id=co_study_id, user_id=user_id)
    if co_study.host_id != user_id:
        raise NotHostError
    return co_study
