from functools import partial
from itertools import cycle

import pytest

from rifqa.reels.models import Comment, CommentVote
from tests.support.api import run_concurrently
from tests.support.database import count_rows, reload_row
from tests.support.reels import create_client, create_comment, list_threads


@pytest.fixture
def comment(reel):
    return create_comment(reel)


def send_vote(client, comment, value):
    return client.put(f"/comments/{comment.id}/vote", {"value": value})


@pytest.mark.parametrize(
    ("values", "expected_counts"),
    [
        pytest.param(["like"], (1, 0), id="like"),
        pytest.param(["dislike"], (0, 1), id="dislike"),
        pytest.param(["like", None], (0, 0), id="like is removed"),
        pytest.param(["dislike", None], (0, 0), id="dislike is removed"),
        pytest.param(["like", "dislike"], (0, 1), id="switch moves the count"),
        pytest.param(["like", "like"], (1, 0), id="retry counts once"),
        pytest.param([None], (0, 0), id="removal without a vote"),
    ],
)
def test_counts_follow_the_last_vote(owner_client, comment, values, expected_counts):
    for value in values:
        voted = send_vote(owner_client, comment, value).json

    assert (voted["likeCount"], voted["dislikeCount"]) == expected_counts
    assert voted["vote"] == values[-1]


def test_vote_is_shown_only_to_its_voter(owner_client, creator_client, reel, comment):
    send_vote(owner_client, comment, "like")

    assert list_threads(owner_client, reel)[0]["comment"]["vote"] == "like"
    assert list_threads(creator_client, reel)[0]["comment"]["vote"] is None


def test_deleted_comment_takes_no_vote(owner, owner_client, creator_client, reel):
    comment = create_comment(reel, owner)
    owner_client.delete(f"/comments/{comment.id}")

    assert send_vote(creator_client, comment, "like").status_code == 404


def test_counters_equal_the_vote_rows_after_100_concurrent_votes(comment):
    clients = [create_client() for _ in range(25)] * 4
    votes = zip(clients, cycle(["like", "dislike", None]), strict=False)

    responses = run_concurrently(
        [partial(send_vote, client, comment, value) for client, value in votes]
    )

    assert [response.status_code for response in responses] == [200] * 100
    stored = reload_row(Comment, comment.id)
    assert stored.like_count == count_rows(CommentVote, CommentVote.value == "like")
    assert stored.dislike_count == count_rows(CommentVote, CommentVote.value == "dislike")
