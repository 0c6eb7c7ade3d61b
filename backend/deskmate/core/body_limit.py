from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY, RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from deskmate.core.error_handlers import build_error_response
from deskmate.core.errors import PayloadTooLargeError

MEGABYTE = 1024 * 1024
MAX_JSON_BODY_BYTES = 2 * MEGABYTE


class BodyLimitMiddleware:
    """Starlette's body limit, with its plain-text refusal replaced by one that names the limit.

    A route overrides the default with `max_body_size`.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, MAX_JSON_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_with_named_limit(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == PayloadTooLargeError.status_code:
                is_replaced = True
                megabytes = scope.get(MAX_BODY_SIZE_SCOPE_KEY, MAX_JSON_BODY_BYTES) // MEGABYTE
                error = PayloadTooLargeError(f"The request is larger than {megabytes} MB")
                await build_error_response(error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_with_named_limit)
