"""A valid JSON body for each operation that takes one, with the ids of a `Scenario`."""

from uuid import uuid4

from django.utils import timezone

from apps.accounts.tests.factories import PASSWORD

NEW_EMAIL = "new@example.com"
NEW_PASSWORD = "flexible-hip-77"
UNKNOWN_CODE = "AAAAAAAA"


def build_valid_body(scenario, operation):
    """`operation` is a method and a path of openapi.yaml, such as `PUT /programs/{id}`."""
    bodies = (
        _build_account_bodies(scenario)
        | _build_program_bodies(scenario)
        | _build_patient_bodies(scenario)
    )
    return bodies.get(operation, {})


def _build_account_bodies(scenario):
    return {
        "POST /auth/password-reset": {"email": scenario.owner.email},
        "POST /auth/password-reset/confirm": {
            "email": scenario.owner.email,
            "code": UNKNOWN_CODE,
            "password": NEW_PASSWORD,
        },
        "POST /auth/refresh": {"refresh": scenario.refresh_token},
        "POST /auth/signin": {"email": scenario.owner.email, "password": PASSWORD},
        "POST /auth/signout": {"refresh": scenario.refresh_token},
        "POST /auth/signup": {"email": NEW_EMAIL, "password": NEW_PASSWORD},
        "POST /invites/redeem": {"code": scenario.invite.code, "password": NEW_PASSWORD},
        "PATCH /me": {"language": "ar"},
        "PUT /me/email": {"email": NEW_EMAIL, "password": PASSWORD},
        "POST /me/email/confirm": {"code": UNKNOWN_CODE},
        "POST /me/password": {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD},
        "PUT /me/profile": {"displayName": "Omar", "profession": "Therapist", "language": "en"},
        "POST /clinic": {"name": "Cedar Rehab"},
        "PATCH /clinic": {"name": "Cedar Rehab"},
        "POST /clinic/join": {"code": UNKNOWN_CODE},
        "PATCH /clinic/therapists/{id}": {"isClinicAdmin": True},
    }


def _build_program_bodies(scenario):
    item = {
        "exerciseId": str(scenario.builtin_exercise.id),
        "sets": 3,
        "reps": 10,
        "holdSec": 0,
        "perDay": 1,
        "daysOfWeek": [1, 3, 5],
        "side": "none",
    }
    content = {"title": "Week 2", "startDate": "2027-01-04", "items": [item]}
    return {
        "POST /exercises": {"nameEn": "Jar twist", "bodyRegion": "elbow"},
        "PATCH /exercises/{id}": {"bodyRegion": "elbow"},
        "POST /programs": {**content, "patientId": str(scenario.patient.id)},
        "PUT /programs/{id}": {**content, "version": 1},
        "POST /templates": {"title": "Hip template", "items": [item]},
        "PATCH /templates/{id}": {"title": "Hip template"},
        "PUT /templates/{id}/share": {"shareExercises": True},
    }


def _build_patient_bodies(scenario):
    now = timezone.now()
    return {
        "POST /patients": {"name": "Noor Test", "dob": "1990-05-02"},
        "PATCH /patients/{id}": {"phone": "0501234567"},
        "POST /patients/{id}/feedback/review": {"feedbackIds": [str(scenario.feedback.id)]},
        "POST /patients/{id}/messages": {"id": str(uuid4()), "body": "Hello"},
        "POST /patients/{id}/messages/read": {"lastMessageId": str(scenario.message.id)},
        "POST /feedback": {
            "id": str(uuid4()),
            "programId": str(scenario.program.id),
            "programVersion": 1,
            "date": now.date().isoformat(),
            "completedItemIds": [str(scenario.program_item.id)],
            "pain": 2,
            "difficulty": 3,
            "submittedAt": now.isoformat(),
        },
    }
