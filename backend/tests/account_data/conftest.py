from tests.support.post_fixtures import category_id, post

__all__ = ["category_id", "post"]
