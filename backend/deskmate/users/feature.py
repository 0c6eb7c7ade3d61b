from deskmate.feature import Feature
from deskmate.users.router import router

feature = Feature(routers=[router])
