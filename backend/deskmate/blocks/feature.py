from deskmate.blocks.router import router
from deskmate.feature import Feature

feature = Feature(routers=[router])
