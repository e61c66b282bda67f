from django.db.models import Prefetch
from django.utils import timezone

from apps.accounts.models import User
from apps.feedback.models import DailyFeedback
from apps.messaging.models import Message
from apps.patients.models import Patient
from apps.programs.models import Program, ProgramRevision, RecentDosage


def collect_user_records(user: User) -> dict[str, object]:
    """Return what `user` owns, and the patient records that they may see."""
    revisions = ProgramRevision.objects.order_by("version").prefetch_related("exercises")
    return {
        "exported_at": timezone.now(),
        "account": user,
        "patients": Patient.objects.filter_by_viewer(user).order_by("created_at"),
        "programs": (
            Program.objects.filter_by_viewer(user)
            .prefetch_related("items__exercise", Prefetch("revisions", revisions))
            .order_by("patient", "start_date")
        ),
        "feedback": (
            DailyFeedback.objects.filter_by_viewer(user)
            .select_program_version()
            .order_by("patient", "date")
        ),
        "messages": (
            Message.objects.filter_by_viewer(user)
            .select_related("attachment")
            .order_by("thread_patient", "sent_at")
        ),
        "custom_exercises": user.exercises.order_by("name_en"),
        "favorite_exercise_ids": user.favorite_exercises.values_list("exercise", flat=True),
        "templates": user.program_templates.prefetch_related("items__exercise").order_by("title"),
        "recent_dosages": RecentDosage.objects.filter_by_viewer(user).order_by("-updated_at"),
    }
