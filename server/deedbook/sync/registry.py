"""The synced collections, and the rules that derive rows from other rows."""

from collections.abc import Callable
from typing import Any

from deedbook.auto_post.changes import recompute_estimates
from deedbook.bookings.posting import post_booking_transactions
from deedbook.bookings.service import BOOKINGS
from deedbook.calendar_links.service import CALENDAR_LINKS, reassign_imported_bookings
from deedbook.contacts.service import CONTACTS
from deedbook.documents.service import DOCUMENTS
from deedbook.goals.service import GOALS
from deedbook.import_batches.service import IMPORT_BATCHES
from deedbook.inspection_items.service import INSPECTION_ITEMS
from deedbook.inspections.service import INSPECTIONS
from deedbook.owners.service import OWNERS
from deedbook.properties.service import PROPERTIES
from deedbook.property_photos.service import PROPERTY_PHOTOS
from deedbook.recurring_bills.service import RECURRING_BILLS, reassign_bills
from deedbook.sync.collection import Collection
from deedbook.sync.writer import AccountWriter
from deedbook.transactions.service import TRANSACTIONS, reassign_transaction_owners
from deedbook.value_histories.service import VALUE_HISTORIES
from deedbook.vault_tabs.service import VAULT_TABS

# The keys are those of `changes` in the GET /sync response.
COLLECTIONS: dict[str, Collection[Any, Any, Any]] = {
    "bookings": BOOKINGS,
    "calendarLinks": CALENDAR_LINKS,
    "contacts": CONTACTS,
    "documents": DOCUMENTS,
    "goals": GOALS,
    "importBatches": IMPORT_BATCHES,
    "inspectionItems": INSPECTION_ITEMS,
    "inspections": INSPECTIONS,
    "owners": OWNERS,
    "properties": PROPERTIES,
    "propertyPhotos": PROPERTY_PHOTOS,
    "recurringBills": RECURRING_BILLS,
    "transactions": TRANSACTIONS,
    "valueHistories": VALUE_HISTORIES,
    "vaultTabs": VAULT_TABS,
}

# Each handler runs once before every commit, in this order, and reads writer.list_changes().
CHANGE_HANDLERS: list[Callable[[AccountWriter], None]] = [
    reassign_transaction_owners,
    reassign_imported_bookings,
    post_booking_transactions,
    reassign_bills,
    # Last, because it reads the transactions that earlier handlers write.
    recompute_estimates,
]
