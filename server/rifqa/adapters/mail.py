import smtplib
import ssl
from contextlib import closing, suppress

from flask import Flask, current_app
from flask_mail import Connection, Mail

from rifqa.core.config import Config, get_config


class SmtpConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify the server's certificate."""

    def configure_host(self) -> smtplib.SMTP:
        config = get_config()
        host = smtplib.SMTP(
            config.mail_server, config.mail_port, timeout=config.external_timeout_seconds
        )
        if config.mail_use_tls:
            host.starttls(context=ssl.create_default_context())
        if config.mail_username and config.mail_password:
            host.login(config.mail_username, config.mail_password)
        return host

    def __exit__(self, *_: object) -> None:
        """Ignore a failed QUIT: the server has already accepted or rejected the message."""
        if self.host:
            with closing(self.host), suppress(OSError):
                self.host.quit()


def configure_mail(app: Flask, config: Config) -> None:
    app.config.update(MAIL_DEFAULT_SENDER=config.mail_default_sender)
    Mail(app)


def send_email(recipient: str, subject: str, body: str) -> None:
    """Send a plain-text e-mail over SMTP. Raise OSError on failure."""
    with SmtpConnection(current_app.extensions["mail"]) as connection:
        connection.send_message(
            subject=" ".join(subject.split()), recipients=[recipient], body=body
        )
