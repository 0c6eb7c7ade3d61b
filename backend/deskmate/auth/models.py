from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from deskmate.core.database import Table


class AuthToken(Table, table=True):
    """One signed-in device. Deleting the row revokes the bearer token that names it."""

    __tablename__ = "auth_tokens"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(index=True)
    # Set by a sign-in with an e-mail code, which is how a forgotten password is replaced.
    email_verified_at: datetime | None = None


class SignInCode(Table, table=True):
    """The newest code sent to an address, which need not have an account yet."""

    __tablename__ = "sign_in_codes"

    email: str = Field(primary_key=True)
    code_hash: str
    attempt_count: int
    expires_at: datetime
