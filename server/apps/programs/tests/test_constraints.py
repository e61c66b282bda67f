from datetime import date

import pytest
from django.db import IntegrityError

from apps.programs.tests.factories import ProgramFactory, ProgramItemFactory, TemplateItemFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("item_factory", [ProgramItemFactory, TemplateItemFactory])
@pytest.mark.parametrize(
    ("fields", "constraint_name"),
    [
        ({"sets": 0}, "sets_range"),
        ({"sets": 21}, "sets_range"),
        ({"reps": 0}, "reps_range"),
        ({"reps": 101}, "reps_range"),
        ({"hold_sec": -1}, "hold_sec_range"),
        ({"hold_sec": 301}, "hold_sec_range"),
        ({"per_day": 0}, "per_day_range"),
        ({"per_day": 7}, "per_day_range"),
        ({"days_of_week": []}, "days_of_week_valid"),
        ({"days_of_week": [1, 7]}, "days_of_week_valid"),
    ],
)
def test_database_refuses_a_dosage_out_of_range(item_factory, fields, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        item_factory(**fields)


def test_database_refuses_a_second_active_program(patient):
    ProgramFactory(patient=patient, status="active", version=1)

    with pytest.raises(IntegrityError, match="one_active_program_per_patient"):
        ProgramFactory(patient=patient, status="active", version=1)


def test_database_refuses_an_end_date_before_the_start_date():
    with pytest.raises(IntegrityError, match="program_end_date_not_before_start_date"):
        ProgramFactory(start_date=date(2027, 1, 4), end_date=date(2027, 1, 3))


@pytest.mark.parametrize(("status", "version"), [("draft", 1), ("active", 0), ("archived", 0)])
def test_database_refuses_a_version_that_contradicts_the_status(status, version):
    with pytest.raises(IntegrityError, match="program_version_matches_status"):
        ProgramFactory(status=status, version=version)
