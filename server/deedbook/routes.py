from fastapi import APIRouter

from deedbook.account_data.router import router as account_data_router
from deedbook.accounts.router import router as accounts_router
from deedbook.advisor.router import router as advisor_router
from deedbook.articles.router import router as articles_router
from deedbook.auth.router import router as auth_router
from deedbook.billing.router import router as billing_router
from deedbook.bookings.router import router as bookings_router
from deedbook.calendar_links.router import router as calendar_links_router
from deedbook.community.router import router as community_router
from deedbook.contacts.router import router as contacts_router
from deedbook.documents.router import router as documents_router
from deedbook.errors import FieldErrorResponse
from deedbook.goals.router import router as goals_router
from deedbook.health.router import router as health_router
from deedbook.import_batches.router import router as import_batches_router
from deedbook.imports.router import router as imports_router
from deedbook.inspection_items.router import router as inspection_items_router
from deedbook.inspections.router import router as inspections_router
from deedbook.media.router import router as media_router
from deedbook.moderation.router import router as moderation_router
from deedbook.owners.router import router as owners_router
from deedbook.properties.router import router as properties_router
from deedbook.property_photos.router import router as property_photos_router
from deedbook.recurring_bills.router import router as recurring_bills_router
from deedbook.sync.router import router as sync_router
from deedbook.transactions.router import router as transactions_router
from deedbook.value_histories.router import router as value_histories_router
from deedbook.vault_tabs.router import router as vault_tabs_router

api_router = APIRouter(responses={422: {"model": FieldErrorResponse}})
api_router.include_router(account_data_router)
api_router.include_router(accounts_router)
api_router.include_router(advisor_router)
api_router.include_router(articles_router)
api_router.include_router(auth_router)
api_router.include_router(billing_router)
api_router.include_router(bookings_router)
api_router.include_router(calendar_links_router)
api_router.include_router(community_router)
api_router.include_router(contacts_router)
api_router.include_router(documents_router)
api_router.include_router(goals_router)
api_router.include_router(health_router)
api_router.include_router(import_batches_router)
api_router.include_router(imports_router)
api_router.include_router(inspection_items_router)
api_router.include_router(inspections_router)
api_router.include_router(media_router)
api_router.include_router(moderation_router)
api_router.include_router(owners_router)
api_router.include_router(properties_router)
api_router.include_router(property_photos_router)
api_router.include_router(recurring_bills_router)
api_router.include_router(sync_router)
api_router.include_router(transactions_router)
api_router.include_router(value_histories_router)
api_router.include_router(vault_tabs_router)
