from deskmate.core.events import ServerEvent
from deskmate.rooms.schemas import (
    RoomHostChanged,
    RoomLeft,
    RoomMessageReference,
    RoomMessageResponse,
    RoomState,
)

STATE_CHANGED = ServerEvent("room:state", RoomState)
HOST_CHANGED = ServerEvent("room:host", RoomHostChanged)
MEMBERSHIP_ENDED = ServerEvent("room:leave", RoomLeft)
MESSAGE_POSTED = ServerEvent("room:message", RoomMessageResponse)
ANSWER_MARKED_HELPFUL = ServerEvent("room:helpful", RoomMessageReference)
MESSAGE_REMOVED = ServerEvent("room:messageRemoved", RoomMessageReference)
