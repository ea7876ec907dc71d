"""The WS /sync/events protocol: the client sends {accessToken}, then receives {revision}."""

import asyncio

from fastapi import WebSocket
from fastapi.concurrency import run_in_threadpool

from deedbook.auth.schemas import Token
from deedbook.auth.service import authenticate_token
from deedbook.schemas import ApiModel
from deedbook.services import Services
from deedbook.sync.events import RevisionBroadcaster

AUTHENTICATION_TIMEOUT_SECONDS = 10


class SocketAuthentication(ApiModel):
    access_token: Token


async def serve_revisions(websocket: WebSocket, services: Services) -> None:
    """Returns when the client disconnects. Raises TimeoutError after one token lifetime."""
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    token = SocketAuthentication.model_validate_json(message.get("text") or "").access_token
    account = await run_in_threadpool(authenticate_token, token, services)

    broadcaster: RevisionBroadcaster = websocket.app.state.broadcaster
    with broadcaster.subscribe_account(account.id) as revisions:
        # The revision is read again, because a write may have committed before the subscription.
        account = await run_in_threadpool(authenticate_token, token, services)
        revisions.put_nowait(account.revision)
        lifetime_seconds = services.settings.access_token_lifetime_seconds
        async with asyncio.timeout(lifetime_seconds), asyncio.TaskGroup() as tasks:
            sender = tasks.create_task(send_revisions(websocket, revisions))
            await websocket.receive()
            sender.cancel()


async def send_revisions(websocket: WebSocket, revisions: asyncio.Queue[int]) -> None:
    while True:
        await websocket.send_json({"revision": await revisions.get()})
