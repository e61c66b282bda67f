"""The counts include authentication, and 2 savepoint statements for each write."""

import pytest

from apps.programs.tests.factories import (
    ProgramItemFactory,
    TemplateItemFactory,
    create_active_program,
    create_draft_program,
)
from apps.programs.tests.requests import build_item, post_program, put_program

pytestmark = pytest.mark.parametrize("row_count", [1, 10])


def build_items(count):
    return [build_item() for _ in range(count)]


def create_revisions(client, program, count):
    for version in range(1, count + 1):
        put_program(client, program, version=version, items=[build_item()])


def test_listing_programs(therapist_client, patient, django_assert_num_queries, row_count):
    ProgramItemFactory.create_batch(row_count, program__patient=patient)

    with django_assert_num_queries(3):
        therapist_client.get("/programs", {"patient": patient.id})


def test_reading_a_program(patient, patient_client, django_assert_num_queries, row_count):
    program = create_active_program(patient=patient, item_count=row_count)

    with django_assert_num_queries(3):
        patient_client.get(f"/programs/{program.id}")


def test_creating_a_draft(therapist_client, patient, django_assert_num_queries, row_count):
    items = build_items(row_count)

    with django_assert_num_queries(12):
        post_program(therapist_client, patient, items=items)


def test_replacing_a_program(therapist_client, patient, django_assert_num_queries, row_count):
    create_active_program(patient=patient)
    draft = create_draft_program(patient=patient, item_count=row_count)

    with django_assert_num_queries(13):
        therapist_client.post(f"/programs/{draft.id}/assign")


def test_saving_an_active_program(therapist_client, patient, django_assert_num_queries, row_count):
    program = create_active_program(patient=patient, item_count=row_count)
    items = build_items(row_count)
    body = {"title": "Week 2", "startDate": "2027-01-04", "version": 1, "items": items}

    with django_assert_num_queries(15):
        therapist_client.put(f"/programs/{program.id}", body)


def test_listing_revisions(therapist_client, patient, django_assert_num_queries, row_count):
    program = create_active_program(patient=patient)
    create_revisions(therapist_client, program, row_count)

    with django_assert_num_queries(4):
        therapist_client.get(f"/programs/{program.id}/revisions")


def test_listing_recent_dosages(therapist_client, patient, django_assert_num_queries, row_count):
    post_program(therapist_client, patient, items=build_items(row_count))

    with django_assert_num_queries(2):
        therapist_client.get("/recent-dosages")


def test_listing_templates(therapist, therapist_client, django_assert_num_queries, row_count):
    TemplateItemFactory.create_batch(row_count, template__owner=therapist)

    with django_assert_num_queries(3):
        therapist_client.get("/templates")
