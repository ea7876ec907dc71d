from typing import Any

from deedbook.documents.models import Document
from deedbook.documents.schemas import DocumentRecord, DocumentWrite
from deedbook.sync.collection import Collection
from deedbook.sync.writer import AccountWriter


class DocumentCollection(Collection[Document, DocumentWrite, DocumentRecord]):
    model = Document
    write_schema = DocumentWrite
    record_schema = DocumentRecord

    def build_values(
        self, writer: AccountWriter, write: DocumentWrite, row: Document | None
    ) -> dict[str, Any]:
        created_at = row.created_at if row else write.updated_at
        return super().build_values(writer, write, row) | {"created_at": created_at}


DOCUMENTS = DocumentCollection()
