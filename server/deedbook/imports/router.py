from typing import Annotated

from fastapi import APIRouter, Form, Response, UploadFile
from pydantic import ValidationError

from deedbook.auth.dependencies import SubscribedAccount
from deedbook.errors import ContentTooLargeError, InvalidFieldError
from deedbook.imports.schemas import MAX_IMPORT_BYTES, ImportMapping, ImportPreview
from deedbook.imports.worker import preview_file

router = APIRouter(prefix="/imports", tags=["imports"])


def parse_mapping(text: str) -> ImportMapping:
    try:
        return ImportMapping.model_validate_json(text)
    except ValidationError as error:
        detail = error.errors()[0]
        message = f"{detail['msg']} at loc={detail['loc']}"
        raise InvalidFieldError("mapping", "invalid_mapping", message) from error


@router.post("/preview", response_model=ImportPreview)
async def preview_import(
    file: UploadFile,
    account: SubscribedAccount,
    mapping: Annotated[str, Form(description="An ImportMapping as JSON.")] = "{}",
) -> Response:
    """Reads a CSV or XLSX file and stores nothing."""
    size_bytes = file.size or 0
    if size_bytes > MAX_IMPORT_BYTES:
        raise ContentTooLargeError(f"size_bytes={size_bytes} exceeds max_bytes={MAX_IMPORT_BYTES}")
    return await preview_file(file, parse_mapping(mapping))
