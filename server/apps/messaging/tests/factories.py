import factory

from apps.messaging.models import Message
from apps.patients.tests.factories import JoinedPatientFactory


class MessageFactory(factory.django.DjangoModelFactory):
    """An unread message from the patient, or from the therapist with `from_therapist=True`."""

    class Meta:
        model = Message

    class Params:
        from_therapist = factory.Trait(sender=factory.SelfAttribute("thread_patient.therapist"))

    thread_patient = factory.SubFactory(JoinedPatientFactory)
    sender = factory.SelfAttribute("thread_patient.user")
    body = "Hello"
