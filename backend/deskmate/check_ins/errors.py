from deskmate.core.errors import ConflictError, InvalidInputError


class DeviceClockSkewError(InvalidInputError):
    code = "device_clock_skew"
    message = (
        "Your phone's clock is more than 5 minutes off. "
        "Turn on automatic date and time in its settings, then try again."
    )


class CheckInWindowClosedError(ConflictError):
    code = "check_in_window_closed"

    def __init__(self, *, start: str, end: str) -> None:
        super().__init__(f"This check-in is open from {start} to {end}")


class AlreadyCheckedInError(ConflictError):
    code = "already_checked_in"
    message = "You've already made this check-in today"


class InvalidWakeWindowError(InvalidInputError):
    code = "invalid_wake_window"
    message = "The wake window must open before it closes, between 03:00 and 12:00"


class InvalidSleepWindowError(InvalidInputError):
    code = "invalid_sleep_window"
    message = "The sleep window must open before it closes, between 19:00 and 03:00"
