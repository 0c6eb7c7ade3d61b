from uuid import UUID

from sqlalchemy import text

from deskmate.sync.row_store import SESSION_STORE
from tests.support.rows import build_session, sync_rows

COUNT_ROWS_READ = text(
    "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables "
    "WHERE relname = 'focus_sessions'"
)


async def test_lookup_reads_one_row_per_id_when_statistics_expect_one_row_per_user(
    user, other_user, open_context
):
    await sync_rows(other_user, sessions=[build_session()])
    async with open_context(autocommit=True) as context:
        await context.execute(text("VACUUM FULL ANALYZE focus_sessions"))
    sessions = [build_session() for _ in range(1000)]
    await sync_rows(user, sessions=sessions)
    ids = [UUID(session["id"]) for session in sessions]

    async with open_context() as context:
        previous_count = (await context.execute(COUNT_ROWS_READ)).scalar_one()
        await SESSION_STORE.fetch_rows(context, user_id=user.id, ids=ids)
        row_count = (await context.execute(COUNT_ROWS_READ)).scalar_one() - previous_count

    assert row_count == 1000
