"""One-time sign-in codes."""

import hmac
from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from deskmate.auth.errors import CodeRecentlySentError, DailyCodeLimitError
from deskmate.auth.models import SignInCode
from deskmate.auth.schemas import MailLanguage
from deskmate.core.codes import generate_six_digit_code
from deskmate.core.context import Context, Resources
from deskmate.core.mailer import Mail, MailUnavailableError
from deskmate.core.rate_limits import RateLimit
from deskmate.core.settings import Settings

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPTS = 5

CODES_PER_MINUTE = RateLimit("codes_per_minute", 1, timedelta(minutes=1), CodeRecentlySentError)
CODES_PER_DAY = RateLimit("codes_per_day", 10, timedelta(days=1), DailyCodeLimitError)

_MAIL_TEMPLATES: dict[MailLanguage, tuple[str, str]] = {
    "en": (
        "{code} is your Deskmate sign-in code",
        "Your Deskmate sign-in code is {code}.\n\n"
        "It works once, for {minutes} minutes. If you didn't ask for it, ignore this e-mail.\n",
    ),
    "zh": (
        "{code} 是你的 Deskmate 登录验证码",
        "你的 Deskmate 登录验证码是 {code}。\n\n"
        "验证码 {minutes} 分钟内有效，只能使用一次。如果不是你本人操作，请忽略这封邮件。\n",
    ),
}


async def send_code(resources: Resources, *, email: str, language: MailLanguage) -> None:
    """Mail a new code, which replaces the previous one only if the mail server accepts it."""
    await CODES_PER_MINUTE.consume(resources, email)
    await CODES_PER_DAY.consume(resources, email)

    code = generate_six_digit_code()
    subject, body = (
        template.format(code=code, minutes=CODE_LIFETIME_MINUTES)
        for template in _MAIL_TEMPLATES[language]
    )
    try:
        await resources.mailer.send_mail(Mail(recipient=email, subject=subject, body=body))
    except MailUnavailableError:
        await CODES_PER_MINUTE.refund(resources, email)
        await CODES_PER_DAY.refund(resources, email)
        raise

    async with resources.open_context() as context:
        values = {
            "code_hash": _hash_code(context.settings, email=email, code=code),
            "attempt_count": 0,
            "expires_at": context.now + timedelta(minutes=CODE_LIFETIME_MINUTES),
        }
        await context.execute(
            insert(SignInCode)
            .values(email=email, **values)
            .on_conflict_do_update(index_elements=[col(SignInCode.email)], set_=values)
        )


async def redeem_code(context: Context, *, email: str, code: str) -> bool:
    """Count one attempt, and delete the code if it matches. The caller must commit either way."""
    result = await context.execute(
        update(SignInCode)
        .where(
            col(SignInCode.email) == email,
            col(SignInCode.expires_at) > context.now,
            col(SignInCode.attempt_count) < MAX_CODE_ATTEMPTS,
        )
        .values(attempt_count=col(SignInCode.attempt_count) + 1)
        .returning(col(SignInCode.code_hash))
    )
    stored_hash = result.scalar() or ""
    if not hmac.compare_digest(stored_hash, _hash_code(context.settings, email=email, code=code)):
        return False
    await context.execute(delete(SignInCode).where(col(SignInCode.email) == email))
    return True


async def delete_expired_codes(context: Context) -> None:
    await context.execute(delete(SignInCode).where(col(SignInCode.expires_at) <= context.now))


def _hash_code(settings: Settings, *, email: str, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits can be reversed by enumeration.
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"sign-in-code:{email}:{code}".encode(), "sha256").hexdigest()
