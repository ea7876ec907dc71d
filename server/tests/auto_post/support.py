from tests.support import create_owner, create_property, list_live_records, set_subscription

FEBRUARY_RENT = ("2027-02-01", "income", "15000.00")
FEBRUARY_COSTS = ("2027-02-01", "expense", "4000.00")


def create_posting_property(client, **fields):
    set_subscription(client, "active")
    defaults = {"monthlyRent": "15000", "monthlyCosts": "4000", "autoPostMonthly": True}
    return create_property(client, create_owner(client), **defaults | fields)


def run_auto_post(client, now="2027-02-01T00:00:00Z"):
    client.put("/dev/clock", json={"now": now}).raise_for_status()
    client.post("/dev/jobs/auto-post").raise_for_status()


def list_posted_records(client):
    records = list_live_records(client, "transactions")
    posted_records = [record for record in records if record["source"] == "auto_monthly"]
    return sorted(posted_records, key=lambda record: (record["date"], record["kind"]))


def list_posted_amounts(client):
    return [(row["date"], row["kind"], row["amount"]) for row in list_posted_records(client)]


def list_posted_dates(client):
    return sorted({record["date"] for record in list_posted_records(client)})
