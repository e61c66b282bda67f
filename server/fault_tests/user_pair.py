from dataclasses import dataclass
from datetime import date, timedelta
from uuid import uuid4

import httpx

from apps.accounts.tests.factories import PASSWORD
from fault_tests.clients import PatientObserver, RetryingClient
from tests.processes import TIMEOUT_SECONDS

# A part of every name, address and text, so that one search of a log finds any of them.
CONTENT_MARKER = "confidential"


@dataclass(frozen=True)
class Write:
    # The unique message body or feedback comment.
    text: str
    # What `observer.seen_keys` holds once the therapist's app knows of the write.
    key: str
    observer: PatientObserver

    def is_observed(self):
        return self.key in self.observer.seen_keys


def generate_text():
    return f"{CONTENT_MARKER}-{uuid4().hex}"


def generate_email():
    return f"{generate_text()}@example.com"


def create_account(api_url, path, **fields):
    body = {**fields, "password": PASSWORD}
    response = httpx.post(api_url + path, json=body, timeout=TIMEOUT_SECONDS)
    return RetryingClient(api_url, response.raise_for_status().json()["access"])


class UserPair:
    """A therapist with an open app, and their patient with a program. Uses only the API."""

    def __init__(self, api_url):
        self.therapist = create_account(api_url, "/auth/signup", email=generate_email())
        patient = self.invite_patient()
        self.patient_id = patient["id"]
        self.patient = create_account(api_url, "/invites/redeem", code=patient["invite"]["code"])
        self.program_id = self._assign_program()
        self.observer = PatientObserver(api_url, self.therapist.access_token, self.patient_id)
        # A date takes one entry, and the server accepts queued feedback of any age.
        self.feedback_date = date(2020, 1, 1)

    @property
    def retry_count(self):
        return self.therapist.retry_count + self.patient.retry_count

    def close(self):
        self.observer.close()

    def invite_patient(self):
        body = {
            "id": str(uuid4()),
            "name": generate_text(),
            "dob": "1985-03-14",
            "email": generate_email(),
        }
        return self.therapist.send_request("POST", "/patients", body)

    def send_message(self):
        body = {"id": str(uuid4()), "body": generate_text()}
        self._post_write(f"/patients/{self.patient_id}/messages", body)
        return Write(body["body"], body["id"], self.observer)

    def send_feedback(self):
        self.feedback_date += timedelta(days=1)
        body = {
            "id": str(uuid4()),
            "programId": self.program_id,
            "programVersion": 1,
            "date": self.feedback_date.isoformat(),
            "completedItemIds": [],
            "pain": 2,
            "difficulty": 3,
            "comment": generate_text(),
            "submittedAt": f"{self.feedback_date}T18:00:00+00:00",
        }
        self._post_write("/feedback", body)
        return Write(body["comment"], body["date"], self.observer)

    def repeat_last_write(self):
        """Send the last write again, as the app does when its response is lost."""
        self.patient.send_request("POST", *self.last_write)

    def _post_write(self, path, body):
        self.last_write = (path, body)
        self.patient.send_request("POST", path, body)

    def _assign_program(self):
        exercise = self.therapist.send_request("GET", "/exercises?q=bridge")["results"][0]
        dosage = {"sets": 3, "reps": 10, "holdSec": 0, "perDay": 1, "daysOfWeek": [1, 3, 5]}
        body = {
            "patientId": self.patient_id,
            "title": generate_text(),
            "startDate": "2020-01-01",
            "items": [{**dosage, "exerciseId": exercise["id"], "side": "none"}],
        }
        draft = self.therapist.send_request("POST", "/programs", body)
        return self.therapist.send_request("POST", f"/programs/{draft['id']}/assign")["id"]
