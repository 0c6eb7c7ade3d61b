"""Bearer tokens: a signed JWT that names a revocable `AuthToken` row."""

from datetime import timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select
from sqlmodel import col

from deskmate.auth.models import AuthToken
from deskmate.auth.schemas import AuthenticatedUser
from deskmate.core.context import Context
from deskmate.core.errors import UnauthorizedError
from deskmate.core.settings import Settings
from deskmate.realtime.connections import close_sockets
from deskmate.users.models import User
from deskmate.users.queries import PROFILE_COLUMNS

TOKEN_LIFETIME = timedelta(days=365)
JWT_ALGORITHM = "HS256"

_SELECT_AUTHENTICATED_USER = (
    select(
        *PROFILE_COLUMNS,
        col(User.school_key),
        col(User.sync_revision),
        col(User.sync_epoch),
        col(AuthToken.id).label("token_id"),
    )
    .join_from(AuthToken, User)
    .where(
        col(AuthToken.id) == bindparam("token_id"),
        col(AuthToken.expires_at) > bindparam("now"),
        col(User.suspended_at).is_(None),
    )
)


async def issue_token(context: Context, *, user_id: UUID, is_email_verified: bool = False) -> str:
    auth_token = AuthToken(
        user_id=user_id,
        expires_at=context.now + TOKEN_LIFETIME,
        email_verified_at=context.now if is_email_verified else None,
    )
    context.session.add(auth_token)
    return encode_token(context.settings, token_id=auth_token.id)


def encode_token(settings: Settings, *, token_id: UUID) -> str:
    key = jwt.Key.load(settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)
    return jwt.encode({"jti": str(token_id)}, key, JWT_ALGORITHM)


def decode_token(settings: Settings, *, token: str) -> UUID:
    """Verify the signature of `token` and return the id of its `AuthToken`."""
    return _verify_signature(token, settings.jwt_secret.get_secret_value())


# Only the signature is cached. Expiry and revocation are read from the database every time.
@lru_cache(maxsize=10_000)
def _verify_signature(token: str, secret: str) -> UUID:
    key = jwt.Key.load(secret, JWT_ALGORITHM)
    try:
        return UUID(jwt.decode(token, key, [JWT_ALGORITHM], options={"require": ["jti"]})["jti"])
    except (jwt.InvalidTokenError, ValueError) as error:
        raise UnauthorizedError from error


async def authenticate_token(context: Context, *, token_id: UUID) -> AuthenticatedUser:
    user = await context.fetch_first(
        AuthenticatedUser, _SELECT_AUTHENTICATED_USER, {"token_id": token_id, "now": context.now}
    )
    if user is None:
        raise UnauthorizedError
    return user


async def revoke_token(context: Context, *, token_id: UUID) -> None:
    await context.execute(delete(AuthToken).where(col(AuthToken.id) == token_id))
    await close_sockets(context, token_ids=[token_id])


async def revoke_user_tokens(
    context: Context, *, user_id: UUID, except_token_id: UUID | None = None
) -> None:
    """Sign the user out on every device, and close those devices' sockets after the commit."""
    result = await context.execute(
        delete(AuthToken)
        .where(col(AuthToken.user_id) == user_id, col(AuthToken.id) != except_token_id)
        .returning(col(AuthToken.id))
    )
    await close_sockets(context, token_ids=result.scalars().all())


async def delete_expired_tokens(context: Context) -> None:
    await context.execute(delete(AuthToken).where(col(AuthToken.expires_at) <= context.now))
