from deskmate.core.events import Hook
from deskmate.core.jobs import Job
from deskmate.feature import Feature
from deskmate.leaderboards import totals
from deskmate.leaderboards.router import router
from deskmate.sync.signals import SessionsStored
from deskmate.users.signals import ProfileUpdated, UserDeleting, UserReinstated, UserSuspended

feature = Feature(
    routers=[router],
    hooks=[
        Hook(SessionsStored, totals.update_totals),
        Hook(ProfileUpdated, totals.apply_profile_update),
        Hook(UserSuspended, totals.apply_suspension_change),
        Hook(UserReinstated, totals.apply_suspension_change),
        Hook(UserDeleting, totals.delete_user_totals),
    ],
    jobs=[Job(totals.delete_past_weeks, interval_seconds=3600)],
)
