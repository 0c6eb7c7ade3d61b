from datetime import timedelta

from deskmate.core.errors import RateLimitedError
from deskmate.core.rate_limits import RateLimit


class TooManyWrongCodesError(RateLimitedError):
    code = "too_many_wrong_codes"
    message = "Too many wrong codes. Try again in 15 minutes."


# Private rooms count their wrong codes against the same limit.
WRONG_JOIN_CODES = RateLimit("wrong_join_codes", 10, timedelta(minutes=15), TooManyWrongCodesError)
CREATIONS = RateLimit("co_study_creations", 60, timedelta(hours=1))
INVITATIONS = RateLimit("co_study_invitations", 60, timedelta(hours=1))
