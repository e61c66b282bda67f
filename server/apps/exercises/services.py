from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet, RestrictedError
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import PermissionDenied

from apps.accounts.models import User
from apps.common.errors import FieldError
from apps.exercises.choices import ExerciseSource
from apps.exercises.models import Exercise


def create_exercise(*, owner: User, fields: dict[str, Any]) -> Exercise:
    """Create a custom exercise, or return the owner's existing one with `fields["id"]`."""
    exercise = Exercise(owner=owner)
    _set_fields(exercise, owner, fields)
    # Unlike a lookup before the insert, ON CONFLICT also covers a concurrent retry.
    Exercise.objects.bulk_create([exercise], ignore_conflicts=True)
    try:
        return owner.exercises.get(pk=exercise.pk)
    except Exercise.DoesNotExist as error:
        raise FieldError("id", "unique", "Another exercise has this id.") from error


@transaction.atomic
def update_exercise(*, exercise: Exercise, editor: User, fields: dict[str, Any]) -> Exercise:
    locked_exercise = _lock_exercise(exercise)
    _set_fields(locked_exercise, editor, fields)
    locked_exercise.save()
    return locked_exercise


@transaction.atomic
def delete_or_hide_exercise(*, exercise: Exercise) -> None:
    """Delete the exercise, or hide it if a program, a revision or a template uses it."""
    locked_exercise = _lock_exercise(exercise)
    try:
        locked_exercise.delete()
    except RestrictedError:
        locked_exercise.is_hidden = True
        locked_exercise.clinic = None
        locked_exercise.save(update_fields=["is_hidden", "clinic", "updated_at"])


def share_exercises(*, exercises: QuerySet[Exercise], clinic_id: UUID) -> None:
    exercises.update(clinic=clinic_id, updated_at=timezone.now())


def unshare_owned_exercises(*, owner: User) -> None:
    owner.exercises.exclude(clinic=None).update(clinic=None, updated_at=timezone.now())


def _lock_exercise(exercise: Exercise) -> Exercise:
    return get_object_or_404(Exercise.objects.select_for_update(), pk=exercise.pk)


def _set_fields(exercise: Exercise, editor: User, fields: dict[str, Any]) -> None:
    for name, value in fields.items():
        if name == "clinic_shared":
            _set_clinic_shared(exercise, editor, value)
        else:
            setattr(exercise, name, value)
    exercise.update_search_fields()


def _set_clinic_shared(exercise: Exercise, editor: User, is_shared: bool) -> None:
    if exercise.source == ExerciseSource.BUILTIN:
        raise PermissionDenied("A built-in exercise cannot be shared or unshared.")
    if is_shared == (exercise.clinic_id is not None):
        return
    profile = editor.get_profile()
    if profile is None or not profile.is_clinic_admin:
        raise PermissionDenied("Changing clinicShared requires a clinic admin.")
    if not is_shared and exercise.clinic_id != profile.clinic_id:
        raise PermissionDenied("The exercise is shared with another clinic.")
    exercise.clinic_id = profile.clinic_id if is_shared else None
