"""What an admin does to quotes and wallpapers."""

from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from deskmate.content.models import Quote, Wallpaper
from deskmate.content.schemas import QuoteInput, QuoteResponse, WallpaperInput, WallpaperResponse
from deskmate.core.context import Context
from deskmate.core.database import get_columns
from deskmate.core.errors import NotFoundError
from deskmate.core.pagination import Page, PageRequest, Paginator
from deskmate.uploads.service import lock_own_uploads


class QuoteNotFoundError(NotFoundError):
    code = "quote_not_found"
    message = "This quote no longer exists"


class WallpaperNotFoundError(NotFoundError):
    code = "wallpaper_not_found"
    message = "This wallpaper no longer exists"


_QUOTES = Paginator(
    QuoteResponse,
    select(*get_columns(Quote, QuoteResponse)),
    order_by=[col(Quote.text_en), col(Quote.id)],
)
_WALLPAPERS = Paginator(
    WallpaperResponse,
    select(*get_columns(Wallpaper, WallpaperResponse)),
    order_by=[col(Wallpaper.id)],
)


async def list_quotes(context: Context, *, page: PageRequest) -> Page[QuoteResponse]:
    return await _QUOTES.fetch_page(context, page)


async def create_quote(context: Context, *, values: QuoteInput) -> QuoteResponse:
    quote = Quote(**values.model_dump(by_alias=False))
    context.session.add(quote)
    return QuoteResponse.model_validate(quote)


async def update_quote(context: Context, *, quote_id: UUID, values: QuoteInput) -> QuoteResponse:
    quote = await context.session.get(Quote, quote_id)
    if quote is None:
        raise QuoteNotFoundError
    quote.sqlmodel_update(values.model_dump(by_alias=False))
    return QuoteResponse.model_validate(quote)


async def list_wallpapers(context: Context, *, page: PageRequest) -> Page[WallpaperResponse]:
    return await _WALLPAPERS.fetch_page(context, page)


async def create_wallpaper(
    context: Context, *, admin_id: UUID, values: WallpaperInput
) -> WallpaperResponse:
    if values.upload_id is not None:
        await lock_own_uploads(context, owner_id=admin_id, upload_ids=[values.upload_id])
    wallpaper = Wallpaper(**values.model_dump(by_alias=False))
    context.session.add(wallpaper)
    return WallpaperResponse.model_validate(wallpaper)


async def update_wallpaper(
    context: Context, *, admin_id: UUID, wallpaper_id: UUID, values: WallpaperInput
) -> WallpaperResponse:
    wallpaper = await context.session.get(Wallpaper, wallpaper_id)
    if wallpaper is None:
        raise WallpaperNotFoundError
    if values.upload_id is not None and values.upload_id != wallpaper.upload_id:
        await lock_own_uploads(context, owner_id=admin_id, upload_ids=[values.upload_id])
    wallpaper.sqlmodel_update(values.model_dump(by_alias=False))
    return WallpaperResponse.model_validate(wallpaper)
