from apps.programs.models.program import Program, ProgramItem, ProgramStatus, Side
from apps.programs.models.recent_dosage import RecentDosage
from apps.programs.models.revision import ProgramRevision, RevisionExercise, RevisionItem
from apps.programs.models.template import ProgramTemplate, TemplateItem, TemplateSide

__all__ = [
    "Program",
    "ProgramItem",
    "ProgramRevision",
    "ProgramStatus",
    "ProgramTemplate",
    "RecentDosage",
    "RevisionExercise",
    "RevisionItem",
    "Side",
    "TemplateItem",
    "TemplateSide",
]
