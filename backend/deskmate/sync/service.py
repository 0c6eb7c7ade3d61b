"""Synchronises to-dos and sessions: the last write wins by `updated_at`."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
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
from deskmate.sync.row_store import SESSION_STORE, TODO_STORE, RowT, StoredRow, select_rows_by_ids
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


@dataclass(frozen=True)
class StoreResult:
    """The user's revision before and after an upload, and the rows that it changed, by id."""

    previous_revision: int
    revision: int
    todos: dict[UUID, StoredRow]
    sessions: dict[UUID, StoredRow]


async def sync_rows(context: Context, *, user: AuthenticatedUser, request: SyncRequest) -> bytes:
    """Store the uploads, and return the JSON of a `SyncResponse`."""
    todos, rejected_todos = _validate_rows(TodoRow, request.todos)
    sessions, rejected_sessions = _validate_rows(FocusSessionRow, request.sessions)

    stored = StoreResult(user.sync_revision, user.sync_revision, todos={}, sessions={})
    if todos or sessions:
        stored = await store_rows(context, user_id=user.id, todos=todos, sessions=sessions)

    reply = SyncReply(
        uploaded_todos=await TODO_STORE.fetch_current_versions(
            context, user_id=user.id, uploads=todos, stored_rows=stored.todos
        ),
        uploaded_sessions=await SESSION_STORE.fetch_current_versions(
            context, user_id=user.id, uploads=sessions, stored_rows=stored.sessions
        ),
        rejected=[*rejected_todos, *rejected_sessions],
    )

    # A cursor from the future was issued before a backup was restored.
    cursor = request.cursor if request.cursor <= stored.previous_revision else 0
    revisions = range(cursor + 1, stored.previous_revision + 1)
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
        cursor=stored.revision if next_revision is None else next_revision - 1,
        epoch=user.sync_epoch,
        has_more=next_revision is not None,
    )


async def store_rows(
    context: Context,
    *,
    user_id: UUID,
    todos: Sequence[TodoRow] = (),
    sessions: Sequence[FocusSessionRow] = (),
) -> StoreResult:
    """Store rows with distinct ids.

    The user's row lock makes revisions commit in ascending order, so a cursor never skips a row.
    """
    previous_revision = (await context.execute(_LOCK_REVISION, {"user_id": user_id})).scalar()
    if previous_revision is None:
        raise UnauthorizedError

    stored_todos = await TODO_STORE.upsert_rows(
        context, user_id=user_id, rows=todos, base_revision=previous_revision
    )
    stored_sessions = await _store_sessions(
        context, user_id=user_id, sessions=sessions, base_revision=previous_revision + len(todos)
    )
    if not stored_todos and not stored_sessions:
        return StoreResult(previous_revision, previous_revision, todos={}, sessions={})

    revision = previous_revision + len(todos) + len(sessions)
    await context.execute(_UPDATE_REVISION, {"user_id": user_id, "sync_revision": revision})
    context.emit(SYNC_CHANGED, SyncChanged(cursor=revision), user_ids=[user_id])
    return StoreResult(previous_revision, revision, stored_todos, stored_sessions)


async def rotate_sync_epoch(context: Context) -> None:
    """Invalidate every cursor, which makes each device upload all its rows again."""
    await context.execute(update(User).values(sync_epoch=func.gen_random_uuid()))


async def _store_sessions(
    context: Context, *, user_id: UUID, sessions: Sequence[FocusSessionRow], base_revision: int
) -> dict[UUID, StoredRow]:
    if not sessions:
        return {}
    result = await context.execute(
        _SELECT_LATEST_END, {"user_id": user_id, "ids": [row.id for row in sessions]}
    )
    latest_ended_at = max(row.ended_at for row in sessions)
    latest_ended_at = max(latest_ended_at, result.scalar() or latest_ended_at)

    stored_rows = await SESSION_STORE.upsert_rows(
        context, user_id=user_id, rows=sessions, base_revision=base_revision
    )
    if stored_rows:
        await context.publish(SessionsStored(user_id, list(stored_rows), latest_ended_at))
    return stored_rows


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
