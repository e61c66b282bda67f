from apps.exercises.tests.factories import ExerciseFactory


def build_item(exercise=None, **fields):
    return {
        "exerciseId": (exercise or ExerciseFactory()).id,
        "sets": 3,
        "reps": 10,
        "holdSec": 0,
        "perDay": 1,
        "daysOfWeek": [0, 1, 2, 3, 4, 5, 6],
        "side": "none",
        **fields,
    }


def build_stored_item(item, **fields):
    return build_item(item.exercise, id=item.id, **fields)


def post_program(client, patient, **fields):
    body = {
        "patientId": patient.id,
        "title": "Knee program",
        "startDate": "2027-01-04",
        "items": [],
    }
    return client.post("/programs", body | fields)


def put_program(client, program, **fields):
    """Save `program` from the version that it was loaded with, changing only `fields`."""
    body = {
        "patientId": program.patient_id,
        "title": program.title,
        "startDate": program.start_date,
        "version": program.version,
        "items": [build_stored_item(item) for item in program.items.all()],
    }
    return client.put(f"/programs/{program.id}", body | fields)


def post_template(client, **fields):
    return client.post("/templates", {"title": "Knee template", "items": [build_item()], **fields})
