"""Storage paths. They derive from the media key alone, so building a URL needs no query."""

from enum import StrEnum
from functools import lru_cache
from hashlib import sha256
from uuid import NAMESPACE_OID, UUID, uuid5

PUBLIC_DIRECTORY = "public"
PRIVATE_DIRECTORY = "private"


class Rendition(StrEnum):
    THUMBNAIL = "thumbnail"
    # Of an image.
    IMAGE = "image"
    # Of a video.
    VIDEO = "video"
    START_STILL = "start"
    END_STILL = "end"


def build_public_key(content: bytes) -> UUID:
    """Derive a key from `content`, so that the URLs of a public file can be cached forever."""
    return uuid5(NAMESPACE_OID, sha256(content).hexdigest())


def is_public_key(key: UUID) -> bool:
    """Tell a `build_public_key` result (UUID version 5) from an upload's random key (version 4)."""
    return key.version == 5


def get_storage_directory(key: UUID) -> str:
    return f"{PUBLIC_DIRECTORY if is_public_key(key) else PRIVATE_DIRECTORY}/{key}"


# A list of exercises asks for the same four paths of each built-in exercise in every response.
@lru_cache(maxsize=4096)
def get_storage_path(key: UUID, rendition: Rendition) -> str:
    # Public images are drawings, and uploaded images are photos.
    image_extension = "webp" if is_public_key(key) else "jpg"
    extension = "mp4" if rendition is Rendition.VIDEO else image_extension
    return f"{get_storage_directory(key)}/{rendition}.{extension}"
