"""Schemathesis generates valid and invalid requests from openapi.json."""

import os
from pathlib import Path

import schemathesis
from hypothesis import HealthCheck, settings

EXAMPLE_COUNT = int(os.environ.get("EXAMPLE_COUNT", "10"))

schema = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.json")
schema.config.phases.coverage.enabled = "EXAMPLE_COUNT" in os.environ


@schema.parametrize()
@settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_request_never_returns_500(case, app, client):
    response = case.call(app=app, headers={"Authorization": client.headers["Authorization"]})

    assert response.status_code != 500
