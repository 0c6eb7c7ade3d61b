from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from deskmate.auth.errors import AdminRequiredError
from deskmate.auth.schemas import AuthenticatedUser
from deskmate.auth.tokens import authenticate_token, decode_token
from deskmate.core.dependencies import AppResources, RequestContext
from deskmate.core.errors import UnauthorizedError
from deskmate.users.models import Role

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_user(
    context: RequestContext, credentials: BearerCredentials
) -> AuthenticatedUser:
    if credentials is None:
        raise UnauthorizedError
    token_id = decode_token(context.settings, token=credentials.credentials)
    return await authenticate_token(context, token_id=token_id)


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]


async def get_detached_user(
    resources: AppResources, credentials: BearerCredentials
) -> AuthenticatedUser:
    """Authenticate and release the connection, for a route that opens its own transactions."""
    async with resources.open_context(autocommit=True) as context:
        return await get_current_user(context, credentials)


DetachedUser = Annotated[AuthenticatedUser, Depends(get_detached_user)]


async def get_admin_user(user: CurrentUser) -> AuthenticatedUser:
    if user.role is not Role.ADMIN:
        raise AdminRequiredError
    return user


AdminUser = Annotated[AuthenticatedUser, Depends(get_admin_user)]
