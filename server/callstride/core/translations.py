"""Text that the server shows to users. Each feature keeps it in `locales/<language>.json`."""

import json
from functools import cache
from importlib.resources import files
from typing import Literal, cast

Language = Literal["en", "es", "fr", "de", "pt", "it", "hi", "zh", "ja", "ar"]


@cache
def load_translations(feature_name: str, language: Language) -> dict[str, str]:
    path = files(f"callstride.{feature_name}") / "locales" / f"{language}.json"
    return cast(dict[str, str], json.loads(path.read_bytes()))
