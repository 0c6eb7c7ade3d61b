from deskmate.blocks.signals import UserBlocked
from deskmate.co_study import departures, invitations, service
from deskmate.co_study.details import CO_STUDY_UPDATED
from deskmate.co_study.router import router
from deskmate.co_study.schemas import (
    CoStudyDetail,
    CoStudyInviteRequest,
    CoStudyJoinRequest,
    CoStudyPreset,
    CoStudyPresetRequest,
    CoStudyReference,
    CoStudyStatusReport,
)
from deskmate.core.events import Hook
from deskmate.core.jobs import Job
from deskmate.core.schemas import Empty
from deskmate.feature import Feature
from deskmate.realtime.events import ClientEvent
from deskmate.realtime.signals import SocketDisconnected
from deskmate.users.signals import UserDeleting, UserSuspended

feature = Feature(
    routers=[router],
    client_events=[
        ClientEvent("costudy:create", CoStudyPreset, CoStudyDetail, service.create_co_study),
        ClientEvent("costudy:join", CoStudyJoinRequest, CoStudyDetail, service.join_co_study),
        ClientEvent("costudy:preset", CoStudyPresetRequest, CoStudyDetail, service.set_preset),
        ClientEvent("costudy:start", CoStudyReference, CoStudyDetail, service.start_co_study),
        ClientEvent("costudy:status", CoStudyStatusReport, CoStudyDetail, service.report_status),
        ClientEvent("costudy:invite", CoStudyInviteRequest, CoStudyDetail, invitations.invite_user),
        ClientEvent("costudy:decline", CoStudyReference, Empty, invitations.answer_invitation),
    ],
    server_events=[CO_STUDY_UPDATED, invitations.INVITED, invitations.INVITATION_WITHDRAWN],
    hooks=[
        Hook(SocketDisconnected, departures.start_reconnect_timeout),
        Hook(UserBlocked, departures.separate_blocked_users),
        Hook(UserSuspended, departures.remove_inactive_user),
        Hook(UserDeleting, departures.remove_inactive_user),
    ],
    jobs=[Job(departures.remove_expired_members, interval_seconds=5)],
)
