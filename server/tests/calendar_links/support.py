import json
from datetime import date
from pathlib import Path

from dev.demo.bookings import build_feed
from tests.support import build_record, create_record, list_live_records

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
CASES = json.loads((FIXTURE_DIRECTORY / "expected.json").read_text())["cases"]


def build_link(property_record, name="feed", **fields):
    defaults = build_record(
        propertyId=property_record["id"], platform="airbnb", url=f"https://calendars.example/{name}"
    )
    return defaults | fields


def create_link(client, property_record, name="feed", **fields):
    return create_record(client, "calendar-links", build_link(property_record, name, **fields))


def build_entry(uid="stay-1", start="2027-02-01", end="2027-02-05", title="Reserved"):
    return uid, date.fromisoformat(start), date.fromisoformat(end), title


def sync_body(client, link, body):
    """Publishes body as the link's feed, syncs it and returns the stored link."""
    client.put(f"/dev/calendars/{link['url'].rpartition('/')[2]}", content=body).raise_for_status()
    return client.post(f"/calendar-links/{link['id']}/sync").raise_for_status().json()


def sync_entries(client, link, *entries):
    sync_body(client, link, build_feed(*entries))
    return list_bookings(client)


def sync_fixture(client, link, file_name, sync_date="2027-01-08"):
    client.put("/dev/clock", json={"now": f"{sync_date}T08:00:00Z"})
    return sync_body(client, link, (FIXTURE_DIRECTORY / file_name).read_bytes())


def list_bookings(client):
    return sorted(list_live_records(client, "bookings"), key=lambda booking: booking["start"])
