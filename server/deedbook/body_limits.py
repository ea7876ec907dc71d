from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from deedbook.imports.schemas import MAX_IMPORT_BYTES
from deedbook.media.schemas import MAX_FILE_BYTES

MAX_BODY_BYTES = 4 * 1024 * 1024
# Covers the boundaries, part headers and text fields around a file.
MULTIPART_OVERHEAD_BYTES = 16 * 1024

# The routes that accept more than MAX_BODY_BYTES. Each checks its file's exact size itself.
MAX_BODY_BYTES_BY_PATH = {
    "/imports/preview": MAX_IMPORT_BYTES + MULTIPART_OVERHEAD_BYTES,
    "/media": MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
}


class BodyLimitMiddleware:
    """Answers 413 as soon as Content-Length or the bytes received exceed the path's limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        path = scope.get("path", "").removeprefix(scope.get("root_path", ""))
        max_body_bytes = MAX_BODY_BYTES_BY_PATH.get(path, MAX_BODY_BYTES)
        await RequestBodyLimitMiddleware(self.app, max_body_bytes)(scope, receive, send)
