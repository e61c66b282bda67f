"""Reads and validates the built-in library: `<body_region>.yaml` and `media/<id>/`."""

import json
from collections import Counter
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import yaml
from rest_framework import serializers

from apps.common.fields import NameField
from apps.exercises.choices import BodyRegion, Equipment, StartingPosition
from apps.exercises.search.normalization import normalize_text
from apps.media.paths import Rendition

LIBRARY_DIRECTORY = Path(__file__).parent / "library"
MEDIA_FILE_NAMES = {
    Rendition.START_STILL: "start.webp",
    Rendition.END_STILL: "end.webp",
    Rendition.THUMBNAIL: "thumbnail.webp",
    Rendition.VIDEO: "video.mp4",
}
MIN_STEP_COUNT = 3
MAX_STEP_COUNT = 5
MAX_STEP_LENGTH = 300


class InvalidLibraryError(Exception):
    """The message has one line for each problem."""


@dataclass(frozen=True)
class LibraryEntry:
    id: str
    body_region: str
    position: str
    equipment: list[str]
    # Keyed by language code.
    name: dict[str, str]
    aliases: dict[str, list[str]]
    steps: dict[str, list[str]]
    media_paths: dict[Rendition, Path]

    def get_missing_media_names(self) -> list[str]:
        return [path.name for path in self.media_paths.values() if not path.is_file()]


class _NameSerializer(serializers.Serializer[Any]):
    en = NameField()
    ar = NameField()


class _AliasesSerializer(serializers.Serializer[Any]):
    en = serializers.ListField(child=NameField())
    ar = serializers.ListField(child=NameField())


class _StepListField(serializers.ListField):
    def __init__(self) -> None:
        super().__init__(
            child=NameField(max_length=MAX_STEP_LENGTH),
            min_length=MIN_STEP_COUNT,
            max_length=MAX_STEP_COUNT,
        )


class _StepsSerializer(serializers.Serializer[Any]):
    en = _StepListField()
    ar = _StepListField()


class _EntrySerializer(serializers.Serializer[Any]):
    id = serializers.SlugField()
    name = _NameSerializer()
    position = serializers.ChoiceField(StartingPosition.choices)
    equipment = serializers.ListField(child=serializers.ChoiceField(Equipment.choices))
    aliases = _AliasesSerializer()
    steps = _StepsSerializer()


def read_library(directory: Path = LIBRARY_DIRECTORY) -> list[LibraryEntry]:
    """Return all entries, or raise `InvalidLibraryError`."""
    entries = [entry for path in sorted(directory.glob("*.yaml")) for entry in _read_file(path)]
    if not entries:
        raise InvalidLibraryError(f"{directory} has no library entries.")

    ids = [entry.id for entry in entries]
    names = [normalize_text(name) for entry in entries for name in entry.name.values()]
    problems = [f"Duplicate id: {value}" for value in _find_duplicates(ids)]
    problems += [f"Duplicate name: {value}" for value in _find_duplicates(names)]
    if problems:
        raise InvalidLibraryError("\n".join(problems))
    return entries


def _read_file(path: Path) -> list[LibraryEntry]:
    if path.stem not in BodyRegion.values:
        raise InvalidLibraryError(f"{path.name}: the name must be one of {BodyRegion.values}.")

    serializer = _EntrySerializer()
    entries, problems = [], []
    for index, data in enumerate(_parse_yaml(path)):
        try:
            entries.append(_build_entry(path, serializer.run_validation(data)))
        except serializers.ValidationError as error:
            label = data.get("id", f"entry {index + 1}")
            problems.append(f"{path.name}: {label}: {json.dumps(error.detail, ensure_ascii=False)}")
    if problems:
        raise InvalidLibraryError("\n".join(problems))
    return entries


def _parse_yaml(path: Path) -> list[dict[str, Any]]:
    try:
        document = yaml.load(path.read_bytes(), yaml.CSafeLoader)
    except yaml.YAMLError as error:
        raise InvalidLibraryError(f"{path.name}: {error}") from error
    if not isinstance(document, list) or not all(isinstance(item, dict) for item in document):
        raise InvalidLibraryError(f"{path.name}: expected a list of mappings.")
    return document


def _build_entry(path: Path, fields: dict[str, Any]) -> LibraryEntry:
    media_directory = path.parent / "media" / fields["id"]
    media_paths = {
        rendition: media_directory / name for rendition, name in MEDIA_FILE_NAMES.items()
    }
    return LibraryEntry(**fields, body_region=path.stem, media_paths=media_paths)


def _find_duplicates(values: list[str]) -> list[str]:
    return [value for value, count in Counter(values).items() if count > 1]
