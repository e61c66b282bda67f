from rest_framework import status

from apps.accounts.errors import FailedAttemptError
from apps.common.errors import ApiError


class InvalidInviteError(FailedAttemptError):
    default_code = "invite_invalid"
    default_detail = "The invite code is unknown, expired, revoked or already used."


class PatientArchivedError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "patient_archived"
    default_detail = "The patient is archived. Restore the patient first."


class InviteNotPendingError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "invite_not_pending"
    default_detail = "The patient has no pending invite. Issue a new one."


class PatientEmailMissingError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "patient_email_missing"
    default_detail = "The patient has no email address to send the invite to."
