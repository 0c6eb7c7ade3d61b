import re
from datetime import UTC, datetime, timedelta

# A Wednesday; 12:00 in Asia/Shanghai.
START_TIME = datetime(2027, 1, 13, 4, 0, tzinfo=UTC)


class FakeClock:
    """Stands still until a test sets `now` or calls `advance`."""

    def __init__(self):
        self.now = START_TIME

    def get_time(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class RecordingMailer:
    def __init__(self):
        self.mails = []

    async def send_mail(self, mail):
        self.mails.append(mail)

    def get_last_code(self):
        return re.search(r"\d{6}", self.mails[-1].body).group()
