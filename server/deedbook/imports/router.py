from threading import Lock
from typing import Annotated

from fastapi import APIRouter, Form, UploadFile
from pydantic import ValidationError

from deedbook.auth.dependencies import SubscribedAccount
from deedbook.errors import ContentTooLargeError, InvalidFieldError
from deedbook.imports.preview import build_preview
from deedbook.imports.schemas import MAX_IMPORT_BYTES, ImportMapping, ImportPreview

# Parsing is CPU-bound, so parallel parses in one process would only add up their memory.
parsing_lock = Lock()

router = APIRouter(prefix="/imports", tags=["imports"])


def parse_mapping(text: str) -> ImportMapping:
    try:
        return ImportMapping.model_validate_json(text)
    except ValidationError as error:
        detail = error.errors()[0]
        message = f"{detail['msg']} at loc={detail['loc']}"
        raise InvalidFieldError("mapping", "invalid_mapping", message) from error


@router.post("/preview")
def preview_import(
    file: UploadFile,
    account: SubscribedAccount,
    mapping: Annotated[str, Form(description="An ImportMapping as JSON.")] = "{}",
) -> ImportPreview:
    """Reads a CSV or XLSX file and stores nothing."""
    if file.size and file.size > MAX_IMPORT_BYTES:
        raise ContentTooLargeError(f"size_bytes={file.size} exceeds max_bytes={MAX_IMPORT_BYTES}")
    with parsing_lock:
        return build_preview(file.file.read(), parse_mapping(mapping))
