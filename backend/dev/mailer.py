import re

from deskmate.core.mailer import Mail


class ConsoleMailer:
    """Prints each mail's subject instead of sending it, and remembers the sign-in code."""

    def __init__(self) -> None:
        self.codes_by_email: dict[str, str] = {}

    async def send_mail(self, mail: Mail) -> None:
        print(f"Mail to {mail.recipient}: {mail.subject}", flush=True)
        if code := re.search(r"\d{6}", mail.subject):
            self.codes_by_email[mail.recipient] = code.group()
