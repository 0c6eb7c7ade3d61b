from deskmate.core.events import Hook
from deskmate.core.jobs import Job
from deskmate.feature import Feature
from deskmate.uploads.cleanup import delete_expired_uploads, delete_user_uploads
from deskmate.uploads.router import router
from deskmate.users.signals import UserDeleting

feature = Feature(
    routers=[router],
    hooks=[Hook(UserDeleting, delete_user_uploads)],
    jobs=[Job(delete_expired_uploads, interval_seconds=3600)],
)
