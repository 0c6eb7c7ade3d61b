from deskmate.core.events import ServerEvent
from deskmate.sync.schemas import SyncChanged

SYNC_CHANGED = ServerEvent("sync:changed", SyncChanged)
