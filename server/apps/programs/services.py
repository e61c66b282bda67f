"""The life cycle of a program: draft, active, archived. Each write locks the patient first."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from apps.common.errors import FieldError
from apps.patients.locking import lock_patient, lock_unarchived_patient
from apps.patients.models import Patient
from apps.programs.errors import ProgramArchivedError, ProgramNotDraftError, VersionConflictError
from apps.programs.events import emit_program_updated
from apps.programs.items import ProgramItemFields, replace_items
from apps.programs.models import Program, ProgramStatus
from apps.programs.revisions import create_revision

DRAFT_VERSION = 0


@dataclass(frozen=True, kw_only=True)
class ProgramContent:
    title: str
    notes: str | None = None
    start_date: date
    end_date: date | None = None
    items: Sequence[ProgramItemFields]


@transaction.atomic
def create_program(*, patient: Patient, program_id: UUID, content: ProgramContent) -> Program:
    """Create a draft. A retry with `program_id` replaces the content of that draft."""
    patient = lock_unarchived_patient(patient.id)
    program = Program.objects.filter(id=program_id).first() or Program(
        id=program_id, patient=patient, therapist=patient.therapist
    )
    if program.patient_id != patient.id:
        raise FieldError("id", "unique", "Another program has this id.")
    _save_content(program, version=DRAFT_VERSION, content=content)
    return program


@transaction.atomic
def update_program(*, program: Program, version: int, content: ProgramContent) -> Program:
    """Replace the content. `version` is the version that the edit started from."""
    patient = lock_unarchived_patient(program.patient_id)
    program = get_object_or_404(patient.programs, id=program.id)
    _save_content(program, version=version, content=content)
    return program


@transaction.atomic
def assign_program(*, program: Program) -> Program:
    """Activate a draft and archive the previous program. An active program is left unchanged."""
    patient = lock_unarchived_patient(program.patient_id)
    program = get_object_or_404(patient.programs, id=program.id)
    if program.status == ProgramStatus.ACTIVE:
        return program
    if program.status == ProgramStatus.ARCHIVED:
        raise ProgramArchivedError

    archive_active_program(patient)
    program.status = ProgramStatus.ACTIVE
    program.assigned_on = patient.get_today()
    program.version += 1
    program.save(update_fields=["status", "assigned_on", "version", "updated_at"])
    create_revision(program, list(program.items.all()))
    emit_program_updated(program)
    return program


@transaction.atomic
def delete_draft(*, program: Program) -> None:
    patient = lock_patient(program.patient_id)
    program = get_object_or_404(patient.programs, id=program.id)
    if program.status != ProgramStatus.DRAFT:
        raise ProgramNotDraftError
    emit_program_updated(program)
    program.delete()


def archive_active_program(patient: Patient) -> None:
    """Archive the active program, if there is one. The caller must hold the lock of `patient`."""
    program = patient.programs.filter(status=ProgramStatus.ACTIVE).first()
    if program is None:
        return
    program.status = ProgramStatus.ARCHIVED
    program.archived_on = patient.get_today()
    program.save(update_fields=["status", "archived_on", "updated_at"])
    emit_program_updated(program)


def _save_content(program: Program, *, version: int, content: ProgramContent) -> None:
    if program.status == ProgramStatus.ARCHIVED:
        raise ProgramArchivedError
    if version != program.version:
        raise VersionConflictError(version=version, current_version=program.version)

    program.title = content.title
    program.notes = content.notes
    program.start_date = content.start_date
    program.end_date = content.end_date
    is_active = program.status == ProgramStatus.ACTIVE
    if is_active:
        program.version += 1
    program.save()

    items = replace_items(program, content.items)
    if is_active:
        create_revision(program, items)
    emit_program_updated(program)
