from rest_framework import status
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.responses import JSONResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from apps.common.limits import MAX_JSON_BODY_BYTES, MEGABYTE
from apps.media.limits import MAX_UPLOAD_BODY_BYTES

UPLOAD_PATH = "/media"


class BodyLimitMiddleware:
    """Refuses an oversized body before Django, which reads all of it ahead of any view."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_upload = scope.get("path") == UPLOAD_PATH
        max_bytes = MAX_UPLOAD_BODY_BYTES if is_upload else MAX_JSON_BODY_BYTES
        is_refused = False

        async def send_with_error_body(message: Message) -> None:
            """Replace Starlette's plain-text refusal with the API's error body."""
            nonlocal is_refused
            if message.get("status") == status.HTTP_413_REQUEST_ENTITY_TOO_LARGE:
                is_refused = True
                await _build_refusal(max_bytes)(scope, receive, send)
            elif not is_refused:
                await send(message)

        await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send_with_error_body)


def _build_refusal(max_bytes: int) -> JSONResponse:
    message = f"The request body exceeds the limit of {max_bytes // MEGABYTE} MB."
    return JSONResponse(
        {"code": "body_too_large", "message": message},
        status_code=status.HTTP_413_REQUEST_ENTITY_TOO_LARGE,
    )
