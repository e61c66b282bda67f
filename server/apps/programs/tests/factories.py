from datetime import date

import factory

from apps.accounts.tests.factories import TherapistFactory
from apps.exercises.tests.factories import ExerciseFactory
from apps.patients.tests.factories import JoinedPatientFactory
from apps.programs.models import (
    Program,
    ProgramItem,
    ProgramTemplate,
    Side,
    TemplateItem,
    TemplateSide,
)
from apps.programs.services import assign_program


class ProgramFactory(factory.django.DjangoModelFactory):
    """A draft without items."""

    class Meta:
        model = Program

    patient = factory.SubFactory(JoinedPatientFactory)
    therapist = factory.SelfAttribute("patient.therapist")
    title = "Knee program"
    start_date = date(2020, 1, 1)


class DosageFactory(factory.django.DjangoModelFactory):
    exercise = factory.SubFactory(ExerciseFactory)
    position = factory.Sequence(lambda index: index)
    sets = 3
    reps = 10
    hold_sec = 0
    per_day = 1
    days_of_week = [0, 1, 2, 3, 4, 5, 6]


class ProgramItemFactory(DosageFactory):
    class Meta:
        model = ProgramItem

    program = factory.SubFactory(ProgramFactory)
    side = Side.NONE


class ProgramTemplateFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ProgramTemplate

    owner = factory.SubFactory(TherapistFactory)
    title = "Knee template"


class TemplateItemFactory(DosageFactory):
    class Meta:
        model = TemplateItem

    template = factory.SubFactory(ProgramTemplateFactory)
    side = TemplateSide.NONE


def create_draft_program(*, item_count=1, **program_fields):
    program = ProgramFactory(**program_fields)
    ProgramItemFactory.create_batch(item_count, program=program)
    return program


def create_active_program(*, item_count=1, **program_fields):
    """Create a program with `item_count` daily items and assign it now."""
    return assign_program(program=create_draft_program(item_count=item_count, **program_fields))
