from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_request_user
from apps.accounts.permissions import IsTherapist
from apps.common.pagination import OffsetPagination
from apps.reports.patient_summaries.selection import (
    CURRENT_STATUSES,
    count_patients,
    select_summaries,
)
from apps.reports.patient_summaries.serializers import (
    PatientSummaryPageSerializer,
    PatientSummaryQuerySerializer,
)
from apps.reports.patient_summaries.summaries import build_patient_summaries


class PatientSummaryPagination(OffsetPagination):
    # Each page summarizes the whole caseload in order to sort it, so one large page is cheapest.
    max_limit = 1000


class PatientSummaryListView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(
        operation_id="patient_summaries_list",
        parameters=[
            PatientSummaryQuerySerializer,
            OpenApiParameter("limit", int),
            OpenApiParameter("offset", int),
        ],
        responses=PatientSummaryPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the therapist's patients: those to review first, each group by name."""
        query = PatientSummaryQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        status = query.validated_data.get("status")
        statuses = {status} if status else CURRENT_STATUSES

        therapist = get_request_user(request)
        # Archived patients accumulate without bound, so they are summarized only on request.
        summaries = build_patient_summaries(therapist, statuses | CURRENT_STATUSES)
        matches = select_summaries(
            summaries,
            search_query=query.validated_data.get("q", ""),
            statuses=statuses,
            needs_review=query.validated_data.get("needs_review"),
        )
        paginator = PatientSummaryPagination()
        page: dict[str, object] = {
            "results": paginator.paginate_queryset(matches, request),
            "next": paginator.get_next_link(),
            "counts": count_patients(therapist, summaries),
        }
        return Response(PatientSummaryPageSerializer(page).data)
