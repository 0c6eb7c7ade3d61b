from datetime import datetime

from deskmate.core.schemas import Schema
from deskmate.users.schemas import UserSummary


class BlockedUser(Schema):
    user: UserSummary
    created_at: datetime
