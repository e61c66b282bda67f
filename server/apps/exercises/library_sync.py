"""Makes the built-in rows equal to the library files."""

from dataclasses import dataclass
from uuid import UUID, uuid5

from django.db import transaction
from django.utils import timezone
from PIL import Image

from apps.exercises.choices import ExerciseSource, MediaType
from apps.exercises.library_files import LibraryEntry
from apps.exercises.models import SEARCH_FIELDS, Exercise
from apps.media.models import MediaKind
from apps.media.paths import Rendition
from apps.media.renditions import RenditionSet
from apps.media.services import publish_media_files

# Programs refer to the ids that derive from this value. Never change it.
EXERCISE_ID_NAMESPACE = UUID("6f0c1d0e-52b7-4a39-9a53-7d1f4b8c2e64")

CONTENT_FIELDS = (
    "source",
    "owner_id",
    "clinic_id",
    "is_hidden",
    "name_en",
    "name_ar",
    "instructions_en",
    "instructions_ar",
    "body_region",
    "equipment",
    "starting_position",
    "aliases",
    "media_keys",
    "media_type",
)


@dataclass(frozen=True)
class SyncResult:
    created_count: int
    updated_count: int
    hidden_count: int
    # Entries without their media files. A row that they already have is left as it is.
    skipped_entries: list[LibraryEntry]


def get_builtin_exercise_id(entry_id: str) -> UUID:
    return uuid5(EXERCISE_ID_NAMESPACE, entry_id)


def build_builtin_exercise(entry: LibraryEntry, media_key: UUID) -> Exercise:
    exercise = Exercise(
        id=get_builtin_exercise_id(entry.id),
        source=ExerciseSource.BUILTIN,
        name_en=entry.name["en"],
        name_ar=entry.name["ar"],
        instructions_en="\n".join(entry.steps["en"]),
        instructions_ar="\n".join(entry.steps["ar"]),
        body_region=entry.body_region,
        equipment=entry.equipment,
        starting_position=entry.position,
        aliases=entry.aliases["en"] + entry.aliases["ar"],
        media_keys=[media_key],
        media_type=MediaType.VIDEO,
    )
    exercise.update_search_fields()
    return exercise


@transaction.atomic
def sync_library(*, entries: list[LibraryEntry]) -> SyncResult:
    """Create or update the row of each entry, and hide other built-in rows. Delete none."""
    complete_entries = [entry for entry in entries if not entry.get_missing_media_names()]
    media_keys = publish_media_files(rendition_sets=list(map(_get_renditions, complete_entries)))
    exercises = map(build_builtin_exercise, complete_entries, media_keys)

    builtin_exercises = Exercise.objects.filter(source=ExerciseSource.BUILTIN)
    stored_content = {exercise.id: _get_content(exercise) for exercise in builtin_exercises}
    changed_exercises = Exercise.objects.bulk_create(
        [row for row in exercises if _get_content(row) != stored_content.get(row.id)],
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[*CONTENT_FIELDS, *SEARCH_FIELDS, "updated_at"],
    )
    hidden_count = (
        builtin_exercises.filter(is_hidden=False)
        .exclude(pk__in=[get_builtin_exercise_id(entry.id) for entry in entries])
        .update(is_hidden=True, updated_at=timezone.now())
    )

    updated_count = sum(exercise.id in stored_content for exercise in changed_exercises)
    return SyncResult(
        created_count=len(changed_exercises) - updated_count,
        updated_count=updated_count,
        hidden_count=hidden_count,
        skipped_entries=[entry for entry in entries if entry.get_missing_media_names()],
    )


def _get_content(exercise: Exercise) -> list[object]:
    # `search_text` also changes with the synonyms.
    return [getattr(exercise, name) for name in (*CONTENT_FIELDS, "search_text")]


def _get_renditions(entry: LibraryEntry) -> RenditionSet:
    with Image.open(entry.media_paths[Rendition.END_STILL]) as still:
        return RenditionSet(MediaKind.VIDEO, still.width, still.height, entry.media_paths)
