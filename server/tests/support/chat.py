from uuid import uuid4


def build_message(conversation_id, body="Hello", **overrides):
    return {"conversationId": conversation_id, "clientId": str(uuid4()), "body": body} | overrides


def send_message(socket, conversation_id, body="Hello", **overrides):
    """Return the acknowledgement: `{result}` or `{error}`."""
    return socket.call("message.send", build_message(conversation_id, body, **overrides))


def send_receipt(socket, event, conversation_id, sequence, **options):
    return socket.call(event, {"conversationId": conversation_id, "sequence": sequence, **options})


def list_messages(client, conversation_id):
    """Return the whole history, oldest first."""
    return client.list_all_pages(f"/conversations/{conversation_id}/messages")[::-1]


def get_unread_count(socket, kind):
    """Return the last count of `kind` that the socket received."""
    return [item["count"] for item in socket.list_events("unread.changed") if item["kind"] == kind][
        -1
    ]
