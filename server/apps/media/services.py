from concurrent.futures import ThreadPoolExecutor
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO
from uuid import UUID

from django.core.files import File
from django.core.files.storage import default_storage
from django.db import connection, transaction

from apps.accounts.models import User
from apps.media.models import MediaFile, MediaFileQuerySet
from apps.media.paths import Rendition, build_public_key, get_storage_directory, get_storage_path
from apps.media.renditions import RenditionSet, build_renditions

# Decoding takes tens of megabytes for each file. One thread bounds that memory for the process.
_decoder_pool = ThreadPoolExecutor(max_workers=1, thread_name_prefix="media-decoder")


def create_media_file(*, owner: User, upload: IO[bytes]) -> MediaFile:
    if not connection.in_atomic_block:
        # Returns the connection to the pool, which uploads waiting for the decoder would exhaust.
        connection.close()
    with TemporaryDirectory() as directory:
        renditions = _decoder_pool.submit(build_renditions, upload, Path(directory)).result()
        # The row comes first, so that the cleanup job finds the files of an interrupted save.
        media_file = MediaFile.objects.create(
            owner=owner, kind=renditions.kind, width=renditions.width, height=renditions.height
        )
        _store_renditions(media_file.id, renditions)
    return media_file


def publish_media_files(*, rendition_sets: list[RenditionSet]) -> list[UUID]:
    """Store trusted files for download without a signature, and return their keys in order."""
    media_files = []
    for renditions in rendition_sets:
        key = build_public_key(b"".join(path.read_bytes() for path in renditions.paths.values()))
        _store_renditions(key, renditions)
        media_files.append(
            MediaFile(
                id=key, kind=renditions.kind, width=renditions.width, height=renditions.height
            )
        )
    MediaFile.objects.bulk_create(media_files, ignore_conflicts=True)
    return [media_file.id for media_file in media_files]


@transaction.atomic
def delete_media_files(*, media_files: MediaFileQuerySet) -> None:
    """Delete the rows now, and their stored files after the commit."""
    keys = list(media_files.select_for_update().values_list("pk", flat=True))
    MediaFile.objects.filter(pk__in=keys).delete()
    for key in keys:
        transaction.on_commit(partial(_delete_stored_files, key))


def _store_renditions(key: UUID, renditions: RenditionSet) -> None:
    for rendition, local_path in renditions.paths.items():
        storage_path = get_storage_path(key, rendition)
        if not _is_stored(storage_path, local_path.stat().st_size):
            # Removes the partial file of an interrupted save.
            default_storage.delete(storage_path)
            with local_path.open("rb") as file:
                default_storage.save(storage_path, File(file))


def _is_stored(storage_path: str, byte_count: int) -> bool:
    return default_storage.exists(storage_path) and default_storage.size(storage_path) == byte_count


def _delete_stored_files(key: UUID) -> None:
    for rendition in Rendition:
        default_storage.delete(get_storage_path(key, rendition))
    default_storage.delete(get_storage_directory(key))
