"""The synced collections, and the rules that derive rows from other rows."""

from collections.abc import Callable
from typing import Any

from deedbook.owners.service import OWNERS
from deedbook.properties.service import PROPERTIES
from deedbook.sync.collection import Collection
from deedbook.sync.writer import AccountWriter
from deedbook.transactions.service import TRANSACTIONS, reassign_transaction_owners
from deedbook.value_histories.service import VALUE_HISTORIES

# The keys are those of `changes` in the GET /sync response.
COLLECTIONS: dict[str, Collection[Any, Any, Any]] = {
    "owners": OWNERS,
    "properties": PROPERTIES,
    "transactions": TRANSACTIONS,
    "valueHistories": VALUE_HISTORIES,
}

# Each handler runs once before every commit, in this order, and reads writer.list_changes().
CHANGE_HANDLERS: list[Callable[[AccountWriter], None]] = [
    reassign_transaction_owners,
]
