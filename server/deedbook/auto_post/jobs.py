import logging
from datetime import timedelta
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import func, select

from deedbook.accounts.models import Account
from deedbook.accounts.service import get_local_date
from deedbook.accounts.subscription import get_subscription_status
from deedbook.auto_post.models import MonthlyEstimate
from deedbook.auto_post.reconciliation import reconcile_estimates
from deedbook.properties.models import Property
from deedbook.services import Services
from deedbook.sync.transaction import begin_write
from deedbook.sync.writer import AccountWriter

logger = logging.getLogger(__name__)

IS_POSTING = Property.deleted_at.is_(None) & (
    Property.sale_date.is_(None) | (Property.next_post_date < Property.sale_date)
)


def post_monthly_figures(services: Services) -> None:
    for account_id in list_due_account_ids(services):
        try:
            with begin_write(services, account_id) as writer:
                post_due_months(writer)
        except Exception:
            logger.exception("Auto-post failed for account_id=%s", account_id)


def list_due_account_ids(services: Services) -> list[UUID]:
    now = services.clock.get_now()
    # No time zone's date is more than one day ahead of UTC's.
    latest_local_date = now.date() + timedelta(days=1)
    query = (
        select(Account, func.min(Property.next_post_date))
        .join(Property, Property.user_id == Account.id)
        .where(IS_POSTING, Property.next_post_date <= latest_local_date)
        .group_by(Account.id)
    )
    with services.database.begin() as session:
        return [
            account.id
            for account, post_date in session.execute(query)
            if post_date is not None
            and post_date <= get_local_date(account, now)
            and get_subscription_status(account, now) != "none"
        ]


def post_due_months(writer: AccountWriter) -> None:
    """Reads next_post_date under the account's lock, so concurrent runs post a month once."""
    estimates = []
    is_due = Property.next_post_date <= writer.today
    for property_row in writer.list_rows(Property, IS_POSTING, is_due):
        month_start = property_row.next_post_date
        while month_start is not None and month_start <= writer.today:
            estimate = MonthlyEstimate(
                user_id=property_row.user_id,
                property_id=property_row.id,
                month_start=month_start,
                rental_type=property_row.rental_type,
                rent=property_row.monthly_rent,
                costs=property_row.monthly_costs,
            )
            estimates.append(estimate)
            month_start += relativedelta(months=1)
        writer.update_row(property_row, {"next_post_date": month_start})
    writer.session.add_all(estimates)
    reconcile_estimates(writer, estimates)
