import re
from dataclasses import dataclass

from callstride.geocoding.tokens import Segments, Tokens, build_key, join_key

STREET_TYPE_SPELLINGS = {
    "alley": "aly",
    "avenue": "av ave",
    "boulevard": "bl blv blvd",
    "circle": "ci cir",
    "common": "cm cmn commons",
    "court": "ct",
    "cove": "cv",
    "crescent": "cres",
    "drive": "dr",
    "expressway": "expy",
    "freeway": "fwy",
    "highway": "hwy",
    "lane": "la ln",
    "loop": "lp",
    "parkway": "pkwy pky pw",
    "place": "pl",
    "plaza": "plz pz",
    "point": "pt",
    "road": "rd",
    "square": "sq",
    "street": "st str strasse",
    "terrace": "te ter terr",
    "trail": "trl",
    "way": "wy",
}
STREET_TYPES = {
    spelling: street_type
    for street_type, spellings in STREET_TYPE_SPELLINGS.items()
    for spelling in [street_type, *spellings.split()]
}
DIRECTION_NAMES = {
    "north": "n",
    "south": "s",
    "east": "e",
    "west": "w",
    "northeast": "ne",
    "northwest": "nw",
    "southeast": "se",
    "southwest": "sw",
}
DIRECTIONS = DIRECTION_NAMES | {code: code for code in DIRECTION_NAMES.values()}
STREET_ENDINGS = STREET_TYPES.keys() | DIRECTIONS.keys()
ORDINAL_WORDS = "first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth"
ORDINALS = {word: str(number) for number, word in enumerate(ORDINAL_WORDS.split(), start=1)}
CANONICAL_TOKENS = STREET_TYPES | DIRECTIONS | ORDINALS | {"saint": STREET_TYPES["st"]}

HOUSE_NUMBER_PATTERN = re.compile(r"([0-9]{1,6})[a-z]?")
ORDINAL_ENDING_PATTERN = re.compile(r"(?<=[0-9])(?:st|nd|rd|th)\b")
COMPOUND_TYPE_PATTERN = re.compile(r"\B(?=str(?:asse)?\b)")
FRACTION_PATTERN = re.compile(r"(?<=[0-9])(?:\.[05]\b|[ -]1/2\b| ?½)")
UNIT_PATTERN = re.compile(
    r"(?:\b(?:apartment|apt|bldg|box|building|condo|flat|floor|lot|room|space|spc|ste|suite|unit)"
    r"\b\.? ?#?|#) ?([a-z]{0,2}-?[0-9][\w-]*|[a-z]|(?<=#)[a-z]{2})\b"
    r"|\b[0-9]+(?:st|nd|rd|th) floor\b",
    re.IGNORECASE,
)


@dataclass(frozen=True, slots=True)
class Street:
    house_number: int
    # The name, with its direction and without its type.
    street_key: str
    street_type: str


def extract_unit(address: str) -> tuple[str, str]:
    """Return `address` with a separator in place of each unit, and the first unit's key."""
    match = UNIT_PATTERN.search(address)
    unit_key = build_key(match[1] or "") if match else ""
    return remove_fraction(UNIT_PATTERN.sub(",", address)), unit_key


def remove_fraction(text: str) -> str:
    return FRACTION_PATTERN.sub("", text)


def parse_street(segments: Segments) -> Street | None:
    """Parse the first segment that starts or ends with a house number."""
    for index, segment in enumerate(segments):
        # A number can have its own segment, as in "12, Main St" and "Via Roma, 12".
        start_index = max(index - 1, 0)
        tokens = segment if len(segment) > 1 else sum(segments[start_index : start_index + 2], ())
        for number_token, name_tokens in [(tokens[0], tokens[1:]), (tokens[-1], tokens[:-1])]:
            if name_tokens and (match := HOUSE_NUMBER_PATTERN.fullmatch(number_token)):
                return _build_street(int(match[1]), name_tokens)
    return None


def _build_street(house_number: int, name_tokens: Tokens) -> Street:
    name = COMPOUND_TYPE_PATTERN.sub(" ", ORDINAL_ENDING_PATTERN.sub("", " ".join(name_tokens)))
    tokens = [CANONICAL_TOKENS.get(token, token) for token in name.split()]
    if len(tokens) > 2 and tokens[-1] in DIRECTIONS:
        tokens[-2:] = [tokens[-1], tokens[-2]]
    street_type = tokens.pop() if len(tokens) > 1 and tokens[-1] in STREET_TYPES else ""
    return Street(house_number, join_key(tokens), street_type)
