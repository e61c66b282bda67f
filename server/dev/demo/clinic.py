"""The demo clinic. Its people, programs and messages are invented and model-written."""

from dev.demo.arabic_patients import AHMED, FATIMA, NOURA, YOUSEF
from dev.demo.definitions import DemoTherapist
from dev.demo.english_patients import DANIEL, ELENA, GRACE, LAYLA, OMAR, PRIYA, SAM, TOM

CLINIC_NAME = "Al Waha Rehabilitation"
PASSWORD = "muruna-demo-2027"
TIME_ZONE_NAME = "Asia/Dubai"

THERAPISTS = [
    DemoTherapist(
        name="Maryam Khalil",
        email="maryam@muruna.test",
        profession="Physiotherapist",
        is_clinic_admin=True,
        patients=[TOM, OMAR, DANIEL, PRIYA, GRACE, SAM, AHMED, FATIMA, NOURA, LAYLA],
    ),
    DemoTherapist(
        name="James Carter",
        email="james@muruna.test",
        profession="Occupational therapist",
        is_clinic_admin=False,
        patients=[ELENA, YOUSEF],
    ),
]
