"""`flask` commands. Only an operator with access to the server manages moderators."""

import click
from flask.cli import with_appcontext
from marshmallow import ValidationError

from rifqa.accounts.identifiers import normalize_identifier
from rifqa.accounts.models import Role
from rifqa.accounts.service import create_user, find_user, revoke_sessions
from rifqa.core.clock import get_now
from rifqa.core.database import commit
from rifqa.core.localization import Language


@click.command("create-moderator")
@click.argument("identifier")
@click.option("--name", required=True, help="The name that the audit log shows.")
@with_appcontext
def create_moderator(identifier: str, name: str) -> None:
    """Create or restore the moderator who signs in with the phone or e-mail IDENTIFIER."""
    identifier = parse_identifier(identifier)
    user = find_user(identifier) or create_user(identifier, Language.AR)
    if user.role not in (None, Role.MODERATOR):
        raise click.ClickException(f"{identifier} already has the role {user.role}.")
    user.role, user.name, user.suspended_at = Role.MODERATOR, name, None
    commit()
    click.echo(f"{identifier} can now sign in as a moderator.")


@click.command("suspend-moderator")
@click.argument("identifier")
@with_appcontext
def suspend_moderator(identifier: str) -> None:
    """End the sessions of the moderator IDENTIFIER and refuse new sign-ins."""
    identifier = parse_identifier(identifier)
    user = find_user(identifier)
    if user is None or user.role != Role.MODERATOR:
        raise click.ClickException(f"{identifier} is not a moderator.")
    user.suspended_at = get_now()
    revoke_sessions(user.id)
    commit()
    click.echo(f"{identifier} is suspended.")


def parse_identifier(text: str) -> str:
    try:
        return normalize_identifier(text)
    except ValidationError:
        raise click.BadParameter("IDENTIFIER is not a phone number or e-mail address.") from None
