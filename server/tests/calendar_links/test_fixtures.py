"""Runs every case of fixtures/expected.json through the API."""

import pytest

from tests.calendar_links.support import CASES, list_bookings, sync_fixture

FILES = [(name, file, case) for case in CASES.values() for name, file in case["files"].items()]
VALID_FILES = [pytest.param(*entry, id=entry[0]) for entry in FILES if "events" in entry[1]]
INVALID_FILE_NAMES = [name for name, file, _ in FILES if "error" in file]
RESYNC_CASE_NAMES = [name for name, case in CASES.items() if "records_after_sync" in case]


def is_booking_com(uid):
    return (uid or "").endswith("@booking.com")


def get_expected_status(uid, classification):
    return "blocked" if classification == "blocked" or is_booking_com(uid) else "pending_review"


def get_expected_reason(record):
    if record["classification"] == "cancelled":
        return "cancelled"
    return record["review_reason"] or (
        "stay_or_closure" if is_booking_com(record["initial_uid"]) else None
    )


def sync_case(client, link, case):
    """Returns the UID that each booking was created with, by booking id."""
    initial_uids = {}
    for file_name, file in case["files"].items():
        sync_fixture(client, link, file_name, file["sync_date"])
        initial_uids = {
            row["id"]: row["externalUid"] for row in list_bookings(client)
        } | initial_uids
    return initial_uids


@pytest.mark.parametrize(("file_name", "file", "case"), VALID_FILES)
def test_first_import(client, link, file_name, file, case):
    client.put("/profile", json={"timeZone": case.get("property_time_zone", "Africa/Johannesburg")})

    sync_fixture(client, link, file_name, file["sync_date"])

    assert [
        (row["externalUid"], row["start"], row["end"], row["nights"], row["status"])
        for row in list_bookings(client)
    ] == [
        (
            event["uid"],
            event["start"],
            event["end"],
            event["nights"],
            get_expected_status(event["uid"], event["classification"]),
        )
        for event in sorted(file["events"], key=lambda event: event["start"])
        if event["classification"] != "cancelled"
    ]


@pytest.mark.parametrize("file_name", INVALID_FILE_NAMES)
def test_invalid_response_sets_error_state(client, link, file_name):
    assert sync_fixture(client, link, file_name)["status"] == "error"


@pytest.mark.parametrize("case_name", RESYNC_CASE_NAMES)
def test_resync(client, link, case_name):
    initial_uids = sync_case(client, link, CASES[case_name])

    assert [
        (initial_uids[row["id"]], row["start"], row["end"], row["status"], row["reviewReason"])
        for row in list_bookings(client)
    ] == [
        (
            record["initial_uid"],
            record["start"],
            record["end"],
            get_expected_status(record["initial_uid"], record["classification"]),
            get_expected_reason(record),
        )
        for record in CASES[case_name]["records_after_sync"]
    ]


@pytest.mark.parametrize("case_name", CASES)
def test_unchanged_feed_writes_no_booking(client, link, case_name):
    sync_case(client, link, CASES[case_name])
    expected = list_bookings(client)

    sync_fixture(client, link, list(CASES[case_name]["files"])[-1])

    assert list_bookings(client) == expected
