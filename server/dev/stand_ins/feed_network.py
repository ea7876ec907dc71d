import asyncio
from dataclasses import dataclass, field

import httpx

FEED_HOST = "calendars.example"
# Any public address passes the server's check. The mock transport opens no connection to it.
PUBLIC_ADDRESS = "93.184.216.34"


@dataclass(frozen=True)
class FeedResponse:
    body: bytes = b""
    status_code: int = 200
    headers: dict[str, str] = field(default_factory=dict)
    delay_seconds: float = 0


class MemoryFeedNetwork:
    """Serves responses[name] as https://calendars.example/<name>, without DNS or sockets."""

    def __init__(self, responses: dict[str, FeedResponse]) -> None:
        self.addresses = {FEED_HOST: [PUBLIC_ADDRESS]}
        self.responses = responses
        self.last_request: httpx.Request | None = None

    async def resolve_host(self, host: str) -> list[str]:
        if host not in self.addresses:
            raise OSError(f"host={host} is unknown to the calendar stand-in")
        return self.addresses[host]

    def create_transport(self) -> httpx.AsyncBaseTransport:
        return httpx.MockTransport(self.handle_request)

    async def handle_request(self, request: httpx.Request) -> httpx.Response:
        self.last_request = request
        response = self.responses.get(request.url.path.lstrip("/"), FeedResponse(status_code=404))
        await asyncio.sleep(response.delay_seconds)
        return httpx.Response(
            response.status_code, headers=response.headers, stream=httpx.ByteStream(response.body)
        )
