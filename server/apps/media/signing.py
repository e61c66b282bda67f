"""Download URLs. A signed URL is a credential: build one only for a user who may see the file."""

import time
from uuid import UUID

from django.core.signing import BadSignature, Signer
from django.http import HttpRequest

from apps.media.paths import Rendition, get_storage_path, is_public_key

# A URL expires at the end of the next interval, so it lives for 30 to 60 minutes and a refetch
# within one interval returns the same URL.
SIGNING_INTERVAL_SECONDS = 30 * 60


def build_media_url(request: HttpRequest, key: UUID, rendition: Rendition) -> str:
    return request.build_absolute_uri("/") + build_relative_media_url(key, rendition)


def build_relative_media_url(key: UUID, rendition: Rendition) -> str:
    url = f"media/{get_storage_path(key, rendition)}"
    if is_public_key(key):
        return url
    return f"{url}?signature={_get_signer(key).sign(str(get_signature_expiry()))}"


def get_signature_expiry() -> int:
    """Return the Unix time at which a URL that is signed now expires."""
    return (int(time.time()) // SIGNING_INTERVAL_SECONDS + 2) * SIGNING_INTERVAL_SECONDS


def is_signature_valid(key: UUID, signature: str) -> bool:
    try:
        expires_at = int(_get_signer(key).unsign(signature))
    except BadSignature:
        return False
    return time.time() < expires_at


def _get_signer(key: UUID) -> Signer:
    return Signer(salt=f"media:{key}", sep=".")
