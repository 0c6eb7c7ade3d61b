from fastapi import APIRouter, Response

from deskmate.auth.dependencies import CurrentUser
from deskmate.core.dependencies import RequestContext
from deskmate.sync import service
from deskmate.sync.schemas import MAX_SYNC_BYTES, SyncRequest, SyncResponse

router = APIRouter(tags=["sync"])


@router.post("/sync", response_model=SyncResponse, max_body_size=MAX_SYNC_BYTES)
async def sync_rows(context: RequestContext, user: CurrentUser, request: SyncRequest) -> Response:
    """Upload changed rows and download those after `cursor`. Safe to repeat."""
    body = await service.sync_rows(context, user=user, request=request)
    return Response(body, media_type="application/json")
