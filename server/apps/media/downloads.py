"""Download routes, served beside Django.

Django's `FileResponse` ignores `Range`, which iOS needs for video, and buffers the file under ASGI.
"""

from uuid import UUID

from django.core.files.storage import default_storage
from starlette.requests import Request
from starlette.responses import FileResponse, JSONResponse, Response
from starlette.routing import Route

from apps.media.paths import Rendition, get_storage_path, is_public_key
from apps.media.signing import SIGNING_INTERVAL_SECONDS, is_signature_valid

PUBLIC_CACHE_CONTROL = "public, max-age=31536000, immutable"
PRIVATE_CACHE_CONTROL = f"private, max-age={SIGNING_INTERVAL_SECONDS}"
CONTENT_TYPES = {"jpg": "image/jpeg", "webp": "image/webp", "mp4": "video/mp4"}


def download_media(request: Request) -> Response:
    key: UUID = request.path_params["key"]
    is_public = is_public_key(key)
    if not is_public and not is_signature_valid(key, request.query_params.get("signature", "")):
        message = "The signature parameter is missing, invalid or expired."
        return JSONResponse({"code": "signature_invalid", "message": message}, status_code=403)

    storage_path = "{directory}/{key}/{rendition}.{extension}".format_map(request.path_params)
    is_valid_path = any(storage_path == get_storage_path(key, rendition) for rendition in Rendition)
    if not is_valid_path or not default_storage.exists(storage_path):
        message = "No media file has this path."
        return JSONResponse({"code": "not_found", "message": message}, status_code=404)

    return FileResponse(
        default_storage.path(storage_path),
        media_type=CONTENT_TYPES[request.path_params["extension"]],
        headers={
            "Cache-Control": PUBLIC_CACHE_CONTROL if is_public else PRIVATE_CACHE_CONTROL,
            "X-Content-Type-Options": "nosniff",
        },
    )


download_routes = [Route("/media/{directory}/{key:uuid}/{rendition}.{extension}", download_media)]
