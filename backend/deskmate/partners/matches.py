"""Scores every other learner against the viewer, in PostgreSQL."""

from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Text, Uuid, any_, bindparam, case, select
from sqlmodel import col

from deskmate.auth.schemas import AuthenticatedUser
from deskmate.core.context import Context
from deskmate.core.pagination import Page, PageRequest, Paginator
from deskmate.core.schemas import Schema
from deskmate.partners.profiles import (
    IS_SAME_SCHOOL,
    VIEWER_ID,
    build_viewer_parameters,
    list_public_profiles,
)
from deskmate.partners.queries import is_user_visible
from deskmate.partners.schemas import Match, MatchFilters
from deskmate.users.models import User

SHARED_EXAM_POINTS = 3
SAME_GRADE_POINTS = 2
SAME_SCHOOL_POINTS = 2
SHARED_INTEREST_POINTS = 1

STATEMENT_CACHE_SIZE = 256


class _UserScore(Schema):
    id: UUID
    score: int


def _has_exam(parameter_name: str) -> ColumnElement[bool]:
    return bindparam(parameter_name, type_=Uuid) == any_(col(User.target_exam_ids))


def _has_interest(parameter_name: str) -> ColumnElement[bool]:
    return bindparam(parameter_name, type_=Text) == any_(col(User.interests))


_FILTER_CONDITIONS = {
    "grade": col(User.grade) == bindparam("grade"),
    "interest": _has_interest("interest"),
    "exam_id": _has_exam("exam_id"),
    "same_school": IS_SAME_SCHOOL,
}


def _award_points(condition: ColumnElement[bool], points: int) -> ColumnElement[int]:
    """A comparison with NULL awards nothing, so empty grades and schools never match."""
    return case((condition, points), else_=0)


def _build_score(*, exam_count: int, interest_count: int) -> ColumnElement[int]:
    # One `= ANY` test per value is several times faster than intersecting arrays in a subquery.
    score = _award_points(col(User.grade) == bindparam("viewer_grade"), SAME_GRADE_POINTS)
    score += _award_points(IS_SAME_SCHOOL, SAME_SCHOOL_POINTS)
    for index in range(exam_count):
        score += _award_points(_has_exam(f"viewer_exam_{index}"), SHARED_EXAM_POINTS)
    for index in range(interest_count):
        score += _award_points(_has_interest(f"viewer_interest_{index}"), SHARED_INTEREST_POINTS)
    return score


def _build_score_parameters(context: Context, *, viewer: AuthenticatedUser) -> dict[str, Any]:
    return {
        **build_viewer_parameters(context, viewer=viewer),
        "viewer_grade": viewer.grade,
        **{f"viewer_exam_{index}": exam for index, exam in enumerate(viewer.target_exam_ids)},
        **{f"viewer_interest_{index}": tag for index, tag in enumerate(viewer.interests)},
    }


@lru_cache(STATEMENT_CACHE_SIZE)
def _build_paginator(
    *, exam_count: int, interest_count: int, filter_names: tuple[str, ...]
) -> Paginator[_UserScore]:
    score = _build_score(exam_count=exam_count, interest_count=interest_count)
    statement = select(col(User.id), score.label("score")).where(
        *(_FILTER_CONDITIONS[name] for name in filter_names),
        col(User.id) != VIEWER_ID,
        is_user_visible(viewer_id=VIEWER_ID),
    )
    return Paginator(_UserScore, statement, order_by=[score, col(User.id)], descending=True)


async def list_matches(
    context: Context, *, viewer: AuthenticatedUser, filters: MatchFilters, page: PageRequest
) -> Page[Match]:
    filter_values = filters.model_dump(exclude_defaults=True, by_alias=False)
    paginator = _build_paginator(
        exam_count=len(viewer.target_exam_ids),
        interest_count=len(viewer.interests),
        filter_names=tuple(filter_values),
    )
    parameters = _build_score_parameters(context, viewer=viewer) | filter_values
    scored_page = await paginator.fetch_page(context, page, parameters)

    # Zero scores are dropped here, because a WHERE condition would score every user twice.
    scores = {item.id: item.score for item in scored_page.items if item.score > 0}
    profiles = await list_public_profiles(context, viewer=viewer, user_ids=list(scores))
    matches = [Match(**dict(profile), score=scores[profile.user.id]) for profile in profiles]
    matches.sort(key=lambda match: (match.score, match.user.id), reverse=True)
    has_more = len(scores) == len(scored_page.items)
    return Page(items=matches, next_cursor=scored_page.next_cursor if has_more else None)


async def get_score(context: Context, *, viewer: AuthenticatedUser, user_id: UUID) -> int:
    score = _build_score(
        exam_count=len(viewer.target_exam_ids), interest_count=len(viewer.interests)
    )
    result = await context.execute(
        select(score).where(col(User.id) == user_id),
        _build_score_parameters(context, viewer=viewer),
    )
    return int(result.scalar_one())
