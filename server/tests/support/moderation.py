from tests.support.api import ApiClient

REASON = "Checked with the customer"
BANK_REFERENCE = "FT27010"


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


def send_withdrawal_action(console, withdrawal_id, action):
    """`action` is the last segment of the path: claim, release, take-over, pay or reject."""
    bodies = {"claim": None, "pay": {"bankReference": BANK_REFERENCE}}
    body = bodies.get(action, {"reason": REASON})
    return console.post(f"/moderation/withdrawals/{withdrawal_id}/{action}", body)


def claim_and_pay(console, withdrawal_id):
    send_withdrawal_action(console, withdrawal_id, "claim")
    return send_withdrawal_action(console, withdrawal_id, "pay")


def sign_in(outbox, identifier):
    client = ApiClient()
    client.post("/auth/request-code", {"identifier": identifier})
    code = outbox.list_entries(identifier)[0]["body"][:6]
    return client.post("/auth/verify", {"identifier": identifier, "code": code})
