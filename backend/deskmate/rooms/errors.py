from deskmate.core.errors import ConflictError, ForbiddenError, NotFoundError, RateLimitedError


class RoomClosedError(NotFoundError):
    code = "room_closed"
    message = "This room has closed"


class WrongRoomCodeError(NotFoundError):
    code = "wrong_room_code"
    message = "No open room has this code"


class RoomFullError(ConflictError):
    code = "room_full"
    message = "Room full"


class RemovedFromRoomError(ForbiddenError):
    code = "removed_from_room"
    message = "The host removed you from this room"


class RoomUnavailableError(ForbiddenError):
    """The host and the user have a block between them, which the reply does not reveal."""

    code = "room_unavailable"
    message = "You can't join this room"


class NotRoomMemberError(ForbiddenError):
    code = "not_room_member"
    message = "You're not in this room"


class NotRoomHostError(ForbiddenError):
    code = "not_room_host"
    message = "Only the host can do that"


class MemberNotFoundError(NotFoundError):
    code = "room_member_not_found"
    message = "They're no longer in this room"


class TooManyRoomsError(RateLimitedError):
    code = "too_many_rooms"
    message = "You can create 30 rooms an hour. Try again later."


class TooManyMessagesError(RateLimitedError):
    code = "too_many_room_messages"
    message = "That's 30 messages in a minute. Wait a moment."


class RoomMessageNotFoundError(NotFoundError):
    code = "room_message_not_found"
    message = "That message is no longer here"


class OwnAnswerError(ForbiddenError):
    code = "own_answer"
    message = "You can't mark your own answer as helpful"
