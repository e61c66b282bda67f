from functools import partial
from uuid import uuid4

import pytest

from apps.accounts.models import User
from apps.common.tests.concurrency import run_concurrently
from apps.patients.invites import reissue_invite
from apps.patients.models import Invite, Patient
from apps.patients.redemption import redeem_invite
from apps.patients.services import create_patient
from apps.patients.tests.factories import InviteFactory
from apps.patients.tests.requests import NEW_PASSWORD

pytestmark = pytest.mark.django_db(transaction=True)


def test_simultaneous_uses_of_a_code_leave_one_account():
    redeem = partial(redeem_invite, code=InviteFactory().code, password=NEW_PASSWORD)

    outcomes = run_concurrently(redeem, redeem)

    assert outcomes == ["invite_invalid", "success"]
    assert User.objects.filter(role="patient").count() == 1


def test_simultaneous_reissues_leave_one_pending_code():
    reissue = partial(reissue_invite, patient=InviteFactory().patient)

    outcomes = run_concurrently(reissue, reissue)

    assert outcomes == ["success", "success"]
    assert Invite.objects.filter(status="pending").count() == 1


def test_simultaneous_retries_leave_one_patient_with_one_invite(therapist):
    fields = {"name": "Sam Test", "dob": "1985-03-14"}
    create = partial(create_patient, therapist=therapist, patient_id=uuid4(), fields=fields)

    outcomes = run_concurrently(create, create)

    assert outcomes == ["success", "success"]
    assert (Patient.objects.count(), Invite.objects.count()) == (1, 1)
