"""Runs a server process on an inherited socket: `python -m tests.cluster.server FD`."""

import socket
import sys

import uvicorn

from dev.worker import create_worker_app

if __name__ == "__main__":
    listener = socket.socket(fileno=int(sys.argv[1]))
    uvicorn.Server(uvicorn.Config(create_worker_app())).run([listener])
