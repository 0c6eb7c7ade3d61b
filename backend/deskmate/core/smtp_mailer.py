import logging

from aiosmtplib import SMTPException, SMTPRecipientsRefused
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from deskmate.core.errors import InvalidInputError
from deskmate.core.mailer import Mail, MailUnavailableError
from deskmate.core.settings import SmtpSettings

logger = logging.getLogger(__name__)

# Shorter than the app's 10-second request timeout, so that the user sees the reason.
SMTP_TIMEOUT_SECONDS = 7


class RecipientRefusedError(InvalidInputError):
    code = "email_refused"
    message = "We can't send mail to this address. Check it for typos."


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == "starttls",
                MAIL_SSL_TLS=settings.smtp_security == "tls",
                USE_CREDENTIALS=bool(settings.smtp_username),
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                MAIL_FROM=settings.smtp_from,
                MAIL_FROM_NAME="Deskmate",
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )

    async def send_mail(self, mail: Mail) -> None:
        message = MessageSchema(
            recipients=[NameEmail("", mail.recipient)],
            subject=mail.subject,
            body=mail.body,
            subtype=MessageType.plain,
        )
        try:
            await self._client.send_message(message)
        except SMTPRecipientsRefused as error:
            # Codes below 500 are temporary failures.
            if error.recipients[0].code < 500:
                raise MailUnavailableError from error
            raise RecipientRefusedError from error
        except (ConnectionErrors, SMTPException) as error:
            logger.warning("SMTP delivery failed: %s", error)
            raise MailUnavailableError from error
