from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

import socketio
from fastapi import FastAPI

from deskmate.core.body_limit import BodyLimitMiddleware
from deskmate.core.clock import Clock
from deskmate.core.context import Resources
from deskmate.core.error_handlers import add_error_handlers
from deskmate.core.errors import ErrorResponse
from deskmate.core.jobs import schedule_jobs
from deskmate.core.logs import RequestLogMiddleware
from deskmate.core.mailer import Mailer
from deskmate.core.settings import Settings
from deskmate.realtime.server import SocketDispatcher, create_socket_server
from deskmate.registry import FEATURES


def create_resources(settings: Settings, mailer: Mailer, clock: Clock) -> Resources:
    return Resources(
        settings=settings,
        mailer=mailer,
        clock=clock,
        socket_server=create_socket_server(settings),
        hooks=[hook for feature in FEATURES for hook in feature.hooks],
    )


def create_api() -> FastAPI:
    """Create the HTTP routes alone, which is enough to describe them."""
    app = FastAPI(
        title="Deskmate",
        version="1.0.0",
        lifespan=_run_lifespan,
        openapi_url=None,
        redirect_slashes=False,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Refusal"}},
    )
    for feature in FEATURES:
        for router in feature.routers:
            app.include_router(router)
    return app


def create_app(settings: Settings, mailer: Mailer, clock: Clock) -> FastAPI:
    resources = create_resources(settings, mailer, clock)
    client_events = [event for feature in FEATURES for event in feature.client_events]
    SocketDispatcher(resources, client_events).register_handlers()

    app = create_api()
    app.state.resources = resources
    app.router.add_websocket_route("/socket.io/", socketio.ASGIApp(resources.socket_server))
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    add_error_handlers(app)
    return app


@asynccontextmanager
async def _run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    resources: Resources = app.state.resources
    async with AsyncExitStack() as stack:
        stack.push_async_callback(resources.close)
        stack.push_async_callback(resources.socket_server.shutdown)
        for feature in FEATURES:
            if feature.lifespan:
                await stack.enter_async_context(feature.lifespan(resources))
        if resources.settings.jobs_enabled:
            jobs = [job for feature in FEATURES for job in feature.jobs]
            await stack.enter_async_context(schedule_jobs(resources, jobs))
        yield
