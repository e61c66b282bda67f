from datetime import date, timedelta

import factory
from django.utils import timezone

from apps.accounts.tests.factories import PatientUserFactory, TherapistFactory
from apps.patients.models import Invite, Patient, PatientStatus


class PatientFactory(factory.django.DjangoModelFactory):
    """A patient who has not joined yet."""

    class Meta:
        model = Patient

    therapist = factory.SubFactory(TherapistFactory)
    name = "Sam Test"
    dob = date(1985, 3, 14)


class JoinedPatientFactory(PatientFactory):
    user = factory.SubFactory(PatientUserFactory)
    status = PatientStatus.ACTIVE
    joined_on = date(2020, 1, 1)


class ArchivedPatientFactory(JoinedPatientFactory):
    status = PatientStatus.ARCHIVED
    archived_at = factory.LazyFunction(timezone.now)
    archived_on = factory.LazyAttribute(lambda patient: patient.archived_at.date())


class InviteFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Invite

    patient = factory.SubFactory(PatientFactory)
    code = factory.Sequence(lambda index: f"C{index:07d}")
    expires_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=14))
