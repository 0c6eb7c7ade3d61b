from deskmate.core.jobs import Job
from deskmate.feature import Feature
from deskmate.realtime.connections import (
    HEARTBEAT_INTERVAL_SECONDS,
    refresh_heartbeats,
    remove_stale_connections,
)

feature = Feature(
    jobs=[
        Job(refresh_heartbeats, interval_seconds=HEARTBEAT_INTERVAL_SECONDS, is_exclusive=False),
        Job(remove_stale_connections, interval_seconds=HEARTBEAT_INTERVAL_SECONDS),
    ]
)
