from sqlalchemy import case
from sqlmodel import col

from deskmate.sync.models import POMODORO_SECONDS, FocusSession, SessionState

# The time that counts in statistics. An abandoned session credits whole Pomodoros only.
CREDITED_SECONDS = case(
    (col(FocusSession.state) == SessionState.COMPLETED, col(FocusSession.focus_seconds)),
    else_=col(FocusSession.pomodoros_completed) * POMODORO_SECONDS,
)
