"""Searches the committed library by the names that handouts and therapists use."""

import pytest

from apps.exercises.library_files import read_library
from apps.exercises.library_sync import build_builtin_exercise
from apps.exercises.models import Exercise
from apps.media.paths import build_public_key


@pytest.fixture(scope="module")
def builtin_exercises():
    return [
        build_builtin_exercise(entry, build_public_key(entry.id.encode()))
        for entry in read_library()
    ]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("inner range quads", "Knee straightening over a roll"),
        ("bottom to heels stretch", "Child's pose"),
        ("patella mobs", "Kneecap glide"),
        ("Epley manoeuvre", "Epley maneuver"),
        ("sit to stand without hands", "Sit to stand"),
        ("trunk movements", "Standing trunk turn"),
        ("Lx rotation", "Knee rolls"),
        ("left SLR 3x10", "Straight leg raise"),
        ("ضغط على الجدار", "Wall push-up"),
        ("تني الركبة على السرير", "Heel slide"),
    ],
)
def test_common_name_ranks_its_exercise_first(db, builtin_exercises, list_names, query, expected):
    Exercise.objects.bulk_create(builtin_exercises)

    assert list_names(q=query)[0] == expected
