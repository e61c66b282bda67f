"""A code that was emailed to a mistyped address must not open the patient's account."""

import pytest

from apps.patients.tests.factories import InviteFactory
from apps.patients.tests.requests import CODE, post_redemption


def create_patient_url(therapist, *, email):
    invite = InviteFactory(code=CODE, patient__therapist=therapist, patient__email=email)
    return f"/patients/{invite.patient_id}"


@pytest.mark.parametrize(
    ("previous_email", "email", "expected_status"),
    [
        ("sma@example.com", "sam@example.com", 400),
        ("sma@example.com", None, 400),
        ("sam@example.com", " Sam@Example.com", 201),
        (None, "sam@example.com", 201),
    ],
)
def test_code_is_revoked_only_if_it_went_to_another_address(
    api_client, therapist, therapist_client, previous_email, email, expected_status
):
    therapist_client.patch(create_patient_url(therapist, email=previous_email), {"email": email})

    assert post_redemption(api_client).status_code == expected_status


def test_new_code_is_sent_to_corrected_address(therapist, therapist_client, mailoutbox):
    url = create_patient_url(therapist, email="sma@example.com")

    response = therapist_client.patch(url, {"email": "sam@example.com"})

    [email] = mailoutbox
    assert email.to == ["sam@example.com"]
    assert response.json()["invite"]["code"] in email.body


def test_correction_without_pending_code_issues_none(therapist, therapist_client):
    url = create_patient_url(therapist, email="sma@example.com")
    therapist_client.delete(f"{url}/invite")

    response = therapist_client.patch(url, {"email": "sam@example.com"})

    assert response.json()["invite"]["status"] == "revoked"
