"""Localized country and currency names. Hermes has no Intl.DisplayNames."""

import phonenumbers
from babel import Locale
from babel.numbers import get_currency_name, get_territory_currencies

from callstride.accounts.schemas import Country, Currency, Regions
from callstride.core.translations import Language


def list_regions(language: Language) -> Regions:
    locale = Locale.parse(language)
    countries = [
        Country(code=code, name=locale.territories[code], currency=currency_codes[-1])
        for code in sorted(phonenumbers.SUPPORTED_REGIONS)
        if (currency_codes := get_territory_currencies(code))
    ]
    current_codes = {
        code for country in countries for code in get_territory_currencies(country.code)
    }
    currencies = [
        Currency(code=code, name=get_currency_name(code, locale=locale))
        for code in sorted(current_codes)
    ]
    return Regions(countries=countries, currencies=currencies)
