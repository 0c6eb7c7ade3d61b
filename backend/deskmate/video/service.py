"""The video sessions of this worker's sockets."""

import asyncio
from dataclasses import dataclass
from uuid import UUID

from deskmate.core.context import Context
from deskmate.core.errors import ServiceUnavailableError
from deskmate.core.settings import Settings
from deskmate.rooms.errors import NotRoomMemberError
from deskmate.rooms.queries import get_member
from deskmate.video.janus import JanusServer
from deskmate.video.schemas import SubscriberAnswer, VideoLayers, VideoStart
from deskmate.video.session import VideoSession


class VideoUnavailableError(ServiceUnavailableError):
    code = "video_unavailable"
    message = "Video is unavailable"


@dataclass(frozen=True)
class _RunningSession:
    session: VideoSession
    task: asyncio.Task[None]


# An entry stays until its socket starts another session, stops it or disconnects.
_sessions_by_socket_id: dict[str, _RunningSession] = {}


def get_janus_server(settings: Settings) -> JanusServer | None:
    if settings.janus_url is None:
        return None
    return JanusServer(settings.janus_url, settings.janus_api_secret)


async def start_session(
    context: Context, *, user_id: UUID, socket_id: str, request: VideoStart
) -> None:
    """Start negotiating in the background, where waiting for Janus holds no database connection."""
    member = await get_member(context, room_id=request.room_id, user_id=user_id)
    if member.socket_id != socket_id:
        raise NotRoomMemberError
    server = get_janus_server(context.settings)
    if server is None:
        raise VideoUnavailableError
    stop_session(socket_id=socket_id)
    session = VideoSession(
        context.resources, server, user_id=user_id, socket_id=socket_id, request=request
    )
    _sessions_by_socket_id[socket_id] = _RunningSession(session, asyncio.create_task(session.run()))


def forward_to_session(*, socket_id: str, payload: SubscriberAnswer | VideoLayers) -> None:
    running = _sessions_by_socket_id.get(socket_id)
    if running and not running.task.done():
        running.session.enqueue_input(payload)


def stop_session(*, socket_id: str) -> None:
    if running := _sessions_by_socket_id.pop(socket_id, None):
        running.task.cancel()
