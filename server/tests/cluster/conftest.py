import os
import socket
import subprocess
import sys
from dataclasses import dataclass
from pathlib import Path

import httpx
import pytest

from tests.support import request_tokens

SERVER_DIRECTORY = Path(__file__).parents[2]
START_TIMEOUT_SECONDS = 90


@dataclass
class ServerProcess:
    process: subprocess.Popen
    client: httpx.Client
    log_path: Path


def start_server(settings, log_path):
    """The socket already listens, so a request waits until the process has started."""
    variables = {
        "DATABASE_URL": settings.database_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SCHEDULER_ENABLED": "false",
        "PYTHONUNBUFFERED": "1",
    }
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-m", "tests.cluster.server", str(listener.fileno())],
            cwd=SERVER_DIRECTORY,
            env=os.environ | variables,
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=log_file,
        )
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    return ServerProcess(
        process, httpx.Client(base_url=base_url, timeout=START_TIMEOUT_SECONDS), log_path
    )


@pytest.fixture
def servers(services, tmp_path):
    """Two processes on one database, with clients that share one access token."""
    servers = [start_server(services.settings, tmp_path / f"{index}.log") for index in range(2)]
    try:
        access_token = request_tokens(servers[0].client)["accessToken"]
        for server in servers:
            server.client.headers["Authorization"] = f"Bearer {access_token}"
            server.client.get("/health").raise_for_status()
        yield servers
    finally:
        for server in servers:
            server.process.kill()
            server.process.wait()
