import json
from pathlib import Path

import pytest

from callstride.contacts.duplicates import get_duplicate_keys
from callstride.contacts.phone_numbers import normalize_phone_number


def load_vectors(file_name):
    return json.loads((Path(__file__).parents[3] / "test-vectors" / file_name).read_bytes())


@pytest.mark.parametrize("vector", load_vectors("phone-numbers.json"), ids=lambda row: row["input"])
def test_phone_normalization_matches_the_shared_vector(vector):
    assert normalize_phone_number(vector["input"], vector["country"]) == vector["e164"]


@pytest.mark.parametrize("vector", load_vectors("duplicates.json"), ids=lambda row: row["name"])
def test_duplicate_matching_matches_the_shared_vector(vector):
    first_keys = get_duplicate_keys(vector["first"]["phones"], vector["first"]["email"])
    second_keys = get_duplicate_keys(vector["second"]["phones"], vector["second"]["email"])

    assert bool(first_keys & second_keys) is vector["isDuplicate"]
