from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, select, union_all
from sqlmodel import col

from deskmate.blocks.models import Block


def select_blocked_user_ids(viewer_id: Any) -> CompoundSelect[UUID]:
    """Select the users who block, or are blocked by, `viewer_id`: a UUID or a `bindparam`."""
    return union_all(
        select(col(Block.blocked_id)).where(col(Block.blocker_id) == viewer_id),
        select(col(Block.blocker_id)).where(col(Block.blocked_id) == viewer_id),
    )


def exclude_blocked_users(user_id_column: Any, *, viewer_id: Any) -> ColumnElement[bool]:
    """Build a WHERE condition that drops those users. Its subquery runs once per statement."""
    condition: ColumnElement[bool] = user_id_column.not_in(select_blocked_user_ids(viewer_id))
    return condition
