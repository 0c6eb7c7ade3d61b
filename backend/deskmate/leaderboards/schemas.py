from datetime import datetime
from enum import StrEnum

from deskmate.core.schemas import Schema
from deskmate.users.schemas import UserSummary

RANKING_SIZE = 100


class RankingEntry(Schema):
    # Equal values share a rank: 1, 2, 2, 4.
    rank: int
    user: UserSummary
    value: int


class Ranking(Schema):
    """The top `RANKING_SIZE` entries, and the viewer's own unless unranked or hidden."""

    items: list[RankingEntry]
    own_entry: RankingEntry | None


class FocusLeaderboard(Ranking):
    """Each `value` is the week's focus minutes."""

    resets_at: datetime


class LeaderboardScope(StrEnum):
    PARTNERS = "partners"
    EVERYONE = "everyone"
