"""Lists other learners by their score against the viewer."""

from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlmodel import col

from deskmate.auth.schemas import AuthenticatedUser
from deskmate.core.context import Context
from deskmate.core.pagination import Page, PageRequest, Paginator
from deskmate.core.schemas import Schema
from deskmate.partners.profiles import IS_SAME_SCHOOL, VIEWER_ID, list_public_profiles
from deskmate.partners.queries import is_user_visible
from deskmate.partners.schemas import Match, MatchFilters
from deskmate.partners.traits import (
    TraitCounts,
    build_candidate_sets,
    build_score,
    build_trait_parameters,
    build_traits,
    contains_element,
    count_traits,
)
from deskmate.users.models import User

STATEMENT_CACHE_SIZE = 256

_FILTER_CONDITIONS = {
    "grade": col(User.grade) == bindparam("grade"),
    "interest": contains_element(col(User.interests), "interest"),
    "exam_id": contains_element(col(User.target_exam_ids), "exam_id"),
    "same_school": IS_SAME_SCHOOL,
}


class _UserScore(Schema):
    id: UUID
    score: int


@dataclass(frozen=True)
class _Search:
    """Scores a subset of the users. No other user scores more than `max_excluded_score`."""

    paginator: Paginator[_UserScore]
    max_excluded_score: int


@lru_cache(STATEMENT_CACHE_SIZE)
def _build_searches(trait_counts: TraitCounts, filter_names: tuple[str, ...]) -> list[_Search]:
    """Return searches over ever larger subsets. The last one scores every user."""
    traits = build_traits(trait_counts)
    score = build_score(traits)

    def build_paginator(*conditions: ColumnElement[bool]) -> Paginator[_UserScore]:
        statement = select(col(User.id), score.label("score")).where(
            *conditions,
            *(_FILTER_CONDITIONS[name] for name in filter_names),
            col(User.id) != VIEWER_ID,
            is_user_visible(viewer_id=VIEWER_ID),
        )
        return Paginator(_UserScore, statement, order_by=[score, col(User.id)], descending=True)

    searches = [
        _Search(build_paginator(candidates.condition), candidates.max_excluded_score)
        for candidates in build_candidate_sets(traits)
    ]
    return [*searches, _Search(build_paginator(), max_excluded_score=0)]


async def _fetch_scores(
    context: Context, *, viewer: AuthenticatedUser, filters: MatchFilters, page: PageRequest
) -> Page[_UserScore]:
    filter_values = filters.model_dump(exclude_defaults=True, by_alias=False)
    parameters = {"viewer_id": viewer.id, **build_trait_parameters(viewer), **filter_values}
    for search in _build_searches(count_traits(viewer), tuple(filter_values)):
        scored_page = await search.paginator.fetch_page(context, page, parameters)
        # A full page that outscores every excluded user is the page that a full scan returns.
        if scored_page.next_cursor and scored_page.items[-1].score > search.max_excluded_score:
            break
    return scored_page


async def list_matches(
    context: Context, *, viewer: AuthenticatedUser, filters: MatchFilters, page: PageRequest
) -> Page[Match]:
    if not any(count_traits(viewer)):
        return Page(items=[], next_cursor=None)
    scored_page = await _fetch_scores(context, viewer=viewer, filters=filters, page=page)

    # Zero scores are dropped here, because a WHERE condition would score every user twice.
    scores = {item.id: item.score for item in scored_page.items if item.score > 0}
    profiles = await list_public_profiles(context, viewer=viewer, user_ids=list(scores))
    matches = [Match(**dict(profile), score=scores[profile.user.id]) for profile in profiles]
    matches.sort(key=lambda match: (match.score, match.user.id), reverse=True)
    has_more = len(scores) == len(scored_page.items)
    return Page(items=matches, next_cursor=scored_page.next_cursor if has_more else None)


async def get_score(context: Context, *, viewer: AuthenticatedUser, user_id: UUID) -> int:
    score = build_score(build_traits(count_traits(viewer)))
    result = await context.execute(
        select(score).where(col(User.id) == user_id), build_trait_parameters(viewer)
    )
    return int(result.scalar_one())
