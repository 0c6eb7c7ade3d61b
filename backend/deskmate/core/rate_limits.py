"""Rate limits counted in PostgreSQL: they hold across workers and survive a rollback."""

import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from deskmate.core.context import Context, Resources
from deskmate.core.errors import RateLimitedError
from deskmate.core.models import RateLimitCounter

_insert_counter = insert(RateLimitCounter)
_is_expired = col(RateLimitCounter.expires_at) <= bindparam("now")
_COUNT_HIT = _insert_counter.on_conflict_do_update(
    index_elements=[col(RateLimitCounter.key)],
    set_={
        "hit_count": case((_is_expired, 1), else_=col(RateLimitCounter.hit_count) + 1),
        "expires_at": case(
            (_is_expired, _insert_counter.excluded.expires_at),
            else_=col(RateLimitCounter.expires_at),
        ),
    },
).returning(col(RateLimitCounter.hit_count), col(RateLimitCounter.expires_at))


@dataclass(frozen=True)
class RateLimit:
    """Allows each subject `max_hits` in a `window` that starts at the subject's first hit."""

    name: str
    max_hits: int
    window: timedelta
    error_type: type[RateLimitedError] = RateLimitedError

    async def consume(self, resources: Resources, subject: UUID | str) -> None:
        """Count one hit, and raise `error_type` if it exceeds the limit."""
        now = resources.clock.get_time()
        parameters = {
            "key": self._build_key(subject),
            "hit_count": 1,
            "expires_at": now + self.window,
            "now": now,
        }
        async with resources.counter_engine.connect() as connection:
            hit_count, expires_at = (await connection.execute(_COUNT_HIT, parameters)).one()
        if hit_count > self.max_hits:
            error = self.error_type()
            error.headers = {"Retry-After": str(math.ceil((expires_at - now).total_seconds()))}
            raise error

    async def refund(self, resources: Resources, subject: UUID | str) -> None:
        """Take back one hit.

        To limit failures only, consume before the attempt and refund after a success. Counting
        after a failure would let concurrent guesses exceed the limit.
        """
        hit_count = col(RateLimitCounter.hit_count)
        async with resources.counter_engine.connect() as connection:
            await connection.execute(
                update(RateLimitCounter)
                .where(col(RateLimitCounter.key) == self._build_key(subject), hit_count > 0)
                .values(hit_count=hit_count - 1)
            )

    def _build_key(self, subject: UUID | str) -> str:
        # Hashed, because a subject can be an e-mail or IP address.
        return f"{self.name}:{hashlib.sha256(str(subject).encode()).hexdigest()}"


async def delete_expired_counters(context: Context) -> None:
    await context.execute(
        delete(RateLimitCounter).where(col(RateLimitCounter.expires_at) <= context.now)
    )
