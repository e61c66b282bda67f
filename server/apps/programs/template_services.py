from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from apps.accounts.models import Clinic, User
from apps.common.errors import FieldError
from apps.exercises.choices import ExerciseSource
from apps.exercises.models import Exercise
from apps.exercises.services import share_exercises
from apps.programs.errors import PrivateExercisesError, UnshareableExercisesError
from apps.programs.models import ProgramTemplate, TemplateItem
from apps.programs.models.dosage import DosageValues


class TemplateItemFields(DosageValues):
    exercise_id: UUID
    side: str


@transaction.atomic
def create_template(
    *, owner: User, template_id: UUID, title: str, items: Sequence[TemplateItemFields]
) -> ProgramTemplate:
    """Create a template. Items are immutable, so a retry with `template_id` sets only `title`."""
    template, is_created = ProgramTemplate.objects.get_or_create(
        id=template_id, defaults={"owner": owner, "title": title}
    )
    if template.owner_id != owner.id:
        raise FieldError("id", "unique", "Another template has this id.")
    if not is_created:
        rename_template(template=template, title=title)
        return template
    TemplateItem.objects.bulk_create(
        TemplateItem(**fields, template=template, position=position)
        for position, fields in enumerate(items)
    )
    return template


def rename_template(*, template: ProgramTemplate, title: str) -> None:
    template.title = title
    template.save(update_fields=["title", "updated_at"])


@transaction.atomic
def share_template(*, template: ProgramTemplate, include_exercises: bool) -> None:
    """Share `template`, which lets the clinic read its exercises, so they must be shared too."""
    clinic_id = get_object_or_404(Clinic, therapist_profiles__user=template.owner_id).id
    private_exercises = Exercise.objects.filter(
        source=ExerciseSource.CUSTOM, id__in=template.items.values("exercise_id")
    ).exclude(clinic_id=clinic_id)
    owner_ids = set(private_exercises.values_list("owner_id", flat=True))
    if owner_ids - {template.owner_id}:
        raise UnshareableExercisesError
    if owner_ids and not include_exercises:
        raise PrivateExercisesError

    share_exercises(exercises=private_exercises, clinic_id=clinic_id)
    template.clinic_id = clinic_id
    template.save(update_fields=["clinic", "updated_at"])


def unshare_template(*, template: ProgramTemplate) -> None:
    template.clinic = None
    template.save(update_fields=["clinic", "updated_at"])


def unshare_owned_templates(*, owner: User) -> None:
    """Make all templates of `owner` private. Colleagues keep the programs started from them."""
    owner.program_templates.update(clinic=None)
