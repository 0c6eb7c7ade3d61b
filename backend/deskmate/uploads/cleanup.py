"""Removal of the uploads that nothing refers to."""

import asyncio
from collections.abc import Collection
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select
from sqlmodel import col

from deskmate.core.context import Context
from deskmate.core.database import Table
from deskmate.uploads.models import Upload
from deskmate.uploads.storage import delete_image_files
from deskmate.users.signals import UserDeleting

# Until its post is published, only a draft on a phone refers to an upload.
UNREFERENCED_UPLOAD_LIFETIME = timedelta(days=7)


async def release_uploads(context: Context, *, upload_ids: Collection[UUID]) -> None:
    """Delete those of `upload_ids` that nothing refers to any more."""
    if upload_ids:
        await _delete_unreferenced_uploads(context, col(Upload.id).in_(upload_ids))


async def delete_expired_uploads(context: Context) -> None:
    await _delete_unreferenced_uploads(
        context, col(Upload.created_at) <= context.now - UNREFERENCED_UPLOAD_LIFETIME
    )


async def delete_user_uploads(context: Context, signal: UserDeleting) -> None:
    await _delete_unreferenced_uploads(context, col(Upload.owner_id) == signal.user_id)


async def _delete_unreferenced_uploads(context: Context, condition: ColumnElement[bool]) -> None:
    unreferenced_conditions = [
        ~exists().where(foreign_key.parent == col(Upload.id))
        for table in Table.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == "uploads.id"
    ]
    # A locked upload is being attached by another transaction.
    unreferenced_ids = (
        select(col(Upload.id))
        .where(condition, *unreferenced_conditions)
        .with_for_update(skip_locked=True)
    )
    result = await context.execute(
        delete(Upload).where(col(Upload.id).in_(unreferenced_ids)).returning(col(Upload.id))
    )
    directory = context.settings.upload_directory
    context.run_after_commit(
        partial(asyncio.to_thread, delete_image_files, directory, result.scalars().all())
    )
