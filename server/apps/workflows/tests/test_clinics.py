from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.models import Clinic
from apps.accounts.tests.factories import (
    ClinicFactory,
    TherapistFactory,
    UserFactory,
    create_clinic_code,
)
from apps.exercises.tests.factories import CustomExerciseFactory
from apps.programs.tests.factories import ProgramTemplateFactory


@pytest.fixture
def clinic(db):
    return ClinicFactory(name="Cedar Rehab")


@pytest.fixture
def admin(clinic):
    return TherapistFactory(
        display_name="Admin", profile__clinic=clinic, profile__is_clinic_admin=True
    )


@pytest.fixture
def member(clinic, admin):
    return TherapistFactory(display_name="Member", profile__clinic=clinic)


@pytest.fixture
def admin_client(create_client, admin):
    return create_client(admin)


@pytest.fixture
def member_client(create_client, member):
    return create_client(member)


@pytest.fixture
def invite(admin_client):
    return admin_client.post("/clinic/invites").json()


def get_admin_flags(client):
    therapists = client.get("/clinic").json()["therapists"]
    return {therapist["displayName"]: therapist["isClinicAdmin"] for therapist in therapists}


def test_therapist_without_clinic_gets_not_found(therapist_client):
    assert therapist_client.get("/clinic").status_code == 404


def test_creator_becomes_admin(therapist_client):
    therapist_client.post("/clinic", {"name": "Cedar Rehab"})

    assert get_admin_flags(therapist_client) == {"Layla Haddad": True}


def test_creating_clinic_requires_profile(create_client):
    response = create_client(UserFactory()).post("/clinic", {"name": "Cedar Rehab"})

    assert response.json()["code"] == "profile_required"


def test_admin_renames_clinic(admin_client, member_client):
    admin_client.patch("/clinic", {"name": "Palm Rehab"})

    assert member_client.get("/clinic").json()["name"] == "Palm Rehab"


def test_colleague_joins_with_code(therapist_client, invite):
    therapist_client.post("/clinic/join", invite)

    assert get_admin_flags(therapist_client) == {"Admin": True, "Layla Haddad": False}


def test_code_is_single_use(create_client, therapist_client, invite):
    create_client(TherapistFactory()).post("/clinic/join", invite)

    assert therapist_client.post("/clinic/join", invite).json()["code"] == "invite_invalid"


def test_code_expires_after_14_days(therapist_client, invite, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=14))

    assert therapist_client.post("/clinic/join", invite).json()["code"] == "invite_invalid"


def test_former_admin_cannot_rejoin_with_own_code(admin_client, member, invite):
    admin_client.post("/clinic/leave")

    assert admin_client.post("/clinic/join", invite).json()["code"] == "invite_invalid"


def test_member_cannot_join_second_clinic(member_client):
    response = member_client.post("/clinic/join", {"code": create_clinic_code(ClinicFactory())})

    assert (response.status_code, response.json()["code"]) == (409, "already_in_clinic")


def test_admin_promotes_member(admin_client, member):
    admin_client.patch(f"/clinic/therapists/{member.id}", {"isClinicAdmin": True})

    assert get_admin_flags(admin_client) == {"Admin": True, "Member": True}


def test_last_admin_cannot_be_demoted(admin_client, admin, member):
    response = admin_client.patch(f"/clinic/therapists/{admin.id}", {"isClinicAdmin": False})

    assert response.json()["code"] == "last_admin"
    assert get_admin_flags(admin_client) == {"Admin": True, "Member": False}


def test_admin_removes_member(admin_client, member):
    admin_client.delete(f"/clinic/therapists/{member.id}")

    assert get_admin_flags(admin_client) == {"Admin": True}


def test_admin_cannot_remove_therapist_of_another_clinic(admin_client):
    other_therapist = TherapistFactory(profile__clinic=ClinicFactory())

    assert admin_client.delete(f"/clinic/therapists/{other_therapist.id}").status_code == 404


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PATCH", "/clinic"),
        ("POST", "/clinic/invites"),
        ("PATCH", "/clinic/therapists/{id}"),
        ("DELETE", "/clinic/therapists/{id}"),
    ],
)
def test_member_cannot_use_admin_operation(member_client, member, method, path):
    assert member_client.generic(method, path.format(id=member.id)).status_code == 403


@pytest.mark.parametrize(("method", "path"), [("POST", "/clinic/leave"), ("DELETE", "/me")])
def test_longest_serving_member_succeeds_last_admin(
    clinic, admin_client, member_client, method, path
):
    TherapistFactory(display_name="Newest", profile__clinic=clinic)

    admin_client.generic(method, path)

    assert get_admin_flags(member_client) == {"Member": True, "Newest": False}


def test_clinic_is_deleted_when_last_member_leaves(admin_client):
    admin_client.post("/clinic/leave")

    assert Clinic.objects.count() == 0


def test_leaving_unshares_own_exercises(clinic, admin, admin_client, member_client):
    exercise = CustomExerciseFactory(owner=admin, clinic=clinic)

    admin_client.post("/clinic/leave")

    assert member_client.get(f"/exercises/{exercise.id}").status_code == 404


def test_leaving_unshares_own_templates(clinic, admin, admin_client, member_client):
    ProgramTemplateFactory(owner=admin, clinic=clinic)

    admin_client.post("/clinic/leave")

    assert member_client.get("/templates").json()["results"] == []
