"""Writes the items of a program, and the recent dosages that follow from them."""

from collections.abc import Sequence
from typing import NotRequired
from uuid import UUID, uuid4

from apps.common.errors import FieldError
from apps.programs.models import Program, ProgramItem, RecentDosage
from apps.programs.models.dosage import DOSAGE_FIELDS, DosageValues


class ProgramItemFields(DosageValues):
    id: NotRequired[UUID]
    exercise_id: UUID
    side: str
    note: NotRequired[str | None]


def replace_items(program: Program, item_fields: Sequence[ProgramItemFields]) -> list[ProgramItem]:
    """Store `item_fields` in order. An entry with the `id` of a stored item keeps that id."""
    stored_items = program.items.in_bulk()
    _check_item_ids(item_fields, stored_ids=set(stored_items))

    items = [
        ProgramItem(**fields, program=program, position=position)
        for position, fields in enumerate(item_fields)
    ]
    for item in items:
        # The upsert below must match rows of this program only.
        if item.id not in stored_items:
            item.id = uuid4()

    if removed_ids := stored_items.keys() - {item.id for item in items}:
        program.items.filter(id__in=removed_ids).delete()
    ProgramItem.objects.bulk_create(
        items,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[*DOSAGE_FIELDS, "exercise", "position", "side", "note"],
    )

    changed_items = [item for item in items if _has_new_dosage(item, stored_items.get(item.id))]
    _record_recent_dosages(program.therapist_id, changed_items)
    return items


def _check_item_ids(item_fields: Sequence[ProgramItemFields], *, stored_ids: set[UUID]) -> None:
    """Refuse the id of another program's item.

    An id without a row is accepted as a new item: another device may have removed it from a draft.
    """
    unknown_ids = {fields["id"] for fields in item_fields if "id" in fields} - stored_ids
    if unknown_ids and ProgramItem.objects.filter(id__in=unknown_ids).exists():
        raise FieldError("items", "does_not_exist", "An item id is not one of this program.")


def _has_new_dosage(item: ProgramItem, stored_item: ProgramItem | None) -> bool:
    return (
        stored_item is None
        or stored_item.exercise_id != item.exercise_id
        or stored_item.get_dosage_values() != item.get_dosage_values()
    )


def _record_recent_dosages(therapist_id: UUID, items: Sequence[ProgramItem]) -> None:
    dosages = {item.exercise_id: item.get_dosage_values() for item in items}
    RecentDosage.objects.bulk_create(
        [
            RecentDosage(therapist_id=therapist_id, exercise_id=exercise_id, **dosages[exercise_id])
            # A fixed order keeps two concurrent saves from deadlocking.
            for exercise_id in sorted(dosages)
        ],
        update_conflicts=True,
        unique_fields=["therapist", "exercise"],
        update_fields=[*DOSAGE_FIELDS, "updated_at"],
    )
