from datetime import datetime

from sqlmodel import Field

from deskmate.core.database import Table


class RateLimitCounter(Table, table=True):
    __tablename__ = "rate_limit_counters"

    key: str = Field(primary_key=True)
    hit_count: int
    expires_at: datetime
