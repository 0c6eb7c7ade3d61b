"""The trees of a focus-tree post."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from deskmate.core.context import Context
from deskmate.core.database import get_columns
from deskmate.posts.errors import SessionsUnavailableError, TreesRequiredError
from deskmate.posts.schemas import PostTree, PostTrees
from deskmate.sync.models import FocusSession
from deskmate.sync.queries import CREDITED_SECONDS

DRAWN_TREE_COUNT = 13


async def read_trees(
    context: Context, *, author_id: UUID, session_ids: Collection[UUID]
) -> PostTrees:
    """Build trees from the author's stored sessions, without their to-dos, notes or times."""
    if not session_ids:
        raise TreesRequiredError
    result = await context.execute(
        select(*get_columns(FocusSession, PostTree), CREDITED_SECONDS.label("credited_seconds"))
        .where(
            col(FocusSession.user_id) == author_id,
            col(FocusSession.id).in_(session_ids),
            col(FocusSession.deleted_at).is_(None),
        )
        .order_by(col(FocusSession.started_at))
    )
    sessions = result.all()
    if len(sessions) != len(set(session_ids)):
        raise SessionsUnavailableError
    return PostTrees(
        items=[PostTree.model_validate(session) for session in sessions[:DRAWN_TREE_COUNT]],
        tree_count=len(sessions),
        credited_seconds=sum(session.credited_seconds for session in sessions),
    )
