from typing import Annotated, Literal
from uuid import UUID

from pydantic import BeforeValidator, EmailStr, Field

from deskmate.core.schemas import NO_NUL_PATTERN, Schema, SixDigitCode, normalize_short_input
from deskmate.users.schemas import Profile

MAX_EMAIL_LENGTH = 254


Email = Annotated[
    EmailStr, Field(max_length=MAX_EMAIL_LENGTH), BeforeValidator(normalize_short_input)
]
Password = Annotated[str, Field(min_length=8, max_length=128, pattern=NO_NUL_PATTERN)]
MailLanguage = Literal["en", "zh"]


class AuthenticatedUser(Profile):
    """The caller of a request or socket event, loaded by one query."""

    token_id: UUID
    school_key: str | None
    sync_revision: int
    sync_epoch: UUID


class SignInCodeRequest(Schema):
    email: Email
    language: MailLanguage = "en"


class CodeSignInRequest(Schema):
    email: Email
    code: SixDigitCode


class PasswordSignInRequest(Schema):
    email: Email
    password: Annotated[str, Field(min_length=1, max_length=128, pattern=NO_NUL_PATTERN)]


class SignInResponse(Schema):
    token: str
    user: Profile


class PasswordUpdate(Schema):
    new_password: Password
    current_password: Password | None = Field(
        default=None,
        description="Required if the account has a password, unless this device signed in with "
        "an e-mail code in the last 15 minutes.",
    )
