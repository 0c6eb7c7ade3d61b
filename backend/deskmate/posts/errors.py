from deskmate.core.errors import ForbiddenError, InvalidInputError, NotFoundError, RateLimitedError


class PostNotFoundError(NotFoundError):
    code = "post_not_found"
    message = "This post is no longer available"


class CommentNotFoundError(NotFoundError):
    code = "comment_not_found"
    message = "This comment is no longer available"


class CategoryNotFoundError(NotFoundError):
    code = "category_not_found"
    message = "This category no longer exists"


class NotAuthorError(ForbiddenError):
    code = "not_author"
    message = "Only the author can change this"


class CategoryUnavailableError(InvalidInputError):
    code = "category_unavailable"
    message = "That category is closed. Choose another."


class BodyTooLongError(InvalidInputError):
    code = "body_too_long"
    message = "A post can have at most 50,000 characters"


class BodyTooComplexError(InvalidInputError):
    code = "body_too_complex"
    message = "Formatting can take at most 10,000 tags, 24 levels and 400,000 characters"


class TreesRequiredError(InvalidInputError):
    code = "trees_required"
    message = "Choose at least one tree for a focus-tree post"


class SessionsUnavailableError(InvalidInputError):
    code = "sessions_unavailable"
    message = "Some of these sessions haven't synced. Try again, or choose other trees."


class PostLimitError(RateLimitedError):
    code = "post_limit"
    message = "You can publish 30 posts an hour. Try again later."


class CommentLimitError(RateLimitedError):
    code = "comment_limit"
    message = "You can write 120 comments an hour. Try again later."
