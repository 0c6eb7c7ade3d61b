"""To-dos and up to a year of focus sessions for each demo learner."""

from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from itertools import chain
from random import Random
from typing import Any
from uuid import uuid4

from deskmate.core.context import Context
from deskmate.sync.models import (
    POMODORO_SECONDS,
    Noise,
    SessionState,
    StudyMode,
    TimingMode,
    TodoColor,
)
from deskmate.sync.schemas import FocusSessionRow, TodoRow
from deskmate.sync.service import store_rows
from deskmate.users.models import Role
from dev.demo.accounts import DemoUsers

ORDER_SPACING = 1024
BREAK_SECONDS = 300
START_HOURS = (7, 9, 14, 16, 20)
RECENT_DAY_COUNT = 4
DAYS_PER_UNIT = 30

# Title, days until due, and other fields.
TodoTemplate = tuple[str, int | None, dict[str, Any]]

TODOS: Sequence[TodoTemplate] = (
    ("Linear algebra, chapter 3", 0, {"pomodoro_target": 2, "notes": "Exercises 3.1 to 3.4"}),
    ("English vocabulary", 0, {"target_minutes": 30, "repeat": "daily", "study_mode": "top"}),
    ("Past paper: calculus", 0, {"target_minutes": 90, "study_mode": "strict"}),
    ("Reading practice", None, {}),
    ("Review mistakes notebook", 1, {"pomodoro_target": 1, "repeat": "weekly"}),
    ("Essay outline", 2, {"pomodoro_target": 3, "study_mode": "top"}),
    ("Mock exam", 6, {"target_minutes": 180, "study_mode": "strict"}),
    ("Listening test 4", 0, {"target_minutes": 25, "status": "done"}),
    ("Probability flashcards", -1, {"pomodoro_target": 1, "status": "done"}),
)
# Each course has one finished to-do for every `DAYS_PER_UNIT` days of history.
COURSES: Sequence[tuple[str, dict[str, Any]]] = (
    ("Calculus", {"pomodoro_target": 2}),
    ("Statistics", {"target_minutes": 45}),
)
NOTES = (
    "Eigenvalues finally make sense.",
    "Slow start, good finish.",
    "Redo question 7 tomorrow.",
    "The library was quiet today.",
)


async def load_demo_data(context: Context, users: DemoUsers) -> None:
    # The server's time zone is the developer's, and so that of the phone or the preview.
    now = context.now.astimezone()
    for name, user in users.items():
        if user.role is Role.ADMIN:
            continue
        day_count = 365 if user.password_hash else 21
        todos = [_build_todo(now, index, template) for index, template in enumerate(TODOS)]
        units = _build_finished_units(now, unit_count=day_count // DAYS_PER_UNIT + 1)
        random = Random(name)
        await store_rows(
            context,
            user_id=user.id,
            todos=[*todos, *chain.from_iterable(units)],
            sessions=[
                *_build_past_sessions(random, now, todos=todos, units=units, day_count=day_count),
                *_build_todays_sessions(random, now, todos[:2]),
            ],
        )


def _build_todo(now: datetime, index: int, template: TodoTemplate) -> TodoRow:
    title, days_until_due, fields = template
    due_date = None if days_until_due is None else now.date() + timedelta(days=days_until_due)
    timing_mode = TimingMode.COUNTUP
    if "pomodoro_target" in fields:
        timing_mode = TimingMode.POMODORO
    elif "target_minutes" in fields:
        timing_mode = TimingMode.COUNTDOWN
    defaults = {
        "id": uuid4(),
        "title": title,
        "due_date": due_date,
        "timing_mode": timing_mode,
        "study_mode": StudyMode.LIGHT,
        "order": index * ORDER_SPACING,
        "status": "open",
        "color": list(TodoColor)[index % len(TodoColor)],
        "completed_date": due_date if fields.get("status") == "done" else None,
        "updated_at": now,
    }
    return TodoRow.model_validate(defaults | fields)


def _build_finished_units(now: datetime, *, unit_count: int) -> list[list[TodoRow]]:
    """Return the courses' finished to-dos, one list a unit, newest first."""
    return [
        [
            _build_todo(
                now,
                len(TODOS) + unit_index * len(COURSES) + course_index,
                (
                    f"{course}, unit {unit_count - unit_index}",
                    -max(unit_index * DAYS_PER_UNIT, RECENT_DAY_COUNT),
                    fields | {"status": "done"},
                ),
            )
            for course_index, (course, fields) in enumerate(COURSES)
        ]
        for unit_index in range(unit_count)
    ]


def _build_past_sessions(
    random: Random,
    now: datetime,
    *,
    todos: Sequence[TodoRow],
    units: Sequence[Sequence[TodoRow]],
    day_count: int,
) -> Iterator[FocusSessionRow]:
    repeating_todos = [todo for todo in todos if todo.repeat]
    for days_ago in range(1, day_count):
        # Study time grows over the year, and the last days have no day off.
        if days_ago < RECENT_DAY_COUNT:
            session_count, candidates = random.randint(3, 4), todos[1:5]
        else:
            session_count = random.randint(int(days_ago < 7), 4 - days_ago // 150)
            candidates = [*repeating_todos, *units[days_ago // DAYS_PER_UNIT]]
        for hour in random.sample(START_HOURS, session_count):
            started_at = (now - timedelta(days=days_ago)).replace(
                hour=hour, minute=random.randrange(25), second=0, microsecond=0
            )
            is_abandoned = random.random() < 0.08
            yield _build_session(random, random.choice(candidates), started_at, is_abandoned)


def _build_todays_sessions(
    random: Random, now: datetime, todos: Sequence[TodoRow]
) -> Iterator[FocusSessionRow]:
    """Yield one session an hour before `now`, as far back as midnight."""
    for hours_ago, todo in enumerate(todos, start=1):
        started_at = now - timedelta(hours=hours_ago)
        if started_at.date() == now.date():
            yield _build_session(random, todo, started_at, is_abandoned=False)


def _build_session(
    random: Random, todo: TodoRow, started_at: datetime, is_abandoned: bool
) -> FocusSessionRow:
    pomodoro_count = 0 if is_abandoned else todo.pomodoro_target or 0
    focus_seconds = (
        pomodoro_count * POMODORO_SECONDS or (todo.target_minutes or random.randint(15, 70)) * 60
    )
    if is_abandoned:
        focus_seconds = random.randint(120, 1200)
    break_seconds = max(pomodoro_count - 1, 0) * BREAK_SECONDS
    ended_at = started_at + timedelta(seconds=focus_seconds + break_seconds)
    return FocusSessionRow(
        id=uuid4(),
        todo_id=todo.id,
        todo_title=todo.title,
        timing_mode=todo.timing_mode,
        study_mode=todo.study_mode,
        noise=random.choice(list(Noise)),
        started_at=started_at,
        ended_at=ended_at,
        focus_seconds=focus_seconds,
        pomodoros_completed=pomodoro_count,
        pomodoros_void=int(is_abandoned and todo.timing_mode is TimingMode.POMODORO),
        state=SessionState.ABANDONED if is_abandoned else SessionState.COMPLETED,
        local_date=started_at.date(),
        note=random.choice(NOTES) if random.random() < 0.12 else None,
        updated_at=ended_at,
    )
