from deskmate.co_study.models import CO_STUDY_CAPACITY
from deskmate.core.errors import ConflictError, ForbiddenError, NotFoundError


class WrongCodeError(NotFoundError):
    code = "co_study_wrong_code"
    message = "No co-study has this code"


class CoStudyClosedError(ConflictError):
    code = "co_study_closed"
    message = "This co-study has ended, so its code has expired"


class CoStudyFullError(ConflictError):
    code = "co_study_full"
    message = f"This co-study is full: it holds {CO_STUDY_CAPACITY} people"


class CoStudyUnavailableError(ForbiddenError):
    code = "co_study_unavailable"
    message = "You can't join this co-study"


class CoStudyStartedError(ConflictError):
    code = "co_study_started"
    message = "This co-study has already started"


class CoStudyNotStartedError(ConflictError):
    code = "co_study_not_started"
    message = "The host has not started this co-study yet"


class NotMemberError(ForbiddenError):
    code = "co_study_not_member"
    message = "You are not in this co-study"


class NotHostError(ForbiddenError):
    code = "co_study_not_host"
    message = "Only the host can do that"


class NotPartnerError(ForbiddenError):
    code = "co_study_not_partner"
    message = "You can only invite your partners and matches"
