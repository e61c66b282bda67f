from dataclasses import dataclass
from io import SEEK_END
from pathlib import Path
from typing import IO

from PIL import Image, UnidentifiedImageError

from apps.media.images import IMAGE_EDGE, STILL_EDGE, THUMBNAIL_EDGE, decode_image, encode_jpeg
from apps.media.models import MediaKind
from apps.media.paths import Rendition
from apps.media.videos import convert_video

MAX_EDGE_BY_RENDITION = {
    Rendition.IMAGE: IMAGE_EDGE,
    Rendition.START_STILL: STILL_EDGE,
    Rendition.END_STILL: STILL_EDGE,
    Rendition.THUMBNAIL: THUMBNAIL_EDGE,
}


@dataclass(frozen=True)
class RenditionSet:
    """The local files to store for one `MediaFile`."""

    kind: MediaKind
    width: int
    height: int
    paths: dict[Rendition, Path]


def build_renditions(file: IO[bytes], output_directory: Path) -> RenditionSet:
    """Validate an upload and write its renditions. Only the content decides its type."""
    byte_count = file.seek(0, SEEK_END)
    try:
        image = decode_image(file, byte_count)
    except UnidentifiedImageError:
        file.seek(0)
        return _build_video_renditions(file, byte_count, output_directory)

    paths = _write_images(output_directory, {Rendition.IMAGE: image, Rendition.THUMBNAIL: image})
    return RenditionSet(MediaKind.IMAGE, image.width, image.height, paths)


def _build_video_renditions(
    file: IO[bytes], byte_count: int, output_directory: Path
) -> RenditionSet:
    video_path = output_directory / Rendition.VIDEO
    start_still, end_still = convert_video(file, byte_count, video_path)
    images = {
        Rendition.START_STILL: start_still,
        Rendition.END_STILL: end_still,
        Rendition.THUMBNAIL: end_still,
    }
    paths = _write_images(output_directory, images) | {Rendition.VIDEO: video_path}
    return RenditionSet(MediaKind.VIDEO, end_still.width, end_still.height, paths)


def _write_images(
    output_directory: Path, images: dict[Rendition, Image.Image]
) -> dict[Rendition, Path]:
    paths = {rendition: output_directory / rendition for rendition in images}
    for rendition, image in images.items():
        paths[rendition].write_bytes(encode_jpeg(image, MAX_EDGE_BY_RENDITION[rendition]))
    return paths
