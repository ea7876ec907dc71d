from typing import Any

from deedbook.import_batches.models import ImportBatch
from deedbook.import_batches.schemas import ImportBatchRecord, ImportBatchWrite
from deedbook.sync.collection import Collection
from deedbook.sync.writer import AccountWriter


class ImportBatchCollection(Collection[ImportBatch, ImportBatchWrite, ImportBatchRecord]):
    model = ImportBatch
    write_schema = ImportBatchWrite
    record_schema = ImportBatchRecord

    def build_values(
        self, writer: AccountWriter, write: ImportBatchWrite, row: ImportBatch | None
    ) -> dict[str, Any]:
        json_values = write.model_dump(mode="json", by_alias=True)
        return super().build_values(writer, write, row) | {
            "owner_ids": json_values["ownerIds"],
            "property_ids": json_values["propertyIds"],
            "booking_changes": json_values["bookingChanges"],
        }


IMPORT_BATCHES = ImportBatchCollection()
