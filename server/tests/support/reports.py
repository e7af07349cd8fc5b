def list_cases(moderator_client, **query):
    return moderator_client.list_all_pages("/reports", **query)


def resolve_only_case(moderator_client, action, reason=None):
    """Send `action`, "hide" or "dismiss", for the one case in the queue, and return that case."""
    (case,) = list_cases(moderator_client)
    response = moderator_client.post(f"/reports/{case['id']}/{action}", {"reason": reason})
    assert response.status_code == 204
    return case
