"""The development server: `python -m dev --help`."""

import argparse
import asyncio
import signal
import sys
from contextlib import ExitStack, suppress

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from deskmate.cli import CONTENT_DIRECTORY
from deskmate.content.importer import import_content
from deskmate.core.settings import Settings
from deskmate.main import create_app, create_resources
from deskmate.server import UVICORN_OPTIONS
from dev.clock import ClockOffsetMiddleware, OffsetClock
from dev.databases import (
    DevDatabaseSettings,
    create_database,
    create_throwaway_database,
    drop_database,
    migrate_database,
)
from dev.demo import load_demo_data
from dev.janus import JanusProcess, run_janus
from dev.mailer import ConsoleMailer
from dev.routes import create_dev_router


class DevSettings(DevDatabaseSettings, Settings):
    database_pool_size: int = 4
    jwt_secret: SecretStr = SecretStr("development-only-secret-never-used-in-production")


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument("--host", default="0.0.0.0", help="the default is reachable from a phone")
    parser.add_argument("--no-demo-data", action="store_true", help="load no demo data")
    parser.add_argument(
        "--throwaway-database", action="store_true", help="use a new database and drop it on exit"
    )
    return parser.parse_args()


async def load_data(settings: Settings, *, with_demo_data: bool) -> None:
    resources = create_resources(settings, ConsoleMailer(), OffsetClock())
    try:
        async with resources.open_context() as context:
            await import_content(context, directory=CONTENT_DIRECTORY)
            if with_demo_data:
                await load_demo_data(context)
    finally:
        await resources.close()


def prepare_database(settings: Settings, *, is_new: bool, with_demo_data: bool) -> None:
    try:
        migrate_database(settings.database_url)
        asyncio.run(load_data(settings, with_demo_data=with_demo_data and is_new))
    except BaseException:
        # Otherwise the next start would find the database and skip the demo data.
        if is_new:
            drop_database(settings.database_url)
        raise


def create_dev_app(settings: Settings, janus: JanusProcess | None) -> FastAPI:
    clock = OffsetClock()
    mailer = ConsoleMailer()
    app = create_app(settings, mailer, clock)
    app.include_router(create_dev_router(clock=clock, mailer=mailer, janus=janus))
    app.add_middleware(ClockOffsetMiddleware)
    # The browser preview has another origin. Phones need no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app


def main() -> None:
    arguments = parse_arguments()
    settings = DevSettings.load()
    # Uvicorn raises the signal again after its shutdown. Exiting normally runs the cleanup below.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))

    with ExitStack() as stack, suppress(KeyboardInterrupt):
        if arguments.throwaway_database:
            settings.database_url = stack.enter_context(create_throwaway_database())
        is_new = arguments.throwaway_database or create_database(settings.database_url)
        prepare_database(settings, is_new=is_new, with_demo_data=not arguments.no_demo_data)

        janus = None if settings.janus_url else stack.enter_context(run_janus())
        if janus:
            settings.janus_url = janus.url
            settings.janus_api_secret = janus.api_secret

        app = create_dev_app(settings, janus)
        uvicorn.run(app, host=arguments.host, port=settings.api_port, **UVICORN_OPTIONS)


if __name__ == "__main__":
    main()
