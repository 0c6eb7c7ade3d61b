"""Creates accounts directly, for demo data and tests."""

from functools import cache
from secrets import token_hex
from typing import Any

from passlib.context import CryptContext

from deskmate.core.context import Context
from deskmate.core.schemas import normalize_text
from deskmate.users.models import Identity, User

DEFAULT_PASSWORD = "deskmate-dev"


@cache
def hash_password_cheaply(password: str) -> str:
    """Return a valid Argon2 hash with minimal cost parameters."""
    crypt_context = CryptContext(["argon2"], argon2__rounds=1, argon2__memory_cost=32)
    return crypt_context.hash(password)


async def create_user(
    context: Context, *, password: str | None = DEFAULT_PASSWORD, **columns: Any
) -> User:
    """Create a learner with a complete profile. `columns` override any column of `User`."""
    suffix = token_hex(4)
    defaults: dict[str, Any] = {
        "email": f"learner-{suffix}@example.com",
        "password_hash": hash_password_cheaply(password) if password else None,
        "nickname": f"Learner {suffix}",
        "identity": Identity.COLLEGE,
        "school_key": normalize_text(columns.get("school") or "") or None,
        "created_at": context.now,
    }
    user = User(**(defaults | columns))
    context.session.add(user)
    await context.session.flush()
    return user
