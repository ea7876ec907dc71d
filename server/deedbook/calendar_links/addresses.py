"""A calendar link is an untrusted address; these rules decide where the server may connect."""

import re
from ipaddress import IPv6Address, ip_address

import httpx

MAX_PORT = 65535


def parse_feed_url(text: str) -> httpx.URL:
    """Returns the https form of an https or webcal URL. Errors omit text, which is a secret."""
    try:
        url = httpx.URL(re.sub(r"^webcals?://", "https://", text, flags=re.IGNORECASE))
        is_valid = url.scheme == "https" and url.host != "" and 0 <= (url.port or 0) <= MAX_PORT
    except (httpx.InvalidURL, UnicodeError):
        is_valid = False
    if not is_valid:
        raise ValueError("url is not an https:// or webcal:// URL")
    return url


def is_same_feed(url: str, other_url: str) -> bool:
    return parse_feed_url(url) == parse_feed_url(other_url)


def is_public_address(text: str) -> bool:
    address = ip_address(text)
    if isinstance(address, IPv6Address) and (address.is_site_local or address.sixtofour):
        return False
    # is_reserved covers the IPv6 prefixes that embed an IPv4 address.
    return address.is_global and not address.is_multicast and not address.is_reserved
