import factory

from callstride.geocoding.models import PostalCode, Town
from callstride.geocoding.tokens import build_key
from tests.factories import ModelFactory


class TownFactory(ModelFactory):
    class Meta:
        model = Town

    name = "Austin"
    name_key = factory.LazyAttribute(lambda row: build_key(row.name))
    region = "TX"
    country = "US"
    lat = 30.27
    lng = -97.74
    population = 960_000
    is_alias = False


class PostalCodeFactory(ModelFactory):
    class Meta:
        model = PostalCode

    code_key = "78701"
    town_name = "Austin"
    region = "TX"
    country = "US"
    lat = 30.271
    lng = -97.742
