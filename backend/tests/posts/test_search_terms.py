import pytest
from hypothesis import given
from hypothesis import strategies as st

from deskmate.posts.search import build_search_query, build_search_vector


def test_indexes_chinese_as_characters_and_adjacent_pairs():
    assert set(build_search_vector("错题本").split()) == {"错", "题", "本", "错题", "题本"}


@pytest.mark.parametrize(
    ("text", "expected_query"),
    [
        ("Morning PLAN", "morning:* & plan:*"),
        ("ＣＥＴ－６", "6 & cet:*"),
        ("Café", "cafe:*"),
        ("错题本", "错题 & 题本"),
        ("CET4单词", "cet4:* & 单词"),
        ("') | !(%_\\", ""),
    ],
)
def test_builds_query_from_typed_text(text, expected_query):
    assert build_search_query(text) == expected_query


@given(st.text())
def test_every_query_term_of_a_text_is_in_its_vector(text):
    terms = build_search_query(text).replace(":*", "").replace("&", "").split()

    assert set(terms) <= set(build_search_vector(text).split())
