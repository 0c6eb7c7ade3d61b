from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class SocketDisconnected:
    """Also published, by a surviving worker, for the sockets of a worker that died."""

    user_id: UUID
    socket_id: str
