from deskmate.core.events import Hook
from deskmate.feature import Feature
from deskmate.posts import category_router
from deskmate.posts.account import remove_user_content
from deskmate.posts.router import router
from deskmate.users.signals import UserDeleting

feature = Feature(
    routers=[router, category_router.router, category_router.admin_router],
    hooks=[Hook(UserDeleting, remove_user_content)],
)
