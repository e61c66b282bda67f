from rest_framework import status

from apps.common.errors import ApiError


class VersionConflictError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "version_conflict"

    def __init__(self, *, version: int, current_version: int) -> None:
        super().__init__(f"The request has version {version}; the current is {current_version}.")


class ProgramArchivedError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "program_archived"
    default_detail = "An archived program is read-only. Copy it into a draft."


class ProgramNotDraftError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "program_not_draft"
    default_detail = "Only a draft can be deleted."


class PrivateExercisesError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "template_has_private_exercises"
    default_detail = "The template has private exercises, so shareExercises must be true."


class UnshareableExercisesError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "template_has_unshareable_exercises"
    default_detail = "The template has another therapist's exercise that the clinic cannot see."
