from drf_spectacular.utils import extend_schema, inline_serializer
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import AccountAuthentication, get_request_user


class DeletionSummaryView(APIView):
    # An archived patient can still delete their account.
    authentication_classes = [AccountAuthentication]

    @extend_schema(
        responses=inline_serializer(
            "DeletionSummary", {"patient_count": serializers.IntegerField()}
        )
    )
    def get(self, request: Request) -> Response:
        """Count the patients, archived ones included, who are deleted with this account."""
        return Response({"patient_count": get_request_user(request).patients.count()})
