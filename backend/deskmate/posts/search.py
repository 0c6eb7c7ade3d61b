"""Tokenising for full-text search.

PostgreSQL's own parser needs spaces between words, which Chinese does not have. A run of Chinese
characters is indexed as its single characters and adjacent pairs, and other text as words.
"""

import re
import unicodedata

MAX_WORD_LENGTH = 40

_CJK_RANGES = "\u3040-\u30ff\u3400-\u4dbf\u4e00-\u9fff\U00020000-\U0003134f"
_CJK_RUN = re.compile(f"[{_CJK_RANGES}]+")
_WORD = re.compile(rf"[^\W_{_CJK_RANGES}]+")
_COMBINING_ACCENT = re.compile("[\u0300-\u036f]")


def _fold_text(text: str) -> str:
    """Remove differences of case, width and accents."""
    return _COMBINING_ACCENT.sub("", unicodedata.normalize("NFKD", text).casefold())


def _find_words(folded_text: str) -> set[str]:
    return {word[:MAX_WORD_LENGTH] for word in _WORD.findall(folded_text)}


def _find_bigrams(run: str) -> set[str]:
    return {run[index : index + 2] for index in range(len(run) - 1)}


def build_search_vector(text: str) -> str:
    """Return the `tsvector` literal that indexes `text`."""
    folded_text = _fold_text(text)
    lexemes = _find_words(folded_text)
    for run in _CJK_RUN.findall(folded_text):
        lexemes.update(run, _find_bigrams(run))
    return " ".join(sorted(lexemes))


def build_search_query(text: str) -> str:
    """Return the `tsquery` literal that requires every term of `text`, or "" if it has none.

    A word of two or more characters also matches the words that it starts.
    """
    folded_text = _fold_text(text)
    terms = {f"{word}:*" if len(word) > 1 else word for word in _find_words(folded_text)}
    for run in _CJK_RUN.findall(folded_text):
        terms.update(_find_bigrams(run) or {run})
    return " & ".join(sorted(terms))
