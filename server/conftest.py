import pytest
from django.test import TestCase
from rest_framework.test import APIClient

from apps.accounts.models import DeviceSession
from apps.accounts.tests.factories import TherapistFactory
from apps.accounts.tokens import build_token_pair
from apps.patients.tests.factories import JoinedPatientFactory
from apps.realtime.tests.recording_publisher import RecordingPublisher


class CommittingAPIClient(APIClient):
    """Runs each request's on_commit callbacks, which the test's transaction would discard."""

    def request(self, **kwargs):
        with TestCase.captureOnCommitCallbacks(execute=True):
            return super().request(**kwargs)


class SignedInAPIClient(CommittingAPIClient):
    """Issues a token for each request, so that a test can move the clock freely."""

    def __init__(self, user):
        super().__init__()
        self.device_session = DeviceSession.objects.create(user=user)

    def request(self, **kwargs):
        access_token = build_token_pair(self.device_session)["access"]
        return super().request(HTTP_AUTHORIZATION=f"Bearer {access_token}", **kwargs)


@pytest.fixture(autouse=True)
def start_time(time_machine):
    """Start each test at one instant, so that no result depends on the date or time of day."""
    time_machine.move_to("2027-01-08 08:00 +00:00")


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = str(tmp_path / "media")
    return tmp_path / "media"


@pytest.fixture(autouse=True)
def publisher(monkeypatch):
    recording_publisher = RecordingPublisher()
    monkeypatch.setattr("apps.realtime.events.get_publisher", lambda: recording_publisher)
    return recording_publisher


@pytest.fixture
def api_client(db):
    return CommittingAPIClient()


@pytest.fixture
def create_client(db):
    return SignedInAPIClient


@pytest.fixture
def therapist(db):
    return TherapistFactory()


@pytest.fixture
def therapist_client(create_client, therapist):
    return create_client(therapist)


@pytest.fixture
def patient(therapist):
    return JoinedPatientFactory(therapist=therapist)


@pytest.fixture
def patient_client(create_client, patient):
    return create_client(patient.user)
