from dataclasses import dataclass
from typing import Protocol

from deskmate.core.errors import ServiceUnavailableError


class MailUnavailableError(ServiceUnavailableError):
    code = "mail_unavailable"
    message = "We couldn't send the e-mail. Try again in a moment."


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Deliver `mail`, or raise `MailUnavailableError`."""
