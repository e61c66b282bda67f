from uuid import uuid4

import pytest

from apps.exercises.tests.factories import CustomExerciseFactory, ExerciseFactory
from apps.media.paths import build_public_key
from apps.media.tests.factories import MediaFileFactory


@pytest.fixture
def post_exercise(therapist_client):
    def post(**fields):
        body = {"nameEn": "Jar twist", "bodyRegion": "wrist_hand", **fields}
        return therapist_client.post("/exercises", body).json()

    return post


def test_created_exercise_is_searchable_under_mine(post_exercise, list_names):
    post_exercise(nameAr="فتح البرطمان")

    assert list_names(q="برطمان", source="mine") == ["Jar twist"]


def test_retry_creates_no_duplicate(post_exercise, list_names):
    exercise_id = uuid4()
    post_exercise(id=exercise_id)

    retried_exercise = post_exercise(id=exercise_id)

    assert retried_exercise["id"] == str(exercise_id)
    assert list_names() == ["Jar twist"]


def test_id_of_another_therapists_exercise_is_refused(post_exercise):
    assert post_exercise(id=CustomExerciseFactory().id)["fields"] == {"id": ["unique"]}


@pytest.mark.parametrize("field", ["nameAr", "instructionsAr"])
def test_blank_arabic_text_becomes_null(post_exercise, field):
    assert post_exercise(**{field: " "})[field] is None


def test_instructions_hold_one_step_a_line(post_exercise):
    exercise = post_exercise(instructionsEn="Hold the jar. \r\n\r\n Turn <b>slowly</b> & stop.")

    assert exercise["instructionsEn"] == "Hold the jar.\nTurn <b>slowly</b> & stop."


@pytest.mark.parametrize(
    ("field", "value"),
    [("nameEn", "a" * 120), ("nameEn", "㌖" * 120), ("instructionsEn", "a" * 4000)],
    ids=["name", "name that expands when normalized", "instructions"],
)
def test_text_at_length_limit_is_accepted(post_exercise, field, value):
    assert post_exercise(**{field: value})[field] == value


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"nameEn": " "}, {"nameEn": ["blank"]}),
        ({"nameEn": "a" * 121}, {"nameEn": ["max_length"]}),
        ({"instructionsEn": "a" * 4001}, {"instructionsEn": ["max_length"]}),
        ({"bodyRegion": "tail"}, {"bodyRegion": ["invalid_choice"]}),
        ({"equipment": ["piano"]}, {"equipment.0": ["invalid_choice"]}),
        ({"mediaKeys": [uuid4()]}, {"mediaKeys": ["does_not_exist"]}),
    ],
)
def test_invalid_field_is_refused(post_exercise, fields, expected):
    assert post_exercise(**fields)["fields"] == expected


def test_exercise_without_media_has_no_urls(post_exercise):
    exercise = post_exercise()

    assert exercise["thumbnailUrl"] is None
    assert exercise["imageUrls"] == []
    assert exercise["videoUrl"] is None


def test_four_images_keep_their_order(post_exercise, therapist):
    keys = [str(image.id) for image in MediaFileFactory.create_batch(4, owner=therapist)]

    exercise = post_exercise(mediaKeys=keys)

    assert [url.split("/")[-2] for url in exercise["imageUrls"]] == keys


def test_fifth_image_is_refused(post_exercise, therapist):
    keys = [image.id for image in MediaFileFactory.create_batch(5, owner=therapist)]

    assert post_exercise(mediaKeys=keys)["fields"] == {"mediaKeys": ["max_length"]}


def test_uploaded_video_gets_a_signed_url(post_exercise, therapist):
    key = MediaFileFactory(owner=therapist, kind="video").id

    video_url = post_exercise(mediaKeys=[key])["videoUrl"]

    assert video_url.startswith(f"http://testserver/media/private/{key}/video.mp4?signature=")


def test_video_with_an_image_is_refused(post_exercise, therapist):
    video = MediaFileFactory(owner=therapist, kind="video")
    image = MediaFileFactory(owner=therapist)

    error = post_exercise(mediaKeys=[image.id, video.id])

    assert error["fields"] == {"mediaKeys": ["video_not_alone"]}


def test_duplicate_reuses_builtin_media(post_exercise):
    key = MediaFileFactory(id=build_public_key(b"bridge"), owner=None, kind="video").id
    ExerciseFactory(media_keys=[key], media_type="video")

    exercise = post_exercise(mediaKeys=[key])

    assert exercise["videoUrl"] == f"http://testserver/media/public/{key}/video.mp4"


def test_duplicate_reuses_media_of_a_shared_exercise(post_exercise, clinic, clinic_admin):
    key = MediaFileFactory(owner=clinic_admin).id
    CustomExerciseFactory(owner=clinic_admin, clinic=clinic, media_keys=[key])

    assert post_exercise(mediaKeys=[key])["mediaKeys"] == [str(key)]


def test_media_of_a_private_exercise_is_refused(post_exercise, clinic_admin):
    key = MediaFileFactory(owner=clinic_admin).id
    CustomExerciseFactory(owner=clinic_admin, media_keys=[key])

    assert post_exercise(mediaKeys=[key])["fields"] == {"mediaKeys": ["does_not_exist"]}
