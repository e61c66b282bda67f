from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_request_user
from apps.common.views import validate_body
from apps.media.serializers import MediaUploadSerializer
from apps.media.services import create_media_file


class MediaUploadView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(request=MediaUploadSerializer, responses={201: MediaUploadSerializer})
    def post(self, request: Request) -> Response:
        """Store an image or a video, and return the key that attaches it.

        The error codes of `file` are `empty`, `file_type_unsupported`, `file_corrupt`,
        `image_too_large`, `too_many_pixels`, `video_too_large` and `video_too_long`.
        A body above the video limit gets 413 before it is read.
        """
        upload = validate_body(MediaUploadSerializer, request)["file"]
        media_file = create_media_file(owner=get_request_user(request), upload=upload)
        return Response(MediaUploadSerializer(media_file).data, status.HTTP_201_CREATED)
