from starlette.middleware.base import RequestResponseEndpoint
from starlette.requests import Request
from starlette.responses import PlainTextResponse, Response

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data:; "
        "base-uri 'none'; frame-ancestors 'none'"
    ),
    "X-Content-Type-Options": "nosniff",
}


async def enforce_same_origin(request: Request, call_next: RequestResponseEndpoint) -> Response:
    """SQLAdmin has no CSRF protection, so a write must carry the console's own Origin."""
    # The scheme is not compared, because a proxy may terminate TLS.
    origin_host = request.headers.get("Origin", "").partition("://")[2]
    if request.method not in ("GET", "HEAD") and origin_host != request.url.netloc:
        return PlainTextResponse("The Origin header does not match the Host header", 403)
    response = await call_next(request)
    response.headers.update(SECURITY_HEADERS)
    return response
