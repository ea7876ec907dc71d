from fastapi import APIRouter

from deedbook.accounts.router import router as accounts_router
from deedbook.auth.router import router as auth_router
from deedbook.errors import FieldErrorResponse
from deedbook.health.router import router as health_router
from deedbook.owners.router import router as owners_router
from deedbook.properties.router import router as properties_router
from deedbook.sync.router import router as sync_router
from deedbook.transactions.router import router as transactions_router
from deedbook.value_histories.router import router as value_histories_router

api_router = APIRouter(responses={422: {"model": FieldErrorResponse}})
api_router.include_router(accounts_router)
api_router.include_router(auth_router)
api_router.include_router(health_router)
api_router.include_router(owners_router)
api_router.include_router(properties_router)
api_router.include_router(sync_router)
api_router.include_router(transactions_router)
api_router.include_router(value_histories_router)
