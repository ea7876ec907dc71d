from typing import Literal

from deedbook.errors import InvalidFieldError
from deedbook.imports.schemas import ImportQuestion, SkipReason

FileErrorType = Literal[
    "missing_column",
    "no_rows",
    "too_many_columns",
    "too_many_records",
    "too_many_rows",
    "unpacked_too_large",
    "unreadable_file",
    "unsupported_format",
]


class InvalidFileError(InvalidFieldError):
    def __init__(self, error_type: FileErrorType, message: str) -> None:
        super().__init__("file", error_type, message)
        self._arguments = (error_type, message)

    def __reduce__(self) -> tuple[type["InvalidFileError"], tuple[FileErrorType, str]]:
        """Lets a worker process pickle the error."""
        return InvalidFileError, self._arguments


class NoRowsError(InvalidFileError):
    def __init__(self) -> None:
        super().__init__("no_rows", "The file has no row with a date and an amount")


class AmbiguousFileError(Exception):
    def __init__(self, question: ImportQuestion) -> None:
        self.question = question


class SkippedLineError(Exception):
    def __init__(self, reason: SkipReason) -> None:
        self.reason = reason
