from deskmate.check_ins.router import router
from deskmate.feature import Feature

feature = Feature(routers=[router])
