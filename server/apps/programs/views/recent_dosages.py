from django.db.models import QuerySet
from rest_framework.generics import ListAPIView

from apps.accounts.authentication import get_request_user
from apps.accounts.permissions import IsTherapist
from apps.programs.models import RecentDosage
from apps.programs.serializers.dosage import ExerciseDosageSerializer


class RecentDosageListView(ListAPIView[RecentDosage]):
    """The dosage that the therapist last entered for each exercise, latest first."""

    permission_classes = [IsTherapist]
    queryset = RecentDosage.objects.none()
    serializer_class = ExerciseDosageSerializer

    def get_queryset(self) -> QuerySet[RecentDosage]:
        dosages = RecentDosage.objects.filter_by_viewer(get_request_user(self.request))
        return dosages.order_by("-updated_at", "id")
