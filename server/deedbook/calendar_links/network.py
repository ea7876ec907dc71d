import asyncio
import socket
from typing import Protocol

import httpx


class FeedNetwork(Protocol):
    async def resolve_host(self, host: str) -> list[str]:
        """Returns at least one IP address, or raises OSError."""
        ...

    def create_transport(self) -> httpx.AsyncBaseTransport: ...


class SystemFeedNetwork:
    def __init__(self) -> None:
        self._ssl_context = httpx.create_ssl_context()

    async def resolve_host(self, host: str) -> list[str]:
        results = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
        return [str(socket_address[0]) for *_, socket_address in results]

    def create_transport(self) -> httpx.AsyncBaseTransport:
        return httpx.AsyncHTTPTransport(verify=self._ssl_context)
