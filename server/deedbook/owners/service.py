from typing import Any

from deedbook.errors import InvalidFieldError
from deedbook.owners.models import Owner
from deedbook.owners.schemas import OwnerRecord, OwnerWrite
from deedbook.properties.models import Property
from deedbook.sync.collection import Collection
from deedbook.sync.writer import AccountWriter


class OwnerCollection(Collection[Owner, OwnerWrite, OwnerRecord]):
    model = Owner
    write_schema = OwnerWrite
    record_schema = OwnerRecord

    def build_values(
        self, writer: AccountWriter, write: OwnerWrite, row: Owner | None
    ) -> dict[str, Any]:
        created_at = row.created_at if row else write.updated_at
        return super().build_values(writer, write, row) | {"created_at": created_at}

    def validate_delete(self, writer: AccountWriter, row: Owner) -> None:
        is_previous_owner = Property.owner_transfers.contains([{"previousOwnerId": str(row.id)}])
        if writer.has_live_row(Property, is_previous_owner):
            message = f"id={row.id} is referenced by a property's ownerTransfers"
            raise InvalidFieldError("id", "record_in_use", message)


OWNERS = OwnerCollection()
