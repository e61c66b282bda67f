"""One clinic's records, for the tests that span all routes."""

from apps.accounts.tests.factories import ClinicFactory, TherapistFactory
from apps.accounts.tests.helpers import build_auth_header
from apps.accounts.tokens import issue_tokens
from apps.exercises.tests.factories import CustomExerciseFactory, ExerciseFactory
from apps.feedback.tests.factories import DailyFeedbackFactory
from apps.media.tests.factories import MediaFileFactory
from apps.messaging.tests.factories import MessageFactory
from apps.patients.tests.factories import (
    ArchivedPatientFactory,
    InviteFactory,
    JoinedPatientFactory,
)
from apps.programs.models import RecentDosage
from apps.programs.services import assign_program
from apps.programs.tests.factories import ProgramItemFactory, TemplateItemFactory

ROLES = [
    "anonymous",
    "owner",
    "other_therapist",
    "clinic_admin",
    "patient",
    "other_patient",
    "archived_patient",
]
PATIENT_TEXT = "Patient record"
OWNER_TEXT = "Private to the owner"


class Scenario:
    """`owner` treats all three patients. `other_therapist` is the admin of another clinic."""

    def __init__(self):
        self._create_users()
        self._create_exercises()
        self._create_patient_record()
        self._create_private_records()

    def get_user(self, role):
        return {
            "owner": self.owner,
            "other_therapist": self.other_therapist,
            "clinic_admin": self.clinic_admin,
            "patient": self.patient.user,
            "other_patient": self.other_patient.user,
            "archived_patient": self.archived_patient.user,
        }[role]

    def build_headers(self, role):
        return {} if role == "anonymous" else build_auth_header(issue_tokens(self.get_user(role)))

    def list_patient_values(self):
        """Return the texts and ids that reveal a part of the patient's record."""
        rows = [self.patient, self.program, self.feedback, self.message, self.attachment]
        return [PATIENT_TEXT, self.patient.user.username, *(str(row.id) for row in rows)]

    def list_owner_values(self):
        """Return the texts and ids that only the owner may see."""
        rows = [self.draft, self.template, self.private_exercise, self.private_image]
        return [OWNER_TEXT, self.invite.code, *(str(row.id) for row in rows)]

    def _create_users(self):
        self.clinic = ClinicFactory()
        self.owner = TherapistFactory(profile__clinic=self.clinic)
        self.refresh_token = issue_tokens(self.owner)["refresh"]
        self.clinic_admin = TherapistFactory(
            profile__clinic=self.clinic, profile__is_clinic_admin=True
        )
        self.other_therapist = TherapistFactory(
            profile__clinic=ClinicFactory(), profile__is_clinic_admin=True
        )
        self.patient = JoinedPatientFactory(
            therapist=self.owner, name=PATIENT_TEXT, email="sam@example.com"
        )
        self.other_patient = JoinedPatientFactory(therapist=self.owner)
        self.archived_patient = ArchivedPatientFactory(therapist=self.owner)

    def _create_exercises(self):
        self.builtin_exercise = ExerciseFactory()
        self.assigned_exercise = CustomExerciseFactory(owner=self.owner)
        self.shared_exercise = CustomExerciseFactory(owner=self.clinic_admin, clinic=self.clinic)
        self.shared_template = TemplateItemFactory(
            exercise=self.shared_exercise,
            template__owner=self.clinic_admin,
            template__clinic=self.clinic,
        ).template

    def _create_patient_record(self):
        self.program_item = ProgramItemFactory(
            exercise=self.assigned_exercise,
            program__patient=self.patient,
            program__title=PATIENT_TEXT,
        )
        self.program = assign_program(program=self.program_item.program)
        self.feedback = DailyFeedbackFactory(program=self.program, comment=PATIENT_TEXT)
        self.attachment = MediaFileFactory(owner=self.patient.user)
        self.message = MessageFactory(
            thread_patient=self.patient, body=PATIENT_TEXT, attachment=self.attachment
        )

    def _create_private_records(self):
        self.invite = InviteFactory(patient=self.patient)
        self.private_image = MediaFileFactory(owner=self.owner)
        self.private_exercise = exercise = CustomExerciseFactory(
            owner=self.owner, name_en=OWNER_TEXT, media_keys=[self.private_image.id]
        )
        draft_item = ProgramItemFactory(
            exercise=exercise, program__patient=self.patient, program__title=OWNER_TEXT
        )
        self.draft = draft_item.program
        self.template = TemplateItemFactory(
            exercise=exercise, template__owner=self.owner, template__title=OWNER_TEXT
        ).template
        self.owner.favorite_exercises.create(exercise=exercise)
        RecentDosage.objects.create(
            therapist=self.owner, exercise=exercise, **draft_item.get_dosage_values()
        )
