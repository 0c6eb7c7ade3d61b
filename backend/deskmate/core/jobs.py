"""Periodic jobs."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select

from deskmate.core.context import Context, Resources


@dataclass(frozen=True)
class Job:
    """Runs `function` in a transaction on every worker, so it must be idempotent.

    An exclusive job is skipped while another worker is running it.
    """

    function: Callable[[Context], Awaitable[None]]
    interval_seconds: float
    is_exclusive: bool = True

    @property
    def name(self) -> str:
        return f"{self.function.__module__}.{self.function.__name__}"


async def run_job(resources: Resources, job: Job) -> None:
    async with resources.open_context() as context:
        if job.is_exclusive:
            lock = select(func.pg_try_advisory_xact_lock(func.hashtextextended(job.name, 0)))
            if not (await context.execute(lock)).scalar_one():
                return
        await job.function(context)


@asynccontextmanager
async def schedule_jobs(resources: Resources, jobs: Iterable[Job]) -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            run_job, "interval", [resources, job], name=job.name, seconds=job.interval_seconds
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
        # `shutdown` only queues its work on the event loop.
        await asyncio.sleep(0)
