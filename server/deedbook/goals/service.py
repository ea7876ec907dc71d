from typing import Any

from deedbook.errors import InvalidFieldError
from deedbook.goals.models import Goal
from deedbook.goals.schemas import GoalRecord, GoalWrite
from deedbook.sync.collection import Collection
from deedbook.sync.writer import AccountWriter


class GoalCollection(Collection[Goal, GoalWrite, GoalRecord]):
    model = Goal
    write_schema = GoalWrite
    record_schema = GoalRecord

    def build_values(
        self, writer: AccountWriter, write: GoalWrite, row: Goal | None
    ) -> dict[str, Any]:
        return super().build_values(writer, write, row) | {
            "currency": write.currency or (row or writer.account).currency,
            "start_date": write.start_date or (row.start_date if row else writer.today),
        }

    def validate_write(self, writer: AccountWriter, write: GoalWrite, row: Goal | None) -> None:
        if write.metric == "property_count" and write.target % 1 != 0:
            message = f"target={write.target} must be an integer for metric=property_count"
            raise InvalidFieldError("target", "fractional_count", message)


GOALS = GoalCollection()
