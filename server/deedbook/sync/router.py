from typing import Annotated

from fastapi import APIRouter, Query, Response, WebSocket, WebSocketDisconnect, status
from fastapi.websockets import WebSocketState
from pydantic import ValidationError
from pydantic_core import to_json
from sqlalchemy.exc import OperationalError

from deedbook.auth.dependencies import CurrentAccount
from deedbook.errors import NotFoundError, UnauthorizedError
from deedbook.services import ServicesDep
from deedbook.sync.cursor import CURSOR_PATTERN, INITIAL_CURSOR
from deedbook.sync.pull import SyncPage, read_page
from deedbook.sync.records import Records
from deedbook.sync.registry import COLLECTIONS
from deedbook.sync.schemas import DeletionList, DeletionResult
from deedbook.sync.socket import serve_revisions

router = APIRouter(prefix="/sync", tags=["sync"])


@router.get("", response_model=SyncPage)
def pull_changes(
    account: CurrentAccount,
    services: ServicesDep,
    since: Annotated[str, Query(pattern=CURSOR_PATTERN)] = INITIAL_CURSOR,
) -> Response:
    """Answers 409 if `since` predates a database restore."""
    page = read_page(services, account, since)
    return Response(to_json(page, by_alias=True), media_type="application/json")


@router.post("/deletions/{collection_name}")
def delete_records(
    collection_name: str, deletions: DeletionList, records: Records
) -> list[DeletionResult]:
    """The list form of each collection's DELETE. collection_name is a key of `changes`."""
    if collection_name not in COLLECTIONS:
        raise NotFoundError(f"collection_name={collection_name!r} does not exist")
    return records.delete_records(COLLECTIONS[collection_name], deletions)


@router.websocket("/events")
async def stream_revisions(websocket: WebSocket, services: ServicesDep) -> None:
    await websocket.accept()
    try:
        await serve_revisions(websocket, services)
    except* (ValidationError, UnauthorizedError, TimeoutError):
        await close_socket(websocket, status.WS_1008_POLICY_VIOLATION)
    except* OperationalError:
        await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)
    except* WebSocketDisconnect:
        pass


async def close_socket(websocket: WebSocket, code: int) -> None:
    if websocket.client_state is WebSocketState.CONNECTED:
        await websocket.close(code)
