from typing import Any

from sqlalchemy import ColumnElement, select, union_all
from sqlmodel import col

from deskmate.blocks.models import Block


def exclude_blocked_users(user_id_column: Any, *, viewer_id: Any) -> ColumnElement[bool]:
    """Build a WHERE condition that drops users who block, or are blocked by, the viewer.

    `viewer_id` is a UUID or a `bindparam`. PostgreSQL evaluates the subquery once per statement.
    """
    hidden_user_ids = union_all(
        select(col(Block.blocked_id)).where(col(Block.blocker_id) == viewer_id),
        select(col(Block.blocker_id)).where(col(Block.blocked_id) == viewer_id),
    )
    condition: ColumnElement[bool] = user_id_column.not_in(hidden_user_ids)
    return condition
