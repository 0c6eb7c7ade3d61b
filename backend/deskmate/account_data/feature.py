from deskmate.account_data.events import ACCOUNT_DELETED
from deskmate.account_data.router import router
from deskmate.feature import Feature

feature = Feature(routers=[router], server_events=[ACCOUNT_DELETED])
