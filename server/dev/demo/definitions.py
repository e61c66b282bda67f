"""The types that describe demo data. Dates are relative to the day on which it is loaded."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, time

from apps.common.languages import Language
from apps.programs.models import Side

EVERY_DAY = (0, 1, 2, 3, 4, 5, 6)
EXCEPT_TUESDAY = (0, 1, 3, 4, 5, 6)
MON_WED_FRI = (1, 3, 5)
SUN_TO_THU = (0, 1, 2, 3, 4)


@dataclass(frozen=True)
class DemoItem:
    # The id of a built-in library entry.
    exercise: str
    sets: int
    reps: int
    hold_sec: int = 0
    per_day: int = 1
    days_of_week: Sequence[int] = EVERY_DAY
    side: str = Side.NONE
    note: str | None = None


@dataclass(frozen=True)
class DemoEdit:
    days_ago: int
    added_item: DemoItem


@dataclass(frozen=True)
class DemoProgram:
    title: str
    days_ago: int
    items: Sequence[DemoItem]
    notes: str | None = None
    ends_in_days: int | None = None
    edit: DemoEdit | None = None


@dataclass(frozen=True)
class DemoFeedback:
    days_ago: int
    pain: int
    difficulty: int
    skipped_count: int = 0
    comment: str | None = None


@dataclass(frozen=True)
class DemoMessage:
    days_ago: int
    time_of_day: time
    sender_role: str
    body: str
    is_read: bool = True
    # The id of a built-in library entry whose picture is attached.
    image: str | None = None


@dataclass(frozen=True)
class DemoPatient:
    name: str
    dob: date
    # None for a patient who is invited and has not joined.
    email: str | None
    language: str = Language.EN
    invited_days_ago: int = 32
    archived_days_ago: int | None = None
    programs: Sequence[DemoProgram] = ()
    messages: Sequence[DemoMessage] = ()
    # Fixed entries. Those of other days are generated from the fields below.
    feedback: Sequence[DemoFeedback] = ()
    last_feedback_days_ago: int = 1
    # Both of sending feedback on a day and of completing an item.
    completion_probability: float = 0.9
    initial_pain: int = 5
    final_pain: int = 2


@dataclass(frozen=True)
class DemoTherapist:
    name: str
    email: str
    profession: str
    is_clinic_admin: bool
    patients: Sequence[DemoPatient]
