from uuid import UUID

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from starlette.testclient import TestClient

from apps.media.paths import Rendition, build_public_key, get_storage_path
from apps.media.signing import build_media_url
from config.asgi import application

PRIVATE_KEY = UUID("11111111-1111-4111-8111-111111111111")
OTHER_PRIVATE_KEY = UUID("22222222-2222-4222-8222-222222222222")
PUBLIC_KEY = build_public_key(b"bridge")

client = TestClient(application)


@pytest.fixture
def store_video(rf, time_machine):
    """Return a function that stores a file at 10:00 and returns its URL."""
    time_machine.move_to("2027-01-04 10:00 +00:00")

    def store(key):
        default_storage.save(get_storage_path(key, Rendition.VIDEO), ContentFile(b"0123456789"))
        return build_media_url(rf.get("/"), key, Rendition.VIDEO)

    return store


def test_signed_url_serves_the_file(store_video):
    response = client.get(store_video(PRIVATE_KEY))

    assert (response.headers["Content-Type"], response.content) == ("video/mp4", b"0123456789")


def test_range_request_gets_partial_content(store_video):
    response = client.get(store_video(PRIVATE_KEY), headers={"Range": "bytes=2-5"})

    assert (response.status_code, response.content) == (206, b"2345")


@pytest.mark.parametrize(("time", "expected"), [("10:59", 200), ("11:00", 403)])
def test_signed_url_expires_within_an_hour(store_video, time_machine, time, expected):
    url = store_video(PRIVATE_KEY)
    time_machine.move_to(f"2027-01-04 {time} +00:00")

    assert client.get(url).status_code == expected


@pytest.mark.parametrize("directory", ["private", "public"])
def test_upload_is_not_served_without_a_signature(store_video, directory):
    store_video(PRIVATE_KEY)

    assert client.get(f"/media/{directory}/{PRIVATE_KEY}/video.mp4").status_code == 403


def test_signature_is_valid_for_one_key_only(store_video):
    store_video(OTHER_PRIVATE_KEY)
    url = store_video(PRIVATE_KEY).replace(str(PRIVATE_KEY), str(OTHER_PRIVATE_KEY))

    assert client.get(url).status_code == 403


def test_changed_expiry_is_refused(store_video):
    url = store_video(PRIVATE_KEY).replace("signature=1", "signature=2")

    assert client.get(url).status_code == 403


def test_public_file_is_unsigned_and_immutable(store_video):
    store_video(PUBLIC_KEY)

    response = client.get(f"/media/public/{PUBLIC_KEY}/video.mp4")

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize("name", ["start.webp", "video.txt", "other.mp4"])
def test_missing_file_is_not_found(store_video, name):
    store_video(PUBLIC_KEY)

    assert client.get(f"/media/public/{PUBLIC_KEY}/{name}").status_code == 404
