"""The accounts that the dev app's sign-in chooser offers. Dates are relative to today."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from deedbook.accounts.models import Account, ConsoleRole
from deedbook.accounts.schemas import ProfileWrite
from deedbook.accounts.service import update_profile
from deedbook.articles.starter_library import load_starter_library
from deedbook.auth.service import upsert_account
from deedbook.community.models import Post
from deedbook.services import Services
from deedbook.sync.transaction import begin_write
from dev.demo.bills import seed_bills
from dev.demo.bookings import seed_bookings
from dev.demo.community import seed_community
from dev.demo.contacts import seed_contacts
from dev.demo.goals import seed_goals
from dev.demo.imports import seed_imports
from dev.demo.inspections import seed_inspections
from dev.demo.ledger import seed_ledger
from dev.demo.media import seed_property_photos, seed_receipts, seed_vault, store_demo_files
from dev.demo.portfolio import seed_portfolio
from dev.stand_ins.token_verifier import build_dev_identity

ADMINISTRATOR_EMAIL = "admin@example.com"
EDITOR_EMAIL = "editor@example.com"
INVESTOR_EMAIL = "investor@example.com"
LAPSED_EMAIL = "lapsed@example.com"
MODERATOR_EMAIL = "moderator@example.com"


def seed_demo_accounts(services: Services) -> None:
    """Creates each demo account that does not exist."""
    with services.database.begin() as session:
        existing_emails = set(session.scalars(select(Account.email)))
    if INVESTOR_EMAIL not in existing_emails:
        seed_records(services, create_account(services, INVESTOR_EMAIL, access_days=365))
    if LAPSED_EMAIL not in existing_emails:
        seed_records(services, create_account(services, LAPSED_EMAIL, access_days=-30))
    if MODERATOR_EMAIL not in existing_emails:
        create_account(services, MODERATOR_EMAIL, access_days=365, is_moderator=True)
    if EDITOR_EMAIL not in existing_emails:
        create_account(services, EDITOR_EMAIL, access_days=365, console_role="editor")
    if ADMINISTRATOR_EMAIL not in existing_emails:
        create_account(services, ADMINISTRATOR_EMAIL, access_days=365, console_role="administrator")
    seed_shared_content(services)


def seed_shared_content(services: Services) -> None:
    now = services.clock.get_now()
    with services.database.begin() as session:
        load_starter_library(session, start=now - timedelta(days=6))
        if session.scalar(select(Post.id).limit(1)) is None:
            ids_by_email = {
                account.email: account.id for account in session.scalars(select(Account))
            }
            seed_community(
                session,
                now,
                investor_id=ids_by_email[INVESTOR_EMAIL],
                lapsed_id=ids_by_email[LAPSED_EMAIL],
                moderator_id=ids_by_email[MODERATOR_EMAIL],
            )


def create_account(
    services: Services,
    email: str,
    *,
    access_days: int,
    is_moderator: bool = False,
    console_role: ConsoleRole | None = None,
) -> UUID:
    with services.database.begin() as session:
        account = upsert_account(session, build_dev_identity(email), services)
        update_profile(account, ProfileWrite(country="ZA", time_zone="Africa/Johannesburg"))
        account.access_until = services.clock.get_now() + timedelta(days=access_days)
        account.is_moderator = is_moderator
        account.console_role = console_role
    return account.id


def seed_records(services: Services, account_id: UUID) -> None:
    store_demo_files(services, account_id)
    with begin_write(services, account_id) as writer:
        seed_portfolio(writer)
        seed_contacts(writer)
        seed_goals(writer)
        seed_imports(writer)
        seed_inspections(writer)
        seed_ledger(writer)
        seed_bills(writer)
        seed_bookings(writer)
        seed_property_photos(writer)
        seed_receipts(writer)
        seed_vault(writer)
