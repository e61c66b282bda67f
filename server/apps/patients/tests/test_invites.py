import re
from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine
from django.utils import timezone

from apps.accounts.tests.helpers import repeat_post
from apps.common.tasks import send_due_emails
from apps.patients.tests.factories import (
    ArchivedPatientFactory,
    InviteFactory,
    JoinedPatientFactory,
    PatientFactory,
)

PATIENT_BODY = {"name": "Sam Test", "dob": "1985-03-14", "email": "sam@example.com"}


def test_code_has_8_characters_without_look_alikes(therapist_client):
    invite = therapist_client.post("/patients", PATIENT_BODY).json()["invite"]

    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{8}", invite["code"])


@time_machine.travel("2027-01-04 09:00Z", tick=False)
def test_code_expires_after_14_days(therapist_client):
    invite = therapist_client.post("/patients", PATIENT_BODY).json()["invite"]

    assert invite["expiresAt"] == "2027-01-18T09:00:00Z"


def test_status_is_expired_after_the_expiry(therapist, therapist_client):
    invite = InviteFactory(patient__therapist=therapist, expires_at=timezone.now())

    response = therapist_client.get(f"/patients/{invite.patient_id}")

    assert response.json()["invite"]["status"] == "expired"


def test_reissuing_revokes_the_previous_code(therapist, therapist_client):
    invite = InviteFactory(patient__therapist=therapist)

    response = therapist_client.post(f"/patients/{invite.patient_id}/invite")

    invite.refresh_from_db()
    assert (response.status_code, response.json()["status"]) == (201, "pending")
    assert invite.status == "revoked"


def test_patient_has_the_latest_invite(therapist, therapist_client):
    patient = InviteFactory(patient__therapist=therapist).patient

    new_invite = therapist_client.post(f"/patients/{patient.id}/invite").json()

    assert therapist_client.get(f"/patients/{patient.id}").json()["invite"] == new_invite


def test_archived_patient_gets_no_new_code(therapist, therapist_client):
    patient = ArchivedPatientFactory(therapist=therapist)

    response = therapist_client.post(f"/patients/{patient.id}/invite")

    assert (response.status_code, response.json()["code"]) == (409, "patient_archived")


def test_revoking_marks_the_pending_code(therapist, therapist_client, publisher):
    invite = InviteFactory(patient__therapist=therapist)

    response = therapist_client.delete(f"/patients/{invite.patient_id}/invite")

    invite.refresh_from_db()
    assert (response.status_code, invite.status) == (204, "revoked")
    assert [event.name for event in publisher.events] == ["patient:updated"]


def test_revoking_leaves_an_accepted_code_unchanged(therapist, therapist_client):
    invite = InviteFactory(patient=JoinedPatientFactory(therapist=therapist), status="accepted")

    therapist_client.delete(f"/patients/{invite.patient_id}/invite")

    invite.refresh_from_db()
    assert invite.status == "accepted"


def test_new_patient_is_emailed_the_code_and_the_join_link(therapist_client, mailoutbox):
    code = therapist_client.post("/patients", PATIENT_BODY).json()["invite"]["code"]

    [email] = mailoutbox
    assert (email.to, email.subject) == (["sam@example.com"], "Layla Haddad invited you to Muruna")
    assert f"Your code: {code}" in email.body
    assert f"muruna://join?code={code}" in email.body


def test_email_defaults_to_the_therapists_language(therapist, therapist_client, mailoutbox):
    therapist.language = "ar"
    therapist.save()

    therapist_client.post("/patients", PATIENT_BODY)

    assert mailoutbox[0].subject == "دعوة إلى مرونة من Layla Haddad"


def test_email_uses_the_language_chosen_for_the_patient(therapist_client, mailoutbox):
    therapist_client.post("/patients", {**PATIENT_BODY, "language": "ar"})

    assert mailoutbox[0].subject == "دعوة إلى مرونة من Layla Haddad"


def test_recovery_email_uses_the_accounts_language(therapist, therapist_client, mailoutbox):
    patient = JoinedPatientFactory(therapist=therapist, email="s@example.com", user__language="ar")

    therapist_client.post(f"/patients/{patient.id}/invite")

    assert mailoutbox[0].subject == "رمزك الجديد في مرونة"


def test_email_shows_markup_in_a_name_as_typed(therapist_client, mailoutbox):
    therapist_client.post("/patients", {**PATIENT_BODY, "name": "<b>Sam</b> & co"})

    assert "Hello <b>Sam</b> & co," in mailoutbox[0].body
    assert "Hello &lt;b&gt;Sam&lt;/b&gt; &amp; co," in mailoutbox[0].alternatives[0].content


def test_email_is_sent_after_a_mail_outage(therapist_client, mailoutbox):
    with patch("apps.common.tasks.send_mail", side_effect=ConnectionRefusedError):
        response = therapist_client.post("/patients", PATIENT_BODY)

    with time_machine.travel(timezone.now() + timedelta(minutes=5)):
        send_due_emails()

    assert response.status_code == 201
    assert len(mailoutbox) == 1


def test_resending_emails_the_same_code(therapist, therapist_client, mailoutbox):
    patient = PatientFactory(therapist=therapist, email="sam@example.com")
    InviteFactory(patient=patient, code="ABCD2345")

    response = therapist_client.post(f"/patients/{patient.id}/invite/resend")

    assert response.status_code == 204
    assert "Your code: ABCD2345" in mailoutbox[0].body


def test_resending_needs_an_email(therapist, therapist_client):
    invite = InviteFactory(patient__therapist=therapist)

    response = therapist_client.post(f"/patients/{invite.patient_id}/invite/resend")

    assert (response.status_code, response.json()["code"]) == (409, "patient_email_missing")


def test_expired_code_is_not_resent(therapist, therapist_client):
    patient = PatientFactory(therapist=therapist, email="sam@example.com")
    InviteFactory(patient=patient, expires_at=timezone.now())

    response = therapist_client.post(f"/patients/{patient.id}/invite/resend")

    assert (response.status_code, response.json()["code"]) == (409, "invite_not_pending")


def resend_invites(therapist, client, count):
    invite = InviteFactory(patient__therapist=therapist, patient__email="ali@example.com")
    repeat_post(client, f"/patients/{invite.patient_id}/invite/resend", None, count=count)


@pytest.mark.parametrize(("email_count", "expected_status"), [(49, 201), (50, 429)])
def test_invite_email_limit(therapist, therapist_client, email_count, expected_status):
    resend_invites(therapist, therapist_client, email_count)

    assert therapist_client.post("/patients", PATIENT_BODY).status_code == expected_status


def test_invite_without_email_is_not_limited(therapist, therapist_client):
    resend_invites(therapist, therapist_client, 50)

    assert therapist_client.post("/patients", PATIENT_BODY | {"email": None}).status_code == 201
