from uuid import UUID

from pydantic import Field

from deedbook.schemas import CalendarDate, Currency, Name, Note, PositiveAmount
from deedbook.sync.schemas import RecordWrite, StoredRecord
from deedbook.transactions.models import ReceiptMime, TransactionKind, TransactionSource


class TransactionWrite(RecordWrite):
    owner_id: UUID = Field(description="With a propertyId, its owner on `date` is stored instead.")
    property_id: UUID | None = None
    date: CalendarDate
    kind: TransactionKind
    category: Name
    amount: PositiveAmount
    currency: Currency | None = Field(None, description="Defaults to the property's currency.")
    note: Note = ""
    source: TransactionSource = Field("manual", description="Fixed when the record is created.")
    source_ref: UUID | None = Field(None, description="Fixed when the record is created.")
    receipt_media_id: UUID | None = None
    receipt_mime: ReceiptMime | None = None


class TransactionRecord(StoredRecord, TransactionWrite):
    currency: Currency
