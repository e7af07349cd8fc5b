from functools import partial

import pytest
from sqlalchemy import select

from rifqa.audit.models import AuditEntry
from rifqa.core.database import db
from tests.support.api import get_error, run_concurrently
from tests.support.database import record_queries
from tests.support.reels import (
    create_client,
    create_comment,
    list_bodies,
    list_threads,
    send_report,
    send_reports,
)
from tests.support.reports import list_cases, resolve_only_case


def test_own_comment_cannot_be_reported(owner, owner_client, reel):
    response = send_report(owner_client, create_comment(reel, owner))

    assert get_error(response) == (409, "cannot_report_own")


def test_user_reports_a_comment_once(owner_client, comment):
    send_report(owner_client, comment)

    assert get_error(send_report(owner_client, comment)) == (409, "already_reported")


def test_two_reports_leave_the_comment_visible(owner_client, reel, comment):
    send_reports(comment, 2)

    assert list_bodies(owner_client, reel) == ["Buy followers"]


def test_three_reports_hide_the_comment(owner_client, reel, comment):
    send_reports(comment, 3)

    assert list_bodies(owner_client, reel) == []


def test_three_concurrent_reports_hide_the_comment(owner_client, reel, comment):
    run_concurrently([partial(send_report, create_client(), comment) for _ in range(3)])

    assert list_bodies(owner_client, reel) == []


def test_hidden_comment_with_replies_leaves_a_placeholder(owner_client, reel, comment):
    create_comment(reel, parent=comment)

    send_reports(comment, 3)

    (thread,) = list_threads(owner_client, reel)
    assert (thread["comment"], thread["isDeleted"]) == (None, False)


def test_reports_of_one_comment_form_one_case(moderator_client, comment):
    for reason in ("harassment", "spam", "spam"):
        send_report(create_client(), comment, reason=reason)

    (case,) = list_cases(moderator_client)

    assert case["reasons"] == [{"reason": "spam", "count": 2}, {"reason": "harassment", "count": 1}]
    assert case["content"]["isHidden"]


def test_case_shows_a_reply_with_its_parent_and_reel(moderator_client, reel, comment):
    send_reports(create_comment(reel, body="Me too", parent=comment), 1)

    content = list_cases(moderator_client)[0]["content"]

    assert (content["text"], content["parentText"]) == ("Me too", "Buy followers")
    assert content["reel"]["caption"] == "Bath time"


def test_case_keeps_the_text_that_its_author_deleted(owner, owner_client, moderator_client, reel):
    comment = create_comment(reel, owner, "Abuse")
    send_reports(comment, 1)

    owner_client.delete(f"/comments/{comment.id}")

    content = list_cases(moderator_client)[0]["content"]
    assert (content["text"], content["isDeleted"]) == ("Abuse", True)


def test_hide_removes_the_comment(owner_client, moderator_client, reel, comment):
    send_reports(comment, 1)

    resolve_only_case(moderator_client, "hide")

    assert list_bodies(owner_client, reel) == []


def test_dismiss_restores_the_comment(owner_client, moderator_client, reel, comment):
    send_reports(comment, 3)

    resolve_only_case(moderator_client, "dismiss")

    assert list_bodies(owner_client, reel) == ["Buy followers"]


def test_dismissed_reports_never_count_again(owner_client, moderator_client, reel, comment):
    send_reports(comment, 3)
    resolve_only_case(moderator_client, "dismiss")

    send_reports(comment, 2)

    assert list_bodies(owner_client, reel) == ["Buy followers"]


@pytest.mark.parametrize("action", ["hide", "dismiss"])
def test_resolved_case_leaves_the_queue(moderator_client, comment, action):
    send_reports(comment, 2)

    resolve_only_case(moderator_client, action)

    assert list_cases(moderator_client) == []


@pytest.mark.parametrize(
    ("action", "expected_action"), [("hide", "hide_content"), ("dismiss", "dismiss_reports")]
)
def test_resolution_is_audited(moderator_client, comment, action, expected_action):
    send_reports(comment, 1)

    resolve_only_case(moderator_client, action, reason="Reviewed")

    entry = db.session.scalars(select(AuditEntry)).one()
    assert (entry.moderator_id, entry.action, entry.subject_id, entry.reason) == (
        moderator_client.user.id,
        expected_action,
        comment.id,
        "Reviewed",
    )


def test_dismiss_cannot_undo_another_moderators_hide(moderator_client, comment):
    send_reports(comment, 1)
    case = resolve_only_case(moderator_client, "hide")

    response = moderator_client.post(f"/reports/{case['id']}/dismiss", {})

    assert get_error(response) == (409, "action_not_allowed")


def test_ordinary_user_cannot_read_the_queue(owner_client):
    assert owner_client.get("/reports").status_code == 403


@pytest.mark.parametrize("action", ["hide", "dismiss"])
def test_ordinary_user_cannot_resolve_a_case(owner_client, moderator_client, comment, action):
    send_reports(comment, 1)
    (case,) = list_cases(moderator_client)

    assert owner_client.post(f"/reports/{case['id']}/{action}", {}).status_code == 403


def test_queue_query_count_does_not_grow_with_the_page(moderator_client, reel, comment):
    send_reports(comment, 1)
    with record_queries() as short_queue_queries:
        list_cases(moderator_client)
    for _ in range(5):
        send_reports(create_comment(reel), 2)

    with record_queries() as long_queue_queries:
        list_cases(moderator_client)

    assert len(long_queue_queries) == len(short_queue_queries)
