import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from deskmate.posts.body import sanitize_body
from deskmate.posts.errors import BodyTooComplexError, BodyTooLongError


def test_keeps_the_editors_formatting():
    html = (
        "<h2>Plan</h2><p><strong>Bold</strong> <em>italic</em><br>第二行</p>"
        "<ul><li><p>One</p></li></ul><ol><li><p>Two</p></li></ol>"
        '<blockquote><p><a href="https://example.com/">Quote</a></p></blockquote>'
    )

    assert sanitize_body(html).html == html


@pytest.mark.parametrize(
    ("raw_html", "expected_html"),
    [
        ("<p>Hi</p><script>alert(1)</script>", "<p>Hi</p>"),
        ('<p onclick="alert(1)" style="color:red" title="x">Hi</p>', "<p>Hi</p>"),
        ('<a href="javascript:alert(1)">Hi</a>', "<a>Hi</a>"),
        ('<a href=" JaVa&#x09;Script:alert(1)">Hi</a>', "<a>Hi</a>"),
        ('<a href="data:text/html,x">Hi</a>', "<a>Hi</a>"),
        ('<a href="//example.com">Hi</a>', "<a>Hi</a>"),
        ('<p>Hi<img src="https://example.com/pixel.png" onerror="alert(1)"></p>', "<p>Hi</p>"),
        ('<iframe src="https://example.com"></iframe><style>p{}</style>Hi', "Hi"),
        ("<svg><script>alert(1)</script></svg>Hi<!-- note -->", "Hi"),
        ('<P><STRONG class="x">Hi', "<p><strong>Hi</strong></p>"),
    ],
)
def test_removes_markup_outside_the_allow_list(raw_html, expected_html):
    assert sanitize_body(raw_html).html == expected_html


def test_keeps_comparison_signs_as_text():
    body = sanitize_body("<p>a &lt; b &amp;&amp; c > d</p>")

    assert body.plain_text == "a < b && c > d"


def test_plain_text_separates_blocks_but_not_inline_formatting():
    body = sanitize_body("<h2>Plan</h2><p>Un<strong>break</strong>able<br>line</p>")

    assert body.plain_text == "Plan Unbreakable line"


def test_body_without_text_is_empty():
    assert sanitize_body("<p> </p><p><br></p>").html == ""


def test_accepts_50000_characters_of_text_whatever_the_markup():
    assert len(sanitize_body(f"<p><em>{'𠮷' * 50_000}</em></p>").plain_text) == 50_000


def test_rejects_50001_characters_of_text():
    with pytest.raises(BodyTooLongError):
        sanitize_body("a" * 50_001)


def test_rejects_nesting_deeper_than_24():
    with pytest.raises(BodyTooComplexError):
        sanitize_body("<blockquote>" * 25 + "Hi")


def test_rejects_more_than_10000_tags():
    with pytest.raises(BodyTooComplexError):
        sanitize_body("<br>" * 10_001)


def test_copies_unclosed_formatting_at_most_three_times_into_the_next_paragraph():
    unclosed_tags = "".join(f"<b id={index}>" for index in range(10))

    html = sanitize_body(f"<p>{unclosed_tags}a<p>z").html

    assert html.endswith("<p><b><b><b>z</b></b></b></p>")


def test_drops_a_link_address_of_over_2000_characters():
    assert sanitize_body(f'<a href="https://example.com/{"a" * 2000}">Hi</a>').html == "<a>Hi</a>"


def test_rejects_an_unclosed_link_that_multiplies_past_400000_characters():
    with pytest.raises(BodyTooComplexError):
        sanitize_body(f'<p><a href="https://example.com/{"a" * 1900}">' + "<p>x" * 300)


HTML_FRAGMENTS = st.sampled_from(
    [
        *("<script>", "</script>", "<svg>", "<math>", "<style>", "<!--", "-->", "<p", "<a", "<img"),
        *(" onload=x", ' href="javascript:x"', " src=x", ">", "<", '"', "text", "</p>", "<b "),
    ]
)


@given(st.lists(HTML_FRAGMENTS, max_size=16).map("".join))
def test_output_holds_only_allowed_tags(raw_html):
    tags = re.findall(r"<[^>]*>", sanitize_body(raw_html).html)

    assert set(tags) <= {"<p>", "</p>", "<a>", "</a>", "<b>", "</b>"}
