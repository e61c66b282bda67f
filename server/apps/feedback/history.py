"""Loads the inputs of `adherence` with a query count that is independent of the patient count."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from uuid import UUID

from django.db.models import Exists, OuterRef, Q

from apps.feedback.adherence import Revision, Score
from apps.feedback.models import DailyFeedback
from apps.programs.models import ProgramRevision


def load_revisions(patient_ids: Iterable[UUID], since: date) -> defaultdict[UUID, list[Revision]]:
    """Return each patient's revisions, oldest first, except those that ended before `since`."""
    successors = ProgramRevision.objects.filter(
        program=OuterRef("program"), version=OuterRef("version") + 1
    )
    rows = (
        ProgramRevision.objects.filter(
            Q(program__archived_on=None) | Q(program__archived_on__gte=since),
            ~Exists(successors.filter(effective_on__lt=since)),
            patient__in=patient_ids,
        )
        .order_by("created_at", "program__archived_on", "version")
        .values_list(
            "patient", "effective_on", "start_date", "end_date", "program__archived_on", "items"
        )
    )
    revisions = defaultdict(list)
    for patient_id, effective_on, start_date, end_date, archived_on, items in rows:
        revision = Revision(effective_on, start_date, end_date, archived_on, items)
        revisions[patient_id].append(revision)
    return revisions


def load_feedback_scores(
    patient_ids: Iterable[UUID], since: date
) -> defaultdict[UUID, dict[date, Score]]:
    rows = DailyFeedback.objects.filter(patient__in=patient_ids, date__gte=since).values_list(
        "patient", "date", "scheduled_count", "completed_count"
    )
    scores: defaultdict[UUID, dict[date, Score]] = defaultdict(dict)
    for patient_id, day, scheduled_count, completed_count in rows:
        scores[patient_id][day] = Score(scheduled_count, completed_count)
    return scores
