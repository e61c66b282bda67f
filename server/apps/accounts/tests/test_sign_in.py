import pytest

from apps.accounts.tests.factories import PASSWORD, PatientUserFactory, UserFactory
from apps.accounts.tests.helpers import get_me, post_sign_in


def test_email_is_normalized(api_client):
    user = UserFactory(email="sam@example.com")

    tokens = post_sign_in(api_client, " Sam@Example.COM ").json()

    assert get_me(api_client, tokens).json()["id"] == str(user.id)


@pytest.mark.parametrize("username", ["ABCD2345", " abcd-2345 ", "ABCD ٢٣٤٥"])
def test_patient_signs_in_with_username(api_client, username):
    PatientUserFactory(username="ABCD2345")

    response = api_client.post("/auth/signin", {"username": username, "password": PASSWORD})

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("email", "password"), [("sam@example.com", "incorrect"), ("unknown@example.com", PASSWORD)]
)
def test_invalid_credentials_are_refused(api_client, email, password):
    UserFactory(email="sam@example.com")

    response = post_sign_in(api_client, email, password)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


def test_email_or_username_is_required(api_client):
    response = api_client.post("/auth/signin", {"password": PASSWORD})

    assert response.json()["fields"] == {"email": ["required"]}


def test_invalid_authorization_header_is_ignored(api_client, therapist):
    response = post_sign_in(api_client, therapist.email, headers={"Authorization": "Bearer stale"})

    assert response.status_code == 200
