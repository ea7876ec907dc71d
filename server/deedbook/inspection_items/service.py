from deedbook.inspection_items.models import InspectionItem
from deedbook.inspection_items.schemas import InspectionItemRecord, InspectionItemWrite
from deedbook.inspections.models import Inspection
from deedbook.inspections.service import require_draft
from deedbook.sync.collection import Collection
from deedbook.sync.writer import AccountWriter


class InspectionItemCollection(
    Collection[InspectionItem, InspectionItemWrite, InspectionItemRecord]
):
    model = InspectionItem
    write_schema = InspectionItemWrite
    record_schema = InspectionItemRecord

    def validate_write(
        self, writer: AccountWriter, write: InspectionItemWrite, row: InspectionItem | None
    ) -> None:
        require_draft(writer.find_row(Inspection, write.inspection_id), "inspection_id")
        if row is not None and row.inspection_id != write.inspection_id:
            self.validate_delete(writer, row)

    def validate_delete(self, writer: AccountWriter, row: InspectionItem) -> None:
        require_draft(writer.find_row(Inspection, row.inspection_id), "inspection_id")


INSPECTION_ITEMS = InspectionItemCollection()
