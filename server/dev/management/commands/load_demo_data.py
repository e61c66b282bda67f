from typing import Any
from zoneinfo import ZoneInfo

from django.contrib.auth.hashers import make_password
from django.core.management.base import BaseCommand, CommandError
from django.db import transaction
from django.utils import timezone

from apps.accounts.models import Clinic, Role, TherapistProfile, User
from apps.exercises.choices import ExerciseSource
from apps.exercises.models import Exercise
from dev.demo.clinic import CLINIC_NAME, PASSWORD, THERAPISTS, TIME_ZONE_NAME
from dev.demo.patient_loader import load_patient

LOGIN_DESCRIPTIONS = {
    "maryam@muruna.test": "therapist, clinic admin",
    "james@muruna.test": "therapist",
    "layla@muruna.test": "patient, English",
    "noura@muruna.test": "patient, Arabic",
    "tom@muruna.test": "patient, archived",
}


class Command(BaseCommand):
    help = "Load a demo clinic unless a demo account exists, and print the test logins."

    def handle(self, *args: Any, **options: Any) -> None:
        if not Exercise.objects.filter(source=ExerciseSource.BUILTIN).exists():
            raise CommandError("The built-in library is empty. Run load_exercises first.")
        if not User.objects.filter(email__in=LOGIN_DESCRIPTIONS).exists():
            _load_clinic()
        self.stdout.write(f"Test logins (password: {PASSWORD})")
        for email, description in LOGIN_DESCRIPTIONS.items():
            self.stdout.write(f"  {email:20}{description}")


@transaction.atomic
def _load_clinic() -> None:
    now = timezone.localtime(timezone=ZoneInfo(TIME_ZONE_NAME))
    clinic = Clinic.objects.create(name=CLINIC_NAME)
    for demo in THERAPISTS:
        therapist = User.objects.create(
            role=Role.THERAPIST,
            display_name=demo.name,
            email=demo.email,
            is_email_confirmed=True,
            password=make_password(PASSWORD),
            time_zone=TIME_ZONE_NAME,
        )
        TherapistProfile.objects.create(
            user=therapist,
            profession=demo.profession,
            clinic=clinic,
            is_clinic_admin=demo.is_clinic_admin,
            clinic_joined_at=now,
        )
        for demo_patient in demo.patients:
            load_patient(demo_patient, therapist, now)
