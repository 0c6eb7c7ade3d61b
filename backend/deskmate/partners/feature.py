from deskmate.blocks.signals import UserBlocked
from deskmate.core.events import Hook
from deskmate.feature import Feature
from deskmate.partners.follows import delete_blocked_follows
from deskmate.partners.router import router

feature = Feature(routers=[router], hooks=[Hook(UserBlocked, delete_blocked_follows)])
