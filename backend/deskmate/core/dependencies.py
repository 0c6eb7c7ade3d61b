from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request

from deskmate.core.context import Context, Resources


async def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


async def open_request_context(request: Request) -> AsyncIterator[Context]:
    resources = await get_resources(request)
    async with resources.open_context(autocommit=request.method == "GET") as context:
        yield context


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


AppResources = Annotated[Resources, Depends(get_resources)]
# The "function" scope commits before the response is sent, so a failed commit is reported.
RequestContext = Annotated[Context, Depends(open_request_context, scope="function")]
ClientAddress = Annotated[str, Depends(get_client_address)]
