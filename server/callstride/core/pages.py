"""A standalone HTML page with one message, for people who follow a link outside the app."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any, cast, get_args

from babel import Locale
from flask import Response, render_template, request

from callstride.core.translations import Language, load_translations

# For `@blueprint.doc(responses=...)`.
PAGE_RESPONSES: dict[int, Any] = {
    status.value: {"description": status.phrase, "content": {"text/html": {}}}
    for status in (HTTPStatus.OK, HTTPStatus.NOT_FOUND)
}
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; frame-ancestors 'none'"
    )
}


def render_message_page(
    feature_name: str,
    page_name: str,
    language: Language | None = None,
    parameters: Mapping[str, str] | None = None,
    status: HTTPStatus = HTTPStatus.OK,
) -> Response:
    """Render the translations `<page_name>_title`, `_message` and, if it exists, `_button`.

    The button posts to the page's own address. `language` defaults to the browser's.
    """
    language = language or get_browser_language()
    translations = load_translations(feature_name, language)
    texts = {
        part: translations.get(f"{page_name}_{part}", "").format_map(parameters or {})
        for part in ("title", "message", "button")
    }
    direction = Locale.parse(language).text_direction
    page = render_template("message_page.html", language=language, direction=direction, **texts)
    return Response(page, status, PAGE_HEADERS)


def get_browser_language() -> Language:
    return cast(Language, request.accept_languages.best_match(get_args(Language), "en"))
