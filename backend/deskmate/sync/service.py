"""Synchronises to-dos and sessions: the last write wins by `updated_at`."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import bindparam, func, select, update
from sqlmodel import col

from deskmate.auth.schemas import AuthenticatedUser
from deskmate.core.context import Context
from deskmate.core.errors import UnauthorizedError, describe_validation_errors
from deskmate.sync.events import SYNC_CHANGED
from deskmate.sync.models import FocusSession
from deskmate.sync.reply import SyncReply
from deskmate.sync.row_store import SESSION_STORE, TODO_STORE, RowT, select_rows_by_ids
from deskmate.sync.schemas import (
    MAX_SYNC_ROWS,
    FocusSessionRow,
    RejectedRow,
    SyncChanged,
    SyncRequest,
    TodoRow,
)
from deskmate.sync.signals import SessionsStored
from deskmate.users.models import User

MAX_REJECTED_ID_LENGTH = 64

_LOCK_REVISION = (
    select(col(User.sync_revision))
    .where(col(User.id) == bindparam("user_id"))
    .with_for_update(key_share=True)
)
_UPDATE_REVISION = update(User).where(col(User.id) == bindparam("user_id"))
_SELECT_LATEST_END = select(func.max(select_rows_by_ids(FocusSession).c.ended_at))


async def sync_rows(context: Context, *, user: AuthenticatedUser, request: SyncRequest) -> bytes:
    """Store the uploads, and return the JSON of a `SyncResponse`."""
    todos, rejected_todos = _validate_rows(TodoRow, request.todos)
    sessions, rejected_sessions = _validate_rows(FocusSessionRow, request.sessions)

    previous_revision = revision = user.sync_revision
    if todos or sessions:
        previous_revision, revision = await store_rows(
            context, user_id=user.id, todos=todos, sessions=sessions
        )

    reply = SyncReply(
        uploaded_todos=await TODO_STORE.fetch_rows(
            context, user_id=user.id, ids=[row.id for row in todos]
        ),
        uploaded_sessions=await SESSION_STORE.fetch_rows(
            context, user_id=user.id, ids=[row.id for row in sessions]
        ),
        rejected=[*rejected_todos, *rejected_sessions],
    )

    # A cursor from the future was issued before a backup was restored.
    cursor = request.cursor if request.cursor <= previous_revision else 0
    revisions = range(cursor + 1, previous_revision + 1)
    # One row more than fits shows whether there is another page.
    row_limit = MAX_SYNC_ROWS + 1
    next_revision = reply.add_changes(
        todos=await TODO_STORE.fetch_changes(
            context, user_id=user.id, revisions=revisions, row_limit=row_limit
        ),
        sessions=await SESSION_STORE.fetch_changes(
            context, user_id=user.id, revisions=revisions, row_limit=row_limit
        ),
    )
    return reply.serialize(
        cursor=revision if next_revision is None else next_revision - 1,
        epoch=user.sync_epoch,
        has_more=next_revision is not None,
    )


async def store_rows(
    context: Context,
    *,
    user_id: UUID,
    todos: Sequence[TodoRow] = (),
    sessions: Sequence[FocusSessionRow] = (),
) -> tuple[int, int]:
    """Store rows with distinct ids, and return the user's revision before and after.

    The user's row lock makes revisions commit in ascending order, so a cursor never skips a row.
    """
    previous_revision = (await context.execute(_LOCK_REVISION, {"user_id": user_id})).scalar()
    if previous_revision is None:
        raise UnauthorizedError

    stored_todo_ids = await TODO_STORE.upsert_rows(
        context, user_id=user_id, rows=todos, base_revision=previous_revision
    )
    stored_session_ids = await _store_sessions(
        context, user_id=user_id, sessions=sessions, base_revision=previous_revision + len(todos)
    )
    if not stored_todo_ids and not stored_session_ids:
        return previous_revision, previous_revision

    revision = previous_revision + len(todos) + len(sessions)
    await context.execute(_UPDATE_REVISION, {"user_id": user_id, "sync_revision": revision})
    context.emit(SYNC_CHANGED, SyncChanged(cursor=revision), user_ids=[user_id])
    return previous_revision, revision


async def rotate_sync_epoch(context: Context) -> None:
    """Invalidate every cursor, which makes each device upload all its rows again."""
    await context.execute(update(User).values(sync_epoch=func.gen_random_uuid()))


async def _store_sessions(
    context: Context, *, user_id: UUID, sessions: Sequence[FocusSessionRow], base_revision: int
) -> Sequence[UUID]:
    if not sessions:
        return []
    result = await context.execute(
        _SELECT_LATEST_END, {"user_id": user_id, "ids": [row.id for row in sessions]}
    )
    latest_ended_at = max(row.ended_at for row in sessions)
    latest_ended_at = max(latest_ended_at, result.scalar() or latest_ended_at)

    stored_ids = await SESSION_STORE.upsert_rows(
        context, user_id=user_id, rows=sessions, base_revision=base_revision
    )
    if stored_ids:
        await context.publish(SessionsStored(user_id, stored_ids, latest_ended_at))
    return stored_ids


def _validate_rows(
    schema: type[RowT], uploads: Iterable[object]
) -> tuple[list[RowT], list[RejectedRow]]:
    """Return the newest valid version of each row, and a rejection for each invalid upload."""
    rows: dict[UUID, RowT] = {}
    rejected = []
    for upload in uploads:
        try:
            row = schema.model_validate(upload)
        except ValidationError as error:
            message = describe_validation_errors(error.errors())
            rejected.append(
                RejectedRow(id=_get_upload_id(upload), code="invalid_row", message=message)
            )
            continue
        if row.id not in rows or row.updated_at > rows[row.id].updated_at:
            rows[row.id] = row
    return list(rows.values()), rejected


def _get_upload_id(upload: object) -> str | None:
    upload_id = upload.get("id") if isinstance(upload, dict) else None
    if isinstance(upload_id, str) and upload_id.isascii():
        return upload_id[:MAX_REJECTED_ID_LENGTH]
    return None
