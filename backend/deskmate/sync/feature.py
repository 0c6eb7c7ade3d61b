from deskmate.feature import Feature
from deskmate.sync.events import SYNC_CHANGED
from deskmate.sync.router import router

feature = Feature(routers=[router], server_events=[SYNC_CHANGED])
