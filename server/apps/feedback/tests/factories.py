import factory
from django.utils import timezone

from apps.feedback.models import DailyFeedback
from apps.programs.tests.factories import create_active_program


class DailyFeedbackFactory(factory.django.DjangoModelFactory):
    """An entry for the latest version of `program`, whose items must all be daily."""

    class Meta:
        model = DailyFeedback

    class Params:
        program = factory.LazyFunction(create_active_program)

    patient = factory.SelfAttribute("program.patient")
    revision = factory.LazyAttribute(lambda entry: entry.program.revisions.latest("version"))
    date = factory.LazyAttribute(lambda entry: entry.patient.get_today())
    scheduled_count = factory.LazyAttribute(lambda entry: len(entry.revision.items))
    completed_count = factory.SelfAttribute("scheduled_count")
    completed_item_ids = factory.LazyAttribute(
        lambda entry: [item["id"] for item in entry.revision.items[: entry.completed_count]]
    )
    pain = 2
    difficulty = 3
    submitted_at = factory.LazyFunction(timezone.now)
