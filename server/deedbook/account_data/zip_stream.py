from collections.abc import Iterable, Iterator
from datetime import datetime
from typing import NamedTuple
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo


class ZipEntry(NamedTuple):
    path: str
    chunks: Iterable[bytes]
    compression: int = ZIP_DEFLATED


class OutputBuffer:
    """Has no seek method, so ZipFile never rewrites bytes that were already sent."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, chunk: bytes) -> int:
        self._chunks.append(chunk)
        return len(chunk)

    def flush(self) -> None:
        pass

    def close(self) -> None:
        pass

    def drain_bytes(self) -> bytes:
        content = b"".join(self._chunks)
        self._chunks.clear()
        return content


def stream_zip(entries: Iterable[ZipEntry], modified_at: datetime) -> Iterator[bytes]:
    """Holds one chunk of one entry in memory at a time."""
    buffer = OutputBuffer()
    with ZipFile(buffer, "w") as archive:
        for entry in entries:
            header = ZipInfo(entry.path, modified_at.timetuple()[:6])
            header.compress_type = entry.compression
            with archive.open(header, "w") as target:
                for chunk in entry.chunks:
                    target.write(chunk)
                    yield buffer.drain_bytes()
    yield buffer.drain_bytes()
