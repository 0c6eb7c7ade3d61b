from deskmate.core.errors import ForbiddenError, InvalidInputError, NotFoundError, RateLimitedError


class ReportTargetNotFoundError(NotFoundError):
    code = "report_target_not_found"
    message = "This has already been removed"


class NoOpenReportsError(NotFoundError):
    code = "no_open_reports"
    message = "These reports have already been handled"


class CannotReportSelfError(InvalidInputError):
    code = "cannot_report_self"
    message = "You can't report yourself"


class CannotSuspendAdminError(ForbiddenError):
    code = "cannot_suspend_admin"
    message = "An admin can't be suspended"


class ReportLimitError(RateLimitedError):
    code = "report_limit"
    message = "You can send 30 reports an hour. Try again later."
