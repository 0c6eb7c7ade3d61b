from datetime import date

from deskmate.exams.models import Exam


async def create_exam(open_context, name="Gaokao", **columns):
    """Store a catalogue exam and return its id as the API formats it."""
    exam = Exam(**{"name_en": name, "name_zh": "高考", "date": date(2027, 6, 7), **columns})
    async with open_context() as context:
        context.session.add(exam)
    return str(exam.id)
