from deskmate.core.jobs import Job, run_job, schedule_jobs
from tests.support.sockets import wait_until


async def test_exclusive_job_is_skipped_while_it_runs_elsewhere(resources):
    run_count = 0

    async def start_second_run(_context):
        nonlocal run_count
        run_count += 1
        await run_job(resources, job)

    job = Job(start_second_run, interval_seconds=60)

    await run_job(resources, job)

    assert run_count == 1


async def test_scheduler_runs_a_job_again_after_it_fails(resources):
    run_count = 0

    async def fail_always(_context):
        nonlocal run_count
        run_count += 1
        raise RuntimeError

    async def has_run_twice():
        return run_count >= 2

    async with schedule_jobs(resources, [Job(fail_always, interval_seconds=0.02)]):
        assert await wait_until(has_run_twice)
