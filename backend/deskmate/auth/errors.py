from deskmate.core.errors import ForbiddenError, RateLimitedError


class InvalidCodeError(ForbiddenError):
    code = "invalid_code"
    message = "Code wrong or expired"


class InvalidCredentialsError(ForbiddenError):
    code = "invalid_credentials"
    message = "E-mail or password is wrong"


class WrongPasswordError(ForbiddenError):
    code = "wrong_password"
    message = "Your current password is wrong"


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"
    message = "This account is suspended"


class AdminRequiredError(ForbiddenError):
    code = "admin_required"
    message = "Only an admin can do that"


class CodeRecentlySentError(RateLimitedError):
    code = "code_recently_sent"
    message = "We can send one code a minute. Check your inbox, or try again shortly."


class DailyCodeLimitError(RateLimitedError):
    code = "daily_code_limit"
    message = "We can send 10 codes a day to one address. Try again tomorrow."


class TooManyPasswordAttemptsError(RateLimitedError):
    code = "too_many_password_attempts"
    message = "10 wrong passwords. Wait 15 minutes, or sign in with an e-mail code."
