import gzip
import json

import pytest

from apps.exercises.tests.factories import CustomExerciseFactory, ExerciseFactory
from apps.media.paths import build_public_key
from apps.patients.tests.factories import JoinedPatientFactory


@pytest.fixture
def library(therapist, clinic, clinic_admin):
    ExerciseFactory(name_en="Built-in", body_region="knee", equipment=["mat", "towel"])
    CustomExerciseFactory(name_en="Own", owner=therapist, body_region="hip", equipment=["chair"])
    CustomExerciseFactory(name_en="Shared", owner=clinic_admin, clinic=clinic)
    CustomExerciseFactory(name_en="Private", owner=clinic_admin)
    CustomExerciseFactory(name_en="Hidden", owner=therapist, is_hidden=True)


def test_library_holds_builtin_own_and_shared_exercises(library, list_names):
    assert list_names() == ["Built-in", "Own", "Shared"]


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({"source": "builtin"}, ["Built-in"]),
        ({"source": "mine"}, ["Own"]),
        ({"source": "clinic"}, ["Shared"]),
        ({"bodyRegion": ["knee", "hip"]}, ["Built-in", "Own"]),
        ({"equipment": ["towel", "chair"]}, ["Built-in", "Own"]),
        ({"bodyRegion": "knee", "equipment": "chair"}, []),
    ],
)
def test_filters_narrow_the_library(library, list_names, parameters, expected):
    assert list_names(**parameters) == expected


def test_unknown_filter_value_is_refused(therapist_client):
    response = therapist_client.get("/exercises", {"bodyRegion": "tail"})

    assert response.json()["fields"] == {"bodyRegion": ["invalid_choice"]}


def test_page_needs_one_query_after_authentication(library, list_names, django_assert_num_queries):
    with django_assert_num_queries(2):
        list_names()


@pytest.mark.parametrize("path", ["/exercises", "/exercise-catalog", "/favorite-exercises"])
def test_patient_cannot_browse_the_library(create_client, path):
    assert create_client(JoinedPatientFactory().user).get(path).status_code == 403


def test_catalog_is_the_compressed_library(library, therapist_client):
    response = therapist_client.get("/exercise-catalog", headers={"Accept-Encoding": "gzip"})

    results = json.loads(gzip.decompress(response.content))["results"]
    assert {exercise["nameEn"] for exercise in results} == {"Built-in", "Own", "Shared"}


def test_catalog_has_normalized_search_words(therapist_client):
    ExerciseFactory(name_en="Heel slide", name_ar="انزلاق الكعب", body_region="knee")

    search_text = therapist_client.get("/exercise-catalog").json()["results"][0]["searchText"]

    assert {"heel", "heelslide", "الكعب", "كعب", "knee", "ركبه"} <= set(search_text.split())


def test_changed_builtin_exercise_is_not_served_from_cache(list_names):
    exercise = ExerciseFactory(name_en="Heel slide")
    list_names()

    exercise.name_en = "Seated heel slide"
    exercise.save()

    assert list_names() == ["Seated heel slide"]


def test_builtin_media_url_has_the_host_of_its_request(therapist_client, settings):
    settings.ALLOWED_HOSTS = ["first.test", "second.test"]
    ExerciseFactory(media_keys=[build_public_key(b"image")])
    therapist_client.get("/exercises", headers={"Host": "first.test"})

    response = therapist_client.get("/exercises", headers={"Host": "second.test"})

    assert response.json()["results"][0]["thumbnailUrl"].startswith("http://second.test/")
