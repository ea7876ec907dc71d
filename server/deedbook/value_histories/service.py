from deedbook.sync.collection import Collection
from deedbook.value_histories.models import ValueHistory
from deedbook.value_histories.schemas import ValueHistoryRecord, ValueHistoryWrite


class ValueHistoryCollection(Collection[ValueHistory, ValueHistoryWrite, ValueHistoryRecord]):
    model = ValueHistory
    write_schema = ValueHistoryWrite
    record_schema = ValueHistoryRecord
    limited_date_columns = ("date",)


VALUE_HISTORIES = ValueHistoryCollection()
