from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from deskmate.auth.service import set_suspension
from deskmate.core.context import Context
from deskmate.core.rate_limits import RateLimit
from deskmate.moderation.errors import (
    CannotReportSelfError,
    CannotSuspendAdminError,
    NoOpenReportsError,
    ReportLimitError,
)
from deskmate.moderation.models import IS_OPEN, Report, ReportState, ReportTargetType
from deskmate.moderation.schemas import ModerationAction, ReportCreate
from deskmate.moderation.targets import read_target, remove_target
from deskmate.posts.models import Post
from deskmate.users.models import Role, User

AUTO_HIDE_REPORT_COUNT = 3

REPORT_RATE_LIMIT = RateLimit("reports", 30, timedelta(hours=1), ReportLimitError)


async def create_report(context: Context, *, reporter_id: UUID, request: ReportCreate) -> None:
    """Record the report, unless the reporter already has an open one on this target."""
    await REPORT_RATE_LIMIT.consume(context.resources, reporter_id)
    target_type, target_id = request.target_type, request.target_id
    snapshot = await read_target(context, target_type=target_type, target_id=target_id)
    if snapshot.author_id == reporter_id:
        raise CannotReportSelfError
    await context.execute(
        insert(Report)
        .values(
            reporter_id=reporter_id,
            created_at=context.now,
            **request.model_dump(by_alias=False),
            **snapshot.model_dump(by_alias=False),
        )
        .on_conflict_do_nothing()
    )

    if target_type is ReportTargetType.POST:
        result = await context.execute(
            select(func.count()).select_from(Report).where(_match_open(target_type, target_id))
        )
        if result.scalar_one() >= AUTO_HIDE_REPORT_COUNT:
            await _set_post_hidden(context, post_id=target_id, is_hidden=True)


async def resolve_reports(
    context: Context, *, target_type: ReportTargetType, target_id: UUID, action: ModerationAction
) -> None:
    """Apply `action` to the target, and resolve all of its open reports."""
    result = await context.execute(
        select(col(User.id), col(User.role))
        .join_from(Report, User, col(User.id) == Report.author_id)
        .where(_match_open(target_type, target_id))
        .order_by(col(Report.created_at), col(Report.id))
        .limit(1)
    )
    author = result.first()
    if author is None:
        raise NoOpenReportsError

    if action is ModerationAction.SUSPEND and author.role is Role.ADMIN:
        raise CannotSuspendAdminError
    if action is not ModerationAction.RESTORE:
        await remove_target(context, target_type=target_type, target_id=target_id)
    elif target_type is ReportTargetType.POST:
        await _set_post_hidden(context, post_id=target_id, is_hidden=False)
    if action is ModerationAction.SUSPEND:
        await set_suspension(context, user_id=author.id, is_suspended=True)

    await context.execute(
        update(Report)
        .where(_match_open(target_type, target_id))
        .values(state=ReportState.RESOLVED, target_title="", target_text="")
    )


def _match_open(target_type: ReportTargetType, target_id: UUID) -> ColumnElement[bool]:
    return and_(col(Report.target_id) == target_id, col(Report.target_type) == target_type, IS_OPEN)


async def _set_post_hidden(context: Context, *, post_id: UUID, is_hidden: bool) -> None:
    await context.execute(update(Post).where(col(Post.id) == post_id).values(hidden=is_hidden))
