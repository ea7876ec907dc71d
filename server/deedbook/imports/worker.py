"""Keeps a large file's parsing out of the server process, whose GIL and memory it would hold."""

import asyncio
from collections.abc import Iterator
from concurrent.futures import ProcessPoolExecutor, ThreadPoolExecutor
from multiprocessing import get_context
from pathlib import Path
from shutil import copyfileobj
from tempfile import TemporaryDirectory
from typing import BinaryIO

from fastapi import Response, UploadFile
from fastapi.responses import StreamingResponse
from pydantic_core import to_json

from deedbook.imports.preview import ZIP_SIGNATURE, build_preview
from deedbook.imports.schemas import ImportMapping

JSON_MEDIA_TYPE = "application/json"
CHUNK_BYTES = 64 * 1024
# Below these sizes, parsing takes about as long as starting a process, or less.
MIN_LARGE_CSV_BYTES = 768 * 1024
MIN_LARGE_XLSX_BYTES = 128 * 1024

small_file_queue = ThreadPoolExecutor(max_workers=1)
large_file_queue = ThreadPoolExecutor(max_workers=1)


def build_preview_json(content: bytes, mapping: ImportMapping) -> bytes:
    return to_json(build_preview(content, mapping), by_alias=True)


def replace_with_preview(path: Path, mapping: ImportMapping) -> None:
    path.write_bytes(build_preview_json(path.read_bytes(), mapping))


def iterate_chunks(file: BinaryIO) -> Iterator[bytes]:
    with file:
        while chunk := file.read(CHUNK_BYTES):
            yield chunk


def preview_small_file(file: BinaryIO, mapping: ImportMapping) -> Response:
    return Response(build_preview_json(file.read(), mapping), media_type=JSON_MEDIA_TYPE)


def preview_large_file(file: BinaryIO, mapping: ImportMapping) -> Response:
    with TemporaryDirectory() as directory:
        path = Path(directory, "import")
        with path.open("wb") as copy:
            copyfileobj(file, copy)
        with ProcessPoolExecutor(max_workers=1, mp_context=get_context("spawn")) as executor:
            executor.submit(replace_with_preview, path, mapping).result()
        # The open file stays readable after its directory is removed.
        return StreamingResponse(iterate_chunks(path.open("rb")), media_type=JSON_MEDIA_TYPE)


async def preview_file(file: UploadFile, mapping: ImportMapping) -> Response:
    """Responds with an ImportPreview. A request that waits in a queue holds no thread."""
    is_workbook = await file.read(len(ZIP_SIGNATURE)) == ZIP_SIGNATURE
    await file.seek(0)
    if (file.size or 0) < (MIN_LARGE_XLSX_BYTES if is_workbook else MIN_LARGE_CSV_BYTES):
        future = small_file_queue.submit(preview_small_file, file.file, mapping)
    else:
        future = large_file_queue.submit(preview_large_file, file.file, mapping)
    return await asyncio.wrap_future(future)
