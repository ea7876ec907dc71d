"""Runs a server process on the tests' database: `python -m tests.cluster.server FD MEDIA_PATH`."""

import os
import socket
import sys
from pathlib import Path

import uvicorn

from deedbook.database import connect_database
from dev.app import create_dev_app
from dev.services import create_dev_services

if __name__ == "__main__":
    engine = connect_database(os.environ["DATABASE_URL"])
    app = create_dev_app(create_dev_services(engine, Path(sys.argv[2]), scheduler_enabled=False))
    uvicorn.Server(uvicorn.Config(app)).run([socket.socket(fileno=int(sys.argv[1]))])
