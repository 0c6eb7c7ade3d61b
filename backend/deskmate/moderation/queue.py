"""What the Admin Console lists: reported targets and suspended users."""

from sqlalchemy import String, and_, exists, func, literal_column, select, tuple_
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.orm import aliased
from sqlmodel import col

from deskmate.core.context import Context
from deskmate.core.database import build_json_object
from deskmate.core.pagination import Page, PageRequest, Paginator
from deskmate.moderation.models import Report, ReportTargetType
from deskmate.moderation.schemas import ReportedTarget, SuspendedUser
from deskmate.posts.models import Post
from deskmate.posts.queries import select_upload_ids
from deskmate.users.models import User
from deskmate.users.queries import select_user_summary

MAX_DETAILS_COUNT = 10

# A constant, not a parameter, so that PostgreSQL can use the partial indexes.
_OPEN = literal_column("'open'", String)

_sibling = aliased(Report)
_is_open_sibling = and_(
    col(_sibling.target_id) == Report.target_id,
    col(_sibling.target_type) == Report.target_type,
    col(_sibling.state) == _OPEN,
)
_is_first_open_report = and_(
    col(Report.state) == _OPEN,
    ~exists().where(
        _is_open_sibling,
        tuple_(col(_sibling.created_at), col(_sibling.id))
        < tuple_(col(Report.created_at), col(Report.id)),
    ),
)
_report_count = select(func.count()).select_from(_sibling).where(_is_open_sibling)
_reasons = (
    select(build_json_object(reason=_sibling.reason, count=func.count()))
    .where(_is_open_sibling)
    .group_by(col(_sibling.reason))
    .order_by(func.count().desc(), col(_sibling.reason))
)
_details = (
    select(col(_sibling.details))
    .where(_is_open_sibling, col(_sibling.details) != "")
    .order_by(col(_sibling.created_at))
    .limit(MAX_DETAILS_COUNT)
)

_REPORTED_TARGETS = Paginator(
    ReportedTarget,
    select(
        col(Report.target_type),
        col(Report.target_id),
        select_user_summary().label("author"),
        col(Report.target_title).label("title"),
        col(Report.target_text).label("text"),
        select_upload_ids(Post.id).label("thumbnail_urls"),
        col(Post.hidden).is_(True).label("is_hidden"),
        col(Post.id).is_not(None).label("is_existing_post"),
        _report_count.scalar_subquery().label("report_count"),
        func.to_json(func.array(_reasons.scalar_subquery()), type_=JSON).label("reasons"),
        func.array(_details.scalar_subquery()).label("details"),
        col(Report.created_at).label("first_reported_at"),
    )
    .join_from(Report, User, col(User.id) == Report.author_id)
    .outerjoin(
        Post,
        and_(col(Post.id) == Report.target_id, col(Report.target_type) == ReportTargetType.POST),
    )
    .where(_is_first_open_report),
    order_by=[col(Report.created_at), col(Report.id)],
)

_SUSPENDED_USERS = Paginator(
    SuspendedUser,
    select(select_user_summary().label("user"), col(User.suspended_at)).where(
        col(User.suspended_at).is_not(None)
    ),
    order_by=[col(User.suspended_at), col(User.id)],
    descending=True,
)


async def list_reported_targets(context: Context, *, page: PageRequest) -> Page[ReportedTarget]:
    return await _REPORTED_TARGETS.fetch_page(context, page)


async def list_suspended_users(context: Context, *, page: PageRequest) -> Page[SuspendedUser]:
    return await _SUSPENDED_USERS.fetch_page(context, page)
