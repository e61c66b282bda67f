from pathlib import Path
from typing import IO

import av
from av.container import InputContainer, OutputContainer
from av.stream import Stream
from PIL import Image

from apps.common.limits import MAX_VIDEO_BYTES, MAX_VIDEO_SECONDS
from apps.media.errors import InvalidFileError
from apps.media.images import STILL_EDGE, fit_size, validate_pixel_count

# FFmpeg's demuxer for MP4, MOV and 3GP. Probing would also accept playlists that name other files.
CONTAINER_FORMAT = "mov"
VIDEO_CODECS = ("h264", "hevc", "mpeg4", "vp9")
# Fractions of the duration. The first frames often show someone walking away from the phone.
START_STILL_POSITION = 0.2
END_STILL_POSITION = 0.6


def convert_video(
    file: IO[bytes], byte_count: int, output_path: Path
) -> tuple[Image.Image, Image.Image]:
    """Write `file` to `output_path` as an MP4 without metadata, and return two upright stills."""
    try:
        source = av.open(file, "r", format=CONTAINER_FORMAT)
    except av.FFmpegError as error:
        raise _build_file_type_error() from error

    try:
        with source:
            _validate_video(source, byte_count)
            _remux_video(source, output_path)
        with av.open(output_path, "r") as video:
            # This duration comes from the packets. That of the source comes from its header.
            _validate_duration(video)
            return (
                _extract_still(video, START_STILL_POSITION),
                _extract_still(video, END_STILL_POSITION),
            )
    # IndexError: the video track has no packets. ValueError: its rotation matrix is singular.
    except (av.FFmpegError, IndexError, ValueError) as error:
        raise _build_corrupt_video_error() from error


def _validate_video(video: InputContainer, byte_count: int) -> None:
    if not video.streams.video or not _is_codec_supported(video.streams.video[0]):
        raise _build_file_type_error()
    if byte_count > MAX_VIDEO_BYTES:
        raise InvalidFileError(
            f"The video has {byte_count} bytes; the limit is {MAX_VIDEO_BYTES}.",
            code="video_too_large",
        )
    decoder = video.streams.video[0].codec_context
    validate_pixel_count(decoder.width * decoder.height)
    _validate_duration(video)


def _is_codec_supported(stream: Stream) -> bool:
    return stream.codec_context is not None and stream.codec_context.name in VIDEO_CODECS


def _validate_duration(video: InputContainer) -> None:
    duration_seconds = _get_duration_seconds(video)
    # The limit applies to the nearest second.
    if duration_seconds >= MAX_VIDEO_SECONDS + 0.5:
        raise InvalidFileError(
            f"The video lasts {duration_seconds:.1f} s; the limit is {MAX_VIDEO_SECONDS} s.",
            code="video_too_long",
        )


def _get_duration_seconds(video: InputContainer) -> float:
    return float((video.duration or 0) / av.time_base)


def _remux_video(source: InputContainer, output_path: Path) -> None:
    """Copy one video and one audio track. Tags and data tracks, which hold GPS, are left out."""
    # An iPhone adds a spatial audio track for which FFmpeg has no decoder.
    audio_streams = [stream for stream in source.streams.audio if stream.codec_context]
    source_streams: list[Stream] = [source.streams.video[0], *audio_streams[:1]]

    # `faststart` puts the index first, so that playback starts before the download ends.
    with av.open(output_path, "w", format="mp4", options={"movflags": "faststart"}) as output:
        output_streams = {stream.index: _add_stream(output, stream) for stream in source_streams}
        for packet in source.demux(source_streams):
            if packet.is_corrupt:
                raise _build_corrupt_video_error()
            output_stream = output_streams[packet.stream_index]
            if isinstance(output_stream, av.AudioStream) and _needs_encoding(packet.stream):
                for frame in packet.decode():
                    output.mux(output_stream.encode(frame))
                # `demux` ends each stream with an empty packet.
                if not packet.size:
                    output.mux(output_stream.encode(None))
            elif packet.size:
                packet.stream = output_stream
                output.mux(packet)


def _needs_encoding(stream: Stream) -> bool:
    """Tell audio that phones do not play in an MP4, such as the PCM track of a MOV."""
    return isinstance(stream, av.AudioStream) and stream.codec_context.name != "aac"


def _add_stream(output: OutputContainer, source_stream: Stream) -> Stream:
    if _needs_encoding(source_stream):
        return output.add_stream("aac")
    stream = output.add_stream_from_template(source_stream)
    if isinstance(stream, av.VideoStream) and source_stream.name == "hevc":
        # iOS does not play FFmpeg's default tag, hev1.
        stream.codec_context.codec_tag = "hvc1"
    return stream


def _extract_still(video: InputContainer, position: float) -> Image.Image:
    target_seconds = _get_duration_seconds(video) * position
    stream = video.streams.video[0]
    video.seek(int(target_seconds * av.time_base))
    frame = None
    for frame in video.decode(stream):
        if frame.time >= target_seconds:
            break
    if frame is None:
        raise _build_corrupt_video_error()

    width, height = fit_size((frame.width, frame.height), STILL_EDGE)
    still: Image.Image = frame.to_image(width=width, height=height)
    return still.rotate(frame.rotation, expand=True)


def _build_file_type_error() -> InvalidFileError:
    return InvalidFileError(
        "The file is not a readable JPEG, PNG, WebP, AVIF, GIF, MP4 or MOV file.",
        code="file_type_unsupported",
    )


def _build_corrupt_video_error() -> InvalidFileError:
    return InvalidFileError("The video cannot be decoded.", code="file_corrupt")
