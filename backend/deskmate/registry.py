from deskmate.account_data.feature import feature as account_data
from deskmate.auth.feature import feature as auth
from deskmate.blocks.feature import feature as blocks
from deskmate.check_ins.feature import feature as check_ins
from deskmate.co_study.feature import feature as co_study
from deskmate.content.feature import feature as content
from deskmate.exams.feature import feature as exams
from deskmate.leaderboards.feature import feature as leaderboards
from deskmate.moderation.feature import feature as moderation
from deskmate.partners.feature import feature as partners
from deskmate.posts.feature import feature as posts
from deskmate.presence.feature import feature as presence
from deskmate.realtime.feature import feature as realtime
from deskmate.rooms.feature import feature as rooms
from deskmate.sync.feature import feature as sync
from deskmate.system.feature import feature as system
from deskmate.uploads.feature import feature as uploads
from deskmate.users.feature import feature as users
from deskmate.video.feature import feature as video

# Hooks run in this order, which is also the order in which they lock rows: rooms before presence.
FEATURES = (
    system,
    auth,
    users,
    sync,
    blocks,
    realtime,
    exams,
    check_ins,
    content,
    partners,
    rooms,
    video,
    presence,
    leaderboards,
    co_study,
    posts,
    uploads,
    moderation,
    account_data,
)
