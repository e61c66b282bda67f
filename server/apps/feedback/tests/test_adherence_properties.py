"""Drives the real services and database with random histories, and compares with a reference."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from hypothesis import HealthCheck, settings, stateful
from hypothesis import strategies as st

from apps.exercises.tests.factories import ExerciseFactory
from apps.feedback.progress import build_adherence_report
from apps.feedback.services import Submission, submit_feedback
from apps.feedback.tests.reference_model import ReferenceModel
from apps.patients.tests.factories import JoinedPatientFactory
from apps.programs.services import ProgramContent, assign_program, create_program, update_program
from apps.workflows.archiving.services import archive_patient, restore_patient

TIME_ZONES = st.sampled_from(
    [
        "America/Los_Angeles",
        "America/Havana",  # Daylight saving skips midnight.
        "Africa/Cairo",  # Daylight saving repeats the last hour of a day.
        "Asia/Dubai",
        "Australia/Lord_Howe",  # Daylight saving shifts by 30 minutes.
        "Pacific/Kiritimati",  # UTC+14
        "Pacific/Pago_Pago",  # UTC-11
    ]
)
# Each is a few days before a daylight-saving change in one of the zones.
START_TIMES = st.sampled_from(
    [datetime(2027, month, day, tzinfo=UTC) for month, day in [(3, 12), (4, 1), (10, 27), (11, 5)]]
)
# For each item, its days of the week.
SCHEDULES = st.lists(st.sets(st.integers(0, 6), min_size=1).map(sorted), min_size=1, max_size=8)
PROGRAM_ARGUMENTS = {
    "schedule": SCHEDULES,
    "start_offset": st.integers(-3, 2),
    "duration": st.none() | st.integers(0, 10),
}


class AdherenceMachine(stateful.RuleBasedStateMachine):
    def __init__(self, clock):
        super().__init__()
        self.clock = clock
        self.exercise = ExerciseFactory()
        self.program = None
        self.versions = []

    @property
    def today(self):
        return self.now.astimezone(self.time_zone).date()

    @stateful.initialize(now=START_TIMES, zone_name=TIME_ZONES, join_offset=st.integers(0, 2))
    def create_patient(self, now, zone_name, join_offset):
        self.now = now
        self.clock.move_to(now, tick=False)
        self.time_zone = ZoneInfo(zone_name)
        joined_on = self.today + timedelta(days=join_offset)
        self.patient = JoinedPatientFactory(user__time_zone=zone_name, joined_on=joined_on)
        self.reference = ReferenceModel(joined_on)

    @stateful.rule(hours=st.integers(0, 96))
    def advance_clock(self, hours):
        self.now += timedelta(hours=hours, minutes=1)
        self.clock.move_to(self.now, tick=False)

    @stateful.rule(zone_name=TIME_ZONES)
    def change_time_zone(self, zone_name):
        self.time_zone = ZoneInfo(zone_name)
        self.patient.user.time_zone = zone_name
        self.patient.user.save()

    @stateful.rule(hours=st.integers(0, 48), **PROGRAM_ARGUMENTS)
    def replace_program(self, hours, **arguments):
        self.advance_clock(hours)
        content = self.build_content(**arguments)
        draft = create_program(patient=self.patient, program_id=uuid4(), content=content)
        self.record_version(assign_program(program=draft))

    @stateful.precondition(lambda self: self.program)
    @stateful.rule(hours=st.integers(0, 48), **PROGRAM_ARGUMENTS)
    def edit_program(self, hours, **arguments):
        self.advance_clock(hours)
        content = self.build_content(**arguments)
        for fields, stored_item in zip(content.items, self.program.items.all(), strict=False):
            fields["id"] = stored_item.id
        version = self.program.version
        self.record_version(update_program(program=self.program, version=version, content=content))

    @stateful.precondition(lambda self: self.program)
    @stateful.rule()
    def archive_and_restore_patient(self):
        restore_patient(patient=archive_patient(patient=self.patient))
        self.program = None
        self.reference.set_schedule(self.today, [], self.today, None)

    @stateful.precondition(lambda self: self.versions)
    @stateful.rule(hours=st.integers(0, 48), data=st.data(), is_for_yesterday=st.booleans())
    def send_feedback(self, hours, data, is_for_yesterday):
        self.advance_clock(hours)
        yesterday = self.today - timedelta(days=1)
        is_yesterday_open = yesterday not in self.reference.feedback_ratios
        day = yesterday if is_for_yesterday and is_yesterday_open else self.today
        program_id, version, items = data.draw(st.sampled_from(self.versions))
        checked_ids = [item.id for item in data.draw(st.lists(st.sampled_from(items)))]
        submission = Submission(
            id=uuid4(),
            program_id=program_id,
            program_version=version,
            date=day,
            completed_item_ids=checked_ids,
            pain=0,
            difficulty=1,
            submitted_at=self.now.astimezone(self.time_zone),
        )
        submit_feedback(patient_id=self.patient.id, submission=submission)
        self.reference.set_feedback(day, items, checked_ids)

    @stateful.invariant()
    def compare_with_reference(self):
        report = build_adherence_report(self.patient, 30)

        assert [day.percent for day in report.days] == self.reference.list_percents(self.today, 30)
        assert report.seven_day_adherence == self.reference.get_adherence(self.today, 7)
        assert report.period_adherence == self.reference.get_adherence(self.today, 30)

    @stateful.invariant()
    def compare_shortest_range_with_reference(self):
        report = build_adherence_report(self.patient, 7)

        assert report.period_adherence == self.reference.get_adherence(self.today, 7)

    def build_content(self, schedule, start_offset, duration):
        start_date = self.today + timedelta(days=start_offset)
        dosage = {"sets": 1, "reps": 1, "hold_sec": 0, "per_day": 1, "side": "none"}
        return ProgramContent(
            title="Knee program",
            start_date=start_date,
            end_date=None if duration is None else start_date + timedelta(days=duration),
            items=[
                dosage | {"exercise_id": self.exercise.id, "days_of_week": days_of_week}
                for days_of_week in schedule
            ],
        )

    def record_version(self, program):
        items = list(program.items.all())
        self.program = program
        self.versions.append((program.id, program.version, items))
        self.reference.set_schedule(self.today, items, program.start_date, program.end_date)


def test_adherence_matches_the_day_by_day_reference(db, time_machine):
    stateful.run_state_machine_as_test(
        lambda: AdherenceMachine(time_machine),
        settings=settings(
            max_examples=40,
            stateful_step_count=30,
            derandomize=True,
            deadline=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
