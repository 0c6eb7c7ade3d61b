from uuid import UUID

from sqlalchemy import Uuid, bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from deskmate.blocks.models import Block
from deskmate.blocks.queries import exclude_blocked_users
from deskmate.blocks.schemas import BlockedUser
from deskmate.blocks.signals import UserBlocked
from deskmate.core.context import Context
from deskmate.core.errors import InvalidInputError
from deskmate.core.pagination import Page, PageRequest, Paginator
from deskmate.users.models import User
from deskmate.users.queries import select_user_summary
from deskmate.users.service import UserNotFoundError


class CannotBlockSelfError(InvalidInputError):
    code = "cannot_block_self"
    message = "You can't block yourself"


_BLOCKED_USERS = Paginator(
    BlockedUser,
    select(select_user_summary().label("user"), col(Block.created_at))
    .join_from(Block, User, col(User.id) == Block.blocked_id)
    .where(col(Block.blocker_id) == bindparam("blocker_id")),
    order_by=[col(Block.created_at), col(Block.blocked_id)],
    descending=True,
)

_SELECT_IS_BLOCKED = select(
    ~exclude_blocked_users(bindparam("other_id", type_=Uuid), viewer_id=bindparam("user_id"))
)


async def list_blocked_users(
    context: Context, *, blocker_id: UUID, page: PageRequest
) -> Page[BlockedUser]:
    return await _BLOCKED_USERS.fetch_page(context, page, {"blocker_id": blocker_id})


async def is_blocked(context: Context, *, user_id: UUID, other_id: UUID) -> bool:
    """Return whether either user blocks the other."""
    result = await context.execute(_SELECT_IS_BLOCKED, {"user_id": user_id, "other_id": other_id})
    return bool(result.scalar_one())


async def block_user(context: Context, *, blocker_id: UUID, blocked_id: UUID) -> None:
    if blocker_id == blocked_id:
        raise CannotBlockSelfError
    if await context.session.get(User, blocked_id) is None:
        raise UserNotFoundError
    await context.execute(
        insert(Block)
        .values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=context.now)
        .on_conflict_do_nothing()
    )
    await context.publish(UserBlocked(blocker_id=blocker_id, blocked_id=blocked_id))


async def unblock_user(context: Context, *, blocker_id: UUID, blocked_id: UUID) -> None:
    await context.execute(
        delete(Block).where(
            col(Block.blocker_id) == blocker_id, col(Block.blocked_id) == blocked_id
        )
    )
