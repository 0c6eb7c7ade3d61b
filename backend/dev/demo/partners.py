"""Follows between the demo learners, and three of them studying now."""

from datetime import timedelta

from deskmate.core.context import Context
from deskmate.partners.models import Follow
from deskmate.presence.models import Presence
from dev.demo.accounts import DemoUsers

FOLLOWEES_BY_FOLLOWER = {
    "mei": ("jun", "hana", "priya", "haoran", "sofia"),
    "jun": ("mei", "zihan", "priya", "haoran"),
    "amara": ("mei", "hana", "omar"),
    "leo": ("haoran", "xiaoyu", "priya"),
    "xiaoyu": ("leo", "hana"),
}
FOCUS_MINUTES_BY_USER = {"hana": 18, "priya": 72, "haoran": 4}
# These users have no socket, so their status expires like that of a locked phone.
PRESENCE_DURATION = timedelta(hours=4)


async def load_demo_data(context: Context, users: DemoUsers) -> None:
    context.session.add_all(
        Follow(follower_id=users[name].id, followee_id=users[followee].id, created_at=context.now)
        for name, followees in FOLLOWEES_BY_FOLLOWER.items()
        for followee in followees
    )
    context.session.add_all(
        Presence(
            user_id=users[name].id,
            focusing_since=context.now - timedelta(minutes=minutes),
            expires_at=context.now + PRESENCE_DURATION,
        )
        for name, minutes in FOCUS_MINUTES_BY_USER.items()
    )
    await context.session.flush()
