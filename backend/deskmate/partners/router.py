from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from deskmate.auth.dependencies import CurrentUser
from deskmate.core.dependencies import RequestContext
from deskmate.core.pagination import Page, PageQuery
from deskmate.partners import follows, matches, profiles
from deskmate.partners.schemas import Match, MatchFilters, PublicProfile
from deskmate.users.models import Grade, Interest

router = APIRouter(prefix="/partners", tags=["partners"])


@router.get("")
async def list_followees(
    context: RequestContext, user: CurrentUser, page: PageQuery
) -> Page[PublicProfile]:
    return await profiles.list_followees(context, viewer=user, page=page)


@router.get("/matches")
async def list_matches(
    context: RequestContext,
    user: CurrentUser,
    page: PageQuery,
    grade: Grade | None = None,
    interest: Interest | None = None,
    exam_id: Annotated[UUID | None, Query(alias="examId")] = None,
    same_school: Annotated[bool, Query(alias="sameSchool")] = False,
) -> Page[Match]:
    filters = MatchFilters(grade=grade, interest=interest, exam_id=exam_id, same_school=same_school)
    return await matches.list_matches(context, viewer=user, filters=filters, page=page)


@router.get("/profiles/{user_id}")
async def get_public_profile(
    context: RequestContext, user: CurrentUser, user_id: UUID
) -> PublicProfile:
    return await profiles.get_public_profile(context, viewer=user, user_id=user_id)


@router.put("/follows/{user_id}", status_code=204)
async def follow_user(context: RequestContext, user: CurrentUser, user_id: UUID) -> None:
    await follows.follow_user(context, follower=user, followee_id=user_id)


@router.delete("/follows/{user_id}", status_code=204)
async def unfollow_user(context: RequestContext, user: CurrentUser, user_id: UUID) -> None:
    await follows.unfollow_user(context, follower_id=user.id, followee_id=user_id)
