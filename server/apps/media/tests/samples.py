"""Generated image and video files."""

from io import BytesIO

import av
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

AUDIO_SAMPLE_RATE = 48_000


def draw_image(size):
    """Return a blue image whose top left quarter is red."""
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1] // 2))
    return image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_image_upload(name="photo.jpg", size=(64, 48), image_format="JPEG", **options):
    return SimpleUploadedFile(name, encode_image(draw_image(size), image_format, **options))


def build_video_upload(
    name="clip.mp4",
    *,
    seconds=2,
    frame_rate=10,
    container_format="mp4",
    codec="h264",
    audio_codec=None,
    rotation=0,
    metadata=None,
):
    output = BytesIO()
    with av.open(output, "w", format=container_format) as container:
        container.metadata.update(metadata or {})
        video_stream = container.add_stream(codec, rate=frame_rate)
        video_stream.codec_context.width = 64
        video_stream.codec_context.height = 48
        video_stream.set_display_rotation(rotation)
        if audio_codec:
            _write_silence(container, audio_codec, seconds)
        frame = av.VideoFrame.from_image(draw_image((64, 48)))
        for index in range(round(seconds * frame_rate)):
            frame.pts = index
            container.mux(video_stream.encode(frame))
        container.mux(video_stream.encode())
    return SimpleUploadedFile(name, output.getvalue())


def _write_silence(container, codec, seconds):
    stream = container.add_stream(codec, rate=AUDIO_SAMPLE_RATE)
    frame = av.AudioFrame("s16", "stereo", round(seconds * AUDIO_SAMPLE_RATE))
    frame.sample_rate = AUDIO_SAMPLE_RATE
    frame.pts = 0
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    container.mux(stream.encode(frame) + stream.encode())


def resize_upload(upload, byte_count):
    """Truncate `upload`, or pad it with zero bytes."""
    return SimpleUploadedFile(upload.name, upload.read(byte_count).ljust(byte_count, b"\0"))
