from apps.accounts.tests.factories import PASSWORD, TherapistFactory, UserFactory
from apps.accounts.tests.helpers import extract_code


def put_email(client, email="new@example.com", password=PASSWORD):
    return client.put("/me/email", {"email": email, "password": password})


def post_confirmation(client, email):
    return client.post("/me/email/confirm", {"code": extract_code(email)})


def test_changed_email_is_unconfirmed(create_client):
    me = put_email(create_client(TherapistFactory(is_email_confirmed=True))).json()

    assert (me["email"], me["isEmailConfirmed"]) == ("new@example.com", False)


def test_unchanged_email_stays_confirmed(create_client):
    client = create_client(TherapistFactory(email="sam@example.com", is_email_confirmed=True))

    assert put_email(client, "Sam@example.com").json()["isEmailConfirmed"] is True


def test_confirmation_code_goes_to_new_address(therapist_client, mailoutbox):
    put_email(therapist_client)

    assert mailoutbox[0].to == ["new@example.com"]


def test_email_change_requires_password(therapist_client):
    assert put_email(therapist_client, password="incorrect").json()["code"] == "password_incorrect"


def test_email_of_another_account_is_refused(therapist_client):
    UserFactory(email="new@example.com")

    assert put_email(therapist_client).json()["fields"] == {"email": ["email_taken"]}


def test_code_confirms_email(therapist_client, mailoutbox):
    put_email(therapist_client)

    assert post_confirmation(therapist_client, mailoutbox[0]).json()["isEmailConfirmed"] is True


def test_confirmation_can_be_repeated_after_lost_response(therapist_client, mailoutbox):
    put_email(therapist_client)
    post_confirmation(therapist_client, mailoutbox[0])

    assert post_confirmation(therapist_client, mailoutbox[0]).status_code == 200


def test_code_of_previous_address_is_refused(therapist_client, mailoutbox):
    put_email(therapist_client, "first@example.com")
    put_email(therapist_client, "second@example.com")

    assert post_confirmation(therapist_client, mailoutbox[0]).json()["code"] == "code_invalid"


def test_resent_code_confirms_email(therapist_client, mailoutbox):
    therapist_client.post("/me/email/resend")

    assert post_confirmation(therapist_client, mailoutbox[0]).json()["isEmailConfirmed"] is True


def test_confirmation_code_cannot_reset_password(api_client, therapist_client, mailoutbox):
    put_email(therapist_client)
    body = {"email": "new@example.com", "code": extract_code(mailoutbox[0]), "password": PASSWORD}

    assert api_client.post("/auth/password-reset/confirm", body).json()["code"] == "code_invalid"
