import pytest

from apps.exercises.models import FavoriteExercise
from apps.exercises.tests.factories import CustomExerciseFactory, ExerciseFactory


@pytest.fixture
def favorite(therapist):
    exercise = ExerciseFactory(name_en="Bridge")
    FavoriteExercise.objects.create(therapist=therapist, exercise=exercise)
    return exercise


def get_favorites(client):
    return client.get("/favorite-exercises").json()["results"]


def test_favorite_is_added(therapist_client):
    exercise = ExerciseFactory()

    therapist_client.put(f"/exercises/{exercise.id}/favorite")

    assert get_favorites(therapist_client) == [{"exerciseId": str(exercise.id)}]


def test_repeated_favorite_is_accepted(therapist_client, favorite):
    assert therapist_client.put(f"/exercises/{favorite.id}/favorite").status_code == 204


def test_favorite_is_removed(therapist_client, favorite):
    therapist_client.delete(f"/exercises/{favorite.id}/favorite")

    assert get_favorites(therapist_client) == []


def test_favorite_filter_lists_only_favorites(list_names, favorite):
    ExerciseFactory()

    assert list_names(favorite="true") == ["Bridge"]


def test_favorites_are_private(create_client, clinic_admin, favorite):
    assert get_favorites(create_client(clinic_admin)) == []


def test_hidden_exercise_leaves_the_favorites(therapist_client, favorite):
    favorite.is_hidden = True
    favorite.save()

    assert get_favorites(therapist_client) == []


def test_private_exercise_of_another_therapist_cannot_be_a_favorite(therapist_client):
    exercise = CustomExerciseFactory()

    assert therapist_client.put(f"/exercises/{exercise.id}/favorite").status_code == 404
