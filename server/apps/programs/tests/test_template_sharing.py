import pytest

from apps.accounts.tests.factories import ClinicFactory, TherapistFactory
from apps.exercises.tests.factories import CustomExerciseFactory
from apps.programs.tests.factories import ProgramTemplateFactory, TemplateItemFactory


@pytest.fixture
def clinic(db):
    return ClinicFactory()


@pytest.fixture
def admin(clinic):
    return TherapistFactory(profile__clinic=clinic, profile__is_clinic_admin=True)


@pytest.fixture
def colleague(clinic):
    return TherapistFactory(profile__clinic=clinic)


@pytest.fixture
def private_template(admin):
    return TemplateItemFactory(template__owner=admin, template__title="Knee").template


@pytest.fixture
def shared_template(admin, clinic):
    return ProgramTemplateFactory(owner=admin, clinic=clinic, title="Knee")


def put_share(client, template, *, share_exercises):
    return client.put(f"/templates/{template.id}/share", {"shareExercises": share_exercises})


def get_titles(client):
    return [template["title"] for template in client.get("/templates").json()["results"]]


def test_colleague_sees_a_template_once_it_is_shared(
    create_client, admin, colleague, private_template
):
    response = put_share(create_client(admin), private_template, share_exercises=False)

    assert response.json()["clinicShared"] is True
    assert get_titles(create_client(colleague)) == ["Knee"]


def test_colleague_does_not_see_a_private_template(create_client, colleague, private_template):
    assert get_titles(create_client(colleague)) == []


def test_another_clinic_does_not_see_a_shared_template(create_client, shared_template):
    outsider = TherapistFactory(profile__clinic=ClinicFactory())

    assert get_titles(create_client(outsider)) == []


def test_only_an_admin_shares_a_template(create_client, colleague):
    template = ProgramTemplateFactory(owner=colleague)

    assert put_share(create_client(colleague), template, share_exercises=True).status_code == 403


def test_private_exercises_are_not_shared_without_consent(create_client, admin, private_template):
    TemplateItemFactory(template=private_template, exercise=CustomExerciseFactory(owner=admin))

    response = put_share(create_client(admin), private_template, share_exercises=False)

    assert response.status_code == 409
    assert response.json()["code"] == "template_has_private_exercises"


def test_sharing_with_consent_shares_only_the_templates_exercises(
    create_client, clinic, admin, private_template
):
    used_exercise, _ = CustomExerciseFactory.create_batch(2, owner=admin)
    TemplateItemFactory(template=private_template, exercise=used_exercise)

    put_share(create_client(admin), private_template, share_exercises=True)

    assert list(admin.exercises.filter(clinic=clinic)) == [used_exercise]


def test_colleagues_unshared_exercise_prevents_sharing(
    create_client, admin, colleague, private_template
):
    TemplateItemFactory(template=private_template, exercise=CustomExerciseFactory(owner=colleague))

    response = put_share(create_client(admin), private_template, share_exercises=True)

    assert response.status_code == 409
    assert response.json()["code"] == "template_has_unshareable_exercises"


def test_unsharing_hides_the_template(create_client, admin, colleague, shared_template):
    create_client(admin).delete(f"/templates/{shared_template.id}/share")

    assert get_titles(create_client(colleague)) == []


def test_owner_who_is_no_longer_an_admin_can_unshare(create_client, clinic, colleague):
    template = ProgramTemplateFactory(owner=colleague, clinic=clinic)

    assert create_client(colleague).delete(f"/templates/{template.id}/share").status_code == 204


@pytest.mark.parametrize(
    ("method", "suffix"), [("patch", ""), ("delete", ""), ("delete", "/share")]
)
def test_colleague_cannot_change_a_shared_template(
    create_client, colleague, shared_template, method, suffix
):
    response = create_client(colleague).generic(method, f"/templates/{shared_template.id}{suffix}")

    assert response.status_code == 403


def test_template_leaves_the_clinic_with_its_owner(
    create_client, admin, colleague, shared_template
):
    create_client(admin).post("/clinic/leave")

    assert get_titles(create_client(admin)) == ["Knee"]
    assert get_titles(create_client(colleague)) == []


def test_colleague_who_leaves_loses_the_clinics_templates(
    create_client, colleague, shared_template
):
    create_client(colleague).post("/clinic/leave")

    assert get_titles(create_client(colleague)) == []
