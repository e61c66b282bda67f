from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import generics, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import AccountAuthentication, get_request_user
from apps.accounts.permissions import IsPatient, IsTherapist
from apps.common.pagination import CursorPagination
from apps.common.views import validate_body
from apps.feedback.models import DailyFeedback
from apps.feedback.progress import build_adherence_report
from apps.feedback.serializers import (
    AdherenceQuerySerializer,
    AdherenceSerializer,
    FeedbackCreateSerializer,
    FeedbackReviewSerializer,
    FeedbackSerializer,
)
from apps.feedback.services import Submission, mark_feedback_reviewed, submit_feedback
from apps.patients.lookups import get_visible_patient


class FeedbackSubmitView(APIView):
    # An archived patient may still deliver feedback that was submitted before the archiving.
    authentication_classes = [AccountAuthentication]
    permission_classes = [IsPatient]

    @extend_schema(request=FeedbackCreateSerializer, responses=FeedbackSerializer)
    def post(self, request: Request) -> Response:
        """Respond with the stored entry for `date`: the one with the latest `submittedAt`."""
        submission = Submission(**validate_body(FeedbackCreateSerializer, request))
        patient = get_request_user(request).patient
        entry = submit_feedback(patient_id=patient.id, submission=submission)
        return Response(FeedbackSerializer(entry).data)


class FeedbackPagination(CursorPagination):
    ordering = "-date"
    page_size = 30


class FeedbackListView(generics.ListAPIView[DailyFeedback]):
    """The patient's feedback, newest first."""

    serializer_class = FeedbackSerializer
    pagination_class = FeedbackPagination
    filter_backends = []

    def get_queryset(self) -> QuerySet[DailyFeedback]:
        patient = get_visible_patient(self.request, self.kwargs["pk"])
        return DailyFeedback.objects.select_program_version().filter(patient=patient)


class FeedbackReviewView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(request=FeedbackReviewSerializer, responses={204: None})
    def post(self, request: Request, pk: UUID) -> Response:
        """Mark entries as opened by the therapist, which clears their pain flags."""
        patient = get_visible_patient(request, pk)
        mark_feedback_reviewed(patient=patient, **validate_body(FeedbackReviewSerializer, request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class AdherenceView(APIView):
    @extend_schema(parameters=[AdherenceQuerySerializer], responses=AdherenceSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        """Report adherence, pain and completion per exercise for the last `days` days."""
        patient = get_visible_patient(request, pk)
        query = AdherenceQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        report = build_adherence_report(patient, query.validated_data["days"])
        return Response(AdherenceSerializer(report).data)
