"""Filters, orders and counts summaries in memory, because review flags are computed values."""

from collections.abc import Collection, Sequence

from apps.accounts.models import User
from apps.exercises.search.normalization import normalize_text
from apps.patients.models import PatientStatus
from apps.reports.patient_summaries.summaries import PatientSummary

CURRENT_STATUSES = {PatientStatus.INVITED, PatientStatus.ACTIVE}


def select_summaries(
    summaries: Sequence[PatientSummary],
    *,
    search_query: str,
    statuses: Collection[str],
    needs_review: bool | None,
) -> list[PatientSummary]:
    """Return the matching summaries: those that need review first, each group by name."""
    search_terms = normalize_text(search_query).split()
    matches = [
        summary
        for summary in summaries
        if summary.status in statuses
        and (needs_review is None or summary.needs_review == needs_review)
        and _contains_terms(summary.name, search_terms)
    ]
    return sorted(
        matches,
        key=lambda summary: (not summary.needs_review, normalize_text(summary.name), summary.id),
    )


def count_patients(therapist: User, summaries: Sequence[PatientSummary]) -> dict[str, int]:
    """`summaries` must cover all patients of `therapist` with one of `CURRENT_STATUSES`."""
    return {
        "all": sum(summary.status in CURRENT_STATUSES for summary in summaries),
        "to_review": sum(summary.needs_review for summary in summaries),
        "invited": sum(summary.status == PatientStatus.INVITED for summary in summaries),
        "archived": therapist.patients.filter(status=PatientStatus.ARCHIVED).count(),
    }


def _contains_terms(name: str, search_terms: Sequence[str]) -> bool:
    # Compound names are written with and without a space: عبد الله and عبدالله.
    return all(term in normalize_text(name).replace(" ", "") for term in search_terms)
