import asyncio
import zlib
from contextlib import aclosing, suppress
from datetime import UTC, datetime, timedelta
from email.utils import parsedate_to_datetime

import httpx

from deedbook.calendar_links.addresses import is_public_address, parse_feed_url
from deedbook.calendar_links.errors import FeedError, FeedFailure
from deedbook.calendar_links.network import FeedNetwork

TOTAL_TIMEOUT_SECONDS = 15.0
MAX_REDIRECT_COUNT = 5
MAX_FEED_BYTES = 5 * 1024 * 1024
MAX_RETRY_DELAY = timedelta(days=1)
REQUEST_HEADERS = {
    "User-Agent": "Deedbook/1.0 (calendar sync)",
    "Accept": "text/calendar, */*;q=0.5",
    "Accept-Encoding": "gzip",
}
GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS


def download_feed(url: str, network: FeedNetwork, now: datetime) -> bytes:
    """Raises FeedError. It has no cause, because a cause could put the URL in a log."""
    try:
        # httpx limits each read; only a cancellable task can limit the total time.
        return asyncio.run(
            asyncio.wait_for(follow_redirects(url, network, now), TOTAL_TIMEOUT_SECONDS)
        )
    except (OSError, httpx.HTTPError):
        raise FeedError(FeedFailure.UNREACHABLE) from None
    except (ValueError, httpx.InvalidURL):
        raise FeedError(FeedFailure.FORBIDDEN_ADDRESS) from None
    except zlib.error:
        raise FeedError(FeedFailure.INCOMPLETE) from None


async def follow_redirects(url_text: str, network: FeedNetwork, now: datetime) -> bytes:
    for _ in range(MAX_REDIRECT_COUNT + 1):
        url = parse_feed_url(url_text)
        request = await build_pinned_request(url, network)
        # The transport is used without httpx.AsyncClient, which logs each URL.
        async with (
            network.create_transport() as transport,
            aclosing(await transport.handle_async_request(request)) as response,
        ):
            if not response.has_redirect_location:
                check_status(response, now)
                return await read_body(response)
            url_text = str(url.join(response.headers["Location"]))
    raise FeedError(FeedFailure.TOO_MANY_REDIRECTS)


async def build_pinned_request(url: httpx.URL, network: FeedNetwork) -> httpx.Request:
    """Targets the checked IP address, so a second DNS answer cannot redirect the request."""
    host = url.raw_host.decode("ascii")
    addresses = await network.resolve_host(host)
    if not all(is_public_address(address) for address in addresses):
        raise FeedError(FeedFailure.FORBIDDEN_ADDRESS)
    return httpx.Request(
        "GET",
        url.copy_with(host=addresses[0]),
        headers=REQUEST_HEADERS | {"Host": url.netloc.decode("ascii")},
        extensions={"sni_hostname": host},
    )


def check_status(response: httpx.Response, now: datetime) -> None:
    if response.is_success:
        return
    retry_at = parse_retry_after(response.headers.get("Retry-After", ""), now)
    if retry_at or response.status_code == httpx.codes.TOO_MANY_REQUESTS:
        raise FeedError(FeedFailure.RATE_LIMITED, retry_at)
    raise FeedError(
        FeedFailure.LINK_REFUSED if response.is_client_error else FeedFailure.UNREACHABLE
    )


def parse_retry_after(value: str, now: datetime) -> datetime | None:
    """value is a number of seconds or an HTTP date (RFC 9110)."""
    with suppress(ValueError, OverflowError):
        if value.isdecimal():
            return now + min(timedelta(seconds=int(value)), MAX_RETRY_DELAY)
        return min(parsedate_to_datetime(value).astimezone(UTC), now + MAX_RETRY_DELAY)
    return None


async def read_body(response: httpx.Response) -> bytes:
    body = bytearray()
    async for chunk in response.aiter_raw():
        body += chunk
        if len(body) > MAX_FEED_BYTES:
            raise FeedError(FeedFailure.TOO_LARGE)
    if response.headers.get("Content-Encoding", "").lower() != "gzip":
        return bytes(body)
    content = zlib.decompressobj(GZIP_WINDOW_BITS).decompress(body, MAX_FEED_BYTES + 1)
    if len(content) > MAX_FEED_BYTES:
        raise FeedError(FeedFailure.TOO_LARGE)
    return content
