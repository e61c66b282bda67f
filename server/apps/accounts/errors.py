from rest_framework import status
from rest_framework.exceptions import AuthenticationFailed, Throttled

from apps.common.errors import ApiError


class FailedAttemptError(ApiError):
    """Base class of the errors that count toward an attempt limit."""


class InvalidCredentialsError(FailedAttemptError):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "invalid_credentials"
    default_detail = "No account matches the email or username and the password."


class IncorrectPasswordError(FailedAttemptError):
    default_code = "password_incorrect"
    default_detail = "The current password is incorrect."


class InvalidEmailCodeError(FailedAttemptError):
    default_code = "code_invalid"
    default_detail = "The code is incorrect, expired or already used."


class InvalidClinicCodeError(FailedAttemptError):
    default_code = "invite_invalid"
    default_detail = "The clinic code is unknown, expired or already used."


class TooManyAttemptsError(Throttled):
    default_code = "too_many_attempts"


class InvalidTokenError(AuthenticationFailed):
    default_code = "token_invalid"
    default_detail = "The token is malformed, expired or revoked."


class AlreadyInClinicError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "already_in_clinic"
    default_detail = "The therapist already belongs to a clinic."


class LastAdminError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "last_admin"
    default_detail = "A clinic needs at least one admin."


class ProfileRequiredError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "profile_required"
    default_detail = "This operation requires a profile. Call PUT /me/profile first."
