from deskmate.core.errors import ConflictError, InvalidInputError, NotFoundError

MAX_PERSONAL_EXAM_COUNT = 50


class ExamNotFoundError(NotFoundError):
    code = "exam_not_found"
    message = "This exam is no longer available"


class ExamDateInPastError(InvalidInputError):
    code = "exam_date_in_past"
    message = "That date has passed. Choose today or a later date."


class TooManyPersonalExamsError(ConflictError):
    code = "too_many_personal_exams"
    message = f"You can keep {MAX_PERSONAL_EXAM_COUNT} personal exams. Delete one first."
