from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from unittest.mock import DEFAULT, Mock

import pytest

from deedbook.auto_post import jobs
from tests.auto_post.support import (
    FEBRUARY_COSTS,
    FEBRUARY_RENT,
    create_posting_property,
    list_posted_amounts,
    list_posted_dates,
    list_posted_records,
    run_auto_post,
)
from tests.support import delete_record, set_subscription, update_record


def test_month_of_the_switch_is_not_posted(client, property_record):
    run_auto_post(client, "2027-01-31T12:00:00Z")

    assert list_posted_amounts(client) == []


def test_repeated_run_posts_one_rent_and_one_cost_row(client, property_record):
    run_auto_post(client)
    run_auto_post(client)

    assert list_posted_amounts(client) == [FEBRUARY_COSTS, FEBRUARY_RENT]


def test_concurrent_runs_post_once(caplog, client, services, property_record):
    services.clock.set_now(datetime(2027, 2, 1, tzinfo=UTC))

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(jobs.post_monthly_figures, [services] * 4))

    assert list_posted_amounts(client) == [FEBRUARY_COSTS, FEBRUARY_RENT]
    assert "Auto-post failed" not in caplog.text


@pytest.mark.parametrize(
    ("time_zone", "now", "expected_dates"),
    [
        ("Africa/Johannesburg", "2027-01-31T21:59:00Z", []),
        ("Africa/Johannesburg", "2027-01-31T22:00:00Z", ["2027-02-01"]),
        ("America/Los_Angeles", "2027-02-01T07:59:00Z", []),
        ("America/Los_Angeles", "2027-02-01T08:00:00Z", ["2027-02-01"]),
    ],
)
def test_month_starts_at_local_midnight(client, property_record, time_zone, now, expected_dates):
    client.put("/profile", json={"timeZone": time_zone})

    run_auto_post(client, now)

    assert list_posted_dates(client) == expected_dates


def test_run_after_downtime_posts_each_missed_month(client, property_record):
    run_auto_post(client, "2027-03-04T00:00:00Z")

    assert list_posted_dates(client) == ["2027-02-01", "2027-03-01"]


def test_deleted_row_stays_deleted(client, property_record):
    run_auto_post(client)
    delete_record(client, "transactions", list_posted_records(client)[0])

    run_auto_post(client)

    assert list_posted_amounts(client) == [FEBRUARY_RENT]


def test_zero_amount_posts_nothing(client):
    create_posting_property(client, monthlyCosts="0")

    run_auto_post(client)

    assert list_posted_amounts(client) == [FEBRUARY_RENT]


def test_posting_pauses_without_subscription(client, property_record):
    set_subscription(client, "none")

    run_auto_post(client)

    assert list_posted_amounts(client) == []


def test_renewal_posts_the_paused_months(client, property_record):
    set_subscription(client, "none")
    run_auto_post(client)

    set_subscription(client, "active")
    run_auto_post(client, "2027-03-10T00:00:00Z")

    assert list_posted_dates(client) == ["2027-02-01", "2027-03-01"]


def test_months_with_the_switch_off_are_skipped(client, property_record):
    update_record(client, "properties", property_record, autoPostMonthly=False)
    run_auto_post(client, "2027-02-10T00:00:00Z")
    update_record(client, "properties", property_record, autoPostMonthly=True)

    run_auto_post(client, "2027-03-01T00:00:00Z")

    assert list_posted_dates(client) == ["2027-03-01"]


def test_posting_stops_at_the_sale_date(client):
    create_posting_property(client, saleDate="2027-02-20")

    run_auto_post(client, "2027-04-01T00:00:00Z")

    assert list_posted_dates(client) == ["2027-02-01"]


def test_deleted_property_posts_nothing(client, property_record):
    delete_record(client, "properties", property_record)

    run_auto_post(client)

    assert list_posted_amounts(client) == []


def test_failure_of_one_account_does_not_stop_the_next(monkeypatch, client, other_client):
    create_posting_property(client)
    create_posting_property(other_client)
    failing_once = Mock(wraps=jobs.post_due_months, side_effect=[RuntimeError(), DEFAULT])
    monkeypatch.setattr(jobs, "post_due_months", failing_once)

    run_auto_post(client)

    assert list_posted_amounts(client) + list_posted_amounts(other_client) == [
        FEBRUARY_COSTS,
        FEBRUARY_RENT,
    ]
