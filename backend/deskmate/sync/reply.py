"""Assembles the reply to `POST /sync` from rows that are already JSON."""

from collections.abc import Iterable, Sequence
from heapq import merge
from uuid import UUID

from pydantic_core import to_json

from deskmate.sync.row_store import StoredRow
from deskmate.sync.schemas import MAX_SYNC_BYTES, MAX_SYNC_ROWS, RejectedRow

# Room for the cursor, the epoch and the JSON around the lists.
ENVELOPE_BYTES = 256


class SyncReply:
    """Holds the stored version of every upload, and as many other changes as the limits allow."""

    def __init__(
        self,
        *,
        uploaded_todos: Iterable[StoredRow],
        uploaded_sessions: Iterable[StoredRow],
        rejected: Sequence[RejectedRow],
    ) -> None:
        # Keyed by revision, which is unique among one user's to-dos and sessions.
        self._todos = {row.revision: row.json.encode() for row in uploaded_todos}
        self._sessions = {row.revision: row.json.encode() for row in uploaded_sessions}
        self._rejected_json = to_json(rejected)
        self._byte_count = ENVELOPE_BYTES + len(self._rejected_json)
        for row_json in [*self._todos.values(), *self._sessions.values()]:
            self._byte_count += len(row_json) + 1

    @property
    def remaining_row_count(self) -> int:
        return MAX_SYNC_ROWS - len(self._todos) - len(self._sessions)

    def add_changes(
        self, *, todos: Sequence[StoredRow], sessions: Sequence[StoredRow]
    ) -> int | None:
        """Add changes in revision order, and return the first revision that does not fit."""
        changes = merge(
            ((row, self._todos) for row in todos), ((row, self._sessions) for row in sessions)
        )
        for row, destination in changes:
            if row.revision in destination:
                continue
            row_json = row.json.encode()
            self._byte_count += len(row_json) + 1
            if self.remaining_row_count == 0 or self._byte_count > MAX_SYNC_BYTES:
                return row.revision
            destination[row.revision] = row_json
        return None

    def serialize(self, *, cursor: int, epoch: UUID, has_more: bool) -> bytes:
        """Return the JSON of a `SyncResponse`."""
        return (
            b'{"cursor":%d,"epoch":%b,"hasMore":%b,"todos":[%b],"sessions":[%b],"rejected":%b}'
            % (
                cursor,
                to_json(epoch),
                to_json(has_more),
                b",".join(self._todos.values()),
                b",".join(self._sessions.values()),
                self._rejected_json,
            )
        )
