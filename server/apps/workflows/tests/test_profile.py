import pytest

from apps.accounts.tests.factories import (
    ClinicFactory,
    PatientUserFactory,
    TherapistFactory,
    UserFactory,
    create_clinic_code,
)


@pytest.fixture
def client(create_client):
    return create_client(UserFactory())


def put_profile(client, **fields):
    body = {"displayName": "Omar Nasser", "profession": "Physiotherapist", "language": "en"}
    return client.put("/me/profile", {**body, **fields})


def test_profile_is_saved(client):
    put_profile(client, displayName="  Omar \n Nasser ", profession="Hand therapist")

    me = client.get("/me").json()
    assert (me["displayName"], me["profile"]["profession"]) == ("Omar Nasser", "Hand therapist")


@pytest.mark.parametrize(("length", "expected_status"), [(120, 200), (121, 400)])
def test_name_length_limit(client, length, expected_status):
    assert put_profile(client, displayName="a" * length).status_code == expected_status


def test_clinic_name_creates_clinic_with_admin(client):
    profile = put_profile(client, clinicName="Cedar Rehab").json()["profile"]

    assert (profile["clinic"]["name"], profile["isClinicAdmin"]) == ("Cedar Rehab", True)


def test_blank_clinic_name_creates_no_clinic(client):
    assert put_profile(client, clinicName="  ").json()["profile"]["clinic"] is None


def test_matching_clinic_name_grants_no_membership(client):
    clinic = ClinicFactory(name="Cedar Rehab")

    put_profile(client, clinicName="Cedar Rehab")

    assert clinic.get_members().count() == 0


def test_clinic_code_joins_as_member(client):
    code = create_clinic_code(ClinicFactory(name="Cedar Rehab"))

    profile = put_profile(client, clinicCode=code.lower()).json()["profile"]

    assert (profile["clinic"]["name"], profile["isClinicAdmin"]) == ("Cedar Rehab", False)


def test_request_with_clinic_code_can_be_repeated(client):
    code = create_clinic_code(ClinicFactory())
    put_profile(client, clinicCode=code)

    assert put_profile(client, clinicCode=code).status_code == 200


def test_invalid_clinic_code_saves_no_profile(client):
    response = put_profile(client, clinicCode="AAAAAAAA")

    assert response.json()["code"] == "invite_invalid"
    assert client.get("/me").json()["profile"] is None


@pytest.mark.parametrize(("is_admin", "expected_name"), [(True, "New"), (False, "Old")])
def test_only_admin_renames_clinic(create_client, is_admin, expected_name):
    therapist = TherapistFactory(
        profile__clinic=ClinicFactory(name="Old"), profile__is_clinic_admin=is_admin
    )

    response = put_profile(create_client(therapist), clinicName="New")

    assert response.json()["profile"]["clinic"]["name"] == expected_name


@pytest.mark.parametrize(
    ("provider_id", "expected"),
    [("pt-10234", ("PT-10234", True)), ("PT-0", ("PT-0", False)), ("", (None, False))],
)
def test_changed_provider_id_is_verified_again(client, provider_id, expected):
    put_profile(client, providerId="1234567890")

    profile = put_profile(client, providerId=provider_id).json()["profile"]

    assert (profile["providerId"], profile["providerVerified"]) == expected


def test_provider_id_is_saved_unverified_without_directory(client, settings):
    settings.PROVIDER_DIRECTORY = ""

    profile = put_profile(client, providerId="PT-10234").json()["profile"]

    assert (profile["providerId"], profile["providerVerified"]) == ("PT-10234", False)


def test_patient_cannot_create_profile(create_client):
    assert put_profile(create_client(PatientUserFactory())).status_code == 403


def test_provider_id_limit_applies_to_upper_case_form(client):
    response = put_profile(client, providerId="ß" * 61)

    assert response.json()["fields"] == {"providerId": ["max_length"]}
