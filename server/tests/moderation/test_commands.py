import pytest

from rifqa.accounts.service import find_user
from tests.support.api import ApiClient


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=arguments)


def test_created_moderator_can_open_the_console(run_command):
    run_command("create-moderator", "050 000 0042", "--name", "Sara")

    client = ApiClient(find_user("+966500000042"))

    assert client.get("/moderation/counts").status_code == 200


def test_user_with_another_role_does_not_become_a_moderator(run_command, owner):
    result = run_command("create-moderator", owner.email, "--name", "Sara")

    assert result.exit_code == 1
    assert "already has the role owner" in result.output


def test_invalid_identifier_is_a_usage_error(run_command):
    assert run_command("create-moderator", "12", "--name", "Sara").exit_code == 2


def test_suspended_moderator_loses_the_session(run_command, console):
    run_command("suspend-moderator", console.user.email)

    assert console.get("/moderation/counts").status_code == 401
