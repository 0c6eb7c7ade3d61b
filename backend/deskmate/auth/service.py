"""Sign-in, passwords and suspension.

Functions that take `Resources` open their own short transactions, so that no database connection
is held while a password is hashed.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from deskmate.auth.codes import redeem_code
from deskmate.auth.errors import (
    AccountSuspendedError,
    InvalidCodeError,
    InvalidCredentialsError,
    TooManyPasswordAttemptsError,
    WrongPasswordError,
)
from deskmate.auth.models import AuthToken, SignInCode
from deskmate.auth.passwords import hash_password, verify_password
from deskmate.auth.schemas import AuthenticatedUser, PasswordUpdate, SignInResponse
from deskmate.auth.tokens import issue_token, revoke_user_tokens
from deskmate.core.context import Context, Resources
from deskmate.core.rate_limits import RateLimit
from deskmate.users.models import User
from deskmate.users.service import UserNotFoundError, get_profile
from deskmate.users.signals import UserDeleting, UserReinstated, UserSuspended

PASSWORD_RESET_WINDOW = timedelta(minutes=15)

WRONG_PASSWORDS = RateLimit(
    "wrong_passwords", 10, timedelta(minutes=15), TooManyPasswordAttemptsError
)
PASSWORD_CHANGES = RateLimit("password_changes", 20, timedelta(hours=1))


async def sign_in_with_code(resources: Resources, *, email: str, code: str) -> SignInResponse:
    """Sign in, creating the account on the first use of `email`."""
    async with resources.open_context() as context:
        if await redeem_code(context, email=email, code=code):
            new_user = User(email=email, created_at=context.now)
            await context.execute(
                insert(User).values(new_user.model_dump()).on_conflict_do_nothing()
            )
            user = (await _lock_user(context, email=email)) or new_user
            return await _complete_sign_in(context, user=user, is_email_verified=True)
    # Raised after the commit, so that the failed attempt stays counted.
    raise InvalidCodeError


async def sign_in_with_password(
    resources: Resources, *, email: str, password: str
) -> SignInResponse:
    async with resources.open_context(autocommit=True) as context:
        password_hash = await _get_password_hash(context, email=email)
    if not await _check_password(resources, email, password, password_hash):
        raise InvalidCredentialsError

    async with resources.open_context() as context:
        user = await _lock_user(context, email=email)
        # The password can have changed while it was being verified.
        if user is None or user.password_hash != password_hash:
            raise InvalidCredentialsError
        return await _complete_sign_in(context, user=user, is_email_verified=False)


async def set_password(
    context: Context, *, user: AuthenticatedUser, passwords: PasswordUpdate
) -> None:
    """Set or change the password, and sign out every other device."""
    await PASSWORD_CHANGES.consume(context.resources, user.id)
    if user.has_password and not await _is_email_recently_verified(context, user.token_id):
        password_hash = await _get_password_hash(context, email=user.email)
        current_password = passwords.current_password or ""
        if not await _check_password(
            context.resources, user.email, current_password, password_hash
        ):
            raise WrongPasswordError

    new_hash = await hash_password(passwords.new_password)
    await context.execute(
        update(User).where(col(User.id) == user.id).values(password_hash=new_hash)
    )
    await revoke_user_tokens(context, user_id=user.id, except_token_id=user.token_id)


async def set_suspension(context: Context, *, user_id: UUID, is_suspended: bool) -> None:
    result = await context.execute(
        update(User)
        .where(col(User.id) == user_id)
        .values(suspended_at=context.now if is_suspended else None)
    )
    if result.rowcount == 0:
        raise UserNotFoundError
    if is_suspended:
        await revoke_user_tokens(context, user_id=user_id)
        await context.publish(UserSuspended(user_id))
    else:
        await context.publish(UserReinstated(user_id))


async def delete_user(context: Context, *, user: AuthenticatedUser) -> None:
    """Delete the account. Foreign keys cascade to every row that belongs to it."""
    # The lock stops the user from joining or liking anything that a hook has already handled.
    await context.execute(select(col(User.id)).where(col(User.id) == user.id).with_for_update())
    await context.publish(UserDeleting(user.id))
    await revoke_user_tokens(context, user_id=user.id)
    await context.execute(delete(SignInCode).where(col(SignInCode.email) == user.email))
    await context.execute(delete(User).where(col(User.id) == user.id))


async def _complete_sign_in(
    context: Context, *, user: User, is_email_verified: bool
) -> SignInResponse:
    if user.suspended_at is not None:
        raise AccountSuspendedError
    token = await issue_token(context, user_id=user.id, is_email_verified=is_email_verified)
    return SignInResponse(token=token, user=await get_profile(context, user_id=user.id))


async def _lock_user(context: Context, *, email: str) -> User | None:
    """Load the user, and make a concurrent suspension or password change wait for the commit."""
    return await context.session.scalar(
        select(User).where(col(User.email) == email).with_for_update(read=True)
    )


async def _get_password_hash(context: Context, *, email: str) -> str | None:
    result = await context.execute(select(col(User.password_hash)).where(col(User.email) == email))
    password_hash: str | None = result.scalar()
    return password_hash


async def _check_password(
    resources: Resources, email: str, password: str, password_hash: str | None
) -> bool:
    await WRONG_PASSWORDS.consume(resources, email)
    is_correct = await verify_password(password, password_hash)
    if is_correct:
        await WRONG_PASSWORDS.refund(resources, email)
    return is_correct


async def _is_email_recently_verified(context: Context, token_id: UUID) -> bool:
    result = await context.execute(
        select(col(AuthToken.id)).where(
            col(AuthToken.id) == token_id,
            col(AuthToken.email_verified_at) > context.now - PASSWORD_RESET_WINDOW,
        )
    )
    return result.first() is not None
