from apps.common.limits import MAX_VIDEO_BYTES

# The largest file plus its multipart boundaries and headers.
MAX_UPLOAD_BODY_BYTES = MAX_VIDEO_BYTES + 16 * 1024
