from deskmate.auth.codes import delete_expired_codes
from deskmate.auth.router import router
from deskmate.auth.tokens import delete_expired_tokens
from deskmate.core.jobs import Job
from deskmate.feature import Feature

feature = Feature(
    routers=[router],
    jobs=[
        Job(delete_expired_codes, interval_seconds=600),
        Job(delete_expired_tokens, interval_seconds=3600),
    ],
)
