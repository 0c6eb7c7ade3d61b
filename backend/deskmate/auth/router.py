from datetime import timedelta

from fastapi import APIRouter

from deskmate.auth import codes, service, tokens
from deskmate.auth.dependencies import CurrentUser
from deskmate.auth.schemas import (
    CodeSignInRequest,
    PasswordSignInRequest,
    PasswordUpdate,
    SignInCodeRequest,
    SignInResponse,
)
from deskmate.core.dependencies import AppResources, ClientAddress, RequestContext
from deskmate.core.rate_limits import RateLimit

# Sized for a whole school that signs in from one IP address.
SIGN_IN_REQUESTS_PER_ADDRESS = RateLimit("sign_in_requests", 10_000, timedelta(hours=1))

router = APIRouter(tags=["auth"])


@router.post("/auth/code", status_code=204)
async def send_sign_in_code(
    resources: AppResources, address: ClientAddress, request: SignInCodeRequest
) -> None:
    await SIGN_IN_REQUESTS_PER_ADDRESS.consume(resources, address)
    await codes.send_code(resources, email=request.email, language=request.language)


@router.post("/auth/verify")
async def sign_in_with_code(
    resources: AppResources, address: ClientAddress, request: CodeSignInRequest
) -> SignInResponse:
    await SIGN_IN_REQUESTS_PER_ADDRESS.consume(resources, address)
    return await service.sign_in_with_code(resources, email=request.email, code=request.code)


@router.post("/auth/password")
async def sign_in_with_password(
    resources: AppResources, address: ClientAddress, request: PasswordSignInRequest
) -> SignInResponse:
    await SIGN_IN_REQUESTS_PER_ADDRESS.consume(resources, address)
    return await service.sign_in_with_password(
        resources, email=request.email, password=request.password
    )


@router.post("/auth/sign-out", status_code=204)
async def sign_out(context: RequestContext, user: CurrentUser) -> None:
    await tokens.revoke_token(context, token_id=user.token_id)


@router.put("/me/password", status_code=204)
async def set_password(
    context: RequestContext, user: CurrentUser, passwords: PasswordUpdate
) -> None:
    await service.set_password(context, user=user, passwords=passwords)
