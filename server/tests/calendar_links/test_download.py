"""Every test uses the stand-in resolver and transport, so none opens a connection."""

import gzip
import logging
from datetime import timedelta

import pytest

from deedbook.calendar_links import download
from deedbook.calendar_links.download import MAX_FEED_BYTES, download_feed
from deedbook.calendar_links.errors import FeedError, FeedFailure
from dev.stand_ins.feed_network import FEED_HOST, PUBLIC_ADDRESS, FeedResponse, MemoryFeedNetwork
from tests.support import NOW

URL = f"https://{FEED_HOST}/feed?s=secret"


@pytest.fixture
def network():
    return MemoryFeedNetwork({"feed": FeedResponse(b"calendar")})


def get_error(network, url=URL):
    with pytest.raises(FeedError) as error_info:
        download_feed(url, network, NOW)
    return error_info.value


def build_redirect(location):
    return FeedResponse(status_code=302, headers={"Location": location})


def test_webcal_link_is_requested_over_https_at_the_checked_address(network):
    download_feed(f"webcal://{FEED_HOST}/feed", network, NOW)

    assert network.last_request.url == f"https://{PUBLIC_ADDRESS}/feed"


def test_request_keeps_the_host_name_for_tls_and_routing(network):
    download_feed(URL, network, NOW)

    request = network.last_request
    assert (request.extensions["sni_hostname"], request.headers["Host"]) == (FEED_HOST, FEED_HOST)


def test_user_agent_names_the_app(network):
    download_feed(URL, network, NOW)

    assert "Deedbook" in network.last_request.headers["User-Agent"]


@pytest.mark.parametrize(
    "address",
    [
        "127.0.0.1",
        "10.0.0.1",
        "192.168.0.1",
        "169.254.0.1",
        "100.64.0.1",
        "0.0.0.0",
        "224.0.0.1",
        "::1",
        "fe80::1",
        "fd00::1",
        "::ffff:127.0.0.1",
        "64:ff9b::a00:1",
    ],
)
def test_host_with_a_non_public_address_gets_no_request(network, address):
    network.addresses[FEED_HOST].append(address)

    assert get_error(network).failure is FeedFailure.FORBIDDEN_ADDRESS
    assert network.last_request is None


@pytest.mark.parametrize("location", ["https://internal.example/feed", f"http://{FEED_HOST}/feed"])
def test_redirect_to_a_forbidden_address_is_refused(network, location):
    network.addresses["internal.example"] = ["10.0.0.1"]
    network.responses["feed"] = build_redirect(location)

    assert get_error(network).failure is FeedFailure.FORBIDDEN_ADDRESS


def test_relative_redirect_is_followed(network):
    network.responses["old"] = build_redirect("/feed")

    assert download_feed(f"https://{FEED_HOST}/old", network, NOW) == b"calendar"


def test_gzip_body_is_decompressed(network):
    network.responses["feed"] = FeedResponse(
        gzip.compress(b"calendar"), headers={"Content-Encoding": "gzip"}
    )

    assert download_feed(URL, network, NOW) == b"calendar"


@pytest.mark.parametrize(
    ("response", "expected"),
    [
        (build_redirect("/feed"), FeedFailure.TOO_MANY_REDIRECTS),
        (FeedResponse(status_code=404), FeedFailure.LINK_REFUSED),
        (FeedResponse(status_code=500), FeedFailure.UNREACHABLE),
        (FeedResponse(bytes(MAX_FEED_BYTES + 1)), FeedFailure.TOO_LARGE),
        (
            FeedResponse(
                gzip.compress(bytes(MAX_FEED_BYTES + 1)), headers={"Content-Encoding": "gzip"}
            ),
            FeedFailure.TOO_LARGE,
        ),
    ],
)
def test_unusable_response_gives_its_failure(network, response, expected):
    network.responses["feed"] = response

    assert get_error(network).failure is expected


def test_slow_response_times_out(network, monkeypatch):
    monkeypatch.setattr(download, "TOTAL_TIMEOUT_SECONDS", 0.01)
    network.responses["feed"] = FeedResponse(delay_seconds=60)

    assert get_error(network).failure is FeedFailure.UNREACHABLE


@pytest.mark.parametrize("value", ["3600", "Fri, 08 Jan 2027 11:00:00 GMT"])
def test_retry_after_is_read(network, value):
    network.responses["feed"] = FeedResponse(status_code=429, headers={"Retry-After": value})

    assert get_error(network).retry_at == NOW + timedelta(hours=1)


def test_link_is_not_logged(network, caplog):
    caplog.set_level(logging.DEBUG)

    download_feed(URL, network, NOW)

    assert "secret" not in caplog.text
