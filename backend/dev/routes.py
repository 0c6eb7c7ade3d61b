"""Routes for the dev menu and end-to-end tests. The production server does not have them."""

import asyncio

from fastapi import APIRouter

from deskmate.auth.schemas import Email, Password, SignInResponse
from deskmate.auth.tokens import issue_token
from deskmate.core.dependencies import RequestContext
from deskmate.core.errors import NotFoundError
from deskmate.core.schemas import Schema, normalize_text
from deskmate.users.models import Role
from deskmate.users.schemas import ProfileUpdate
from deskmate.users.service import get_profile
from dev.clock import OffsetClock
from dev.janus import JanusProcess
from dev.mailer import ConsoleMailer
from dev.users import DEFAULT_PASSWORD, create_user


class ClockOffset(Schema):
    offset_ms: float


class SentCode(Schema):
    code: str


class DevUserRequest(ProfileUpdate):
    email: Email | None = None
    password: Password = DEFAULT_PASSWORD
    role: Role = Role.LEARNER


class DevUser(SignInResponse):
    email: str
    password: str


def create_dev_router(
    *, clock: OffsetClock, mailer: ConsoleMailer, janus: JanusProcess | None
) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/clock")
    async def get_clock_offset() -> ClockOffset:
        return ClockOffset(offset_ms=clock.offset_ms)

    @router.put("/clock")
    async def set_clock_offset(offset: ClockOffset) -> ClockOffset:
        clock.offset_ms = offset.offset_ms
        return offset

    @router.get("/sign-in-code")
    async def get_sign_in_code(email: str) -> SentCode:
        code = mailer.codes_by_email.get(normalize_text(email))
        if code is None:
            raise NotFoundError(f"No code was sent to email={email}")
        return SentCode(code=code)

    @router.post("/users")
    async def create_dev_user(context: RequestContext, request: DevUserRequest) -> DevUser:
        user = await create_user(context, **request.model_dump(exclude_none=True, by_alias=False))
        return DevUser(
            token=await issue_token(context, user_id=user.id),
            user=await get_profile(context, user_id=user.id),
            email=user.email,
            password=request.password,
        )

    @router.post("/janus/restart", status_code=204)
    async def restart_janus() -> None:
        if janus is None:
            raise NotFoundError("The dev server did not start Janus")
        await asyncio.to_thread(janus.stop)
        await asyncio.to_thread(janus.start)

    return router
