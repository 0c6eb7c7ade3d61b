from deskmate.core.jobs import Job
from deskmate.core.rate_limits import delete_expired_counters
from deskmate.feature import Feature
from deskmate.system.router import router

feature = Feature(routers=[router], jobs=[Job(delete_expired_counters, interval_seconds=600)])
