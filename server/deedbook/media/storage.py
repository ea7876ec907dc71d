"""The files on disk, at MEDIA_DIRECTORY/<account id>/<media id>."""

import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from deedbook.settings import Settings


def get_staging_directory(settings: Settings) -> Path:
    return settings.media_directory / "staging"


def get_account_directory(settings: Settings, account_id: UUID) -> Path:
    return settings.media_directory / str(account_id)


def get_media_path(settings: Settings, account_id: UUID, media_id: UUID) -> Path:
    return get_account_directory(settings, account_id) / str(media_id)


@contextmanager
def stage_file(settings: Settings, source: BinaryIO) -> Iterator[Path]:
    """Yields a durable copy of source, which is removed unless publish_file has moved it."""
    staged_path = get_staging_directory(settings) / str(uuid4())
    staged_path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    try:
        with staged_path.open("wb") as target:
            shutil.copyfileobj(source, target)
            target.flush()
            os.fsync(target.fileno())
        yield staged_path
    finally:
        staged_path.unlink(missing_ok=True)


def publish_file(staged_path: Path, media_path: Path) -> None:
    """The rename is atomic, so a reader finds the whole file or none."""
    media_path.parent.mkdir(mode=0o700, exist_ok=True)
    staged_path.replace(media_path)
    directory_descriptor = os.open(media_path.parent, os.O_RDONLY)
    try:
        os.fsync(directory_descriptor)
    finally:
        os.close(directory_descriptor)


def delete_account_files(settings: Settings, account_id: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(get_account_directory(settings, account_id))
