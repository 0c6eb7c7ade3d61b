from deskmate.feature import Feature
from deskmate.moderation.router import admin_router, router

feature = Feature(routers=[router, admin_router])
