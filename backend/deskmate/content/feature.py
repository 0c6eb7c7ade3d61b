from deskmate.content import admin_router, router
from deskmate.feature import Feature

feature = Feature(routers=[router.router, admin_router.router])
