import json

import pytest

from dev import factories
from rifqa.core.database import commit, rollback
from rifqa.core.localization import Language
from rifqa.notifications.inbox import count_unread_notifications
from rifqa.notifications.models import Target
from rifqa.notifications.service import Template, notify, render_text
from tests.support.api import ApiClient, get_error

PAID = Template(
    Target.WALLET,
    title={"en": "Paid", "ar": "تم الدفع"},
    body={"en": "{amount} arrived.", "ar": "وصل {amount}."},
)


def create_notifications(user, count=1):
    for _ in range(count):
        notify(user.id, PAID, amount="50")
    commit()


def test_an_entry_is_in_the_language_of_the_request(owner):
    create_notifications(owner)

    (entry,) = ApiClient(owner, language="ar").get("/notifications").json["items"]

    assert (entry["title"], entry["body"], entry["target"]) == ("تم الدفع", "وصل 50.", "wallet")


@pytest.mark.parametrize(
    ("language", "pattern", "name", "expected_text"),
    [
        ("ar", "{name} بانتظارك", "Loza", "\u2068Loza\u2069 بانتظارك"),
        ("en", "{name} is waiting", "لوزة", "\u2068لوزة\u2069 is waiting"),
        ("en", "{name} is waiting", "Loza", "Loza is waiting"),
        ("ar", "{name}", "Loza", "Loza"),
    ],
)
def test_a_value_in_the_other_script_is_isolated_in_a_sentence(
    language, pattern, name, expected_text
):
    assert render_text({language: pattern}, {"name": name}) == {language: expected_text}


def test_forty_entries_with_one_time_are_paged_exactly(owner, owner_client):
    create_notifications(owner, 40)

    ids = [entry["id"] for entry in owner_client.list_all_pages("/notifications", limit=7)]

    assert len(ids) == len(set(ids)) == 40


def test_reading_one_entry_leaves_the_others_unread(owner, owner_client):
    create_notifications(owner, 3)
    entry = owner_client.get("/notifications").json["items"][0]

    owner_client.post(f"/notifications/{entry['id']}/read")

    assert count_unread_notifications(owner.id) == 2


def test_reading_all_entries_leaves_another_users_unread(owner, owner_client):
    other_user = factories.create_user()
    create_notifications(owner, 2)
    create_notifications(other_user)

    owner_client.post("/notifications/read")

    assert [count_unread_notifications(user.id) for user in (owner, other_user)] == [0, 1]


def test_another_users_entry_is_not_found(owner, owner_client):
    create_notifications(owner)
    entry = owner_client.get("/notifications").json["items"][0]

    response = ApiClient(factories.create_user()).post(f"/notifications/{entry['id']}/read")

    assert get_error(response) == (404, "not_found")


def test_a_push_is_in_the_recipients_language(outbox):
    user = factories.create_user(language=Language.AR)

    create_notifications(user)

    (push,) = outbox.list_entries(str(user.id))
    assert json.loads(push["body"])["title"] == "تم الدفع"


def test_a_rolled_back_notification_is_not_pushed(owner, outbox):
    notify(owner.id, PAID, amount="50")

    rollback()
    commit()

    assert outbox.list_entries() == []


def test_a_push_token_reaches_the_push_service(owner, owner_client, outbox):
    owner_client.post("/push-tokens", {"token": "device-token"})

    (entry,) = outbox.list_entries(str(owner.id))
    assert (entry["channel"], entry["body"]) == ("push_token", "device-token")
