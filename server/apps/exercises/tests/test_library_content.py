"""Validates the committed library.

`read_library` refuses a missing language, a step count outside 3 to 5, an unknown region, position
or equipment value, and a duplicate id or name.
"""

import re
from collections import defaultdict

import pytest

from apps.exercises.choices import BodyRegion, Equipment, StartingPosition
from apps.exercises.library_files import LIBRARY_DIRECTORY, read_library
from apps.exercises.search.synonyms import get_tag_terms

MEDIA_DIRECTORY = LIBRARY_DIRECTORY / "media"


@pytest.fixture(scope="module")
def entries():
    return read_library()


def find_texts_without(pattern, entries, language):
    texts = [text for entry in entries for text in [entry.name[language], *entry.steps[language]]]
    return [text for text in texts if not re.search(pattern, text)]


def find_entries_without_media(entries):
    return [entry.id for entry in entries if entry.get_missing_media_names()]


def find_identical_media(file_names):
    ids_by_content = defaultdict(list)
    for directory in MEDIA_DIRECTORY.glob("*/"):
        content = b"".join((directory / name).read_bytes() for name in file_names)
        ids_by_content[content].append(directory.name)
    return [ids for ids in ids_by_content.values() if len(ids) > 1]


def test_library_has_at_least_300_valid_entries(entries):
    assert len(entries) >= 300


def test_every_body_region_has_entries(entries):
    assert {entry.body_region for entry in entries} == set(BodyRegion.values)


@pytest.mark.parametrize(("language", "letters"), [("en", "[a-z]"), ("ar", "[ء-ي]")])
def test_text_is_in_the_script_of_its_language(entries, language, letters):
    assert find_texts_without(letters, entries, language) == []


def test_every_entry_has_its_media_files(entries):
    assert find_entries_without_media(entries) == []


def test_every_media_directory_has_an_entry(entries):
    directory_names = {directory.name for directory in MEDIA_DIRECTORY.glob("*/")}

    assert directory_names - {entry.id for entry in entries} == set()


# Two exercises may start from the same position, so their pictures are compared as a pair.
@pytest.mark.parametrize(
    "file_names", [["start.webp", "end.webp"], ["thumbnail.webp"], ["video.mp4"]]
)
def test_no_two_entries_have_identical_media(file_names):
    assert find_identical_media(file_names) == []


def test_media_fits_in_40_megabytes():
    assert sum(path.stat().st_size for path in MEDIA_DIRECTORY.glob("*/*")) <= 40_000_000


@pytest.mark.parametrize("tag", BodyRegion.values + Equipment.values + StartingPosition.values)
def test_tag_has_search_terms_in_both_languages(tag):
    assert {term.isascii() for term in get_tag_terms(tag)} == {True, False}
