from typing import Self

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVectorField
from django.db import models
from django.db.models import Exists, OuterRef, Q

from apps.accounts.models import Clinic, Role, User
from apps.common.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from apps.common.models import BaseModel
from apps.exercises.choices import (
    BodyRegion,
    Equipment,
    ExerciseSource,
    MediaType,
    StartingPosition,
)
from apps.exercises.search.document import build_search_document
from apps.exercises.search.normalization import normalize_text

SEARCH_FIELDS = (
    "normalized_name_en",
    "normalized_name_ar",
    "phrase_keys",
    "search_text",
    "search_vector",
)


class ExerciseQuerySet(models.QuerySet["Exercise"]):
    def filter_library(self, therapist: User) -> Self:
        """Select the built-in, own and clinic exercises that the therapist can browse."""
        return self.filter(_build_library_condition(therapist))

    def filter_by_viewer(self, user: User) -> Self:
        """Select what the user may read, which includes hidden or unshared exercises in use."""
        exercise = Exercise.objects.filter(pk=OuterRef("pk"))
        if user.role == Role.PATIENT:
            return self.filter(Exists(exercise.filter(program_revisions__patient__user=user)))

        is_template_visible = Q(template_items__template__owner=user)
        if clinic_id := user.get_clinic_id():
            is_template_visible |= Q(template_items__template__clinic=clinic_id)
        return self.filter(
            _build_library_condition(user)
            | Exists(exercise.filter(program_items__program__therapist=user))
            | Exists(exercise.filter(program_revisions__program__therapist=user))
            | Exists(exercise.filter(is_template_visible))
        )


def _build_library_condition(therapist: User) -> Q:
    # Each branch reads an index of this table. A join through the owner is 15 times slower.
    condition = Q(source=ExerciseSource.BUILTIN) | Q(owner=therapist)
    if clinic_id := therapist.get_clinic_id():
        condition |= Q(clinic=clinic_id)
    return condition & Q(is_hidden=False)


class Exercise(BaseModel):
    source = models.CharField(choices=ExerciseSource, default=ExerciseSource.CUSTOM)
    # Null for a built-in exercise, and for one that outlived its owner in a colleague's program.
    owner = models.ForeignKey(User, models.SET_NULL, null=True, related_name="exercises")
    # The clinic that the exercise is shared with.
    clinic = models.ForeignKey(Clinic, models.SET_NULL, null=True, related_name="+")
    is_hidden = models.BooleanField(default=False)
    name_en = models.CharField(max_length=MAX_NAME_LENGTH)
    name_ar = models.CharField(max_length=MAX_NAME_LENGTH, null=True, blank=True)
    # One step a line.
    instructions_en = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    instructions_ar = models.CharField(max_length=MAX_TEXT_LENGTH, null=True, blank=True)
    body_region = models.CharField(choices=BodyRegion)
    equipment = ArrayField(models.CharField(choices=Equipment), default=list, blank=True)
    starting_position = models.CharField(choices=StartingPosition, null=True)
    aliases = ArrayField(models.CharField(), default=list)
    # `MediaFile` ids: one video, or images in display order.
    media_keys = ArrayField(models.UUIDField(), default=list, blank=True)
    media_type = models.CharField(choices=MediaType, default=MediaType.IMAGES)
    updated_at = models.DateTimeField(auto_now=True)

    # Derived by `update_search_fields`.
    normalized_name_en = models.TextField()
    normalized_name_ar = models.TextField()
    phrase_keys = ArrayField(models.TextField())
    search_text = models.TextField()
    search_vector = SearchVectorField()

    objects = ExerciseQuerySet.as_manager()

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="builtin_exercise_has_no_owner",
                condition=Q(source=ExerciseSource.CUSTOM) | Q(owner=None, clinic=None),
            ),
        ]
        indexes = [
            models.Index(name="exercise_source_updated_at", fields=["source", "updated_at"]),
            GinIndex(name="exercise_media_keys", fields=["media_keys"]),
            # Custom rows are reached by owner or clinic. Indexing their text would make each
            # search read the matches of all therapists.
            GinIndex(
                name="exercise_search_vector",
                fields=["search_vector"],
                condition=Q(source=ExerciseSource.BUILTIN),
                fastupdate=False,
            ),
            GinIndex(
                name="exercise_name_trigrams",
                fields=["normalized_name_en", "normalized_name_ar"],
                opclasses=["gin_trgm_ops", "gin_trgm_ops"],
                condition=Q(source=ExerciseSource.BUILTIN),
                fastupdate=False,
            ),
        ]

    def update_search_fields(self) -> None:
        """Set `SEARCH_FIELDS`. Call it before saving a change of names, aliases or tags."""
        self.normalized_name_en = normalize_text(self.name_en)
        self.normalized_name_ar = normalize_text(self.name_ar or "")
        document = build_search_document(
            names=[self.normalized_name_en, self.normalized_name_ar],
            aliases=[normalize_text(alias) for alias in self.aliases],
            body_region=self.body_region,
            equipment=self.equipment,
            starting_position=self.starting_position,
        )
        self.phrase_keys = document.phrase_keys
        self.search_text = document.text
        self.search_vector = document.vector


class FavoriteExerciseQuerySet(models.QuerySet["FavoriteExercise"]):
    def filter_by_viewer(self, user: User) -> Self:
        library = Exercise.objects.filter_library(user)
        return self.filter(Exists(library.filter(pk=OuterRef("exercise"))), therapist=user)


class FavoriteExercise(BaseModel):
    therapist = models.ForeignKey(
        User, models.CASCADE, related_name="favorite_exercises", db_index=False
    )
    exercise = models.ForeignKey(Exercise, models.CASCADE, related_name="favorites")

    objects = FavoriteExerciseQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_favorite_per_exercise", fields=["therapist", "exercise"]
            ),
        ]
