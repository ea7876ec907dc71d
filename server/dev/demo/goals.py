from deedbook.goals.service import GOALS
from deedbook.sync.writer import AccountWriter
from dev.demo.records import subtract_months, write_demo_record

# (metric, start value, target, months since the start, months until the target date)
DEMO_GOALS = [
    ("equity", 4_100_000, 6_000_000, 12, 35),
    ("monthly_cashflow", 15_500, 30_000, 18, 42),
    ("property_count", 3, 4, 36, 6),
]


def seed_goals(writer: AccountWriter) -> None:
    for metric, start_value, target, elapsed_months, remaining_months in DEMO_GOALS:
        write_demo_record(
            writer,
            GOALS,
            metric=metric,
            target=target,
            target_date=subtract_months(writer, -remaining_months),
            start_value=start_value,
            start_date=subtract_months(writer, elapsed_months),
        )
