from deedbook.errors import InvalidFieldError
from deedbook.inspections.models import Inspection
from deedbook.inspections.schemas import InspectionRecord, InspectionWrite
from deedbook.sync.collection import Collection
from deedbook.sync.writer import AccountWriter, get_changed_values


def require_draft(inspection: Inspection | None, field_name: str) -> None:
    if inspection is not None and inspection.status == "completed":
        message = f"Inspection id={inspection.id} has status=completed"
        raise InvalidFieldError(field_name, "inspection_completed", message)


class InspectionCollection(Collection[Inspection, InspectionWrite, InspectionRecord]):
    model = Inspection
    write_schema = InspectionWrite
    record_schema = InspectionRecord
    limited_date_columns = ("date",)

    def validate_write(
        self, writer: AccountWriter, write: InspectionWrite, row: Inspection | None
    ) -> None:
        """A completed inspection accepts a change of status and nothing else."""
        if row and get_changed_values(row, write.model_dump(exclude={"status", "updated_at"})):
            require_draft(row, "status")


INSPECTIONS = InspectionCollection()
