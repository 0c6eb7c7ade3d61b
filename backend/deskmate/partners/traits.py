"""The match score, as a sum over the viewer's traits: exams, grade, school and interests."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import combinations
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, and_, any_, bindparam, case, cast, literal, or_
from sqlalchemy.dialects.postgresql import array
from sqlmodel import col

from deskmate.auth.schemas import AuthenticatedUser
from deskmate.partners.profiles import IS_SAME_SCHOOL
from deskmate.users.models import User

SHARED_EXAM_POINTS = 3
SAME_GRADE_POINTS = 2
SAME_SCHOOL_POINTS = 2
SHARED_INTEREST_POINTS = 1


class TraitCounts(NamedTuple):
    """Determines the SQL of a viewer's statements. The traits' values are bound parameters."""

    exam_count: int
    has_grade: bool
    has_school: bool
    interest_count: int


@dataclass(frozen=True)
class Trait:
    """Both conditions hold for the users who share the trait."""

    points: int
    row_condition: ColumnElement[bool]
    index_condition: ColumnElement[bool]


@dataclass(frozen=True)
class CandidateSet:
    """No user who fails `condition` scores more than `max_excluded_score`."""

    condition: ColumnElement[bool]
    max_excluded_score: int


def count_traits(viewer: AuthenticatedUser) -> TraitCounts:
    return TraitCounts(
        exam_count=len(viewer.target_exam_ids),
        has_grade=viewer.grade is not None,
        has_school=viewer.school_key is not None,
        interest_count=len(viewer.interests),
    )


def build_trait_parameters(viewer: AuthenticatedUser) -> dict[str, Any]:
    return {
        "viewer_grade": viewer.grade,
        "viewer_school_key": viewer.school_key,
        **{f"viewer_exam_{index}": exam for index, exam in enumerate(viewer.target_exam_ids)},
        **{f"viewer_interest_{index}": tag for index, tag in enumerate(viewer.interests)},
    }


def contains_element(column: Any, parameter_name: str) -> ColumnElement[bool]:
    """Build a condition that the GIN index of the array `column` supports."""
    element = bindparam(parameter_name, type_=column.type.item_type)
    condition: ColumnElement[bool] = column.contains(cast(array([element]), column.type))
    return condition


def _build_array_trait(column: Any, parameter_name: str, points: int) -> Trait:
    # `= ANY` is faster than `@>` on a row, but cannot use an index.
    element = bindparam(parameter_name, type_=column.type.item_type)
    return Trait(points, element == any_(column), contains_element(column, parameter_name))


def build_traits(counts: TraitCounts) -> list[Trait]:
    """Return the viewer's traits by descending points."""
    traits = [
        _build_array_trait(col(User.target_exam_ids), f"viewer_exam_{index}", SHARED_EXAM_POINTS)
        for index in range(counts.exam_count)
    ]
    if counts.has_grade:
        is_same_grade = col(User.grade) == bindparam("viewer_grade")
        traits.append(Trait(SAME_GRADE_POINTS, is_same_grade, is_same_grade))
    if counts.has_school:
        traits.append(Trait(SAME_SCHOOL_POINTS, IS_SAME_SCHOOL, IS_SAME_SCHOOL))
    return traits + [
        _build_array_trait(col(User.interests), f"viewer_interest_{index}", SHARED_INTEREST_POINTS)
        for index in range(counts.interest_count)
    ]


def build_score(traits: Sequence[Trait]) -> ColumnElement[int]:
    terms = (case((trait.row_condition, trait.points), else_=0) for trait in traits)
    return sum(terms, start=literal(0))


def build_candidate_sets(traits: Sequence[Trait]) -> list[CandidateSet]:
    """Return the users who share at least two key traits, then those who share at least one.

    Interests are worth little and widely shared, so they are key only if there is no other trait.
    """
    key_traits = [trait for trait in traits if trait.points > SHARED_INTEREST_POINTS] or traits
    other_points = sum(trait.points for trait in traits[len(key_traits) :])
    candidate_sets = []
    for shared_count in range(min(len(key_traits), 2), 0, -1):
        groups = combinations((trait.index_condition for trait in key_traits), shared_count)
        # An excluded user shares at best the `shared_count - 1` key traits with the most points.
        key_points = sum(trait.points for trait in key_traits[: shared_count - 1])
        candidate_sets.append(
            CandidateSet(or_(*(and_(*group) for group in groups)), key_points + other_points)
        )
    return candidate_sets
