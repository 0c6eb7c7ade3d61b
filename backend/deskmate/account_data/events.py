from deskmate.core.events import ServerEvent
from deskmate.core.schemas import Empty

# Tells the user's connected devices to erase their local copy of the account.
ACCOUNT_DELETED = ServerEvent("account:deleted", Empty)
