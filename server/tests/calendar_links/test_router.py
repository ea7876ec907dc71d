import pytest

from dev.demo.bookings import build_feed
from dev.stand_ins.feed_network import FeedResponse
from tests.calendar_links.support import (
    build_entry,
    build_link,
    create_link,
    list_bookings,
    sync_body,
)
from tests.support import get_field_errors, set_subscription, update_record

FEED = build_feed(build_entry())


@pytest.mark.parametrize(
    "url",
    [
        "http://calendars.example/feed",
        "file:///feed.ics",
        "https://",
        "feed",
        "https://calendars.example:99999/",
    ],
)
def test_invalid_url_returns_422(client, property_record, url):
    response = client.post("/calendar-links", json=build_link(property_record, url=url))

    assert list(get_field_errors(response)) == ["url"]


def test_second_link_to_the_same_feed_returns_422(client, property_record, link):
    body = build_link(property_record, url="webcal://calendars.example/feed")

    assert get_field_errors(client.post("/calendar-links", json=body)) == {"url": "duplicate_link"}


def test_sync_of_foreign_link_returns_404(other_client, link):
    assert other_client.post(f"/calendar-links/{link['id']}/sync").status_code == 404


def test_successful_sync_clears_the_error(client, link):
    sync_body(client, link, b"<html>")

    stored = sync_body(client, link, FEED)

    assert (stored["status"], stored["lastError"]) == ("ok", None)


@pytest.mark.parametrize(
    "lines",
    [
        ["BEGIN:VEVENT", "DTSTART;TZID=Pacific:20270201T140000", "END:VEVENT"],
        [" folded text without a property"],
    ],
)
def test_unreadable_calendar_sets_the_error_state(client, link, lines):
    body = "\r\n".join(["BEGIN:VCALENDAR", *lines, "END:VCALENDAR"]).encode()

    assert sync_body(client, link, body)["status"] == "error"


def test_sync_waits_for_retry_after(client, link, services):
    services.feed_network.responses["feed"] = FeedResponse(
        status_code=429, headers={"Retry-After": "3600"}
    )
    client.post(f"/calendar-links/{link['id']}/sync")

    sync_body(client, link, FEED)

    assert list_bookings(client) == []


def test_no_database_connection_is_held_during_the_download(client, link, services, monkeypatch):
    connection_counts = []
    resolve_host = services.feed_network.resolve_host

    async def count_connections(host):
        connection_counts.append(services.engine.pool.checkedout())
        return await resolve_host(host)

    monkeypatch.setattr(services.feed_network, "resolve_host", count_connections)
    sync_body(client, link, FEED)

    assert connection_counts == [0]


def run_sync_job(client):
    client.put("/dev/calendars/feed", content=FEED)
    client.post("/dev/jobs/calendar-sync").raise_for_status()


def test_job_syncs_a_link_beside_a_failing_one(client, property_record, link):
    create_link(client, property_record, "missing")

    run_sync_job(client)

    assert len(list_bookings(client)) == 1


def test_job_skips_a_sold_property(client, property_record, link):
    update_record(client, "properties", property_record, saleDate="2027-01-01", salePrice="1")

    run_sync_job(client)

    assert list_bookings(client) == []


def test_job_skips_a_lapsed_account(client, link):
    set_subscription(client, "none")

    run_sync_job(client)

    assert list_bookings(client) == []
