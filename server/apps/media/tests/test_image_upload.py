import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

from apps.media.models import MediaFile
from apps.media.tests.samples import build_image_upload, encode_image, resize_upload


def build_png_upload(mode, size, color=0):
    return SimpleUploadedFile("image.png", encode_image(Image.new(mode, size, color), "PNG"))


def read_image(path):
    with Image.open(path, formats=["JPEG"]) as image:
        return image.copy()


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF", "GIF"])
def test_image_is_stored_as_jpeg(store_file, image_format):
    directory = store_file(build_image_upload(image_format=image_format))

    assert read_image(directory / "image.jpg").size == (64, 48)


@pytest.mark.parametrize("name", ["IMG_0001.JPG", "صورة الركبة.jpg", "clip.mp4", "blob"])
def test_file_name_does_not_decide_the_type(post_file, name):
    post_file(build_image_upload(name))

    assert MediaFile.objects.get().kind == "image"


@pytest.mark.parametrize(
    ("name", "expected"), [("image.jpg", (2048, 1536)), ("thumbnail.jpg", (320, 240))]
)
def test_large_photo_is_scaled_down(store_file, name, expected):
    directory = store_file(build_image_upload(size=(4000, 3000)))

    assert read_image(directory / name).size == expected


def test_narrow_image_keeps_one_row_in_its_thumbnail(store_file):
    directory = store_file(build_image_upload(size=(5000, 2)))

    assert read_image(directory / "thumbnail.jpg").size == (320, 1)


def test_exif_orientation_is_applied(store_file):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = read_image(store_file(build_image_upload(exif=exif)) / "image.jpg")

    assert image.size == (48, 64)
    assert image.getpixel((40, 8)) == pytest.approx((255, 0, 0), abs=20)


def test_metadata_is_dropped(store_file):
    exif = Image.Exif()
    exif[ExifTags.Base.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "Dubai"}

    directory = store_file(build_image_upload(exif=exif, comment="Dubai", xmp=b"Dubai"))

    assert b"Dubai" not in (directory / "image.jpg").read_bytes()


def test_transparency_becomes_white(store_file):
    directory = store_file(build_png_upload("RGBA", (8, 8)))

    assert read_image(directory / "image.jpg").getpixel((0, 0)) == (255, 255, 255)


def test_16_bit_grey_keeps_its_brightness(store_file):
    directory = store_file(build_png_upload("I;16", (8, 8), color=0x8000))

    assert read_image(directory / "image.jpg").getpixel((0, 0)) == (128, 128, 128)


def test_image_at_byte_limit_is_accepted(post_file):
    assert post_file(resize_upload(build_image_upload(), 10_485_760)).status_code == 201


def test_image_past_byte_limit_is_refused(post_file):
    response = post_file(resize_upload(build_image_upload(), 10_485_761))

    assert response.json()["fields"] == {"file": ["image_too_large"]}


def test_image_at_pixel_limit_is_accepted(post_file):
    assert post_file(build_png_upload("1", (10_000, 5_000))).status_code == 201


@pytest.mark.parametrize("size", [(10_000, 5_001), (14_000, 14_000)])
def test_image_past_pixel_limit_is_refused(post_file, size):
    assert post_file(build_png_upload("1", size)).json()["fields"] == {"file": ["too_many_pixels"]}


def test_truncated_image_is_refused(post_file):
    upload = resize_upload(build_image_upload(size=(640, 480)), 2000)

    assert post_file(upload).json()["fields"] == {"file": ["file_corrupt"]}


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (b"", "empty"),
        (b"%PDF-1.7 report", "file_type_unsupported"),
        (b"<svg></svg>", "file_type_unsupported"),
        (b"#EXTM3U\n#EXTINF:1,\nclip.ts\n", "file_type_unsupported"),
    ],
)
def test_other_content_is_refused(post_file, content, expected):
    response = post_file(SimpleUploadedFile("photo.jpg", content, "image/jpeg"))

    assert response.json()["fields"] == {"file": [expected]}


def test_upload_requires_authentication(api_client):
    response = api_client.post("/media", {"file": build_image_upload()}, format="multipart")

    assert response.status_code == 401
