REASON = "Checked with the customer"


def decide(console, resource, row_id, action):
    return console.post(
        f"/moderation/{resource}/{row_id}/actions", {"action": action, "reason": REASON}
    )


def list_ids(console, path, **query):
    return [item["id"] for item in console.list_all_pages(f"/moderation/{path}", **query)]


def list_audit_actions(console):
    """Return the (action, reason) of each entry."""
    entries = console.list_all_pages("/moderation/audit")
    return {(entry["action"], entry["reason"]) for entry in entries}


def get_purchase(console, payment_id):
    return console.get(f"/moderation/payments/{payment_id}").json["purchase"]


def get_account(console, user_id):
    return console.get(f"/moderation/accounts/{user_id}").json
