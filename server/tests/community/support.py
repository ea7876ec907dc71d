from tests.support import create_record, sign_in


def create_post(client, body="How do you budget for repairs?"):
    return create_record(client, "posts", {"body": body})


def create_comment(client, post, body="I save a fixed amount."):
    return create_record(client, f"posts/{post['id']}/comments", {"body": body})


def report_post(client, post, reason="spam"):
    return client.post(f"/posts/{post['id']}/reports", json={"reason": reason})


def sign_in_reporters(app, reporter_count=3):
    return [sign_in(app, f"reporter{index}@example.com") for index in range(reporter_count)]


def hide_by_reports(app, post):
    for reporter, reason in zip(sign_in_reporters(app), ["spam", "abuse", "spam"], strict=True):
        report_post(reporter, post, reason).raise_for_status()


def list_items(client, path="/posts"):
    return client.get(path).raise_for_status().json()["items"]
