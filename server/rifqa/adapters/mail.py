from flask import Flask
from flask_mail import Mail

from rifqa.core.config import Config

mail = Mail()


def configure_mail(app: Flask, config: Config) -> None:
    app.config.update(
        MAIL_SERVER=config.mail_server,
        MAIL_PORT=config.mail_port,
        MAIL_USE_TLS=config.mail_use_tls,
        MAIL_USERNAME=config.mail_username,
        MAIL_PASSWORD=config.mail_password,
        MAIL_DEFAULT_SENDER=config.mail_default_sender,
    )
    mail.init_app(app)


def send_email(recipient: str, subject: str, body: str) -> None:
    """Send a plain-text e-mail over SMTP. Raise OSError on failure."""
    mail.send_message(subject=" ".join(subject.split()), recipients=[recipient], body=body)
