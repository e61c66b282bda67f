import av
import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from apps.media.models import MediaFile
from apps.media.tests.samples import build_video_upload, resize_upload


def get_codec_tags(path):
    with av.open(path) as video:
        return [stream.codec_context.codec_tag for stream in video.streams]


@pytest.mark.parametrize("seconds", [0.1, 30, 60.4])
def test_video_within_duration_limit_is_accepted(post_file, seconds):
    assert post_file(build_video_upload(seconds=seconds)).status_code == 201


@pytest.mark.parametrize("seconds", [60.5, 90])
def test_video_past_duration_limit_is_refused(post_file, seconds):
    response = post_file(build_video_upload(seconds=seconds))

    assert response.json()["fields"] == {"file": ["video_too_long"]}


def test_video_at_byte_limit_is_accepted(post_file):
    assert post_file(resize_upload(build_video_upload(), 52_428_800)).status_code == 201


def test_video_past_byte_limit_is_refused(post_file):
    response = post_file(resize_upload(build_video_upload(), 52_428_801))

    assert response.json()["fields"] == {"file": ["video_too_large"]}


def test_refused_video_stores_nothing(post_file, media_root):
    post_file(build_video_upload(seconds=90))

    assert MediaFile.objects.count() == 0
    assert not media_root.exists()


def test_video_gets_stills_and_a_thumbnail(store_file):
    directory = store_file(build_video_upload("تمرين الركبة.MP4"))

    names = {path.name for path in directory.iterdir()}
    assert names == {"video.mp4", "start.jpg", "end.jpg", "thumbnail.jpg"}


@pytest.mark.parametrize(
    ("codec", "audio_codec", "expected"),
    [
        ("h264", None, ["avc1"]),
        ("h264", "aac", ["avc1", "mp4a"]),
        ("h264", "pcm_s16le", ["avc1", "mp4a"]),
        ("hevc", "aac", ["hvc1", "mp4a"]),
    ],
)
def test_mov_becomes_an_mp4_that_phones_play(store_file, codec, audio_codec, expected):
    upload = build_video_upload(
        "IMG_0001.MOV", container_format="mov", codec=codec, audio_codec=audio_codec
    )

    assert get_codec_tags(store_file(upload) / "video.mp4") == expected


def test_location_is_dropped(store_file):
    upload = build_video_upload(metadata={"location": "+25.2048+055.2708/"})

    with av.open(store_file(upload) / "video.mp4") as video:
        assert "location" not in video.metadata


def test_index_precedes_the_frames(store_file):
    content = (store_file(build_video_upload()) / "video.mp4").read_bytes()

    assert content.index(b"moov") < content.index(b"mdat")


def test_portrait_video_keeps_its_rotation(store_file):
    with av.open(store_file(build_video_upload(rotation=-90)) / "video.mp4") as video:
        assert next(video.decode(video=0)).rotation == -90


def test_portrait_video_gets_upright_stills(store_file):
    with Image.open(store_file(build_video_upload(rotation=-90)) / "start.jpg") as still:
        assert still.size == (48, 64)
        assert still.getpixel((40, 8)) == pytest.approx((255, 0, 0), abs=30)


def test_truncated_video_is_refused(store_file, post_file):
    content = (store_file(build_video_upload(seconds=10)) / "video.mp4").read_bytes()

    response = post_file(SimpleUploadedFile("clip.mp4", content[:-500]))

    assert response.json()["fields"] == {"file": ["file_corrupt"]}
