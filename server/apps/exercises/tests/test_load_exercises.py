import shutil

import pytest
import yaml
from django.core.management import CommandError, call_command

from apps.exercises.models import Exercise
from apps.media.tests.samples import draw_image


def build_entry(entry_id, **fields):
    return {
        "id": entry_id,
        "name": {"en": entry_id.title(), "ar": f"تمرين {entry_id}"},
        "position": "supine",
        "equipment": ["mat"],
        "aliases": {"en": [], "ar": []},
        "steps": {"en": ["Lie down.", "Lift.", "Lower."], "ar": ["استلقِ.", "ارفع.", "أنزل."]},
        **fields,
    }


@pytest.fixture
def library_directory(tmp_path):
    media_directory = tmp_path / "library/media/bridge"
    media_directory.mkdir(parents=True)
    for name in ["start.webp", "end.webp", "thumbnail.webp"]:
        draw_image((8, 6)).save(media_directory / name)
    (media_directory / "video.mp4").write_bytes(b"video")
    shutil.copytree(media_directory, media_directory.with_name("plank"))
    return tmp_path / "library"


@pytest.fixture
def load_entries(db, library_directory):
    def load(*entries):
        (library_directory / "hip.yaml").write_text(yaml.safe_dump(list(entries)))
        call_command("load_exercises", directory=library_directory)

    return load


def test_entry_becomes_a_builtin_exercise(load_entries):
    load_entries(build_entry("bridge"))

    assert Exercise.objects.values("source", "name_en", "body_region", "instructions_en").get() == {
        "source": "builtin",
        "name_en": "Bridge",
        "body_region": "hip",
        "instructions_en": "Lie down.\nLift.\nLower.",
    }


def test_second_run_changes_nothing(load_entries, capsys):
    load_entries(build_entry("bridge"))

    load_entries(build_entry("bridge"))

    assert capsys.readouterr().out.endswith("0 created, 0 updated, 0 hidden, 0 skipped.\n")


def test_changed_entry_is_updated_in_place(load_entries):
    load_entries(build_entry("bridge"))
    exercise_id = Exercise.objects.get().id

    load_entries(build_entry("bridge", name={"en": "Hip lift", "ar": "رفع الحوض"}))

    assert Exercise.objects.values_list("id", "name_en").get() == (exercise_id, "Hip lift")


def test_removed_entry_is_hidden(load_entries):
    load_entries(build_entry("bridge"), build_entry("plank"))

    load_entries(build_entry("bridge"))

    assert Exercise.objects.get(is_hidden=True).name_en == "Plank"


def test_restored_entry_is_listed_again(load_entries, list_names):
    load_entries(build_entry("plank"))
    load_entries(build_entry("bridge"))

    load_entries(build_entry("plank"))

    assert list_names() == ["Plank"]


def test_changed_media_gets_a_new_key(load_entries, library_directory):
    load_entries(build_entry("bridge"))
    previous_keys = Exercise.objects.get().media_keys
    (library_directory / "media/bridge/video.mp4").write_bytes(b"new video")

    load_entries(build_entry("bridge"))

    assert Exercise.objects.get().media_keys != previous_keys


def test_media_missing_from_storage_is_copied_again(load_entries, media_root):
    load_entries(build_entry("bridge"))
    shutil.rmtree(media_root)

    load_entries(build_entry("bridge"))

    [key] = Exercise.objects.get().media_keys
    assert (media_root / f"public/{key}/video.mp4").read_bytes() == b"video"


def test_entry_without_media_is_skipped_with_a_warning(load_entries, library_directory, capsys):
    (library_directory / "media/bridge/video.mp4").unlink()

    load_entries(build_entry("bridge"))

    assert capsys.readouterr().err == "Skipped bridge: missing video.mp4.\n"
    assert Exercise.objects.count() == 0


@pytest.mark.parametrize(
    ("entry", "expected"),
    [
        (build_entry("plank", equipment=["piano"]), "hip.yaml: plank: .*equipment.*piano"),
        (build_entry("plank", position="flying"), "hip.yaml: plank: .*position.*flying"),
        (build_entry("plank", name={"en": "Plank"}), "hip.yaml: plank: .*name.*ar.*required"),
        (build_entry("plank", steps={"en": ["Lift."], "ar": ["ارفع."]}), "steps.*at least 3"),
        (build_entry("plank", name={"en": "BRIDGE", "ar": "جسر"}), "Duplicate name: bridge"),
        (build_entry("bridge"), "Duplicate id: bridge"),
        ("plank", "hip.yaml: expected a list of mappings"),
    ],
)
def test_invalid_entry_is_named_in_the_error(load_entries, entry, expected):
    with pytest.raises(CommandError, match=expected):
        load_entries(build_entry("bridge"), entry)


def test_empty_library_is_refused(load_entries):
    with pytest.raises(CommandError, match="has no library entries"):
        load_entries()
