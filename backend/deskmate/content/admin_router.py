from uuid import UUID

from fastapi import APIRouter, Depends

from deskmate.auth.dependencies import AdminUser, get_admin_user
from deskmate.content import service
from deskmate.content.schemas import QuoteInput, QuoteResponse, WallpaperInput, WallpaperResponse
from deskmate.core.dependencies import RequestContext
from deskmate.core.pagination import Page, PageQuery

router = APIRouter(prefix="/admin", tags=["admin"], dependencies=[Depends(get_admin_user)])


@router.get("/quotes")
async def list_quotes(context: RequestContext, page: PageQuery) -> Page[QuoteResponse]:
    return await service.list_quotes(context, page=page)


@router.post("/quotes", status_code=201)
async def create_quote(context: RequestContext, values: QuoteInput) -> QuoteResponse:
    return await service.create_quote(context, values=values)


@router.put("/quotes/{quote_id}")
async def update_quote(
    context: RequestContext, quote_id: UUID, values: QuoteInput
) -> QuoteResponse:
    return await service.update_quote(context, quote_id=quote_id, values=values)


@router.get("/wallpapers")
async def list_wallpapers(context: RequestContext, page: PageQuery) -> Page[WallpaperResponse]:
    return await service.list_wallpapers(context, page=page)


@router.post("/wallpapers", status_code=201)
async def create_wallpaper(
    context: RequestContext, admin: AdminUser, values: WallpaperInput
) -> WallpaperResponse:
    return await service.create_wallpaper(context, admin_id=admin.id, values=values)


@router.put("/wallpapers/{wallpaper_id}")
async def update_wallpaper(
    context: RequestContext, admin: AdminUser, wallpaper_id: UUID, values: WallpaperInput
) -> WallpaperResponse:
    return await service.update_wallpaper(
        context, admin_id=admin.id, wallpaper_id=wallpaper_id, values=values
    )
