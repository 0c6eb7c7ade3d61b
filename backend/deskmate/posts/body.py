"""Sanitising of post bodies."""

import re
from dataclasses import dataclass
from html.parser import HTMLParser

import nh3

from deskmate.posts.errors import BodyTooComplexError, BodyTooLongError

MAX_TEXT_LENGTH = 50_000
MAX_HTML_LENGTH = 400_000
MAX_TAG_COUNT = 10_000
MAX_NESTING_DEPTH = 24

INLINE_TAGS = {"a", "b", "em", "i", "strong"}
BLOCK_TAGS = {"blockquote", "br", "h1", "h2", "h3", "li", "ol", "p", "ul"}

_cleaner = nh3.Cleaner(
    tags=INLINE_TAGS | BLOCK_TAGS,
    clean_content_tags={"script", "style", "iframe", "noscript", "title"},
    attributes={"*": set(), "a": {"href"}},
    url_schemes={"http", "https"},
    url_relative="deny",
    link_rel=None,
)

_FORMATTING_START_TAG = re.compile(
    r"<(a|b|big|code|em|font|i|nobr|s|small|strike|strong|tt|u)[\s/][^>]*>?", re.IGNORECASE
)
_HREF_ATTRIBUTE = re.compile(r"""\shref=(["'])[^<>]{0,2000}?\1""", re.IGNORECASE)


@dataclass(frozen=True)
class PostBody:
    html: str
    plain_text: str


class _TextExtractor(HTMLParser):
    """Collects the text of well-formed HTML, and measures its length and nesting depth."""

    def __init__(self) -> None:
        super().__init__()
        self.fragments: list[str] = []
        self.text_length = 0
        self.depth = 0
        self.max_depth = 0

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        if tag in BLOCK_TAGS:
            self.fragments.append(" ")
        if tag != "br":
            self.depth += 1
            self.max_depth = max(self.max_depth, self.depth)

    def handle_endtag(self, tag: str) -> None:
        if tag in BLOCK_TAGS:
            self.fragments.append(" ")
        self.depth -= 1

    def handle_data(self, data: str) -> None:
        self.fragments.append(data)
        self.text_length += len(data)


def _shorten_start_tag(match: re.Match[str]) -> str:
    """Drop every attribute of a formatting element, except a link's address.

    An HTML parser copies an unclosed formatting element into each later paragraph, but at most
    three that have equal attributes. Without this step its memory use can be quadratic.
    """
    href = _HREF_ATTRIBUTE.search(match[0]) if match[1].lower() == "a" else None
    return f"<{match[1]}{href[0] if href else ''}>"


def sanitize_body(raw_html: str) -> PostBody:
    """Reduce `raw_html` to the allow list. The length limit counts its text, not its markup."""
    if raw_html.count("<") > MAX_TAG_COUNT:
        raise BodyTooComplexError
    html = _cleaner.clean(_FORMATTING_START_TAG.sub(_shorten_start_tag, raw_html.strip()))
    if len(html) > MAX_HTML_LENGTH:
        raise BodyTooComplexError

    extractor = _TextExtractor()
    extractor.feed(html)
    extractor.close()
    if extractor.text_length > MAX_TEXT_LENGTH:
        raise BodyTooLongError
    if extractor.max_depth > MAX_NESTING_DEPTH:
        raise BodyTooComplexError

    plain_text = " ".join("".join(extractor.fragments).split())
    return PostBody(html=html if plain_text else "", plain_text=plain_text)
