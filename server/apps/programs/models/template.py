from typing import Self

from django.db import models

from apps.accounts.models import Clinic, User
from apps.common.limits import MAX_NAME_LENGTH
from apps.common.models import BaseModel
from apps.exercises.models import Exercise
from apps.programs.models.dosage import Dosage


class ProgramTemplateQuerySet(models.QuerySet["ProgramTemplate"]):
    def filter_by_viewer(self, user: User) -> Self:
        clinic_id = user.get_clinic_id()
        if clinic_id is None:
            return self.filter(owner=user)
        return self.filter(models.Q(owner=user) | models.Q(clinic_id=clinic_id))


class ProgramTemplate(BaseModel):
    """Exercises and dosages to start a program from, without a patient, dates or notes."""

    owner = models.ForeignKey(User, models.CASCADE, related_name="program_templates")
    # The clinic that the template is shared with; null for a private template.
    clinic = models.ForeignKey(Clinic, models.SET_NULL, null=True, related_name="+")
    title = models.CharField(max_length=MAX_NAME_LENGTH)
    updated_at = models.DateTimeField(auto_now=True)

    objects = ProgramTemplateQuerySet.as_manager()

    @property
    def is_shared(self) -> bool:
        return self.clinic_id is not None


class TemplateSide(models.TextChoices):
    """Left and right belong to one patient, so a template stores both as `one_side`."""

    ONE_SIDE = "one_side"
    BOTH = "both"
    NONE = "none"


class TemplateItem(Dosage):
    template = models.ForeignKey(ProgramTemplate, models.CASCADE, related_name="items")
    exercise = models.ForeignKey(Exercise, models.RESTRICT, related_name="template_items")
    position = models.PositiveSmallIntegerField()
    side = models.CharField(choices=TemplateSide)

    class Meta(Dosage.Meta):
        ordering = ["position"]
