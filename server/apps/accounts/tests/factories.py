import factory
from django.utils import timezone
from factory.django import DjangoModelFactory, Password

from apps.accounts.clinics import create_clinic_invite
from apps.accounts.models import Clinic, Role, TherapistProfile, User
from apps.common.codes import generate_code

PASSWORD = "steady-knee-42"


class ClinicFactory(DjangoModelFactory):
    class Meta:
        model = Clinic

    name = "Harbour Physio"


class UserFactory(DjangoModelFactory):
    """A therapist before profile setup."""

    class Meta:
        model = User
        skip_postgeneration_save = True

    role = Role.THERAPIST
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    password = Password(PASSWORD)


class TherapistProfileFactory(DjangoModelFactory):
    class Meta:
        model = TherapistProfile

    user = factory.SubFactory(UserFactory)
    profession = "Physiotherapist"
    clinic = None
    clinic_joined_at = factory.Maybe("clinic", factory.LazyFunction(timezone.now), None)


class TherapistFactory(UserFactory):
    """A therapist with a profile, whose fields are set as in `profile__clinic=clinic`."""

    display_name = "Layla Haddad"
    profile = factory.RelatedFactory(TherapistProfileFactory, factory_related_name="user")


class PatientUserFactory(UserFactory):
    role = Role.PATIENT
    display_name = "Sam Test"
    email = None
    username = factory.LazyFunction(generate_code)


def create_clinic_code(clinic):
    return create_clinic_invite(clinic=clinic, created_by=UserFactory()).code
