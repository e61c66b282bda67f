import pytest

from apps.accounts.models import User
from apps.accounts.tests.factories import PASSWORD, UserFactory
from apps.accounts.tests.helpers import get_me


def post_sign_up(client, **fields):
    return client.post("/auth/signup", {"email": "sam@example.com", "password": PASSWORD, **fields})


def test_sign_up_responds_with_tokens(api_client):
    response = post_sign_up(api_client)

    assert response.status_code == 201
    assert response.json().keys() == {"access", "refresh"}


def test_sign_up_creates_therapist_without_profile(api_client):
    me = get_me(api_client, post_sign_up(api_client).json()).json()

    assert (me["role"], me["profile"]) == ("therapist", None)


def test_sign_up_stores_language_and_time_zone(api_client):
    post_sign_up(api_client, language="ar", timeZone="Asia/Dubai")

    assert User.objects.values_list("language", "time_zone").get() == ("ar", "Asia/Dubai")


def test_email_that_differs_only_in_case_and_spaces_is_taken(api_client):
    UserFactory(email="sam@example.com")

    response = post_sign_up(api_client, email=" Sam@Example.COM ")

    assert response.json()["fields"] == {"email": ["email_taken"]}


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("email", "sam@", "invalid"),
        ("password", "k7#plm2", "password_too_short"),
        ("password", "password123", "password_too_common"),
        ("password", "k" * 129, "max_length"),
        ("language", "fr", "invalid_choice"),
        ("timeZone", "Mars/Olympus", "invalid"),
    ],
)
def test_invalid_field_is_refused(api_client, field, value, expected_code):
    response = post_sign_up(api_client, **{field: value})

    assert response.json()["fields"] == {field: [expected_code]}


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("en", "Confirm your email for Muruna"), ("ar", "تأكيد بريدك الإلكتروني في مرونة")],
)
def test_confirmation_email_is_in_user_language(api_client, mailoutbox, language, expected_subject):
    post_sign_up(api_client, language=language)

    assert mailoutbox[0].subject == expected_subject
