from uuid import UUID

from fastapi import APIRouter

from deedbook.goals.schemas import GoalRecord, GoalWrite
from deedbook.goals.service import GOALS
from deedbook.sync.records import Records
from deedbook.sync.schemas import DeletionTimestamp, WriteList, WriteResult

router = APIRouter(prefix="/goals", tags=["goals"])


@router.post("")
def create_goal(write: GoalWrite, records: Records) -> GoalRecord:
    return records.create_record(GOALS, write)


@router.put("")
def put_goals(writes: WriteList[GoalWrite], records: Records) -> list[WriteResult[GoalRecord]]:
    return records.put_records(GOALS, writes)


@router.put("/{record_id}")
def put_goal(record_id: UUID, write: GoalWrite, records: Records) -> GoalRecord:
    return records.put_record(GOALS, record_id, write)


@router.delete("/{record_id}")
def delete_goal(record_id: UUID, updated_at: DeletionTimestamp, records: Records) -> GoalRecord:
    return records.delete_record(GOALS, record_id, updated_at)
