from uuid import uuid4

import pytest

from apps.programs.models import ProgramTemplate, TemplateItem
from apps.programs.tests.factories import ProgramTemplateFactory, TemplateItemFactory
from apps.programs.tests.requests import build_item, post_template


def test_template_keeps_order_dosage_and_sidedness(therapist_client):
    items = [build_item(reps=12, side="one_side"), build_item(reps=8, side="both")]

    response = post_template(therapist_client, items=items)

    assert response.status_code == 201
    assert [(item["reps"], item["side"]) for item in response.json()["items"]] == [
        (12, "one_side"),
        (8, "both"),
    ]


def test_template_keeps_no_notes(therapist_client):
    response = post_template(therapist_client, notes="For Sam", items=[build_item(note="For Sam")])

    assert response.status_code == 201
    assert "For Sam" not in response.text


@pytest.mark.parametrize("side", ["left", "right"])
def test_template_cannot_store_left_or_right(therapist_client, side):
    response = post_template(therapist_client, items=[build_item(side=side)])

    assert response.json()["fields"] == {"items.0.side": ["invalid_choice"]}


def test_template_needs_an_item(therapist_client):
    assert post_template(therapist_client, items=[]).json()["fields"] == {"items": ["empty"]}


def test_retry_with_the_same_id_creates_no_duplicate(therapist_client):
    template_id = uuid4()
    post_template(therapist_client, id=template_id)

    post_template(therapist_client, id=template_id)

    assert (ProgramTemplate.objects.count(), TemplateItem.objects.count()) == (1, 1)


def test_id_of_another_therapists_template_is_rejected(therapist_client):
    response = post_template(therapist_client, id=ProgramTemplateFactory().id)

    assert response.json()["fields"] == {"id": ["unique"]}


def test_own_templates_are_listed_by_title(therapist, therapist_client):
    ProgramTemplateFactory(owner=therapist, title="Shoulder")
    ProgramTemplateFactory(owner=therapist, title="ankle")
    ProgramTemplateFactory(title="Another therapist's")

    templates = therapist_client.get("/templates").json()["results"]

    assert [template["title"] for template in templates] == ["ankle", "Shoulder"]


def test_template_can_be_renamed(therapist, therapist_client):
    template = ProgramTemplateFactory(owner=therapist)

    therapist_client.patch(f"/templates/{template.id}", {"title": "Hip, phase 2"})

    template.refresh_from_db()
    assert template.title == "Hip, phase 2"


def test_template_can_be_deleted(therapist, therapist_client):
    item = TemplateItemFactory(template__owner=therapist)

    response = therapist_client.delete(f"/templates/{item.template_id}")

    assert (response.status_code, ProgramTemplate.objects.count()) == (204, 0)


@pytest.mark.parametrize(
    ("method", "suffix"), [("patch", ""), ("delete", ""), ("delete", "/share")]
)
def test_another_therapists_template_is_not_found(therapist_client, method, suffix):
    template = ProgramTemplateFactory()

    assert therapist_client.generic(method, f"/templates/{template.id}{suffix}").status_code == 404
