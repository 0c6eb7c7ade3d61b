from deskmate.core.events import Hook
from deskmate.exams import admin_router, groups, router, service
from deskmate.feature import Feature
from deskmate.users.signals import ProfileUpdated, UserDeleting

feature = Feature(
    routers=[router.router, admin_router.router],
    hooks=[
        Hook(ProfileUpdated, service.validate_profile_exams),
        Hook(UserDeleting, groups.leave_all_groups),
    ],
)
