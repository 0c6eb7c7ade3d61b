from deskmate.core.events import Hook
from deskmate.core.jobs import Job
from deskmate.core.schemas import Empty
from deskmate.feature import Feature
from deskmate.partners.signals import FollowChanged
from deskmate.presence import service
from deskmate.presence.router import router
from deskmate.presence.schemas import PresenceReport
from deskmate.presence.visibility import PRESENCE_UPDATED
from deskmate.realtime.events import ClientEvent
from deskmate.realtime.signals import SocketDisconnected
from deskmate.users.signals import ProfileUpdated, UserDeleting, UserSuspended

feature = Feature(
    routers=[router],
    client_events=[ClientEvent("presence:update", PresenceReport, Empty, service.report_presence)],
    server_events=[PRESENCE_UPDATED],
    hooks=[
        Hook(SocketDisconnected, service.clear_disconnected_focus),
        Hook(FollowChanged, service.apply_follow_change),
        Hook(ProfileUpdated, service.apply_profile_update),
        Hook(UserSuspended, service.clear_presence),
        Hook(UserDeleting, service.clear_presence),
    ],
    jobs=[Job(service.clear_expired_focus, interval_seconds=15)],
)
