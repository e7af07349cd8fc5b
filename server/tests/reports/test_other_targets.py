from datetime import timedelta
from uuid import uuid4

import pytest

from dev import factories
from rifqa.chat.models import Conversation, Message, MessageType
from rifqa.core.database import commit, db
from rifqa.ratings.models import Rating, RatingTarget
from tests.support.database import reload_row
from tests.support.reels import create_client, send_report, send_reports
from tests.support.reports import list_cases, resolve_only_case


@pytest.fixture
def provider():
    return factories.create_service().provider


@pytest.fixture
def review(provider):
    return factories.save_row(
        Rating(
            author_id=factories.create_user().id,
            target_type=RatingTarget.VISIT,
            target_id=uuid4(),
            provider_id=provider.id,
            stars=1,
            text="Awful people",
        )
    )


@pytest.fixture
def message(owner, provider):
    """The second of two messages from `provider` to `owner`."""
    conversation = factories.save_row(
        Conversation(owner_id=owner.id, provider_id=provider.id, last_sequence=2)
    )
    for sequence, body in enumerate(["Private greeting", "Pay me in cash"], start=1):
        message = factories.save_row(
            Message(
                conversation_id=conversation.id,
                sender_id=provider.user_id,
                recipient_id=owner.id,
                sequence=sequence,
                client_id=uuid4(),
                type=MessageType.TEXT,
                body=body,
            )
        )
    return message


def test_three_reports_do_not_hide_a_reel(owner_client, reel):
    send_reports(reel, 3, "reel")

    assert owner_client.get(f"/reels/{reel.id}").status_code == 200


def test_hidden_reel_leaves_the_feed(owner_client, moderator_client, reel):
    send_reports(reel, 1, "reel")

    resolve_only_case(moderator_client, "hide")

    assert owner_client.get("/reels").json["items"] == []


def test_review_case_shows_its_stars_and_provider(moderator_client, review):
    send_reports(review, 1, "review")

    content = list_cases(moderator_client)[0]["content"]

    assert (content["text"], content["stars"]) == ("Awful people", 1)
    assert content["providerName"] == "Test Clinic"


def test_hidden_review_leaves_the_providers_page(owner_client, moderator_client, provider, review):
    send_reports(review, 1, "review")

    resolve_only_case(moderator_client, "hide")

    assert owner_client.get(f"/providers/{provider.id}/reviews").json["items"] == []


def test_moderator_sees_the_message_and_not_its_conversation(
    owner_client, moderator_client, message
):
    send_report(owner_client, message, "message")

    queue_text = moderator_client.get("/reports").text

    assert "Pay me in cash" in queue_text
    assert "Private greeting" not in queue_text


def test_only_the_recipient_reports_a_message(message):
    assert send_report(create_client(), message, "message").status_code == 404


def test_hide_withholds_a_message(owner_client, moderator_client, message):
    send_report(owner_client, message, "message")

    resolve_only_case(moderator_client, "hide")

    assert reload_row(Message, message.id).visible_body is None


def test_case_of_purged_content_can_be_closed(owner_client, moderator_client, message):
    send_report(owner_client, message, "message")
    db.session.delete(message)
    commit()

    case = resolve_only_case(moderator_client, "hide")

    assert (case["content"]["text"], case["content"]["isDeleted"]) == (None, True)


def test_queue_holds_every_target(owner_client, moderator_client, comment, reel, review, message):
    rows = {"comment": comment, "reel": reel, "review": review, "message": message}
    for target, row in rows.items():
        send_report(owner_client, row, target)

    assert {case["target"] for case in list_cases(moderator_client)} == set(rows)


def test_queue_lists_the_oldest_case_first(owner_client, moderator_client, comment, reel, clock):
    send_report(owner_client, comment)
    clock.shift(timedelta(minutes=1))
    send_report(owner_client, reel, "reel")

    assert [case["target"] for case in list_cases(moderator_client)] == ["comment", "reel"]


def test_queue_is_filtered_by_target(owner_client, moderator_client, comment, reel):
    send_report(owner_client, comment)
    send_report(owner_client, reel, "reel")

    assert [case["target"] for case in list_cases(moderator_client, target="reel")] == ["reel"]


def test_id_of_another_target_is_not_found(owner_client, reel):
    assert send_report(owner_client, reel, "comment").status_code == 404
