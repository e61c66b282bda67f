from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import AccountAuthentication, get_request_user
from apps.reports.export.records import collect_user_records
from apps.reports.export.serializers import DataExportSerializer


class DataExportView(APIView):
    # An archived patient may still export their data.
    authentication_classes = [AccountAuthentication]

    @extend_schema(responses=DataExportSerializer)
    def get(self, request: Request) -> Response:
        """Export the caller's data. Media files are linked with URLs that expire."""
        records = collect_user_records(get_request_user(request))
        return Response(DataExportSerializer(records, context={"request": request}).data)
