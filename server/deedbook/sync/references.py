"""Reads the references that models declare with build_table_args."""

from dataclasses import dataclass
from functools import cache

from deedbook.database import Base
from deedbook.sync.models import OnDelete, SyncedRow


@dataclass(frozen=True)
class Reference:
    child_model: type[SyncedRow]
    parent_model: type[SyncedRow]
    column_name: str
    on_delete: OnDelete


@cache
def list_references() -> list[Reference]:
    models = {model.__tablename__: model for model in SyncedRow.__subclasses__()}
    references = [
        Reference(model, models[foreign_key.referred_table.name], **foreign_key.info)
        for table_name, model in models.items()
        for foreign_key in Base.metadata.tables[table_name].foreign_key_constraints
        if foreign_key.info
    ]
    return sorted(references, key=lambda reference: reference.column_name)


def list_parent_references(model: type[SyncedRow]) -> list[Reference]:
    return [reference for reference in list_references() if reference.child_model is model]


def list_child_references(model: type[SyncedRow], on_delete: OnDelete) -> list[Reference]:
    return [
        reference
        for reference in list_references()
        if reference.parent_model is model and reference.on_delete is on_delete
    ]
