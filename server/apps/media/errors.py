from apps.common.errors import FieldError


class InvalidFileError(FieldError):
    def __init__(self, message: str, *, code: str) -> None:
        super().__init__("file", code, message)
